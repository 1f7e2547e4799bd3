import { setUpServer } from './real-server';
import { waitUntil } from '../../../dev/testing/wait-until';
import { placeCall } from '../../src/calls/outgoing-calls';
import { getCall, getSnapshot } from '../simulation/calls';

const fixture = setUpServer();

test('a code requested during the erasure is sent only after it', async () => {
  const { account, context, phoneE164 } = await fixture.server.createClient('Alice');
  const events = [];
  context.http.interceptors.request.use((config) => {
    events.push(config.url);
    return config;
  });
  account.on('erased', () => events.push('erased'));
  const codeRequest = new Promise((resolve) =>
    account.once('change', () => resolve(account.requestCode(phoneE164))),
  );
  await Promise.all([account.signOut(), codeRequest]);
  expect(events.slice(-2)).toEqual(['erased', '/auth/code']);
});

test('signing out during a call ends it for the peer', async () => {
  const alice = await fixture.server.createClient('Alice');
  const bob = await fixture.server.createClient('Bob');
  placeCall(alice.context, bob.userId, 'voice');
  (await waitUntil(() => getCall(bob))).accept({ withVideo: false });
  await waitUntil(() => getSnapshot(alice).state === 'active');
  await alice.account.signOut();
  expect(await waitUntil(() => getSnapshot(bob).endReason)).toBe('hungUp');
});
