import {
  changeSettings,
  enableBackground,
  listNotificationTexts,
  setForeground,
} from './background-phones';
import { startRinging } from './calls';
import { advanceUntil, exchangeText, setUpTwoPhones } from './two-phones';
import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import {
  deleteMessageForEveryone,
  deleteMessageLocally,
} from '../../src/messaging/actions/deletions';
import { editMessage } from '../../src/messaging/actions/edits';
import { muteConversation } from '../../src/messaging/conversations/local-state';
import { createGroup } from '../../src/messaging/groups/actions';

const fixture = setUpTwoPhones();
let simulation, alice, bob, notifications;

beforeEach(() => {
  ({ simulation, alice, bob } = fixture);
  enableBackground(bob);
  ({ notifications } = bob.adapters);
});

const receiveText = (text) => exchangeText(simulation, alice, bob, text);

async function restartRecipient() {
  await bob.restart();
  enableBackground(bob);
  await simulation.advanceTime(5 * MINUTE_MS);
}

/** Calls `action(context, ...args)` on `phone`, and lets a minute pass. */
async function runAction(phone, action, ...args) {
  await action(phone.context, ...args);
  await simulation.advanceTime();
}

test('each conversation has one notification, with its latest message', async () => {
  await receiveText('one');
  await receiveText('two');
  const groupId = await simulation.advanceUntilSettled(
    createGroup(alice.context, { title: 'Hikers', memberIds: [bob.userId] }),
  );
  await alice.sendText(groupId, 'three');
  await simulation.advanceTime();
  expect(await listNotificationTexts(bob)).toEqual([
    ['Alice (2)', 'two'],
    ['Hikers', 'Alice: three'],
  ]);
  expect(notifications.alerts).toHaveLength(3);
});

test('the open conversation does not notify', async () => {
  bob.openConversation(alice.userId);
  await receiveText('one');
  expect(notifications.alerts).toEqual([]);
});

test('a conversation left open in the background notifies until the user returns', async () => {
  bob.openConversation(alice.userId);
  setForeground(bob, false);
  await receiveText('one');
  expect(await listNotificationTexts(bob)).toEqual([['Alice', 'one']]);
  setForeground(bob, true);
  await simulation.advanceTime();
  expect(await listNotificationTexts(bob)).toEqual([]);
});

test('reading clears a notification from before a restart', async () => {
  await receiveText('one');
  await restartRecipient();
  bob.openConversation(alice.userId);
  await simulation.advanceTime();
  expect(await listNotificationTexts(bob)).toEqual([]);
});

test('a muted conversation alerts only for messages that arrive after the mute', async () => {
  await receiveText('before');
  await runAction(bob, muteConversation, alice.userId, HOUR_MS);
  await receiveText('during');
  await simulation.advanceTime(HOUR_MS);
  await restartRecipient();
  expect(await listNotificationTexts(bob)).toEqual([]);
  await receiveText('after');
  expect(notifications.alerts.map(({ body }) => body)).toEqual(['before', 'after']);
});

test('a lost receipt, a restart and a resend give one notification', async () => {
  await alice.sendText(bob.userId, 'one');
  await advanceUntil(simulation, () => notifications.alerts.length > 0);
  bob.socket.reset();
  expect(await alice.listStatuses(bob.userId)).toEqual(['sent']);
  await restartRecipient();
  expect(await alice.listStatuses(bob.userId)).toEqual(['delivered']);
  expect(await listNotificationTexts(bob)).toEqual([['Alice', 'one']]);
  expect(notifications.alerts).toHaveLength(1);
});

test('a message that was stored but not notified alerts at the next start', async () => {
  await bob.restart();
  await receiveText('one');
  expect(notifications.alerts).toEqual([]);
  await restartRecipient();
  expect(notifications.alerts).toHaveLength(1);
});

test('changed text updates the notification silently', async () => {
  const { id } = await receiveText('at 5');
  await runAction(alice, editMessage, id, 'at 6');
  expect(await listNotificationTexts(bob)).toEqual([['Alice', 'at 6']]);
  expect(notifications.alerts).toHaveLength(1);
});

test('deleted text leaves the notification', async () => {
  await receiveText('one');
  await receiveText('two');
  await runAction(bob, deleteMessageLocally, (await bob.listMessages(alice.userId))[1].id);
  expect(await listNotificationTexts(bob)).toEqual([['Alice', 'one']]);
});

test('text that its author deletes leaves the notification', async () => {
  const { id } = await receiveText('secret');
  expect(await listNotificationTexts(bob)).toEqual([['Alice', 'secret']]);
  await runAction(alice, deleteMessageForEveryone, id);
  expect((await listNotificationTexts(bob)).join()).not.toContain('secret');
});

test('changed text does not restore a dismissed notification', async () => {
  const { id } = await receiveText('at 5');
  await notifications.dismissNotification(alice.userId);
  await runAction(alice, editMessage, id, 'at 6');
  expect(await listNotificationTexts(bob)).toEqual([]);
});

test('hiding previews removes the name and text from a shown notification', async () => {
  await receiveText('one');
  await receiveText('two');
  changeSettings(bob, { showNotificationPreviews: false });
  await simulation.advanceTime();
  expect(await listNotificationTexts(bob)).toEqual([['Pipit', '2 new messages']]);
});

test('turning notifications back on alerts for no earlier message', async () => {
  changeSettings(bob, { showNotifications: false });
  await receiveText('one');
  changeSettings(bob, { showNotifications: true });
  await simulation.advanceTime();
  expect(notifications.alerts).toEqual([]);
});

describe('a missed call', () => {
  beforeEach(async () => {
    await startRinging(simulation, alice, bob);
    await simulation.advanceTime(2 * MINUTE_MS);
  });

  test('notifies once', async () => {
    expect(await listNotificationTexts(bob)).toEqual([['Alice', 'Missed voice call']]);
    expect(notifications.alerts).toHaveLength(1);
  });

  test('is cleared by opening the chat, which sends nothing', async () => {
    const { receivedEvents } = simulation.server.relay;
    const eventCount = receivedEvents.length;
    bob.openConversation(alice.userId);
    await simulation.advanceTime();
    expect(await listNotificationTexts(bob)).toEqual([]);
    expect(receivedEvents).toHaveLength(eventCount);
  });
});

test('signing in on another phone clears the notifications', async () => {
  await receiveText('one');
  await simulation.createPhone('Bob', bob.phoneE164);
  await simulation.advanceTime();
  expect(await listNotificationTexts(bob)).toEqual([]);
});
