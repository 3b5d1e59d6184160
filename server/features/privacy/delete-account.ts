import type { User } from '@workshop/core/api/accounts';
import type { Work } from '../../platform/work';
import { changeMember } from '../staff/members';
import { redactorFor } from './redactor';
import { redactTypedText } from './typed-text';

const FORMER_STAFF = 'Former staff';

/** The row stays, with nothing personal in it, so that clock events and job costs are unchanged. */
export async function deleteAccount(work: Work, member: User) {
  const { id, displayName, email } = member;
  await changeMember(work, member, { active: false });
  await work.db
    .updateTable('users')
    .set({ displayName: FORMER_STAFF, email: null, passwordHash: null })
    .where('id', '=', id)
    .execute();
  await work.db.deleteFrom('actions').where('userId', '=', id).execute();
  // Across a whole dealership's notes, a single word such as "Sam" or "Parts" is as likely to mean something else.
  const names = /\s/.test(displayName) ? [displayName] : [];
  await redactTypedText(work, redactorFor({ names, emails: [email] }, FORMER_STAFF));
}
