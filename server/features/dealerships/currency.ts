import { Refusal } from '@workshop/core/api/answer';
import type { Work } from '../../platform/work';

/** Amounts are stored without their currency, so another would change what customers were quoted and agreed to. */
export async function checkCurrencyCanChange({ db, dealership }: Work) {
  const used = await db
    .selectFrom('offers')
    .select('jobId')
    .where('dealershipId', '=', dealership.id)
    .unionAll(
      db
        .selectFrom('quoteLines')
        .innerJoin('jobs', 'jobs.id', 'jobId')
        .select('jobId')
        .where('dealershipId', '=', dealership.id),
    )
    .limit(1)
    .executeTakeFirst();
  if (!used) return;
  const message = `The currency stays ${dealership.currency} once work has been quoted or a report sent, so that no agreed price changes.`;
  throw new Refusal(409, 'currency_in_use', message, { currency: message });
}
