import type { QuoteLine, VhcItem, VhcStatus } from '../api/vhc-records';
import { type Minor, sum, toMinor } from '../quote/money';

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

export function quotedTotals(items: readonly VhcItem[]): Record<Severity | 'total', Minor> {
  const totalOf = (status: Severity) =>
    linesTotal(items.filter((item) => item.status === status).flatMap(offeredLines));
  const [urgent, recommended] = [totalOf('urgent'), totalOf('recommended')];
  return { urgent, recommended, total: urgent + recommended };
}

export function countByStatus(items: readonly Pick<VhcItem, 'status'>[]): Record<VhcStatus, number> {
  const counts = { unset: 0, ok: 0, recommended: 0, urgent: 0, not_checked: 0 };
  for (const { status } of items) counts[status] += 1;
  return counts;
}

/** The work for which a price is still wanted. */
export const openPriceRequests = (items: readonly VhcItem[]): string[] =>
  items.flatMap((item) => (isFinding(item.status) && item.priceRequest) || []);

/** Groups in the order in which they first appear. */
export function groupsOf<Item extends { group: string }>(items: readonly Item[]) {
  const groups = new Map<string, Item[]>();
  for (const item of items) groups.set(item.group, [...(groups.get(item.group) ?? []), item]);
  return [...groups].map(([name, members]) => ({ name, items: members }));
}
