import { addressBook } from './address-book';
import { appState } from './app-state';
import { audio } from './audio';
import { backgroundTask } from './background-task';
import { callAudio } from './call-audio';
import { createErrorReporter } from './crash-reports';
import { database } from './database';
import { fileCrypto } from './file-crypto';
import { fileExport } from './file-export';
import { files, temporaryFiles } from './files';
import { foregroundService } from './foreground-service';
import { localization } from './localization';
import { location } from './location';
import { maps } from './maps';
import { mediaCodec } from './media-codec';
import { network } from './network';
import { notifications } from './notifications';
import { secureStore } from './secure-store';
import { system } from './system';
import { webRtc } from './web-rtc';
import { createHttpClient } from '../api/http-client';
import { openRelaySocket } from '../sockets/relay-socket';
import { systemClock } from '../utils/clock';

/** Returns the phone's implementation of every device interface. */
export function createNativeAdapters(apiUrl) {
  return {
    apiUrl,
    addressBook,
    appState,
    audio,
    backgroundTask,
    callAudio,
    clock: systemClock,
    createHttpClient,
    database,
    fileCrypto,
    fileExport,
    files,
    mediaCodec,
    foregroundService,
    localization,
    location,
    maps,
    network,
    notifications,
    openRelaySocket,
    reportError: createErrorReporter(network),
    secureStore,
    system,
    temporaryFiles,
    webRtc,
  };
}
