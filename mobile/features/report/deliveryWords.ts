import type { VhcReport } from '@workshop/core/api/vhc-records';
import { MINUTE } from '@workshop/core/time/calendar';
import { readContact } from '@workshop/core/people/contact';
import { waitInWords } from '@workshop/core/report/progress';
import { handOverWords } from '@workshop/core/report/words';

export function ago(moment: string, now: number): string {
  const wait = now - Date.parse(moment);
  return wait < MINUTE ? 'just now' : `${waitInWords(wait)} ago`;
}

/** What is known to have happened to the link, and no more. */
export function deliveryLines(report: VhcReport, contact: string, now: number): string[] {
  if (!report.link) return ['The link stopped working after 7 days. Send a new one.'];
  const { email } = readContact(contact);
  const emailed = {
    queued: `The e-mail to ${email} has not left yet. We keep trying.`,
    held: `The e-mail to ${email} cannot leave until this server’s mail settings are mended. Tell whoever runs it, and pass the link on yourself.`,
    sent: `E-mailed to ${email}${report.remindedAt ? `, with a reminder ${ago(report.remindedAt, now)}` : ''}.`,
    failed: `The e-mail to ${email} could not be sent.`,
  };
  const lines = [
    report.email && emailed[report.email],
    report.handedOver && `${handOverWords[report.handedOver]}.`,
    report.openedAt && `Opened ${ago(report.openedAt, now)}.`,
  ].filter((line) => line !== null);
  if (lines.length > 0) return lines;
  const why = email ? 'This server does not send e-mail' : 'There is no e-mail address';
  return [`The link is ready. ${why}, so pass it on yourself.`];
}
