import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from './icon';
import { Presence, PresenceTransition } from './presence';
import { Text, TEXT_STYLES } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useFormat } from '../../hooks/use-format';

const TONES = {
  data: { fill: 'bg-data-container', accent: 'on-data-container' },
  info: { fill: 'bg-primary-container', accent: 'on-primary-container' },
  warning: { fill: 'bg-warning-container', accent: 'on-warning-container' },
  error: { fill: 'bg-error-container', accent: 'error' },
};

function BannerContent({ tone, icon = CircleAlert, title, message, action, className = '' }) {
  const { fill, accent } = TONES[tone];
  const lineHeight = TEXT_STYLES.small.lineHeight * useWindowDimensions().fontScale;
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      role="alert"
      className={`flex-row items-start gap-2 rounded-2xl p-3 ${fill} ${className}`}
    >
      <View className="justify-center" style={{ minHeight: lineHeight }}>
        <Icon as={icon} color={accent} size={18} />
      </View>
      {/* A long action wraps below the text. */}
      <View className="flex-1 flex-row flex-wrap items-start justify-end gap-2">
        <View className="shrink grow basis-3/5">
          {title ? (
            <Text variant="small" weight="600" color={accent}>
              {title}
            </Text>
          ) : null}
          <Text variant="small" weight={title ? '400' : '500'} color={title ? 'text' : accent}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable
            className="-my-3 min-h-11 min-w-11 items-center justify-center px-1 py-3"
            onPress={() => action.onPress()}
          >
            <Text variant="small" weight="700" color={accent}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/**
 * An inline notice. `action` is an optional `{ label, onPress }`. When `isVisible` becomes false,
 * it slides out with its last content.
 */
export function Banner({ isVisible = true, ...props }) {
  return (
    <Presence>
      {isVisible && (
        <PresenceTransition distance={-8}>
          <BannerContent {...props} />
        </PresenceTransition>
      )}
    </Presence>
  );
}

/** Explains `error` in the user's words, and renders nothing without one. */
export function ErrorBanner({ error, ...props }) {
  const { formatError } = useFormat();
  const message = error ? formatError(error) : null;
  return <Banner isVisible={message !== null} tone="error" message={message} {...props} />;
}
