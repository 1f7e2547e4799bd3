import EventEmitter from 'eventemitter3';

/** Holds the one call that this phone shows. Emits 'change' when it or its snapshot changes. */
export class CallManager extends EventEmitter {
  /** The latest Call. An ended one stays here until it is dismissed or replaced. */
  current = null;

  get isInProgress() {
    return this.current !== null && !this.current.isEnded;
  }

  /** Makes `call` the current one, which opens the call screen. */
  showCall(call) {
    if (this.isInProgress) throw new Error(`Call ${this.current.id} is still in progress`);
    this.current = call;
    call.on('change', () => this.emit('change'));
    this.emit('change');
  }

  dismissEndedCall() {
    if (this.isInProgress) return;
    this.current = null;
    this.emit('change');
  }
}
