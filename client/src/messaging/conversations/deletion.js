import { deleteConversation } from '../../db/conversations';
import { deleteHeldItem, listHeldItems } from '../../db/held-group-items';
import { recordOwnDeparture } from '../groups/actions';
import { GROUP_CONTROL_KINDS } from '../groups/constants';

async function deleteHeldContent(tx, groupId) {
  for (const { id, item } of await listHeldItems(tx, groupId)) {
    if (!GROUP_CONTROL_KINDS.includes(item.kind)) await deleteHeldItem(tx, id);
  }
}

async function deleteUnsavedVoiceDrafts({ voiceRecorder }, conversationId) {
  for (const draft of voiceRecorder.state.unsavedDrafts) {
    if (draft.conversationId === conversationId) await voiceRecorder.deleteDraft(draft);
  }
}

/**
 * Erases the conversation with its files, drafts and undelivered messages. A group is left first;
 * its state and the departure stay stored, so that later items cannot restore the conversation.
 */
export async function deleteChat(context, conversationId) {
  await context.database.runInTransaction(async (tx) => {
    await recordOwnDeparture(context, tx, conversationId);
    await deleteHeldContent(tx, conversationId);
    await deleteConversation(tx, conversationId);
  });
  await deleteUnsavedVoiceDrafts(context, conversationId);
}
