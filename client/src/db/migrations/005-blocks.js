export default `
ALTER TABLE contacts ADD COLUMN isAccepted INTEGER NOT NULL DEFAULT 0;
ALTER TABLE contacts ADD COLUMN blockedAt INTEGER;
CREATE INDEX contactsByNumber ON contacts (phoneE164);

CREATE TABLE blockedPeriods (
  peerId TEXT NOT NULL,
  startedAt INTEGER NOT NULL,
  endedAt INTEGER NOT NULL
);
CREATE INDEX blockedPeriodsByPeer ON blockedPeriods (peerId);
`;
