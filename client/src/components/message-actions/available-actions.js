import { hasEditableBody } from '../../messaging/actions/edits';
import { isOutgoing } from '../chat/bubble';
import { isFormerMember } from '../groups/former-member-notice';

const KINDS_WITHOUT_CONTENT = ['deleted', 'unsupported'];

/** Returns the names of the actions that `message` allows, in the order of its menu. */
export function listAvailableActions(message, conversation) {
  if (KINDS_WITHOUT_CONTENT.includes(message.kind)) return ['deleteForMe'];
  const canSend = !conversation.blockedAt && !isFormerMember(conversation);
  const canChange = canSend && isOutgoing(message);
  const availability = {
    react: canSend,
    reply: canSend,
    copy: Boolean(message.body),
    forward: true,
    edit: canChange && hasEditableBody(message),
    details: true,
    deleteForMe: true,
    deleteForEveryone: canChange,
  };
  return Object.keys(availability).filter((name) => availability[name]);
}
