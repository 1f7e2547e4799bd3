import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { describeSticker } from './describe-sticker';
import { useAccountContext } from '../../hooks/use-runtime';
import { useSendCost } from '../../hooks/use-send-cost';
import { STICKER_NAMES } from '../../media/stickers';
import { sendMessage } from '../../messaging/outgoing-messages';
import { Sticker } from '../ui/artwork';
import { DataChip } from '../ui/data-chip';
import { Text } from '../ui/text';

const MAX_WINDOW_FRACTION = 0.42;

/** Takes the keyboard's place. As for the keyboard, Android's back button calls `onClose`. */
export function StickerTray({ conversation, onClose }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const { height: windowHeight } = useWindowDimensions();
  const byteCount = useSendCost(conversation);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  function sendSticker(name) {
    impactAsync(ImpactFeedbackStyle.Light);
    const content = { kind: 'sticker', details: { name } };
    context.tasks.run(() => sendMessage(context, conversation.id, content));
  }

  return (
    <View
      className="border-t border-border"
      style={{ maxHeight: windowHeight * MAX_WINDOW_FRACTION }}
    >
      <View className="min-h-11 flex-row items-center justify-between px-4">
        <Text role="heading" variant="small" weight="600">
          {t('stickers.packTitle')}
        </Text>
        {byteCount !== undefined && (
          <DataChip
            kind="upload"
            isEstimate
            byteCount={byteCount}
            formatLabel={(size) => t('stickers.costEach', { size })}
          />
        )}
      </View>
      <ScrollView contentContainerClassName="flex-row flex-wrap px-3 pb-1">
        {STICKER_NAMES.map((name) => (
          <Pressable
            key={name}
            role="button"
            aria-label={describeSticker(t, name)}
            className="w-1/4 items-center rounded-2xl py-1 active:bg-primary-container"
            onPress={() => sendSticker(name)}
          >
            <Sticker name={name} size={72} />
            <Text variant="caption" color="text-muted" numberOfLines={1}>
              {t(`stickers.names.${name}`)}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}
