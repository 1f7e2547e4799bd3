import { DAY_MS } from '../constants/time';
import { listUndeliveredCopies } from '../db/attachments';
import { failDelivery } from '../messaging/delivery-status';

/** Returns the time at which the next of the remaining copies expires, if there is one. */
async function failExpiredCopies(tx, now) {
  for (const { messageId, peerId, expiresAt } of await listUndeliveredCopies(tx)) {
    if (expiresAt > now) return expiresAt;
    await failDelivery(tx, { messageId, peerId, failureReason: 'attachmentExpired' });
  }
  return null;
}

/** Fails each copy that is still in the outbox when its blob expires. */
export function watchBlobExpiry({ clock, connection, database, events, tasks }) {
  let timer;
  let isStopped = false;

  function checkCopies() {
    tasks.run(async () => {
      const expiresAt = await database.runInTransaction((tx) => failExpiredCopies(tx, clock.now()));
      clock.clearTimeout(timer);
      if (expiresAt === null || isStopped) return;
      // The cap keeps the delay within a timer's 32 bits after the clock is set back.
      timer = clock.setTimeout(checkCopies, Math.min(expiresAt - clock.now(), DAY_MS));
    });
  }

  // Timers stop while the app is suspended, and every delivery after that follows a connect.
  connection.on('connect', checkCopies);
  events.on('databaseChanged', (tables) => {
    if (tables.has('attachments') && tables.has('outbox')) checkCopies();
  });
  events.on('stop', () => {
    isStopped = true;
    clock.clearTimeout(timer);
  });
}
