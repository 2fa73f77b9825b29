import moment from 'moment';

import { buildAssignment } from '../../../test/builders/assignments';
import { buildClass, buildClassOverview } from '../../../test/builders/classes';
import { findNextClass } from './nextClass';

function buildOverview(name: string, weekday?: number) {
  return buildClassOverview({
    schoolClass: buildClass({ name }),
    timetable: weekday
      ? [{ weekday, startTime: '09:00:00', endTime: '09:45:00' }]
      : [],
    current: { assignment: buildAssignment(), completionPercent: 50 },
  });
}

it.each([
  ['Mon 09:30', 'Monday class'],
  ['Mon 09:46', 'Friday class'],
  ['Sun 20:00', 'Monday class'],
])('on %s finds the %s', (time, expectedName) => {
  const overviews = [
    buildOverview('Unscheduled class'),
    buildOverview('Friday class', 5),
    buildOverview('Monday class', 1),
  ];

  const overview = findNextClass(overviews, moment.utc(time, 'ddd HH:mm'));

  expect(overview.schoolClass.name).toBe(expectedName);
});

it('skips a class without an assignment', () => {
  expect(findNextClass([buildClassOverview()], moment())).toBeUndefined();
});
