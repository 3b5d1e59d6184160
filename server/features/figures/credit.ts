import type { Figures } from '@workshop/core/api/figures';

/** Adds to one technician's figures and, if they are in view, to the total. It also counts the job's car, once. */
export type Credit = (techId: string | null, add: (figures: Figures) => void, jobId?: string) => void;
