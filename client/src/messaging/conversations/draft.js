import EventEmitter from 'eventemitter3';

import { saveDraft } from './local-state';
import { SECOND_MS } from '../../constants/time';
import { getConversation } from '../../db/conversations';

// Every commit syncs the disk and reloads the chat list, so keystrokes share one.
const SAVE_DELAY_MS = SECOND_MS;

/** The unsent `text` of one conversation. Emits 'change'. */
export class Draft extends EventEmitter {
  text = '';

  #context;
  #conversationId;
  #isDirty = false;
  #saveTimer = null;

  constructor(context, conversationId) {
    super();
    this.#context = context;
    this.#conversationId = conversationId;
  }

  /** Loads the stored text, and saves on leaving the foreground until `close` is called. */
  open() {
    this.#context.events.on('foregroundChanged', this.#flushText);
    return this.#context.tasks.run(() => this.#loadText());
  }

  close() {
    this.#context.events.off('foregroundChanged', this.#flushText);
    return this.#flushText();
  }

  /** `update` is the new text, or a function from the current text to the new one. */
  setText = (update) => {
    this.text = typeof update === 'function' ? update(this.text) : update;
    this.#isDirty = true;
    this.emit('change');
    // Without a delay, or a sent message could return as a draft after a crash.
    if (this.text === '') this.#flushText();
    else this.#saveTimer ??= this.#context.clock.setTimeout(this.#flushText, SAVE_DELAY_MS);
  };

  async #loadText() {
    const conversation = await getConversation(this.#context.database, this.#conversationId);
    if (this.#isDirty) return;
    this.text = conversation?.draft ?? '';
    this.emit('change');
  }

  #flushText = () => {
    const { clock, tasks } = this.#context;
    if (this.#saveTimer !== null) clock.clearTimeout(this.#saveTimer);
    this.#saveTimer = null;
    return tasks.run(async () => {
      if (!this.#isDirty) return;
      const { text } = this;
      await saveDraft(this.#context, this.#conversationId, text);
      if (this.text === text) this.#isDirty = false;
    });
  };
}
