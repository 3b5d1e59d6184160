import type { MenuItem } from '../api/menu';
import type { WheelQuote } from '../api/tyres';
import type { PricedWork } from '../api/vhc';
import type { QuoteLine, VhcItem } from '../api/vhc-records';
import { newLine, priceMenuItem, priceWork, replaceableLines } from '../quote/lines';
import { toMinor, type VatRules } from '../quote/money';
import { unitPriceOf } from '../quote/pricing';
import { withLines } from '../vhc/edits';
import { isShort, type Tyre, tyreName } from './list';
import { isAlignment, isTyreWork } from './work';
import type { WornTyre } from './worn';

/** Prices one wheel's tyre after another. Once a tyre's stock is used up, further wheels need another visit. */
export function tyrePricer(rules: VatRules) {
  const used = new Map<string, number>();
  return (tyre: Tyre): PricedWork => {
    const { size, tier, brand, labourMinutes, price } = tyre;
    const name = tyreName(tyre);
    const needed = (used.get(name) ?? 0) + 1;
    used.set(name, needed);
    return {
      ...priceWork({ name, labourMinutes, needsParts: true }, price, rules),
      availability: isShort(tyre, needed) ? 'another_visit' : 'today',
      tyre: { size, tier, brand },
    };
  };
}

/** Alignment is offered on every wheel, so it is charged once whatever the menu says. */
export const priceAlignment = (item: MenuItem, rules: VatRules): PricedWork => ({
  ...priceMenuItem(item, rules),
  oncePerJob: true,
});

/** What to ask the server for. A line that would come out the same keeps its id, and so its discount and its link. */
export function wheelQuotes(
  wheels: readonly WornTyre[],
  alignment: MenuItem | undefined,
  rules: VatRules,
  newId: () => string,
): WheelQuote[] {
  const priceTyre = tyrePricer(rules);
  return wheels.map(({ item, tyres }) => {
    function lineFor(shown: PricedWork, offeredAs: QuoteLine['offeredAs']) {
      const same = item.quoteLines.find(
        (line) =>
          line.name === shown.name &&
          line.offeredAs === offeredAs &&
          line.availability === shown.availability &&
          line.oncePerJob === shown.oncePerJob &&
          unitPriceOf(line) === toMinor(shown.priceTotal),
      );
      return { id: same?.id ?? newId(), shown };
    }
    const isAligned = item.quoteLines.some(
      (line) => isAlignment(line) && (line.offeredAs !== 'extra' || line.decision === 'approved'),
    );
    return {
      vhcItemId: item.id,
      tyres: tyres.map((tyre) => {
        const { size, markings, tier, brand, pattern } = tyre;
        return { size, markings, tier, brand, pattern, ...lineFor(priceTyre(tyre), 'choice') };
      }),
      alignment:
        alignment && !isAligned
          ? { menuItemId: alignment.id, ...lineFor(priceAlignment(alignment, rules), 'extra') }
          : undefined,
    };
  });
}

/** A wheel's lines as the phone priced them. */
export const shownLines = ({ vhcItemId, tyres, alignment }: WheelQuote): QuoteLine[] => [
  ...tyres.flatMap(({ id, shown }) => (shown ? newLine({ id, vhcItemId, offeredAs: 'choice' }, shown) : [])),
  ...(alignment?.shown ? [newLine({ ...alignment, vhcItemId, offeredAs: 'extra' }, alignment.shown)] : []),
];

/** The lines that a wheel's new quote takes the place of, so that no wheel is sold two tyres. */
export function displacedLines(item: VhcItem, { tyres, alignment }: WheelQuote): QuoteLine[] {
  const kept = [...tyres.map(({ id }) => id), alignment?.id];
  return replaceableLines(item).filter(
    (line) =>
      !kept.includes(line.id) && (isTyreWork(line) || (isAlignment(line) && line.offeredAs === 'extra')),
  );
}

/** The item once its wheel's quote is made. Making it twice changes nothing more. */
export function withTyres(item: VhcItem, wheel: WheelQuote, lines = shownLines(wheel)): VhcItem {
  const displaced = displacedLines(item, wheel);
  return withLines(item, [
    ...item.quoteLines.filter((line) => !displaced.includes(line)),
    ...lines.filter(({ id, vhcItemId }) => vhcItemId === item.id && !item.quoteLineIds.includes(id)),
  ]);
}
