import fc from 'fast-check';

import { sanitizeFileName } from './file-name';

test.each(['Счёт 資料 فاتورة.pdf', '100% #1.pdf', 'README', '.notes.txt', 'a.tar.gz'])(
  'keeps %s',
  (fileName) => expect(sanitizeFileName(fileName)).toBe(fileName),
);

test.each([
  ['invoice 01/02/2026.pdf', 'invoice 01_02_2026.pdf'],
  ['../..\\pipit.db', '.._.._pipit.db'],
  ['photo\u202egpj.apk', 'photogpj.apk'],
  [`${'я'.repeat(150)}.pdf`, `${'я'.repeat(125)}.pdf`],
  ['..', 'file'],
  [' ', 'file'],
])('turns %s into %s', (fileName, expected) => expect(sanitizeFileName(fileName)).toBe(expected));

test('any text becomes one path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (text) => {
      const fileName = sanitizeFileName(text);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      expect(fileName).not.toMatch(/^\.*$|[/\\\0]/);
    }),
  );
});
