import { GROUP_CONTROL_KINDS, MAX_GROUP_ITEM_AGE_MS } from './constants';
import { deleteItemsHeldBefore } from '../../db/held-group-items';
import { listGroupItemsQueuedBefore } from '../../db/outbox';
import { abandonOutboxItems } from '../delivery-status';

/** Fails the copies that have waited 30 days for a member, and drops the items held that long. */
export function expireGroupItems({ database, clock }) {
  const cutoffTime = clock.now() - MAX_GROUP_ITEM_AGE_MS;
  return database.runInTransaction(async (tx) => {
    await deleteItemsHeldBefore(tx, cutoffTime, GROUP_CONTROL_KINDS);
    const items = await listGroupItemsQueuedBefore(tx, cutoffTime, GROUP_CONTROL_KINDS);
    await abandonOutboxItems(tx, items, 'memberOffline');
  });
}
