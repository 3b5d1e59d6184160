import { expect, test } from 'vitest';
import { aLine, anItem } from '../testing/vhc';
import { choiceLeftAlone, offeredAlready, takesChoice } from './offering';

const wheel = (id, lines, rest) =>
  anItem({
    id,
    quoteLines: Object.entries(lines).map(([workKey, offeredAs]) =>
      aLine({ id: `${id} ${workKey}`, workKey, offeredAs, ...rest }),
    ),
  });
const nearside = wheel('nearside', { mid: 'choice', premium: 'choice', alignment: 'extra' });

test.each([
  [{ mid: 'needed' }, 'premium', { offeredAs: 'choice', alternativeTo: 'offside mid' }],
  [{ alignment: 'needed', mid: 'needed' }, 'premium', { offeredAs: 'choice', alternativeTo: 'offside mid' }],
  [{ mid: 'choice', premium: 'choice' }, 'alignment', { offeredAs: 'extra' }],
  [{ alignment: 'needed' }, 'mid', undefined],
  [{ puncture: 'needed' }, 'mid', undefined],
  [{}, 'alignment', undefined],
])('beside %j, %s follows the other wheel as %j', (lines, work, place) => {
  const offside = wheel('offside', lines);
  expect(offeredAlready([nearside, offside], offside, work)).toEqual(place);
});

test('a choice needs open work to be chosen against', () => {
  expect(takesChoice(nearside)).toBe(true);
  expect(takesChoice(wheel('a', { alignment: 'extra' }))).toBe(false);
  expect(takesChoice(wheel('a', { mid: 'needed' }, { decision: 'approved' }))).toBe(false);
});

test('the last of two choices is left alone, but not one of three', () => {
  const [mid, premium, alignment] = nearside.quoteLines;
  expect([mid, alignment].map((line) => choiceLeftAlone(nearside, line))).toEqual([premium, undefined]);
  const three = wheel('a', { budget: 'choice', mid: 'choice', premium: 'choice' });
  expect(choiceLeftAlone(three, three.quoteLines[0])).toBeUndefined();
});
