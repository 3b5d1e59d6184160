import type { UserWork } from '../../platform/http/implement';
import { notFound } from '../../platform/refusals';

/** Whose time the caller may see, by name: a technician's own, or everyone's. `techId` narrows it to one of them. */
export async function staffInView({ db, dealership, user }: UserWork, techId?: string) {
  let query = db
    .selectFrom('users')
    .select(['id', 'displayName', 'role', 'active'])
    .where('dealershipId', '=', dealership.id);
  if (user.role === 'technician') query = query.where('id', '=', user.id);
  if (techId) query = query.where('id', '=', techId);
  const [first, ...rest] = (await query.execute()).sort((a, b) => a.displayName.localeCompare(b.displayName));
  if (!first) throw notFound('That technician');
  return [first, ...rest] as const;
}
