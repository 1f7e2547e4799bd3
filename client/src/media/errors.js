/** A file that cannot be sent or received. `code` selects the text under `errors`. */
export class MediaError extends Error {
  name = 'MediaError';

  constructor(code, options) {
    super(`The media operation failed with code ${code}`, options);
    this.code = code;
  }
}
