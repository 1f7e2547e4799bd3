import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Forward from 'lucide-react-native/icons/forward';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageActionContext } from './action-context';
import { listAvailableActions } from './available-actions';
import { ReactionPicker } from './reaction-picker';
import { useOpenLink } from '../../hooks/use-open-link';
import { isolateText } from '../../utils/bidi-isolation';
import { splitLinks } from '../../utils/links';
import { describeMessage } from '../chat/describe-message';
import { QuoteCard } from '../chat/quote';
import { MenuRow } from '../ui/card';

const ROW_PROPS_BY_ACTION = {
  reply: { icon: Reply },
  copy: { icon: Copy },
  forward: { icon: Forward },
  edit: { icon: Pencil },
  details: { icon: Info },
  deleteForMe: { icon: Trash, isDestructive: true },
  deleteForEveryone: { icon: Trash, isDestructive: true },
};

/** A row for each distinct link in `text`, where it is smaller than a touch target. */
function LinkRows({ text, onClose }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const urls = new Set(splitLinks(text).flatMap(({ url }) => url ?? []));

  function selectLink(url) {
    openLink(url);
    onClose();
  }

  return [...urls].map((url) => (
    <MenuRow
      key={url}
      icon={ExternalLink}
      label={t('messageActions.openLink')}
      description={isolateText(url)}
      className="px-1"
      onPress={() => selectLink(url)}
    />
  ));
}

export function MessageMenu({ message, conversation, onSelectReaction, onClose }) {
  const { t } = useTranslation();
  const runAction = useContext(MessageActionContext);
  const actions = listAvailableActions(message, conversation);
  const rowActions = actions.filter((name) => name in ROW_PROPS_BY_ACTION);
  return (
    <>
      <QuoteCard text={describeMessage(t, message, conversation)} />
      {actions.includes('react') && (
        <ReactionPicker
          conversation={conversation}
          selectedEmoji={message.reactions.find(({ isOwn }) => isOwn)?.emoji}
          onSelect={onSelectReaction}
        />
      )}
      <View>
        <LinkRows text={message.body ?? ''} onClose={onClose} />
        {rowActions.map((name) => (
          <MenuRow
            key={name}
            {...ROW_PROPS_BY_ACTION[name]}
            label={t(`messageActions.${name}`)}
            className="px-1"
            onPress={() => runAction(name, message)}
          />
        ))}
      </View>
    </>
  );
}
