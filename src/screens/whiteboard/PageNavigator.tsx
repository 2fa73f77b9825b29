import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import type { PageSelectorProps } from '../../components/PageThumbnail';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDisclosure } from '../../hooks/useDisclosure';
import { sizes } from '../../theme';
import { PagesSheet } from './PagesSheet';
import { ToolPanel } from './ToolPanel';
import { useWhiteboardLayout } from './useWhiteboardLayout';

interface PageNavigatorProps extends PageSelectorProps {
  /** Further buttons of the panel. */
  children?: ReactNode;
}

export function PageNavigator({
  pages,
  pageIndex,
  onSelectPage,
  children,
}: PageNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const { isPhoneLandscape } = useWhiteboardLayout();
  const sheet = useDisclosure();
  const position = `${pageIndex + 1} / ${pages.length}`;

  const counter = (
    <Touchable
      aria-label={t('whiteboard.pages.number', { number: position })}
      onPress={sheet.open}
      style={styles.counter}
    >
      <Text variant={isPhoneLandscape ? 'smallLabel' : 'label'}>
        {position}
      </Text>
    </Touchable>
  );

  return (
    <ToolPanel>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={t('whiteboard.pages.previous')}
        isDisabled={pageIndex === 0}
        onPress={() => onSelectPage(pageIndex - 1)}
      />
      {!isPhoneLandscape && counter}
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={t('whiteboard.pages.next')}
        isDisabled={pageIndex === pages.length - 1}
        onPress={() => onSelectPage(pageIndex + 1)}
      />
      {isPhoneLandscape && counter}
      {children}
      <PagesSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        pages={pages}
        pageIndex={pageIndex}
        onSelectPage={onSelectPage}
      />
    </ToolPanel>
  );
}

const styles = StyleSheet.create({
  counter: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
