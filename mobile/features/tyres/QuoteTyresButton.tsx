import type { VhcItem } from '@workshop/core/api/vhc-records';
import { mayNeedTyre } from '@workshop/core/tyres/worn';
import { Button } from '../../components';
import { useInspection } from '../vhc/inspection';

/** Shown on the card of a worn tyre. */
export function QuoteTyresButton({ item }: { item: VhcItem }) {
  const { openSheet } = useInspection();
  if (!mayNeedTyre(item)) return null;
  return (
    <Button
      compact
      variant={item.quoteLines.length > 0 ? 'plain' : 'filled'}
      icon="disc-outline"
      label={item.quoteLines.some(({ tyre }) => tyre) ? 'Change the tyres' : 'Quote tyres'}
      onPress={() => openSheet('tyres', item)}
    />
  );
}
