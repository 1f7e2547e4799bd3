import createChat from './001-chat';
import createAttachments from './002-attachments';
import createGroups from './003-groups';
import createCalls from './004-calls';
import createBlocks from './005-blocks';
import createVoiceDrafts from './006-voice-drafts';
import createUsage from './007-usage';
import createMessageActions from './008-message-actions';
import createSearch from './009-search';
import createNotifications from './010-notifications';
import addSeenCalls from './011-seen-calls';
import addDeletedAccounts from './012-deleted-accounts';

// `PRAGMA user_version` counts the applied entries. Append only; never edit a released one.
export const MIGRATIONS = [
  createChat,
  createAttachments,
  createGroups,
  createCalls,
  createBlocks,
  createVoiceDrafts,
  createUsage,
  createMessageActions,
  createSearch,
  createNotifications,
  addSeenCalls,
  addDeletedAccounts,
];
