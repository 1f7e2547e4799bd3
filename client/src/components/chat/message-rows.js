import { countCalendarDays } from '../../utils/dates';

/**
 * Returns `{ message, startsDay, isContinuation, isContinued, isLatestUndelivered }` for each of
 * `messages`.
 */
export function buildMessageRows(messages, now) {
  const latestUndelivered = messages.findLast((message) => message.status === 'sent');
  const getShownTime = (message) => Math.min(message.sentAt, now);
  const rows = messages.map((message, index) => {
    const previous = messages[index - 1];
    const startsDay =
      !previous || countCalendarDays(getShownTime(previous), getShownTime(message)) !== 0;
    const isContinuation =
      !startsDay &&
      previous.senderId === message.senderId &&
      previous.kind === 'text' &&
      message.kind === 'text';
    return {
      message,
      startsDay,
      isContinuation,
      isLatestUndelivered: message === latestUndelivered,
    };
  });
  return rows.map((row, index) => ({ ...row, isContinued: rows[index + 1]?.isContinuation }));
}
