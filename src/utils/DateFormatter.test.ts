import { DateFormatter } from './DateFormatter';

const london = new DateFormatter('Europe/London', 'en');
const kolkata = new DateFormatter('Asia/Kolkata', 'en');

it.each([
  ['2027-03-27', '2027-03-27T23:59:00.000Z'],
  ['2027-03-28', '2027-03-28T22:59:00.000Z'],
])(
  'converts 23:59 on %s across a daylight-saving change',
  (date, expectedTimestamp) => {
    expect(london.buildTimestamp(date, '23:59')).toBe(expectedTimestamp);
  },
);

it("takes today's date from the school's time zone", () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T20:00:00Z') });

  expect(kolkata.getDate()).toBe('2027-01-12');
});

it.each([
  ['2027-01-11T18:29:00Z', 'Today'],
  ['2027-01-11T18:30:00Z', 'Tomorrow'],
  ['2027-01-14T10:00:00Z', 'Thu'],
  ['2027-02-01T10:00:00Z', '1 Feb'],
])('describes %s as %s', (timestamp, expectedText) => {
  jest.useFakeTimers({ now: new Date('2027-01-11T04:00:00Z') });

  expect(kolkata.formatRelativeDay(timestamp)).toBe(expectedText);
});

it.each([
  ['2026-12-27', 'Sun, 27 Dec'],
  ['2026-06-01', '1 Jun 2026'],
  ['2027-12-27', '27 Dec 2027'],
])('prints the year of %s only if it is distant', (date, expectedText) => {
  jest.useFakeTimers({ now: new Date('2027-01-11T04:00:00Z') });

  expect(kolkata.formatDate(date)).toBe(expectedText);
});

it('prints Hindi dates with Latin digits', () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T04:00:00Z') });

  expect(
    new DateFormatter('Asia/Kolkata', 'hi').formatLongDate('2027-01-11'),
  ).toBe('सोमवार, 11 जनवरी');
});

it('spells Thursday in Hindi with a short u', () => {
  expect(
    new DateFormatter('Asia/Kolkata', 'hi').parse('2027-01-14').format('dddd'),
  ).toBe('गुरुवार');
});
