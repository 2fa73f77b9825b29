import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { FilterBar } from '../../components/FilterBar';
import { FilterChip } from '../../components/FilterChip';
import { DateRangeFilter } from '../../components/Report/DateRangeFilter';
import { DEFAULT_DATE_RANGE } from '../../components/Report/dateRanges';
import { ReportBoundary } from '../../components/Report/ReportBoundary';
import { ScreenScrollView, TabScreen } from '../../components/Screen';
import { useClasses } from '../../hooks/queries/useClasses';
import { ClassExportButton } from './ClassExportButton';
import { ClassReportBody } from './ClassReportBody';

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();
  const classesQuery = useClasses();
  const [selectedClassId, setSelectedClassId] = useState<string>();
  const [dateRange, setDateRange] = useState(DEFAULT_DATE_RANGE);
  const classes =
    classesQuery.data?.map(overview => overview.schoolClass) ?? [];
  const classId = (
    classes.find(({ id }) => id === selectedClassId) ?? classes[0]
  )?.id;

  return (
    <TabScreen
      title={t('common.tabs.Insights')}
      actions={
        classId && <ClassExportButton classId={classId} dateRange={dateRange} />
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
            <DateRangeFilter dateRange={dateRange} onChange={setDateRange} />
          </FilterBar>
        )
      }
    >
      <ReportBoundary query={classesQuery}>
        {() =>
          classId ? (
            <ClassReportBody classId={classId} dateRange={dateRange} />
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
