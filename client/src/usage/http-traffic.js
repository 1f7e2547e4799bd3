import { utf8ToBytes } from '@noble/hashes/utils.js';

import {
  CONNECTION_TRAFFIC,
  estimateReceivedTraffic,
  estimateSentTraffic,
  FAILED_ATTEMPT_TRAFFIC,
  sumTraffic,
} from './traffic';
import { MINUTE_MS } from '../constants/time';

// The server closes an idle connection after this long.
const KEEP_ALIVE_MS = 2 * MINUTE_MS;
// The method, the version, and the headers that the platform adds, such as User-Agent.
const IMPLICIT_REQUEST_BYTES = 90;
const STATUS_LINE_BYTES = 19;

function getCategory({ url }) {
  if (/^\/blobs\/|\/avatar$/.test(url)) return 'media';
  return /^\/(pstn|credit|rates)\b/.test(url) ? 'calls' : 'messages';
}

function countHeaderBytes(headers) {
  return Object.entries(headers)
    .map(([name, value]) => (value ? `${name}: ${value}\r\n` : ''))
    .join('').length;
}

function countBodyBytes(body) {
  if (!body) return 0;
  // axios has parsed a JSON response by now.
  return (
    body.byteLength ?? utf8ToBytes(typeof body === 'string' ? body : JSON.stringify(body)).length
  );
}

function estimateCompletedTraffic(uri, config, response) {
  const requestBytes = uri.length + countHeaderBytes(config.headers) + countBodyBytes(config.data);
  const responseBytes = countHeaderBytes(response.headers) + countBodyBytes(response.data);
  return sumTraffic([
    estimateSentTraffic(IMPLICIT_REQUEST_BYTES + requestBytes),
    estimateReceivedTraffic(STATUS_LINE_BYTES + responseBytes),
  ]);
}

/** On average, an interrupted request has transferred half of its body or range. */
function estimateInterruptedTraffic({ data, headers }) {
  const [firstOffset, lastOffset] = headers.Range?.match(/\d+/g) ?? [0, 0];
  return sumTraffic([
    estimateSentTraffic(countHeaderBytes(headers) + Math.ceil(countBodyBytes(data) / 2)),
    estimateReceivedTraffic(Math.ceil((lastOffset - firstOffset) / 2)),
  ]);
}

/** Records the traffic of `context.http`. Handshakes follow from a model of its connection pool. */
export function meterHttpClient(context) {
  const { clock, events, http, usage } = context;
  const requests = new WeakMap();
  /** `{ networkType, idleSince }` for each idle connection. */
  let idleConnections = [];

  function handleRequestStart(config) {
    const { network } = context;
    idleConnections = idleConnections.filter(
      ({ networkType, idleSince }) =>
        networkType === network.type && clock.now() - idleSince < KEEP_ALIVE_MS,
    );
    requests.set(config, { network, isConnectionReused: Boolean(idleConnections.pop()) });
  }

  function handleRequestEnd(config, response) {
    // The request can be older than this context.
    if (!requests.has(config)) return;
    const { network, isConnectionReused } = requests.get(config);
    const recordTraffic = (traffic) => usage.recordTraffic(getCategory(config), traffic, network);
    if (response) {
      if (!isConnectionReused) recordTraffic(CONNECTION_TRAFFIC);
      recordTraffic(estimateCompletedTraffic(http.getUri(config), config, response));
      idleConnections.push({ networkType: network.type, idleSince: clock.now() });
    } else {
      recordTraffic(
        isConnectionReused ? estimateInterruptedTraffic(config) : FAILED_ATTEMPT_TRAFFIC,
      );
    }
  }

  http.events.on('requestStart', handleRequestStart);
  http.events.on('requestEnd', handleRequestEnd);
  events.on('networkChanged', ({ isConnected }) => {
    if (!isConnected) idleConnections = [];
  });
  events.on('stop', () => {
    http.events.off('requestStart', handleRequestStart);
    http.events.off('requestEnd', handleRequestEnd);
  });
}
