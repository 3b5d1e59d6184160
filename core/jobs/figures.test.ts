import fc from 'fast-check';
import { expect, test } from 'vitest';
import { efficiency, shareOut } from './figures';
import { sum } from '../quote/money';

test('shares add up exactly, and each is within two units of its proportion', () => {
  fc.assert(
    fc.property(
      fc.nat(100_000),
      fc.array(fc.integer({ min: 1, max: 1e8 }), { minLength: 1, maxLength: 4 }),
      (amount, weights) => {
        const shares = shareOut(amount, weights);
        expect(sum(shares)).toBe(amount);
        shares.forEach((share, n) =>
          expect(Math.abs(share - (amount * weights[n]) / sum(weights))).toBeLessThan(2),
        );
      },
    ),
    { seed: 6 },
  );
});

test('90 minutes allotted and 72 worked is 125%, and no work has no efficiency', () => {
  expect(efficiency({ allottedSeconds: 5400, workedSeconds: 4320 })).toBe(125);
  expect(efficiency({ allottedSeconds: 5400, workedSeconds: 0 })).toBeUndefined();
});
