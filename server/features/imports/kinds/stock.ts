import { partKey } from '@workshop/core/parts/barcode';
import { roundQuantity } from '@workshop/core/parts/quantity';
import type { Work } from '../../../platform/work';
import { issuedUnknownToDms } from '../../parts/unreported-issues';
import { saveStockItems } from '../../stock/write';
import { moment } from '../cells/dates';
import { quantity } from '../cells/numbers';
import { reference, serialNumber, text } from '../cells/words';
import { Problem, type Entry, type Fields, type Kind, type Part, type Row } from '../kind';
import { saveAll } from './bulk';

const fields = {
  partNumber: {
    label: 'Part number',
    read: reference(60),
    headings: ['Part Code', 'Stock Code', 'Product Code', 'Item No', 'Item Code', 'SKU', 'Part'],
    example: '1K0 698 151 A',
    identifies: true,
  },
  description: {
    label: 'Description',
    read: text(200),
    headings: ['Part Description', 'Desc', 'Part Name', 'Name'],
    example: 'Front brake pad set',
    required: true,
  },
  onHand: {
    label: 'On hand',
    read: quantity,
    headings: [
      'Qty On Hand',
      'Quantity On Hand',
      'Stock On Hand',
      'Stock Qty',
      'In Stock',
      'Stock Level',
      'QOH',
      'SOH',
      'Quantity',
      'Qty',
      'Stock',
    ],
    example: '12',
    required: true,
  },
  barcode: {
    label: 'Barcode',
    read: serialNumber(100),
    headings: ['EAN', 'EAN13', 'UPC', 'GTIN'],
    example: '5012345678900',
  },
  bin: {
    label: 'Bin',
    read: text(100),
    headings: ['Bin Location', 'Bin No', 'Bin Loc', 'Location', 'Stock Location', 'Shelf', 'Store'],
    example: 'A12',
  },
  countedAt: {
    label: 'Counted at',
    read: moment,
    headings: ['As At', 'As Of', 'Stock Date', 'Exported At'],
    example: '03/02/2027 07:30',
  },
} satisfies Fields;

type Item = Parameters<typeof saveStockItems>[1][number];

type Values = Row<typeof fields>;

/** A part has a row for each bin that holds it. */
function addBins(rows: [Part<Values>, ...Part<Values>[]]): Values {
  const counts = new Map<string, number>();
  for (const {
    values: { bin, onHand },
    note,
  } of rows) {
    if (onHand === undefined) {
      note('onHand', "This is blank, so the row adds nothing to the part's other rows.");
      continue;
    }
    const count = `${bin ?? ''} ${onHand}`;
    if (onHand !== 0 && counts.has(count)) {
      note('onHand', 'This repeats an earlier row and names no other bin, so it was counted once.');
    }
    counts.set(count, onHand);
  }
  const given = rows.map(({ values }) => values);
  const first = <Name extends keyof Values>(name: Name) =>
    (given.find((row) => row[name]) ?? rows[0].values)[name];
  return {
    partNumber: first('partNumber'),
    description: first('description'),
    barcode: first('barcode'),
    onHand:
      counts.size > 0 ? roundQuantity([...counts.values()].reduce((sum, count) => sum + count)) : undefined,
    countedAt: Math.min(...given.map(({ countedAt }) => countedAt ?? 0)) || undefined,
  };
}

/**
 * A figure that the DMS repeats stands over each issue that it can know of, so only the others come off it. It never
 * lowers the stock, since an earlier change of figure may have allowed for them already.
 */
async function repeatedFigures(work: Work, entries: Entry<Values>[], items: Map<string, Item>) {
  const repeats = entries.flatMap(({ key, stated: { onHand, countedAt }, changed }) => {
    const stored = items.get(key)?.onHand ?? Infinity;
    return onHand !== undefined && changed.onHand === undefined && stored < onHand
      ? { partKey: key, countedAt, onHand, stored }
      : [];
  });
  const issued = await issuedUnknownToDms(work, repeats);
  return new Map(
    repeats.map(({ partKey, onHand, stored }) => [
      partKey,
      Math.max(stored, roundQuantity(onHand - (issued.get(partKey) ?? 0))),
    ]),
  );
}

export const stock: Kind<typeof fields, Values> = {
  fields,
  batchRows: 500,
  sortBy: 'partNumber',
  begin: (_, { stale }) => ({
    identify(values) {
      const key = partKey(values.partNumber);
      return key ? { key, values } : new Problem('partNumber', 'A part number needs a letter or a digit.');
    },
    merging: { by: ['partNumber'], merge: addBins },
    async save(work, entries) {
      const found = await work.db
        .selectFrom('stockItems')
        .select(['partKey', 'partNumber', 'description', 'onHand', 'barcode'])
        .where('dealershipId', '=', work.dealership.id)
        .where(
          'partKey',
          'in',
          entries.map(({ key }) => key),
        )
        .forNoKeyUpdate()
        .execute();
      const items = new Map(found.map((item) => [item.partKey, item]));
      const repeated = await repeatedFigures(work, stale ? [] : entries, items);
      const plans = entries.map(({ key, values, changed, incomplete }) => {
        const existing = items.get(key);
        if (!existing && incomplete) return incomplete;
        const {
          partNumber,
          description = '',
          onHand = 0,
          barcode,
        } = existing ? { ...existing, ...changed } : values;
        return {
          existing,
          row: { partNumber, description, onHand: repeated.get(key) ?? onHand, barcode: barcode ?? '' },
        };
      });
      return saveAll<Item>(plans, (rows, columns) => saveStockItems(work, rows, columns));
    },
  }),
};
