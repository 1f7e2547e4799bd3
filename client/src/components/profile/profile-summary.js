import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { formatPhoneNumber } from '../../utils/phone-number';
import { Avatar } from '../ui/avatar';
import { Text } from '../ui/text';

/** The user's own photo, name and number, followed by `children`. */
export function ProfileSummary({ className, children }) {
  const { userId, phoneE164 } = useSelector((state) => state.account);
  const { displayName, avatarRef } = useSelector((state) => state.profile);
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      <Avatar id={userId} name={displayName} avatarRef={avatarRef} size={60} />
      <View className="flex-1 items-start">
        <Text variant="title" numberOfLines={1}>
          {displayName}
        </Text>
        <Text variant="small" color="text-muted">
          {formatPhoneNumber(phoneE164)}
        </Text>
      </View>
      {children}
    </View>
  );
}
