import { waitUntil } from './wait-until';

/** Resolves when every message of the HeadlessClient `sender` to `recipient` has `expectedStatus`. */
export function waitForStatus(sender, recipient, expectedStatus) {
  return waitUntil(async () =>
    (await sender.listStatuses(recipient.userId)).every((status) => status === expectedStatus),
  );
}
