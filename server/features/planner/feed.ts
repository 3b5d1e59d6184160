import { id, instant } from '@workshop/core/api/fields';
import { jobLine } from '@workshop/core/api/jobs';
import { MOST_WAITING_COUNTED } from '@workshop/core/api/planner';
import { toIso } from '@workshop/core/time/calendar';
import { sql } from 'kysely';
import { z } from 'zod';
import { fromJson } from '../../platform/database/columns';
import { conflict } from '../../platform/refusals';
import type { Work } from '../../platform/work';
import { lockSubject } from '../imports/memory';
import { linesOf } from '../jobs/lines';
import { noteReadersPlace } from './prune-feed';
import { cursorFloor } from './restored-feed';

export const feedQuery = z.object({
  after: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(1000).default(200),
});

export const feedPage = z.object({
  entries: z.array(
    z.object({
      cursor: z.number(),
      id,
      kind: z.string(),
      at: instant,
      plannerRef: z.string(),
      registration: z.string(),
      /** The job's lines as they stand now. */
      lines: z.array(jobLine.pick({ id: true, code: true, description: true, minutes: true, payType: true })),
      vin: z.string().nullable(),
      /** Whoever clocked, issued or completed. A deleted account keeps its id and loses the rest. */
      person: z.object({ id, name: z.string(), email: z.string().nullable() }).nullable(),
      data: z.record(z.string(), z.unknown()),
    }),
  ),
  cursor: z.number(),
  more: z.boolean(),
});

const entriesOf = ({ db, dealership }: Work) =>
  db.selectFrom('feedEntries').where('feedEntries.dealershipId', '=', dealership.id);

export async function countUnfetched(work: Work): Promise<number> {
  const waiting = entriesOf(work)
    .select('position')
    .where('position', 'is', null)
    .limit(MOST_WAITING_COUNTED);
  const { count } = await work.db
    .selectFrom(waiting.as('waiting'))
    .select((entry) => entry.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/**
 * Numbers given at writing could commit out of order, and a reader would step over the late one. So a reader gives
 * them, under a lock, to entries that have already committed: whatever commits later gets a later number.
 */
async function numberEntries(work: Work, { after, limit }: z.output<typeof feedQuery>) {
  await lockSubject(work, 'feed');
  const floor = await cursorFloor(work, after);
  const { highest } = await entriesOf(work)
    .select((entry) => entry.fn.max('position').as('highest'))
    .executeTakeFirstOrThrow();
  const last = highest ?? 0;
  if (after > last)
    throw conflict('cursor_ahead', `The feed ends at ${last}. Check the cursor that you keep.`);
  // Cursors jump at a restore, so the entries that are ready must be counted.
  const ready = await entriesOf(work).select('position').where('position', '>', after).limit(limit).execute();
  const wanted = limit - ready.length;
  if (wanted <= 0) return;
  // In the index's order, so that only these entries are read however many are waiting.
  const oldest = entriesOf(work)
    .select(['id', 'at', 'sequence'])
    .where('position', 'is', null)
    .orderBy(sql`"position", "at", "sequence", "id"`)
    .limit(wanted);
  const next = work.db
    .selectFrom(oldest.as('oldest'))
    .select(['id', sql<number>`row_number() over (order by "at", "sequence", "id")`.as('place')]);
  await work.db
    .updateTable('feedEntries')
    .from(next.as('next'))
    .set({ position: sql`${Math.max(last, floor)} + "next"."place"`, readAt: work.now })
    .whereRef('feedEntries.id', '=', 'next.id')
    .execute();
}

const personIdIn = ({ techId, issuedBy, by }: Record<string, unknown>) => techId ?? issuedBy ?? by;

export async function readFeed(
  work: Work,
  keyId: string,
  query: z.output<typeof feedQuery>,
): Promise<z.infer<typeof feedPage>> {
  // One more than a page shows whether there is another.
  await numberEntries(work, { ...query, limit: query.limit + 1 });
  await noteReadersPlace(work, keyId, query.after);
  const rows = await entriesOf(work)
    .innerJoin('jobs', 'jobs.id', 'feedEntries.jobId')
    .innerJoin('vehicles', 'vehicles.id', 'jobs.vehicleId')
    .select(['feedEntries.id', 'feedEntries.position', 'kind', 'at', 'data', 'plannerRef'])
    .select(['jobId', 'registration', 'vin'])
    .where('feedEntries.position', '>', query.after)
    .orderBy('feedEntries.position')
    .limit(query.limit + 1)
    .execute();
  const staff = await work.db
    .selectFrom('users')
    .select(['id', 'displayName as name', 'email'])
    .where('dealershipId', '=', work.dealership.id)
    .execute();
  const lines = await linesOf(work, [...new Set(rows.map(({ jobId }) => jobId))]);

  const entries = rows.slice(0, query.limit).map(({ position, jobId, at, data: stored, ...entry }) => {
    const data = fromJson(stored) as Record<string, unknown>;
    const person = staff.find((each) => each.id === personIdIn(data)) ?? null;
    return { ...entry, cursor: position ?? 0, at: toIso(at), lines: lines.get(jobId) ?? [], person, data };
  });
  return { entries, cursor: entries.at(-1)?.cursor ?? query.after, more: rows.length > query.limit };
}
