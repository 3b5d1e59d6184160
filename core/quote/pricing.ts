import type { Decision, Decisions, OfferedLine } from '../api/offer-records';
import { type Charge, type Minor, sum, toMinor } from './money';
import { coverersOf } from './overlap';

export interface Quoted {
  itemId: string;
  lines: readonly OfferedLine[];
}

/** A finding with its decision as it stands. */
export interface Answered extends Quoted {
  decision: Decision['decision'] | 'pending';
  takenLineIds: readonly string[];
}

export interface Amounts extends Charge {
  minutes: number;
  /** Given away, with VAT. */
  discount: Minor;
  /** The price of work that waits for another visit, which is no part of `total`. */
  later: Minor;
}

/** A line that the customer takes, with what it is charged. */
export interface TakenLine<Finding extends Quoted = Quoted> extends Amounts {
  finding: Finding;
  line: OfferedLine;
  /** Why it adds nothing today. */
  free: 'once' | 'included' | 'another_visit' | null;
  /** For `once` and `included`, the line that pays for the work. */
  coveredBy: OfferedLine | null;
}

type Taken<Finding> = { finding: Finding; line: OfferedLine };

const NOTHING: Amounts = { total: 0, vat: 0, minutes: 0, discount: 0, later: 0 };

export const addUp = (parts: readonly Amounts[]): Amounts => ({
  total: sum(parts.map(({ total }) => total)),
  vat: sum(parts.map(({ vat }) => vat)),
  minutes: sum(parts.map(({ minutes }) => minutes)),
  discount: sum(parts.map(({ discount }) => discount)),
  later: sum(parts.map(({ later }) => later)),
});

/** The price of one, with VAT and before any discount. */
export const unitPriceOf = ({ priceBefore, priceTotal, qty }: OfferedLine): Minor =>
  toMinor(priceBefore ?? priceTotal) / qty;

export const linesOffered = ({ lines }: Pick<Quoted, 'lines'>, as: OfferedLine['offeredAs']) =>
  lines.filter(({ offeredAs }) => offeredAs === as);

/** What approving a finding with these choices and extras takes. */
export const linesTaken = ({ lines }: Pick<Quoted, 'lines'>, lineIds: readonly string[] = []) =>
  lines.filter(({ id, offeredAs }) => offeredAs === 'needed' || lineIds.includes(id));

/** Why a decision cannot stand, or null if it can. */
export function decisionError(finding: Pick<Quoted, 'lines'>, { decision, lineIds = [] }: Decision) {
  if (decision !== 'approved') return null;
  if (lineIds.some((id) => !finding.lines.some((line) => line.id === id)))
    return 'That option is not on offer.';
  const taken = { lines: linesTaken(finding, lineIds) };
  const hasChoice = linesOffered(finding, 'choice').length > 0;
  if (hasChoice && linesOffered(taken, 'choice').length !== 1) return 'Choose one of the options.';
  return taken.lines.length > 0 ? null : 'Choose the work to add.';
}

function amountsOf({ priceTotal, priceBefore, vat, labourMinutes }: OfferedLine): Amounts {
  const total = toMinor(priceTotal);
  const discount = toMinor(priceBefore ?? priceTotal) - total;
  return { total, vat: toMinor(vat), minutes: labourMinutes, discount, later: 0 };
}

/** The one rule for what taken lines cost. `allToday` values them as a quote, whenever they could be done. */
function priceLines<Finding extends Quoted>(taken: Taken<Finding>[], allToday = false): TakenLine<Finding>[] {
  const isLater = (line: OfferedLine) => !allToday && line.availability === 'another_visit';
  const coverers = coverersOf(
    taken.map(({ line }) => line),
    isLater,
  );
  return taken.map(({ finding, line }, index) => {
    const coveredBy = coverers[index] ?? null;
    if (coveredBy) {
      const free = coveredBy.workKey === line.workKey ? 'once' : 'included';
      return { finding, line, free, coveredBy, ...NOTHING };
    }
    return isLater(line)
      ? { finding, line, free: 'another_visit', coveredBy, ...NOTHING, later: toMinor(line.priceTotal) }
      : { finding, line, free: null, coveredBy, ...amountsOf(line) };
  });
}

