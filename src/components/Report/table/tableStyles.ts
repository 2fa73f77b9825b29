import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../theme';

/** Shared by the header and the rows, so that their columns line up. */
export const tableStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cell: { flexDirection: 'row', alignItems: 'center' },
  nameColumn: { flex: 3.8 },
  chevronColumn: { width: sizes.icon },
});
