import { useDraft } from './use-draft';
import { useAccountContext } from './use-runtime';
import { MESSAGE_TEXT_LIMIT } from '../constants/limits';
import { normalizeMessageText, sendText } from '../messaging/outgoing-messages';
import { isWithinLimit } from '../utils/text';

/** Holds the composer's `text`. `body` is that text as it would be sent. */
export function useComposerText(conversationId) {
  const context = useAccountContext();
  const [text, setText] = useDraft(conversationId);
  const body = normalizeMessageText(text);
  const isTooLong = !isWithinLimit(body, MESSAGE_TEXT_LIMIT);

  async function submitText() {
    setText('');
    try {
      await sendText(context, conversationId, body);
    } catch (error) {
      // The message was not saved, so it returns to the field. The storage banner says why.
      setText((newerText) => [body, newerText].filter(Boolean).join('\n'));
      context.tasks.reportError(error);
    }
  }

  return { text, setText, body, isTooLong, submitText };
}
