import type { TakenLine } from './pricing';

/** Why a line that was taken adds nothing today, or null if it is charged. */
export function whyFree({ free, coveredBy }: Pick<TakenLine, 'free' | 'coveredBy'>): string | null {
  if (free === 'included') return `Included in ${coveredBy?.name}`;
  return free && { once: 'Charged once', another_visit: 'Needs another visit' }[free];
}
