import { createTable, references, type Schema } from './schema';

export async function tyres(db: Schema) {
  await createTable(
    db,
    'tyres',
    {
      id: 'text primary key',
      dealershipId: references('dealerships'),
      size: 'text not null',
      markings: 'text not null',
      tier: 'text not null',
      brand: 'text not null',
      pattern: 'text not null',
      price: 'bigint not null',
      onHand: 'integer',
      labourMinutes: 'integer not null',
      active: 'integer not null',
    },
    { indexes: [['dealershipId', 'size']] },
  );
  await createTable(
    db,
    'tyreShortlists',
    { dealershipId: references('dealerships'), size: 'text not null', tyres: 'text not null' },
    { primary: ['dealershipId', 'size'] },
  );
  await createTable(
    db,
    'vehicleTyres',
    {
      vehicleId: references('vehicles'),
      front: 'text not null',
      rear: 'text',
      jobId: 'text not null',
      tappedAt: 'bigint not null',
    },
    { primary: ['vehicleId'] },
  );
}
