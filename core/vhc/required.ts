import type { Dealership } from '../api/accounts';
import type { Job } from '../api/jobs';
import type { VhcItem } from '../api/vhc-records';

export const noVhcReasons = [
  'The customer did not want one',
  'The car was checked recently',
  'There was no time',
];

/** Whether completing the job now needs a reason. A check is done once every item has a status. */
export const lacksRequiredVhc = (
  { vhcRequiredFor }: Pick<Dealership, 'vhcRequiredFor'>,
  { jobType }: Pick<Job, 'jobType'>,
  items: readonly Pick<VhcItem, 'status'>[],
): boolean =>
  vhcRequiredFor.includes(jobType.trim().toLowerCase()) && items.some(({ status }) => status === 'unset');
