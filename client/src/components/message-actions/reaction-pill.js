import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageActionContext } from './action-context';
import { useFormat } from '../../hooks/use-format';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const MAX_SHOWN_EMOJI = 4;

/** Returns `[emoji, count]` pairs, the most frequent first. */
function countByEmoji(reactions) {
  const counts = new Map();
  for (const { emoji } of reactions) counts.set(emoji, (counts.get(emoji) ?? 0) + 1);
  return [...counts].sort((first, second) => second[1] - first[1]);
}

/** Overlaps the bottom edge of the bubble above it. A tap lists who reacted. */
export function ReactionPill({ message, className }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const runAction = useContext(MessageActionContext);
  const { reactions } = message;
  const labels = countByEmoji(reactions).map(([emoji, count]) =>
    reactions.length > 1 ? `${emoji} ${formatNumber(count)}` : emoji,
  );
  const shownLabels =
    labels.length > MAX_SHOWN_EMOJI ? [...labels.slice(0, MAX_SHOWN_EMOJI), '…'] : labels;
  return (
    <Touchable
      aria-label={t('reactions.summary', { summary: labels.join(' ') })}
      className={`-mb-2 -mt-[13px] p-2 ${className}`}
      onPress={() => runAction('showReactions', message)}
    >
      <View className="min-h-7 flex-row flex-wrap items-center gap-x-1.5 rounded-full border-2 border-background-chat bg-bubble-incoming px-2 py-0.5">
        {shownLabels.map((label) => (
          <Text key={label} variant="small" weight="500" color="text-muted">
            {label}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}
