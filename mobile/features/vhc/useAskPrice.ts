import type { PriceAsked } from '@workshop/core/api/price-requests';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { waitingRequests } from '@workshop/core/quote/price-request';
import { useEnqueue } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { askPrice } from './intents';

/** Asks for a price, unless the finding already waits for the same one. Resolves to whether it is now asked for. */
export function useAskPrice() {
  const enqueue = useEnqueue();
  const { device } = useSession();
  return async (item: VhcItem, asked: PriceAsked) =>
    waitingRequests(item).some(({ note }) => note === asked.note) ||
    Boolean(await enqueue(askPrice(item, { ...asked, id: device.newId() })));
}
