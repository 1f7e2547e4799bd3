import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getConversationName } from '../../contacts/names';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useConversation } from '../../hooks/use-conversation';
import { useIsMuted } from '../../hooks/use-is-muted';
import { useAccountContext } from '../../hooks/use-runtime';
import {
  setConversationPinned,
  unmuteConversation,
} from '../../messaging/conversations/local-state';
import { DeleteChatForm } from '../chat-info/delete-chat';
import { MuteForm } from '../chat-info/mute';
import { ErrorBanner } from '../ui/banner';
import { MenuRow } from '../ui/card';
import { Sheet } from '../ui/sheet';

const FORMS = { mute: MuteForm, deleteChat: DeleteChatForm };

function MenuRows({ conversation, onSelectForm, onClose }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const isMuted = useIsMuted(conversation);
  const isPinned = Boolean(conversation.pinnedAt);
  const saving = useAsyncAction(async (saveChange, ...args) => {
    await saveChange(context, conversation.id, ...args);
    onClose();
  });
  return (
    <View className="-mx-4">
      <ErrorBanner error={saving.error} className="mx-4 mb-2" />
      <MenuRow
        icon={isPinned ? PinOff : Pin}
        label={t(isPinned ? 'chats.unpin' : 'chats.pin')}
        onPress={() => saving.run(setConversationPinned, !isPinned)}
      />
      <MenuRow
        icon={isMuted ? Bell : BellOff}
        label={t(isMuted ? 'mute.unmute' : 'mute.mute')}
        onPress={() => (isMuted ? saving.run(unmuteConversation) : onSelectForm('mute'))}
      />
      <MenuRow
        isDestructive
        icon={Trash}
        label={t('deleteChat.label')}
        onPress={() => onSelectForm('deleteChat')}
      />
    </View>
  );
}

// A form replaces the menu inside one Sheet: iOS cannot present a modal during a dismissal.
export function ChatMenu({ conversationId, onClose }) {
  const { t } = useTranslation();
  const conversation = useConversation(conversationId);
  const [formName, setFormName] = useState(null);
  if (!conversation) return null;
  const name = getConversationName(conversation);
  const Form = FORMS[formName];
  const title = Form ? t(`${formName}.title`, { name, context: conversation.type }) : name;
  return (
    <Sheet title={title} onClose={onClose}>
      {Form ? (
        <Form conversation={conversation} onClose={onClose} />
      ) : (
        <MenuRows conversation={conversation} onSelectForm={setFormName} onClose={onClose} />
      )}
    </Sheet>
  );
}
