import { listUnreadConversations, markMessagesNotified } from '../db/unread-messages';
import { coalesceRuns } from '../utils/coalesce-runs';

const SOURCE_TABLES = ['messages', 'conversations', 'contacts'];

/**
 * Keeps one notification per conversation in step with its stored unread messages. A message alerts
 * once. Any other change, such as an edit, updates the notification silently.
 */
export class Notifier {
  #context;
  #describeNotification;
  /** `{ title, body }` by conversation id. The user may have dismissed some of them. */
  #shownContents = null;
  #isStopped = false;

  /** `describeNotification(conversation, settings)` returns `{ title, body }`. */
  constructor(context, describeNotification) {
    const { events } = context;
    this.#context = context;
    this.#describeNotification = describeNotification;
    events.on('databaseChanged', (tables) => {
      if (SOURCE_TABLES.some((table) => tables.has(table))) this.refreshNotifications();
    });
    events.on('settingsChanged', () => this.refreshNotifications());
    events.on('stop', () => (this.#isStopped = true));
  }

  /** Resolves when the notifications match the database. */
  refreshNotifications = coalesceRuns(() =>
    this.#context.tasks.run(() => this.#reconcileNotifications()),
  );

  async #reconcileNotifications() {
    const { database } = this.#context;
    this.#shownContents ??= await this.#getPresentedContents();
    const conversations = await listUnreadConversations(database);
    const notifiableIds = conversations.filter((row) => this.#canNotify(row)).map(({ id }) => id);
    for (const id of this.#shownContents.keys()) {
      if (!notifiableIds.includes(id)) await this.#dismissNotification(id);
    }
    for (const conversation of conversations) {
      const { id, unnotifiedCount, lastRowId } = conversation;
      if (notifiableIds.includes(id)) await this.#updateNotification(conversation);
      // In a muted conversation too, so that the end of the mute alerts for no old message.
      if (unnotifiedCount > 0 && !this.#isStopped) {
        await markMessagesNotified(database, id, lastRowId);
      }
    }
  }

  #canNotify({ mutedUntil }) {
    const { clock, getSettings } = this.#context;
    return getSettings().showNotifications && (mutedUntil ?? 0) <= clock.now();
  }

  async #updateNotification(conversation) {
    const { id, unnotifiedCount } = conversation;
    const content = this.#describeNotification(conversation, this.#context.getSettings());
    const shown = this.#shownContents.get(id);
    if (unnotifiedCount > 0) {
      await this.#showNotification({ id, ...content, isSilent: false });
    } else if (shown && (shown.title !== content.title || shown.body !== content.body)) {
      const isPresented = (await this.#getPresentedContents()).has(id);
      if (isPresented) await this.#showNotification({ id, ...content, isSilent: true });
      else await this.#dismissNotification(id);
    }
  }

  async #getPresentedContents() {
    const notifications = await this.#context.adapters.notifications.listNotifications();
    return new Map(notifications.map((notification) => [notification.id, notification]));
  }

  async #showNotification(notification) {
    if (this.#isStopped) return;
    await this.#context.adapters.notifications.showNotification(notification);
    this.#shownContents.set(notification.id, notification);
  }

  async #dismissNotification(id) {
    await this.#context.adapters.notifications.dismissNotification(id);
    this.#shownContents.delete(id);
  }
}
