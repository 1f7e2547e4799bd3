import { getContactFirstName } from '../../contacts/names';
import { describeNotice } from '../groups/describe-notice';
import { describeAttachment } from '../media/describe-attachment';
import { describeSticker } from '../stickers/describe-sticker';

/** Returns `message` as plain text. Only a system message needs its `conversation`. */
export function describeMessage(t, message, conversation) {
  switch (message.kind) {
    case 'system':
      if (conversation.type === 'group') return describeNotice(t, message.details);
      return t(`conversation.system.${message.details.type}`, {
        name: getContactFirstName(conversation),
      });
    case 'voice':
      return t('voice.title');
    case 'sticker':
      return describeSticker(t, message.details.name);
    case 'location':
      return t('location.title');
    case 'image':
    case 'video':
    case 'document':
      return describeAttachment(t, message);
    case 'deleted':
      return t(message.status ? 'conversation.deletedByYou' : 'conversation.deleted');
    case 'unsupported':
      return t('conversation.unsupported');
    default:
      return message.body;
  }
}
