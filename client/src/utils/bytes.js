export function hasByteLength(value, byteLength) {
  return value instanceof Uint8Array && value.length === byteLength;
}
