import EventEmitter from 'eventemitter3';

import { attachCalls } from '../calls';
import { Directory } from '../contacts/directory';
import { attachStrangerMatching } from '../contacts/strangers';
import { attachCredit } from '../credit';
import { attachMedia } from '../media';
import { attachVoiceNotes } from '../media/voice';
import { attachMessaging } from '../messaging';
import { attachConnectivity } from './connectivity';
import { TaskRunner } from './task-runner';
import { RelayConnection } from '../sockets/relay-connection';
import { attachUsage } from '../usage';
import { meterRelayEngine } from '../usage/relay-traffic';

/** The database outlives a context whose token is refused, so services do not subscribe to it. */
function forwardDatabaseEvents({ database, events }) {
  const handleChange = (tables) => events.emit('databaseChanged', tables);
  const handleStorageError = () => events.emit('storageError');
  database.on('change', handleChange).on('storageError', handleStorageError);
  events.on('stop', () => {
    database.off('change', handleChange).off('storageError', handleStorageError);
  });
}

/**
 * Starts the services of a signed-in user and returns the `context` that holds them. Feature
 * modules take it as their first parameter, and release their resources on its 'stop' event.
 *
 * `events` also emits 'messageReceived' (message), 'keyChanged', 'sessionEstablished' and
 * 'accountDeleted' (peerId), 'networkChanged' (network), 'foregroundChanged' (isForeground),
 * 'databaseChanged' (the Set of written tables), 'storageError' and 'settingsChanged'.
 */
export function startContext({ adapters, database, http, identity, getToken, getSettings }) {
  const { apiUrl, clock } = adapters;
  const onEngineCreated = (engine) => meterRelayEngine(context, engine);
  const openSocket = () => adapters.openRelaySocket({ apiUrl, token: getToken(), onEngineCreated });
  const context = {
    adapters,
    clock,
    database,
    http,
    identity,
    getSettings,
    connection: new RelayConnection({ openSocket, clock }),
    events: new EventEmitter(),
    tasks: new TaskRunner(adapters.reportError),
  };
  forwardDatabaseEvents(context);
  context.directory = new Directory(context);
  attachUsage(context);
  attachMessaging(context);
  attachCalls(context);
  attachMedia(context);
  attachStrangerMatching(context);
  attachCredit(context);
  attachVoiceNotes(context);
  // Last, so that every service is subscribed before the socket opens.
  attachConnectivity(context);
  return context;
}

export function stopContext(context) {
  context.events.emit('stop');
  context.tasks.stop();
}
