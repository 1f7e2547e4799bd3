import { insertConversation } from './conversations';
import { openDatabase } from './database';
import {
  countIncomingMessagesAfter,
  findRangeAround,
  getUnreadSummary,
  listMessagesInRange,
} from './message-ranges';
import { attachRelations } from './message-relations';
import { insertMessage } from './messages';
import { SqliteStorage } from '../../../dev/headless/sqlite-storage';

const PEER_ID = 'peer0000';
const MESSAGE_COUNT = 300;
const FIRST_UNREAD_INDEX = 290;

let database;

// Three messages share each sort key, so page boundaries fall between equal keys.
function insertText(index) {
  return insertMessage(database, {
    id: String(index),
    conversationId: PEER_ID,
    senderId: PEER_ID,
    kind: 'text',
    sentAt: index,
    sortKey: 1 + Math.floor(index / 3),
    isUnread: index >= FIRST_UNREAD_INDEX,
  });
}

async function getOuterIds(range) {
  const messages = await listMessagesInRange(database, PEER_ID, range);
  return [messages[0].id, messages.at(-1).id];
}

beforeEach(async () => {
  database = await openDatabase(await new SqliteStorage().openDriver());
  await insertConversation(database, { id: PEER_ID, type: 'direct' });
  for (let index = 0; index < MESSAGE_COUNT; index += 1) await insertText(index);
});

afterEach(() => database.close());

test.each([
  [null, ['250', '299']],
  ['unknown', ['250', '299']],
  ['150', ['100', '200']],
  ['3', ['0', '53']],
  ['280', ['230', '299']],
])('the range around message %s is %j', async (messageId, expectedIds) => {
  expect(await getOuterIds(await findRangeAround(database, PEER_ID, messageId))).toEqual(
    expectedIds,
  );
});

test('the latest range gains a new message and keeps its oldest', async () => {
  const range = await findRangeAround(database, PEER_ID, null);
  await insertText(MESSAGE_COUNT);
  expect(await getOuterIds(range)).toEqual(['250', '300']);
});

test('exactly the unread messages follow the read position', async () => {
  const { readPosition, ...summary } = await getUnreadSummary(database, PEER_ID);
  expect(summary).toEqual({ firstUnreadId: '290', unreadCount: 10 });
  expect(await countIncomingMessagesAfter(database, PEER_ID, readPosition)).toBe(10);
});

test('loading a page reads messages only by id, by wireId or by a range of sort keys', async () => {
  const spies = [jest.spyOn(database, 'getAll'), jest.spyOn(database, 'getFirst')];
  const range = await findRangeAround(database, PEER_ID, '150');
  await attachRelations(database, await listMessagesInRange(database, PEER_ID, range));
  const steps = [];
  for (const [sql, parameters] of spies.flatMap((spy) => spy.mock.calls)) {
    steps.push(...(await database.getAll(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
  }
  const messageSteps = steps.filter(({ detail }) => /^\w+ (messages|m|reply)\b/.test(detail));
  expect(messageSteps).not.toHaveLength(0);
  for (const { detail } of messageSteps)
    expect(detail).toMatch(/^SEARCH .*(\(id=|wireId=|sortKey[<>])/);
});
