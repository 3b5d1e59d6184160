import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { keyOf } from '../../server/features/media/files.ts';
import type { Services } from '../../server/platform/services.ts';
import { until } from '../lib/until.ts';
import type { Site } from './site.ts';
import type { Visit, WorkshopDay } from './workshop-day.ts';

const ROWS_PER_VISIT = {
  clockEvents: 2,
  clockIntervals: 1,
  partsNotes: 1,
  parts: 1,
  quoteLines: 1,
  offers: 1,
} as const;

async function auditVisit({ db, storage }: Services, { jobId, mediaIds, confirmed }: Visit, minutes: number) {
  for (const [table, expected] of Object.entries(ROWS_PER_VISIT)) {
    const rows = await db
      .selectFrom(table as keyof typeof ROWS_PER_VISIT)
      .select('jobId')
      .where('jobId', '=', jobId)
      .execute();
    assert.equal(rows.length, expected, `Job ${jobId} has ${rows.length} rows in ${table}`);
  }
  const job = await db.selectFrom('jobs').selectAll().where('id', '=', jobId).executeTakeFirstOrThrow();
  assert.deepEqual([job.approvedMinutes, job.running], [confirmed ? minutes : 0, '[]']);
  const items = await db.selectFrom('vhcItems').select('status').where('jobId', '=', jobId).execute();
  assert.deepEqual(
    items.filter(({ status }) => status !== 'ok'),
    [{ status: 'urgent' }],
  );

  const media = await db.selectFrom('media').selectAll().where('jobId', '=', jobId).execute();
  assert.deepEqual(media.map(({ id }) => id).sort(), mediaIds.toSorted());
  for (const row of media) {
    assert.equal(row.processing, 'ready', `A ${row.kind} is ${row.processing}: ${row.failure}`);
    assert.equal((await buffer(await storage.read(keyOf(row, 'file')))).length, row.sizeBytes);
  }
}

/** Waits for the server's background work, then checks that each acknowledged write is there exactly once. */
export async function audit(
  site: Site,
  { visits, stockItem, approvedMinutes }: WorkshopDay,
): Promise<string> {
  assert.ok(visits.length > 0, 'No visit was finished');
  return site.inspect(async (services) => {
    const { db } = services;
    const unfinished = db
      .selectFrom('tasks')
      .select('id')
      .where('kind', 'in', ['process-clip', 'link-email']);
    await until('videos and e-mails to finish', async () => !(await unfinished.executeTakeFirst()), 300);

    for (const visit of visits) await auditVisit(services, visit, approvedMinutes);
    const { onHand } = await db
      .selectFrom('stockItems')
      .select('onHand')
      .where('partNumber', '=', stockItem.partNumber)
      .executeTakeFirstOrThrow();
    assert.equal(onHand, stockItem.onHand - visits.length, 'Stock was not taken once for each issue');

    const copies = visits
      .filter(({ confirmed }) => !confirmed)
      .map(({ contact }) => site.mail.received.get(contact) ?? 0);
    assert.ok(copies.every(Boolean), 'An e-mail never arrived');
    const videos = visits.filter(({ mediaIds }) => mediaIds.length > 1).length;
    const twice = copies.filter((count) => count > 1).length;
    return `${visits.length} visits intact, ${videos} videos ready, ${copies.length} e-mails arrived (${twice} twice)`;
  });
}
