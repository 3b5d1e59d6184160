import type { Job } from '../api/jobs';

export const payTypes = ['customer', 'warranty', 'internal'] as const;
export type PayType = (typeof payTypes)[number];

export const payTypeNames: Record<PayType, string> = {
  customer: 'Customer',
  warranty: 'Warranty',
  internal: 'Internal',
};

export const MOST_LINES = 100;

/** Whether the job is on this technician's list, as a whole or for one of its lines. */
export const isOnJob = (job: Pick<Job, 'allocatedTechId' | 'lines'>, techId: string): boolean =>
  job.allocatedTechId === techId || job.lines.some((line) => line.techId === techId);

export const technicianName = ({ lines }: Pick<Job, 'lines'>, techId: string): string =>
  lines.find((line) => line.techId === techId)?.techName ?? 'The job’s technician';

/** A job's work in a few words: `Interim service, MOT and 1 more`. */
export function workSummary({ description, lines }: Pick<Job, 'description' | 'lines'>): string {
  const [first, second, ...rest] = lines.map((line) => line.description);
  if (second === undefined) return description;
  return rest.length ? `${first}, ${second} and ${rest.length} more` : `${first} and ${second}`;
}

/** The first of A, B … Z, AA, AB … that is not taken. */
export function freeLineCode(taken: readonly string[]): string {
  const letters = (index: number): string =>
    (index < 26 ? '' : letters(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
  let index = 0;
  while (taken.includes(letters(index))) index += 1;
  return letters(index);
}
