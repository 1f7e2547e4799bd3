// Drives and inspects the parts of the system that the preview keeps in `previewSystem`.
import { expect } from '@playwright/test';

export function setForeground({ page }, isForeground) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden',
  );
}

/** Waits until the phone's notifications match `expected`, a list of `{ title, body }`. */
export function expectNotifications({ page }, expected) {
  return expect
    .poll(() => page.evaluate(() => globalThis.previewSystem.notifications.listNotifications()))
    .toMatchObject(expected);
}

export function tapNotification({ page }, conversationId) {
  return page.evaluate(
    (id) => globalThis.previewSystem.notifications.tapNotification(id),
    conversationId,
  );
}

export function countPermissionRequests({ page }) {
  return page.evaluate(() => globalThis.previewSystem.notifications.permissionRequestCount);
}

export function listServiceReasons({ page }) {
  return page.evaluate(() => [...globalThis.previewSystem.foregroundService.reasons]);
}

export function startPeriodicTask({ page }) {
  return page.evaluate(() => {
    globalThis.previewSystem.backgroundTask.runTask();
  });
}

/** Returns a function that counts the open relay sockets among those opened from now on. */
export function trackRelaySockets({ page }) {
  const sockets = [];
  page.on('websocket', (socket) => socket.url().includes('/socket.io/') && sockets.push(socket));
  return () => sockets.filter((socket) => !socket.isClosed()).length;
}
