import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useIsCallInProgress } from './use-call';
import { useEmitterSelector } from './use-emitter-selector';
import { useLiveQuery } from './use-live-query';
import { useAccountContext } from './use-runtime';
import { getVoiceDraft } from '../db/voice-drafts';
import { interruptVoiceNotes } from '../media/voice';

const DRAFT_TABLES = ['voiceDrafts'];
const UNSELECTED_NOTE_STATE = { isPlaying: false, positionMs: 0, error: null };

export function useRecorderState(selectValue) {
  return useEmitterSelector(useAccountContext().voiceRecorder, ({ state }) => selectValue(state));
}

/** Returns the conversation's unsent recording, if it has one. */
export function useVoiceDraft(conversationId) {
  const query = useCallback((db) => getVoiceDraft(db, conversationId), [conversationId]);
  const { data: storedDraft } = useLiveQuery(query, DRAFT_TABLES);
  const unsavedDraft = useRecorderState((state) =>
    state.unsavedDrafts.find((draft) => draft.conversationId === conversationId),
  );
  return unsavedDraft ?? storedDraft;
}

/** Returns the playback state and controls of a VoicePlayer `note`, which is null until downloaded. */
export function useVoicePlayback(note) {
  const { voicePlayer, voiceRecorder } = useAccountContext();
  const isCallInProgress = useIsCallInProgress();
  const isRecording = useEmitterSelector(voiceRecorder, (recorder) => recorder.isActive);
  const noteState = useEmitterSelector(voicePlayer, ({ state }) =>
    state.noteId === note?.id ? state : UNSELECTED_NOTE_STATE,
  );
  return {
    ...noteState,
    hasStarted: noteState.isPlaying || noteState.positionMs > 0,
    isDisabled: !note || isCallInProgress || isRecording,
    togglePlayback: () =>
      noteState.isPlaying ? voicePlayer.pausePlayback() : voicePlayer.playNote(note),
    seekTo: (positionMs) => voicePlayer.seekNote(note, positionMs),
    cycleRate: () => voicePlayer.cycleRate(),
  };
}

/** Stops playback and recording when the route loses the focus, since their controls go with it. */
export function useVoiceNoteInterruption() {
  const context = useAccountContext();
  useFocusEffect(useCallback(() => () => interruptVoiceNotes(context), [context]));
}
