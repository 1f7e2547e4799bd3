// Lengths count graphemes. The byte caps bound text with very long combining sequences.
export const DISPLAY_NAME_LIMIT = { maxLength: 40, maxBytes: 1024 };
export const MESSAGE_TEXT_LIMIT = { maxLength: 4096, maxBytes: 32_000 };

export const SIGN_IN_CODE_LENGTH = 6;
