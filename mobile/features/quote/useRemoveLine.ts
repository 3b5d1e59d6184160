import type { QuoteLine, VhcItem } from '@workshop/core/api/vhc-records';
import { choiceLeftAlone } from '@workshop/core/quote/offering';
import { confirm } from '../../components';
import { useInspection } from '../vhc/inspection';
import { changeLine, removeLine } from '../vhc/intents';

export function useRemoveLine(item: VhcItem, line: QuoteLine) {
  const actions = useInspection();
  return async () => {
    // A technician could not put a controller's price back.
    const sure =
      line.menuItemId !== null ||
      line.tyre !== null ||
      (await confirm({
        title: `Remove “${line.name}”?`,
        message: 'It is not on the menu, so a controller would have to price it again.',
        confirmLabel: 'Remove',
        danger: true,
      }));
    if (!sure || !(await actions.mayTakeOff([line]))) return;
    const alone = (await actions.enqueue(removeLine(item, line))) && choiceLeftAlone(item, line);
    if (alone) await actions.enqueue(changeLine(item, alone, { offeredAs: 'needed' }));
  };
}
