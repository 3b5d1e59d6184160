import { randomUUID } from 'node:crypto';
import type { StockItem } from '@workshop/core/api/parts';
import { barcodeKey, bareKey, partKey } from '@workshop/core/parts/barcode';
import { writeInstallationValue } from '../../platform/installation';
import type { Work } from '../../platform/work';

export const stockVersionName = (dealershipId: string) => `stock ${dealershipId}`;

type Field = 'partNumber' | 'barcode' | 'description' | 'onHand';

/**
 * Adds stock items, matched by `partKey`, which must differ between them. Those that exist already take only
 * `fields`, so leaving out `onHand` cannot undo an issue.
 */
export async function saveStockItems(
  work: Work,
  items: Pick<StockItem, Field>[],
  fields: readonly Field[] = ['partNumber', 'barcode', 'description', 'onHand'],
) {
  if (items.length === 0) return;
  const { db, dealership } = work;
  const columns = [
    ...fields,
    ...(fields.includes('barcode') ? (['barcodeKey'] as const) : []),
    'partKey' as const,
  ];
  await db
    .insertInto('stockItems')
    .values(
      items.map(({ partNumber, barcode, description, onHand }) => {
        const key = partKey(partNumber);
        return {
          partNumber,
          barcode,
          description,
          onHand,
          dealershipId: dealership.id,
          partKey: key,
          bareKey: key.includes('.') ? bareKey(key) : null,
          barcodeKey: barcodeKey(barcode),
        };
      }),
    )
    .onConflict((existing) =>
      existing
        .columns(['dealershipId', 'partKey'])
        .doUpdateSet((row) =>
          Object.fromEntries(columns.map((column) => [column, row.ref(`excluded.${column}`)])),
        ),
    )
    .execute();
  // Every server keeps a search index, and builds it again when it finds this changed.
  await writeInstallationValue(db, stockVersionName(dealership.id), randomUUID());
  work.changed('stock');
}
