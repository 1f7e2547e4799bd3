import { splitLinks } from './links';

const listUrls = (text) => splitLinks(text).flatMap(({ url }) => url ?? []);

test.each([
  ['See https://example.com/a?b=1&c=2.', ['https://example.com/a?b=1&c=2']],
  ['(http://example.com), https://example.org!', ['http://example.com', 'https://example.org']],
  ['https://example.com/Pipit_(bird)', ['https://example.com/Pipit_(bird)']],
  ['Https://example.com/Map', ['https://example.com/Map']],
  ['انظر https://example.com هنا', ['https://example.com']],
])('finds the links in %s', (text, expectedUrls) => {
  expect(listUrls(text)).toEqual(expectedUrls);
});

test.each([
  'javascript:alert(1)',
  'ftp://example.com',
  'mailto:ana@example.com',
  'pipit://settings',
  '//example.com',
  'notes.md',
  '\u202Ehttps://example.com/moc.knab',
])('%s is no link', (text) => {
  expect(listUrls(text)).toEqual([]);
});

test('the segments add up to the text', () => {
  const text = 'One Https://example.com,\ntwo http://example.org';
  expect(
    splitLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});
