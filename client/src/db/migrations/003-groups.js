export default `
CREATE TABLE groupStates (
  id TEXT PRIMARY KEY,
  state TEXT NOT NULL
);

CREATE TABLE groupDepartures (
  groupId TEXT NOT NULL,
  userId TEXT NOT NULL,
  joinedVersion INTEGER NOT NULL,
  PRIMARY KEY (groupId, userId)
);

CREATE VIEW groupMembers AS
  SELECT groupStates.id AS groupId, member.key AS position,
    member.value ->> 'userId' AS userId, member.value ->> 'role' AS role,
    member.value ->> 'joinedVersion' AS joinedVersion
  FROM groupStates, json_each(state, '$.members') AS member
  WHERE NOT EXISTS (
    SELECT 1 FROM groupDepartures AS departure
    WHERE departure.groupId = groupStates.id AND departure.userId = member.value ->> 'userId'
      AND departure.joinedVersion >= member.value ->> 'joinedVersion');

CREATE TABLE heldGroupItems (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  groupId TEXT NOT NULL,
  version INTEGER NOT NULL,
  kind INTEGER NOT NULL,
  item BLOB NOT NULL,
  heldAt INTEGER NOT NULL
);
CREATE INDEX heldItemsByGroup ON heldGroupItems (groupId);

CREATE TABLE groupStateSources (
  groupId TEXT NOT NULL,
  peerId TEXT NOT NULL,
  version INTEGER NOT NULL,
  requestedAt INTEGER,
  PRIMARY KEY (groupId, peerId)
);

CREATE TABLE pendingGroupChanges (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  groupId TEXT NOT NULL,
  change TEXT NOT NULL,
  errorCode TEXT,
  UNIQUE (groupId, change)
);

CREATE TABLE missingGroupRevisions (
  groupId TEXT PRIMARY KEY,
  version INTEGER NOT NULL,
  waitingSince INTEGER NOT NULL,
  hasQueriedMembers INTEGER NOT NULL
);

ALTER TABLE outbox ADD COLUMN queuedAt INTEGER;
`;
