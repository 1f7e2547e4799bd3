const KEPT_CODEC = /^a=rtpmap:(\d+) (?:opus|telephone-event)\/48000/gim;

/** Reduces an audio-only `sdp` to Opus and its tones, so that the gateway cannot choose G.711. */
export function restrictOfferToOpus(sdp) {
  const payloadTypes = [...sdp.matchAll(KEPT_CODEC)].map(([, payloadType]) => payloadType);
  return sdp
    .replace(/^(m=audio \S+ \S+) .*/m, `$1 ${payloadTypes.join(' ')}`)
    .replace(/^a=(?:extmap|rtcp-fb).*\r?\n/gm, '')
    .replace(/^a=(?:rtpmap|fmtp):(\d+) .*\r?\n/gm, (line, payloadType) =>
      payloadTypes.includes(payloadType) ? line : '',
    );
}
