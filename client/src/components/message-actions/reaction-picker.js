import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SendCostChip } from '../groups/send-cost-chip';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const COMMON_EMOJI = ['👍', '❤️', '😂', '😮', '😢', '🙏'];
const ALL_EMOJI = [
  ...COMMON_EMOJI,
  ...['👎', '😍', '😊', '😁', '😉', '😘', '😎', '🤗'],
  ...['🤔', '🙄', '😅', '😴', '😭', '😱', '😡'],
  ...['👏', '🙌', '👌', '💪', '🤝', '👋', '👀'],
  ...['🎉', '🔥', '💯', '🌹', '💔', '✅', '❌'],
];
// Seven columns, or six on a phone where seven would be under 44 wide.
const CELL_CLASSES = 'w-[14.28%] min-w-11 items-center';
const EMOJI_STYLE = { fontSize: 26, lineHeight: 34 };

/** Calls `onSelect` with an emoji, or with null for a tap on `selectedEmoji`. */
export function ReactionPicker({ conversation, selectedEmoji, onSelect }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(
    Boolean(selectedEmoji) && !COMMON_EMOJI.includes(selectedEmoji),
  );
  return (
    <View className="gap-2">
      <View className="-mx-3 flex-row flex-wrap gap-y-1">
        {(isExpanded ? ALL_EMOJI : COMMON_EMOJI).map((emoji) => {
          const isSelected = emoji === selectedEmoji;
          const fill = isSelected
            ? 'border-primary bg-primary-container'
            : 'border-transparent bg-surface';
          return (
            <View key={emoji} className={CELL_CLASSES}>
              <Touchable
                role="checkbox"
                aria-checked={isSelected}
                aria-label={t('reactions.reactWith', { emoji })}
                className={`h-11 w-11 items-center justify-center rounded-full border-[1.5px] ${fill}`}
                onPress={() => onSelect(isSelected ? null : emoji)}
              >
                <View aria-hidden>
                  <Text allowFontScaling={false} style={EMOJI_STYLE}>
                    {emoji}
                  </Text>
                </View>
              </Touchable>
            </View>
          );
        })}
        {!isExpanded && (
          <View className={CELL_CLASSES}>
            <IconButton
              icon={Plus}
              label={t('reactions.more')}
              color="text-muted"
              className="bg-surface-variant"
              onPress={() => setIsExpanded(true)}
            />
          </View>
        )}
      </View>
      <SendCostChip conversation={conversation} text={COMMON_EMOJI[0]} />
    </View>
  );
}
