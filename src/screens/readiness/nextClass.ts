import moment, { type Moment } from 'moment';

import type {
  ClassOverview,
  TimetableSlotDetail,
} from '../../services/api/schema';

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

function getMinuteOfWeek(weekday: number, time: string): number {
  return weekday * MINUTES_PER_DAY + moment.duration(time).asMinutes();
}

function countMinutesUntilEnd(slot: TimetableSlotDetail, now: Moment): number {
  const difference =
    getMinuteOfWeek(slot.weekday, slot.endTime) -
    getMinuteOfWeek(now.isoWeekday(), now.format('HH:mm'));
  return (difference + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
}

/**
 * Finds the class with an assignment that is meeting at `now`, or meets soonest after it.
 * Classes without a timetable come last.
 */
export function findNextClass(
  overviews: ClassOverview[],
  now: Moment,
): ClassOverview | undefined {
  const countMinutes = ({ timetable }: ClassOverview): number =>
    Math.min(
      MINUTES_PER_WEEK,
      ...timetable.map(slot => countMinutesUntilEnd(slot, now)),
    );
  return overviews
    .filter(overview => overview.current)
    .sort((first, second) => countMinutes(first) - countMinutes(second))[0];
}
