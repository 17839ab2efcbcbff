import { expect, it } from 'vitest';
import { convertFromMgdl, convertToMgdl, parseDecimal } from './units.js';

it.each([
  ['7,4', 7.4],
  ['7.4', 7.4],
  [' 110 ', 110],
  ['7,', 7],
  ['.5', 0.5],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['', '.', '-5', '1e2', '0x50', '7,4,1', '1.200,5', '7 4', '74 mg'])(
  'does not parse "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

it('converts mmol/L to mg/dL without rounding', () => {
  expect(convertToMgdl(7.4, 'mmol')).toBeCloseTo(133.3184, 10);
});

it('displays mg/dL as a whole number', () => {
  expect(convertFromMgdl(133.3184, 'mgdl')).toBe(133);
});

it('displays every mmol/L value from 1.1 to 33.3 as it was typed', () => {
  const typedValues = Array.from({ length: 323 }, (_, index) => (index + 11) / 10);

  const storedValues = typedValues.map((value) => convertToMgdl(value, 'mmol'));

  expect(storedValues.map((value) => convertFromMgdl(value, 'mmol'))).toEqual(typedValues);
});
