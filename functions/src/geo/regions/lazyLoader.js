/** Returns a function that calls `load` once and shares the result. After a failure, the next call loads again. */
export function createLazyLoader(load) {
  let promise = null;
  return () => {
    promise ??= load().catch((error) => {
      promise = null;
      throw error;
    });
    return promise;
  };
}
