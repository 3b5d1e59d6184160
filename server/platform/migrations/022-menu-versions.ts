import { createTable, references, type Schema } from './schema';

export async function menuVersions(db: Schema) {
  await createTable(
    db,
    'menuVersions',
    { dealershipId: references('dealerships'), version: 'text not null' },
    { primary: ['dealershipId'] },
  );
}
