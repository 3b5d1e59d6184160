import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { bestTyre, packTyres, shortlistOf, tiers, unpackTyres } from './list';

const size = '205/55 R16';
const tyre = (brand, price, onHand, markings = '') => {
  return { size, tier: 'mid', brand, pattern: '', markings, price, onHand, labourMinutes: 18 };
};

test('the cheapest with enough stock is offered, then one that is not counted, then the cheapest', () => {
  const list = [tyre('Dear', 140, 4), tyre('Few', 110, 2), tyre('None', 100, 0)];
  const best = (tyres, needed) => bestTyre(tyres, { size, markings: '' }, 'mid', needed).brand;
  expect([best(list, 2), best(list, 4), best(list.slice(1), 4)]).toEqual(['Few', 'Dear', 'None']);
  expect(best([...list.slice(1), tyre('Uncounted', 150, null)], 4)).toBe('Uncounted');
});

test('a tyre rated below the car’s own is never offered', () => {
  const list = [tyre('Light', 90, 4, '87W'), tyre('Slow', 95, 4, '94H'), tyre('Right', 120, 0, '94W XL')];
  const best = (markings) => bestTyre(list, { size, markings }, 'mid', 2)?.brand;
  expect(['', '91T', '91V', '91V RFT'].map(best)).toEqual(['Light', 'Slow', 'Right', undefined]);
});

test('a phone’s shortlist gives the same tyre as the whole list', () => {
  const markings = fc.constantFrom('', '91H', '91V', '94T XL', '94W', '91V RFT');
  const listed = fc.tuple(fc.constantFrom(...tiers), fc.nat(5), fc.option(fc.nat(6)), markings);
  fc.assert(
    fc.property(
      fc.array(listed, { size: 'medium' }),
      markings,
      fc.integer({ min: 1, max: 4 }),
      (rows, own, needed) => {
        const list = rows.map(([tier, ...rest], at) => ({ ...tyre(`Brand ${at}`, ...rest), tier }));
        const best = (tyres) => tiers.map((tier) => bestTyre(tyres, { size, markings: own }, tier, needed));
        expect(best(unpackTyres(size, packTyres(shortlistOf(list))))).toEqual(best(list));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
