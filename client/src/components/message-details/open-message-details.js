import { router } from 'expo-router';

export function openMessageDetails({ conversationId, id }) {
  router.navigate(`/chats/${conversationId}/messages/${id}`);
}
