import type { Dealership } from '@workshop/core/api/accounts';
import type { Offer } from '@workshop/core/api/offer-records';
import { isClosed } from '@workshop/core/report/progress';
import { loadDealership } from '../../platform/accounts';
import { fromJson } from '../../platform/database/columns';
import type { Database } from '../../platform/database/open';
import type { OfferRow } from '../../platform/tables/offers';

/** What a link's holder is told of the job. */
export interface LinkedJob {
  registration: string;
  make: string;
  model: string;
  firstName: string;
  closed: boolean;
}

export interface Link {
  token: string;
  row: OfferRow;
  offer: Offer;
  dealership: Dealership;
  job: LinkedJob & { contact: string };
}

/** The report behind a working link. */
export async function readLink(db: Database, token: string, now: number): Promise<Link | undefined> {
  const found = await db
    .selectFrom('offers')
    .innerJoin('jobs', 'jobs.id', 'offers.jobId')
    .innerJoin('vehicles', 'vehicles.id', 'jobs.vehicleId')
    .selectAll('offers')
    .select(['customerFirstName', 'customerContact', 'status', 'registration', 'make', 'model'])
    .where('token', '=', token)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!found) return undefined;
  const {
    customerFirstName: firstName,
    customerContact: contact,
    status,
    registration,
    make,
    model,
    ...row
  } = found;
  return {
    token,
    row,
    offer: fromJson(row.content),
    dealership: await loadDealership(db, row.dealershipId),
    job: { registration, make, model, firstName, contact, closed: isClosed({ status }) },
  };
}
