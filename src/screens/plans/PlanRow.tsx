import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { PlanBadge } from '../../components/PlanBadge';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useLayout } from '../../hooks/useLayout';
import type { PlanSummary } from '../../services/api/schema';
import { getSubjectTone, spacing } from '../../theme';
import { getPlanTitle } from '../../utils/describePlan';
import { joinDetails } from '../../utils/format';
import { isPlanEditable } from './isPlanEditable';

interface PlanRowProps {
  plan: PlanSummary;
  /** Shown beside the badge, such as the owner's name. */
  byline?: string;
  action?: ReactNode;
}

export function PlanRow({ plan, byline, action }: PlanRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const isStacked = !isTablet && byline !== undefined;

  const status = (
    <View style={[styles.status, isStacked && styles.stackedStatus]}>
      <PlanBadge plan={plan} />
      {byline !== undefined && (
        <Text
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          style={styles.byline}
        >
          {byline}
        </Text>
      )}
    </View>
  );

  return (
    <ListRow
      leading={<Tile icon={NotebookPen} tone={getSubjectTone(plan.subject)} />}
      title={getPlanTitle(plan)}
      subtitle={joinDetails(
        byline !== undefined && plan.subject,
        plan.grade && t('common.gradeName', { grade: plan.grade }),
        t('plans.activityCount', {
          count: plan.homeActivityCount + plan.classActivityCount,
        }),
      )}
      trailing={!isStacked && status}
      action={action}
      hasChevron={false}
      onPress={() =>
        navigation.navigate(
          isPlanEditable(plan) ? 'PlanEditor' : 'PlanPreview',
          { planId: plan.id },
        )
      }
    >
      {isStacked && status}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: {
    maxWidth: '50%',
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: spacing.md,
  },
  stackedStatus: {
    maxWidth: '100%',
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  byline: { flexShrink: 1 },
});
