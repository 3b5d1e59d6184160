import type { Work } from '../../platform/work';

/** Makes other changes to the dealership's staff and branding wait until the commit. */
export const lockDealership = ({ db, dealership }: Work) =>
  db.selectFrom('dealerships').select('id').where('id', '=', dealership.id).forNoKeyUpdate().execute();
