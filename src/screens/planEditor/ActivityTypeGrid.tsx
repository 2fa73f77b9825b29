import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActivityTile } from '../../components/ActivityTile';
import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import type { ActivityType } from '../../services/api/schema';
import { spacing } from '../../theme';

const ACTIVITY_TYPES: ActivityType[] = [
  'video',
  'preread',
  'assessment',
  'image',
  'link',
  'snapshot',
];

export function ActivityTypeGrid({
  onSelect,
}: {
  onSelect: (type: ActivityType) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  return (
    <Grid minColumnWidth={isWide ? 180 : 150}>
      {ACTIVITY_TYPES.map(type => (
        <Card key={type} onPress={() => onSelect(type)} style={styles.card}>
          <ActivityTile type={type} />
          <Text variant="label" style={styles.name}>
            {t(`common.activityTypes.${type}`)}
          </Text>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  name: { flex: 1 },
});
