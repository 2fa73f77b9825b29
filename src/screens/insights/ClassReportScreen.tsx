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
import { ClassExportButton, ClassReportBody } from './ClassReportBody';

export function ClassReportScreen({
  route,
}: MainScreenProps<'ClassReport'>): ReactElement {
  const { t } = useTranslation();
  const { classId } = route.params;
  const [dateRange, setPeriod] = useState(
    route.params.dateRange ?? DEFAULT_DATE_RANGE,
  );
  const schoolClass = useClassReport(classId, dateRange).data?.schoolClass;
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
          <DateRangeFilter dateRange={dateRange} onChange={setPeriod} />
        </FilterBar>
      }
    >
      <ClassReportBody classId={classId} dateRange={dateRange} />
    </StackScreen>
  );
}
