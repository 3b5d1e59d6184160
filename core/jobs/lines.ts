import type { Job } from '../api/jobs';
import { techniciansOf } from '../clock/own-clock';

export const payTypes = ['customer', 'warranty', 'internal'] as const;
export type PayType = (typeof payTypes)[number];

export const payTypeNames: Record<PayType, string> = {
  customer: 'Customer',
  warranty: 'Warranty',
  internal: 'Internal',
};

export const MOST_LINES = 100;

/** Whether the job is on this technician's list: as a whole, for one of its lines, or as a helper. */
export const isOnJob = (job: Pick<Job, 'allocatedTechId' | 'lines' | 'helpers'>, techId: string): boolean =>
  job.allocatedTechId === techId ||
  job.lines.some((line) => line.techId === techId) ||
  job.helpers.some(({ id }) => id === techId);

export const technicianName = (job: Pick<Job, 'lines' | 'helpers'>, techId: string): string =>
  techniciansOf(job).find(({ id }) => id === techId)?.name ?? 'The job’s technician';

/** Each line that time can be booked to, under the name that people know it by. */
export const namedLines = ({ lines, approvedLines }: Pick<Job, 'lines' | 'approvedLines'>) => [
  ...lines.map(({ id, code, description }) => ({ id, name: `${code}: ${description}` })),
  ...approvedLines.map(({ id, description }) => ({ id, name: description })),
];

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
