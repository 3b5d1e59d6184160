import fc from 'fast-check';
import { expect, test } from 'vitest';
import { efficiency, periodStart, shareOut } from './figures';
import { sum } from '../quote/money';

test('a week starts on Monday, even on a Sunday, and a month on its first day', () => {
  expect(['2027-02-01', '2027-02-03', '2027-02-07'].map((day) => periodStart('week', day))).toEqual(
    Array(3).fill('2027-02-01'),
  );
  expect(periodStart('week', '2027-01-01')).toBe('2026-12-28');
  expect(periodStart('month', '2027-03-31')).toBe('2027-03-01');
});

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
