import { z } from 'zod';

import type {
  TimetableSlotDetail,
  TimetableSlotSave,
} from '../../services/api/schema';
import { DateFormatter } from '../../utils/DateFormatter';
import { translateIssue } from '../../utils/validation';

/** The slots that share their times. Times are `HH:mm`, and Monday is weekday 1. */
export interface SlotGroup {
  weekdays: number[];
  startTime: string;
  endTime: string;
}

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function getSlotGroupKey({ weekdays, startTime }: SlotGroup): string {
  return `${weekdays.join()} ${startTime}`;
}

export function groupSlots(slots: TimetableSlotDetail[]): SlotGroup[] {
  const groupsByTimes = new Map<string, SlotGroup>();
  for (const slot of slots) {
    const startTime = slot.startTime.slice(0, 'HH:mm'.length);
    const endTime = slot.endTime.slice(0, 'HH:mm'.length);
    const slotGroup = groupsByTimes.get(startTime + endTime) ?? {
      weekdays: [],
      startTime,
      endTime,
    };
    slotGroup.weekdays.push(slot.weekday);
    groupsByTimes.set(startTime + endTime, slotGroup);
  }
  return [...groupsByTimes.values()];
}

export function expandSlotGroups(slotGroups: SlotGroup[]): TimetableSlotSave[] {
  return slotGroups.flatMap(({ weekdays, ...times }) =>
    weekdays.map(weekday => ({ weekday, ...times })),
  );
}

function hasOverlap(first: SlotGroup, second: SlotGroup): boolean {
  return (
    first.startTime < second.endTime &&
    second.startTime < first.endTime &&
    first.weekdays.some(weekday => second.weekdays.includes(weekday))
  );
}

export function buildSlotGroupSchema(
  otherGroups: SlotGroup[],
): z.ZodType<SlotGroup, SlotGroup> {
  return z
    .object({
      weekdays: z
        .array(z.number())
        .min(1, translateIssue('classEditor.timetable.dayRequired')),
      startTime: z.iso.time(),
      endTime: z.iso.time(),
    })
    .refine(slotGroup => slotGroup.endTime > slotGroup.startTime, {
      ...translateIssue('classEditor.timetable.endsTooEarly'),
      path: ['endTime'],
    })
    .refine(
      slotGroup => !otherGroups.some(other => hasOverlap(slotGroup, other)),
      {
        ...translateIssue('classEditor.timetable.overlaps'),
        path: ['startTime'],
      },
    );
}

export function formatTimeRange({ startTime, endTime }: SlotGroup): string {
  return `${startTime}–${endTime}`;
}

export function formatWeekday(dates: DateFormatter, weekday: number): string {
  return dates.parse().isoWeekday(weekday).format('ddd');
}
