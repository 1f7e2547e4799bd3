export const MAX_ATTACHMENT_BYTES = 100_000_000;
export const MAX_VIDEO_SECONDS = 60;
export const MAX_SELECTED_FILES = 50;

/** The plaintext bytes of every chunk but the last. The value is part of the wire format. */
export const CHUNK_BYTES = 64 * 1024;
export const TAG_BYTES = 16;
export const BLOB_KEY_BYTES = 15;
export const ENCRYPTION_KEY_BYTES = 32;
export const HASH_BYTES = 32;
