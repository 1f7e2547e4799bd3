import { InvalidAudioError } from './opus';

/** Tells whether `bytes` start with the ASCII string `signature`. */
export function hasSignature(bytes, signature) {
  for (let index = 0; index < signature.length; index += 1) {
    if (bytes[index] !== signature.charCodeAt(index)) return false;
  }
  return true;
}

/** Reads `bytes` in order. A read past their end throws an InvalidAudioError. */
export class ByteReader {
  #bytes;
  #offset = 0;

  constructor(bytes) {
    this.#bytes = bytes;
  }

  get remainingLength() {
    return this.#bytes.length - this.#offset;
  }

  readBytes(length) {
    if (length < 0 || length > this.remainingLength) {
      throw new InvalidAudioError(`Cannot read ${length} bytes: ${this.remainingLength} remain`);
    }
    this.#offset += length;
    return this.#bytes.subarray(this.#offset - length, this.#offset);
  }
}

/** Concatenates `chunks`, which can be too many to spread into a call to concatBytes. */
export function joinBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
