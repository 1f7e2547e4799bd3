import { LinkMonitor } from './link-monitor';

function createReport({ transport, pair, candidate }) {
  const entries = [
    { id: 'T', type: 'transport', selectedCandidatePairId: pair?.id ?? 'P', ...transport },
    { id: 'P', type: 'candidate-pair', localCandidateId: 'L', ...pair },
    { id: 'L', type: 'local-candidate', address: '198.51.100.7', ...candidate },
  ];
  return new Map(entries.map((stats) => [stats.id, stats]));
}

test.each([
  ['IPv4', {}, 1280],
  ['IPv6', { address: '2001:db8::1' }, 1480],
  ['TURN', { relayProtocol: 'udp' }, 1320],
])('the byte count includes %s headers', (_, candidate, expectedBytes) => {
  const report = createReport({ transport: { bytesSent: 1000, packetsSent: 10 }, candidate });
  expect(new LinkMonitor().readReport(report, 0).bytesOut).toBe(expectedBytes);
});

test('STUN bytes stay counted after an ICE restart removes their candidate pair', () => {
  const monitor = new LinkMonitor();
  monitor.readReport(createReport({ pair: { requestsSent: 10 } }), 0);
  const sample = monitor.readReport(createReport({ pair: { id: 'Q', requestsSent: 1 } }), 1000);
  expect(sample.totalBytes).toBe(11 * 124);
});

test('a long round trip is poor only when it has grown', () => {
  const monitor = new LinkMonitor();
  const isPoorAt = (currentRoundTripTime) =>
    monitor.readReport(createReport({ pair: { currentRoundTripTime } }), 0).isPoor;
  expect([2, 2.1, 3.5].map(isPoorAt)).toEqual([false, false, true]);
});
