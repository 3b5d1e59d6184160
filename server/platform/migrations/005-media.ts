import { sql } from 'kysely';
import { newToken } from '../tokens';
import { createTable, mayReference, references, type Schema } from './schema';

export async function media(db: Schema) {
  await createTable(
    db,
    'media',
    {
      id: 'text primary key',
      dealershipId: references('dealerships'),
      jobId: mayReference('jobs'),
      vhcItemId: 'text',
      kind: 'text not null',
      fileName: 'text not null',
      mime: 'text not null',
      sizeBytes: 'bigint not null',
      storageRef: 'text not null',
      processing: 'text not null',
      failure: 'text',
      durationSeconds: 'double precision',
      uploadedBy: mayReference('users'),
      at: 'bigint not null',
      removedAt: 'bigint',
    },
    { indexes: [['jobId'], ['storageRef']] },
  );
  // Signs the addresses of files. Every server of an installation must use the same one.
  await sql`insert into installation (name, value) values ('mediaKey', ${newToken()})`.execute(db);
}
