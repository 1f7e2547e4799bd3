export default `
CREATE TABLE attachments (
  messageId TEXT PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
  mime TEXT NOT NULL,
  sizeBytes INTEGER NOT NULL,
  blobKey BLOB NOT NULL,
  encKey BLOB NOT NULL,
  sha256 BLOB,
  expiresAt INTEGER,
  localPath TEXT NOT NULL,
  uploadState TEXT,
  recipientIds TEXT,
  downloadState TEXT NOT NULL,
  needsConfirmation INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX attachmentsByUploadState ON attachments (uploadState, expiresAt);
CREATE INDEX attachmentsByDownloadState ON attachments (downloadState, expiresAt);
CREATE INDEX attachmentsByConfirmation ON attachments (needsConfirmation);

-- Files cannot join a transaction, so each deletion is recorded here until its file is erased.
CREATE TABLE discardedFiles (
  localPath TEXT NOT NULL
);
CREATE TRIGGER discardAttachmentFile AFTER DELETE ON attachments BEGIN
  INSERT INTO discardedFiles (localPath) VALUES (OLD.localPath);
END;
`;
