import { ScrollView, View } from 'react-native';

import { Sticker } from './artwork';
import { Icon } from './icon';
import { Text } from './text';
import { useIsShortScreen } from '../../hooks/use-is-short-screen';

/** Fills a screen with one illustration, one message, and `children` as its action. */
export function EmptyState({ sticker, badgeIcon, title, description, children }) {
  const isShortScreen = useIsShortScreen();
  const circleSize = isShortScreen ? 'h-28 w-28' : 'h-[168px] w-[168px]';
  const badgeSize = isShortScreen ? 'h-11 w-11' : 'h-14 w-14';
  const spacing = isShortScreen ? 'gap-3 py-2' : 'gap-6 py-6';
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`grow items-center justify-center px-6 ${spacing}`}
    >
      <View
        className={`items-center justify-center rounded-full bg-primary-container ${circleSize}`}
      >
        <Sticker name={sticker} size={isShortScreen ? 84 : 124} />
        {badgeIcon && (
          <View
            className={`absolute -end-1 bottom-0 items-center justify-center rounded-full border-4 border-background-list bg-warning-container ${badgeSize}`}
          >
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
