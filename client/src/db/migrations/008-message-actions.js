export default `
-- A quote stores no text, so it follows an edit or a deletion of its original.
ALTER TABLE messages ADD COLUMN quotedSenderId TEXT;
ALTER TABLE messages ADD COLUMN quotedWireId BLOB;
ALTER TABLE messages ADD COLUMN isForwarded INTEGER NOT NULL DEFAULT 0;
ALTER TABLE messages ADD COLUMN isEdited INTEGER NOT NULL DEFAULT 0;

-- The target has no foreign key, because a reaction can arrive before it.
CREATE TABLE reactions (
  conversationId TEXT NOT NULL REFERENCES conversations ON DELETE CASCADE,
  targetSenderId TEXT NOT NULL,
  targetWireId BLOB NOT NULL,
  userId TEXT NOT NULL,
  emoji TEXT NOT NULL,
  PRIMARY KEY (conversationId, targetSenderId, targetWireId, userId)
);

CREATE TABLE replyDrafts (
  conversationId TEXT PRIMARY KEY,
  messageId TEXT NOT NULL UNIQUE REFERENCES messages ON DELETE CASCADE
);

-- The message that a queued edit or reaction refers to.
ALTER TABLE outbox ADD COLUMN targetMessageId TEXT REFERENCES messages ON DELETE CASCADE;
CREATE INDEX outboxByTargetMessage ON outbox (targetMessageId);
`;
