import { ItemKind } from './constants';
import { Inbox } from './inbox';
import { applyMessageItem } from './incoming-messages';
import { Outbox } from './outbox';
import { applyReadItem } from './read-positions';
import { SessionStore } from './session-store';
import { Visibility } from './visibility';

/** Adds `visibility`, `sessions`, `outbox` and `inbox` to `context`. */
export function attachMessaging(context) {
  context.visibility = new Visibility();
  context.sessions = new SessionStore(context);
  context.outbox = new Outbox(context);
  context.inbox = new Inbox(context);
  context.inbox.registerItemHandler(ItemKind.MESSAGE, applyMessageItem);
  context.inbox.registerItemHandler(ItemKind.READ, applyReadItem);
  context.events.on('stop', () => context.outbox.cancelTimers());
}
