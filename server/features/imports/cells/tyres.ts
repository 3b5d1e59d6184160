import type { Tier } from '@workshop/core/tyres/list';
import { readSidewall, SIZE_EXAMPLE, writeSidewall } from '@workshop/core/tyres/size';
import { CellError, plain, quoted, showing, type CellReader } from './cell';
import { money, quantity } from './numbers';
import { serialNumber } from './words';

export const sidewall: CellReader<string> = (cell, context) => {
  // A spreadsheet takes 2055516 for a number, and may write it as 2,055,516.00.
  const read = readSidewall(String(cell)) ?? readSidewall(serialNumber(60)(cell, context));
  if (!read) throw new CellError(`${quoted(cell)} is not a tyre size, such as ${SIZE_EXAMPLE}.`);
  return writeSidewall(read);
};

const marking =
  (form: RegExp, name: string): CellReader<string> =>
  (cell, context) => {
    const read = serialNumber(20)(cell, context)
      .toUpperCase()
      .replace(/[\s()]/g, '');
    if (!form.test(read)) throw new CellError(`${quoted(cell)} is not ${name}.`);
    return read;
  };

export const loadIndex = marking(
  /^([6-9]|1[0-3])\d(\/\d{2,3})?[HJ-NP-WY]?$/,
  'a load index, such as 91 or 91V',
);
export const speedRating = marking(/^[HJ-NP-WY]$/, 'a speed rating, such as V');

const TIER_NAMES: [Tier, RegExp][] = [
  ['budget', /^(budget|economy|value)$/],
  ['mid', /^(mid|middle|medium)(\W?(range|market))?$/],
  ['premium', /^premium$/],
];

export const tier: CellReader<Tier> = (cell) => {
  const [found] = TIER_NAMES.find(([, names]) => names.test(plain(cell))) ?? [];
  if (!found) throw new CellError(`${quoted(cell)} is not budget, mid or premium.`);
  return found;
};

/** Lists show a tyre that has no price yet as 0, which would otherwise be offered first, and free. */
export const tyrePrice = showing('decimalMark', (cell, context) => {
  const price = money(cell, context);
  if (price === 0) throw new CellError('A tyre needs a price above 0.');
  return price;
});

/** Wholesalers write `20+` or `>20`. Stock that has gone below nothing is none. */
export const tyreCount = showing('decimalMark', (cell, context) => {
  const count = quantity(typeof cell === 'number' ? cell : cell.replace(/^> ?|(?<=\d) ?\+$/, ''), context);
  if (!Number.isInteger(count)) throw new CellError(`${quoted(cell)} is not a whole number of tyres.`);
  return Math.max(count, 0);
});
