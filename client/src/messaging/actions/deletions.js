// The fields of a deletion item: [wireId].
import { enqueueAuthorItem, findAuthorMessage } from './author-items';
import { deleteMessage, replaceWithTombstone } from '../../db/message-changes';
import { getMessage } from '../../db/messages';
import { deleteReactions } from '../../db/reactions';
import { ItemKind } from '../constants';

/** `eraseRow` is deleteMessage or replaceWithTombstone. Emits 'messageErased' with the id. */
async function eraseMessage({ events }, tx, message, eraseRow) {
  await deleteReactions(tx, message);
  await eraseRow(tx, message.id);
  tx.afterCommit(() => events.emit('messageErased', message.id));
}

/** Erases any message from this phone, with its file and its unsent copies. */
export function deleteMessageLocally(context, messageId) {
  return context.database.runInTransaction(async (tx) => {
    const message = await getMessage(tx, messageId);
    if (message) await eraseMessage(context, tx, message, deleteMessage);
  });
}

/** Replaces the user's message with a tombstone on every phone that has it. */
export function deleteMessageForEveryone(context, messageId) {
  return context.database.runInTransaction(async (tx) => {
    const message = await getMessage(tx, messageId);
    if (!message) return;
    // Peers whose copy is still queued get the item too, because that copy may be in flight.
    const item = { kind: ItemKind.DELETE, fields: [message.wireId] };
    await enqueueAuthorItem(context, tx, message, item);
    await eraseMessage(context, tx, message, replaceWithTombstone);
  });
}

/** An unknown target needs no tombstone: its author has no copy left to send. */
export async function applyDeleteItem(context, tx, item) {
  const [wireId] = item.fields;
  const message = await findAuthorMessage(context, tx, item, wireId);
  if (message) await eraseMessage(context, tx, message, replaceWithTombstone);
}
