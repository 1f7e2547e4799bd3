import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatSummary } from './chat-summary';
import { DeleteChatRow } from './delete-chat';
import { getContactFirstName } from '../../contacts/names';
import { useStartCall } from '../../hooks/use-call';
import { MEDIA_ICONS } from '../call/call-buttons';
import { ActionTile } from '../groups/action-tile';
import { BlockSheet } from '../privacy/block-sheet';
import { UnblockButton } from '../privacy/unblock-button';
import { VerificationTag } from '../privacy/verification-tag';
import { SettingsPage } from '../settings/settings-page';
import { Card, MenuRow, RowCard } from '../ui/card';
import { Presence } from '../ui/presence';

function BlockRow({ contact }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {contact.blockedAt ? (
        <MenuRow icon={Ban} label={t('blocking.notice', { name: getContactFirstName(contact) })}>
          <UnblockButton contact={contact} />
        </MenuRow>
      ) : (
        <MenuRow
          isDestructive
          icon={Ban}
          label={t('blocking.block')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Presence>
        {isConfirming && <BlockSheet contact={contact} onClose={() => setIsConfirming(false)} />}
      </Presence>
    </>
  );
}

/** `conversation` is a direct one, which includes the contact's fields. */
export function ContactInfo({ conversation }) {
  const { t } = useTranslation();
  const startCall = useStartCall();
  return (
    <SettingsPage>
      <ChatSummary conversation={conversation}>
        {Object.entries(MEDIA_ICONS).map(([media, icon]) => (
          <ActionTile
            key={media}
            icon={icon}
            label={t(`call.start.${media}`)}
            onPress={() => startCall(conversation.id, media)}
          />
        ))}
      </ChatSummary>
      <Card>
        <MenuRow
          hasChevron
          icon={ShieldCheck}
          label={t('safetyNumber.title')}
          onPress={() => router.navigate(`/safety-number/${conversation.id}`)}
        >
          <VerificationTag contact={conversation} />
        </MenuRow>
      </Card>
      <RowCard>
        <BlockRow contact={conversation} />
        <DeleteChatRow conversation={conversation} />
      </RowCard>
    </SettingsPage>
  );
}
