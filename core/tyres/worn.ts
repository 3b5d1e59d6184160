import type { EnteredSizes } from '../api/tyres';
import type { TyreSizes, VhcItem } from '../api/vhc-records';
import { isFinding } from '../vhc/findings';
import { bestTyre, type Tier, tiers, type Tyre, tyreName, unpackTyres } from './list';
import { readSidewall, type Sidewall, tidySidewall } from './size';
import { wheelOf } from './wheels';
import { isSettled } from './work';

export interface WornTyre {
  item: VhcItem;
  fitted: Sidewall | null;
  /** The best of each grade that the list has for it. */
  tyres: Tyre[];
}

export const mayNeedTyre = (item: VhcItem) =>
  isFinding(item.status) && wheelOf(item) !== undefined && !isSettled(item);

const UNMEASURED = Number.MAX_SAFE_INTEGER;

const worstFirst = (a: VhcItem, b: VhcItem) =>
  Number(b.status === 'urgent') - Number(a.status === 'urgent') ||
  (a.value ?? UNMEASURED) - (b.value ?? UNMEASURED);

export function sizesAfter(known: TyreSizes | null, entered: EnteredSizes = {}): TyreSizes | null {
  const { front = known?.front, rear = known?.rear } = entered;
  if (!front) return null;
  const sizes = { front: tidySidewall(front), rear: tidySidewall(rear ?? front), fromEarlierVisit: false };
  return sizes.rear === sizes.front ? { ...sizes, rear: null } : sizes;
}

export const sizeOn = (item: VhcItem, sizes: TyreSizes | null) =>
  sizes && readSidewall((wheelOf(item)?.axle === 'rear' && sizes.rear) || sizes.front);

/** What the list can offer for these wheels. The worst comes first, and so has first call on the stock. */
export function matchTyres(
  items: readonly VhcItem[],
  sizes: TyreSizes | null,
  shortlists: Record<string, string>,
): WornTyre[] {
  const wheels = [...items].sort(worstFirst).map((item) => ({ item, fitted: sizeOn(item, sizes) }));
  return wheels.map(({ item, fitted }) => {
    if (!fitted) return { item, fitted, tyres: [] };
    const list = unpackTyres(fitted.size, shortlists[fitted.size]);
    const needed = wheels.filter((wheel) => wheel.fitted?.size === fitted.size).length;
    return { item, fitted, tyres: tiers.flatMap((tier) => bestTyre(list, fitted, tier, needed) ?? []) };
  });
}

/** The different tyres that a grade offers, each with the number of wheels that it is for. */
export function tyresOfGrade(wheels: readonly WornTyre[], tier: Tier) {
  const counts = new Map<string, { tyre: Tyre; needed: number }>();
  for (const tyre of wheels.flatMap(({ tyres }) => tyres).filter((each) => each.tier === tier)) {
    const name = tyreName(tyre);
    counts.set(name, { tyre, needed: (counts.get(name)?.needed ?? 0) + 1 });
  }
  return [...counts.values()];
}
