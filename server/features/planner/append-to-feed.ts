import { randomUUID } from 'node:crypto';
import { toJson } from '../../platform/database/columns';
import type { Work } from '../../platform/work';

export type FeedKind = 'clocking' | 'approved_work' | 'issued_part' | 'completion';

let written = 0;

/** Records something that the DMS needs to know. `data` names people by id alone, so deleting an account leaves it whole. */
export async function appendToFeed(
  { db, dealership, now }: Work,
  jobId: string,
  kind: FeedKind,
  data: object,
) {
  await db
    .insertInto('feedEntries')
    .values({
      id: randomUUID(),
      dealershipId: dealership.id,
      jobId,
      kind,
      data: toJson(data),
      at: now,
      sequence: ++written,
    })
    .execute();
}
