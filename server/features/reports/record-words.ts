import type { Decision } from '@workshop/core/api/offer-records';
import { reasonWords, reminderDelays } from '@workshop/core/report/declining';
import { formatMoney, toMinor } from '@workshop/core/quote/money';
import { type Quoted, quotedFrom, type TakenLine } from '@workshop/core/quote/pricing';
import { lineName, workName } from '@workshop/core/report/offer';
import { whyFree } from '@workshop/core/quote/why-free';
import { quoteInWords } from '@workshop/core/report/words';

/** What a finding offered, for the authority record's history. */
export const offerInWords = (finding: Quoted, currency: string, joiner = ':'): string =>
  `${workName({ lines: [...finding.lines] })}${joiner} ${quoteInWords(quotedFrom([finding]), currency)}`;

/** A line that was taken, with what it is charged and any price before a discount. */
export function takenInWords(taken: TakenLine, currency: string): string {
  const { line, total, later } = taken;
  const money = (amount: number) => formatMoney(amount, currency);
  const remark = whyFree(taken) ?? (line.priceBefore && `was ${money(toMinor(line.priceBefore))}`);
  return `${lineName(line)}, ${money(total || later)}${remark ? ` (${remark})` : ''}`;
}

/** Work that was not approved, with what the customer was told and what they said. */
export const declinedInWords = (
  finding: Quoted,
  currency: string,
  { warning, reason, remindIn }: Partial<Decision> & { warning?: string | null },
): string[] => [
  `${offerInWords(finding, currency, ',')}: declined`,
  ...(warning ? [`Warning shown: “${warning}”`] : []),
  ...(reason ? [`Reason: ${reasonWords[reason]}`] : []),
  ...(remindIn ? [`Reminder asked for: ${reminderDelays[remindIn].words}`] : []),
];

/** Names a version where there is more than one. */
export const versionInWords = ({ version } = { version: 1 }): string[] =>
  version > 1 ? [`Version ${version}.`] : [];
