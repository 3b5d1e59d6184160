import { createTable, references, type Schema } from './schema';

export async function followUps(db: Schema) {
  await createTable(
    db,
    'followUps',
    {
      reportId: 'text not null',
      itemId: 'text not null',
      jobId: references('jobs'),
      dueDate: 'text',
      note: 'text',
      outcome: 'text',
      changedBy: references('users'),
      changedAt: 'bigint not null',
    },
    { primary: ['reportId', 'itemId'] },
  );
}
