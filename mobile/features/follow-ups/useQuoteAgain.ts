import type { EarlierWork } from '@workshop/core/api/follow-ups';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { priceMenuItem } from '@workshop/core/quote/lines';
import type { requote } from '@workshop/core/report/follow-ups';
import { isFinding } from '@workshop/core/vhc/findings';
import { oneOffItem } from '@workshop/core/vhc/edits';
import { useEnqueue, useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { addFinding, addLine, editItem } from '../vhc/intents';
import { useAskPrice } from '../vhc/useAskPrice';

/** Raises earlier work on today's health check, as ordinary edits so that it works offline. */
export function useQuoteAgain(jobId: string) {
  const enqueue = useEnqueue();
  const askPrice = useAskPrice();
  const { device } = useSession();
  const { dealership } = useProfile();

  async function raise({ label, status, note }: EarlierWork, item: VhcItem | undefined) {
    if (item && isFinding(item.status)) return item;
    if (item) return (await enqueue(editItem(item, { status, ...(!item.note && note && { note }) }))) && item;
    const [id, finding] = [device.newId(), { label, status, note: note ?? undefined }];
    return (await enqueue(addFinding(jobId, id, finding))) && oneOffItem(id, jobId, finding);
  }

  return async (
    earlier: EarlierWork,
    existing: VhcItem | undefined,
    { priced, offMenu }: ReturnType<typeof requote>,
  ) => {
    const item = await raise(earlier, existing);
    if (!item) return undefined;
    const replaces = item.quoteLineIds;
    for (const { work, qty } of priced) {
      await enqueue(
        addLine(item, {
          id: device.newId(),
          menuItemId: work.id,
          shown: priceMenuItem(work, dealership),
          qty,
          replaces,
        }),
      );
    }
    for (const note of offMenu) await askPrice(item, { note });
    return item.id;
  };
}
