import { getAttachment } from '../../client/src/db/attachments';
import { sendAttachment } from '../../client/src/media/send-attachment';

export const PHOTO_DETAILS = {
  width: 1280,
  height: 960,
  thumbHash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
};

/** Sends each of `files`, which are byte arrays, as a photo from the HeadlessClient `sender`. */
export async function sendPhotos(sender, conversationId, files) {
  for (const bytes of files) {
    const content = { kind: 'image', mime: 'image/webp', details: PHOTO_DETAILS, bytes };
    await sendAttachment(sender.context, conversationId, content);
  }
}

/** Returns the attachments of the conversation's verified and stored photos, in message order. */
export async function listStoredPhotos(client, conversationId) {
  const messages = (await client.listMessages(conversationId)).filter(
    ({ kind }) => kind === 'image',
  );
  const attachments = await Promise.all(
    messages.map(({ id }) => getAttachment(client.context.database, id)),
  );
  return attachments.filter(({ downloadState }) => downloadState === 'done');
}
