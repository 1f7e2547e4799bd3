import { View } from 'react-native';

import { getContactName } from '../../contacts/names';
import { Avatar, getAvatarTokens } from '../ui/avatar';
import { Text } from '../ui/text';

export function SenderName({ sender, className = '' }) {
  return (
    <View className={`items-start ${className}`}>
      <Text
        variant="small"
        weight="600"
        color={getAvatarTokens(sender.userId).text}
        numberOfLines={1}
      >
        {getContactName(sender)}
      </Text>
    </View>
  );
}

/** The column beside a member's bubbles. Only the last bubble of a run `isShown` with the avatar. */
export function SenderAvatar({ sender, isShown }) {
  return (
    <View className="me-1.5 w-[30px] justify-end">
      {isShown && (
        <Avatar
          id={sender.userId}
          name={getContactName(sender)}
          avatarRef={sender.avatarRef}
          size={30}
        />
      )}
    </View>
  );
}
