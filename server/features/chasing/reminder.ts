import { isPriced } from '@workshop/core/report/offer';
import { MINUTE } from '@workshop/core/time/calendar';
import { nextWorkingTime } from '@workshop/core/time/working-hours';
import { loadDealership } from '../../platform/accounts';
import { fromJson } from '../../platform/database/columns';
import { isHeld } from '../../platform/restores';
import { addTask, type Task } from '../../platform/tasks';
import { transact, type Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { emailLink, REMINDER_DUE } from '../reports/email';
import { messagesOf } from '../reports/messages';
import { findOffer } from '../reports/queries';
import { awaitsAnswer, type Link, readLink } from '../reports/read-link';

/** Since when the next move has been the customer's. While it is the workshop's, that is now. */
async function silentSince({ db, now }: Work, { row, rows }: Link): Promise<number> {
  const messages = await messagesOf(db, [row.jobId]);
  const isOurMove =
    messages.some(({ unanswered }) => unanswered) ||
    rows.some(({ callRequestedAt }) => callRequestedAt) ||
    fromJson(row.updating).length > 0 ||
    (await isHeld(db, row.jobId));
  if (isOurMove) return now;
  const heard = messages.filter(({ kind, outcome }) => kind === 'reply' || outcome === 'spoke');
  return Math.max(row.emailedAt ?? row.sentAt, ...heard.map(({ at }) => at));
}

async function remindIfDue(work: Work, jobId: string, reportId: string) {
  const { db, dealership, now } = work;
  const job = await lockJob(work, jobId);
  const token = (await findOffer(db, reportId))?.token;
  const link = token && (await readLink(db, token, now));
  if (!link || dealership.remindAfterMinutes === null) return;
  const { own, offer } = link;
  if (own.confirmedAt || own.reminder || own.email !== 'sent') return;
  if (!awaitsAnswer(link) || !offer.findings.some(isPriced)) return;
  const earliest = (await silentSince(work, link)) + dealership.remindAfterMinutes * MINUTE;
  const due = nextWorkingTime(Math.max(now, earliest), dealership);
  if (due === now) await emailLink(work, job, reportId, link.token, { reminder: true });
  else if (due) await addTask(work, REMINDER_DUE, { reportId }, due);
}

/** A link's one automatic reminder. One that staff have sent takes its place. */
export const automaticReminder: Task<{ reportId: string }> = {
  ...REMINDER_DUE,
  maxTries: 8,
  async run(services, { reportId }) {
    const offer = await findOffer(services.db, reportId);
    if (!offer) return;
    const dealership = await loadDealership(services.db, offer.dealershipId);
    await transact(services, { dealership }, (work) => remindIfDue(work, offer.jobId, reportId));
  },
  giveUp: async ({ log }, _, err) => log.error({ err }, 'A customer was not reminded'),
};
