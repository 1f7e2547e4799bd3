import { setUpServer } from './real-server';
import { syncEntries } from '../../../dev/testing/address-book';
import { waitForStatus } from '../../../dev/testing/receipts';
import { waitUntil } from '../../../dev/testing/wait-until';
import { loadAuthorization, loadKeyPair } from '../../src/account/credentials';
import { ApiError } from '../../src/api/http-client';
import { placeCall } from '../../src/calls/outgoing-calls';
import { listForwardTargets } from '../../src/db/forward-targets';
import { getGroup } from '../../src/db/groups';
import { createGroup } from '../../src/messaging/groups/actions';
import { isAdmin } from '../../src/messaging/groups/group-state';

const fixture = setUpServer();
let alice;
let bob;

async function listNonEmptyTables({ adapters }) {
  const driver = await adapters.database.openDriver();
  const tables = await driver.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  const nonEmptyTables = [];
  for (const { name } of tables) {
    const rows = await driver.getAllAsync(`SELECT 1 FROM "${name}"`, []);
    if (rows.length > 0) nonEmptyTables.push(name);
  }
  await driver.closeAsync();
  return nonEmptyTables;
}

function createSharedGroup() {
  return createGroup(alice.context, { title: 'Hikers', memberIds: [bob.userId] });
}

async function isGroupAdmin(client, groupId) {
  const group = await getGroup(client.context.database, groupId);
  return group !== null && isAdmin(group, client.userId);
}

beforeEach(async () => {
  alice = await fixture.server.createClient('Alice');
  bob = await fixture.server.createClient('Bob');
  await alice.sendText(bob.userId, 'Hello');
  await waitUntil(async () => (await bob.listTexts(alice.userId)).length > 0);
});

test('no row, file or secret remains on the phone', async () => {
  const { files, secureStore } = alice.adapters;
  await files.writeBytes('photo.webp', 0, new Uint8Array(8));
  await alice.account.deleteAccount();
  expect(await listNonEmptyTables(alice)).toEqual([]);
  expect(files.listFiles()).toEqual([]);
  expect(await loadKeyPair(secureStore)).toBeNull();
  expect(await loadAuthorization(secureStore)).toEqual({});
});

test('the last admin’s role passes to the longest-standing member', async () => {
  const groupId = await createSharedGroup();
  await alice.account.deleteAccount();
  expect(await waitUntil(() => isGroupAdmin(bob, groupId))).toBe(true);
});

describe('after a message to the deleted account', () => {
  let identity;
  let entries;

  beforeEach(async () => {
    ({ identity } = alice.account);
    entries = [{ id: '1', name: 'Alice', phoneNumbers: [identity.phoneE164] }];
    await bob.context.directory.findUserId(identity.phoneE164);
    await alice.account.deleteAccount();
    await bob.sendText(identity.userId, 'Are you there?');
    await waitForStatus(bob, identity, 'failed');
  });

  test('the message shows the reason', async () => {
    expect((await bob.listMessages(identity.userId)).at(-1).failureReason).toBe('accountDeleted');
  });

  test('the address book no longer matches the account', async () => {
    expect((await syncEntries(bob, entries)).contacts).toEqual([]);
  });

  test('the address book matches a new account of the number', async () => {
    await alice.signIn({ phoneE164: identity.phoneE164 });
    expect((await syncEntries(bob, entries)).contacts).toMatchObject([{ userId: alice.userId }]);
  });

  test('the account is not a forward target', async () => {
    expect(await listForwardTargets(bob.context.database)).toEqual([]);
  });
});

test('offline, nothing is erased and no group is left', async () => {
  const groupId = await createSharedGroup();
  alice.setOnline(false);
  await expect(alice.account.deleteAccount()).rejects.toMatchObject({ code: 'network' });
  expect(await alice.listTexts(bob.userId)).toEqual(['Hello']);
  expect(await isGroupAdmin(alice, groupId)).toBe(true);
});

test('the phone is erased even if the response is lost', async () => {
  const erasure = new Promise((resolve) => alice.account.once('erased', resolve));
  alice.context.http.interceptors.response.use(() => {
    throw new ApiError({ code: 'network' });
  });
  await expect(alice.account.deleteAccount()).rejects.toThrow(ApiError);
  await erasure;
  expect(await listNonEmptyTables(alice)).toEqual([]);
});

test('a call to an account that is known to be deleted ends with that reason', async () => {
  const { userId } = alice;
  await bob.sendText(userId, 'Hello to you');
  await waitUntil(async () => (await bob.listStatuses(userId)).includes('delivered'));
  await alice.account.deleteAccount();
  await bob.context.directory.refreshProfiles([userId]);
  const call = placeCall(bob.context, userId, 'voice');
  expect(await waitUntil(() => call.snapshot.endReason)).toBe('accountDeleted');
});
