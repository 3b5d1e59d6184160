import type { Work } from '../../platform/work';

/** Makes other changes to the dealership's staff and branding wait until the commit. */
export const lockDealership = ({ db, dealership }: Work) =>
  db
    .updateTable('dealerships')
    .set((row) => ({ name: row.ref('name') }))
    .where('id', '=', dealership.id)
    .execute();
