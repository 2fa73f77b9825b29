import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Tile } from '../../components/Tile';
import type { PlanSummary } from '../../services/api/schema';
import { getSubjectTone } from '../../theme';
import { joinDetails } from '../../utils/format';

interface PlanRowProps {
  plan: PlanSummary;
  action?: ReactNode;
}

export function PlanRow({ plan, action }: PlanRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Tile icon={NotebookPen} tone={getSubjectTone(plan.subject)} />}
      title={plan.title || t('plans.untitled')}
      subtitle={joinDetails(
        plan.grade && t('common.gradeName', { grade: plan.grade }),
        t('plans.activityCount', {
          count: plan.homeActivityCount + plan.classActivityCount,
        }),
      )}
      trailing={
        <Badge
          tone={plan.status === 'published' ? 'green' : 'neutral'}
          label={t(`plans.statuses.${plan.status}`)}
        />
      }
      action={action}
      hasChevron={false}
      onPress={() => navigation.navigate('PlanEditor', { planId: plan.id })}
    />
  );
}
