import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chargeFor, formatMoney, sum, toDecimal, toMinor } from './money';

const included = { vatPercent: 20, pricesIncludeVat: true };
const excluded = { vatPercent: 20, pricesIncludeVat: false };

test('parts 93.00 and labour 96.00 with VAT included are 189.00, of which VAT 31.50', () => {
  expect(chargeFor(toMinor('93.00') + toMinor('96'), included)).toEqual({ total: 18900, vat: 3150 });
});

test('three lines of 41.67 without VAT are 50.00 each and 150.00 in all', () => {
  const lines = [1, 2, 3].map(() => chargeFor(4167, excluded).total);
  expect(lines).toEqual([5000, 5000, 5000]);
  expect(toDecimal(sum(lines))).toBe('150.00');
});

test('an MOT outside VAT adds to the total and not to the VAT', () => {
  expect(chargeFor(5485, included, true)).toEqual({ total: 5485, vat: 0 });
  expect(chargeFor(5485, excluded, true)).toEqual({ total: 5485, vat: 0 });
});

test('half a penny rounds up', () => {
  expect(chargeFor(3, included).vat).toBe(1);
  expect(chargeFor(20, { vatPercent: 17.5, pricesIncludeVat: false }).vat).toBe(4);
});

test('amounts survive the trip through JSON', () => {
  fc.assert(
    fc.property(fc.nat(999_999_999), (amount) => toMinor(toDecimal(amount)) === amount),
    { seed: 1 },
  );
});

test('money is shown the British way', () => {
  expect(formatMoney(111850, 'GBP')).toBe('£1,118.50');
  expect(formatMoney(184000, 'GBP', { whole: true })).toBe('£1,840');
});
