import { fromJson } from '../../platform/database/columns';
import type { Request } from '../../platform/http/implement';
import { conflict, invalidField } from '../../platform/refusals';
import type { Work } from '../../platform/work';
import { lockOpenJob } from '../jobs/access';
import { storedLines } from '../jobs/lines';
import { worksOn } from '../jobs/technicians';
import { unavailableAmong } from '../planning/technicians';
import { changeJob } from '../planning/write';
import { replanJob } from './plan';

/** Hands over whatever one technician has of a job: the job itself, their lines, or their place as a helper. */
export async function moveJob(work: Work, { params, body: { from, to } }: Request<'moveJob'>) {
  const job = await lockOpenJob(work, params.id);
  if (from ? !worksOn(job, from) : job.allocatedTechId !== null)
    throw conflict('job_moved', `Job ${job.plannerRef} has already been moved. Look at the board again.`);
  if (to && (await unavailableAmong(work, [to])).length > 0)
    throw invalidField('to', 'Choose an active technician');

  const lines = await storedLines(work, job);
  const helpers = fromJson(job.helpers);
  let moved = job;
  if (from && (helpers.includes(from) || lines.some(({ techId }) => techId === from)))
    moved = await changeJob(work, job, {
      lines: lines.map((line) => (line.techId === from ? { ...line, techId: to } : line)),
      helpers: [...new Set(helpers.flatMap((id) => (id === from ? (to ?? []) : id)))],
    });
  return job.allocatedTechId === from ? replanJob(work, { params, body: { allocatedTechId: to } }) : moved;
}
