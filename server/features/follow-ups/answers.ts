import type { Decisions } from '@workshop/core/api/offer-records';
import { reminderDay } from '@workshop/core/report/declining';
import type { Work } from '../../platform/work';
import { scheduleReminder } from './reminder';

/** Keeps the reasons and the requests for a reminder that came with a confirmation. */
export async function noteDeclines(
  work: Work,
  { jobId, reportId }: { jobId: string; reportId: string },
  choices: Decisions,
) {
  for (const [itemId, { reason, remindIn }] of Object.entries(choices)) {
    if (!reason && !remindIn) continue;
    const remindOn = remindIn && reminderDay(remindIn, work.now, work.dealership.timeZone);
    if (remindOn) await scheduleReminder(work, jobId, remindOn);
    await work.db
      .updateTable('offeredFindings')
      .set({ declineReason: reason, ...(remindOn && { remindOn, remindedAt: null }) })
      .where((row) => row.and({ reportId, itemId }))
      .execute();
  }
}

/** A new decision outdates a follow-up's outcome and due date, and a request to book work that is now put off. */
export async function startAfresh({ db }: Work, finding: { reportId: string; itemId: string }) {
  await db
    .updateTable('followUps')
    .set({ outcome: null, dueDate: null })
    .where((row) => row.and(finding))
    .execute();
  await db
    .updateTable('offeredFindings')
    .set({ bookingRequestedAt: null })
    .where((row) => row.and({ ...finding, decision: 'declined' }))
    .execute();
}
