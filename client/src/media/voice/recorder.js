import { AudioController } from './audio-controller';
import { MAX_VOICE_NOTE_MS } from './message-kind';
import { convertToWireFormat } from './remux';
import { computeWaveform, WAVEFORM_BAR_COUNT } from './waveform';
import { deleteVoiceDraft, insertVoiceDraft } from '../../db/voice-drafts';
import { generateMessageId } from '../../messaging/message-id';
import { MediaError } from '../errors';
import { sendAttachment } from '../send-attachment';

const METERING_INTERVAL_MS = 100;
/** A shorter press is a tap, and a shorter recording is discarded. */
const MIN_RECORDING_MS = 500;

const IDLE_STATE = {
  status: 'idle',
  durationMs: 0,
  recentLevels: new Array(WAVEFORM_BAR_COUNT).fill(-Infinity),
};

/**
 * Records voice notes. `state.status` is 'idle', 'held' or 'locked'. A finished
 * recording is a draft: `{ id, conversationId, mime, bytes, durationMs, waveform }`. One that
 * could not be stored stays in `state.unsavedDrafts`.
 */
export class VoiceRecorder extends AudioController {
  /** `{ capture, conversationId, durationMs, levels, timer }` while the microphone is open. */
  #recording = null;

  constructor(context, mutex) {
    super(context, mutex, { ...IDLE_STATE, unsavedDrafts: [] });
  }

  get isActive() {
    return this.state.status === 'held' || this.state.status === 'locked';
  }

  async startRecording(conversationId) {
    if (this.isActive || this.context.calls.isInProgress) return;
    this.context.voicePlayer.pausePlayback();
    this.updateState({ status: 'held', error: null });
    await this.runExclusive(async () => {
      try {
        await this.#openMicrophone(conversationId);
      } catch (cause) {
        this.updateState(IDLE_STATE);
        await this.deactivateSession();
        throw new MediaError('recording_failed', { cause });
      }
    });
  }

  lockRecording() {
    if (this.state.status === 'held') this.updateState({ status: 'locked' });
  }

  /** Ends the press on the record button: a hold sends the recording, and a tap locks it. */
  async releaseButton() {
    if (this.state.status !== 'held') return;
    if (this.state.durationMs < MIN_RECORDING_MS) this.lockRecording();
    else await this.sendRecording();
  }

  sendRecording() {
    return this.#finishRecording((draft) => this.#sendNote(draft));
  }

  saveRecordingAsDraft() {
    return this.#finishRecording((draft) => insertVoiceDraft(this.context.database, draft));
  }

  cancelRecording() {
    return this.#finishRecording(null);
  }

  async sendDraft(draft) {
    await this.#sendNote(draft);
    await this.deleteDraft(draft);
  }

  async deleteDraft({ id }) {
    this.context.voicePlayer.pausePlayback();
    await deleteVoiceDraft(this.context.database, id);
    const unsavedDrafts = this.state.unsavedDrafts.filter((draft) => draft.id !== id);
    this.updateState({ unsavedDrafts, error: null });
  }

  /** Withdraws the denial if the user has since granted the permission in the system settings. */
  async recheckPermission() {
    if (this.state.error?.code !== 'microphone_denied') return;
    if (await this.context.adapters.audio.hasPermission()) this.clearError();
  }

  #sendNote({ conversationId, mime, bytes, durationMs, waveform }) {
    const details = { durationMs, waveform };
    return sendAttachment(this.context, conversationId, { kind: 'voice', details, mime, bytes });
  }

  async #openMicrophone(conversationId) {
    const { audio } = this.context.adapters;
    // On Android even a request for a granted permission pauses the activity.
    if (!(await audio.hasPermission()) && !(await audio.requestPermission())) {
      this.updateState({ ...IDLE_STATE, error: new MediaError('microphone_denied') });
      return;
    }
    // The permission dialog takes the app out of the foreground, which ends the recording.
    if (!this.isActive) return;
    if (!(await this.activateSession({ allowsRecording: true }))) {
      await this.deactivateSession();
      return;
    }
    const capture = await audio.startRecording();
    this.#recording = { capture, conversationId, durationMs: 0, levels: [] };
    this.#pollCapture();
  }

  #pollCapture() {
    if (!this.isActive) return;
    const recording = this.#recording;
    const { isRecording, levelDb } = this.#readCaptureStatus();
    recording.levels.push(levelDb);
    const { durationMs } = recording;
    this.updateState({ durationMs, recentLevels: [...this.state.recentLevels.slice(1), levelDb] });
    // The system pauses the capture for an alarm or a phone call, and emits no event.
    if (!isRecording || durationMs === MAX_VOICE_NOTE_MS) {
      this.saveRecordingAsDraft();
      return;
    }
    const { clock } = this.context;
    recording.timer = clock.setTimeout(() => this.#pollCapture(), METERING_INTERVAL_MS);
  }

  /** Also updates the recording's duration, which a stopped capture reports as 0. */
  #readCaptureStatus() {
    const recording = this.#recording;
    const status = recording.capture.getStatus();
    const durationMs = Math.max(recording.durationMs, Math.round(status.durationMs));
    recording.durationMs = Math.min(durationMs, MAX_VOICE_NOTE_MS);
    return status;
  }

  /** Closes the microphone, and passes the draft to `storeDraft` unless that is null. */
  #finishRecording(storeDraft) {
    this.updateState(IDLE_STATE);
    return this.runExclusive(async () => {
      if (!this.#recording) return;
      const draft = await this.#closeMicrophone({ shouldDiscard: storeDraft === null });
      if (!draft) return;
      try {
        await storeDraft(draft);
      } catch (error) {
        this.updateState({ unsavedDrafts: [...this.state.unsavedDrafts, draft] });
        throw error;
      }
    });
  }

  async #closeMicrophone({ shouldDiscard }) {
    this.#readCaptureStatus();
    const { capture, conversationId, durationMs, levels, timer } = this.#recording;
    const isDiscarded = shouldDiscard || durationMs < MIN_RECORDING_MS;
    this.context.clock.clearTimeout(timer);
    this.#recording = null;
    try {
      const file = await capture.stop();
      if (isDiscarded) return null;
      const { id } = generateMessageId();
      const waveform = computeWaveform(levels);
      return { id, conversationId, durationMs, waveform, ...convertToWireFormat(file) };
    } catch (cause) {
      // A capture without any audio can fail to stop.
      if (isDiscarded) return null;
      throw new MediaError('recording_failed', { cause });
    } finally {
      await this.deactivateSession();
    }
  }
}
