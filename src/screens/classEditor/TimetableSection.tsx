import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { RowSection } from '../../components/RowSection';
import type { ClassForm } from './classForm';
import { SlotGroupRow } from './SlotGroupRow';
import { formatTimeRange, getSlotGroupKey, type SlotGroup } from './slotGroups';
import { SlotGroupSheet } from './SlotGroupSheet';

const NEW_SLOT_GROUP: SlotGroup = {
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
  const { field } = useController({ control, name: 'slotGroups' });
  const slotGroups = field.value;
  // The index after the last slotGroup stands for a new one.
  const [editedIndex, setEditedIndex] = useState<number>();

  function listOtherGroups(excludedIndex: number): SlotGroup[] {
    return slotGroups.filter((_, index) => index !== excludedIndex);
  }

  function saveSlotGroup(index: number, slotGroup: SlotGroup): void {
    field.onChange([
      ...slotGroups.slice(0, index),
      slotGroup,
      ...slotGroups.slice(index + 1),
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
            onPress={() => setEditedIndex(slotGroups.length)}
          />
        }
      >
        {slotGroups.map((slotGroup, index) => (
          <SlotGroupRow
            key={getSlotGroupKey(slotGroup)}
            slotGroup={slotGroup}
            onPress={() => setEditedIndex(index)}
            action={
              <IconButton
                variant="plain"
                icon={X}
                label={t('roster.selection.remove', {
                  name: formatTimeRange(slotGroup),
                })}
                onPress={() => field.onChange(listOtherGroups(index))}
              />
            }
          />
        ))}
      </RowSection>
      {editedIndex !== undefined && (
        <SlotGroupSheet
          slotGroup={slotGroups[editedIndex] ?? NEW_SLOT_GROUP}
          otherGroups={listOtherGroups(editedIndex)}
          onSave={slotGroup => saveSlotGroup(editedIndex, slotGroup)}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </>
  );
}
