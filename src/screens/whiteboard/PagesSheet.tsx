import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  type PageSelectorProps,
  PageThumbnail,
} from '../../components/PageThumbnail';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { spacing } from '../../theme';

const COLUMN_COUNT = 2;

export function PagesSheet({
  pages,
  pageIndex,
  onSelectPage,
  ...sheetProps
}: PageSelectorProps & SheetControlProps): ReactElement {
  const { t } = useTranslation();

  function selectPage(index: number): void {
    sheetProps.onClose();
    onSelectPage(index);
  }

  return (
    <Sheet
      {...sheetProps}
      isScrollable={false}
      title={t('whiteboard.pages.title')}
    >
      <FlatList
        data={pages}
        numColumns={COLUMN_COUNT}
        keyExtractor={(_page, index) => String(index)}
        initialNumToRender={6}
        windowSize={3}
        renderItem={({ item, index }) => (
          <View style={styles.cell}>
            <PageThumbnail
              page={item}
              index={index}
              isSelected={index === pageIndex}
              onPress={() => selectPage(index)}
            />
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: spacing.xs },
});
