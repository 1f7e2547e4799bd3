import { summarizeMonth } from '../../src/usage/summaries';

export const CELLULAR = { isConnected: true, type: 'cellular', isExpensive: true };
export const WIFI = { isConnected: true, type: 'wifi', isExpensive: false };

export function getMonthSummary({ context: { usage } }) {
  usage.publishSnapshot();
  return summarizeMonth(usage.snapshot);
}

export function recordBytes({ context: { usage } }, bytesIn) {
  usage.recordTraffic('media', { bytesIn, bytesOut: 0 });
  usage.publishSnapshot();
}

/** Sets the phone's clock to local noon on `day`, given as YYYY-MM-DD. */
export function setPhoneDay(simulation, phone, day) {
  phone.clockOffsetMs = new Date(`${day}T12:00`) - simulation.clock.now();
}
