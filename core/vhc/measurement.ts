import type { Gauge, VhcItem, VhcStatus } from '../api/vhc-records';
import { statusWords } from './findings';

export const readingNames = ['Inner', 'Middle', 'Outer'] as const;

type Reading = { value: number | null } | { error: string };

/** Why a number cannot be a reading on this gauge, or null when it can. */
export function readingError(value: number, gauge: Gauge): string | null {
  return value >= 0 && value <= gauge.max ? null : `Enter 0 to ${gauge.max} ${gauge.unit}`;
}

/** Reads a measurement as people type it: `2,5`, `2.5 mm` or `02.5`. An empty field is no value, not 0. */
export function parseReading(typed: string, gauge: Gauge): Reading {
  const text = typed.trim().toLowerCase();
  if (!text) return { value: null };
  const unit = gauge.unit.toLowerCase();
  const digits = (text.endsWith(unit) ? text.slice(0, -unit.length) : text).trim();
  const decimal = digits.replace(',', '.').replace(/^[−–]/, '-');
  if (!/^-?(\d+\.?\d*|\.\d+)$/.test(decimal)) return { error: 'Enter a number, such as 2.5' };
  if (/\.\d{3}/.test(decimal)) return { error: 'Use at most two decimal places' };
  const value = Number(decimal);
  const error = readingError(value, gauge);
  return error ? { error } : { value: Math.abs(value) };
}

/** `2` → `"2.0"`. Two places are kept, as rounding 1.55 up would put an illegal tyre on the limit. */
export const readingText = (value: number): string => value.toFixed(2).replace(/0$/, '');

export function lowestReading(readings: readonly (number | null)[]): number | null {
  const taken = readings.filter((reading) => reading !== null);
  return taken.length ? Math.min(...taken) : null;
}

export function suggestedStatus(value: number | null, gauge: Gauge | null) {
  if (value === null || !gauge) return null;
  if (value < gauge.urgentBelow) return 'urgent';
  return value < gauge.recommendedBelow ? 'recommended' : 'ok';
}

type Measured = Pick<VhcItem, 'value' | 'gauge'>;

export const lacksReading = ({
  status,
  value,
  gauge,
}: Pick<VhcItem, 'status'> & Partial<Measured>): boolean =>
  gauge?.required === true && value === null && status !== 'not_checked';

/** Why only a tap on the item itself can make it OK, or null when nothing speaks against it. */
export function doubtAbout(item: Measured & Pick<VhcItem, 'status' | 'readings'>): string | null {
  const { value, gauge, readings, status } = item;
  if (lacksReading(item)) return 'Its reading is required';
  const suggested = suggestedStatus(value, gauge);
  if (value === null || !suggested) return null;
  if (suggested !== 'ok') return `${readingText(value)} ${gauge?.unit} suggests ${statusWords[suggested]}`;
  return status === 'unset' && readings?.includes(null) ? 'A reading is missing' : null;
}

const gravity: Record<VhcStatus, number> = { unset: 0, not_checked: 0, ok: 1, recommended: 2, urgent: 3 };

/**
 * The status follows the measurement until the technician overrules it. After that only a reading in a
 * new, worse band moves it, so a deep tread never clears a tyre that was marked urgent for a bulge.
 */
export function statusAfterMeasuring(
  item: Pick<VhcItem, 'status' | 'value' | 'gauge'>,
  value: number | null,
): VhcStatus {
  const before = suggestedStatus(item.value, item.gauge);
  const after = suggestedStatus(value, item.gauge);
  if (after === null || after === before) return item.status;
  return item.status === before || gravity[after] > gravity[item.status] ? after : item.status;
}
