import { buildClassOverview } from '../../../test/builders/classes';
import { listClassesOnWeekday } from './timetable';

function buildScheduledClass(weekday: number, startTime: string) {
  return buildClassOverview({
    timetable: [{ weekday, startTime, endTime: '17:00:00' }],
  });
}

it("lists only that weekday's classes, by start time", () => {
  const overviews = [
    buildScheduledClass(1, '13:30:00'),
    buildScheduledClass(2, '08:00:00'),
    buildScheduledClass(1, '09:00:00'),
  ];

  expect(
    listClassesOnWeekday(overviews, 1).map(({ startTime }) => startTime),
  ).toEqual(['09:00', '13:30']);
});

it('lists a class without a timetable on every weekday', () => {
  expect(listClassesOnWeekday([buildClassOverview()], 7)).toHaveLength(1);
});
