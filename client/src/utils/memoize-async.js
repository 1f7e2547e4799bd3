/** Returns a function whose calls share one result of `load()`. A rejection is not kept. */
export function memoizeAsync(load) {
  let promise = null;
  return () => {
    promise ??= load().catch((error) => {
      promise = null;
      throw error;
    });
    return promise;
  };
}
