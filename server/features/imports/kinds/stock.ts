import { partKey } from '@workshop/core/parts/barcode';
import { saveStockItems } from '../../stock/write';
import { quantity } from '../cells/numbers';
import { reference, serialNumber, text } from '../cells/words';
import { Problem, type Fields, type Kind, type Row } from '../kind';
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
} satisfies Fields;

type Item = Parameters<typeof saveStockItems>[1][number];

export const stock: Kind<typeof fields, Row<typeof fields>> = {
  fields,
  batchRows: 500,
  sortBy: 'partNumber',
  begin: () => ({
    identify(values) {
      const key = partKey(values.partNumber);
      return key ? { key, values } : new Problem('partNumber', 'A part number needs a letter or a digit.');
    },
    async save(work, entries) {
      const found = await work.db
        .selectFrom('stockItems')
        .selectAll()
        .where('dealershipId', '=', work.dealership.id)
        .where(
          'partKey',
          'in',
          entries.map(({ key }) => key),
        )
        .execute();
      const items = new Map(found.map((item) => [item.partKey, item]));
      const plans = entries.map(({ key, values, changed, incomplete }) => {
        const existing = items.get(key);
        if (!existing && incomplete) return incomplete;
        const {
          partNumber,
          description = '',
          onHand = 0,
          barcode,
        } = existing ? { ...existing, ...changed } : values;
        return { existing, row: { partNumber, description, onHand, barcode: barcode ?? '' } };
      });
      return saveAll<Item>(plans, (rows, columns) => saveStockItems(work, rows, columns));
    },
  }),
};
