import { randomUUID } from 'node:crypto';
import { wheelQuotes } from '@workshop/core/tyres/quote';
import { alignmentFor } from '@workshop/core/tyres/work';
import { matchTyres, mayNeedTyre } from '@workshop/core/tyres/worn';
import type { TestDevice } from '../../../testing/test-server';

/** What "Quote tyres" would send with everything ticked. */
export async function everyWornTyre({ call, job }: Pick<TestDevice, 'call' | 'job'>, plannerRef = '1042') {
  const { id, vehicle } = await job(plannerRef);
  const { items, tyreSizes } = await call('getVhc', { params: { id } });
  const worn = matchTyres(items.filter(mayNeedTyre), tyreSizes, await call('getTyreShortlists'));
  const alignment = alignmentFor(await call('listMenuItems'), vehicle);
  const { dealership } = await call('getProfile');
  return { body: { wheels: wheelQuotes(worn, alignment, dealership, randomUUID) } };
}
