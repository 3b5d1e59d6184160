import type { Measurement } from '../api/offer-records';
import { readingText } from './measurement';

type Limits = NonNullable<Measurement['limits']>;

/** The bar ends at twice the recommended limit, which keeps the three bands readable whatever the unit. */
const SCALE = 2;

export function formatReading(value: number, unit: string | null): string {
  return unit === '%' ? `${value}%` : `${readingText(value)}\u00a0${unit ?? ''}`.trim();
}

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

export const isIllegal = (measurement: Measurement | null): boolean =>
  Boolean(measurement?.limits?.legal && measurement.value < measurement.limits.urgentBelow);

/** The sentence that tells the customer what to hold the reading against. */
export function limitSentence(measurement: Measurement): string {
  const { unit, limits } = measurement;
  if (!limits) return '';
  const limit = formatReading(limits.urgentBelow, unit);
  if (isIllegal(measurement)) return `This is below the legal limit of ${limit}.`;
  return limits.legal ? `The legal limit is ${limit}.` : `Below ${limit} is urgent.`;
}
