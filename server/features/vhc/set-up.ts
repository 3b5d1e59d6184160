import { openStatuses } from '@workshop/core/api/jobs';
import { itemsForFuel } from '@workshop/core/vehicles/fuel';
import { lastingId } from '../../platform/restores';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { dropItems, restoreItems } from './dropped-items';
import { currentTemplate } from './template';

/** Gives the job the template's items for its fuel. An item that is already there keeps its id, which phones hold. */
async function fitItems(work: Work, job: JobRow): Promise<string[]> {
  const template = await currentTemplate(work);
  const { fuelType } = await work.db
    .selectFrom('vehicles')
    .select('fuelType')
    .where('id', '=', job.vehicleId)
    .executeTakeFirstOrThrow();
  const rows = itemsForFuel(template.items, fuelType).map(({ key, group, label, gauge }, position) => ({
    id: lastingId(job.id, 'item', key),
    jobId: job.id,
    templateId: template.id,
    key,
    position,
    group,
    label,
    unit: gauge?.unit ?? null,
  }));
  if (rows.length === 0) return [];
  await work.db
    .insertInto('vhcItems')
    .values(rows)
    .onConflict((existing) =>
      existing.columns(['jobId', 'key']).doUpdateSet(({ ref }) => ({
        templateId: ref('excluded.templateId'),
        position: ref('excluded.position'),
        group: ref('excluded.group'),
        label: ref('excluded.label'),
        unit: ref('excluded.unit'),
      })),
    )
    .execute();
  return rows.map(({ key }) => key);
}

/** A job's items and draft report exist before any phone fetches it, so that all of it works offline. */
export async function setUpVhc(work: Work, job: JobRow) {
  await fitItems(work, job);
  await work.db
    .insertInto('vhcReports')
    .values({
      id: lastingId(job.id, 'report'),
      jobId: job.id,
      dealershipId: job.dealershipId,
      sequence: 1,
      createdAt: work.now,
    })
    .execute();
}

/** Open jobs on whose health check nothing has been recorded. */
const untouchedJobs = ({ db, dealership }: Work) =>
  db
    .selectFrom('jobs')
    .select('id')
    .where('dealershipId', '=', dealership.id)
    .where('status', 'in', openStatuses)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('vhcItems')
            .select('vhcItems.id')
            .whereRef('vhcItems.jobId', '=', 'jobs.id')
            .where((item) => item.or([item('vhcItems.status', '!=', 'unset'), item('taps', 'is not', null)])),
        ),
      ),
    );

/** Health checks that nobody has begun follow a new template, or a vehicle whose fuel has become known. */
export async function refitVhcs(given: Work, only?: { vehicleId: string }) {
  // Whoever changed the vehicle, its other technicians' jobs follow too.
  const { user: _, ...work }: Work & { user?: unknown } = given;
  const candidates = only ? untouchedJobs(work).where('vehicleId', '=', only.vehicleId) : untouchedJobs(work);
  for (const { id } of await candidates.orderBy('id').execute()) {
    const job = await lockJob(work, id);
    if (!(await untouchedJobs(work).where('id', '=', id).executeTakeFirst())) continue;
    await restoreItems(work.db, id);
    await dropItems(work.db, id, await fitItems(work, job));
  }
}
