import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanSummary } from '../../services/api/schema';
import { Badge } from '../Badge';

/** The status of the user's own plan, or the permission on a colleague's. */
export function PlanBadge({ plan }: { plan: PlanSummary }): ReactElement {
  const { t } = useTranslation();
  const { permission, status } = plan;
  return permission === 'owner' ? (
    <Badge
      tone={status === 'published' ? 'green' : 'neutral'}
      label={t(`plans.statuses.${status}`)}
    />
  ) : (
    <Badge
      tone={permission === 'copy' ? 'indigo' : 'neutral'}
      label={t(`plans.permissions.${permission}`)}
    />
  );
}
