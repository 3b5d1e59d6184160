import { html } from '@remix-run/html-template';
import type { Dealership } from '@workshop/core/api/accounts';
import { readContact } from '@workshop/core/people/contact';
import { quotedFrom } from '@workshop/core/quote/pricing';
import { headline } from '@workshop/core/report/offer';
import { palettes } from '@workshop/core/look/palette';
import { makeAndModel } from '@workshop/core/vehicles/label';
import { spacePlate } from '@workshop/core/vehicles/plate';
import { dayInWords } from '@workshop/core/report/words';
import type { Mail } from '../../platform/mail';
import { type MailOutcome, mailTask } from '../../platform/mail-task';
import { isHeld } from '../../platform/restores';
import type { Services } from '../../platform/services';
import type { JobRow } from '../../platform/tables/jobs';
import { addTask } from '../../platform/tasks';
import { transact, type Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { recordEvent } from './events';
import { refuseHeldLink } from './held-link';
import { changeOffer, findOffer, linkUrl } from './queries';
import { hasMovedOn, isPartial, type Link, readLink } from './read-link';

interface Errand {
  token: string;
  reminder?: boolean;
  /** The link is to a visit that is already confirmed. */
  record?: boolean;
}

function compose(
  link: Link,
  dealership: Dealership,
  url: string,
  { reminder, record }: Errand,
): Omit<Mail, 'to'> {
  const plate = spacePlate(link.job.registration);
  const vehicle = [makeAndModel(link.job) || 'vehicle', plate].filter(Boolean).join(', ');
  const opening = record
    ? 'Here is the record of what you agreed.'
    : `${headline(link.offer, link.job.firstName, isPartial(link))}.`;
  const updated = !record && hasMovedOn(link);
  const hasChoices = !record && quotedFrom(link.offer.findings).from;
  const invitation = `We have ${updated ? 'updated the health check of' : 'checked'} your ${vehicle}.${hasChoices ? ' Some of the work has options at different prices.' : ''} We only do extra work that you approve.`;
  const until = `The link works until ${dayInWords(link.own.expiresAt, dealership.timeZone)}.`;
  const signature = [dealership.name, dealership.phone].filter(Boolean).join(', ');
  const { action, onFill, text } = palettes.light;
  const button = `display:inline-block;padding:14px 20px;border-radius:8px;font-weight:600;text-decoration:none;background:${action};color:${onFill}`;
  return {
    senderName: dealership.name,
    subject: `${reminder ? 'Reminder: your' : 'Your'} ${updated ? 'updated ' : ''}vehicle health check${plate && ` for ${plate}`}`,
    text: [opening, invitation, url, until, signature].join('\n\n'),
    html: String(
      html`<div style="max-width:32em;font:16px/1.5 system-ui,sans-serif;color:${text}">
        <h2>${opening}</h2>
        <p>${invitation}</p>
        <p><a href="${url}" style="${button}">See your health check</a></p>
        <p>${until}</p>
        <p>${signature}</p>
      </div>`,
    ),
  };
}

async function noteOutcome(
  services: Services,
  { own: row, dealership, job }: Link,
  email: MailOutcome,
  detail: string,
) {
  await transact(services, { dealership }, async (work) => {
    await lockJob(work, row.jobId);
    const person = readContact(job.contact).email;
    if (email !== 'held')
      await recordEvent(work, row.reportId, email === 'sent' ? 'emailed' : 'email_failed', {
        person,
        detail,
      });
    const current = await findOffer(work.db, row.reportId);
    if (current?.token === row.token) await changeOffer(work.db, row.reportId, { email });
  });
}

export const linkEmail = mailTask<Errand>('link-email', async (services, errand) => {
  const { token, reminder } = errand;
  const link = await readLink(services.db, token, services.now());
  if (!link) return undefined;
  const to = readContact(link.job.contact).email;
  if (!to || (await isHeld(services.db, link.own.jobId)) || (link.own.confirmedAt && !errand.record))
    return void (await changeOffer(services.db, link.own.reportId, { email: null }));
  return {
    mail: { ...compose(link, link.dealership, linkUrl(services.settings, token), errand), to },
    record: (outcome, detail) =>
      noteOutcome(services, link, outcome, detail || (reminder ? 'A reminder.' : '')),
  };
});

/** Queues the link's e-mail, and says whether there is an address to send it to and a server to send it by. */
export async function emailLink(
  work: Work,
  job: JobRow,
  reportId: string,
  token: string,
  why: Omit<Errand, 'token'> = {},
) {
  await refuseHeldLink(work, job.id);
  if (!work.services.settings.smtpUrl || !readContact(job.customerContact).email) return false;
  await changeOffer(work.db, reportId, { email: 'queued', ...(why.reminder && { remindedAt: work.now }) });
  await addTask(work, linkEmail, { token, ...why });
  return true;
}
