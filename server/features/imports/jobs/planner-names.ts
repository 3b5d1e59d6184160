import type { User } from '@workshop/core/api/accounts';
import type { PlannerName } from '@workshop/core/api/imports';
import { openStatuses } from '@workshop/core/api/jobs';
import { sql } from 'kysely';
import { fromJson } from '../../../platform/database/columns';
import { invalidField, notFound } from '../../../platform/refusals';
import type { Work } from '../../../platform/work';
import { workedOnBy } from '../../jobs/technicians';
import { unavailableAmong } from '../../planning/technicians';
import { Problem } from '../kind';
import { lockSubject, recall, remember } from '../memory';
import { assignmentsIn, memoryOf, type JobMemory, type StoredMemory } from './memory';
import { nameKey, technicianFinder, type Assignment, type TechnicianFinder } from './technicians';
import { lockVisit } from './visits';
import { ownTechnician, planWork } from './work';
import { updateJob } from './write';

const UNMATCHED = '"unmatched":true';

/** The memories of open jobs that hold this text. */
async function openMemoriesWith({ db, dealership }: Work, clue: string) {
  const rows = await db
    .selectFrom('jobs')
    .innerJoin('importedRecords', (join) =>
      join
        .onRef('importedRecords.dealershipId', '=', 'jobs.dealershipId')
        .on('kind', '=', 'jobs')
        .onRef('key', '=', 'plannerRef'),
    )
    .select(['key', 'fields'])
    .where('jobs.dealershipId', '=', dealership.id)
    .where('status', 'in', openStatuses)
    .where(sql`fields`, 'like', `%${clue}%`)
    .execute();
  return new Map(rows.map(({ key, fields }) => [key, fromJson(fields) as JobMemory]));
}

/** Keeps the names that fit nobody, for a controller to match. */
export async function keepUnmatchedNames(work: Work, names: string[], find: TechnicianFinder) {
  const rows = [...new Set(names)].flatMap((name) => {
    const key = nameKey(work, name);
    return key && find(key).unmatched ? { dealershipId: work.dealership.id, key, name, techId: null } : [];
  });
  if (rows.length === 0) return;
  await work.db
    .insertInto('plannerNames')
    .values(rows)
    .onConflict((existing) => existing.doNothing())
    .execute();
}

/** The names that open jobs are waiting on, then those that have been matched. */
export async function listPlannerNames(work: Work): Promise<PlannerName[]> {
  const waiting = new Map<Assignment['key'], number>();
  for (const memory of (await openMemoriesWith(work, UNMATCHED)).values()) {
    const keys = assignmentsIn(memory).flatMap(({ key, unmatched }) => (unmatched ? [key] : []));
    for (const key of new Set(keys)) waiting.set(key, (waiting.get(key) ?? 0) + 1);
  }
  const names = await work.db
    .selectFrom('plannerNames')
    .selectAll()
    .where('dealershipId', '=', work.dealership.id)
    .orderBy('name')
    .execute();
  return names
    .map(({ key, name, techId }) => ({ id: key, name, techId, jobsWaiting: waiting.get(key) ?? 0 }))
    .filter(({ techId, jobsWaiting }) => techId !== null || jobsWaiting > 0)
    .sort((one, other) => other.jobsWaiting - one.jobsWaiting);
}

/** Looks the planner's names up again, as its next export would. Take the lock on job imports first. */
export async function allocateWaitingJobs(work: Work, clue = UNMATCHED) {
  const find = await technicianFinder(work);
  const lookUp = (last: Assignment) => (last.key === undefined ? last : find(last.key));
  for (const [key, memory] of await openMemoriesWith(work, clue)) {
    const visit = await lockVisit(work, key);
    if (visit?.job.visit !== memory.visit || visit.job.status === 'complete') continue;
    const technician = lookUp(memory.technician);
    const lines = memory.lines.map((line) => ({
      ...line,
      technician: ownTechnician(lookUp(line.technician), technician),
    }));
    const stored = visit.lines;
    const plan = await planWork(
      work,
      { technician, lines: lines.length > 0 ? lines : undefined },
      { memory, stored },
      visit.job,
    );
    if (plan instanceof Problem) continue;
    const saved = await updateJob(work, visit.job, { stored, stated: {}, changed: {}, plan });
    await remember(work, 'jobs', [{ key, values: { ...memory, ...saved.memory } }]);
  }
}

export async function matchPlannerName(work: Work, key: string, techId: string | null) {
  await lockSubject(work, 'jobs');
  if (techId && (await unavailableAmong(work, [techId])).length > 0)
    throw invalidField('techId', 'Choose an active technician');
  const matched = await work.db
    .updateTable('plannerNames')
    .set({ techId })
    .where((name) => name.and({ dealershipId: work.dealership.id, key }))
    .returning('key')
    .executeTakeFirst();
  if (!matched) throw notFound('That name');
  await allocateWaitingJobs(work, key);
  work.changed('settings');
}

/** Call it before a technician's jobs are taken from them. That is nobody's edit, so a later import may allocate them again. */
export async function forgetAllocationsTo(work: Work, techId: string) {
  const jobs = await work.db
    .selectFrom('jobs')
    .select('plannerRef')
    .where('dealershipId', '=', work.dealership.id)
    .where('status', 'in', [...openStatuses, 'cancelled'])
    .where(workedOnBy(techId))
    .execute();
  for (const { plannerRef: key } of jobs) {
    const stored = (await recall<StoredMemory>(work, 'jobs', [key])).get(key);
    const visit = await lockVisit(work, key);
    if (!stored || !visit) continue;
    const memory = memoryOf(work, stored, visit.job);
    const freed = (last: Assignment, holder?: string | null) =>
      holder === techId ? { ...last, techId: null } : last;
    const lines = memory.lines.map((line) => ({
      ...line,
      technician: freed(line.technician, visit.lines.find(({ id }) => id === line.id)?.techId),
    }));
    const technician = freed(memory.technician, visit.job.allocatedTechId);
    await remember(work, 'jobs', [{ key, values: { ...memory, technician, lines } }]);
  }
}

/** Part of deleting an account. A row with no name stays, so that the planner's next export does not store it again. */
export async function forgetPlannerNames(work: Work, { id, displayName, email }: User) {
  const { db, dealership } = work;
  const blank = { name: null, techId: null };
  await db.updateTable('plannerNames').set(blank).where('techId', '=', id).execute();
  for (const key of [displayName, email].flatMap((name) => nameKey(work, name) ?? [])) {
    await db
      .insertInto('plannerNames')
      .values({ dealershipId: dealership.id, key, ...blank })
      .onConflict((existing) => existing.columns(['dealershipId', 'key']).doUpdateSet({ name: null }))
      .execute();
  }
}
