import type { Job } from '../api/jobs';
import { makeAndModel } from '../vehicles/label';

export const vehicleName = ({ vehicle }: Job) => makeAndModel(vehicle);

/** Joins whichever of the parts are known. */
export const dotted = (...parts: (string | null | undefined | false)[]) => parts.filter(Boolean).join(' · ');
