import type { VhcReport } from '@workshop/core/api/vhc-records';
import { readContact } from '@workshop/core/people/contact';
import { quotedFrom } from '@workshop/core/quote/pricing';
import { headline } from '@workshop/core/report/offer';
import { makeAndModel } from '@workshop/core/vehicles/label';
import { spacePlate } from '@workshop/core/vehicles/plate';
import { type MailOutcome, mailTask } from '../../platform/mail-task';
import { isHeld } from '../../platform/restores';
import type { Services } from '../../platform/services';
import type { JobRow } from '../../platform/tables/jobs';
import { addTask } from '../../platform/tasks';
import { transact, type Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { recordEvent } from './events';
import { refuseHeldLink } from './held-link';
import { letter } from './letter';
import { changeOffer, findOffer, linkUrl } from './queries';
import { awaitsAnswer, hasMovedOn, isPartial, type Link, readLink } from './read-link';

interface Errand {
  token: string;
  reminder?: boolean;
  /** The link is to a visit that is already confirmed. */
  record?: boolean;
}

/** Queued by each e-mail that goes. `chasing` runs it, and works out when a reminder is due. */
export const REMINDER_DUE = { kind: 'reminder-due' };

function openingOf(link: Link, { record }: Errand): string {
  if (record) return 'Here is the record of what you agreed.';
  if (link.job.closed) return 'Here is your vehicle health check.';
  return `${headline(link.offer, link.job.firstName, isPartial(link))}.`;
}

function compose(link: Link, url: string, errand: Errand) {
  const { reminder, record } = errand;
  const vehicle = [makeAndModel(link.job) || 'vehicle', spacePlate(link.job.registration)]
    .filter(Boolean)
    .join(', ');
  const updated = !record && hasMovedOn(link);
  const hasChoices = !record && quotedFrom(link.offer.findings).from;
  const invitation = `We have ${updated ? 'updated the health check of' : 'checked'} your ${vehicle}.${hasChoices ? ' Some of the work has options at different prices.' : ''} We only do extra work that you approve.`;
  return letter(link, url, {
    subject: `${reminder ? 'Reminder: your' : 'Your'} ${updated ? 'updated ' : ''}vehicle health check`,
    opening: openingOf(link, errand),
    paragraphs: [invitation],
  });
}

/** A reminder has a state of its own, so that the e-mail before it still counts. */
const stateOf = ({ reminder }: Pick<Errand, 'reminder'>, state: VhcReport['email']) =>
  reminder ? { reminder: state } : { email: state };

interface Attempt extends Errand {
  at: number;
  outcome: MailOutcome;
  detail: string;
}

async function noteOutcome(services: Services, { own, dealership, job }: Link, attempt: Attempt) {
  const { reportId, jobId } = own;
  const { outcome, reminder, record, at } = attempt;
  await transact(services, { dealership }, async (work) => {
    await lockJob(work, jobId);
    const went = outcome === 'sent';
    if (outcome !== 'held')
      await recordEvent(work, reportId, went ? 'emailed' : 'email_failed', {
        person: readContact(job.contact).email,
        detail: `${reminder ? 'A reminder. ' : ''}${attempt.detail}`.trim(),
      });
    if ((await findOffer(work.db, reportId))?.token !== own.token) return;
    await changeOffer(work.db, reportId, { ...stateOf(attempt, outcome), ...(went && { emailedAt: at }) });
    if (went && !reminder && !record) await addTask(work, REMINDER_DUE, { reportId });
  });
}

export const linkEmail = mailTask<Errand>('link-email', async (services, errand) => {
  const { token, reminder, record } = errand;
  const at = services.now();
  const link = await readLink(services.db, token, at);
  if (!link) return undefined;
  const to = readContact(link.job.contact).email;
  const isOutdated = (link.own.confirmedAt && !record) || (reminder && !awaitsAnswer(link));
  if (!to || isOutdated || (await isHeld(services.db, link.own.jobId)))
    return void (await changeOffer(services.db, link.own.reportId, stateOf(errand, null)));
  return {
    mail: { ...compose(link, linkUrl(services.settings, token), errand), to },
    record: (outcome, detail) => noteOutcome(services, link, { ...errand, at, outcome, detail }),
  };
});

/** Whether there is an address to send to and a server to send by. */
export const canEmail = ({ services }: Work, job: JobRow): boolean =>
  Boolean(services.settings.smtpUrl && readContact(job.customerContact).email);

/** Queues the link's e-mail, and says whether it could. */
export async function emailLink(
  work: Work,
  job: JobRow,
  reportId: string,
  token: string,
  why: Omit<Errand, 'token'> = {},
) {
  await refuseHeldLink(work, job.id);
  if (!canEmail(work, job)) return false;
  await changeOffer(work.db, reportId, {
    ...stateOf(why, 'queued'),
    ...(why.reminder && { remindedAt: work.now }),
  });
  await addTask(work, linkEmail, { token, ...why });
  return true;
}
