import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `predicate` and returns its first truthy result. */
export async function waitUntil(predicate, { timeoutMs = 60_000, intervalMs = 20 } = {}) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await predicate();
    if (result) return result;
    await sleep(intervalMs);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${predicate}`);
}
