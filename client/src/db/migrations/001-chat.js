export default `
CREATE TABLE identity (
  userId TEXT NOT NULL,
  phoneE164 TEXT NOT NULL
);

CREATE TABLE contacts (
  userId TEXT PRIMARY KEY,
  phoneE164 TEXT NOT NULL,
  displayName TEXT,
  addressBookName TEXT,
  avatarRef TEXT,
  publicIdentityKey TEXT NOT NULL,
  verifiedKey INTEGER NOT NULL DEFAULT 0,
  fetchedAt INTEGER NOT NULL
);

CREATE TABLE avatars (
  userId TEXT PRIMARY KEY,
  avatarRef TEXT NOT NULL,
  image BLOB NOT NULL
);

CREATE TABLE phoneLookups (
  phoneE164 TEXT PRIMARY KEY,
  checkedAt INTEGER NOT NULL
);

CREATE TABLE conversations (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  title TEXT,
  draft TEXT,
  mutedUntil INTEGER,
  pinnedAt INTEGER,
  sortKey INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX conversationsBySortKey ON conversations (sortKey);

CREATE TABLE messages (
  id TEXT PRIMARY KEY,
  conversationId TEXT NOT NULL REFERENCES conversations ON DELETE CASCADE,
  senderId TEXT NOT NULL,
  wireId BLOB,
  kind TEXT NOT NULL,
  body TEXT,
  details TEXT,
  sentAt INTEGER NOT NULL,
  sortKey INTEGER NOT NULL,
  isUnread INTEGER NOT NULL,
  status TEXT,
  failureReason TEXT,
  UNIQUE (senderId, wireId)
);
CREATE INDEX messagesBySortKey ON messages (conversationId, sortKey);
CREATE INDEX unreadMessages ON messages (conversationId, senderId) WHERE isUnread = 1;
CREATE INDEX pendingMessages ON messages (conversationId, status)
  WHERE status IN ('queued', 'sent');

CREATE TABLE deliveries (
  messageId TEXT NOT NULL REFERENCES messages ON DELETE CASCADE,
  peerId TEXT NOT NULL,
  conversationId TEXT NOT NULL,
  sequence INTEGER,
  status TEXT NOT NULL,
  failureReason TEXT,
  PRIMARY KEY (messageId, peerId)
);
CREATE INDEX deliveriesByPeer ON deliveries (peerId, status, conversationId, sequence);

CREATE TABLE outbox (
  peerId TEXT NOT NULL,
  sequence INTEGER NOT NULL,
  kind INTEGER NOT NULL,
  content BLOB NOT NULL,
  conversationId TEXT NOT NULL,
  messageId TEXT REFERENCES messages ON DELETE CASCADE,
  createdAt INTEGER NOT NULL,
  PRIMARY KEY (peerId, sequence)
);
CREATE INDEX outboxByMessage ON outbox (messageId);

CREATE TABLE outboundStreams (
  peerId TEXT PRIMARY KEY,
  lastSequence INTEGER NOT NULL
);

CREATE TABLE inboundStreams (
  peerId TEXT NOT NULL,
  publicIdentityKey TEXT NOT NULL,
  lastAppliedSequence INTEGER NOT NULL,
  lastReadSequence INTEGER NOT NULL,
  PRIMARY KEY (peerId, publicIdentityKey)
);

CREATE TABLE sessions (
  peerId TEXT NOT NULL,
  direction TEXT NOT NULL,
  channel TEXT NOT NULL,
  sendKey BLOB NOT NULL,
  sendCounter INTEGER NOT NULL,
  receiveKey BLOB NOT NULL,
  receiveCounter INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  PRIMARY KEY (peerId, direction, channel)
);
`;
