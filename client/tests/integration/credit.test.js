import { setUpServer } from './real-server';
import { createFakeBilling } from '../../../dev/fakes/billing';
import { SecureStore } from '../../../dev/headless/secure-store';
import { waitUntil } from '../../../dev/testing/wait-until';

const fixture = setUpServer();

async function createBuyer(billing) {
  const client = await fixture.server.createClient('Riley');
  client.adapters.billing = billing;
  await client.restart();
  await client.waitForConnection();
  await client.context.creditAccount.refreshCredit();
  return client;
}

test('a build without a billing adapter offers no packs', async () => {
  const { creditAccount } = (await createBuyer(undefined)).context;
  expect(await creditAccount.listAvailablePacks()).toEqual([]);
});

test('a purchase that was paid offline is credited and finished on reconnect', async () => {
  const billing = createFakeBilling(new SecureStore());
  const client = await createBuyer(billing);
  const { creditAccount } = client.context;
  const { accountToken } = creditAccount.snapshot.credit;
  client.setOnline(false);
  await billing.requestPurchase({ productId: 'credit_2', accountToken });

  client.setOnline(true);
  await waitUntil(async () => (await billing.listUnfinishedPurchases()).length === 0);
  expect(creditAccount.snapshot.credit.balanceMinor).toBe(200);
});

test('a purchase for another account is kept, and does not block later ones', async () => {
  const billing = createFakeBilling(new SecureStore());
  const { creditAccount } = (await createBuyer(billing)).context;
  await billing.requestPurchase({ productId: 'credit_10', accountToken: 'other' });

  await creditAccount.buyPack('credit_2');
  expect(creditAccount.snapshot).toMatchObject({
    credit: { balanceMinor: 200 },
    redeemError: { code: 'purchase_of_other_account' },
  });
  expect(await billing.listUnfinishedPurchases()).toMatchObject([{ productId: 'credit_10' }]);
});

test('older transactions follow the first page', async () => {
  const { creditAccount } = (await createBuyer(createFakeBilling(new SecureStore()))).context;
  for (let count = 0; count < 6; count += 1) await creditAccount.buyPack('credit_2');
  expect(creditAccount.snapshot.hasOlderTransactions).toBe(true);

  const { transactions } = await creditAccount.loadOlderTransactions();
  expect(transactions.map((row) => row.balanceAfterMinor)).toEqual([
    1200, 1000, 800, 600, 400, 200,
  ]);
  expect(creditAccount.snapshot.hasOlderTransactions).toBe(false);
});
