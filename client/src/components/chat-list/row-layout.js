import { View } from 'react-native';

import { getConversationName } from '../../contacts/names';
import { ConversationAvatar } from '../chat/conversation-avatar';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/**
 * A row of the Chats screen. On its first line `nameAccessory` follows the name and `meta` is at
 * the end. `children` are its second line.
 */
export function RowLayout({ conversation, nameAccessory, meta, children, ...props }) {
  return (
    <Touchable className="min-h-[72px] flex-row items-center gap-3 px-4 py-2" {...props}>
      <ConversationAvatar conversation={conversation} size={52} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1">
          <View className="flex-1 flex-row items-center gap-1">
            <Text weight="600" numberOfLines={1} className="shrink">
              {getConversationName(conversation)}
            </Text>
            {nameAccessory}
          </View>
          {meta}
        </View>
        <View className="flex-row items-center gap-2">{children}</View>
      </View>
    </Touchable>
  );
}
