import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readNumber, waysToSay } from './spoken-number';

test.each([
  ['one oh four two', '1042'],
  ['ten forty two', '1042'],
  ['one thousand and forty two', '1042'],
  ['a thousand and five', '1005'],
  ['ten oh five', '1005'],
  ['one double oh five', '1005'],
  ['treble seven one', '7771'],
  ['twelve hundred', '1200'],
  ['twelve hundred and five', '1205'],
  ['twenty four seventeen', '2417'],
  ['twenty oh four', '2004'],
  ['twenty thousand four hundred and seventeen', '20417'],
  ['one hundred and two thousand and nine', '102009'],
  ['10 42', '1042'],
])('"%s" is %s', (words, digits) => {
  expect(readNumber(words.split(' '))).toBe(digits);
});

test.each(['', 'ten mil', 'double', 'double twenty', 'one hundred one two three', 'constructor'])(
  '"%s" is not a number',
  (words) => expect(readNumber(words.split(' '))).toBeUndefined(),
);

test('the ways to say 1042 include the three that people use', () => {
  expect(waysToSay('1042')).toEqual(
    expect.arrayContaining(['one zero four two', 'ten forty two', 'one thousand and forty two']),
  );
});

test('a way that would be heard as another number is left out', () => {
  expect(waysToSay('2041')).not.toContain('twenty four one');
});

test('any job number can be said digit by digit and in full', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1001, max: 999_999 }), (number) => {
      const ways = waysToSay(String(number));
      expect(ways[0].split(' ')).toHaveLength(String(number).length);
      expect(ways.some((way) => way.includes('thousand'))).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});
