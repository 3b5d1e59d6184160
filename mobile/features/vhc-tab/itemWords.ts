import type { VhcItem } from '@workshop/core/api/vhc-records';
import { lacksReading, readingText, suggestedStatus } from '@workshop/core/vhc/measurement';
import { briefDay } from '@workshop/core/report/words';
import { statusWords } from '@workshop/core/vhc/findings';

export const measured = ({ value, unit }: Pick<VhcItem, 'value' | 'unit'>) =>
  value === null ? '' : `${readingText(value)} ${unit}`;

export const lastVisitWords = ({ lastVisit, unit }: VhcItem) =>
  lastVisit && `Was ${measured({ value: lastVisit.value, unit })} on ${briefDay(lastVisit.date)}`;

/** Which of a tyre's readings counts, and what the reading suggests where the technician has overruled it. */
export function measurementWords(item: VhcItem): string | null {
  if (lacksReading(item)) return 'A reading is required';
  const suggested = suggestedStatus(item.value, item.gauge);
  if (!suggested) return null;
  if (suggested !== item.status) return `${measured(item)} suggests ${statusWords[suggested]}`;
  return item.gauge?.threeReadings ? `Lowest reading ${measured(item)}` : null;
}

export const lateWords: Record<NonNullable<VhcItem['changedAfter']>, string> = {
  moved: 'Changed after the job was reassigned',
  cancelled: 'Changed after the job was cancelled',
  complete: 'Changed after the job was completed',
};
