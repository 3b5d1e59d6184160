import { MOST_STOCK_MATCHES } from '@workshop/core/api/parts';
import { Refusal } from '@workshop/core/api/answer';
import { bareKey, bestFirst, partKey, readingsOf, type Reading } from '@workshop/core/parts/barcode';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../../platform/database/open';
import { implement, implementBare } from '../../platform/http/implement';
import { createStockSearch } from './search-index';

const MOST_READINGS = 8;

export const partNotFound = () => new Refusal(404, 'part_not_found', 'Part not found');

const stockOf = (db: Database, dealershipId: string) =>
  db.selectFrom('stockItems').selectAll().where('dealershipId', '=', dealershipId);

function itemsFitting(db: Database, dealershipId: string, { by, key }: Reading) {
  const stock = stockOf(db, dealershipId);
  if (by === 'barcode') return stock.where('barcodeKey', '=', key).execute();
  return stock
    .where('partKey', '=', bareKey(key))
    .unionAll(stock.where('bareKey', '=', bareKey(key)))
    .execute();
}

async function findByCode(db: Database, dealershipId: string, code: string) {
  for (const reading of readingsOf(code).slice(0, MOST_READINGS)) {
    const items = await itemsFitting(db, dealershipId, reading);
    if (items.length > 0) return bestFirst(reading, items).slice(0, MOST_STOCK_MATCHES);
  }
  return [];
}

export function stockRoutes(app: FastifyInstance) {
  implement(app, 'findStockItem', async ({ db, dealership }, { query }) => {
    const [item] = await findByCode(db, dealership.id, query.barcode);
    if (!item) throw partNotFound();
    return item;
  });

  implement(app, 'matchStockItems', ({ db, dealership }, { query }) =>
    findByCode(db, dealership.id, query.barcode),
  );

  const { db } = app.services;
  const search = createStockSearch(db);
  implementBare(app, 'searchStock', async ({ query, http }) => {
    const dealershipId = http.caller.dealership.id;
    // A desk scanner types into the search box.
    const scanned = await findByCode(db, dealershipId, query.q);
    const found = await search(dealershipId, query.q, MOST_STOCK_MATCHES);
    const asTyped = found.filter((key) => key.startsWith(partKey(query.q)));
    const keys = [...new Set([...scanned.map((item) => item.partKey), ...asTyped, ...found])].slice(
      0,
      MOST_STOCK_MATCHES,
    );
    if (keys.length === 0) return [];
    const items = await stockOf(db, dealershipId).where('partKey', 'in', keys).execute();
    return items.sort((a, b) => keys.indexOf(a.partKey) - keys.indexOf(b.partKey));
  });
}
