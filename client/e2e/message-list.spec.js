import { expect, test } from './support/fixtures';
import { openChatWithBen } from './support/message-actions';
import { sendReply } from '../../dev/testing/message-actions';

const LATEST_BUTTON = 'Go to the latest message';

let phone, ben, userId;

test.beforeEach(async ({ createPhone, server }) => {
  ({ phone, ben, userId } = await openChatWithBen({ createPhone, server }));
  await phone.sendText('Morning');
  await expect(phone.getStatus('Morning', 'Delivered')).toBeVisible();
});

/** Lets Ben send "Line 1." to "Line `count`.", and returns those messages. */
async function sendLines(count) {
  const messages = [];
  for (let number = 1; number <= count; number += 1) {
    messages.push(await ben.sendText(userId, `Line ${number}.`));
  }
  return messages;
}

/** Clicks `locator`. The highlight is brief, so the page itself checks on every frame. */
async function expectClickToHighlight(locator, expectedText) {
  const isHighlighted = (text) =>
    document.querySelector('[data-testid=highlight]')?.parentElement.textContent.includes(text);
  await Promise.all([phone.page.waitForFunction(isHighlighted, expectedText), locator.click()]);
}

test('a chat opens at its unread divider, which is gone on the next visit', async () => {
  await phone.goBack();
  await sendLines(70);
  await expect(phone.page.getByRole('img', { name: '70 unread messages' })).toBeVisible();
  await phone.openChat('Ben Example');
  await expect(phone.getText('70 unread messages')).toBeInViewport();
  await expect(phone.getMessages('Line 1.')).toBeInViewport();
  await phone.getButton(LATEST_BUTTON).click();
  await expect(phone.getMessages('Line 70.')).toBeInViewport();
  await phone.goBack();
  await phone.openChat('Ben Example');
  await expect(phone.getMessages('Line 70.')).toBeInViewport();
  await expect(phone.getText('unread message')).toBeHidden();
});

test('the scroll-to-latest button counts what arrives while scrolled up', async () => {
  await sendLines(40);
  await expect(phone.getMessages('Line 40.')).toBeInViewport();
  await phone.getMessages('Line 40.').hover();
  await phone.page.mouse.wheel(0, -3000);
  await expect(phone.getMessages('Morning')).toBeInViewport();
  await ben.sendText(userId, 'Still there?');
  await ben.sendText(userId, 'Hello?');
  await expect(
    phone.page.getByRole('img', { name: '2 unread messages', exact: true }),
  ).toBeVisible();
  await expect(phone.getMessages('Morning')).toBeInViewport();
  await phone.getButton(LATEST_BUTTON).click();
  await expect(phone.getMessages('Hello?')).toBeInViewport();
  await expect(phone.getButton(LATEST_BUTTON)).toBeHidden();
});

for (const [description, lineCount] of [
  ['loaded', 40],
  ['not loaded', 70],
]) {
  test(`a tap on a quote shows an original that is ${description}`, async () => {
    const lines = await sendLines(lineCount);
    await sendReply(ben, lines[9], 'About this');
    await expect(phone.getMessages('About this')).toBeInViewport();
    await phone.page.reload();
    await expectClickToHighlight(phone.getMessages('About this').getByRole('button'), 'Line 10.');
    await expect(phone.getMessages(/^Line 10\./)).toBeInViewport();
  });
}

test.describe('opened at a search match', () => {
  test.beforeEach(async () => {
    await sendLines(180);
    await expect(phone.getMessages('Line 180.')).toBeInViewport();
    await phone.goBack();
    await phone.getField('Search chats').fill('Line 60.');
    await expectClickToHighlight(phone.getRow('Line 60.'), 'Line 60.');
    await expect(phone.getMessages('Line 60.')).toBeInViewport();
  });

  test('scrolling down loads newer pages', async () => {
    await phone.getMessages('Line 60.').hover();
    await expect(async () => {
      await phone.page.mouse.wheel(0, 1500);
      await expect(phone.getMessages('Line 180.')).toBeInViewport({ timeout: 300 });
    }).toPass({ timeout: 60_000 });
  });

  test('sending returns to the latest message', async () => {
    await phone.sendText('Found it');
    await expect(phone.getMessages('Found it')).toBeInViewport();
  });
});

test('a web link opens on a tap, and other schemes stay text', async ({ server }) => {
  const url = `${server.apiUrl}/health`;
  await ben.sendText(userId, `See ${url}, not ftp://example.com or javascript:alert(1)`);
  const link = phone.getMessages('See').getByRole('link');
  await expect(link).toHaveText([url]);
  const [openedPage] = await Promise.all([phone.page.context().waitForEvent('page'), link.click()]);
  await expect(openedPage).toHaveURL(url);
});

test('a text takes the direction of its first strong character, clear of its time', async () => {
  await ben.sendText(userId, 'שלום Ana!');
  await ben.sendText(userId, 'Ana שלום!');
  const getBody = (text) => phone.getMessages(text).getByText(text);
  await expect(getBody('Ana שלום!')).toHaveCSS('direction', 'ltr');
  await expect(getBody('שלום Ana!')).toHaveCSS('direction', 'rtl');
  await expect(async () => {
    const textBox = await getBody('שלום Ana!').boundingBox();
    const timeBox = await phone
      .getMessages('שלום Ana!')
      .getByText(/\d:\d\d/)
      .boundingBox();
    expect(timeBox.y).toBeGreaterThanOrEqual(textBox.y + textBox.height);
  }).toPass();
});
