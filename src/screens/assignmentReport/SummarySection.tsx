import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ProgressCard } from '../../components/ProgressCard';
import { Section } from '../../components/Section';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { AssignmentReport } from '../../services/api/schema';
import { getSubjectTone } from '../../theme';
import { formatPercent } from '../../utils/format';

export function SummarySection({
  report: { assignment, schoolClass, completionPercent, students },
}: {
  report: AssignmentReport;
}): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const tone = getSubjectTone(schoolClass.subject);
  const finishedLabel = t('classes.report.finishedCount', {
    finishedCount: students.filter(student => student.completionPercent === 100)
      .length,
    studentCount: students.filter(student => student.completionPercent !== null)
      .length,
  });

  return (
    <Section title={t('classes.report.completion')}>
      <ProgressCard
        title={formatPercent(completionPercent)}
        trailing={
          completionPercent !== null && (
            <Badge tone={tone} label={finishedLabel} />
          )
        }
        percent={completionPercent ?? 0}
        tone={tone}
        caption={t('classes.report.dates', {
          startDate: dates.formatDate(assignment.startDate),
          dueAt: dates.formatDateTime(assignment.dueAt),
        })}
      />
    </Section>
  );
}
