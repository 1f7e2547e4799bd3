/** What the user can see: whether the app is in the foreground, and which conversation is open. */
export class Visibility {
  isForeground = false;
  openConversationId = null;

  isConversationVisible(conversationId) {
    return this.isForeground && this.openConversationId === conversationId;
  }
}
