import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Grid } from '../../components/Grid';
import { IconButton } from '../../components/IconButton';
import {
  type PageSelectorProps,
  PageThumbnail,
} from '../../components/PageThumbnail';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDisclosure } from '../../hooks/useDisclosure';
import { sizes } from '../../theme';
import { whiteboardSizes } from '../../theme/whiteboard';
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

  function selectFromSheet(index: number): void {
    sheet.close();
    onSelectPage(index);
  }

  const counter = (
    <Touchable
      aria-label={t('whiteboard.pages.position', {
        number: pageIndex + 1,
        total: pages.length,
      })}
      onPress={sheet.open}
      style={styles.counter}
    >
      <Text
        variant={isPhoneLandscape ? 'smallLabel' : 'label'}
      >{`${pageIndex + 1} / ${pages.length}`}</Text>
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
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('whiteboard.pages.title')}
      >
        <Grid minColumnWidth={whiteboardSizes.thumbnailWidth}>
          {pages.map((page, index) => (
            <PageThumbnail
              key={index}
              page={page}
              index={index}
              isSelected={index === pageIndex}
              onPress={() => selectFromSheet(index)}
            />
          ))}
        </Grid>
      </Sheet>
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
