import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Chip } from '../Chip';
import type { Period } from './periods';
import { PeriodSheet } from './PeriodSheet';
import { formatDateRange } from './reportFormats';

interface PeriodFilterProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodFilter({
  period,
  onChange,
}: PeriodFilterProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const sheet = useDisclosure();
  return (
    <>
      <Chip
        label={
          'dayCount' in period
            ? t('reports.period.lastDays', { dayCount: period.dayCount })
            : formatDateRange(dates, period)
        }
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <PeriodSheet
          period={period}
          onClose={sheet.close}
          onSelect={selectedPeriod => {
            sheet.close();
            onChange(selectedPeriod);
          }}
        />
      )}
    </>
  );
}
