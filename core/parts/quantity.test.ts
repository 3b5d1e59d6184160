import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readQuantity, roundQuantity } from './quantity';

test.each([
  ['1', 1],
  [' 4,3 ', 4.3],
  ['04.30', 4.3],
  ['.5', 0.5],
])('%j is %d', (typed, qty) => expect(readQuantity(typed)).toEqual({ qty }));

test.each([
  ['0', 'Enter more than 0'],
  ['-1', 'Enter more than 0'],
  ['two', 'Enter a number, such as 1 or 4.3'],
  ['', 'Enter a number, such as 1 or 4.3'],
  ['1e3', 'Enter a number, such as 1 or 4.3'],
  ['1,000', 'Leave out the comma, or use a full stop for decimals'],
])('%j is refused', (typed, error) => expect(readQuantity(typed)).toEqual({ error }));

test('every quantity of three decimal places is taken, and subtracts exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9_999_000 }), (thousandths) => {
      const { qty } = readQuantity((thousandths / 1000).toFixed(3));
      return roundQuantity(9999 - qty) === (9_999_000 - thousandths) / 1000;
    }),
    { seed: 5, numRuns: 1000 },
  );
});
