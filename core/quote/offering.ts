import type { LinePlace, OfferedAs } from '../api/offer-records';
import type { QuoteLine, VhcItem } from '../api/vhc-records';
import { offeredLines } from '../vhc/findings';
import { replaceableLines } from './lines';

export const offeredAsWords: Record<OfferedAs, string> = {
  needed: 'Needed',
  choice: 'Choice',
  extra: 'Extra',
};

const openLines = (item: VhcItem, as: OfferedAs) =>
  replaceableLines(item).filter(({ offeredAs }) => offeredAs === as);

export const withoutLine = (item: VhcItem, line: QuoteLine): VhcItem => ({
  ...item,
  quoteLines: item.quoteLines.filter(({ id }) => id !== line.id),
});

/** A choice needs something to be chosen against, and the customer chooses only once. */
export const takesChoice = (item: VhcItem): boolean =>
  replaceableLines(item).some(({ offeredAs }) => offeredAs !== 'extra') &&
  !item.quoteLines.some(({ offeredAs, decision }) => offeredAs === 'choice' && decision === 'approved');

/** The lines of which one must become a choice beside a finding's first. None once it has choices. */
export const possibleAlternatives = (item: VhcItem): QuoteLine[] =>
  openLines(item, 'choice').length > 0 ? [] : openLines(item, 'needed');

/** The choice that has nothing to be chosen against once this line stops being one. */
export function choiceLeftAlone(item: VhcItem, line: QuoteLine): QuoteLine | undefined {
  const [other, ...more] = openLines(withoutLine(item, line), 'choice');
  return line.offeredAs === 'choice' && takesChoice(item) && more.length === 0 ? other : undefined;
}

/** Where another finding has this one's work and the new work too, as the other wheel does, it is offered alike. */
export function offeredAlready(
  items: readonly VhcItem[],
  item: VhcItem,
  workKey: string,
): LinePlace | undefined {
  for (const other of items.filter(({ id }) => id !== item.id)) {
    const there = new Map(offeredLines(other).map((line) => [line.workKey, line.offeredAs]));
    const offeredAs = there.get(workKey);
    if (!offeredAs || item.quoteLines.length === 0) continue;
    if (!item.quoteLines.every((line) => there.has(line.workKey))) continue;
    if (offeredAs !== 'choice') return { offeredAs };
    const possible = possibleAlternatives(item);
    const alternative = possible.find((line) => there.get(line.workKey) === 'choice');
    if (takesChoice(item) && (alternative || possible.length === 0))
      return { offeredAs, alternativeTo: alternative?.id };
  }
  return undefined;
}
