import type { QuoteLine, VhcItem } from '@workshop/core/api/vhc-records';
import { confirm } from '../../components';
import { useInspection } from '../vhc/inspection';
import { removeLine } from '../vhc/intents';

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
    if (sure && (await actions.mayTakeOff([line]))) await actions.enqueue(removeLine(item, line));
  };
}
