import { createTable, mayReference, references, type Schema } from './schema';

export async function parts(db: Schema) {
  await createTable(
    db,
    'parts',
    {
      id: 'text primary key',
      jobId: references('jobs'),
      partKey: 'text not null',
      partNumber: 'text not null',
      barcode: 'text',
      description: 'text not null',
      qty: 'double precision not null',
      status: 'text not null',
      issuedBy: mayReference('users'),
      issuedAt: 'bigint',
      at: 'bigint not null',
    },
    { indexes: [['jobId']] },
  );
  await createTable(
    db,
    'partsRequests',
    {
      id: 'text primary key',
      jobId: references('jobs'),
      description: 'text not null',
      status: 'text not null',
      at: 'bigint not null',
    },
    { indexes: [['jobId', 'status'], ['status']] },
  );
  await createTable(
    db,
    'partsNotes',
    {
      id: 'text primary key',
      jobId: references('jobs'),
      position: 'integer not null',
      authorId: mayReference('users'),
      fromParts: 'integer not null',
      text: 'text not null',
      at: 'bigint not null',
      readByParts: 'integer not null',
      readByTechnician: 'integer not null',
    },
    { indexes: [['jobId', 'position'], ['readByParts']] },
  );
}
