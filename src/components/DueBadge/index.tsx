import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import { Badge } from '../Badge';

export function DueBadge({ dueAt }: { dueAt: string }): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  if (dates.parse(dueAt).isBefore()) {
    return <Badge tone="red" label={t('common.overdue')} />;
  }
  return (
    <Badge
      tone={dates.countDaysUntil(dueAt) === 0 ? 'amber' : 'neutral'}
      label={dates.formatRelativeDay(dueAt)}
    />
  );
}
