const SERVICE_REASON = 'stayConnected';

/** Runs Android's foreground service while the user is signed in with "Stay connected" on. */
export class StayConnectedService {
  isRunning = false;
  #context;

  constructor(context) {
    const { events } = context;
    this.#context = context;
    events.on('foregroundChanged', () => this.applySetting());
    events.on('settingsChanged', () => this.applySetting());
    events.on('stop', () => this.#stopService());
  }

  applySetting() {
    const { adapters, getSettings, visibility } = this.#context;
    if (!adapters.foregroundService.isSupported) return;
    if (!getSettings().stayConnected) this.#stopService();
    // Android 12 refuses to start a service from the background.
    else if (visibility.isForeground) this.#startService();
  }

  /** Also restarts a service that the system has stopped. */
  #startService() {
    const { adapters, tasks } = this.#context;
    this.isRunning = true;
    adapters.foregroundService.addReason(SERVICE_REASON).catch((error) => tasks.reportError(error));
  }

  #stopService() {
    const { adapters, tasks } = this.#context;
    if (!this.isRunning) return;
    this.isRunning = false;
    adapters.foregroundService
      .removeReason(SERVICE_REASON)
      .catch((error) => tasks.reportError(error));
  }
}
