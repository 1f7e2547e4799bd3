export default `
ALTER TABLE messages ADD COLUMN isNotified INTEGER NOT NULL DEFAULT 0;
CREATE INDEX unreadMessagesByArrival ON messages (conversationId) WHERE isUnread = 1;
CREATE INDEX unnotifiedMessages ON messages (conversationId) WHERE isUnread = 1 AND isNotified = 0;

-- A muted conversation can hold thousands of unread messages, too many to count after each commit.
ALTER TABLE conversations ADD COLUMN unreadCount INTEGER NOT NULL DEFAULT 0;
CREATE TRIGGER countInsertedUnreadMessage AFTER INSERT ON messages WHEN NEW.isUnread BEGIN
  UPDATE conversations SET unreadCount = unreadCount + 1 WHERE id = NEW.conversationId;
END;
CREATE TRIGGER countUpdatedUnreadMessage AFTER UPDATE OF isUnread ON messages BEGIN
  UPDATE conversations SET unreadCount = unreadCount + NEW.isUnread - OLD.isUnread
  WHERE id = NEW.conversationId;
END;
CREATE TRIGGER countDeletedUnreadMessage AFTER DELETE ON messages WHEN OLD.isUnread BEGIN
  UPDATE conversations SET unreadCount = unreadCount - 1 WHERE id = OLD.conversationId;
END;
`;
