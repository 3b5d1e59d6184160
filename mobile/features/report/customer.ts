import type { Job } from '@workshop/core/api/jobs';
import type { WaitingReport } from '@workshop/core/api/reports';
import type { VhcReport } from '@workshop/core/api/vhc-records';
import { dotted } from '@workshop/core/jobs/words';
import { vehicleLabel } from '@workshop/core/vehicles/label';

/** Enough to ring, text or answer a customer, from the board or from their job. */
export type Customer = Pick<
  WaitingReport,
  'jobId' | 'reportId' | 'registration' | 'vin' | 'firstName' | 'contact'
>;

export const customerOf = (job: Job, report: VhcReport): Customer => ({
  jobId: job.id,
  reportId: report.id,
  registration: job.vehicle.registration,
  vin: job.vehicle.vin,
  firstName: job.customerFirstName,
  contact: job.customerContact,
});

export const captionOf = (customer: Customer): string => dotted(vehicleLabel(customer), customer.firstName);
