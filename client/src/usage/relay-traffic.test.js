import EventEmitter from 'eventemitter3';

import { meterRelayEngine } from './relay-traffic';
import { sumBytes } from './traffic';

test('a heartbeat counts the 262 bytes that the text benchmark measures', () => {
  const engine = new EventEmitter();
  const recordTraffic = jest.fn();
  meterRelayEngine({ usage: { recordTraffic } }, engine);
  engine.emit('packet', { type: 'ping' });
  engine.emit('packetCreate', { type: 'pong' });
  expect(sumBytes(recordTraffic.mock.calls.map(([, traffic]) => traffic))).toBe(262);
});
