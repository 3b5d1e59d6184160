import type { VhcItem } from '../api/vhc-records';
import { doubtAbout } from './measurement';

/** "Rest OK" changes only what is still unset and has no reading in doubt, and its undo only what is still OK. */
export function restOkStep(itemIds: readonly string[], undo = false) {
  const isDue = (item: VhcItem) =>
    undo ? item.status === 'ok' : item.status === 'unset' && !doubtAbout(item);
  return {
    applies: (item: VhcItem) => itemIds.includes(item.id) && isDue(item),
    to: undo ? 'unset' : 'ok',
  } as const;
}
