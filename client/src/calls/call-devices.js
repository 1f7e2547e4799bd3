import { isIncomingRing } from './call-states';

const SERVICE_REASONS = { ringtone: 'incomingCall', ringback: 'call', call: 'call' };

function getAudioMode({ snapshot, link }) {
  if (isIncomingRing(snapshot)) return 'ringtone';
  if (!snapshot.hasMicrophone) return 'idle';
  // A link that connects before the answer carries the phone network's own ringback.
  return snapshot.state === 'ringing' && !link?.isConnected ? 'ringback' : 'call';
}

/** Keeps the ringtone, the audio route and the foreground service in step with `call`. */
export function bindCallToDevices({ adapters, tasks }, call) {
  const { callAudio, foregroundService } = adapters;
  const reportError = (error) => tasks.reportError(error);
  let applied = { mode: 'idle', isSpeakerOn: false };

  function updateDevices() {
    const mode = getAudioMode(call);
    const { isSpeakerOn } = call.snapshot;
    if (mode === applied.mode && isSpeakerOn === applied.isSpeakerOn) return;
    const previousReason = SERVICE_REASONS[applied.mode];
    const reason = SERVICE_REASONS[mode];
    applied = { mode, isSpeakerOn };
    callAudio.setState(applied);
    if (reason === previousReason) return;
    if (reason) foregroundService.addReason(reason).catch(reportError);
    if (previousReason) foregroundService.removeReason(previousReason).catch(reportError);
  }

  updateDevices();
  call.on('change', updateDevices);
}
