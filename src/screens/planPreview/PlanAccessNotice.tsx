import Archive from 'lucide-react-native/icons/archive';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { PlanBadge } from '../../components/PlanBadge';
import type { PlanDetail } from '../../services/api/schema';

/** Says why `plan` is shown read-only. */
export function PlanAccessNotice({ plan }: { plan: PlanDetail }): ReactElement {
  const { t } = useTranslation();
  if (plan.permission !== 'owner') {
    return (
      <ListCard>
        <ListRow
          leading={<Avatar name={plan.ownerName} />}
          title={plan.ownerName}
          subtitle={plan.schoolName}
          trailing={<PlanBadge plan={plan} />}
        />
      </ListCard>
    );
  }
  if (plan.status === 'archived') {
    return (
      <Banner
        tone="amber"
        icon={Archive}
        message={t('plans.preview.archivedNotice')}
      />
    );
  }
  const isFullyPublished =
    plan.status === 'published' &&
    plan.activities.every(({ isPublished }) => isPublished);
  return (
    <Banner
      tone="indigo"
      icon={Eye}
      message={t(
        isFullyPublished
          ? 'plans.preview.notice'
          : 'plans.preview.unpublishedNotice',
      )}
    />
  );
}
