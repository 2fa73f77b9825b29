import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterBar } from '../../components/FilterBar';
import { DateRangeFilter } from '../../components/Report/DateRangeFilter';
import { DEFAULT_DATE_RANGE } from '../../components/Report/dateRanges';
import { StackScreen } from '../../components/Screen';
import { useClassReport } from '../../hooks/queries/useReports';
import { useMembership } from '../../hooks/useSession';
import type { MainScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/format';
import { ClassExportButton } from './ClassExportButton';
import { ClassReportBody } from './ClassReportBody';

export function ClassReportScreen({
  route,
}: MainScreenProps<'ClassReport'>): ReactElement {
  const { t } = useTranslation();
  const { classId, dateRange: initialRange = DEFAULT_DATE_RANGE } =
    route.params;
  const [dateRange, setDateRange] = useState(initialRange);
  // The header keeps the initial report's names while another date range loads or fails.
  const { data: initialReport } = useClassReport(classId, initialRange);
  const { data: report = initialReport } = useClassReport(classId, dateRange);
  const schoolClass = report?.schoolClass;
  const school = useMembership().schools.find(
    ({ id }) => id === schoolClass?.schoolId,
  );

  return (
    <StackScreen
      title={schoolClass?.name ?? t('insights.class')}
      subtitle={joinDetails(school?.name, schoolClass?.term)}
      actions={<ClassExportButton classId={classId} dateRange={dateRange} />}
      toolbar={
        <FilterBar>
          <DateRangeFilter dateRange={dateRange} onChange={setDateRange} />
        </FilterBar>
      }
    >
      <ClassReportBody classId={classId} dateRange={dateRange} />
    </StackScreen>
  );
}
