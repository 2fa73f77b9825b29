import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterBar } from '../../components/FilterBar';
import { PeriodFilter } from '../../components/Report/PeriodFilter';
import { DEFAULT_PERIOD } from '../../components/Report/periods';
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
  const [period, setPeriod] = useState(route.params.period ?? DEFAULT_PERIOD);
  const schoolClass = useClassReport(classId, period).data?.schoolClass;
  const school = useMembership().schools.find(
    ({ id }) => id === schoolClass?.schoolId,
  );

  return (
    <StackScreen
      title={schoolClass?.name ?? t('insights.class')}
      subtitle={joinDetails(school?.name, schoolClass?.term)}
      actions={<ClassExportButton classId={classId} period={period} />}
      toolbar={
        <FilterBar>
          <PeriodFilter period={period} onChange={setPeriod} />
        </FilterBar>
      }
    >
      <ClassReportBody classId={classId} period={period} />
    </StackScreen>
  );
}
