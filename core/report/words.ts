import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import type { CallOutcome } from '../api/customer-messages';
import type { ConfirmationMethod, HandOver, ReportFinding } from '../api/vhc-records';
import { type Day, timeOn } from '../time/calendar';
import { isOneOff } from '../quote/lines';
import { formatMoney, type Minor } from '../quote/money';
import { linesTaken, unitPriceOf } from '../quote/pricing';
import type { OfferedLine } from '../api/offer-records';
import { dotted } from '../jobs/words';
import { isPriced } from './offer';
import type { Tone } from '../look/palette';

const at = (pattern: string) => (time: number | string, timeZone: string) =>
  format(new TZDate(new Date(time), timeZone), pattern);

/** For what every page shows: a kept format is many times quicker than `at`. */
function keptFormat(options: Intl.DateTimeFormatOptions) {
  const formats = new Map<string, Intl.DateTimeFormat>();
  return (time: number | string, timeZone: string): string => {
    const words = formats.get(timeZone) ?? new Intl.DateTimeFormat('en-GB', { timeZone, ...options });
    formats.set(timeZone, words);
    return words.format(new Date(time)).replace(',', '');
  };
}

/** `Wednesday 13 January` */
export const dayInWords = keptFormat({ weekday: 'long', day: 'numeric', month: 'long' });
/** `09:41` */
export const timeInWords = keptFormat({ hour: '2-digit', minute: '2-digit' });

/** `13 January 2027 at 09:41` */
export const momentInWords = at("d MMMM yyyy 'at' HH:mm");
/** `13 Jan, 09:41` */
export const briefMoment = at('d MMM, HH:mm');
/** `Wed 09:41` */
export const weekdayMoment = at('EEE HH:mm');
/** `13 Jan 2027 09.41.07`, with nothing that a file's name cannot hold. */
export const fileMoment = at('d MMM yyyy HH.mm.ss');
/** `13 Jan 2027` */
export const briefDate = at('d MMM yyyy');
/** The same, for a day that has no time. */
export const briefDay = (day: Day) => briefDate(timeOn(day, 'UTC'), 'UTC');

export const methodWords: Record<ConfirmationMethod, string> = {
  link: 'online',
  phone: 'by phone',
  in_person: 'in person',
};

/** What is known to have happened, which is never that the customer received it. */
export const handOverWords: Record<HandOver, string> = {
  text: 'Put in a text message',
  mail: 'Put in an e-mail on a staff device',
  share: 'Handed to another app to send',
  copy: 'Link copied',
  qr: 'QR code shown',
  device: 'Opened on a staff device',
};

export const callOutcomeWords: Record<CallOutcome, string> = {
  spoke: 'Spoke to them',
  no_answer: 'No answer',
  left_message: 'Left a message',
};

/** How a finding of a confirmed report stands, in the same words for staff and customer. */
export function outcomeOf(finding: ReportFinding): { label: string; tone: Tone } {
  if (!isPriced(finding)) return { label: 'Advice', tone: 'quiet' };
  const taken = linesTaken(finding, finding.takenLineIds);
  if (finding.decision === 'approved' && taken.every(({ availability }) => availability === 'another_visit'))
    return { label: 'To be booked', tone: 'action' };
  if (finding.decision === 'approved') return { label: 'Approved', tone: 'ok' };
  if (finding.amendment === 'cancel') return { label: 'Cancelled', tone: 'quiet' };
  if (finding.amendment === 'defer') return { label: 'Deferred', tone: 'quiet' };
  return { label: 'Declined', tone: 'quiet' };
}

/** `from £178.00`, where the customer has dearer choices. */
export const quoteInWords = ({ total, from }: { total: Minor; from: boolean }, currency: string): string =>
  `${from ? 'from ' : ''}${formatMoney(total, currency)}`;

/** What the customer should know of a line before approving it. `beside` is the job's other work. */
function lineNotes(line: OfferedLine, beside: readonly OfferedLine[]): string {
  const others = beside.filter(({ id }) => id !== line.id);
  const included = others.find(({ workKey }) => workKey && line.includes.includes(workKey));
  const isRepeated = line.oncePerJob && others.some(({ workKey }) => workKey === line.workKey);
  const anyLater = [line, ...others].some(({ availability }) => availability === 'another_visit');
  return dotted(
    included && `Includes “${included.name}”, so that is charged once`,
    isRepeated && 'Charged once',
    line.availability === 'another_visit'
      ? 'Needs another visit'
      : (anyLater || line.tyre || (line.needsParts && isOneOff(line))) && 'Can be done today',
  );
}

/** The small print under a line's name. */
export const lineDetail = (line: OfferedLine, beside: readonly OfferedLine[], currency: string): string =>
  dotted(line.qty > 1 && `${formatMoney(unitPriceOf(line), currency)} each`, lineNotes(line, beside));

interface Invitation {
  firstName: string;
  plate: string;
  dealership: string;
  link: string;
}

/** The words that go with the link in a text message or the share sheet. */
export const linkMessage = ({ firstName, plate, dealership, link }: Invitation): string =>
  `Hello${firstName ? ` ${firstName}` : ''}, this is ${dealership}. The health check for ${plate} is ready. ` +
  `See what we found and tell us what you would like done: ${link}`;
