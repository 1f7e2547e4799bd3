import { CreditAccount } from './credit-account';
import { DialOut } from './dial-out';

/** Adds `creditAccount` and `dialOut` to `context`. Each finishes interrupted work on connect. */
export function attachCredit(context) {
  const { adapters, connection, events, tasks } = context;
  context.creditAccount = new CreditAccount(context);
  context.dialOut = new DialOut(context);
  connection.on('connect', () => tasks.run(() => context.dialOut.settleEndedCalls()));

  if (!adapters.billing) return;
  const redeemPurchases = () => tasks.run(() => context.creditAccount.redeemPurchases());
  connection.on('connect', redeemPurchases);
  events.on('foregroundChanged', (isForeground) => isForeground && redeemPurchases());
  events.on('stop', adapters.billing.subscribe(redeemPurchases));
}
