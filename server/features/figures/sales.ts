import type { Figures, Sales } from '@workshop/core/api/figures';
import { addMoney } from '@workshop/core/jobs/figures';
import type { TimeRange } from '@workshop/core/time/periods';
import type { UserWork } from '../../platform/http/implement';
import { isSold, latestFindings } from '../reports/overview';
import type { Credit } from './credit';

/** A health check counts once, when its first report goes to the customer, for whoever did it. */
export async function countVhcs({ db, dealership }: UserWork, { since, until }: TimeRange, credit: Credit) {
  const rows = await db
    .selectFrom('offers')
    .select(['jobId', 'techId'])
    .where('dealershipId', '=', dealership.id)
    .where('firstSentAt', '>=', since)
    .where('firstSentAt', '<', until)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('offers as earlier')
            .select('earlier.jobId')
            .whereRef('earlier.jobId', '=', 'offers.jobId')
            .whereRef('earlier.firstSentAt', '<', 'offers.firstSentAt'),
        ),
      ),
    )
    .execute();
  for (const { jobId, techId } of rows) credit(techId, (figures) => (figures.vhcsCompleted += 1), jobId);
}

/** Money counts as quoted when it was offered, and as approved or declined when it was decided. A finding on two reports is one item. */
export async function countSales(work: UserWork, { since, until }: TimeRange, credit: Credit) {
  const findings = latestFindings(work)
    .select([
      'jobId',
      'itemId',
      'techId',
      'status',
      'decision',
      'quoted',
      'price',
      'vat',
      'discount',
      'covered',
    ])
    .select((row) => isSold(row).as('sold'));
  const offered = await findings.where('offeredAt', '>=', since).where('offeredAt', '<', until).execute();
  const decided = await findings.where('decidedAt', '>=', since).where('decidedAt', '<', until).execute();

  const counted = new Set<string>();
  function tally(
    row: (typeof offered)[number],
    stage: keyof Sales,
    amount: number,
    more?: (figures: Figures) => void,
  ) {
    const key = `${stage} ${row.itemId}`;
    const count = Number(!counted.has(key));
    counted.add(key);
    const add = (figures: Figures) => {
      const before = figures[row.status][stage];
      figures[row.status][stage] = { count: before.count + count, total: addMoney(before.total, amount) };
      more?.(figures);
    };
    credit(row.techId, add, stage === 'approved' ? row.jobId : undefined);
  }

  for (const row of offered) {
    tally(row, 'quoted', row.quoted);
    if (row.sold) tally(row, 'converted', row.price);
  }
  for (const row of decided) {
    if (row.decision === 'declined' && !row.covered) tally(row, 'declined', row.quoted);
    if (!row.sold) continue;
    tally(row, 'approved', row.price, (figures) => {
      figures.salesWithoutVat = addMoney(figures.salesWithoutVat, row.price - row.vat);
      figures.discountsGiven = addMoney(figures.discountsGiven, row.discount);
    });
  }
}
