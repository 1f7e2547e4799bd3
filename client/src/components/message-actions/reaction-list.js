import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { listAvailableActions } from './available-actions';
import { ContactRow } from '../contacts/contact-row';
import { getMemberName } from '../groups/member-name';
import { SendCostChip } from '../groups/send-cost-chip';
import { Text } from '../ui/text';

/** Lists who reacted to `message`. The user's own reaction is first, and a tap removes it. */
export function ReactionList({ message, conversation, onSelectReaction }) {
  const { t } = useTranslation();
  const profile = useSelector((state) => state.profile);
  const ownReaction = message.reactions.find(({ isOwn }) => isOwn);
  const otherReactions = message.reactions.filter(({ isOwn }) => !isOwn);
  const canRemove = ownReaction && listAvailableActions(message, conversation).includes('react');
  return (
    <View className="-mx-4">
      {canRemove && <SendCostChip conversation={conversation} className="px-4" />}
      {ownReaction && (
        <ContactRow
          contact={{ ...ownReaction, ...profile }}
          label={t('quote.you')}
          description={canRemove ? t('reactions.remove') : ''}
          onPress={canRemove ? () => onSelectReaction(null) : undefined}
        >
          <Text variant="title">{ownReaction.emoji}</Text>
        </ContactRow>
      )}
      {otherReactions.map((reaction) => (
        <ContactRow key={reaction.userId} contact={reaction} label={getMemberName(t, reaction)}>
          <Text variant="title">{reaction.emoji}</Text>
        </ContactRow>
      ))}
    </View>
  );
}
