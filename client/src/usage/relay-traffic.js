import {
  CONNECTION_TRAFFIC,
  estimateReceivedTraffic,
  estimateSentTraffic,
  FAILED_ATTEMPT_TRAFFIC,
  sumTraffic,
} from './traffic';

const UPGRADE_REQUEST_BYTES = 260;
const UPGRADE_RESPONSE_BYTES = 155;
// Only a client masks its WebSocket frames.
const MASK_BYTES = 4;
const MAX_SHORT_FRAME_BYTES = 125;

const OPEN_TRAFFIC = sumTraffic([
  CONNECTION_TRAFFIC,
  estimateSentTraffic(UPGRADE_REQUEST_BYTES),
  estimateReceivedTraffic(UPGRADE_RESPONSE_BYTES),
]);

function getFrameBytes({ data = '' }) {
  // A text packet, such as a heartbeat, starts with one digit for its type.
  const payloadBytes = typeof data === 'string' ? 1 + data.length : data.byteLength;
  return payloadBytes + (payloadBytes > MAX_SHORT_FRAME_BYTES ? 4 : 2);
}

/** Records the traffic of one connection attempt, given its Engine.IO socket. */
export function meterRelayEngine({ usage }, engine) {
  const recordTraffic = (traffic) => usage.recordTraffic('messages', traffic);
  const recordFailure = () => recordTraffic(FAILED_ATTEMPT_TRAFFIC);
  engine.on('close', recordFailure);
  engine.on('open', () => {
    engine.off('close', recordFailure);
    recordTraffic(OPEN_TRAFFIC);
  });
  engine.on('packet', (packet) => recordTraffic(estimateReceivedTraffic(getFrameBytes(packet))));
  engine.on('packetCreate', (packet) =>
    recordTraffic(estimateSentTraffic(getFrameBytes(packet) + MASK_BYTES)),
  );
}
