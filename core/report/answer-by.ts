import type { Decisions, OfferedFinding, OfferedLine } from '../api/offer-records';
import { linesOffered, priceDecisions } from '../quote/pricing';
import { MINUTE } from '../time/calendar';

const ROUNDED_TO = 15 * MINUTE;

const minutesToday = (line: OfferedLine) => (line.availability === 'today' ? line.labourMinutes : 0);

/** What approving everything adds today, with each finding's longest choice and all its extras. */
function mostMinutes(findings: readonly OfferedFinding[]): number {
  const decisions: Decisions = {};
  for (const finding of findings) {
    const choices = linesOffered(finding, 'choice').sort(
      (one, other) => minutesToday(other) - minutesToday(one),
    );
    const lineIds = [...choices.slice(0, 1), ...linesOffered(finding, 'extra')].map(({ id }) => id);
    decisions[finding.itemId] = { decision: 'approved', lineIds };
  }
  return priceDecisions(findings, decisions).minutes;
}

/**
 * The last quarter of an hour at which a yes to all of it leaves time, before closing, for that and for the work
 * that the job has left. Nothing if none of it takes any time today.
 */
export function answerBy(findings: readonly OfferedFinding[], workLeft: number, closesAt: number) {
  const extra = mostMinutes(findings) * MINUTE;
  if (extra === 0) return undefined;
  return Math.floor((closesAt - Math.max(0, workLeft) - extra) / ROUNDED_TO) * ROUNDED_TO;
}
