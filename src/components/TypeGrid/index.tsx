import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Grid } from '../Grid';
import { Text } from '../Text';

interface TypeGridProps<Type extends string> {
  types: Type[];
  getLabel: (type: Type) => string;
  renderTile: (type: Type) => ReactElement;
  onSelect: (type: Type) => void;
}

/** A button for each type of item that an editor can add. */
export function TypeGrid<Type extends string>({
  types,
  getLabel,
  renderTile,
  onSelect,
}: TypeGridProps<Type>): ReactElement {
  const { isWide } = useLayout();
  return (
    <Grid minColumnWidth={isWide ? 180 : 150}>
      {types.map(type => (
        <Card
          key={type}
          onPress={() => onSelect(type)}
          style={[styles.card, !isWide && styles.narrowCard]}
        >
          {renderTile(type)}
          <Text variant="label" style={styles.label}>
            {getLabel(type)}
          </Text>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
  },
  narrowCard: { padding: spacing.sm, gap: spacing.sm },
  label: { flex: 1 },
});
