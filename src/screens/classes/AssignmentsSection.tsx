import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Tile } from '../../components/Tile';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { ClassCompletion } from '../../services/api/schema';
import { getSubjectTone } from '../../theme';
import { formatPercent } from '../../utils/format';
import { CompletionMeter } from './CompletionMeter';

export function AssignmentsSection({
  completion,
}: {
  completion: ClassCompletion;
}): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const tone = getSubjectTone(completion.schoolClass.subject);
  const overallBadge = completion.completionPercent !== null && (
    <Badge
      tone={tone}
      label={t('classes.homeworkDone', {
        percent: formatPercent(completion.completionPercent),
      })}
    />
  );

  return (
    <Section title={t('classes.detail.assignments')} trailing={overallBadge}>
      {completion.assignments.length === 0 ? (
        <EmptyState
          isCompact
          icon={NotebookPen}
          title={t('classes.nothingAssigned')}
          message={t('classes.detail.noAssignmentsMessage')}
        />
      ) : (
        <ListCard>
          {completion.assignments.map(({ assignment, completionPercent }) => (
            <ListRow
              key={assignment.id}
              leading={<Tile icon={NotebookPen} tone={tone} />}
              title={assignment.title}
              subtitle={t('classes.detail.due', {
                date: dates.formatDateTime(assignment.dueAt),
              })}
              trailing={
                dates.countDaysUntil(assignment.startDate) > 0 ? (
                  <Badge
                    label={t('classes.detail.starts', {
                      date: dates.formatRelativeDay(assignment.startDate),
                    })}
                  />
                ) : (
                  <CompletionMeter percent={completionPercent} tone={tone} />
                )
              }
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
