import EventEmitter from 'eventemitter3';

import { summarizeBudget } from './summaries';
import { PeerCall } from '../calls/peer-call';
import { cancelDownload } from '../media/download';
import { cancelUpload } from '../media/upload';
import { isMeteredNetwork } from '../utils/metered-network';

const CANCEL_OPERATIONS = { upload: cancelUpload, download: cancelDownload };

/** Holds transfers and calls for the user's consent while `isEnforced`. Emits 'change'. */
export class BudgetGuard extends EventEmitter {
  /** Whether the budget is exhausted and the network is metered. */
  isEnforced = false;
  /** The TransferQueue's jobs that await consent. */
  heldJobs = [];
  /** `{ media, startCall }` while a call awaits consent. */
  heldCall = null;

  #context;
  #countersLoaded;
  #approvedMessageIds = new Set();

  /** @param countersLoaded A promise that resolves once the meter has read the saved counters. */
  constructor(context, countersLoaded) {
    super();
    this.#context = context;
    this.#countersLoaded = countersLoaded;
  }

  /** Applies the current counters, network and settings. */
  updateEnforcement() {
    const { calls, getSettings, network, transfers, usage } = this.#context;
    const isExhausted = summarizeBudget(usage.snapshot, getSettings())?.level === 'exhausted';
    const isEnforced = isExhausted && isMeteredNetwork(network, getSettings());
    // Without a network nothing is spent, and the cost of the next one is unknown.
    if (isEnforced === this.isEnforced || (isEnforced && !network.isConnected)) return;
    this.isEnforced = isEnforced;
    transfers.refreshTransfers();
    if (isEnforced && calls.isInProgress && calls.current instanceof PeerCall) {
      calls.current.pauseVideoAndAsk('budget');
    }
    this.emit('change');
  }

  /** Resolves to the entries of the Map `jobs` that may run, and holds the others. */
  async selectAllowedJobs(jobs) {
    await this.#countersLoaded;
    const needsConsent = ({ type, attachment }) =>
      this.isEnforced &&
      type in CANCEL_OPERATIONS &&
      !this.#approvedMessageIds.has(attachment.messageId);
    this.#setHeldJobs([...jobs.values()].filter(needsConsent));
    return new Map([...jobs].filter(([, job]) => !needsConsent(job)));
  }

  approveHeldJobs() {
    for (const { attachment } of this.heldJobs) this.#approvedMessageIds.add(attachment.messageId);
    this.#context.transfers.refreshTransfers();
  }

  /** Cancelled transfers keep their progress, and a retry asks again. */
  async cancelHeldJobs() {
    for (const { type, attachment } of this.heldJobs) {
      await CANCEL_OPERATIONS[type](this.#context, attachment.messageId);
    }
  }

  /** Runs `startCall`, after consent if it needs any. `media` is 'voice', 'video' or 'pstn'. */
  requestCall(media, startCall) {
    if (this.isEnforced && this.#context.network.isConnected)
      this.#setHeldCall({ media, startCall });
    else startCall();
  }

  approveHeldCall() {
    const { heldCall } = this;
    this.#setHeldCall(null);
    heldCall?.startCall();
  }

  cancelHeldCall() {
    this.#setHeldCall(null);
  }

  #setHeldJobs(heldJobs) {
    if (heldJobs.length === 0 && this.heldJobs.length === 0) return;
    this.heldJobs = heldJobs;
    this.emit('change');
  }

  #setHeldCall(heldCall) {
    this.heldCall = heldCall;
    this.emit('change');
  }
}
