import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { RowSection } from '../../components/RowSection';
import type { ClassForm } from './classForm';
import { PeriodRow } from './PeriodRow';
import { formatPeriodTimes, getPeriodKey, type Period } from './periods';
import { PeriodSheet } from './PeriodSheet';

const NEW_PERIOD: Period = {
  weekdays: [],
  startTime: '09:00',
  endTime: '09:45',
};

export function TimetableSection({
  control,
}: {
  control: Control<ClassForm>;
}): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'periods' });
  const periods = field.value;
  // The index after the last period stands for a new one.
  const [editedIndex, setEditedIndex] = useState<number>();

  function listOtherPeriods(excludedIndex: number): Period[] {
    return periods.filter((_, index) => index !== excludedIndex);
  }

  function savePeriod(index: number, period: Period): void {
    field.onChange([
      ...periods.slice(0, index),
      period,
      ...periods.slice(index + 1),
    ]);
    setEditedIndex(undefined);
  }

  return (
    <>
      <RowSection
        title={t('classEditor.timetable.title')}
        emptyMessage={t('classEditor.timetable.empty')}
        trailing={
          <IconButton
            icon={Plus}
            label={t('classEditor.timetable.add')}
            onPress={() => setEditedIndex(periods.length)}
          />
        }
      >
        {periods.map((period, index) => (
          <PeriodRow
            key={getPeriodKey(period)}
            period={period}
            onPress={() => setEditedIndex(index)}
            action={
              <IconButton
                variant="plain"
                icon={X}
                label={t('roster.selection.remove', {
                  name: formatPeriodTimes(period),
                })}
                onPress={() => field.onChange(listOtherPeriods(index))}
              />
            }
          />
        ))}
      </RowSection>
      {editedIndex !== undefined && (
        <PeriodSheet
          period={periods[editedIndex] ?? NEW_PERIOD}
          otherPeriods={listOtherPeriods(editedIndex)}
          onSave={period => savePeriod(editedIndex, period)}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </>
  );
}
