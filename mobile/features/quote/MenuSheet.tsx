import type { Job } from '@workshop/core/api/jobs';
import type { MenuItem } from '@workshop/core/api/menu';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { useState } from 'react';
import { Button, Loaded, Sheet } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useInspection } from '../vhc/inspection';
import { createMenuSearch, MenuSearchField } from './MenuSearch';
import { useAddWork } from './useAddWork';
import { useMenu } from './useMenu';
import { WorkList } from './WorkList';
import { useAskPrice } from '../vhc/useAskPrice';

interface Props {
  job: Job;
  item: VhcItem;
  items: VhcItem[];
  similar: VhcItem[];
}

/** Menu Pricing: the work that is priced for this vehicle, with what fits the finding on top. */
export function MenuSheet({ job: { vehicle }, item, items, similar }: Props) {
  const { openSheet, closeSheet } = useInspection();
  const askPrice = useAskPrice();
  const menu = useMenu(vehicle);
  const controller = useProfile().user.role === 'controller';
  const [store] = useState(createMenuSearch);
  const addWork = useAddWork(item, items);

  async function onPick(work: MenuItem) {
    if (work.priceOnRequest && controller) return openSheet('oneOffLine', item, work.name);
    const saved = work.priceOnRequest
      ? askPrice(item, { note: work.name, labourMinutes: work.labourMinutes || null })
      : addWork(work);
    if (await saved) closeSheet();
  }

  return (
    <Sheet
      title="Add work"
      caption={`${item.label} · ${vehicle.make ? `${vehicle.make} prices` : 'Prices'}, including VAT`}
      scroll={false}
      onClose={closeSheet}
      header={<MenuSearchField store={store} />}
      footer={
        <Button
          compact
          variant="plain"
          icon="pricetag-outline"
          label={controller ? 'Add a one-off line' : 'Ask for a price'}
          onPress={() =>
            openSheet(controller ? 'oneOffLine' : 'priceRequest', item, store.getState().typed.trim())
          }
        />
      }
    >
      <Loaded query={menu}>
        {(index) => <WorkList {...{ index, store, item, similar, vehicle, onPick }} />}
      </Loaded>
    </Sheet>
  );
}
