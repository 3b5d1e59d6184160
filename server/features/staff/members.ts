import type { Member } from '@workshop/core/api/staff';
import { toFlag } from '../../platform/database/columns';
import { toUser } from '../../platform/accounts';
import { conflict, invalidField, notFound } from '../../platform/refusals';
import { releaseHold } from '../../platform/restores';
import type { Tables } from '../../platform/tables';
import type { Work } from '../../platform/work';
import { endSessions } from '../auth/sessions';
import { createUser } from '../dealerships/create';
import { lockDealership } from '../dealerships/lock';
import { allocateWaitingJobs, forgetAllocationsTo } from '../imports/jobs/planner-names';
import { nameKey } from '../imports/jobs/technicians';
import { lockSubject } from '../imports/memory';
import { releaseTechnician } from '../planning/write';

/** A deleted account keeps its row for the clock events' sake, but is nobody. */
export const selectStaff = ({ db, dealership }: Work) =>
  db.selectFrom('users').selectAll().where('dealershipId', '=', dealership.id).where('email', 'is not', null);

export const toMember = (row: Tables['users']): Member => ({ ...toUser(row), plannerCode: row.plannerCode });

/**
 * Changes to staff take turns, so that two controllers cannot each step down in favour of the other. They also wait
 * for an import's batch, which might be allocating work to the same person.
 */
async function lockStaff(work: Work) {
  await lockSubject(work, 'jobs');
  await lockDealership(work);
}

export async function lockMember(work: Work, id: string): Promise<Member> {
  await lockStaff(work);
  const row = await selectStaff(work).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('That member of staff');
  return toMember(row);
}

async function requireAnotherController(work: Work, leaving: Member) {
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

/** Codes are compared as an import reads them, so "0104" is taken if "104" is. */
async function requireFreeCode(work: Work, code: string, ownerId = '') {
  const key = nameKey(work, code);
  if (key === null) throw invalidField('plannerCode', 'In a planner’s file, that means nobody');
  const others = await selectStaff(work).where('id', '!=', ownerId).execute();
  const holder = others.find(({ plannerCode }) => nameKey(work, plannerCode ?? '') === key);
  if (holder) throw invalidField('plannerCode', `${holder.displayName} already has that code`);
}

type Details = Pick<Member, 'displayName' | 'email' | 'role'> & Partial<Pick<Member, 'plannerCode'>>;

export async function addMember(work: Work, details: Details, passwordHash: string): Promise<Member> {
  const plannerCode = details.plannerCode || null;
  await lockStaff(work);
  if (plannerCode) await requireFreeCode(work, plannerCode);
  const user = await createUser(work, { ...details, plannerCode, passwordHash });
  await allocateWaitingJobs(work);
  work.changed('settings');
  return { ...user, plannerCode };
}

/** Pass the member from `lockMember`. */
export async function changeMember(
  work: Work,
  member: Member,
  changes: Partial<Details & Pick<Member, 'active'>>,
): Promise<Member> {
  const changed = { ...member, ...changes };
  const { displayName, email, role, active } = changed;
  const plannerCode = changed.plannerCode || null;
  if (member.active && (!active || role !== member.role)) {
    if (member.role === 'controller') await requireAnotherController(work, member);
    if (member.role === 'technician') {
      await forgetAllocationsTo(work, member.id);
      await releaseTechnician(work, member.id);
    }
  }
  if (email !== member.email) await requireFreeEmail(work, email);
  if (plannerCode) await requireFreeCode(work, plannerCode, member.id);
  if (changes.active !== undefined) await releaseHold(work.db, member.id);
  if (!active) await endSessions(work.db, member.id);
  await work.db
    .updateTable('users')
    .set({ displayName, email, role, plannerCode, active: toFlag(active) })
    .where('id', '=', member.id)
    .execute();
  await allocateWaitingJobs(work);
  work.changed('settings');
  return { ...changed, plannerCode };
}

/** Whoever knew the old password is signed out, apart from the device in `keepSession`. */
export async function setPassword(work: Work, userId: string, passwordHash: string, keepSession = '') {
  const { db } = work;
  // Their devices ask for the profile again, and so learn at once that they are signed out.
  work.changed('settings');
  await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await db.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', keepSession).execute();
}
