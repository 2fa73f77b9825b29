import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '../../components/FilterChip';
import { DateRangeFilter } from '../../components/Report/DateRangeFilter';
import { useFilterOptions } from '../../hooks/queries/useReports';
import type { SchoolSummary } from '../../services/api/schema';
import type { DashboardFilters } from './filters';

interface DashboardFilterChipsProps {
  /** The school filter is shown if there is more than one. */
  schools?: SchoolSummary[];
  filters: DashboardFilters;
  onChange: (filters: DashboardFilters) => void;
}

/** Keeps an applied filter visible when the selected school has no such grade or subject. */
function includeSelection(labels: string[] = [], selected?: string): string[] {
  return selected && !labels.includes(selected)
    ? [...labels, selected]
    : labels;
}

export function DashboardFilterChips({
  schools = [],
  filters,
  onChange,
}: DashboardFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { data: options } = useFilterOptions({
    schoolId: filters.schoolId,
  });

  return (
    <>
      {schools.length > 1 && (
        <FilterChip
          title={t('dashboard.filters.school')}
          allLabel={t('dashboard.filters.allSchools')}
          options={schools
            .map(({ id, name }) => ({ value: id, label: name }))
            .sort((first, second) => first.label.localeCompare(second.label))}
          value={filters.schoolId}
          onChange={schoolId => onChange({ ...filters, schoolId })}
        />
      )}
      <DateRangeFilter
        dateRange={filters.dateRange}
        onChange={dateRange => onChange({ ...filters, dateRange })}
      />
      <FilterChip
        title={t('common.grade')}
        allLabel={t('dashboard.filters.allGrades')}
        options={includeSelection(options?.grades, filters.grade).map(
          grade => ({
            value: grade,
            label: t('common.gradeName', { grade }),
          }),
        )}
        value={filters.grade}
        onChange={grade => onChange({ ...filters, grade })}
      />
      <FilterChip
        title={t('common.subject')}
        allLabel={t('dashboard.filters.allSubjects')}
        options={includeSelection(options?.subjects, filters.subject).map(
          subject => ({
            value: subject,
            label: subject,
          }),
        )}
        value={filters.subject}
        onChange={subject => onChange({ ...filters, subject })}
      />
    </>
  );
}
