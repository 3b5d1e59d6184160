import { createTable, mayReference, references, type Schema } from './schema';

export async function offers(db: Schema) {
  await createTable(
    db,
    'offers',
    {
      reportId: references('vhcReports'),
      dealershipId: references('dealerships'),
      jobId: references('jobs'),
      content: 'text not null',
      revision: 'integer not null',
      videoId: 'text',
      token: 'text',
      choices: 'text not null',
      firstSentAt: 'bigint not null',
      sentAt: 'bigint not null',
      expiresAt: 'bigint not null',
      email: 'text',
      handedOver: 'text',
      remindedAt: 'bigint',
      openedAt: 'bigint',
      callRequestedAt: 'bigint',
      confirmedName: 'text',
      confirmedAt: 'bigint',
      confirmedMethod: 'text',
    },
    {
      primary: ['reportId'],
      unique: [['token']],
      indexes: [
        ['jobId'],
        ['dealershipId', 'firstSentAt'],
        ['dealershipId', 'confirmedAt'],
        ['dealershipId', 'callRequestedAt'],
      ],
    },
  );
  await createTable(db, 'withdrawnLinks', {
    token: 'text primary key',
    dealershipId: references('dealerships'),
    expiresAt: 'bigint not null',
  });
  await createTable(
    db,
    'offeredFindings',
    {
      reportId: references('vhcReports'),
      itemId: 'text not null',
      dealershipId: references('dealerships'),
      jobId: references('jobs'),
      techId: mayReference('users'),
      position: 'integer not null',
      label: 'text not null',
      status: 'text not null',
      lines: 'text not null',
      priced: 'integer not null',
      price: 'bigint not null',
      vat: 'bigint not null',
      minutes: 'integer not null',
      offeredAt: 'bigint not null',
      decision: 'text not null',
      decidedAt: 'bigint',
      amendment: 'text',
      deferredUntil: 'text',
      supersededBy: 'text',
      bookingRequestedAt: 'bigint',
    },
    {
      primary: ['reportId', 'itemId'],
      indexes: [
        ['jobId'],
        ['dealershipId', 'offeredAt'],
        ['dealershipId', 'decidedAt'],
        ['dealershipId', 'bookingRequestedAt'],
        ['dealershipId', 'deferredUntil'],
      ],
    },
  );
  await createTable(
    db,
    'reportEvents',
    {
      reportId: references('vhcReports'),
      position: 'integer not null',
      at: 'bigint not null',
      kind: 'text not null',
      userId: mayReference('users'),
      person: 'text',
      detail: 'text not null',
    },
    { primary: ['reportId', 'position'] },
  );
}
