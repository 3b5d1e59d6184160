import type { ReviewEntry } from '@workshop/core/api/vhc';
import type { Vhc } from '@workshop/core/api/vhc-records';
import { vehicleLabel } from '@workshop/core/vehicles/label';

export interface News {
  message: string;
  tone: 'ok' | 'recommended';
}

/** What the controller has done to a technician's health check between two snapshots of it. */
export function newsForTechnician(before: Vhc, after: Vhc, car: string): News | undefined {
  const { state, sendBackNote } = after.report;
  if (sendBackNote && sendBackNote !== before.report.sendBackNote) {
    return { message: `${car} was sent back: ${sendBackNote}`, tone: 'recommended' };
  }
  if (state === 'reviewed' && before.report.state !== 'reviewed') {
    return { message: `${car} is reviewed and ready to send`, tone: 'ok' };
  }
  const priced = after.items.find((item) => {
    const asked = before.items.find(({ id, priceRequest }) => id === item.id && priceRequest);
    return asked && !item.priceRequest && item.quoteLineIds.some((id) => !asked.quoteLineIds.includes(id));
  });
  return priced && { message: `${car} has its price for ${priced.label}`, tone: 'ok' };
}

/** The first thing that has newly been asked of the controller. */
export function newsForController(before: ReviewEntry[], after: ReviewEntry[]) {
  for (const { job, state, priceRequests } of after) {
    const known = before.find((entry) => entry.job.id === job.id);
    const car = vehicleLabel(job.vehicle);
    const wanted = priceRequests.find((work) => !known?.priceRequests.includes(work));
    if (wanted) return { jobId: job.id, message: `${car} needs a price: ${wanted}` };
    const handedOver = state === 'ready' && known?.state !== 'ready' && known?.state !== 'reviewed';
    if (handedOver) return { jobId: job.id, message: `${car} is ready for review` };
  }
  return undefined;
}
