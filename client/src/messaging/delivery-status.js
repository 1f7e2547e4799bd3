// Each copy of a message moves one way: queued, sent, delivered, read. Only Retry leaves 'failed'.
import {
  listDistinctDeliveryStatuses,
  listMessageIdsByDelivery,
  setDeliveryStatus,
} from '../db/deliveries';
import { setMessageStatus } from '../db/messages';
import { deleteOutboxItem, deleteOutboxItems, deleteOutboxMessage } from '../db/outbox';

const STATUS_ORDER = ['queued', 'sent', 'delivered', 'read'];
const UNDELIVERED_STATUSES = ['queued', 'sent'];
const NO_RECIPIENTS_FAILURE = { status: 'failed', failureReason: 'noRecipients' };

/** Sets a message's status to that of its slowest copy. It fails only if every copy has. */
export async function refreshMessageStatus(tx, messageId) {
  const copies = await listDistinctDeliveryStatuses(tx, messageId);
  const slowestStatus = STATUS_ORDER.find((status) =>
    copies.some((copy) => copy.status === status),
  );
  const slowestCopy = copies.find((copy) => copy.status === (slowestStatus ?? 'failed'));
  await setMessageStatus(tx, messageId, slowestCopy ?? NO_RECIPIENTS_FAILURE);
}

/** Advances to `status` the copies that match `{ peerId, conversationId?, maxSequence? }`. */
export async function advanceDeliveries(tx, filter, status) {
  const statuses = STATUS_ORDER.slice(0, STATUS_ORDER.indexOf(status));
  for (const messageId of await listMessageIdsByDelivery(tx, { ...filter, statuses })) {
    await setDeliveryStatus(tx, messageId, filter.peerId, { status });
    await refreshMessageStatus(tx, messageId);
  }
}

/** Removes one copy from the outbox and shows it as failed. */
export async function failDelivery(tx, { messageId, peerId, failureReason }) {
  await deleteOutboxMessage(tx, peerId, messageId);
  await setDeliveryStatus(tx, messageId, peerId, { status: 'failed', failureReason });
  await refreshMessageStatus(tx, messageId);
}

export async function failDeliveries(
  tx,
  { peerId, failureReason, statuses = UNDELIVERED_STATUSES },
) {
  for (const messageId of await listMessageIdsByDelivery(tx, { peerId, statuses })) {
    await failDelivery(tx, { messageId, peerId, failureReason });
  }
}

/** Fails the undelivered messages to `peerId` and drops its other items. */
export async function abandonOutbox(tx, peerId, failureReason) {
  await failDeliveries(tx, { peerId, failureReason });
  await deleteOutboxItems(tx, peerId);
}

/** Fails the messages among the outbox rows `items` and drops the others. */
export async function abandonOutboxItems(tx, items, failureReason) {
  for (const { peerId, sequence, messageId } of items) {
    if (messageId) await failDelivery(tx, { messageId, peerId, failureReason });
    else await deleteOutboxItem(tx, peerId, sequence);
  }
}

export async function applyReceipt(tx, peerId, { lastAppliedSequence, lastReadSequence }) {
  await deleteOutboxItems(tx, peerId, lastAppliedSequence);
  const readFilter = { peerId, conversationId: peerId, maxSequence: lastReadSequence };
  await advanceDeliveries(tx, readFilter, 'read');
  await advanceDeliveries(tx, { peerId, maxSequence: lastAppliedSequence }, 'delivered');
}
