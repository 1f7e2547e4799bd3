import createChat from './001-chat';

// `PRAGMA user_version` counts the applied entries. Append only; never edit a released one.
export const MIGRATIONS = [createChat];
