import { getAttachment } from '../../client/src/db/attachments';
import { sendAttachment } from '../../client/src/media/send-attachment';

/** Sends `file`, `{ bytes }` or `{ uri }`, as a document from the HeadlessClient `sender`. */
export function sendDocument(sender, conversationId, { fileName = 'report.pdf', ...file }) {
  const content = { kind: 'document', mime: 'application/pdf', details: { fileName }, ...file };
  return sendAttachment(sender.context, conversationId, content);
}

/** Returns the attachment of the conversation's latest message that has one, or null. */
export async function getLatestAttachment(client, conversationId) {
  const messages = await client.listMessages(conversationId);
  const message = messages.findLast(({ details }) => details?.sizeBytes);
  return message ? getAttachment(client.context.database, message.id) : null;
}

/** Returns the latest attachment's content, or null unless it is verified and stored. */
export async function readLatestFile(client, conversationId) {
  const attachment = await getLatestAttachment(client, conversationId);
  if (attachment?.downloadState !== 'done') return null;
  const { localPath, sizeBytes } = attachment;
  return Buffer.from(await client.adapters.files.readBytes(localPath, 0, sizeBytes));
}
