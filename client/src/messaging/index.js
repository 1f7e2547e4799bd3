import { applyDeleteItem } from './actions/deletions';
import { applyEditItem } from './actions/edits';
import { applyReactionItem } from './actions/reactions';
import { ItemKind } from './constants';
import { attachGroups } from './groups';
import { HandshakeQueue } from './handshake-queue';
import { Inbox } from './inbox';
import { applyMessageItem } from './incoming-messages';
import { Outbox } from './outbox';
import { applyReadItem } from './read-positions';
import { SessionStore } from './session-store';
import { Visibility } from './visibility';

/** Adds `visibility`, `sessions`, `handshakes`, `outbox`, `inbox` and `groups` to `context`. */
export function attachMessaging(context) {
  context.visibility = new Visibility();
  context.sessions = new SessionStore(context);
  context.handshakes = new HandshakeQueue(context);
  context.outbox = new Outbox(context);
  context.inbox = new Inbox(context);
  context.inbox.registerItemHandler(ItemKind.MESSAGE, applyMessageItem);
  context.inbox.registerItemHandler(ItemKind.READ, applyReadItem);
  context.inbox.registerItemHandler(ItemKind.REACTION, applyReactionItem);
  context.inbox.registerItemHandler(ItemKind.EDIT, applyEditItem);
  context.inbox.registerItemHandler(ItemKind.DELETE, applyDeleteItem);
  attachGroups(context);
  context.events.on('stop', () => context.outbox.cancelTimers());
}
