import { formatMoney, type Minor } from '@workshop/core/quote/money';
import type { Tables } from '../../../platform/tables';
import { plain, showing, type CellContext } from '../cells/cell';
import { money } from '../cells/numbers';
import { Problem, type Entry, type Fields, type Row } from '../kind';

const ON_REQUEST = /^[£€$]? ?(p\.?o\.?[ar]\.?|tb[ac]|ask|call|(price )?on (application|request))$/;
/** The accounting format shows nothing as `£ -`. */
const DASH = /^[£€$]? ?[-–—]+$/;

type Price = Minor | 'on request' | 'none';

const priceField = {
  read: showing('decimalMark', (cell, context): Price => {
    if (ON_REQUEST.test(plain(cell))) return 'on request';
    return DASH.test(plain(cell)) ? 'none' : money(cell, context);
  }),
  describe: (price: Price, { currency }: CellContext) =>
    typeof price === 'number' ? formatMoney(price, currency) : price,
};

export const priceFields = {
  partsPrice: {
    ...priceField,
    label: 'Parts price',
    headings: ['Parts £', 'Part Price', 'Parts Total', 'Parts Value', 'Parts'],
    example: '93.00',
    required: true,
    unless: 'price',
  },
  labourPrice: {
    ...priceField,
    label: 'Labour price',
    headings: ['Labour £', 'Labor Price', 'Labour Total', 'Labour Value', 'Labour Charge'],
    example: '96.00',
    required: true,
    unless: 'price',
  },
  price: {
    ...priceField,
    label: 'Price',
    headings: [
      'Total Price',
      'Menu Price',
      'Fixed Price',
      'Fitted Price',
      'Retail Price',
      'Selling Price',
      'Total',
    ],
    example: '189.00',
    strict: true,
  },
} satisfies Fields;

export type Prices = Row<typeof priceFields>;
type Pricing = Pick<Tables['menuItems'], 'partsPrice' | 'labourPrice' | 'priceOnRequest'>;

const pricesIn = ({ partsPrice, labourPrice, price }: Prices) =>
  [partsPrice, labourPrice, price].filter((each) => each !== undefined && each !== null);
const amount = (price: Price | null | undefined) =>
  price === 'none' ? 0 : typeof price === 'number' ? price : undefined;

/** With nothing to go by, a total counts as parts, so that approved work is never left without its parts request. */
function splitTotal(total: Minor, stated: Prices, existing: Pricing | undefined): Pricing | Problem {
  const [parts, labour] = [amount(stated.partsPrice), amount(stated.labourPrice)];
  if ((parts ?? labour ?? 0) > total)
    return new Problem('price', 'The price is less than the parts or labour in it.');
  const labourOnly = existing?.partsPrice === 0 && existing.labourPrice > 0;
  const asBefore = labourOnly ? total : Math.min(existing?.labourPrice ?? 0, total);
  const labourPrice = labour ?? (parts === undefined ? asBefore : total - parts);
  return { partsPrice: total - labourPrice, labourPrice, priceOnRequest: 0 };
}

/** An item's prices after a row, which may give parts and labour, a total, or a total and one of the two. */
export function pricingFor(
  { stated, values, changed, note }: Entry<Prices>,
  existing: Pricing | undefined,
): Pricing | Problem {
  const [parts, labour, total] = [stated.partsPrice, stated.labourPrice, stated.price].map(amount);
  if (
    existing?.partsPrice &&
    labour !== undefined &&
    total === undefined &&
    stated.partsPrice === undefined &&
    changed.labourPrice
  ) {
    note?.('partsPrice', 'No parts price is given, so the item keeps the one that it has. Write 0 for none.');
  }
  if (existing && pricesIn(changed).length === 0) return existing;

  const itemised = parts !== undefined && labour !== undefined;
  if (pricesIn(itemised || total !== undefined ? stated : values).includes('on request')) {
    return {
      partsPrice: existing?.partsPrice ?? 0,
      labourPrice: existing?.labourPrice ?? 0,
      priceOnRequest: 1,
    };
  }
  if (pricesIn(values).every((price) => price === 'none')) {
    return new Problem(
      stated.price === undefined ? 'labourPrice' : 'price',
      'The price is missing. Write POA if there is no set price, or 0 if the work is free.',
    );
  }
  if (!itemised && total !== undefined) return splitTotal(total, stated, existing);
  if (itemised && total && total !== parts + labour)
    note?.('price', 'This is not parts plus labour, which were used instead.');

  // An item that had no set price has no edit to protect, and its stored prices mean nothing.
  const kept = existing?.priceOnRequest ? undefined : existing;
  const fresh = kept ? changed : values;
  const labourPrice = amount(fresh.labourPrice) ?? kept?.labourPrice;
  if (labourPrice === undefined)
    return new Problem('labourPrice', 'Labour price is missing. Write 0 for none.');
  return { partsPrice: amount(fresh.partsPrice) ?? kept?.partsPrice ?? 0, labourPrice, priceOnRequest: 0 };
}
