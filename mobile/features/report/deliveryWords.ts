import type { VhcReport } from '@workshop/core/api/vhc-records';
import { MINUTE } from '@workshop/core/time/calendar';
import { readContact } from '@workshop/core/people/contact';
import { counted } from '@workshop/core/text/plural';
import { waitInWords } from '@workshop/core/report/progress';
import { handOverWords } from '@workshop/core/report/words';

export const updatingInWords = (updating: VhcReport['updating']): string =>
  `${updating.map(({ label }) => label).join(' and ')} ${updating.length > 1 ? 'are' : 'is'} being updated`;

/** What the customer sees in place of changes that have not been sent. */
export const pageMeanwhile = ({ updating, filesRemoved }: VhcReport): string =>
  [
    updating.length > 0 && `Their page says that ${updatingInWords(updating)}, and cannot be approved.`,
    filesRemoved > 0 &&
      `${counted(filesRemoved, 'removed photo or video is', 'removed photos or videos are')} no longer on their page.`,
  ]
    .filter(Boolean)
    .join(' ');

export function ago(moment: string, now: number): string {
  const wait = now - Date.parse(moment);
  return wait < MINUTE ? 'just now' : `${waitInWords(wait)} ago`;
}

/** What is known to have happened to the link, and no more. */
export function deliveryLines(report: VhcReport, contact: string, now: number): string[] {
  if (!report.link) return ['The link stopped working after 7 days. Send a new one.'];
  const { email, phone } = readContact(contact);
  const emailed = {
    queued: `The e-mail to ${email} has not left yet. We keep trying.`,
    held: `The e-mail to ${email} cannot leave until the mail settings are mended. Tell whoever looks after them, and pass the link on yourself.`,
    sent: `E-mailed to ${email}.`,
    failed: `The e-mail to ${email} could not be sent.`,
  };
  const reminded = {
    queued: 'A reminder is queued.',
    held: 'A reminder cannot leave until the mail settings are mended.',
    sent: report.remindedAt && `Reminded ${ago(report.remindedAt, now)}.`,
    failed: 'The reminder could not be sent.',
  };
  const lines = [
    report.emailedAt && report.email !== 'sent' ? 'They were e-mailed this link before the update.' : null,
    report.email && emailed[report.email],
    report.reminder && reminded[report.reminder],
    report.handedOver && `${handOverWords[report.handedOver]}.`,
    report.openedAt && `Opened ${ago(report.openedAt, now)}.`,
    report.openedAt && report.updateUnseen
      ? 'They have not opened the update since. It is on the same link.'
      : null,
  ].filter((line) => line !== null);
  if (lines.length > 0) return lines;
  const why = email ? 'Automatic e-mail is not set up' : 'There is no e-mail address';
  return [
    `The link is ready. ${why}, so pass it on yourself${phone ? ', or leave it for the desk to text' : ''}.`,
  ];
}
