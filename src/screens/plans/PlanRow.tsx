import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Tile } from '../../components/Tile';
import { useLayout } from '../../hooks/useLayout';
import type { PlanSummary } from '../../services/api/schema';
import { getSubjectTone } from '../../theme';
import { joinDetails } from '../../utils/format';
import { isPlanEditable } from './isPlanEditable';
import { PlanBadge } from './PlanBadge';

interface PlanRowProps extends Pick<ListRowProps, 'action' | 'children'> {
  plan: PlanSummary;
}

export function PlanRow({ plan, ...rowProps }: PlanRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  return (
    <ListRow
      {...rowProps}
      leading={<Tile icon={NotebookPen} tone={getSubjectTone(plan.subject)} />}
      title={plan.title || t('plans.untitled')}
      subtitle={joinDetails(
        isTablet && plan.subject,
        plan.grade && t('common.gradeName', { grade: plan.grade }),
        t('plans.activityCount', {
          count: plan.homeActivityCount + plan.classActivityCount,
        }),
      )}
      trailing={<PlanBadge plan={plan} />}
      hasChevron={false}
      onPress={() =>
        navigation.navigate(
          isPlanEditable(plan) ? 'PlanEditor' : 'PlanPreview',
          { planId: plan.id },
        )
      }
    />
  );
}
