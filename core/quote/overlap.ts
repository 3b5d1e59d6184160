import type { OfferedLine } from '../api/offer-records';
import { toMinor } from './money';

/** Whether doing one line's work also does the other's. */
export function covers(one: OfferedLine, other: OfferedLine): boolean {
  if (one.id === other.id) return true;
  if (other.workKey === null) return false;
  return one.workKey === other.workKey
    ? one.oncePerJob || other.oncePerJob
    : one.includes.includes(other.workKey);
}

/**
 * For each line, the line that pays for its work, or null if it pays for itself. Of lines that cover each other
 * the cheapest is charged, so the total does not depend on the order of approval. Work that waits for another
 * visit never stands in for today's.
 */
export function coverersOf(
  lines: readonly OfferedLine[],
  isLater: (line: OfferedLine) => boolean,
): (OfferedLine | null)[] {
  const nodes = lines.map((line) => ({ line, reach: new Set<object>() }));
  for (const node of nodes) {
    const reached = new Set([node]);
    for (const { line: one } of reached) {
      for (const other of nodes) {
        if (covers(one, other.line) && (!isLater(one) || isLater(other.line))) reached.add(other);
      }
    }
    node.reach = reached;
  }
  // A line that covers another, and is not covered by it, reaches more lines, so it comes first.
  const ranked = [...nodes].sort(
    (one, other) =>
      other.reach.size - one.reach.size ||
      other.line.qty - one.line.qty ||
      toMinor(one.line.priceTotal) - toMinor(other.line.priceTotal),
  );
  return nodes.map((node) => {
    const payer = ranked.find(({ reach }) => reach.has(node));
    return payer && payer !== node ? payer.line : null;
  });
}
