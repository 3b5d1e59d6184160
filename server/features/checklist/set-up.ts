import type { ChecklistTemplate } from '@workshop/core/api/checklist';
import { templateFor } from '@workshop/core/jobs/checklist';
import { sql } from 'kysely';
import { toFlag } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { loadTemplates } from './templates';

/** Gives the job its template's items. Whatever else was already ticked or noted stays, and is no longer mandatory. */
export async function fitChecklist(work: Work, job: JobRow, templates?: ChecklistTemplate[]) {
  const { db } = work;
  const items = templateFor(job, templates ?? (await loadTemplates(work)))?.items ?? [];
  await db
    .updateTable('checklistItems')
    .set({ mandatory: 0, removed: sql`case when done = 0 and note is null then 1 else removed end` })
    .where((item) => item.and({ jobId: job.id, origin: 'template' }))
    .execute();
  if (items.length === 0) return;
  await db
    .insertInto('checklistItems')
    .values(
      items.map(({ key, label, mandatory }, position) => ({
        jobId: job.id,
        key,
        label,
        mandatory: toFlag(mandatory),
        origin: 'template',
        position,
      })),
    )
    .onConflict((existing) =>
      existing.columns(['jobId', 'key']).doUpdateSet(({ ref }) => ({
        label: ref('excluded.label'),
        mandatory: ref('excluded.mandatory'),
        position: ref('excluded.position'),
        removed: 0,
      })),
    )
    .execute();
}

const jobsNotBegun = ({ db, dealership }: Work) =>
  db
    .selectFrom('jobs')
    .selectAll()
    .where('dealershipId', '=', dealership.id)
    .where('status', '=', 'allocated')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('checklistItems')
            .select('key')
            .whereRef('jobId', '=', 'jobs.id')
            .where('at', 'is not', null),
        ),
      ),
    );

/** After a job's plan has changed. A new job type, or a template edited while the job was cancelled, reaches it if it has not begun. */
export async function refitChecklist(work: Work, before: JobRow, job: JobRow) {
  if (job.jobType === before.jobType && before.status !== 'cancelled') return;
  if (await jobsNotBegun(work).where('id', '=', job.id).executeTakeFirst()) await fitChecklist(work, job);
}

/** The controller's choice for a locked job, which reaches it even once it has begun. */
export async function chooseTemplate(work: Work, job: JobRow, checklistTemplateId: string | null) {
  if (checklistTemplateId === job.checklistTemplateId) return job;
  await work.db.updateTable('jobs').set({ checklistTemplateId }).where('id', '=', job.id).execute();
  const changed = { ...job, checklistTemplateId };
  await fitChecklist(work, changed);
  return changed;
}

/** Makes a change to a template, and passes it on to the jobs that use it and have not begun. */
export async function changeTemplate<Result>(
  work: Work,
  id: string,
  change: () => Promise<Result>,
): Promise<Result> {
  const before = await loadTemplates(work);
  const result = await change();
  const after = await loadTemplates(work);
  for (const job of await jobsNotBegun(work).orderBy('id').execute()) {
    if (templateFor(job, before)?.id !== id && templateFor(job, after)?.id !== id) continue;
    await fitChecklist(work, await lockJob(work, job.id), after);
  }
  return result;
}
