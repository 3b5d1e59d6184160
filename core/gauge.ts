import type { Measurement } from './api/offer-records';

type Limits = NonNullable<Measurement['limits']>;

/** The bar ends at twice the recommended limit, which keeps the three bands readable whatever the unit. */
const SCALE = 2;

export const formatReading = (value: number, unit: string | null): string =>
  !unit || unit === '%' ? `${value}${unit ?? ''}` : `${value} ${unit}`;

/** Where the urgent band ends, the recommended band ends, and the reading stands: percentages of the bar. */
export function gaugeLayout(value: number, { urgentBelow, recommendedBelow }: Limits) {
  const end = recommendedBelow * SCALE || 1;
  const along = (reading: number) => Math.round(Math.min(Math.max(reading / end, 0), 1) * 100);
  return {
    urgentEnd: along(urgentBelow),
    recommendedEnd: along(recommendedBelow),
    marker: Math.min(Math.max(along(value), 1), 99),
  };
}

/** The sentence that tells the customer what to hold the reading against. */
export function limitSentence({ unit, limits }: Measurement): string {
  if (!limits) return '';
  const limit = formatReading(limits.urgentBelow, unit);
  return limits.legal ? `The legal limit is ${limit}.` : `Below ${limit} is urgent.`;
}
