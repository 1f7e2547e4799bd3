import { AudioController } from './audio-controller';
import { assertAudio } from './opus';
import { convertToPlayableFormat } from './remux';
import { MediaError } from '../errors';

const PLAYBACK_RATES = [1, 1.5, 2];
/** A note is read into memory. This is 15 minutes from a recorder that ignores the bitrate. */
const MAX_VOICE_NOTE_BYTES = 16_000_000;

/**
 * Plays one voice note at a time. A `note` is `{ id, mime }` with either `bytes`, or `localPath`
 * and `sizeBytes`. `state` describes the note whose id is `state.noteId`.
 */
export class VoicePlayer extends AudioController {
  #playback = null;
  /** The selected note in its playable format, so that a seek or a resume does not remux. */
  #file = null;

  constructor(context, mutex) {
    super(context, mutex, { noteId: null, isPlaying: false, positionMs: 0, rate: 1 });
  }

  playNote(note) {
    return this.runExclusive(async () => {
      await this.#selectNote(note);
      await this.#startPlayback(note);
    });
  }

  seekNote(note, positionMs) {
    return this.runExclusive(async () => {
      await this.#selectNote(note);
      this.updateState({ positionMs });
      if (this.state.isPlaying) await this.#startPlayback(note);
    });
  }

  /** Releases the native player, which would otherwise resume by itself, even during a call. */
  pausePlayback() {
    return this.runExclusive(() => this.#stopPlayback());
  }

  /** Stops the note `noteId` and drops its audio from memory, if it is the selected one. */
  unloadNote(noteId) {
    return this.runExclusive(async () => {
      if (noteId === this.state.noteId) await this.#selectNote({ id: null });
    });
  }

  cycleRate() {
    const nextIndex = (PLAYBACK_RATES.indexOf(this.state.rate) + 1) % PLAYBACK_RATES.length;
    this.updateState({ rate: PLAYBACK_RATES[nextIndex] });
    this.#playback?.setRate(this.state.rate);
  }

  async #selectNote({ id }) {
    if (id === this.state.noteId) return;
    await this.#stopPlayback();
    this.#file = null;
    this.updateState({ noteId: id, positionMs: 0, error: null });
  }

  async #loadFile({ mime, bytes, localPath, sizeBytes = bytes.length }) {
    const { audio, files } = this.context.adapters;
    assertAudio(sizeBytes <= MAX_VOICE_NOTE_BYTES, 'sizeBytes exceeds MAX_VOICE_NOTE_BYTES');
    const noteBytes = bytes ?? (await files.readBytes(localPath, 0, sizeBytes));
    return convertToPlayableFormat({ mime, bytes: noteBytes }, audio.opusContainer);
  }

  async #startPlayback(note) {
    const { adapters, calls, voiceRecorder } = this.context;
    if (calls.isInProgress || voiceRecorder.isActive) return;
    this.#releasePlayback();
    this.updateState({ isPlaying: true, error: null });
    try {
      this.#file ??= await this.#loadFile(note);
      if (!(await this.activateSession({ allowsRecording: false }))) return;
      const { positionMs, rate } = this.state;
      const onStatus = (status) => this.#handleStatus(status);
      this.#playback = adapters.audio.startPlayback(this.#file, { positionMs, rate, onStatus });
    } catch (cause) {
      await this.#stopPlayback();
      throw new MediaError('playback_failed', { cause });
    }
  }

  #handleStatus({ state, positionMs }) {
    if (state === 'failed') this.updateState({ error: new MediaError('playback_failed') });
    else this.updateState({ positionMs: state === 'ended' ? 0 : positionMs });
    if (state !== 'playing') this.pausePlayback();
  }

  #releasePlayback() {
    this.#playback?.stop();
    this.#playback = null;
  }

  async #stopPlayback() {
    if (!this.state.isPlaying) return;
    this.#releasePlayback();
    this.updateState({ isPlaying: false });
    await this.deactivateSession();
  }
}
