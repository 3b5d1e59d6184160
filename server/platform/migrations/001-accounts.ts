import { createTable, references, type Schema } from './schema';

export async function accounts(db: Schema) {
  await createTable(db, 'dealerships', {
    id: 'text primary key',
    name: 'text not null',
    phone: 'text not null',
    currency: 'text not null',
    timeZone: 'text not null',
    vatPercent: 'double precision not null',
    pricesIncludeVat: 'integer not null',
    requireReview: 'integer not null',
    logoId: 'text',
    introClipId: 'text',
    outroClipId: 'text',
  });
  await createTable(
    db,
    'users',
    {
      id: 'text primary key',
      dealershipId: references('dealerships'),
      role: 'text not null',
      displayName: 'text not null',
      email: 'text unique',
      passwordHash: 'text',
      active: 'integer not null',
    },
    { indexes: [['dealershipId']] },
  );
  await createTable(
    db,
    'sessions',
    {
      id: 'text primary key',
      userId: references('users'),
      refreshHash: 'text not null unique',
      expiresAt: 'bigint not null',
    },
    { indexes: [['userId']] },
  );
  await createTable(
    db,
    'accessTokens',
    {
      hash: 'text primary key',
      sessionId: `${references('sessions')} on delete cascade`,
      expiresAt: 'bigint not null',
    },
    { indexes: [['sessionId']] },
  );
}
