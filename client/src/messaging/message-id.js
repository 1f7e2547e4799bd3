import { randomBytes } from '@noble/hashes/utils.js';
import uuid from 'react-native-uuid';

import { WIRE_ID_LENGTH } from './constants';

/** Returns a UUID as `id`, which stays on the phone, and its first bytes as `wireId`. */
export function generateMessageId() {
  // The library's own generator uses Math.random.
  const bytes = randomBytes(16);
  return { id: uuid.v4({ random: [...bytes] }), wireId: bytes.slice(0, WIRE_ID_LENGTH) };
}
