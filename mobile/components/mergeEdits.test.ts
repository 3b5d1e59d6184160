import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changedFields } from './changedFields';
import { mergeFields, mergeRows } from './mergeEdits';

/** "a b2" is a row a as it was opened, and a row b that was changed to 2. */
const rows = (words) => words.split(' ').map(([id, value = '']) => ({ id, value }));
const merged = (opened, mine, theirs) => mergeRows({ opened, mine, theirs }, ({ id }) => id);

test('only what was typed otherwise is sent, with the fields that go together', () => {
  const form = { opened: { a: '1', b: '2', c: '3' }, typed: { a: '1', b: '5', c: '3' } };
  expect(changedFields(form, { a: 1, b: 5, c: 3 })).toEqual({ b: 5 });
  expect(changedFields(form, { a: 1, b: 5, c: 3 }, ['a', 'b'])).toEqual({ a: 1, b: 5 });
  expect(changedFields(form, { a: 1, b: 5, c: 3 }, ['a', 'c'])).toEqual({ b: 5 });
});

test('two people’s changes to one record both stand, however deep', () => {
  const opened = { label: 'Pads', gauge: { low: 3, high: 12 } };
  const mine = { label: 'Front pads', gauge: { low: 3, high: 15 } };
  const theirs = { label: 'Pads', gauge: { low: 2, high: 12 } };
  expect(mergeFields({ opened, mine, theirs })).toEqual({ label: 'Front pads', gauge: { low: 2, high: 15 } });
});

test.each([
  ['each adds a row', 'a x b c', 'a b c y', 'a x b c y'],
  ['each changes a row', 'a1 b c', 'a b2 c', 'a1 b2 c'],
  ['both change one row', 'a1 b c', 'a2 b c', 'a1 b c'],
  ['each removes a row', 'b c', 'a b', 'b'],
  ['I remove what they changed', 'a c', 'a b2 c', 'a b2 c'],
  ['they remove what I changed', 'a b1 c', 'a c', 'a b1 c'],
  ['I reorder and they add', 'c a b', 'a y b c', 'c a y b'],
  ['they reorder and I change', 'a1 b c', 'c b a', 'c b a1'],
])('lists merge when %s', (_, mine, theirs, expected) => {
  expect(merged(rows('a b c'), rows(mine), rows(theirs))).toEqual(rows(expected));
});

test('a list that only one person changed is theirs, and no merge has a row twice', () => {
  const row = fc.record({ id: fc.constantFrom(...'abcdef'), value: fc.constantFrom('', '1', '2') });
  const list = fc.uniqueArray(row, { selector: ({ id }) => id });
  fc.assert(
    fc.property(list, list, list, (opened, mine, theirs) => {
      expect(merged(opened, opened, theirs)).toEqual(theirs);
      expect(merged(opened, mine, opened)).toEqual(mine);
      const ids = merged(opened, mine, theirs).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 1 },
  );
});
