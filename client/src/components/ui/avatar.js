import { Image } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { useAvatarUri } from '../../hooks/use-avatar-uri';
import { getInitials } from '../../utils/text';

const AVATAR_COLOR_COUNT = 6;

/** Returns the `fill` and `text` colour tokens of a user or group `id`. */
export function getAvatarTokens(id) {
  const hash = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const number = (hash % AVATAR_COLOR_COUNT) + 1;
  return { fill: `avatar-${number}`, text: `on-avatar-${number}` };
}

function Initials({ name, color, size }) {
  const isPhoneNumber = /^(\+\d|$)/.test(name);
  if (isPhoneNumber) return <Icon as={UserRound} color={color} size={size * 0.46} />;
  const fontSize = Math.max(12, Math.round(size * 0.36));
  return (
    <Text
      weight="600"
      color={color}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.3 }}
    >
      {getInitials(name)}
    </Text>
  );
}

/** Shows the photo at `uri` or `avatarRef`, else the initials of `name`. */
export function Avatar({ id, name, avatarRef, uri, size, isGroup = false }) {
  const { colors } = useTheme();
  const storedUri = useAvatarUri(id, avatarRef);
  const imageUri = uri ?? storedUri;
  const tokens = getAvatarTokens(id);
  const shape = { width: size, height: size, borderRadius: size * (isGroup ? 0.34 : 0.5) };
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={[shape, { backgroundColor: colors[tokens.fill] }]}
    >
      {imageUri ? (
        <Image
          source={{ uri: imageUri }}
          accessibilityLabel=""
          cachePolicy="memory"
          recyclingKey={id}
          style={shape}
        />
      ) : (
        <Initials name={name} color={tokens.text} size={size} />
      )}
    </View>
  );
}
