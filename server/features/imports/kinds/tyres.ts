import { hash } from 'node:crypto';
import { formatMoney } from '@workshop/core/quote/money';
import { ratingOf, readSidewall, SIZE_EXAMPLE } from '@workshop/core/tyres/size';
import { toFlag } from '../../../platform/database/columns';
import { refreshShortlists } from '../../tyres/list';
import { plain, type CellContext } from '../cells/cell';
import { loadIndex, sidewall, speedRating, tier, tyreCount, tyrePrice } from '../cells/tyres';
import { text, yesOrNo } from '../cells/words';
import { Problem, type Fields, type Kind, type Row } from '../kind';
import { into, onlyChanged, saveAll } from './bulk';
import { hoursField, minutesField } from './common-fields';

const fields = {
  size: {
    label: 'Size',
    read: sidewall,
    headings: ['Tyre Size', 'Tire Size', 'Full Size', 'Dimension'],
    example: SIZE_EXAMPLE,
    identifies: true,
  },
  load: {
    label: 'Load index',
    read: loadIndex,
    headings: ['Load Rating', 'Load Speed', 'LI'],
    example: '91',
    strict: true,
  },
  speed: {
    label: 'Speed rating',
    read: speedRating,
    headings: ['Speed Index', 'Speed Symbol', 'SI'],
    example: 'V',
    strict: true,
  },
  runFlat: { label: 'Run-flat', read: yesOrNo, headings: ['RFT'], example: 'no', strict: true },
  brand: {
    label: 'Brand',
    read: text(60),
    headings: ['Tyre Brand', 'Brand Name', 'Manufacturer', 'Make'],
    example: 'Hankook',
    identifies: true,
  },
  pattern: {
    label: 'Pattern',
    read: text(60),
    headings: ['Tread Pattern', 'Pattern Name', 'Model', 'Tread'],
    example: 'Ventus Prime 4',
    strict: true,
  },
  tier: {
    label: 'Tier',
    read: tier,
    headings: ['Grade', 'Price Band', 'Band', 'Segment', 'Category', 'Quality', 'Range'],
    example: 'mid',
    identifies: true,
  },
  price: {
    label: 'Price',
    read: tyrePrice,
    headings: [
      'Fitted Price',
      'Price Fitted',
      'Fully Fitted Price',
      'Retail Price',
      'Selling Price',
      'Retail',
    ],
    example: '118.50',
    required: true,
    describe: (price: number, { currency }: CellContext) => formatMoney(price, currency),
  },
  onHand: {
    label: 'On hand',
    read: tyreCount,
    headings: ['Qty On Hand', 'Stock On Hand', 'Stock Qty', 'In Stock', 'Stock', 'QOH', 'Quantity', 'Qty'],
    example: '4',
    strict: true,
  },
  labourMinutes: {
    ...minutesField,
    label: 'Labour minutes',
    headings: ['Labour Mins', 'Labor Minutes', 'Fitting Minutes', 'Fitting Mins', 'Minutes', 'Mins'],
    example: '18',
    strict: true,
  },
  labourHours: {
    ...hoursField,
    label: 'Labour hours',
    headings: ['Labour Hrs', 'Labor Hours', 'Fitting Hours', 'Hours', 'Hrs'],
    example: '0.3',
    insteadOf: 'labourMinutes',
  },
  active: { label: 'Active', read: yesOrNo, headings: ['Enabled', 'In Use'], example: 'yes', strict: true },
} satisfies Fields;

type Values = Row<typeof fields>;
type Identity = Pick<Values, 'size' | 'brand' | 'pattern' | 'tier'>;

/** The size with the markings that have columns of their own, unless its cell gives them too. */
function wholeSize({ size, load, speed, runFlat }: Values): string {
  const read = readSidewall(size) ?? { size, markings: '' };
  const given = ratingOf(read.markings);
  const rating = load && !given.load && `${load}${/\d$/.test(load) ? (speed ?? '') : ''}`;
  return [read.size, rating, read.markings, runFlat && !given.runFlat && 'RFT'].filter(Boolean).join(' ');
}

/** A pattern may move to another grade. With no pattern, the grade is all that tells a brand's tyres apart. */
const keyOf = ({ size, brand, pattern, tier }: Identity) =>
  JSON.stringify([size, plain(brand), pattern ? plain(pattern) : tier]);

export const tyreId = (dealershipId: string, tyre: Identity) =>
  hash('sha1', dealershipId + keyOf(tyre)).slice(0, 32);

export const tyres: Kind<typeof fields, Values> = {
  fields,
  batchRows: 250,
  sortBy: 'size',
  begin({ dealership }) {
    let toldOfNoTime = false;
    return {
      identify(row) {
        const values = { ...row, size: wholeSize(row) };
        return { key: keyOf(values), values };
      },
      save: onlyChanged(async (work, entries) => {
        const ids = entries.map(({ values }) => tyreId(dealership.id, values));
        const found = await work.db.selectFrom('tyres').selectAll().where('id', 'in', ids).execute();
        const stored = new Map(found.map((tyre) => [tyre.id, tyre]));
        const plans = entries.map(({ values, note }) => {
          const { brand, pattern, tier, price, onHand = null, labourMinutes, active } = values;
          const [id, fitment] = [tyreId(dealership.id, values), readSidewall(values.size)];
          if (!fitment) return new Problem('size', 'Size is missing.');
          if (price === undefined) return new Problem('price', 'Price is missing.');
          if (typeof labourMinutes !== 'number' && !toldOfNoTime) {
            note?.('labourMinutes', 'A tyre with no labour time, such as this one, adds no time to the job.');
            toldOfNoTime = true;
          }
          const row = {
            ...{ id, dealershipId: dealership.id, ...fitment, brand, tier, price, onHand },
            pattern: pattern ?? '',
            labourMinutes: labourMinutes ?? 0,
            active: toFlag(active ?? true),
          };
          return { existing: stored.get(id), row };
        });
        const outcomes = await saveAll(plans, into(work, 'tyres', ['id']));
        await refreshShortlists(
          work,
          plans.flatMap((plan) => (plan instanceof Problem ? [] : plan.row.size)),
        );
        return outcomes;
      }),
    };
  },
};
