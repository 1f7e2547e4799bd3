import { fileCrypto } from './file-crypto';
import { DiskFileStorage, MemoryFileStorage } from './file-storage';
import { ObservableValue } from './observable-value';
import { SecureStore } from './secure-store';
import { SqliteStorage } from './sqlite-storage';
import { FakeWebRtc } from './web-rtc';
import { createHttpClient } from '../../client/src/api/http-client';
import { openRelaySocket } from '../../client/src/sockets/relay-socket';
import { systemClock } from '../../client/src/utils/clock';
import { FakeCallAudio, FakeForegroundService } from '../fakes/call-devices';

/**
 * Returns the adapters of a headless phone. Its data is in `dataDirectory`, or else in memory.
 * `agent` is an optional https.Agent for all its connections.
 */
export function createNodeAdapters({ apiUrl, dataDirectory, agent }) {
  return {
    apiUrl,
    addressBook: { hasPermission: async () => false },
    appState: new ObservableValue(true),
    callAudio: new FakeCallAudio(),
    clock: systemClock,
    createHttpClient: (options) =>
      createHttpClient({ ...options, httpsAgent: agent, proxy: false }),
    database: new SqliteStorage(dataDirectory && `${dataDirectory}/pipit.db`),
    foregroundService: new FakeForegroundService(),
    fileCrypto,
    files: dataDirectory
      ? new DiskFileStorage(`${dataDirectory}/attachments`)
      : new MemoryFileStorage(),
    network: new ObservableValue({ isConnected: true, type: 'wifi', isExpensive: false }),
    openRelaySocket: (options) => openRelaySocket({ ...options, agent }),
    reportError: (error) => console.error(error),
    secureStore: new SecureStore(dataDirectory && `${dataDirectory}/secure-store.json`),
    webRtc: new FakeWebRtc(),
  };
}
