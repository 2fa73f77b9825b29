import type { ClassOverview } from '../../services/api/schema';

export interface ScheduledClass {
  overview: ClassOverview;
  /** `HH:mm`. A class without a timetable has none. */
  startTime?: string;
}

/** Lists the classes that meet on the ISO `weekday` by start time, then those without a timetable. */
export function listClassesOnWeekday(
  overviews: ClassOverview[],
  weekday: number,
): ScheduledClass[] {
  const scheduled = overviews
    .flatMap(overview =>
      overview.timetable
        .filter(slot => slot.weekday === weekday)
        .map(slot => ({
          overview,
          startTime: slot.startTime.slice(0, 'HH:mm'.length),
        })),
    )
    .sort((first, second) => first.startTime.localeCompare(second.startTime));
  const unscheduled = overviews
    .filter(overview => overview.timetable.length === 0)
    .map(overview => ({ overview }));
  return [...scheduled, ...unscheduled];
}
