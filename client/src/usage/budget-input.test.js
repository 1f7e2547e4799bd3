import { MAX_BUDGET_MB, parsePositiveInteger } from './budget-input';

test.each(['1500', ' 1500 ', '01500', '1,500', '1.500', '1\u202f500', '\u200f١٬٥٠٠', '１５００'])(
  'parses %j as 1500',
  (text) => {
    expect(parsePositiveInteger(text, MAX_BUDGET_MB)).toBe(1500);
  },
);

test.each(['', '0', '-5', '1.5', '1,5', '0.500', '2 GB', '1e3', '1000001'])(
  'refuses %j',
  (text) => {
    expect(parsePositiveInteger(text, MAX_BUDGET_MB)).toBeNull();
  },
);
