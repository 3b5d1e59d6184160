import { chargeFor, toDecimal } from '@workshop/core/quote/money';
import { packTyres, shortlistOf } from '@workshop/core/tyres/list';
import { readSidewall } from '@workshop/core/tyres/size';
import { sql } from 'kysely';
import type { Work } from '../../platform/work';

const MOST_RESULTS = 100;

const ourTyres = ({ db, dealership }: Work) =>
  db.selectFrom('tyres').where('dealershipId', '=', dealership.id);

export const tyresOfSizes = (work: Work, sizes: string[]) =>
  ourTyres(work).selectAll().where('size', 'in', sizes).where('active', '=', 1).execute();

/** Call in the transaction that changes any tyre of these sizes. */
export async function refreshShortlists(work: Work, changedSizes: string[]) {
  const sizes = [...new Set(changedSizes)];
  if (sizes.length === 0) return;
  const tyres = await tyresOfSizes(work, sizes);
  const rows = sizes.map((size) => ({
    dealershipId: work.dealership.id,
    size,
    tyres: packTyres(shortlistOf(tyres.filter((tyre) => tyre.size === size))),
  }));
  await work.db
    .insertInto('tyreShortlists')
    .values(rows)
    .onConflict((existing) =>
      existing.columns(['dealershipId', 'size']).doUpdateSet(({ ref }) => ({ tyres: ref('excluded.tyres') })),
    )
    .execute();
}

export async function loadShortlists({ db, dealership }: Work) {
  const rows = await db
    .selectFrom('tyreShortlists')
    .select(['size', 'tyres'])
    .where('dealershipId', '=', dealership.id)
    .orderBy('size')
    .execute();
  return Object.fromEntries(rows.map(({ size, tyres }) => [size, tyres]));
}

function matching(work: Work, search: string) {
  const sidewall = readSidewall(search);
  // A brand typed after a size reads as one of its markings.
  const rest = sidewall ? sidewall.markings : search;
  const described = sql<string>`lower(size || ' ' || markings || ' ' || brand || ' ' || pattern || ' ' || tier)`;
  const words = rest.toLowerCase().match(/[a-z\d]+/g) ?? [];
  return words.reduce(
    (tyres, word) => tyres.where(described, 'like', `%${word}%`),
    sidewall ? ourTyres(work).where('size', '=', sidewall.size) : ourTyres(work),
  );
}

export async function searchTyres(work: Work, search = '') {
  const found = matching(work, search);
  const { count } = await found.select(({ fn }) => fn.countAll().as('count')).executeTakeFirstOrThrow();
  const rows = await found
    .selectAll()
    .orderBy('size')
    .orderBy('price')
    .orderBy('id')
    .limit(MOST_RESULTS)
    .execute();
  return {
    count: Number(count),
    tyres: rows.map((row) => ({
      ...row,
      priceTotal: toDecimal(chargeFor(row.price, work.dealership).total),
      active: row.active === 1,
    })),
  };
}
