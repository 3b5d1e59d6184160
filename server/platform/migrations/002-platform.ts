import { createTable, references, type Schema } from './schema';

export async function platform(db: Schema) {
  await createTable(db, 'installation', { name: 'text primary key', value: 'text not null' });
  await createTable(
    db,
    'actions',
    {
      userId: references('users'),
      id: 'text not null',
      route: 'text not null',
      answer: 'text',
      at: 'bigint not null',
    },
    { primary: ['userId', 'id'] },
  );
  await createTable(db, 'attempts', {
    key: 'text primary key',
    count: 'integer not null',
    resetAt: 'bigint not null',
  });
  await createTable(
    db,
    'tasks',
    {
      id: 'text primary key',
      kind: 'text not null',
      payload: 'text not null',
      tries: 'integer not null',
      runAt: 'bigint not null',
    },
    { indexes: [['kind', 'runAt']] },
  );
}
