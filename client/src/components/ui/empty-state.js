import { ScrollView, View } from 'react-native';

import { Sticker } from './artwork';
import { Icon } from './icon';
import { Text } from './text';

/** Fills a screen with one illustration, one message, and `children` as its action. */
export function EmptyState({ sticker, badgeIcon, title, description, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-6 p-6"
    >
      <View className="h-[168px] w-[168px] items-center justify-center rounded-full bg-primary-container">
        <Sticker name={sticker} size={124} />
        {badgeIcon && (
          <View className="absolute -end-1 bottom-0 h-14 w-14 items-center justify-center rounded-full border-4 border-background-list bg-warning-container">
            <Icon as={badgeIcon} color="on-warning-container" />
          </View>
        )}
      </View>
      <View className="max-w-80 gap-2">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text color="text-muted" className="text-center">
          {description}
        </Text>
      </View>
      {children}
    </ScrollView>
  );
}
