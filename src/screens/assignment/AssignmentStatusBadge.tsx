import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { DueBadge } from '../../components/DueBadge';
import type { AssignmentProgress } from '../../services/api/schema';

export function AssignmentStatusBadge({
  assignment,
  completedCount,
  requiredCount,
}: AssignmentProgress): ReactElement | null {
  const { t } = useTranslation();
  if (requiredCount === 0) {
    return null;
  }
  return completedCount === requiredCount ? (
    <Badge tone="green" icon={Check} label={t('study.done')} />
  ) : (
    <DueBadge dueAt={assignment.dueAt} />
  );
}
