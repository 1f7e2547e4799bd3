// A call signals only the values that differ between two libwebrtc descriptions, and each phone
// rebuilds its peer's SDP from them. The remote description is what configures the local encoder.
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { MAX_AUDIO_BITRATE } from './audio-bitrate';

export const MAX_CANDIDATE_COUNT = 24;
/** The video and RTX SSRCs of a phone whose camera has not been on. */
export const NO_SSRC = 0;

// Each packet has 50 bytes of headers, so the longest Opus packet is the cheapest.
const AUDIO_PACKET_MS = 120;
const OPUS_PARAMETERS = `minptime=10;useinbandfec=0;usedtx=1;maxaveragebitrate=${MAX_AUDIO_BITRATE};maxplaybackrate=16000`;
const TRANSPORT_CC_URI =
  'http://www.ietf.org/id/draft-holmer-rmcat-transport-wide-cc-extensions-01';
const ORIENTATION_URI = 'urn:3gpp:video-orientation';
const VIDEO_FEEDBACK_TYPES = ['transport-cc', 'ccm fir', 'nack', 'nack pli'];
const UDP_CANDIDATE = /^a=candidate:\S+ 1 udp (\d+) ([\da-f.:]+) (\d+) typ (host|srflx|relay)/gim;

/** Returns an audio-only remote `sdp` with the low-data Opus settings and packets of `packetMs`. */
export function tuneAudioSdp(sdp, packetMs) {
  const [rtpmap, payloadType] = /^a=rtpmap:(\d+) opus\/\S+/im.exec(sdp) ?? [];
  if (!rtpmap) return sdp;
  const replacedLines = new RegExp(
    `^a=(extmap:|rtcp-fb:|ptime:|maxptime:|fmtp:${payloadType} ).*\\r?\\n`,
    'gm',
  );
  const opusLines = [rtpmap, `a=fmtp:${payloadType} ${OPUS_PARAMETERS}`, `a=ptime:${packetMs}`];
  return sdp.replace(replacedLines, '').replace(rtpmap, opusLines.join('\r\n'));
}

/** Returns the description to signal for a local `sdp` with an audio and a video section. */
export function extractDescription(sdp) {
  const [, audio, video] = sdp.split(/^m=/m);
  const readNumber = (section, pattern) => Number(new RegExp(pattern).exec(section)[1]);
  const vp8PayloadType = readNumber(video, /a=rtpmap:(\d+) VP8\//);
  const [, videoSsrc = NO_SSRC, rtxSsrc = NO_SSRC] =
    /a=ssrc-group:FID (\d+) (\d+)/.exec(video) ?? [];
  const candidates = [...audio.matchAll(UDP_CANDIDATE)].map(
    ([, priority, address, port, type]) => ({
      priority: Number(priority),
      address,
      port: Number(port),
      type,
    }),
  );
  return {
    iceUfrag: /a=ice-ufrag:(\S+)/.exec(sdp)[1],
    icePassword: /a=ice-pwd:(\S+)/.exec(sdp)[1],
    fingerprint: hexToBytes(/a=fingerprint:sha-256 (\S+)/.exec(sdp)[1].replaceAll(':', '')),
    opusPayloadType: readNumber(audio, /a=rtpmap:(\d+) opus\//),
    vp8PayloadType,
    rtxPayloadType: readNumber(video, `a=fmtp:(\\d+) apt=${vp8PayloadType}\\b`),
    transportCcId: readNumber(video, `a=extmap:(\\d+) ${TRANSPORT_CC_URI}`),
    orientationId: readNumber(video, `a=extmap:(\\d+) ${ORIENTATION_URI}`),
    audioSsrc: readNumber(audio, /a=ssrc:(\d+)/),
    videoSsrc: Number(videoSsrc),
    rtxSsrc: Number(rtxSsrc),
    candidates: candidates.slice(0, MAX_CANDIDATE_COUNT),
  };
}

function joinLines(lines) {
  return lines.map((line) => `${line}\r\n`).join('');
}

function listTransportLines({ iceUfrag, icePassword, fingerprint }, type) {
  return [
    'c=IN IP4 0.0.0.0',
    `a=ice-ufrag:${iceUfrag}`,
    `a=ice-pwd:${icePassword}`,
    'a=ice-options:trickle',
    `a=fingerprint:sha-256 ${bytesToHex(fingerprint).toUpperCase().match(/../g).join(':')}`,
    `a=setup:${type === 'offer' ? 'actpass' : 'active'}`,
    'a=rtcp-mux',
    'a=rtcp-rsize',
  ];
}

function listCandidateLines({ candidates, generation }) {
  // libwebrtc leaves the old route after an ICE restart only for a later generation.
  return candidates.map(
    ({ priority, address, port, type }, index) =>
      `a=candidate:${index} 1 udp ${priority} ${address} ${port} typ ${type} generation ${generation}`,
  );
}

function buildAudioSection(description, type) {
  const section = joinLines([
    `m=audio 9 UDP/TLS/RTP/SAVPF ${description.opusPayloadType}`,
    ...listTransportLines(description, type),
    ...listCandidateLines(description),
    'a=mid:0',
    'a=sendrecv',
    `a=rtpmap:${description.opusPayloadType} opus/48000/2`,
    'a=msid:peer audio',
    `a=ssrc:${description.audioSsrc} cname:peer`,
  ]);
  return tuneAudioSdp(section, AUDIO_PACKET_MS);
}

function getDirection({ sendsVideo, receivesVideo }) {
  if (sendsVideo) return receivesVideo ? 'sendrecv' : 'sendonly';
  return receivesVideo ? 'recvonly' : 'inactive';
}

function buildVideoSection(description, type, videoFlow) {
  const { vp8PayloadType, rtxPayloadType, videoSsrc, rtxSsrc } = description;
  const sourceLines = [
    'a=msid:peer video',
    `a=ssrc-group:FID ${videoSsrc} ${rtxSsrc}`,
    `a=ssrc:${videoSsrc} cname:peer`,
    `a=ssrc:${rtxSsrc} cname:peer`,
  ];
  return joinLines([
    `m=video 9 UDP/TLS/RTP/SAVPF ${vp8PayloadType} ${rtxPayloadType}`,
    ...listTransportLines(description, type),
    'a=mid:1',
    `a=${getDirection(videoFlow)}`,
    `a=extmap:${description.transportCcId} ${TRANSPORT_CC_URI}`,
    `a=extmap:${description.orientationId} ${ORIENTATION_URI}`,
    `a=rtpmap:${vp8PayloadType} VP8/90000`,
    ...VIDEO_FEEDBACK_TYPES.map((feedbackType) => `a=rtcp-fb:${vp8PayloadType} ${feedbackType}`),
    `a=rtpmap:${rtxPayloadType} rtx/90000`,
    `a=fmtp:${rtxPayloadType} apt=${vp8PayloadType}`,
    // A declared source gets RTCP reports even while it sends nothing.
    ...(videoFlow.sendsVideo ? sourceLines : []),
  ]);
}

/**
 * Returns the SDP of the phone that signalled `description`.
 * @param type 'offer' or 'answer'
 * @param videoFlow `{ sendsVideo, receivesVideo }`, from that phone's point of view
 */
export function buildSdp(description, type, videoFlow) {
  return (
    joinLines(['v=0', 'o=- 0 0 IN IP4 0.0.0.0', 's=-', 't=0 0', 'a=group:BUNDLE 0 1']) +
    buildAudioSection(description, type) +
    buildVideoSection(description, type, videoFlow)
  );
}
