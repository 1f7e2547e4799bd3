import {
  clearPendingConfirmation,
  confirmDownload,
  downloadAttachment,
  recordDownloadFailure,
} from './download';
import { MediaError } from './errors';
import { recordUploadFailure, uploadAttachment } from './upload';
import { ApiError } from '../api/http-client';
import { getAttachment } from '../db/attachments';
import { StorageError } from '../db/database';
import { getBackoffMs } from '../utils/backoff';

const OPERATIONS = {
  upload: { runOperation: uploadAttachment, recordFailure: recordUploadFailure },
  download: { runOperation: downloadAttachment, recordFailure: recordDownloadFailure },
  confirmation: { runOperation: confirmDownload, recordFailure: clearPendingConfirmation },
};

const TRANSIENT_STATUSES = [401, 408, 429];

function isTransientError(error) {
  if (!(error instanceof ApiError)) return error instanceof StorageError;
  return (
    error.code === 'network' || error.status >= 500 || TRANSIENT_STATUSES.includes(error.status)
  );
}

/** One attachment's upload, download or confirmation, across its attempts. */
export class Transfer {
  /** `{ progress, errorCode }`, replaced on each change. `progress` is between 0 and 1. */
  status = { progress: 0, errorCode: null };
  isRunning = false;

  #context;
  #operation;
  #onChange;
  #failureCount = 0;
  #abortController = null;
  #attempt = null;
  #endBackoff = null;

  constructor(context, type, onChange) {
    this.#context = context;
    this.#operation = OPERATIONS[type];
    this.#onChange = onChange;
  }

  /** Resolves when the attempt has ended, including the backoff that follows a transient error. */
  startAttempt(attachment, sizer) {
    this.isRunning = true;
    this.#abortController = new AbortController();
    const { signal } = this.#abortController;
    this.#attempt = this.#runOperation(attachment, { signal, sizer })
      .catch((error) => (signal.aborted ? undefined : this.#waitForBackoff(error)))
      .finally(() => (this.isRunning = false));
    return this.#attempt;
  }

  /** Resolves once the attempt no longer uses the network or the attachment's files. */
  async abortAttempt() {
    this.#abortController?.abort();
    this.skipBackoff();
    await this.#attempt;
  }

  skipBackoff() {
    this.#endBackoff?.();
  }

  async #runOperation(attachment, options) {
    const { database, tasks } = this.#context;
    const { runOperation, recordFailure } = this.#operation;
    const onProgress = (progress) => this.#handleProgress(progress);
    try {
      await runOperation(this.#context, attachment, { ...options, onProgress });
    } catch (error) {
      if (options.signal.aborted || isTransientError(error)) throw error;
      if (!(error instanceof MediaError)) tasks.reportError(error);
      await database.runInTransaction(async (tx) => {
        const current = await getAttachment(tx, attachment.messageId);
        if (current) await recordFailure(tx, current, error);
      });
    }
  }

  #handleProgress(progress) {
    if (progress > this.status.progress) this.#failureCount = 0;
    this.status = { progress, errorCode: null };
    this.#onChange();
  }

  async #waitForBackoff(error) {
    const { clock } = this.#context;
    this.#failureCount += 1;
    this.status = { ...this.status, errorCode: error.code };
    this.#onChange();
    let timer;
    await new Promise((resolve) => {
      this.#endBackoff = resolve;
      timer = clock.setTimeout(resolve, getBackoffMs(this.#failureCount));
    });
    clock.clearTimeout(timer);
  }
}
