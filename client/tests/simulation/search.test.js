import { exchangeText, setUpTwoPhones } from './two-phones';
import { sendDocument } from '../../../dev/testing/attachments';
import { searchMessages } from '../../src/db/message-search';

const TEXTS = [
  '我们明天去上海吃饭',
  'Éric',
  'Семья',
  '100% sure',
  '1000 km',
  'a_b',
  'axb',
  "o'clock",
];

const fixture = setUpTwoPhones();

async function searchBodies(phone, query, limit = 50) {
  const matches = await searchMessages(phone.context.database, query, limit);
  return matches.map(({ message }) => message.body);
}

test.each([
  ['上海', ['我们明天去上海吃饭']],
  ['eric', ['Éric']],
  [' eric ', ['Éric']],
  ['семья', ['Семья']],
  ['100%', ['100% sure']],
  ['a_b', ['a_b']],
  ["'", ["o'clock"]],
  ['\u0301', []],
])('searching %j finds %j', async (query, expected) => {
  const { alice, bob } = fixture;
  for (const text of TEXTS) await alice.sendText(bob.userId, text);
  expect(await searchBodies(alice, query)).toEqual(expected);
});

test('a search returns the latest matches across conversations', async () => {
  const { simulation, alice, bob } = fixture;
  const carol = await simulation.createPhone('Carol');
  await exchangeText(simulation, alice, bob, 'cake 1');
  await exchangeText(simulation, carol, bob, 'cake 2');
  await exchangeText(simulation, bob, alice, 'cake 3');
  expect(await searchMessages(bob.context.database, 'cake', 2)).toMatchObject([
    { conversation: { id: alice.userId, displayName: 'Alice' }, message: { body: 'cake 3' } },
    { conversation: { id: carol.userId, displayName: 'Carol' }, message: { body: 'cake 2' } },
  ]);
});

test.each(['resume.PDF', 'signed'])('%s finds a document on both phones', async (query) => {
  const { simulation, alice, bob } = fixture;
  const file = { fileName: 'Résumé.pdf', caption: 'Signed copy', bytes: new Uint8Array(10) };
  await sendDocument(alice, bob.userId, file);
  await simulation.advanceTime();
  expect(await searchBodies(alice, query)).toEqual(['Signed copy']);
  expect(await searchBodies(bob, query)).toEqual(['Signed copy']);
});
