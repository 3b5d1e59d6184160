import type { Job } from '@workshop/core/api/jobs';
import type { Vhc, VhcItem } from '@workshop/core/api/vhc-records';
import { quotedFrom } from '@workshop/core/quote/pricing';
import { tiers } from '@workshop/core/tyres/list';
import { displacedLines, shownLines, wheelQuotes } from '@workshop/core/tyres/quote';
import { alignmentFor, isAlignment, otherWork } from '@workshop/core/tyres/work';
import { matchTyres, mayNeedTyre } from '@workshop/core/tyres/worn';
import { useState } from 'react';
import { useProfile, useServerData } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';

/** A wheel that has other work is left out until it is ticked, and a quote opens again as it was left. */
function firstLeftOut(worn: VhcItem[]): string[] {
  const lines = worn.flatMap(({ quoteLines }) => quoteLines);
  const wheels = worn.filter(
    (item) => otherWork(item).length > 0 && !item.quoteLines.some(({ tyre }) => tyre),
  );
  const grades = tiers.filter((tier) => !lines.some(({ tyre }) => tyre?.tier === tier));
  const isQuoted = grades.length < tiers.length;
  return [
    ...wheels.map(({ id }) => id),
    ...(isQuoted ? grades : []),
    ...(isQuoted && !lines.some(isAlignment) ? ['alignment'] : []),
  ];
}

/** The tick of a wheel's item id, of a grade, or of `alignment`. */
export type Tick = (key: string) => { value: boolean; onChange: (on: boolean) => void };

/** What is ticked in "Quote tyres", and the quote that it comes to. */
export function useTyreQuote(job: Job, { items, tyreSizes }: Vhc, shortlists: Record<string, string>) {
  const { dealership } = useProfile();
  const { device } = useSession();
  const menu = useServerData('listMenuItems', {}).data;
  const alignment = menu && alignmentFor(menu, job.vehicle);
  const worn = items.filter(mayNeedTyre);
  const [leftOut, setLeftOut] = useState(() => firstLeftOut(worn));
  const isTicked = (key: string) => !leftOut.includes(key);
  const tick: Tick = (key) => ({
    value: isTicked(key),
    onChange: (on) => setLeftOut((now) => (on ? now.filter((each) => each !== key) : [...now, key])),
  });

  const ticked = worn.filter(({ id }) => isTicked(id));
  const wheels = matchTyres(ticked, tyreSizes, shortlists);
  const offered = wheels
    .map((wheel) => ({ ...wheel, tyres: wheel.tyres.filter(({ tier }) => isTicked(tier)) }))
    .filter(({ tyres }) => tyres.length > 0);
  const quotes = wheelQuotes(
    offered,
    isTicked('alignment') ? alignment : undefined,
    dealership,
    device.newId,
  );
  return {
    worn,
    wheels,
    alignment,
    tick,
    quotes,
    price: quotedFrom(quotes.map((quote) => ({ itemId: quote.vhcItemId, lines: shownLines(quote) }))),
    displaced: offered.flatMap(({ item }, at) => (quotes[at] ? displacedLines(item, quotes[at]) : [])),
  };
}
