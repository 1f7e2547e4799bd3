import { getTextDirection } from './text-direction';

test.each([
  ['שלום Ana!', 'rtl'],
  ['Ana שלום!', 'ltr'],
  ['👋 12:30, مرحبا Ana', 'rtl'],
  ['١٢ apples', 'ltr'],
  ['上海 مرحبا', 'ltr'],
  ['\u200FAna', 'rtl'],
  ['123 👍', 'ltr'],
])('the direction of %s is %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
