import type { Member } from '@workshop/core/api/staff';
import { addTask } from '../../platform/tasks';
import type { Work } from '../../platform/work';
import { noteErasure } from '../backup/erasure-notes';
import { forgetPlannerNames } from '../imports/jobs/planner-names';
import { changeMember } from '../staff/members';
import { finishLater } from './finish';
import { FORMER_STAFF } from './slices';

/** The row stays, with nothing personal in it, so that clock events and job costs are unchanged. */
export async function deleteAccount(work: Work, member: Member) {
  const { id, displayName, email } = member;
  await changeMember(work, member, { active: false });
  await work.db
    .updateTable('users')
    .set({ displayName: FORMER_STAFF, email: null, passwordHash: null, plannerCode: null })
    .where('id', '=', id)
    .execute();
  await forgetPlannerNames(work, member);
  await addTask(work, noteErasure, { dealershipId: work.dealership.id, userId: id });
  // Across a whole dealership's notes, a single word such as "Sam" or "Parts" is as likely to mean something else.
  const names = /\s/.test(displayName) ? [displayName] : [];
  await finishLater(work, { of: 'account', names, emails: [email], jobsAfter: '' });
}
