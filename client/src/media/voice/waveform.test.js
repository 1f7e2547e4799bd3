import fc from 'fast-check';

import { computeWaveform } from './waveform';

test('any levels give 36 hexadecimal digits', () => {
  const levelLists = fc.array(fc.double({ max: 20, noNaN: true }), { maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(levelLists, (levels) => {
      expect(computeWaveform(levels)).toMatch(/^[0-9a-f]{36}$/);
    }),
  );
});

test('silence is flat', () => {
  expect(computeWaveform([-160, -70, -Infinity])).toBe('0'.repeat(36));
});

test.each([0, -12])('heights are relative to a loudest level of %d dB', (loudestDb) => {
  const levels = [loudestDb, loudestDb - 20, loudestDb - 30];
  expect(computeWaveform(levels)).toBe('f'.repeat(12) + '5'.repeat(12) + '0'.repeat(12));
});
