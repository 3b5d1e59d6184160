import { html } from '@remix-run/html-template';
import type { Dealership } from '@workshop/core/api/accounts';
import { readContact } from '@workshop/core/people/contact';
import { formatMoney, toMinor } from '@workshop/core/quote/money';
import { briefDate } from '@workshop/core/report/words';
import { type Day, timeOn } from '@workshop/core/time/calendar';
import { spacePlate } from '@workshop/core/vehicles/plate';
import { loadDealership } from '../../platform/accounts';
import { mailTask } from '../../platform/mail-task';
import { isHeld } from '../../platform/restores';
import { addTask } from '../../platform/tasks';
import { transact, type Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { present } from './declined';
import { openFindingsOf, type OpenFinding } from './list';

const SENT_AT = '09:00';

interface Errand {
  dealershipId: string;
  jobId: string;
  day: Day;
}

/** The visit's link has expired by now, so the message holds all that is needed to book. */
function compose({ name, phone, currency, timeZone }: Dealership, first: OpenFinding, rows: OpenFinding[]) {
  const plate = spacePlate(first.registration);
  const paragraphs = [
    `Hello${first.customerFirstName && ` ${first.customerFirstName}`},`,
    `When we checked your vehicle on ${briefDate(first.offeredAt, timeZone)}, you asked us to remind you of this work:`,
    ...rows
      .map(present)
      .map(
        ({ label, status, work, price }) =>
          `${label} (${status}): ${work.join(' and ')}, quoted then at ${formatMoney(toMinor(price), currency)}.`,
      ),
    `${phone ? `Ring us on ${phone}` : 'Get in touch'} to book it, and we will confirm the price. If it has been done already, there is nothing to do.`,
    name,
  ];
  return {
    senderName: name,
    subject: `The reminder that you asked for${plate && `, about ${plate}`}`,
    text: paragraphs.join('\n\n'),
    html: paragraphs.map((paragraph) => html`<p>${paragraph}</p>`).join(''),
  };
}

/** Names only what is still to be followed up on the day, so that nobody is reminded of work that is booked or done. */
export const workReminder = mailTask<Errand>(
  'work-reminder',
  async (services, { dealershipId, jobId, day }) => {
    const { db, settings } = services;
    const dealership = await loadDealership(db, dealershipId);
    const rows = await openFindingsOf({ db, dealership }, jobId)
      .where('found.remindOn', '=', day)
      .where('found.remindedAt', 'is', null)
      .orderBy('found.position')
      .execute();
    const [first] = rows;
    const to = first && readContact(first.customerContact).email;
    if (!to || !settings.smtpUrl || (await isHeld(db, jobId))) return undefined;
    const itemIds = rows.map(({ itemId }) => itemId);
    return {
      mail: { ...compose(dealership, first, rows), to },
      async record(outcome) {
        if (outcome !== 'sent') return;
        await transact(services, { dealership }, async (work) => {
          await lockJob(work, jobId);
          await work.db
            .updateTable('offeredFindings')
            .set({ remindedAt: work.now })
            .where('jobId', '=', jobId)
            .where('itemId', 'in', itemIds)
            .execute();
        });
      },
    };
  },
);

/** A job has one e-mail for each day, so this must run before the day is put on the finding. */
export async function scheduleReminder(work: Work, jobId: string, day: Day) {
  const { id: dealershipId, timeZone } = work.dealership;
  const scheduled = await work.db
    .selectFrom('offeredFindings')
    .select('itemId')
    .where((row) => row.and({ jobId, remindOn: day }))
    .executeTakeFirst();
  if (!scheduled)
    await addTask(work, workReminder, { dealershipId, jobId, day }, timeOn(day, timeZone, SENT_AT));
}
