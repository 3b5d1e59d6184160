import type { Dealership, User } from '@workshop/core/api/accounts';
import { toDecimal } from '@workshop/core/quote/money';
import { fromJson } from './database/columns';
import { compiledOnce } from './database/compiled-once';
import type { Database } from './database/open';
import { notFound } from './refusals';
import type { Tables } from './tables';

export const toDealership = (row: Tables['dealerships']): Dealership => ({
  ...row,
  vhcRequiredFor: fromJson(row.vhcRequiredFor),
  workingHours: fromJson(row.workingHours),
  pricesIncludeVat: row.pricesIncludeVat === 1,
  labourRate: row.labourRate === null ? null : toDecimal(row.labourRate),
  requireReview: row.requireReview === 1,
});

export const toUser = ({
  id,
  dealershipId,
  role,
  displayName,
  email,
  active,
}: Omit<Tables['users'], 'passwordHash' | 'plannerCode'>): User => ({
  id,
  dealershipId,
  role,
  displayName,
  email: email ?? '',
  active: active === 1,
});

const dealershipWithId = compiledOnce((db, { id }: { id: string }) =>
  db.selectFrom('dealerships').selectAll().where('id', '=', id),
);

export async function loadDealership(db: Database, id: string): Promise<Dealership> {
  const [row] = await dealershipWithId(db, { id });
  if (!row) throw notFound('That dealership');
  return toDealership(row);
}
