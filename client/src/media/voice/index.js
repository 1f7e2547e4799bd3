import { Mutex } from 'async-mutex';

import { VoicePlayer } from './player';
import { VoiceRecorder } from './recorder';

/** Pauses playback, and keeps a running recording as a draft. */
export function interruptVoiceNotes({ voicePlayer, voiceRecorder }) {
  voicePlayer.pausePlayback();
  if (voiceRecorder.isActive) voiceRecorder.saveRecordingAsDraft();
}

/** Adds `voiceRecorder` and `voicePlayer` to `context`, which must have `calls`. */
export function attachVoiceNotes(context) {
  const { calls, events, tasks } = context;
  const mutex = new Mutex();
  context.voiceRecorder = new VoiceRecorder(context, mutex);
  context.voicePlayer = new VoicePlayer(context, mutex);

  calls.on('change', () => {
    if (calls.isInProgress) interruptVoiceNotes(context);
  });
  events.on('foregroundChanged', (isForeground) => {
    if (isForeground) tasks.run(() => context.voiceRecorder.recheckPermission());
    else interruptVoiceNotes(context);
  });
  events.on('messageErased', (messageId) => context.voicePlayer.unloadNote(messageId));
  // A refused token stops the context but erases nothing, so the recording is kept then too.
  events.on('stop', () => interruptVoiceNotes(context));
}
