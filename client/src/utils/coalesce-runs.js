/**
 * Returns a function that runs the async `task`. Calls during a run share one further run, and
 * resolve after it.
 */
export function coalesceRuns(task) {
  let isRunning = false;
  let isStale = false;
  let completion;

  async function runWhileStale() {
    isRunning = true;
    try {
      while (isStale) {
        isStale = false;
        await task();
      }
    } finally {
      isRunning = false;
    }
  }

  return () => {
    isStale = true;
    if (!isRunning) completion = runWhileStale();
    return completion;
  };
}
