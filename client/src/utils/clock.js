/** The clock that production code receives. Tests pass a virtual one of the same shape. */
export const systemClock = {
  now: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timer) => clearTimeout(timer),
};

export function sleep(clock, delayMs) {
  return new Promise((resolve) => clock.setTimeout(resolve, delayMs));
}

/** Resolves in a later task, so that pending input and rendering run first. */
export function yieldToEventLoop(clock) {
  return sleep(clock, 0);
}
