import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClassOverview } from '../../services/api/schema';
import { getSubjectTone, spacing } from '../../theme';
import { formatPercent } from '../../utils/format';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { ClassTile } from '../ClassTile';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

export const CLASS_CARD_MIN_WIDTH = 180;

interface ClassCardProps {
  overview: ClassOverview;
  badgeLabel: string;
  onPress: () => void;
}

export function ClassCard({
  overview: { schoolClass, current },
  badgeLabel,
  onPress,
}: ClassCardProps): ReactElement {
  const { t } = useTranslation();
  const percent = current?.completionPercent ?? null;
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <ClassTile schoolClass={schoolClass} />
        <View style={styles.badge}>
          <Badge label={badgeLabel} />
        </View>
      </View>
      <View style={styles.titles}>
        <Text variant="label" numberOfLines={2}>
          {schoolClass.name}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {current?.assignment.title ?? t('classes.nothingAssigned')}
        </Text>
      </View>
      <View style={styles.completion}>
        <View style={styles.row}>
          <Text variant="caption" color="secondaryText">
            {t('classes.homeActivities')}
          </Text>
          <Text variant="smallLabel">{formatPercent(percent)}</Text>
        </View>
        <ProgressBar
          label={t('classes.homeActivities')}
          percent={percent ?? 0}
          tone={getSubjectTone(schoolClass.subject)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  badge: { flexShrink: 1 },
  titles: { flexGrow: 1 },
  completion: { gap: spacing.xs },
});
