import { hash } from 'node:crypto';
import { DAY } from '@workshop/core/time/calendar';
import { sql } from 'kysely';
import { compiledOnce } from './database/compiled-once';
import { inSlices } from './database/in-slices';
import type { Database } from './database/open';
import type { Services } from './services';

/** Longer than phones keep what they have sent, to send it again after a restore. */
export const ANSWERS_KEPT_FOR = 14 * DAY;
const ACTIONS_AT_ONCE = 300;

interface ActionKey {
  userId: string;
  id: string;
}

/** A phone's ids start with their time, so a few hours of one person's actions share a bucket. */
const traceOf = ({ userId, id }: ActionKey) => ({
  bucket: 1 + hash('sha256', userId + id.slice(0, 6), 'buffer').readUInt16BE(),
  digest: hash('sha256', userId + id, 'base64url').slice(0, 10),
});

const selectBucket = compiledOnce((db, { bucket }: { bucket: number }) =>
  db.selectFrom('spentActions').select('digests').where('bucket', '=', bucket),
);

/** Whether the action was applied so long ago that its answer has gone. */
export async function isSpent(db: Database, action: ActionKey): Promise<boolean> {
  const { bucket, digest } = traceOf(action);
  const [row] = await selectBucket(db, { bucket });
  return row?.digests.includes(digest) ?? false;
}

async function spend(db: Database, actions: ActionKey[]) {
  const buckets = new Map<number, string>();
  for (const { bucket, digest } of actions.map(traceOf))
    buckets.set(bucket, (buckets.get(bucket) ?? '') + digest);
  await db
    .insertInto('spentActions')
    .values([...buckets].map(([bucket, digests]) => ({ bucket, digests })))
    .onConflict((existing) =>
      existing.column('bucket').doUpdateSet({ digests: sql`"spentActions".digests || excluded.digests` }),
    )
    .execute();
}

/** Replaces each old action and its answer with ten bytes, by which a repeat is still known. */
export async function pruneActions(services: Services, stopping: AbortSignal) {
  const key = sql`("userId", id)`;
  const valueOf = ({ userId, id }: ActionKey) => sql`(${userId}, ${id})`;
  let after: ActionKey = { userId: '', id: '' };
  await inSlices(stopping, () =>
    services.db.transaction().execute(async (db) => {
      const next = db.selectFrom('actions').select(['userId', 'id']).where(key, '>', valueOf(after));
      const last = (await next.orderBy('userId').orderBy('id').limit(ACTIONS_AT_ONCE).execute()).at(-1);
      if (!last) return false;
      const old = await db
        .deleteFrom('actions')
        .where(key, '>', valueOf(after))
        .where(key, '<=', valueOf(last))
        .where('at', '<', services.now() - ANSWERS_KEPT_FOR)
        .returning(['userId', 'id'])
        .execute();
      if (old.length > 0) await spend(db, old);
      after = last;
      return true;
    }),
  );
}
