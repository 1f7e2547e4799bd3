import { DAY_MS, SECOND_MS } from '../constants/time';

/** The kinds of item on a stream. The values are part of the wire format. */
export const ItemKind = {
  MESSAGE: 0,
  READ: 1,
  GROUP_STATE: 2,
  GROUP_DELTA: 3,
  GROUP_STATE_REQUEST: 4,
  GROUP_VERSION: 5,
  GROUP_LEAVE: 6,
  REACTION: 7,
  MISSED_CALL: 8,
  EDIT: 9,
  DELETE: 10,
};

export const USER_ID_LENGTH = 6;
export const WIRE_ID_LENGTH = 6;

export const MAX_SESSION_AGE_MS = 30 * DAY_MS;
// Leaves a margin below the envelope's 16-bit counter.
export const MAX_SESSION_ENVELOPES = 60_000;

// An envelope holds this many bytes of items, or one larger item.
export const MAX_ENVELOPE_ITEM_BYTES = 2000;
export const MAX_ENVELOPE_ITEM_COUNT = 100;
// A socket has this many unacknowledged bytes, or one larger envelope.
export const MAX_UNACKED_BYTES = 4000;
export const MAX_ENTRIES_PER_EVENT = 256;

export const ACK_TIMEOUT_MS = 10 * SECOND_MS;
// The ack timeout allows for an upload at 2 kbps.
export const ACK_TIMEOUT_MS_PER_BYTE = 4;
export const FAILED_TRIES_PER_RECONNECT = 3;
export const MAX_FAILED_TRIES = 20;
export const MAX_REJECT_COUNT = 20;

// The relay treats a recipient that is silent for this long as disconnected.
export const REPLY_TIMEOUT_MS = 45 * SECOND_MS;
