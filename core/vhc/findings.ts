import type { QuoteLine, VhcItem, VhcStatus } from '../api/vhc-records';
import { type Minor, sum, toMinor } from '../quote/money';
import { addUp, type Quoted, quotedFrom } from '../quote/pricing';

export type Severity = 'urgent' | 'recommended';

export const statusWords: Record<VhcStatus, string> = {
  unset: 'Not set',
  ok: 'OK',
  recommended: 'Recommended',
  urgent: 'Urgent',
  not_checked: 'Not checked',
};

export const isFinding = (status: VhcStatus): status is Severity =>
  status === 'urgent' || status === 'recommended';

/** Turning an item back to OK takes its lines off the offer. */
export const offeredLines = (item: Pick<VhcItem, 'status' | 'quoteLines'>): QuoteLine[] =>
  isFinding(item.status) ? item.quoteLines : [];

export const hasApprovedWork = (item: Pick<VhcItem, 'quoteLines'>): boolean =>
  item.quoteLines.some((line) => line.decision === 'approved');

export const linesTotal = (lines: readonly Pick<QuoteLine, 'priceTotal'>[]): Minor =>
  sum(lines.map((line) => toMinor(line.priceTotal)));

/** Once the customer has approved, a finding is worth what they took, and no longer its cheapest choice. */
function asQuoted(item: VhcItem): Quoted {
  const lines = offeredLines(item);
  const open = hasApprovedWork(item)
    ? lines.filter((line) => line.decision !== 'declined' || line.offeredAs === 'needed')
    : lines;
  return {
    itemId: item.id,
    lines: open.map((line) => (line.decision === 'approved' ? { ...line, offeredAs: 'needed' } : line)),
  };
}

/** The least that all the quoted work costs. `from` says that the customer has dearer choices. */
export function quotedTotals(
  items: readonly VhcItem[],
): Record<Severity | 'total', Minor> & { from: boolean } {
  const { total, from, lines } = quotedFrom(items.map(asQuoted));
  const urgentIds = items.filter(({ status }) => status === 'urgent').map(({ id }) => id);
  const urgent = addUp(lines.filter(({ finding }) => urgentIds.includes(finding.itemId))).total;
  return { urgent, recommended: total - urgent, total, from };
}

export function countByStatus(items: readonly Pick<VhcItem, 'status'>[]): Record<VhcStatus, number> {
  const counts = { unset: 0, ok: 0, recommended: 0, urgent: 0, not_checked: 0 };
  for (const { status } of items) counts[status] += 1;
  return counts;
}

/** Groups in the order in which they first appear. */
export function groupsOf<Item extends { group: string }>(items: readonly Item[]) {
  const groups = new Map<string, Item[]>();
  for (const item of items) groups.set(item.group, [...(groups.get(item.group) ?? []), item]);
  return [...groups].map(([name, members]) => ({ name, items: members }));
}
