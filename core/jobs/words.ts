import type { Job } from '../api/jobs';

export const vehicleName = ({ vehicle }: Job) => `${vehicle.make} ${vehicle.model}`.trim();

/** Joins whichever of the parts are known. */
export const dotted = (...parts: (string | null | undefined | false)[]) => parts.filter(Boolean).join(' · ');
