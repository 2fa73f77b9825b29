import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { sizes, spacing, useTheme } from '../../theme';

/** Hidden from screen readers, whose users reorder with the row's move actions. */
export function DragHandle(): ReactElement {
  const { colors } = useTheme();
  return (
    <Sortable.Handle style={styles.handle}>
      <View aria-hidden testID="drag-handle" style={styles.icon}>
        <GripVertical size={sizes.icon} color={colors.secondaryText} />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: { width: sizes.touchTarget, marginLeft: -spacing.lg },
  icon: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
