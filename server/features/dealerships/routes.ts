import { toMinorOrNull } from '@workshop/core/quote/money';
import type { FastifyInstance } from 'fastify';
import { toFlag, toJson } from '../../platform/database/columns';
import { toDealership } from '../../platform/accounts';
import { implement, implementBare } from '../../platform/http/implement';
import { checkCurrencyCanChange } from './currency';
import { checkRegion, listRegions } from './regions';

export function dealershipRoutes(app: FastifyInstance) {
  implement(app, 'changeDealership', async (work, { body }) => {
    const { pricesIncludeVat, labourRate, requireReview, vhcRequiredFor, workingHours, ...fields } =
      checkRegion(body);
    if (fields.currency && fields.currency !== work.dealership.currency) await checkCurrencyCanChange(work);
    const row = await work.db
      .updateTable('dealerships')
      .set((current) => ({
        ...fields,
        vhcRequiredFor: vhcRequiredFor && toJson(vhcRequiredFor),
        workingHours: workingHours && toJson(workingHours),
        pricesIncludeVat:
          pricesIncludeVat === undefined ? current.ref('pricesIncludeVat') : toFlag(pricesIncludeVat),
        labourRate: labourRate === undefined ? undefined : toMinorOrNull(labourRate),
        requireReview: requireReview === undefined ? undefined : toFlag(requireReview),
      }))
      .where('id', '=', work.dealership.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    work.changed('settings');
    // The menu's prices are shown with VAT.
    work.changed('menu');
    return toDealership(row);
  });

  let regions: ReturnType<typeof listRegions> | undefined;
  implementBare(app, 'listRegions', async () => (regions ??= listRegions()));
}
