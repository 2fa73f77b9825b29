import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import type { MenuAction } from '../ActionMenu';
import { ListCardCell } from '../ListCard/ListCardCell';
import { ScrollViewRefContext } from '../Screen/ScrollViewRefContext';
import { DragHandle } from './DragHandle';

interface SortableListProps<Item> {
  items: Item[];
  /** The row's menu must include `moveActions`, which are the alternative to dragging. */
  renderRow: (
    item: Item,
    index: number,
    moveActions: MenuAction[],
  ) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** A card of rows that are reordered by dragging their handles. */
export function SortableList<Item extends { id: string }>({
  items,
  renderRow,
  onMove,
}: SortableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = use(ScrollViewRefContext);

  function moveAndAnnounce(fromIndex: number, toIndex: number): void {
    onMove(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('common.position', { position: toIndex + 1, total: items.length }),
    );
  }

  function listMoveActions(index: number): MenuAction[] {
    return [
      index > 0 && {
        label: t('common.moveUp'),
        icon: ArrowUp,
        onPress: () => moveAndAnnounce(index, index - 1),
      },
      index < items.length - 1 && {
        label: t('common.moveDown'),
        icon: ArrowDown,
        onPress: () => moveAndAnnounce(index, index + 1),
      },
    ].filter(action => action !== false);
  }

  return (
    <Sortable.Grid
      data={items}
      customHandle

      dragActivationDelay={0}
      activeItemScale={1.02}
      enableActiveItemSnap={false}
      overDrag="vertical"
      scrollableRef={scrollViewRef}
      onDragEnd={({ fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) {
          onMove(fromIndex, toIndex);
        }
      }}
      renderItem={({ item, index }) => (
        <ListCardCell index={index} rowCount={items.length}>
          <View style={styles.row}>
            <DragHandle />
            <View style={styles.content}>
              {renderRow(item, index, listMoveActions(index))}
            </View>
          </View>
        </ListCardCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flex: 1 },
});
