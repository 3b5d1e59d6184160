import { createTable, references, type Schema } from './schema';

export async function catalogue(db: Schema) {
  await createTable(
    db,
    'menuItems',
    {
      id: 'text primary key',
      dealershipId: references('dealerships'),
      name: 'text not null',
      makes: 'text not null',
      models: 'text not null',
      labourMinutes: 'integer not null',
      partsPrice: 'bigint not null',
      labourPrice: 'bigint not null',
      outsideVat: 'integer not null',
      active: 'integer not null',
    },
    { indexes: [['dealershipId']] },
  );
  await createTable(
    db,
    'stockItems',
    {
      dealershipId: references('dealerships'),
      partKey: 'text not null',
      partNumber: 'text not null',
      barcode: 'text not null',
      barcodeKey: 'text not null',
      description: 'text not null',
      onHand: 'double precision not null',
    },
    // Barcodes arrive in no order, so the size of their index sets the speed of an import. Few dealerships share one.
    { primary: ['dealershipId', 'partKey'], indexes: [['barcodeKey']] },
  );
}
