import { conflict } from '../../platform/refusals';
import { isHeld } from '../../platform/restores';
import type { Work } from '../../platform/work';

/** After a restore, the job's contact may be one that has since been corrected. */
export async function refuseHeldLink({ db }: Work, jobId: string) {
  if (await isHeld(db, jobId))
    throw conflict(
      'link_held',
      'This job’s link is on hold after a restore. A controller must look it over first.',
    );
}
