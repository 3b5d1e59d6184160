import type { RestoreReview } from '@workshop/core/api/backups';
import { releaseHold } from '../../platform/restores';
import type { Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { revokeKey } from '../planner/keys';
import { withdrawLinks } from '../reports/withdraw';
import { changeMember, lockMember } from '../staff/members';

type Held = RestoreReview['held'];

export async function listHeld({ db, dealership }: Work): Promise<Held> {
  const ids = db.selectFrom('restoreHolds').select('id').where('dealershipId', '=', dealership.id);
  return {
    people: await db
      .selectFrom('users')
      .select(['id', 'displayName', 'role'])
      .where('id', 'in', ids)
      .orderBy('displayName')
      .execute(),
    keys: await db
      .selectFrom('plannerKeys')
      .select(['id', 'name', 'ending'])
      .where('id', 'in', ids)
      .orderBy('name')
      .execute(),
    links: await db
      .selectFrom('jobs')
      .innerJoin('vehicles', 'vehicles.id', 'jobs.vehicleId')
      .select(['jobs.id', 'plannerRef', 'registration', 'customerFirstName', 'customerContact'])
      .where('jobs.id', 'in', ids)
      .orderBy('plannerRef')
      .execute(),
  };
}

async function owns({ db, dealership }: Work, table: 'users' | 'plannerKeys', id: string) {
  const query = db.selectFrom(table).select('id').where('id', '=', id);
  return Boolean(await query.where('dealershipId', '=', dealership.id).executeTakeFirst());
}

/** Also works on one that another controller has just allowed, since stopping it is the safer word. */
export async function stopHeld(work: Work, id: string) {
  if (await owns(work, 'users', id)) await changeMember(work, await lockMember(work, id), { active: false });
  else if (await owns(work, 'plannerKeys', id)) await revokeKey(work, id);
  else await withdrawLinks(work, await lockJob(work, id), 'A controller stopped it after a restore.');
  await releaseHold(work.db, id);
}
