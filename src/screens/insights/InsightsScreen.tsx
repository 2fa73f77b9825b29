import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { FilterBar } from '../../components/FilterBar';
import { FilterChip } from '../../components/FilterChip';
import { PeriodFilter } from '../../components/Report/PeriodFilter';
import { DEFAULT_PERIOD } from '../../components/Report/periods';
import { ReportBoundary } from '../../components/Report/ReportBoundary';
import { ScreenScrollView, TabScreen } from '../../components/Screen';
import { useClasses } from '../../hooks/queries/useClasses';
import { ClassExportButton, ClassReportBody } from './ClassReportBody';

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();
  const classesQuery = useClasses();
  const [selectedClassId, setSelectedClassId] = useState<string>();
  const [period, setPeriod] = useState(DEFAULT_PERIOD);
  const classes =
    classesQuery.data?.map(overview => overview.schoolClass) ?? [];
  const classId = (
    classes.find(({ id }) => id === selectedClassId) ?? classes[0]
  )?.id;

  return (
    <TabScreen
      title={t('common.tabs.Insights')}
      actions={
        classId && <ClassExportButton classId={classId} period={period} />
      }
      toolbar={
        classId && (
          <FilterBar>
            <FilterChip
              title={t('insights.class')}
              options={classes.map(({ id, name }) => ({
                value: id,
                label: name,
              }))}
              value={classId}
              onChange={setSelectedClassId}
            />
            <PeriodFilter period={period} onChange={setPeriod} />
          </FilterBar>
        )
      }
    >
      <ReportBoundary query={classesQuery}>
        {() =>
          classId ? (
            <ClassReportBody key={classId} classId={classId} period={period} />
          ) : (
            <ScreenScrollView>
              <EmptyState
                icon={ChartColumn}
                title={t('classes.empty.title')}
                message={t('classes.empty.message')}
              />
            </ScreenScrollView>
          )
        }
      </ReportBoundary>
    </TabScreen>
  );
}
