import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScreenFooter } from '../../components/Screen/ScreenFooter';
import { Sheet } from '../../components/Sheet';
import { useMenuSheet } from '../../components/Sheet/useMenuSheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { QuestionOverview } from './QuestionOverview';
import { SubmitDialog } from './SubmitDialog';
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
  const { isTablet, isWide } = useLayout();
  const overview = useMenuSheet();
  const submitDialog = useDisclosure();
  const isLast = index === editor.attempt.questions.length - 1;
  const mainButtonStyle = isTablet ? styles.tabletButton : styles.fill;

  return (
    <ScreenFooter>
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t('common.back')}
          isDisabled={index === 0}
          onPress={() => onSelect(index - 1)}
        />
        {!isWide && (
          <IconButton
            variant="secondary"
            icon={LayoutGrid}
            label={t('assessments.taking.overview')}
            onPress={overview.open}
          />
        )}
        {isTablet && <View style={styles.fill} />}
        {(isLast || isTablet) && (
          <Button
            label={t('assessments.submit.action')}
            onPress={submitDialog.open}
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
        {...overview.sheetProps}
        title={t('assessments.taking.overview')}
        footer={
          <Button
            variant="accent"
            label={t('assessments.submit.action')}
            onPress={() => overview.closeAndRun(submitDialog.open)}
          />
        }
      >
        <QuestionOverview
          attempt={editor.attempt}
          currentIndex={index}
          onSelect={selectedIndex => {
            overview.sheetProps.onClose();
            onSelect(selectedIndex);
          }}
        />
      </Sheet>
      {/* Not a child of the sheet: submitting unmounts both, and iOS would dismiss only the upper one. */}
      <SubmitDialog
        editor={editor}
        isOpen={submitDialog.isOpen}
        onClose={submitDialog.close}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  tabletButton: { minWidth: TABLET_BUTTON_WIDTH },
});
