// A blob is its file's chunks, each encrypted with AES-256-GCM and followed by its tag.
import { CHUNK_BYTES, HASH_BYTES, TAG_BYTES } from './constants';
import { MediaError } from './errors';
import { yieldToEventLoop } from '../utils/clock';

export const ENCRYPTED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;

const NONCE_BYTES = 12;
const CHUNKS_PER_YIELD = 16;

export function countChunks({ sizeBytes }) {
  return Math.ceil(sizeBytes / CHUNK_BYTES);
}

export function getBlobSize(attachment) {
  return attachment.sizeBytes + countChunks(attachment) * TAG_BYTES;
}

/** The nonce holds the index and a final-chunk flag, so reordering or truncation fails the tag. */
function createNonce(attachment, chunkIndex) {
  const nonce = new Uint8Array(NONCE_BYTES);
  new DataView(nonce.buffer).setUint32(NONCE_BYTES - 5, chunkIndex);
  nonce[NONCE_BYTES - 1] = chunkIndex === countChunks(attachment) - 1 ? 1 : 0;
  return nonce;
}

async function readChunk(files, { localPath, sizeBytes }, chunkIndex) {
  const offset = chunkIndex * CHUNK_BYTES;
  const expectedLength = Math.min(CHUNK_BYTES, sizeBytes - offset);
  const chunk = await files.readBytes(localPath, offset, expectedLength);
  if (chunk.length !== expectedLength) throw new MediaError('file_corrupted');
  return chunk;
}

export async function readEncryptedChunk({ files, fileCrypto }, attachment, chunkIndex) {
  const chunk = await readChunk(files, attachment, chunkIndex);
  return fileCrypto.encryptBytes(attachment.encKey, createNonce(attachment, chunkIndex), chunk);
}

export async function decryptChunk({ fileCrypto }, attachment, chunkIndex, ciphertext) {
  const nonce = createNonce(attachment, chunkIndex);
  try {
    return await fileCrypto.decryptBytes(attachment.encKey, nonce, ciphertext);
  } catch (cause) {
    throw new MediaError('file_corrupted', { cause });
  }
}

/** Returns the SHA-256 of the concatenated SHA-256 hashes of the stored file's chunks. */
export async function hashFile({ files, fileCrypto, clock }, attachment) {
  const chunkCount = countChunks(attachment);
  const chunkHashes = new Uint8Array(chunkCount * HASH_BYTES);
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    const chunk = await readChunk(files, attachment, chunkIndex);
    chunkHashes.set(await fileCrypto.hashBytes(chunk), chunkIndex * HASH_BYTES);
    // A phone reads and hashes synchronously.
    if ((chunkIndex + 1) % CHUNKS_PER_YIELD === 0) await yieldToEventLoop(clock);
  }
  return fileCrypto.hashBytes(chunkHashes);
}
