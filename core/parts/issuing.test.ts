import fc from 'fast-check';
import { expect, test } from 'vitest';
import { issueDoubts, overlapAdds, rowToIssue, unissuedWarning } from './issuing';

const row = (status, qty, returns = []) => ({ partNumber: 'A1', description: 'Bulb', status, qty, returns });

test('a part is issued from its prepared row, before one that is not in stock', () => {
  const rows = [row('issued', 3), row('not_in_stock', 2), row('prepared', 1)];
  expect(rowToIssue('A1', rows)).toBe(rows[2]);
  expect(issueDoubts(rows[2], rows, 'in_progress')).toEqual([]);
  expect(unissuedWarning(rows)).toBe('Prepared but not issued: 1 × Bulb.');
});

test('an issue is asked about on an ended job, a second time, and for a part that is not in stock', () => {
  const found = { partNumber: 'A1' };
  expect(issueDoubts(row('prepared', 1), [], 'cancelled')).toEqual(['This job was cancelled.']);
  expect(issueDoubts(found, [row('issued', 3, [{ qty: 1, status: 'confirmed' }])])).toEqual([
    'This job has already been issued 2 of this part.',
  ]);
  expect(issueDoubts(found, [row('issued', 1, [{ qty: 1, status: 'confirmed' }])])).toEqual([]);
  expect(issueDoubts(row('not_in_stock', 2), [])).toEqual(['The parts team marked it not in stock.']);
});

test('two issues from one row come to the same in either order: no less than either, and no more than both', () => {
  const qty = fc.integer({ min: 1, max: 12 });
  fc.assert(
    fc.property(qty, qty, qty, (prepared, a, b) => {
      const total = (issued, next) =>
        issued + overlapAdds(next, { issued, left: Math.max(prepared - issued, 0) });
      expect(total(a, b)).toBe(total(b, a));
      expect(total(a, b)).toBeGreaterThanOrEqual(Math.max(a, b));
      expect(total(a, b)).toBeLessThanOrEqual(a + b);
    }),
    { seed: 6 },
  );
});
