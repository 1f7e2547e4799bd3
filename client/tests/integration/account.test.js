import { setUpServer } from './real-server';
import { waitUntil } from '../../../dev/testing/wait-until';
import { loadKeyPair } from '../../src/account/credentials';

const fixture = setUpServer();
let alice;
let bob;

beforeEach(async () => {
  alice = await fixture.server.createClient('Alice');
  bob = await fixture.server.createClient('Bob');
  await alice.sendText(bob.userId, 'Hello');
});

describe('after the account signs in on a second phone', () => {
  beforeEach(async () => {
    await fixture.server.createClient('Alice', { phoneE164: alice.phoneE164 });
    await waitUntil(() => alice.context === null);
  });

  test('the first phone keeps the reason across a restart', async () => {
    await alice.restart();
    expect(alice.account.refusalCode).toBe('token_revoked');
  });

  test('signing in again with the same number keeps the history', async () => {
    await alice.signIn({ phoneE164: alice.phoneE164 });
    expect(await alice.listTexts(bob.userId)).toEqual(['Hello']);
  });

  test('signing in with another number erases the history', async () => {
    await alice.signIn({ phoneE164: '+12025550199' });
    expect(await alice.listTexts(bob.userId)).toEqual([]);
  });
});

test('sign-out erases the identity key', async () => {
  await alice.account.signOut();
  expect(await loadKeyPair(alice.adapters.secureStore)).toBeNull();
});

test('sign-out erases the history', async () => {
  const { phoneE164 } = alice;
  await alice.account.signOut();
  await alice.signIn({ phoneE164 });
  expect(await alice.listConversations()).toEqual([]);
});
