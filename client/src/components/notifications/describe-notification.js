import { getConversationName } from '../../contacts/names';
import { describeMessage } from '../chat/describe-message';
import { getSenderPrefix } from '../groups/sender-prefix';

/** Returns the `{ title, body }` for `conversation`, a row of listUnreadConversations. */
export function describeNotification(t, conversation, { showNotificationPreviews }) {
  const { lastMessage, unreadCount: count } = conversation;
  const text = describeMessage(t, lastMessage, conversation);
  if (!showNotificationPreviews) {
    // A missed call is the only system message that can be unread.
    const isMissedCall = lastMessage.kind === 'system';
    const body = isMissedCall ? text : t('notifications.hiddenBody', { count });
    return { title: t('notifications.hiddenTitle'), body };
  }
  const name = getConversationName(conversation);
  return {
    title: t(count > 1 ? 'notifications.titleWithCount' : 'notifications.chatTitle', {
      name,
      count,
    }),
    body: getSenderPrefix(t, conversation) + text,
  };
}
