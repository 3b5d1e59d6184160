import { Refusal } from '@workshop/core/api/answer';
import { readingsOf } from '@workshop/core/barcode';
import type { FastifyInstance } from 'fastify';
import { implement, implementBare } from '../../platform/http/implement';
import { createStockSearch } from './search-index';

const MOST_RESULTS = 30;
const MOST_READINGS = 8;

export const partNotFound = () => new Refusal(404, 'part_not_found', 'Part not found');

export function stockRoutes(app: FastifyInstance) {
  implement(app, 'findStockItem', async ({ db, dealership }, { query }) => {
    const ours = db.selectFrom('stockItems').selectAll().where('dealershipId', '=', dealership.id);
    for (const { by, key } of readingsOf(query.barcode).slice(0, MOST_READINGS)) {
      const item = await ours
        .where(by === 'barcode' ? 'barcodeKey' : 'partKey', '=', key)
        .limit(1)
        .executeTakeFirst();
      if (item) return item;
    }
    throw partNotFound();
  });

  const { db } = app.services;
  const search = createStockSearch(db);
  implementBare(app, 'searchStock', async ({ query, http }) => {
    const dealershipId = http.caller.dealership.id;
    const keys = await search(dealershipId, query.q, MOST_RESULTS);
    if (keys.length === 0) return [];
    const items = await db
      .selectFrom('stockItems')
      .selectAll()
      .where('dealershipId', '=', dealershipId)
      .where('partKey', 'in', keys)
      .execute();
    return items.sort((a, b) => keys.indexOf(a.partKey) - keys.indexOf(b.partKey));
  });
}