const take = <Finding extends Quoted>(finding: Finding, lineIds?: readonly string[]): Taken<Finding>[] =>
  linesTaken(finding, lineIds).map((line) => ({ finding, line }));

const takenIn = <Finding extends Answered>(findings: readonly Finding[]) =>
  findings.flatMap((finding) => (finding.decision === 'approved' ? take(finding, finding.takenLineIds) : []));

/** Everything that a job has approved, priced as one. `findings` are those of all its reports, oldest first. */
export function settle<Finding extends Answered>(findings: readonly Finding[]) {
  const lines = priceLines(takenIn(findings));
  return { ...addUp(lines), lines };
}

/** The lines that belong to one finding, and what they come to. */
export function shareOf<Finding extends Quoted>(priced: { lines: TakenLine<Finding>[] }, finding: Quoted) {
  const lines = priced.lines.filter((taken) => taken.finding === finding);
  return { ...addUp(lines), lines };
}

/** The decisions that one report's findings now stand at. */
export const decisionsOf = (findings: readonly Answered[]): Decisions =>
  Object.fromEntries(
    findings.flatMap(({ itemId, decision, takenLineIds }) =>
      decision === 'pending' ? [] : [[itemId, { decision, lineIds: [...takenLineIds] }]],
    ),
  );

/** Prices decisions on one report, beside what the job's other reports have agreed. */
export function priceDecisions(
  findings: readonly Quoted[],
  decisions: Decisions,
  agreedEarlier: readonly Answered[] = [],
) {
  const earlier = takenIn(agreedEarlier);
  const chosen = findings.flatMap((finding) => {
    const { decision, lineIds } = decisions[finding.itemId] ?? {};
    return decision === 'approved' ? take(finding, lineIds) : [];
  });
  const all = priceLines<Quoted>([...earlier, ...chosen]);
  const lines = all.slice(earlier.length);
  const [before, after] = [addUp(priceLines(earlier)), addUp(all.slice(0, earlier.length))];
  return {
    ...addUp(lines),
    lines,
    /** What comes off the earlier work, because these lines include it. */
    credit: {
      total: before.total - after.total,
      vat: before.vat - after.vat,
      minutes: before.minutes - after.minutes,
    },
    /** All the job's extra work. */
    visit: addUp(all),
  };
}

/** The lines of which an approval must take one, cheapest first. */
function waysToApprove(finding: Quoted): OfferedLine[] {
  const choices = linesOffered(finding, 'choice');
  const ways = choices.length || linesOffered(finding, 'needed').length ? choices : [...finding.lines];
  return ways.sort((one, other) => toMinor(one.priceTotal) - toMinor(other.priceTotal));
}

/**
 * The least that approving everything costs, and whether it could be more. Each finding starts at its cheapest
 * choice, and moves to another where that includes enough other work to lower the total.
 */
export function quotedFrom(findings: readonly Quoted[], agreedEarlier: readonly Answered[] = []) {
  const earlier = priceLines<Quoted>(takenIn(agreedEarlier), true).filter(({ free }) => !free);
  const price = (picks: readonly (OfferedLine | undefined)[]) => {
    const taken = findings.flatMap((finding, index) => take(finding, picks[index] && [picks[index].id]));
    return priceLines([...earlier, ...taken], true);
  };
  const ways = findings.map(waysToApprove);
  let picks = ways.map(([cheapest]) => cheapest);
  let best = price(picks);
  for (const [index, options] of ways.entries()) {
    for (const option of options.slice(1)) {
      const tried = picks.map((pick, at) => (at === index ? option : pick));
      const priced = price(tried);
      if (addUp(priced).total < addUp(best).total) [picks, best] = [tried, priced];
    }
  }
  const lines = best.slice(earlier.length);
  return { ...addUp(lines), lines, from: ways.some((options) => options.length > 1) };
}

/** Whether approved work already covers all that approving this finding would need. */
export function isCovered(finding: Quoted, agreed: readonly Answered[]): boolean {
  const { lines } = quotedFrom([finding], agreed);
  const approved = new Set(takenIn(agreed).map(({ line }) => line));
  return lines.length > 0 && lines.every(({ coveredBy }) => coveredBy && approved.has(coveredBy));
}
