import { CellError, plain, quoted, showing, type Cell, type CellContext } from './cell';
import { readNumber } from './numbers';

const MAX_HOURS = 200;
const HOURS = '(?:hours?|hrs?|h)\\.?';
const MINUTES = '(?:minutes?|mins?|m)\\.?';
const hoursAndMinutes = new RegExp(`^(\\d+) ?(?::|${HOURS}) ?([0-5]?\\d)(?::00)? ?(?:${MINUTES}|${HOURS})?$`);
const inHours = new RegExp(`${HOURS}$`);
const inMinutes = new RegExp(`${MINUTES}$`);

/** Whole minutes. A unit in the cell wins over the column's. */
function readDuration(cell: Cell, columnUnit: 'hours' | 'minutes', context: CellContext): number {
  const text = plain(cell);
  const [, whole, part] = hoursAndMinutes.exec(text) ?? [];
  if (whole !== undefined) {
    if (Number(whole) >= MAX_HOURS) throw new CellError(`${quoted(cell)} must be under ${MAX_HOURS} hours.`);
    if (columnUnit === 'minutes' && /^\d\d+:\d\d$/.test(text) && Number(whole) > 9) {
      throw new CellError(
        `${quoted(cell)} could be hours or minutes. Write the number of minutes, such as 90.`,
      );
    }
    return Number(whole) * 60 + Number(part);
  }
  if (inHours.test(text) || (columnUnit === 'hours' && !inMinutes.test(text))) {
    const expected = 'a time in hours, such as 1.5 or 1:30';
    const rules = { expected, units: inHours, threeDigitsAre: 'decimals', max: MAX_HOURS } as const;
    return Math.round(readNumber(cell, rules, context) * 60);
  }
  const rules = { expected: 'a number of minutes, such as 90', units: inMinutes, max: MAX_HOURS * 60 };
  const value = readNumber(cell, rules, context);
  if (!Number.isInteger(value) && value < 10) {
    throw new CellError(`${quoted(cell)} looks like hours, but this column holds minutes.`);
  }
  return Math.round(value);
}

export const hours = showing('decimalMark', (cell, context) => readDuration(cell, 'hours', context));
export const minutes = showing('decimalMark', (cell, context) => readDuration(cell, 'minutes', context));
