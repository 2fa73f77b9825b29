import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Columns } from '../../../components/Columns';
import { FormSheet } from '../../../components/FormSheet';
import { NumberField } from '../../../components/NumberField';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { TimestampField } from '../../../components/TimestampField';
import { useSaveOverride } from '../../../hooks/queries/useGradebook';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { OverrideSave } from '../../../services/api/schema';
import { showToast } from '../../../store/toastStore';
import { describeRules } from '../../../utils/describeRules';
import { joinDetails } from '../../../utils/format';
import type { LocatedCell } from '../selection';

const MAX_EXTRA_TIME_MIN = 600;
const MAX_EXTRA_ATTEMPTS = 10;
const NO_OVERRIDE = { extraTimeMin: 0, extraAttempts: 0, closesAt: null };

interface OverrideSheetProps {
  located: LocatedCell;
  onClose: () => void;
}

export function OverrideSheet({
  located: { row, column, cell },
  onClose,
}: OverrideSheetProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const save = useSaveOverride(column, row.student.id);
  const savedOverride = cell.override ?? NO_OVERRIDE;
  const [override, setOverride] = useState(savedOverride);
  const daysUntilClosing = Math.max(0, dates.countDaysUntil(column.closesAt));
  const defaultClosesAt = dates.buildTimestamp(
    dates.getDate(daysUntilClosing + 1),
    '23:59',
  );
  const isClosed = [column.closesAt, override.closesAt].every(
    time => !time || dates.parse().isAfter(time),
  );
  const isBeforeClassClosing =
    override.closesAt !== null &&
    dates.parse(override.closesAt).isBefore(column.closesAt);

  function updateOverride(changes: OverrideSave): void {
    setOverride({ ...override, ...changes });
  }

  function confirmSave(): void {
    showToast(t('gradebook.override.done', { name: row.student.displayName }));
    onClose();
  }

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={t('gradebook.override.title')}
      subtitle={joinDetails(row.student.displayName, column.title)}
      isDirty={override !== savedOverride}
      mutation={save}
      onSubmit={() => save.mutate(override, { onSuccess: confirmSave })}
    >
      <Text color="secondaryText">
        {t('gradebook.override.message', { rules: describeRules(column) })}
      </Text>
      <Columns>
        {column.timeLimitMin !== null && (
          <NumberField
            label={t('gradebook.override.extraTime')}
            max={MAX_EXTRA_TIME_MIN}
            initialValue={override.extraTimeMin}
            onChange={minutes => updateOverride({ extraTimeMin: minutes ?? 0 })}
          />
        )}
        <NumberField
          label={t('gradebook.override.extraAttempts')}
          max={MAX_EXTRA_ATTEMPTS}
          initialValue={override.extraAttempts}
          onChange={count => updateOverride({ extraAttempts: count ?? 0 })}
        />
      </Columns>
      <SwitchRow
        title={t('gradebook.override.closeLater')}
        subtitle={t('gradebook.override.classCloses', {
          time: dates.formatDateTime(column.closesAt),
        })}
        isOn={override.closesAt !== null}
        onChange={isOn =>
          updateOverride({ closesAt: isOn ? defaultClosesAt : null })
        }
      />
      {override.closesAt !== null && (
        <TimestampField
          dateLabel={t('assessments.window.closesOn')}
          timeLabel={t('assessments.window.closesAt')}
          value={override.closesAt}
          onChange={closesAt => updateOverride({ closesAt })}
        />
      )}
      {isBeforeClassClosing && (
        <Banner tone="amber" message={t('gradebook.override.notLater')} />
      )}
      {isClosed && (
        <Banner tone="amber" message={t('gradebook.override.closed')} />
      )}
    </FormSheet>
  );
}
