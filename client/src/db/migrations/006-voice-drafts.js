// A direct conversation is stored with its first message, so a draft cannot have a foreign key.
export default `
CREATE TABLE voiceDrafts (
  id TEXT PRIMARY KEY,
  conversationId TEXT NOT NULL,
  mime TEXT NOT NULL,
  durationMs INTEGER NOT NULL,
  waveform TEXT NOT NULL,
  bytes BLOB NOT NULL
);

CREATE TRIGGER deleteVoiceDrafts AFTER DELETE ON conversations BEGIN
  DELETE FROM voiceDrafts WHERE conversationId = OLD.id;
END;
`;
