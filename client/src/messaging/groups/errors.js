/** A refused change. `code` is 'group_full' or 'not_group_admin', and selects the user's text. */
export class GroupError extends Error {
  name = 'GroupError';

  constructor(code) {
    super(`The group change was refused with code ${code}`);
    this.code = code;
  }
}

/** Returns whether `error`, from this phone or the server, refuses a change permanently. */
export function isRefusal(error) {
  return error instanceof GroupError || error.code === 'not_group_admin';
}
