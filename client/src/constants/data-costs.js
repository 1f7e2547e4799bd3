// Estimates that the app shows before data is spent. docs/data-use.md has the measurements.

/** One phone's share of a short text with its receipt, including all headers. */
export const TEXT_MESSAGE_BYTES = 500;
export const VOICE_NOTE_BYTES_PER_SECOND = 16_000 / 8;
export const VOICE_CALL_MINUTES_PER_MB = 7;
export const DIAL_OUT_BYTES_PER_MINUTE = 200_000;
