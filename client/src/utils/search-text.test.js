import { createSearchExcerpt } from './search-excerpt';
import { normalizeSearchText } from './search-text';

const isMatch = (query, text) => normalizeSearchText(text).includes(normalizeSearchText(query));

test.each([
  ['Éric', 'E\u0301RIC'],
  ['strasse', 'Straße'],
  ['straße', 'STRASSE'],
  ['gross', 'GROẞ'],
  ['istanbul', 'İSTANBUL'],
  ['ışık', 'IŞIK'],
  ['isik', 'ışık'],
  ['lodz', 'Łódź'],
  ['soeur', 'Sœur'],
  ['duong', 'Đường'],
  ['ΟΔΟΣ', 'οδοσήμανση'],
  ['елка', 'Ёлка'],
  ['мой', 'МОИ\u0306'],
  ['한국', '한국어'.normalize('NFD')],
  ['ガイド', 'ｶﾞｲﾄﾞ'],
  ['जरूर', 'ज़रूर'],
  ['احمد', 'أَحْمَد'],
  ['مرحبا', 'مرحـــبا'],
  ['مدرسه', 'مدرسة'],
  ['علي', 'علی'],
  ['123', '١٢٣'],
  ['שלום', 'שָׁלוֹם'],
  ["I'll", 'I’ll'],
  ['see you', 'See\n\u00a0you'],
  ['❤', '❤️'],
])('%s matches %j', (query, text) => {
  expect(isMatch(query, text)).toBe(true);
});

test.each([
  ['мои', 'мой'],
  ['мой', 'мои'],
  ['іх', 'їх'],
  ['하', '한국'],
  ['かき', 'かぎ'],
  ['バス', 'パス'],
  ['कम', 'काम'],
  ['दिन', 'दान'],
  ['ขาว', 'ข้าว'],
])('%s does not match the different word %s', (query, text) => {
  expect(isMatch(query, text)).toBe(false);
});

describe('an excerpt', () => {
  test('keeps the original spelling of a match whose length folding changes', () => {
    expect(createSearchExcerpt('Große\nStraße 5', 'strasse')).toEqual({
      before: 'Große ',
      match: 'Straße',
      after: ' 5',
    });
  });

  test('starts at a word shortly before a late match', () => {
    const text = `${'Long story. '.repeat(50)}Meet at the café`;
    expect(createSearchExcerpt(text, 'cafe').before).toBe('…Meet at the ');
  });

  test('is the whole text without a match', () => {
    expect(createSearchExcerpt('Hello', 'bye')).toEqual({ before: '', match: '', after: 'Hello' });
  });
});
