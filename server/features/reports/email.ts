import { html } from '@remix-run/html-template';
import type { Dealership } from '@workshop/core/api/accounts';
import { readContact } from '@workshop/core/people/contact';
import { quotedFrom } from '@workshop/core/quote/pricing';
import { headline } from '@workshop/core/report/offer';
import { palettes } from '@workshop/core/look/palette';
import { makeAndModel } from '@workshop/core/vehicles/label';
import { spacePlate } from '@workshop/core/vehicles/plate';
import { dayInWords } from '@workshop/core/report/words';
import { isRefusedMail, type Mail, sendMail } from '../../platform/mail';
import type { Services } from '../../platform/services';
import type { JobRow } from '../../platform/tables/jobs';
import { addTask, type Task } from '../../platform/tasks';
import { transact, type Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { recordEvent } from './events';
import { changeOffer, findOffer, linkUrl } from './queries';
import { type Link, readLink } from './read-link';

interface Errand {
  token: string;
  reminder: boolean;
}

function compose(link: Link, dealership: Dealership, url: string, reminder: boolean): Omit<Mail, 'to'> {
  const plate = spacePlate(link.job.registration);
  const vehicle = [makeAndModel(link.job) || 'vehicle', plate].filter(Boolean).join(', ');
  const opening = `${headline(link.offer, link.job.firstName)}.`;
  const hasChoices = quotedFrom(link.offer.findings).from;
  const invitation = `We have checked your ${vehicle}.${hasChoices ? ' Some of the work has options at different prices.' : ''} We only do extra work that you approve.`;
  const until = `The link works until ${dayInWords(link.row.expiresAt, dealership.timeZone)}.`;
  const signature = [dealership.name, dealership.phone].filter(Boolean).join(', ');
  const { action, onFill, text } = palettes.light;
  const button = `display:inline-block;padding:14px 20px;border-radius:8px;font-weight:600;text-decoration:none;background:${action};color:${onFill}`;
  return {
    senderName: dealership.name,
    subject: `${reminder ? 'Reminder: your' : 'Your'} vehicle health check${plate && ` for ${plate}`}`,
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
  { row, dealership, job }: Link,
  email: 'sent' | 'failed',
  detail = '',
) {
  await transact(services, { dealership }, async (work) => {
    await lockJob(work, row.jobId);
    const person = readContact(job.contact).email;
    await recordEvent(work, row.reportId, email === 'sent' ? 'emailed' : 'email_failed', { person, detail });
    const current = await findOffer(work.db, row.reportId);
    if (current?.token === row.token) await changeOffer(work.db, row.reportId, { email });
  });
}

export const linkEmail: Task<Errand> = {
  kind: 'link-email',
  // With the doubling delay this is about ten minutes, after which staff should ring instead.
  maxTries: 8,
  async run(services, { token, reminder }) {
    const link = await readLink(services.db, token, services.now());
    if (!link) return;
    const to = readContact(link.job.contact).email;
    if (!to || link.row.confirmedAt)
      return void (await changeOffer(services.db, link.row.reportId, { email: null }));
    const content = compose(link, link.dealership, linkUrl(services.settings, token), reminder);
    try {
      await sendMail(services.settings, { ...content, to });
    } catch (error) {
      if (isRefusedMail(error)) return noteOutcome(services, link, 'failed', 'The mail server refused it.');
      // The mail server's own words may quote the address, which logs must not hold.
      throw new Error(`The mail server did not take the message (${(error as { code?: string }).code}).`);
    }
    await noteOutcome(services, link, 'sent', reminder ? 'A reminder.' : '');
  },
  async giveUp(services, { token }) {
    const link = await readLink(services.db, token, services.now());
    if (link) await noteOutcome(services, link, 'failed', 'The mail server could not be reached.');
  },
};

/** Queues the link's e-mail, and says whether there is an address to send it to and a server to send it by. */
export async function emailLink(work: Work, job: JobRow, reportId: string, token: string, reminder = false) {
  if (!work.services.settings.smtpUrl || !readContact(job.customerContact).email) return false;
  await changeOffer(work.db, reportId, { email: 'queued', ...(reminder && { remindedAt: work.now }) });
  await addTask(work, linkEmail, { token, reminder });
  return true;
}
