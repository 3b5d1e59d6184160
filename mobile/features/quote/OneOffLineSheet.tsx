import type { OneOffLine } from '@workshop/core/api/vhc';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { useState } from 'react';
import { useCommand } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { askHowOffered } from './askHowOffered';
import { OwnPriceSheet } from './OwnPriceSheet';

interface Props {
  item: VhcItem;
  name?: string;
  onClose: () => void;
}

export function OneOffLineSheet({ item, name, onClose }: Props) {
  const [id] = useState(useSession().device.newId);
  const add = useCommand(
    (call, line: OneOffLine) => call('addOneOffLine', { body: { ...line, id, vhcItemId: item.id } }),
    { onSuccess: onClose },
  );
  async function save(line: OneOffLine) {
    const place = await askHowOffered(item, line.name);
    if (place) add.mutate({ ...line, ...place });
  }
  return (
    <OwnPriceSheet
      title="One-off line"
      caption={item.label}
      suggested={{ name }}
      busy={add.isPending}
      onSave={save}
      onClose={onClose}
    />
  );
}
