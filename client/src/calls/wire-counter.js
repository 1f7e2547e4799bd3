const IPV4_UDP_HEADER_BYTES = 28;
const IPV6_UDP_HEADER_BYTES = 48;
// What TURN adds to each packet, by the protocol between the phone and the server.
const TURN_OVERHEAD_BYTES = { udp: 4, tcp: 30, tls: 52 };
const STUN_REQUEST_BYTES = 96;
const STUN_RESPONSE_BYTES = 64;

function getOverheadBytes(report, candidatePair) {
  const candidate = report.get(candidatePair?.localCandidateId);
  const isIpv6 = candidate?.address?.includes(':');
  const headerBytes = isIpv6 ? IPV6_UDP_HEADER_BYTES : IPV4_UDP_HEADER_BYTES;
  return headerBytes + (TURN_OVERHEAD_BYTES[candidate?.relayProtocol] ?? 0);
}

/** Derives IP bytes from getStats(), whose own byte counts omit packet headers and STUN. */
export class WireCounter {
  #previousReport = new Map();

  /** Returns `{ bytesIn, bytesOut }` since the previous report. */
  countNewBytes(report) {
    const bytesIn = this.#countDirection(report, 'Received');
    const bytesOut = this.#countDirection(report, 'Sent');
    this.#previousReport = report;
    return { bytesIn, bytesOut };
  }

  #countDirection(report, suffix) {
    let byteCount = 0;
    for (const stats of report.values()) {
      const previousStats = this.#previousReport.get(stats.id);
      const getIncrease = (counter) =>
        Math.max(0, (stats[counter + suffix] ?? 0) - (previousStats?.[counter + suffix] ?? 0));
      if (stats.type === 'transport') {
        const overheadBytes = getOverheadBytes(report, report.get(stats.selectedCandidatePairId));
        byteCount += getIncrease('bytes') + getIncrease('packets') * overheadBytes;
      } else if (stats.type === 'candidate-pair') {
        const overheadBytes = getOverheadBytes(report, stats);
        byteCount += getIncrease('requests') * (STUN_REQUEST_BYTES + overheadBytes);
        byteCount += getIncrease('responses') * (STUN_RESPONSE_BYTES + overheadBytes);
      }
    }
    return byteCount;
  }
}
