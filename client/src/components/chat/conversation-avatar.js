import { getConversationName } from '../../contacts/names';
import { Avatar } from '../ui/avatar';

export function ConversationAvatar({ conversation, size }) {
  return (
    <Avatar
      id={conversation.id}
      name={getConversationName(conversation)}
      avatarRef={conversation.avatarRef}
      isGroup={conversation.type === 'group'}
      size={size}
    />
  );
}
