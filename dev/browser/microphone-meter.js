// Tests replace the global constructor to observe the call's own connection.
const { RTCPeerConnection: BuiltInPeerConnection } = globalThis;

const isAudioSource = ({ type, kind }) => type === 'media-source' && kind === 'audio';

/**
 * Makes `peerConnection.getStats()` report the level of a disabled microphone track, as a phone
 * does. libwebrtc measures before it mutes, but Chromium hands it silence for a disabled track, so
 * an unconnected second connection measures an enabled clone.
 */
export function attachMicrophoneMeter(peerConnection) {
  const { addTrack, close, getStats } = BuiltInPeerConnection.prototype;
  // Without a TURN server, this policy gathers no candidate.
  const meter = new BuiltInPeerConnection({ iceTransportPolicy: 'relay' });

  peerConnection.addTrack = (track, stream) => {
    meter.addTrack(Object.assign(track.clone(), { enabled: true }));
    meter.setLocalDescription();
    return addTrack.call(peerConnection, track, stream);
  };

  peerConnection.getStats = async () => {
    const [report, meterReport] = await Promise.all([
      getStats.call(peerConnection),
      meter.getStats(),
    ]);
    const audioLevel = [...meterReport.values()].find(isAudioSource)?.audioLevel;
    return new Map(
      [...report].map(([id, stats]) => [
        id,
        isAudioSource(stats) ? { ...stats, audioLevel } : stats,
      ]),
    );
  };

  peerConnection.close = () => {
    for (const { track } of meter.getSenders()) track.stop();
    meter.close();
    close.call(peerConnection);
  };
}
