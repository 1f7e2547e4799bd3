import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'background-exchange';
// Each run may cost a TLS handshake, so this is longer than the system's minimum of 15.
const INTERVAL_MINUTES = 60;

let setHandler;
const handlerPromise = new Promise((resolve) => (setHandler = resolve));

// The library unregisters a due task that is not defined while the bundle loads.
defineTask(TASK_NAME, async () => {
  const handler = await handlerPromise;
  await handler();
  return BackgroundTaskResult.Success;
});

/** The system's periodic task, which runs only with a network and may start the process. */
export const backgroundTask = {
  scheduleTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }),
  /** Sets the task's one `handler`. The app stays awake until its promise settles. */
  onTask: (handler) => setHandler(handler),
};
