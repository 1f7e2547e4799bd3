import { watchBlobExpiry } from './blob-expiry';
import { TransferQueue } from './transfer-queue';
import { listDiscardedFiles } from '../db/discarded-files';

/** Adds `transfers` to `context`. */
export function attachMedia(context) {
  const { calls, connection, database, events, tasks } = context;
  const transfers = new TransferQueue(context);
  context.transfers = transfers;
  let networkType = null;

  function handleDatabaseChange(tables) {
    // Accepting a stranger allows their auto-downloads.
    if (['attachments', 'discardedFiles', 'contacts'].some((table) => tables.has(table))) {
      transfers.refreshTransfers();
    } else if (tables.has('messages') || tables.has('conversations')) {
      // A deletion that cascades to attachments is not listed in `tables`.
      tasks.run(async () => {
        if ((await listDiscardedFiles(database)).length > 0) transfers.refreshTransfers();
      });
    }
  }

  events.on('databaseChanged', handleDatabaseChange);
  events.on('settingsChanged', () => transfers.refreshTransfers());
  connection.on('connect', () => transfers.skipBackoffs());
  connection.on('status', () => transfers.refreshTransfers());
  // An HTTP connection dies together with the socket, but a request waits a minute for its timeout.
  connection.on('frameTimeout', () => transfers.restartTransfers());
  events.on('messageQueued', ({ details }) => {
    if (details?.sizeBytes) connection.probeIdleSocket();
  });
  calls.on('change', () => transfers.updatePause({ isInCall: calls.isInProgress }));
  events.on('networkChanged', ({ type, isConnected }) => {
    // A request stays bound to the interface that it was sent on.
    if (type !== networkType || !isConnected) transfers.restartTransfers();
    networkType = type;
    transfers.refreshTransfers();
  });
  events.on('stop', () => transfers.stop());
  watchBlobExpiry(context);
}
