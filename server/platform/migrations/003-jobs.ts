import { createTable, mayReference, references, type Schema } from './schema';

export async function jobs(db: Schema) {
  await createTable(
    db,
    'vehicles',
    {
      id: 'text primary key',
      dealershipId: references('dealerships'),
      registration: 'text not null',
      make: 'text not null',
      model: 'text not null',
      colour: 'text',
      year: 'integer',
      fuelType: 'text',
      motExpiry: 'text',
      mileage: 'integer',
    },
    { unique: [['dealershipId', 'registration']] },
  );
  await createTable(
    db,
    'jobs',
    {
      id: 'text primary key',
      dealershipId: references('dealerships'),
      plannerRef: 'text not null',
      vehicleId: references('vehicles'),
      customerFirstName: 'text not null',
      customerContact: 'text not null',
      customerWaiting: 'integer not null default 0',
      customerErasedAt: 'bigint',
      description: 'text not null',
      jobType: 'text not null',
      allocatedTechId: mayReference('users'),
      plannedDate: 'text not null',
      position: 'integer not null',
      dueTime: 'text',
      plannedMinutes: 'integer not null',
      approvedMinutes: 'integer not null default 0',
      status: "text not null default 'allocated'",
      pauseReason: 'text',
      clockedOff: 'integer not null default 0',
      recentEventIds: "text not null default '[]'",
      workedMs: 'bigint not null default 0',
      runningSince: 'bigint',
      completedAt: 'bigint',
      checklistTemplateId: 'text',
      mileage: 'integer',
      createdAt: 'bigint not null',
    },
    {
      unique: [['dealershipId', 'plannerRef']],
      indexes: [['dealershipId', 'plannedDate'], ['dealershipId', 'status', 'completedAt'], ['vehicleId']],
    },
  );
  await createTable(
    db,
    'allocations',
    { jobId: references('jobs'), techId: references('users') },
    { primary: ['jobId', 'techId'] },
  );
  await createTable(
    db,
    'feedEntries',
    {
      id: 'text primary key',
      dealershipId: references('dealerships'),
      jobId: references('jobs'),
      kind: 'text not null',
      data: 'text not null',
      at: 'bigint not null',
      sequence: 'bigint not null',
      position: 'bigint',
    },
    { indexes: [['dealershipId', 'position']] },
  );
}
