import EventEmitter from 'eventemitter3';

import { bindCallToDevices } from './call-devices';
import { bindCallToLog } from './call-log';
import { isIncomingRing } from './call-states';

/**
 * Holds the one call that this phone shows. Emits 'change' when it or its snapshot changes.
 *
 * `context.events` gets 'callIncoming' and 'callEnded' (snapshot) and, every second,
 * 'callBytesUsed' (`{ bytesIn, bytesOut }`).
 */
export class CallManager extends EventEmitter {
  /** The latest Call. An ended one stays here until it is dismissed or replaced. */
  current = null;

  #context;

  constructor(context) {
    super();
    this.#context = context;
  }

  get isInProgress() {
    return this.current !== null && !this.current.isEnded;
  }

  /** Returns the PeerCall in progress with `peerId`, or null. */
  getCallWith(peerId) {
    return this.isInProgress && this.current.snapshot.peerId === peerId ? this.current : null;
  }

  /** Makes `call` the current one, which opens the call screen and logs it. */
  showCall(call) {
    if (this.isInProgress) throw new Error(`Call ${this.current.id} is still in progress`);
    const { events } = this.#context;
    this.current = call;
    call.on('change', () => this.emit('change'));
    call.on('sample', ({ bytesIn, bytesOut }) =>
      events.emit('callBytesUsed', { bytesIn, bytesOut }),
    );
    call.on('ended', () => events.emit('callEnded', call.snapshot));
    // First, so that players and the recorder stop before the call takes the audio session.
    this.emit('change');
    bindCallToDevices(this.#context, call);
    bindCallToLog(this.#context, call);
    if (isIncomingRing(call.snapshot)) events.emit('callIncoming', call.snapshot);
  }

  dismissEndedCall() {
    if (this.isInProgress) return;
    this.current = null;
    this.emit('change');
  }
}
