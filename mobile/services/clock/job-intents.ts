import type { LineEdit } from '@workshop/core/api/job-lines';
import type { Job, JobLine } from '@workshop/core/api/jobs';
import { writeUpPartNames, writeUpParts } from '@workshop/core/jobs/write-up';
import type { Intent } from '../outbox/action';

function describe({ done, ...written }: LineEdit): string {
  const typed = writeUpParts
    .filter((part) => part in written)
    .map((part) => `${writeUpPartNames[part]}: ${written[part] || 'cleared'}`);
  return [...(done === undefined ? [] : [done ? 'Done' : 'Not done']), ...typed].join('\n');
}

export const editLine = (job: Job, line: JobLine, body: LineEdit): Intent<'updateJobLine'> => ({
  route: 'updateJobLine',
  jobId: job.id,
  summary: `Line ${line.code} of job ${job.plannerRef}. ${describe(body)}`,
  input: { params: { id: job.id, lineId: line.id }, body },
});

export const joinJob = (job: Job, user: { id: string; displayName: string }): Intent<'joinJob'> => ({
  route: 'joinJob',
  jobId: job.id,
  summary: `Join job ${job.plannerRef}`,
  input: { params: { id: job.id } },
  shownJob: { ...job, helpers: [...job.helpers, { id: user.id, name: user.displayName }] },
});
