import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyDifference, differenceBetween } from './difference';

test('a difference turns any text into any other', () => {
  const text = fc.array(fc.constantFrom('},{', '}', ',', '{', 'a', 'b', '界')).map((parts) => parts.join(''));
  fc.assert(
    fc.property(text, text, (before, after) => {
      expect(applyDifference(before, differenceBetween(before, after))).toBe(after);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('only the changed record of a long list is sent', () => {
  const list = Array.from({ length: 1000 }, (_, id) => ({ id }));
  const after = list.toSpliced(500, 1, { id: 'new' });
  expect(differenceBetween(JSON.stringify(list), JSON.stringify(after))).toEqual([
    [0, 500],
    '"id":"new"',
    [501, 499],
  ]);
});
