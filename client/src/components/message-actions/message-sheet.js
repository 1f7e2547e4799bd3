import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { DeleteConfirmation } from './delete-confirmation';
import { MessageMenu } from './message-menu';
import { ReactionList } from './reaction-list';
import { useAccountContext } from '../../hooks/use-runtime';
import { sendReaction } from '../../messaging/actions/reactions';
import { Sheet } from '../ui/sheet';

const MENU = { titleKey: 'messageActions.title', Content: MessageMenu };
const CONTENTS_BY_ACTION = {
  activate: MENU,
  react: MENU,
  showReactions: { titleKey: 'reactions.title', Content: ReactionList },
  deleteForMe: { titleKey: 'deleteMessage.deleteForMe.title', Content: DeleteConfirmation },
  deleteForEveryone: {
    titleKey: 'deleteMessage.deleteForEveryone.title',
    Content: DeleteConfirmation,
  },
};

/** One Sheet serves every `action`, so that a confirmation needs no second native modal. */
export function MessageSheet({ action, message, conversation, onClose }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const { titleKey, Content } = CONTENTS_BY_ACTION[action];

  function selectReaction(emoji) {
    impactAsync(ImpactFeedbackStyle.Light);
    context.tasks.run(() => sendReaction(context, message.id, emoji));
    onClose();
  }

  return (
    <Sheet title={t(titleKey)} onClose={onClose}>
      <Content
        action={action}
        message={message}
        conversation={conversation}
        onSelectReaction={selectReaction}
        onClose={onClose}
      />
    </Sheet>
  );
}
