import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { ItemKind } from '../constants';

export const MAX_GROUP_MEMBERS = 256;
export const MAX_READ_RECEIPT_MEMBERS = 16;
export const GROUP_TITLE_LIMIT = { maxLength: 50, maxBytes: 1280 };

// In hexadecimal a group id has 12 characters, so it never equals a user id.
export const GROUP_ID_LENGTH = 6;
export const SALT_LENGTH = 16;
export const MAX_GROUP_VERSION = 2 ** 31 - 1;

/** The kinds of item that carry a state, whole or as a delta. */
export const STATE_KINDS = [ItemKind.GROUP_STATE, ItemKind.GROUP_DELTA];
/** The kinds of item that keep rosters equal. They never expire in the outbox. */
export const GROUP_CONTROL_KINDS = [
  ...STATE_KINDS,
  ItemKind.GROUP_STATE_REQUEST,
  ItemKind.GROUP_VERSION,
  ItemKind.GROUP_LEAVE,
];

// How long a phone waits for a state from one peer before it asks further peers.
export const STATE_TIMEOUT_MS = MINUTE_MS;
export const SUPERSEDE_TIMEOUT_MS = DAY_MS;
export const MAX_GROUP_ITEM_AGE_MS = 30 * DAY_MS;
