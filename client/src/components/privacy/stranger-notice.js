import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BlockSheet } from './block-sheet';
import { isStranger } from '../../contacts/strangers';
import { acceptContact } from '../../db/contacts';
import { useAccountContext } from '../../hooks/use-runtime';
import { formatPhoneNumber } from '../../utils/phone-number';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Presence } from '../ui/presence';
import { Text } from '../ui/text';

function isStartedByStranger(conversation) {
  // A conversation gets its `sortKey` with its first message.
  const hasMessage = conversation.sortKey > 0;
  return conversation.type === 'direct' && hasMessage && isStranger(conversation);
}

/** Shows the number of a stranger who has written, until the user accepts, answers or blocks them. */
export function StrangerNotice({ conversation }) {
  const { t } = useTranslation();
  const { database, tasks } = useAccountContext();
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  if (conversation.blockedAt || !isStartedByStranger(conversation)) return null;
  return (
    <Card className="mx-3 mt-2 gap-3 p-3">
      <View className="items-start gap-0.5 px-1">
        <Text weight="600">{formatPhoneNumber(conversation.phoneE164)}</Text>
        <Text variant="small" color="text-muted">
          {t('stranger.description')}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="destructive"
          className="flex-1"
          label={t('blocking.block')}
          onPress={() => setIsConfirmingBlock(true)}
        />
        <Button
          isCompact
          variant="tonal"
          className="flex-1"
          label={t('stranger.accept')}
          onPress={() => tasks.run(() => acceptContact(database, conversation.id))}
        />
      </View>
      <Presence>
        {isConfirmingBlock && (
          <BlockSheet contact={conversation} onClose={() => setIsConfirmingBlock(false)} />
        )}
      </Presence>
    </Card>
  );
}
