import { forwardAttachment } from '../../media/send-attachment';
import { sendMessage } from '../outgoing-messages';
import { countRecipients, estimateSendBytes } from '../send-cost';

const getFileBytes = (message) => message.details?.sizeBytes ?? 0;

/** Sends the content of `message` as a new message, without its author, quote or reactions. */
export function forwardMessage(context, message, conversationId) {
  if (getFileBytes(message) > 0) return forwardAttachment(context, message, conversationId);
  const { kind, body, details } = message;
  return sendMessage(context, conversationId, { kind, body, details, isForwarded: true });
}

/** A file is uploaded once for each of `conversationIds`. */
export async function estimateForwardBytes(context, message, conversationIds) {
  let byteCount = 0;
  for (const conversationId of conversationIds) {
    const recipients = await countRecipients(context, conversationId);
    byteCount += getFileBytes(message) + estimateSendBytes(recipients, message.body ?? '');
  }
  return byteCount;
}
