import { createServerClock, hasReachedTime } from './serverClock';

const SERVER_TIME = '2027-01-11T04:00:00Z';

it('has reached the time at which it was created', () => {
  expect(hasReachedTime(createServerClock(SERVER_TIME), SERVER_TIME)).toBe(
    true,
  );
});

it('ignores a clock from an earlier launch', () => {
  const storedClock = createServerClock(SERVER_TIME);
  jest.resetModules();

  const nextLaunch = require('./serverClock');

  expect(nextLaunch.hasReachedTime(storedClock, SERVER_TIME)).toBe(false);
});
