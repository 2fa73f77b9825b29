import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScreenFooter } from '../../components/Screen/ScreenFooter';
import { Sheet } from '../../components/Sheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { QuestionOverview } from './QuestionOverview';
import { SubmitButton } from './SubmitButton';
import type { AttemptEditor } from './useAttemptEditor';

const TABLET_BUTTON_WIDTH = 200;

interface AttemptFooterProps {
  editor: AttemptEditor;
  index: number;
  onSelect: (index: number) => void;
}

export function AttemptFooter({
  editor,
  index,
  onSelect,
}: AttemptFooterProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const overview = useDisclosure();
  const isLast = index === editor.attempt.questions.length - 1;
  const mainButtonStyle = isTablet ? styles.tabletButton : styles.fill;

  return (
    <ScreenFooter>
      <View
        style={[
          styles.row,
          { paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <Button
          variant="secondary"
          label={t('common.back')}
          isDisabled={index === 0}
          onPress={() => onSelect(index - 1)}
        />
        {isTablet ? (
          <View style={styles.fill} />
        ) : (
          <IconButton
            icon={LayoutGrid}
            label={t('assessments.taking.overview')}
            onPress={overview.open}
          />
        )}
        {(isLast || isTablet) && (
          <SubmitButton
            editor={editor}
            variant={isLast ? 'accent' : 'secondary'}
            style={isLast && mainButtonStyle}
          />
        )}
        {!isLast && (
          <Button
            label={t('assessments.taking.next')}
            onPress={() => onSelect(index + 1)}
            style={mainButtonStyle}
          />
        )}
      </View>
      <Sheet
        isOpen={overview.isOpen}
        onClose={overview.close}
        title={t('assessments.taking.overview')}
        footer={<SubmitButton editor={editor} variant="accent" />}
      >
        <QuestionOverview
          attempt={editor.attempt}
          currentIndex={index}
          onSelect={selectedIndex => {
            overview.close();
            onSelect(selectedIndex);
          }}
        />
      </Sheet>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  tabletButton: { minWidth: TABLET_BUTTON_WIDTH },
});
