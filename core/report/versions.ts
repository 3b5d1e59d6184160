import type { Decisions, FindingChange, NamedFinding, Offer, OfferedFinding } from '../api/offer-records';
import { hasLostWork, isStillQuoted, revisionOf } from './offer';

export const hasItem = (findings: readonly { itemId: string }[], { itemId }: { itemId: string }): boolean =>
  findings.some((each) => each.itemId === itemId);

const named = ({ itemId, label }: NamedFinding): NamedFinding => ({ itemId, label });

/** The findings that went out, and that the health check no longer stands behind. */
export const outdatedIn = (sent: Offer, current: Offer): NamedFinding[] =>
  sent.findings
    .filter((finding) => !hasItem(current.findings, finding) || hasLostWork([finding], current))
    .map(named);

export const without = (offer: Offer, left: readonly NamedFinding[]): Offer => ({
  ...offer,
  findings: offer.findings.filter((finding) => !hasItem(left, finding)),
});

function changeIn(before: OfferedFinding | undefined, after: OfferedFinding): FindingChange['change'] | null {
  if (!before) return 'added';
  const sameWork = before.lines.length === after.lines.length && isStillQuoted(before.lines, after.lines);
  // What was declined as a recommendation may be wanted once it is urgent.
  if (!sameWork || before.status !== after.status) return 'requoted';
  const [was, is] = [before, after].map((one) => revisionOf({ findings: [one], ok: [], notChecked: [] }));
  return was === is ? null : 'reworded';
}

/** What a new version changes. `unseen` are earlier changes that the customer has yet to look at, and must still hear of. */
export function changesBetween(
  before: Offer,
  after: Offer,
  unseen: readonly FindingChange[] = [],
): FindingChange[] {
  const present = after.findings.flatMap((finding) => {
    const isIt = ({ itemId }: NamedFinding) => itemId === finding.itemId;
    const [now, earlier] = [changeIn(before.findings.find(isIt), finding), unseen.find(isIt)?.change];
    const change = now === 'added' || (now === 'requoted' && earlier !== 'added') ? now : (earlier ?? now);
    return change ? { ...named(finding), change } : [];
  });
  const gone = [...unseen.filter(({ change }) => change === 'removed'), ...before.findings]
    .filter((finding) => !hasItem(after.findings, finding))
    .map((finding) => ({ ...named(finding), change: 'removed' as const }));
  return [...present, ...gone];
}

/** The choices that still mean what they meant: those on findings whose work is as it was. */
export function choicesKept(choices: Decisions, before: Offer, after: Offer): Decisions {
  const redone = changesBetween(before, after).filter(({ change }) => change !== 'reworded');
  return Object.fromEntries(Object.entries(choices).filter(([itemId]) => !hasItem(redone, { itemId })));
}
