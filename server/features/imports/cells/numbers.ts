import { YEARS } from '@workshop/core/api/vehicles';
import { toMinor, type Minor } from '@workshop/core/quote/money';
import { CellError, plain, quoted, showing, type Cell, type CellContext, type CellReader } from './cell';

type Mark = '.' | ',';

const SPELLINGS: Record<Mark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}([, ']\d{3})+)(\.\d+)?$|^\d(\.\d+)?e[+-]?\d+$/,
  ',': /^(\d*|[1-9]\d{0,2}([. ']\d{3})+)(,\d+)?$|^\d(,\d+)?e[+-]?\d+$/,
};

function valueWith(mark: Mark, digits: string): number | null {
  if (!/^[.,]?\d/.test(digits) || !SPELLINGS[mark].test(digits)) return null;
  return Number(digits.replace(mark === '.' ? /[, ']/g : /[. ']/g, '').replace(',', '.'));
}

/** The decimal mark that a value proves, as `1,5` does and `1,500` does not. */
export function decimalMarkOf(text: string): Mark | null {
  if (!/[.,]/.test(text)) return null;
  const digits = /[\d.,]*\d/.exec(text)?.[0] ?? '';
  const [point, comma] = [valueWith('.', digits), valueWith(',', digits)];
  if ((point === null) === (comma === null)) return null;
  return point === null ? ',' : '.';
}

interface NumberRules {
  /** Completes "is not …". */
  expected: string;
  /** Text around the number that changes nothing. */
  units?: RegExp;
  /** Which reading of `1,500` or `1.500` is the only sensible one in this column, if either is. */
  threeDigitsAre?: 'thousands' | 'decimals';
  min?: number;
  max: number;
}

function parse(cell: string, rules: NumberRules, { decimalMark }: CellContext): number {
  if (/^\d+$/.test(cell)) return Number(cell);
  const signed = plain(cell)
    .replace(rules.units ?? '', '')
    .trim();
  const digits = signed.replace(/^\((.*)\)$|^[-−–+] ?(.*)$|^(.*)-$/, '$1$2$3');
  const sign = digits === signed || signed.startsWith('+') ? 1 : -1;
  const [point, comma] = [valueWith('.', digits), valueWith(',', digits)];
  if (point === null || comma === null || point === comma) {
    const value = point ?? comma;
    if (value === null) throw new CellError(`${quoted(cell)} is not ${rules.expected}.`);
    return sign * value;
  }
  const [small, large] = [Math.min(point, comma), Math.max(point, comma)];
  if (rules.threeDigitsAre) return sign * (rules.threeDigitsAre === 'thousands' ? large : small);
  if (decimalMark) return sign * (decimalMark === '.' ? point : comma);
  throw new CellError(
    `${quoted(cell)} could mean ${large} or ${small}. Write it without a thousands separator, or with two decimals.`,
  );
}

export function readNumber(cell: Cell, rules: NumberRules, context: CellContext): number {
  const value = typeof cell === 'number' ? cell : parse(cell, rules, context);
  const { min = 0, max } = rules;
  if (value < min) {
    throw new CellError(`${quoted(cell)} ${min === 0 ? 'cannot be negative' : `is less than ${min}`}.`);
  }
  if (value > max)
    throw new CellError(`${quoted(cell)} is more than the limit of ${max.toLocaleString('en-GB')}.`);
  return value || 0;
}

const wholeNumber =
  (rules: NumberRules): CellReader<number> =>
  (cell, context) => {
    const value = readNumber(cell, { ...rules, threeDigitsAre: 'thousands' }, context);
    if (!Number.isInteger(value)) throw new CellError(`${quoted(cell)} is not ${rules.expected}.`);
    return value;
  };

export const year = wholeNumber({ expected: 'a year, such as 2019', ...YEARS });

/** A DMS shows negative stock when parts were issued before they were booked in. */
export const quantity = showing('decimalMark', (cell, context) =>
  readNumber(
    cell,
    {
      expected: 'a quantity, such as 12 or 4.5',
      units: /(each|ea|pcs|litres?|ltrs?|l)$/,
      min: -1_000_000,
      max: 1_000_000,
    },
    context,
  ),
);

const SYMBOLS: Record<string, string> = { GBP: '£', EUR: '€' };

export const money = showing('decimalMark', (cell, context): Minor => {
  const symbol = SYMBOLS[context.currency] ?? '[$]';
  const rules = {
    expected: `an amount in ${context.currency}, such as 189.00`,
    units: new RegExp(`${symbol}|${context.currency}`, 'i'),
    max: 1_000_000,
  };
  // A workbook's formulas leave fractions of a penny, which it shows rounded half up.
  return toMinor((readNumber(cell, rules, context) + 1e-7).toFixed(2));
});
