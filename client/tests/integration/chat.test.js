import { setUpServer } from './real-server';
import { waitForStatus } from '../../../dev/testing/receipts';
import { retryMessage } from '../../src/messaging/outgoing-messages';

const fixture = setUpServer();
let alice;
let bob;

beforeEach(async () => {
  alice = await fixture.server.createClient('Alice');
  bob = await fixture.server.createClient('Bob');
});

test('a first text shows the name that its sender chose', async () => {
  await alice.sendText(bob.userId, 'Hello');
  await waitForStatus(alice, bob, 'delivered');
  expect(await bob.listConversations()).toMatchObject([
    { displayName: 'Alice', lastMessage: { body: 'Hello' } },
  ]);
});

test.each([
  ['4,096 Chinese characters', '上海'.repeat(2048)],
  ['SQL and markup', `'); DROP TABLE messages; -- <b>{{name}}</b> %s 👨‍👩‍👧‍👦`],
])('a text of %s arrives unchanged', async (_, text) => {
  await alice.sendText(bob.userId, text);
  await waitForStatus(alice, bob, 'delivered');
  expect(await bob.listTexts(alice.userId)).toEqual([text]);
});

test('200 texts wait for an offline recipient and arrive in order', async () => {
  const texts = Array.from({ length: 200 }, (_, index) => `Text number ${index}`);
  bob.setOnline(false);
  for (const text of texts) await alice.sendText(bob.userId, text);
  await waitForStatus(alice, bob, 'sent');
  bob.setOnline(true);
  await waitForStatus(alice, bob, 'delivered');
  expect(await bob.listTexts(alice.userId)).toEqual(texts);
});

test('Retry delivers a message that failed on a reinstall', async () => {
  bob.setOnline(false);
  const message = await alice.sendText(bob.userId, 'Hello');
  await waitForStatus(alice, bob, 'sent');
  const newPhone = await fixture.server.createClient('Bob', { phoneE164: bob.phoneE164 });
  await waitForStatus(alice, bob, 'failed');
  await retryMessage(alice.context, message.id);
  await waitForStatus(alice, bob, 'delivered');
  expect(await newPhone.listTexts(alice.userId)).toEqual(['Hello']);
});
