import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRangeSelection } from '../../components/Report/dateRanges';
import { ExportButton } from '../../components/Report/ExportButton';
import { useClassReport } from '../../hooks/queries/useReports';

interface ClassExportButtonProps {
  classId: string;
  dateRange: DateRangeSelection;
}

export function ClassExportButton({
  classId,
  dateRange,
}: ClassExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const { data: report } = useClassReport(classId, dateRange);
  return (
    report && (
      <ExportButton
        route="/analytics/classes/{class_id}/students.csv"
        options={{ path: { class_id: classId }, query: dateRange }}
        scopeName={report.schoolClass.name}
        tableName={t('reports.students')}
        dateRange={report.summary.dateRange}
      />
    )
  );
}
