import { countCalendarDays } from '../../utils/dates';

/**
 * Returns `{ message, startsDay, unreadCount, isContinuation, isContinued, isLatestUndelivered }`
 * for each of `messages`. `unreadCount` is 0 except in the row that has the unread divider.
 */
export function buildMessageRows(messages, now, { firstUnreadId, unreadCount }) {
  const latestUndelivered = messages.findLast((message) => message.status === 'sent');
  const getShownTime = (message) => Math.min(message.sentAt, now);
  const rows = messages.map((message, index) => {
    const previous = messages[index - 1];
    const startsDay =
      !previous || countCalendarDays(getShownTime(previous), getShownTime(message)) !== 0;
    const startsUnread = message.id === firstUnreadId;
    const isContinuation =
      !startsDay &&
      !startsUnread &&
      previous.senderId === message.senderId &&
      previous.kind === 'text' &&
      message.kind === 'text';
    return {
      message,
      startsDay,
      unreadCount: startsUnread ? unreadCount : 0,
      isContinuation,
      isLatestUndelivered: message === latestUndelivered,
    };
  });
  return rows.map((row, index) => ({ ...row, isContinued: rows[index + 1]?.isContinuation }));
}
