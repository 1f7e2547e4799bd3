export default `
CREATE TABLE calls (
  id TEXT PRIMARY KEY,
  peerId TEXT,
  dialledNumber TEXT,
  media TEXT NOT NULL,
  direction TEXT NOT NULL,
  state TEXT NOT NULL,
  startedAt INTEGER NOT NULL,
  durationSec INTEGER NOT NULL DEFAULT 0,
  bytesUsed INTEGER NOT NULL DEFAULT 0,
  costMinor INTEGER,
  currency TEXT
);
CREATE INDEX callsByStartTime ON calls (startedAt);
`;
