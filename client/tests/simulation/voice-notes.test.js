import { setForeground } from './background-phones';
import { setUpTwoPhones } from './two-phones';
import { SimulatedAudio } from '../../../dev/simulation/simulated-audio';
import { readToneRecording } from '../../../dev/testing/voice-notes';
import { MINUTE_MS } from '../../src/constants/time';
import { getVoiceDraft } from '../../src/db/voice-drafts';
import { convertToWireFormat } from '../../src/media/voice/remux';

const fixture = setUpTwoPhones();
let simulation, alice, bob, audio, recorder, player;

beforeEach(() => {
  ({ simulation, alice, bob } = fixture);
  ({ voiceRecorder: recorder, voicePlayer: player } = alice.context);
  audio = new SimulatedAudio(simulation.clock, 'caf');
  alice.adapters.audio = audio;
});

const getDraft = () => getVoiceDraft(alice.context.database, bob.userId);

async function recordFor(durationMs) {
  await recorder.startRecording(bob.userId);
  await simulation.advanceTime(durationMs);
}

function startCall() {
  jest.spyOn(alice.context.calls, 'isInProgress', 'get').mockReturnValue(true);
  alice.context.calls.emit('change');
}

describe('recording', () => {
  test('releasing a hold queues the note with its duration and waveform', async () => {
    await recordFor(3000);
    await recorder.releaseButton();
    expect(await alice.listMessages(bob.userId)).toMatchObject([
      { kind: 'voice', details: { durationMs: 3000, waveform: 'f'.repeat(36) } },
    ]);
    expect(audio).toMatchObject({ isMicrophoneOpen: false, isSessionActive: false });
  });

  test('releasing a tap locks the recording', async () => {
    await recordFor(200);
    await recorder.releaseButton();
    expect(recorder.state.status).toBe('locked');
  });

  test('cancelling while the microphone opens closes it again', async () => {
    await Promise.all([recorder.startRecording(bob.userId), recorder.cancelRecording()]);
    expect(audio).toMatchObject({ isMicrophoneOpen: false, isSessionActive: false });
  });

  test.each([
    ['a call', startCall],
    ['an alarm', () => audio.interruptCapture()],
    ['leaving the app', () => setForeground(alice, false)],
  ])('%s after 40 s leaves a draft of 40 s', async (description, interrupt) => {
    await recordFor(40_000);
    interrupt();
    await simulation.advanceTime(1000);
    await recorder.releaseButton();
    expect(await getDraft()).toMatchObject({ durationMs: 40_000, mime: 'audio/ogg' });
    expect(await alice.listMessages(bob.userId)).toEqual([]);
  });

  test('an interrupting call gets the microphone and keeps the audio session', async () => {
    await recordFor(1000);
    startCall();
    await simulation.advanceTime(0);
    expect(audio).toMatchObject({ isMicrophoneOpen: false, isSessionActive: true });
  });

  test('a draft survives a restart and can be sent', async () => {
    await recordFor(2000);
    await recorder.saveRecordingAsDraft();
    await alice.restart();
    await alice.context.voiceRecorder.sendDraft(await getDraft());
    expect(await alice.listMessages(bob.userId)).toMatchObject([{ details: { durationMs: 2000 } }]);
    expect(await getDraft()).toBeNull();
  });

  test('a recording stops at 15 minutes and becomes a draft', async () => {
    await recordFor(16 * MINUTE_MS);
    expect(await getDraft()).toMatchObject({ durationMs: 15 * MINUTE_MS });
    expect(audio.isMicrophoneOpen).toBe(false);
  });

  test('a recording that cannot be stored is kept for another attempt', async () => {
    await recordFor(2000);
    const error = new Error('ENOSPC');
    jest.spyOn(alice.adapters.files, 'writeBytes').mockRejectedValueOnce(error);
    await recorder.sendRecording();
    expect(recorder.state.error.code).toBe('file_not_saved');
    await recorder.sendDraft(recorder.state.unsavedDrafts[0]);
    expect(await alice.listMessages(bob.userId)).toHaveLength(1);
    expect(recorder.state).toMatchObject({ error: null, unsavedDrafts: [] });
  });

  test('a busy microphone is reported, and the session is released', async () => {
    jest.spyOn(audio, 'startRecording').mockRejectedValue(new Error('start failed'));
    await recordFor(1000);
    expect(recorder.state).toMatchObject({ status: 'idle', error: { code: 'recording_failed' } });
    expect(audio.isSessionActive).toBe(false);
  });

  test('a denial is withdrawn on returning with the permission granted', async () => {
    audio.isPermissionGranted = false;
    await recordFor(0);
    expect(recorder.state.error.code).toBe('microphone_denied');
    audio.isPermissionGranted = true;
    setForeground(alice, true);
    await simulation.advanceTime(0);
    expect(recorder.state.error).toBeNull();
  });

  test('nothing records during a call', async () => {
    startCall();
    await recordFor(1000);
    expect(audio).toMatchObject({ isMicrophoneOpen: false, isSessionActive: false });
  });
});

describe('playback', () => {
  const note = { id: 'first', ...convertToWireFormat(readToneRecording('ogg')) };

  async function playUntil(positionMs, state = 'playing') {
    await player.playNote(note);
    audio.playback.onStatus({ state, positionMs });
    await simulation.advanceTime(0);
  }

  test('a note resumes at its position, with the chosen rate', async () => {
    await playUntil(3000);
    player.cycleRate();
    await player.pausePlayback();
    await player.playNote(note);
    expect(audio.playback).toMatchObject({ positionMs: 3000, rate: 1.5 });
  });

  test('another note starts at its beginning', async () => {
    await playUntil(3000);
    await player.playNote({ ...note, id: 'second' });
    expect(audio.playback.positionMs).toBe(0);
  });

  test('the end rewinds the note and releases the session', async () => {
    await playUntil(8000, 'ended');
    expect(player.state).toMatchObject({ isPlaying: false, positionMs: 0 });
    expect(audio.isSessionActive).toBe(false);
  });

  test.each([
    ['a call', startCall],
    ['a recording', () => recordFor(0)],
  ])('%s stops playback and prevents it', async (description, interrupt) => {
    await playUntil(3000);
    await interrupt();
    await player.playNote(note);
    expect(audio).toMatchObject({ playback: null, isSessionActive: true });
  });

  test('a malformed note is reported', async () => {
    await player.playNote({ ...note, bytes: new Uint8Array(100) });
    expect(player.state).toMatchObject({ isPlaying: false, error: { code: 'playback_failed' } });
  });
});
