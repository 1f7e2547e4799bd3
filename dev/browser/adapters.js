import './press-cancellation';
import './preview.css';

import { appState } from '../../client/src/adapters/app-state';
import { validateApiUrl } from '../../client/src/api/api-url';
import { createHttpClient } from '../../client/src/api/http-client';
import { openRelaySocket } from '../../client/src/sockets/relay-socket';
import { systemClock } from '../../client/src/utils/clock';
import { getDevServerUrl } from '../server-url';
import { addressBook } from './address-book';
import { audio } from './audio';
import { database } from './database';
import { fileCrypto } from './file-crypto';
import { fileExport, files, temporaryFiles } from './files';
import { localization } from './localization';
import { location } from './location';
import { maps } from './maps';
import { mediaCodec } from './media-codec';
import { network } from './network';
import { isPermissionGranted, overrides } from './overrides';
import { webRtc } from './web-rtc';
import { FakeBackgroundTask } from '../fakes/background-task';
import { createFakeBilling } from '../fakes/billing';
import { FakeCallAudio, FakeForegroundService } from '../fakes/call-devices';
import { FakeNotifications } from '../fakes/notifications';
import { createFakePush } from '../fakes/push';

/** The browser preview's stand-ins. Neither its database nor its keys are encrypted at rest. */
export function createAdapters() {
  const apiUrl = overrides.apiUrl ?? getDevServerUrl(window.location.hostname);
  // The preview's server has an http origin, so only an empty `apiUrl` is rejected.
  if (!apiUrl) validateApiUrl(apiUrl);
  // These have no screen, so end-to-end tests reach them through a global.
  globalThis.previewSystem = {
    backgroundTask: new FakeBackgroundTask(),
    foregroundService: new FakeForegroundService(),
    notifications: new FakeNotifications({ isGranted: isPermissionGranted('notifications') }),
  };
  return {
    ...globalThis.previewSystem,
    apiUrl,
    addressBook,
    appState,
    audio,
    billing: createFakeBilling(window.localStorage, () => overrides.billingOutcome ?? 'purchased'),
    callAudio: new FakeCallAudio(),
    clock: systemClock,
    createHttpClient,
    database,
    fileCrypto,
    fileExport,
    files,
    mediaCodec,
    localization,
    location,
    maps,
    network,
    openRelaySocket,
    push: overrides.hasPush === false ? undefined : createFakePush(apiUrl),
    reportError: (error) => window.reportError(error),
    secureStore: window.localStorage,
    temporaryFiles,
    system: {
      openSettings: () => window.alert('A phone opens the system settings here.'),
      setColorScheme: (scheme) => (document.documentElement.style.colorScheme = scheme ?? ''),
      shareText: (text) => window.alert(`A phone opens the share sheet with: ${text}`),
    },
    webRtc,
  };
}
