import type { EnteredSizes, WheelQuote } from '@workshop/core/api/tyres';
import type { QuoteLine } from '@workshop/core/api/vhc-records';
import { type Tyre, tyreMake } from '@workshop/core/tyres/list';
import { displacedLines, priceAlignment, tyrePricer } from '@workshop/core/tyres/quote';
import { isAlignment, isSettled } from '@workshop/core/tyres/work';
import { sizesAfter } from '@workshop/core/tyres/worn';
import type { UserWork } from '../../platform/http/implement';
import { conflict, invalidField } from '../../platform/refusals';
import { lockItem } from '../inspection/items';
import { lockJob } from '../jobs/access';
import { tyresOfSizes } from '../tyres/list';
import { loadTyreSizes, rememberTyreSizes } from '../vhc/tyre-sizes';
import { addLine, quoteMenuItem, removeLine } from './lines';

const IDENTITY = ['size', 'markings', 'tier', 'brand', 'pattern'] as const;

function findTyre(list: Tyre[], asked: WheelQuote['tyres'][number]) {
  const tyre = list.find((each) => IDENTITY.every((field) => each[field] === asked[field]));
  if (tyre) return tyre;
  throw conflict(
    'off_tyre_list',
    `${tyreMake(asked)} in ${asked.size} is no longer on the tyre list. Quote the tyres again.`,
  );
}

export async function quoteTyres(work: UserWork, wheels: WheelQuote[]): Promise<QuoteLine[]> {
  const sizes = wheels.flatMap(({ tyres }) => tyres.map(({ size }) => size));
  const list = await tyresOfSizes(work, sizes);
  const priceTyre = tyrePricer(work.dealership);
  const lines = [];
  for (const wheel of wheels) {
    const { vhcItemId, tyres, alignment } = wheel;
    const { item } = await lockItem(work, vhcItemId);
    if (isSettled(item)) {
      throw conflict(
        'choice_made',
        `The customer has already approved work for ${item.label}. Quote the other tyres again.`,
      );
    }
    for (const { id } of displacedLines(item, wheel)) await removeLine(work, id);
    for (const asked of tyres) {
      const { id, shown } = asked;
      const priced = priceTyre(findTyre(list, asked));
      lines.push(await addLine(work, { id, vhcItemId, shown, offeredAs: 'choice' }, async () => priced));
    }
    if (alignment) lines.push(await offerAlignment(work, vhcItemId, alignment));
  }
  return lines;
}

const offerAlignment = (work: UserWork, vhcItemId: string, asked: NonNullable<WheelQuote['alignment']>) =>
  quoteMenuItem(work, { ...asked, vhcItemId, offeredAs: 'extra' }, (menuItem, rules) => {
    if (!isAlignment(menuItem)) throw conflict('not_alignment', `${menuItem.name} is not a wheel alignment.`);
    return priceAlignment(menuItem, rules);
  });

export async function saveTyreSizes(work: UserWork, jobId: string, entered: EnteredSizes) {
  const { vehicleId } = await lockJob(work, jobId);
  const sizes = sizesAfter(await loadTyreSizes(work, jobId), entered);
  if (!sizes) throw invalidField('front', 'Give the front size too');
  const { front, rear } = sizes;
  await rememberTyreSizes(work, { vehicleId, jobId, front, rear, tappedAt: work.tappedAt });
  const visits = await work.db.selectFrom('jobs').select('id').where('vehicleId', '=', vehicleId).execute();
  for (const visit of visits) work.jobChanged(visit);
}
