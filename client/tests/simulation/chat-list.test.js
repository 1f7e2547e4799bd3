import { enableBackground, setForeground } from './background-phones';
import { exchangeText, setUpTwoPhones } from './two-phones';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../src/constants/time';
import { insertVoiceDraft } from '../../src/db/voice-drafts';
import { deleteMessageLocally } from '../../src/messaging/actions/deletions';
import { Draft } from '../../src/messaging/conversations/draft';
import {
  MUTE_DURATIONS_MS,
  muteConversation,
  setConversationPinned,
} from '../../src/messaging/conversations/local-state';

const fixture = setUpTwoPhones();
let simulation, alice, bob;

beforeEach(async () => {
  ({ simulation, alice, bob } = fixture);
  await simulation.advanceUntilSettled(alice.context.directory.refreshProfiles([bob.userId]));
});

async function openDraft() {
  const draft = new Draft(alice.context, bob.userId);
  await draft.open();
  return draft;
}

async function readDraftAfterRestart() {
  await simulation.advanceTime(0);
  await alice.restart();
  return (await openDraft()).text;
}

describe('a draft', () => {
  test.each([
    ['a second', () => simulation.advanceTime(SECOND_MS)],
    ['leaving the conversation', (draft) => draft.close()],
    ['leaving the app', () => setForeground(alice, false)],
  ])('survives a restart after %s', async (_, triggerSave) => {
    const draft = await openDraft();
    draft.setText('How about\nFriday? ');
    await triggerSave(draft);
    expect(await readDraftAfterRestart()).toBe('How about\nFriday? ');
  });

  test('is removed without a delay when it is cleared', async () => {
    const draft = await openDraft();
    draft.setText('Hello');
    await simulation.advanceTime();
    draft.setText('');
    expect(await readDraftAfterRestart()).toBe('');
  });

  test('keeps text that is typed while it loads', async () => {
    const draft = new Draft(alice.context, bob.userId);
    const loading = draft.open();
    draft.setText('H');
    await loading;
    expect(draft.text).toBe('H');
  });

  test('lists a conversation without messages, unless it is blank', async () => {
    const draft = await openDraft();
    draft.setText('Hello');
    await simulation.advanceTime();
    expect(await alice.listConversations()).toMatchObject([{ draft: 'Hello', lastMessage: null }]);
    draft.setText(' \n');
    await simulation.advanceTime();
    expect(await alice.listConversations()).toEqual([]);
  });
});

test('a voice draft lists a conversation without messages', async () => {
  const audio = { mime: 'audio/ogg', durationMs: 4000, waveform: '', bytes: new Uint8Array(1) };
  await insertVoiceDraft(alice.context.database, { id: '1', conversationId: bob.userId, ...audio });
  expect(await alice.listConversations()).toMatchObject([{ voiceDraftMs: 4000 }]);
});

describe('the unread count', () => {
  const getUnreadCount = async () => (await alice.listConversations())[0].unreadCount;

  beforeEach(async () => {
    for (const text of ['1', '2', '3']) await exchangeText(simulation, bob, alice, text);
  });

  test('includes each arrival', async () => {
    expect(await getUnreadCount()).toBe(3);
  });

  test('excludes a deleted message', async () => {
    await deleteMessageLocally(alice.context, (await alice.listMessages(bob.userId))[0].id);
    expect(await getUnreadCount()).toBe(2);
  });

  test('is zero after reading', async () => {
    alice.openConversation(bob.userId);
    await simulation.advanceTime();
    expect(await getUnreadCount()).toBe(0);
  });
});

test('a pinned conversation precedes later ones until it is unpinned', async () => {
  const carol = await simulation.createPhone('Carol');
  const listIds = async () => (await alice.listConversations()).map(({ id }) => id);
  await exchangeText(simulation, bob, alice, 'First');
  await setConversationPinned(alice.context, bob.userId, true);
  await exchangeText(simulation, carol, alice, 'Second');
  expect(await listIds()).toEqual([bob.userId, carol.userId]);
  await setConversationPinned(alice.context, bob.userId, false);
  expect(await listIds()).toEqual([carol.userId, bob.userId]);
});

test.each([
  ['eightHours', 7 * HOUR_MS, 0],
  ['eightHours', 8 * HOUR_MS, 1],
  ['week', 6 * DAY_MS, 0],
  ['week', 7 * DAY_MS, 1],
  ['always', 20 * DAY_MS, 0],
])('a mute for %s, after %d ms, allows %d alerts', async (period, elapsedMs, alertCount) => {
  enableBackground(alice);
  await muteConversation(alice.context, bob.userId, MUTE_DURATIONS_MS[period]);
  alice.clockOffsetMs = elapsedMs;
  await exchangeText(simulation, bob, alice, 'Hello');
  expect(await alice.listTexts(bob.userId)).toEqual(['Hello']);
  expect(alice.adapters.notifications.alerts).toHaveLength(alertCount);
});
