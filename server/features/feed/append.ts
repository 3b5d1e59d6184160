import type { Insertable } from 'kysely';
import { v7 as uuidv7 } from 'uuid';
import { toJson } from '../../platform/database/columns';
import { compiledOnce } from '../../platform/database/compiled-once';
import type { Tables } from '../../platform/tables';
import type { Work } from '../../platform/work';

type FeedKind =
  'clocking' | 'approved_work' | 'issued_part' | 'returned_part' | 'completion' | 'cancellation' | 'write_up';

let written = 0;

const insertEntry = compiledOnce((db, entry: Insertable<Tables['feedEntries']>) =>
  db.insertInto('feedEntries').values(entry),
);

/** Records something that the DMS needs to know. `data` names people by id alone, so deleting an account leaves it whole. */
export async function appendToFeed(
  { db, dealership, now }: Work,
  jobId: string,
  kind: FeedKind,
  data: object,
) {
  const id = uuidv7({ msecs: now });
  await insertEntry(db, {
    id,
    dealershipId: dealership.id,
    jobId,
    kind,
    data: toJson(data),
    at: now,
    sequence: ++written,
  });
  return id;
}
