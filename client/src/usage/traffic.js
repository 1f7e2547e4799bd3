// Estimates of IP bytes, each as `{ bytesIn, bytesOut }`. `npm run bench -- usage` checks them.

// IPv4 and TCP with timestamps.
const PACKET_HEADER_BYTES = 52;
const MAX_SEGMENT_BYTES = 1448;
const SEGMENTS_PER_ACK = 2;
const TLS_RECORD_OVERHEAD_BYTES = 22;
const MAX_TLS_RECORD_BYTES = 16_384;

/** The assumed size of a public certificate chain. JavaScript cannot read the real one. */
export const CERTIFICATE_CHAIN_BYTES = 2500;
const CLIENT_HELLO_BYTES = 280;
const SERVER_HELLO_BYTES = 360;
const TCP_HANDSHAKE = { bytesIn: 60, bytesOut: 112 };
const TLS_FINISHED = { bytesIn: 0, bytesOut: 80 };
const TLS_AND_TCP_CLOSE = { bytesIn: 128, bytesOut: 180 };

export function sumTraffic(parts) {
  return {
    bytesIn: parts.reduce((sum, { bytesIn }) => sum + bytesIn, 0),
    bytesOut: parts.reduce((sum, { bytesOut }) => sum + bytesOut, 0),
  };
}

/** Returns the bytes of `parts` in both directions. */
export function sumBytes(parts) {
  const { bytesIn, bytesOut } = sumTraffic(parts);
  return bytesIn + bytesOut;
}

/** One write of `payloadBytes` to a TLS connection, with the TCP acknowledgements. */
export function estimateSentTraffic(payloadBytes) {
  const recordCount = Math.ceil(payloadBytes / MAX_TLS_RECORD_BYTES);
  const streamBytes = payloadBytes + recordCount * TLS_RECORD_OVERHEAD_BYTES;
  const segmentCount = Math.ceil(streamBytes / MAX_SEGMENT_BYTES);
  return {
    bytesIn: Math.ceil(segmentCount / SEGMENTS_PER_ACK) * PACKET_HEADER_BYTES,
    bytesOut: streamBytes + segmentCount * PACKET_HEADER_BYTES,
  };
}

export function estimateReceivedTraffic(payloadBytes) {
  const { bytesIn, bytesOut } = estimateSentTraffic(payloadBytes);
  return { bytesIn: bytesOut, bytesOut: bytesIn };
}

/** Opening a TLS connection, and closing it later. */
export const CONNECTION_TRAFFIC = sumTraffic([
  TCP_HANDSHAKE,
  estimateSentTraffic(CLIENT_HELLO_BYTES),
  estimateReceivedTraffic(SERVER_HELLO_BYTES + CERTIFICATE_CHAIN_BYTES),
  TLS_FINISHED,
  TLS_AND_TCP_CLOSE,
]);

/** Between one refused SYN and a minute of unanswered ones. The platforms do not say which. */
export const FAILED_ATTEMPT_TRAFFIC = { bytesIn: 40, bytesOut: 240 };
