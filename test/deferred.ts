/** Returns a promise that the test resolves when it chooses, such as a slow response. */
export function createDeferred<Value = void>() {
  let resolve: (value: Value) => void;
  const promise = new Promise<Value>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
