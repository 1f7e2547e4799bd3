import { expect, test } from './support/fixtures';
import { getMemberRow, inviteToGroup } from './support/groups';
import { openChatWithBen } from './support/message-actions';
import { formatPhoneNumber } from '../src/utils/phone-number';

const MIN_TARGET_SIZE = 44;

test('consecutive one-line messages are full touch targets', async ({ createPhone, server }) => {
  const { phone, ben, userId } = await openChatWithBen({ createPhone, server });
  for (const text of ['One', 'Two', 'Three']) await ben.sendText(userId, text);
  await expect(phone.getMessages()).toHaveCount(3);
  const heights = await phone
    .getMessages()
    .evaluateAll((rows) => rows.map((row) => row.offsetHeight));
  expect(Math.min(...heights)).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
});

test('the number of a tagged member fits one line on a small phone', async ({
  createPhone,
  server,
}) => {
  const phone = await createPhone('Riley Sample', { viewport: { width: 320, height: 568 } });
  const ben = await server.createClient('Ben Example');
  await inviteToGroup(ben, phone, { title: 'Hikers' });
  await phone.openChat('Hikers');
  await phone.getButton('Group info').click();
  const number = getMemberRow(phone, 'Admin').getByText(formatPhoneNumber(ben.phoneE164));
  const lineCount = await number.evaluate(
    (element) => element.offsetHeight / parseFloat(getComputedStyle(element).lineHeight),
  );
  expect(lineCount).toBe(1);
});
