import type { ReviewEntry } from '@workshop/core/api/vhc';
import type { Vhc } from '@workshop/core/api/vhc-records';
import { vehicleLabel } from '@workshop/core/vehicles/label';
import { pricedTooLate } from '@workshop/core/quote/price-request';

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
  const known = before.items.flatMap((item) => item.priceRequests);
  const settled = after.items
    .flatMap((item) => item.priceRequests)
    .find(
      ({ id, state }) => state !== 'waiting' && !known.some((old) => old.id === id && old.state === state),
    );
  if (!settled) return undefined;
  if (settled.state === 'dismissed') {
    const message = `${car} gets no price for ${settled.note}. ${settled.reason ?? ''}`.trim();
    return { message, tone: 'recommended' };
  }
  const prompt = pricedTooLate(after).length > 0 ? '. The customer has not seen it, so send again.' : '';
  return {
    message: `${car} has its price for ${settled.note}${prompt}`,
    tone: prompt ? 'recommended' : 'ok',
  };
}

/** The first thing that has newly been asked of the controller. */
export function newsForController(before: ReviewEntry[], after: ReviewEntry[]) {
  for (const { job, state, priceRequests, pricedByParts } of after) {
    const known = before.find((entry) => entry.job.id === job.id);
    const car = vehicleLabel(job.vehicle);
    const wanted = priceRequests.find((work) => !known?.priceRequests.includes(work));
    if (wanted) return { jobId: job.id, message: `${car} needs a price: ${wanted}` };
    const answered = pricedByParts.find((work) => !known?.pricedByParts.includes(work));
    if (answered) return { jobId: job.id, message: `${car} has a parts price to accept: ${answered}` };
    const handedOver = state === 'ready' && known?.state !== 'ready' && known?.state !== 'reviewed';
    if (handedOver) return { jobId: job.id, message: `${car} is ready for review` };
  }
  return undefined;
}
