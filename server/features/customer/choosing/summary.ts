import type { Decisions, OfferedFinding } from '@workshop/core/api/offer-records';
import { formatMinutes } from '@workshop/core/text/minutes';
import { toDecimal, type Minor } from '@workshop/core/quote/money';
import { type Answered, linesOffered, priceDecisions, shareOf } from '@workshop/core/quote/pricing';
import { lineName, workName } from '@workshop/core/report/offer';
import { whyFree } from '@workshop/core/quote/why-free';

/** All that the page's script needs to price the customer's choices with no signal. */
export interface Choosing {
  /** The priced findings, in the order of their cards. */
  findings: Pick<OfferedFinding, 'itemId' | 'status' | 'lines'>[];
  decisions: Decisions;
  agreedEarlier: Answered[];
}

type Money = (amount: Minor) => string;

/** Why lines that were taken add nothing today. */
export const freeLinesInWords = ({ lines }: ReturnType<typeof shareOf>): string =>
  lines
    .flatMap((taken) =>
      taken.free ? `${lines.length > 1 ? `${lineName(taken.line)}: ` : ''}${whyFree(taken)}.` : [],
    )
    .join(' ');

export const laterInWords = (later: Minor, money: Money): string =>
  later > 0 ? `A further ${money(later)} is for another visit, which we will contact you to book.` : '';

export function visitInWords(
  { total, credit, visit, later }: ReturnType<typeof priceDecisions>,
  money: Money,
) {
  return [
    credit.total > 0 &&
      `This includes work that you agreed earlier, so ${money(credit.total)} comes off that.`,
    visit.total !== total && `All the extra work on this visit comes to ${money(visit.total)}.`,
    laterInWords(later, money),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Options are named on their card. Naming them all again would bury the total. */
function offerInBrief(finding: Pick<OfferedFinding, 'lines'>): string {
  const options = linesOffered(finding, 'choice').length;
  if (options < 2) return workName({ lines: finding.lines });
  return [...linesOffered(finding, 'needed').map(lineName), `${options} options`].join(' + ');
}

/** Every text that follows the choices, by the name in its `data-show`. The server prints them, and the script keeps them so. */
export function summarise({ findings, decisions, agreedEarlier }: Choosing, money: Money) {
  const priced = priceDecisions(findings, decisions, agreedEarlier);
  const undecided = findings.filter(({ itemId }) => !decisions[itemId]);
  const free = agreedEarlier.length ? 'Confirm at no further cost' : 'Confirm at no extra cost';
  const nothingToPay = findings.length ? free : 'Confirm that I have read this';
  const minutes = priced.minutes - priced.credit.minutes;
  const adds = minutes > 0 && `adds about ${formatMinutes(minutes)}`;
  const texts: Record<string, string> = {
    total: money(priced.total),
    vat: money(priced.vat),
    visit: visitInWords(priced, money),
    confirm: priced.total
      ? `Confirm and agree to pay ${money(priced.total)}`
      : priced.later
        ? 'Confirm'
        : nothingToPay,
    time: adds ? `This work ${adds} to your visit.` : '',
    progress: `with VAT · ${adds || `${findings.length - undecided.length} of ${findings.length} decided`}`,
    next: undecided.length ? 'Next item' : 'Finish',
  };
  for (const finding of findings) {
    const { decision, lineIds = [] } = decisions[finding.itemId] ?? {};
    const share = shareOf(priced, finding);
    const otherwise = decision ? 'Declined' : 'Not approved';
    texts[`work-${finding.itemId}`] =
      decision === 'approved'
        ? workName({ ...finding, decision, takenLineIds: lineIds })
        : offerInBrief(finding);
    texts[`free-${finding.itemId}`] = freeLinesInWords(share);
    texts[`item-${finding.itemId}`] = decision === 'approved' ? money(share.total) : otherwise;
  }
  const next = undecided[0] ? `#item-${undecided[0].itemId}` : '#confirm';
  return { texts, next, total: toDecimal(priced.total) };
}
