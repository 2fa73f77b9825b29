const MINUTE_MS = 60_000;

/** Moves `Date.now()` until `jest.restoreAllMocks()`. */
export function advanceDeviceClock(minuteCount: number) {
  const getTime = Date.now;
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => getTime() + minuteCount * MINUTE_MS);
}
