// The fields of an edit item: [wireId, body].
import { enqueueAuthorItem, findAuthorMessage } from './author-items';
import { saveEditedBody } from '../../db/message-changes';
import { getMessage } from '../../db/messages';
import { deleteOutboxItemsByTarget } from '../../db/outbox';
import { ItemKind } from '../constants';
import { assertField } from '../item-codec';
import { isMessageText } from '../message-codec';
import { parseMessageBody } from '../outgoing-messages';

/** A text or an existing caption can be edited. */
export function hasEditableBody(message) {
  return Boolean(message?.body);
}

/** Replaces the text or caption of the user's message on every phone. */
export async function editMessage(context, messageId, text) {
  const body = parseMessageBody(text);
  await context.database.runInTransaction(async (tx) => {
    const message = await getMessage(tx, messageId);
    if (!hasEditableBody(message) || message.body === body) return;
    const item = {
      kind: ItemKind.EDIT,
      targetMessageId: messageId,
      fields: [message.wireId, body],
    };
    await deleteOutboxItemsByTarget(tx, item);
    await enqueueAuthorItem(context, tx, message, item);
    await saveEditedBody(tx, message, body);
  });
}

/** An edit that precedes its target is dropped: a copy that is queued later has the new body. */
export async function applyEditItem(context, tx, item) {
  const [wireId, body] = item.fields;
  assertField(isMessageText(body) && body !== '', 'body');
  const message = await findAuthorMessage(context, tx, item, wireId);
  if (hasEditableBody(message)) await saveEditedBody(tx, message, body);
}
