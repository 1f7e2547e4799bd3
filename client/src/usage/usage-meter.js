import EventEmitter from 'eventemitter3';

import { getDayKey } from './periods';
import { sumTraffic } from './traffic';
import { DAY_MS, SECOND_MS } from '../constants/time';
import {
  deleteUsageCounters,
  incrementUsageCounter,
  listUsageCounters,
} from '../db/usage-counters';
import { isMeteredNetwork } from '../utils/metered-network';

const PUBLISH_DELAY_MS = SECOND_MS;
const SAVE_DELAY_MS = 15 * SECOND_MS;
// Longer than every monthly period.
const HISTORY_MS = 32 * DAY_MS;

/** Adds `increment` to the counter of its day, category and network in the Map `counters`. */
function addToCounters(counters, increment) {
  const key = [increment.day, increment.category, increment.isMetered].join();
  const counter = counters.get(key);
  counters.set(key, counter ? { ...counter, ...sumTraffic([counter, increment]) } : increment);
}

/**
 * Counts bytes in memory, and saves them in batches. A counter is
 * `{ day, category, isMetered, bytesIn, bytesOut }`. Emits 'change' when `snapshot` is replaced,
 * which traffic causes at most once a second.
 */
export class UsageMeter extends EventEmitter {
  /** `{ time, counters }` */
  snapshot;

  #context;
  #counters = new Map();
  #unsavedCounters = new Map();
  #publishTimer = null;
  #saveTimer = null;
  #isStopped = false;

  constructor(context) {
    super();
    this.#context = context;
    this.publishSnapshot();
  }

  async loadCounters() {
    const { clock, database } = this.#context;
    const counters = await listUsageCounters(database, getDayKey(clock.now() - HISTORY_MS));
    for (const counter of counters) addToCounters(this.#counters, counter);
    this.publishSnapshot();
  }

  /** @param category 'messages', 'media' or 'calls'. */
  recordTraffic(category, { bytesIn, bytesOut }, network = this.#context.network) {
    if (this.#isStopped || !network.isConnected) return;
    const { clock, getSettings, tasks } = this.#context;
    const isMetered = Number(isMeteredNetwork(network, getSettings()));
    const increment = { day: getDayKey(clock.now()), category, isMetered, bytesIn, bytesOut };
    addToCounters(this.#counters, increment);
    addToCounters(this.#unsavedCounters, increment);
    this.#publishTimer ??= clock.setTimeout(() => this.publishSnapshot(), PUBLISH_DELAY_MS);
    this.#saveTimer ??= clock.setTimeout(() => tasks.run(() => this.saveCounters()), SAVE_DELAY_MS);
  }

  publishSnapshot() {
    const { clock } = this.#context;
    clock.clearTimeout(this.#publishTimer);
    this.#publishTimer = null;
    this.snapshot = { time: clock.now(), counters: [...this.#counters.values()] };
    this.emit('change');
  }

  /** Commits the unsaved bytes. After a failure they join the next batch. */
  async saveCounters() {
    const { clock, database } = this.#context;
    clock.clearTimeout(this.#saveTimer);
    this.#saveTimer = null;
    const increments = [...this.#unsavedCounters.values()];
    if (increments.length === 0) return;
    this.#unsavedCounters.clear();
    try {
      await database.runInTransaction(async (tx) => {
        for (const increment of increments) await incrementUsageCounter(tx, increment);
      });
    } catch (error) {
      for (const increment of increments) addToCounters(this.#unsavedCounters, increment);
      throw error;
    }
  }

  async resetCounters() {
    // A batch that is queued behind the deletion must not hold older bytes.
    await this.saveCounters();
    await deleteUsageCounters(this.#context.database);
    this.#counters = new Map(this.#unsavedCounters);
    this.publishSnapshot();
  }

  /** Queues the last batch synchronously, so that it precedes the closing of the database. */
  stop() {
    const { clock, tasks } = this.#context;
    this.#isStopped = true;
    clock.clearTimeout(this.#publishTimer);
    this.saveCounters().catch((error) => tasks.reportError(error));
  }
}
