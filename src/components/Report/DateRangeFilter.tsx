import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Chip } from '../Chip';
import type { DateRangeSelection } from './dateRanges';
import { DateRangeSheet } from './DateRangeSheet';
import { formatDateRange } from './reportFormats';

interface DateRangeFilterProps {
  dateRange: DateRangeSelection;
  onChange: (dateRange: DateRangeSelection) => void;
}

export function DateRangeFilter({
  dateRange,
  onChange,
}: DateRangeFilterProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const sheet = useDisclosure();
  return (
    <>
      <Chip
        label={
          'dayCount' in dateRange
            ? t('reports.dateRange.lastDays', { dayCount: dateRange.dayCount })
            : formatDateRange(dates, dateRange)
        }
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <DateRangeSheet
          dateRange={dateRange}
          onClose={sheet.close}
          onSelect={selection => {
            sheet.close();
            onChange(selection);
          }}
        />
      )}
    </>
  );
}
