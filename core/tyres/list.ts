import type { Minor } from '../quote/money';
import { ratingOf, type Sidewall, writeSidewall } from './size';

export const tiers = ['budget', 'mid', 'premium'] as const;
export type Tier = (typeof tiers)[number];

export const tierWords: Record<Tier, string> = { budget: 'Budget', mid: 'Mid-range', premium: 'Premium' };

/** One tyre on the dealership's list. */
export interface Tyre extends Sidewall {
  tier: Tier;
  brand: string;
  pattern: string;
  /** Fitted, with or without VAT as the dealership keeps its menu. */
  price: Minor;
  /** Null where the list gives no stock. Such a tyre is taken to be available. */
  onHand: number | null;
  labourMinutes: number;
}

export const tyreMake = ({ brand, pattern }: Pick<Tyre, 'brand' | 'pattern'>) => `${brand} ${pattern}`.trim();

/** As the customer, the parts team and the planner read it. */
export const tyreName = (tyre: Tyre) =>
  `${tierWords[tyre.tier]} tyre: ${tyreMake(tyre)}, ${writeSidewall(tyre)}`;

export const isShort = ({ onHand }: Pick<Tyre, 'onHand'>, needed: number) =>
  onHand !== null && onHand < needed;

export function stockWords({ onHand }: Pick<Tyre, 'onHand'>, needed = 1): string {
  if (onHand === null) return 'Stock not counted';
  if (onHand === 0) return 'None in stock';
  return `${onHand < needed ? 'Only ' : ''}${onHand}\u00a0in\u00a0stock`;
}

/** In stock, then not counted, then short. */
const stockRank = (tyre: Tyre, needed: number) => (isShort(tyre, needed) ? 2 : Number(tyre.onHand === null));

const wholeName = (tyre: Tyre) => `${tyreMake(tyre)} ${tyre.markings}`;

/** Ties are broken by plain comparison, which a phone and the server do alike. */
const cheapestFirst = (a: Tyre, b: Tyre) => a.price - b.price || (wholeName(a) < wholeName(b) ? -1 : 1);

/** A rating that the list does not give rules nothing out. */
function strengthOf({ markings, pattern }: Tyre) {
  const { load = Infinity, speed = Infinity, runFlat } = ratingOf(`${markings} · ${pattern}`);
  return { load, speed, runFlat };
}

function bears(tyre: Tyre, { load = 0, speed = 0, runFlat }: ReturnType<typeof ratingOf>) {
  const strength = strengthOf(tyre);
  return strength.load >= load && strength.speed >= speed && (strength.runFlat || !runFlat);
}

/** A grade's tyre for a car: never rated below the car's own, in stock if any is, and then the cheapest. */
export function bestTyre(list: readonly Tyre[], fitted: Sidewall, tier: Tier, needed: number) {
  const rating = ratingOf(fitted.markings);
  return list
    .filter((tyre) => tyre.size === fitted.size && tyre.tier === tier && bears(tyre, rating))
    .sort((a, b) => stockRank(a, needed) - stockRank(b, needed) || cheapestFirst(a, b))
    .at(0);
}

const WHEEL_COUNTS = [1, 2, 3, 4];

/** Those of one size's tyres that `bestTyre` could ever choose, which are all that a phone needs. */
export function shortlistOf(ofOneSize: readonly Tyre[]): Tyre[] {
  const kept: Tyre[] = [];
  for (const tyre of [...ofOneSize].sort(cheapestFirst)) {
    const strength = strengthOf(tyre);
    const beats = (cheaper: Tyre) =>
      cheaper.tier === tyre.tier &&
      WHEEL_COUNTS.every((needed) => stockRank(cheaper, needed) <= stockRank(tyre, needed)) &&
      bears(cheaper, strength);
    if (!kept.some(beats)) kept.push(tyre);
  }
  return kept;
}

type Packed = [Tier, brand: string, pattern: string, markings: string, Minor, number | null, minutes: number];

/** A size's tyres travel and are stored as one piece of text, so a phone unpacks only the size in hand. */
export const packTyres = (tyres: readonly Tyre[]): string =>
  JSON.stringify(
    tyres.map(({ tier, brand, pattern, markings, price, onHand, labourMinutes }): Packed => {
      return [tier, brand, pattern, markings, price, onHand, labourMinutes];
    }),
  );

export const unpackTyres = (size: string, packed = '[]'): Tyre[] =>
  (JSON.parse(packed) as Packed[]).map(([tier, brand, pattern, markings, price, onHand, labourMinutes]) => {
    return { size, tier, brand, pattern, markings, price, onHand, labourMinutes };
  });
