import EventEmitter from 'eventemitter3';

import { decideAutoDownload } from './auto-download';
import { RequestSizer } from './request-sizer';
import { eraseDiscardedFiles } from './storage';
import { Transfer } from './transfer';
import { isUploadPending } from './upload';
import { listPendingAttachments } from '../db/attachments';
import { listDiscardedFiles } from '../db/discarded-files';
import { coalesceRuns } from '../utils/coalesce-runs';

const LARGE_FILE_BYTES = 1_000_000;

const getTransferKey = (type, messageId) => `${type} ${messageId}`;

/** A lane runs one transfer at a time. Large files have their own, so they delay no voice note. */
const getLane = (type, { sizeBytes }) => `${type} ${sizeBytes > LARGE_FILE_BYTES}`;

/** Resolves to the type of transfer that `attachment` needs, or to 'wait' or 'ask'. */
async function selectAction(context, attachment) {
  if (isUploadPending(attachment)) return 'upload';
  if (attachment.needsConfirmation) return 'confirmation';
  if (attachment.downloadState === 'downloading') return 'download';
  return decideAutoDownload(context, attachment);
}

/**
 * Keeps the running transfers in step with the attachments table: writing a row starts, stops or
 * retries its transfer, and a restart loses nothing. Emits 'change'.
 */
export class TransferQueue extends EventEmitter {
  /** Whether an auto-download waits for the user to say if the Wi-Fi is metered. */
  needsWifiChoice = false;
  /** Whether every transfer waits for the end of a call. */
  isPaused = false;

  #context;
  #transfers = new Map();
  #sizers = new Map();
  #isStopped = false;

  constructor(context) {
    super();
    this.#context = context;
  }

  /** Returns `{ progress, errorCode }`, or null if no upload or download is due. */
  getStatus(messageId) {
    const transfer =
      this.#transfers.get(getTransferKey('upload', messageId)) ??
      this.#transfers.get(getTransferKey('download', messageId));
    return transfer?.status ?? null;
  }

  /** Applies the current rows, network and settings. */
  refreshTransfers = coalesceRuns(() => this.#context.tasks.run(() => this.#reconcileTransfers()));

  /** Starts every transfer again on a new network, whose speed is unknown. */
  restartTransfers() {
    this.#sizers.clear();
    this.#abortAttempts();
  }

  /** Pauses transfers during a call on a slow link, where each request would delay its audio. */
  updatePause({ isInCall }) {
    const isPaused = isInCall && [...this.#sizers.values()].some((sizer) => sizer.isLinkSlow);
    if (isPaused === this.isPaused) return;
    this.isPaused = isPaused;
    if (isPaused) this.#abortAttempts();
    else this.refreshTransfers();
  }

  skipBackoffs() {
    for (const transfer of this.#transfers.values()) transfer.skipBackoff();
  }

  stop() {
    this.#isStopped = true;
    this.#abortAttempts();
  }

  #abortAttempts() {
    for (const transfer of this.#transfers.values()) transfer.abortAttempt();
  }

  async #reconcileTransfers() {
    // Read first: the row of an attempt that ends during this pass may be out of date.
    const runningKeys = [...this.#transfers.keys()].filter(
      (key) => this.#transfers.get(key).isRunning,
    );
    const discardedPaths = await listDiscardedFiles(this.#context.database);
    const jobs = await this.#context.budget.selectAllowedJobs(await this.#listJobs());
    for (const [key, transfer] of this.#transfers) {
      if (jobs.has(key)) continue;
      await transfer.abortAttempt();
      this.#transfers.delete(key);
    }
    this.#startJobs(jobs, new Set(runningKeys.map((key) => jobs.get(key)?.lane)));
    this.emit('change');
    await eraseDiscardedFiles(this.#context, discardedPaths);
  }

  /** Returns `{ type, lane, attachment }` by key, for each transfer that is due. */
  async #listJobs() {
    const { database, clock } = this.#context;
    const jobs = new Map();
    let needsWifiChoice = false;
    for (const attachment of await listPendingAttachments(database, clock.now())) {
      const action = await selectAction(this.#context, attachment);
      if (action === 'ask') needsWifiChoice = true;
      if (action === 'ask' || action === 'wait') continue;
      const job = { type: action, lane: getLane(action, attachment), attachment };
      jobs.set(getTransferKey(action, attachment.messageId), job);
    }
    this.needsWifiChoice = needsWifiChoice;
    return jobs;
  }

  #startJobs(jobs, busyLanes) {
    const { clock, connection, network } = this.#context;
    // Waiting texts need seven round trips after a drop, and each would queue behind a request.
    const isLinkAvailable = network.isConnected && !connection.isConnecting;
    const canStart = isLinkAvailable && !this.isPaused && !this.#isStopped;
    for (const [key, { type, lane, attachment }] of jobs) {
      if (!this.#transfers.has(key)) {
        this.#transfers.set(key, new Transfer(this.#context, type, () => this.emit('change')));
      }
      if (busyLanes.has(lane) || !canStart) continue;
      busyLanes.add(lane);
      if (!this.#sizers.has(type)) this.#sizers.set(type, new RequestSizer(clock));
      const attempt = this.#transfers.get(key).startAttempt(attachment, this.#sizers.get(type));
      attempt.then(() => this.refreshTransfers());
    }
  }
}
