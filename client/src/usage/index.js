import { BudgetGuard } from './budget-guard';
import { meterHttpClient } from './http-traffic';
import { UsageMeter } from './usage-meter';

/** Adds `usage`, a UsageMeter, and `budget`, a BudgetGuard, to `context`. */
export function attachUsage(context) {
  const { connection, events, tasks } = context;
  const usage = new UsageMeter(context);
  const countersLoaded = tasks.run(() => usage.loadCounters());
  const budget = new BudgetGuard(context, countersLoaded);
  Object.assign(context, { usage, budget });

  const saveCounters = () => tasks.run(() => usage.saveCounters());
  meterHttpClient(context);
  events.on('callBytesUsed', (traffic) => usage.recordTraffic('calls', traffic));
  events.on('foregroundChanged', (isForeground) => {
    // A suspended app can miss a renewal, and can be killed without notice.
    if (isForeground) usage.publishSnapshot();
    else saveCounters();
  });
  // A background exchange ends with a disconnect, after which no timer runs.
  connection.on('disconnect', saveCounters);
  events.on('stop', () => usage.stop());

  usage.on('change', () => budget.updateEnforcement());
  for (const event of ['networkChanged', 'settingsChanged']) {
    events.on(event, () => budget.updateEnforcement());
  }
  for (const event of ['callIncoming', 'callEnded']) {
    events.on(event, () => budget.cancelHeldCall());
  }
}
