import type { User } from '@workshop/core/api/accounts';
import { toFlag } from '../../platform/database/columns';
import { toUser } from '../../platform/accounts';
import { conflict, invalidField, notFound } from '../../platform/refusals';
import type { Work } from '../../platform/work';
import { endSessions } from '../auth/sessions';
import { lockDealership } from '../dealerships/lock';
import { releaseTechnician } from '../planning/write';

/** A deleted account keeps its row for the clock events' sake, but is nobody. */
export const selectStaff = ({ db, dealership }: Work) =>
  db.selectFrom('users').selectAll().where('dealershipId', '=', dealership.id).where('email', 'is not', null);

/** Changes to staff take turns, so that two controllers cannot each step down in favour of the other. */
export async function lockMember(work: Work, id: string): Promise<User> {
  await lockDealership(work);
  const row = await selectStaff(work).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('That member of staff');
  return toUser(row);
}

async function requireAnotherController(work: Work, leaving: User) {
  const another = await selectStaff(work)
    .where('role', '=', 'controller')
    .where('active', '=', 1)
    .where('id', '!=', leaving.id)
    .executeTakeFirst();
  if (another) return;
  throw conflict(
    'last_controller',
    'A dealership needs a controller. Make someone else one first, under Admin, Staff.',
  );
}

async function requireFreeEmail({ db }: Work, email: string) {
  if (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst()) {
    throw invalidField('email', 'That e-mail address already has an account');
  }
}

/** Pass the member from `lockMember`. */
export async function changeMember(
  work: Work,
  member: User,
  changes: Partial<Pick<User, 'displayName' | 'email' | 'role' | 'active'>>,
): Promise<User> {
  const changed = { ...member, ...changes };
  const { displayName, email, role, active } = changed;
  if (member.active && (!active || role !== member.role)) {
    if (member.role === 'controller') await requireAnotherController(work, member);
    if (member.role === 'technician') await releaseTechnician(work, member.id);
  }
  if (email !== member.email) await requireFreeEmail(work, email);
  if (!active) await endSessions(work.db, member.id);
  await work.db
    .updateTable('users')
    .set({ displayName, email, role, active: toFlag(active) })
    .where('id', '=', member.id)
    .execute();
  work.changed('settings');
  return changed;
}

/** Whoever knew the old password is signed out, apart from the device in `keepSession`. */
export async function setPassword(work: Work, userId: string, passwordHash: string, keepSession = '') {
  const { db } = work;
  // Their devices ask for the profile again, and so learn at once that they are signed out.
  work.changed('settings');
  await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await db.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', keepSession).execute();
}
