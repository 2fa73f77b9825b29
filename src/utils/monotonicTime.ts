/** React Native has this monotonic clock, which its type declarations omit. */
declare const performance: { now: () => number };

/** A change of the device's clock does not move it. Its origin differs between launches. */
export function getMonotonicTimeMs(): number {
  return performance.now();
}
