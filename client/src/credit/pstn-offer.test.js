import { restrictOfferToOpus } from './pstn-offer';

const joinLines = (...lines) => lines.map((line) => `${line}\r\n`).join('');

test('the offer keeps only Opus and the tones at its clock rate', () => {
  const keptLines = [
    'a=rtpmap:111 opus/48000/2',
    'a=fmtp:111 minptime=10',
    'a=rtpmap:110 telephone-event/48000',
    'a=candidate:1 1 udp 1 198.51.100.1 5000 typ host',
  ];
  const offer = joinLines(
    'm=audio 9 UDP/TLS/RTP/SAVPF 111 63 0 110 126',
    'a=extmap:1 urn:ietf:params:rtp-hdrext:ssrc-audio-level',
    'a=rtpmap:63 red/48000/2',
    'a=fmtp:63 111/111',
    'a=rtpmap:0 PCMU/8000',
    'a=rtpmap:126 telephone-event/8000',
    ...keptLines,
  );
  expect(restrictOfferToOpus(offer)).toBe(
    joinLines('m=audio 9 UDP/TLS/RTP/SAVPF 111 110', ...keptLines),
  );
});
