import type { VhcItem, VhcStatus } from '@workshop/core/api/vhc-records';
import { useState } from 'react';
import { Segmented } from '../../components';
import { statusOption } from './statusLook';

const options = (['ok', 'recommended', 'urgent'] as const).map(statusOption);

interface Props {
  item: VhcItem;
  /** Resolves once the choice is saved on the phone, or has been refused. */
  onChoose: (status: VhcStatus) => Promise<unknown>;
}

/** The tapped button fills at once, as the phone's storage can be slow. The rest of the card waits for the save. */
export function StatusChoice({ item, onChoose }: Props) {
  const [saving, setSaving] = useState<VhcStatus>();
  async function choose(status: VhcStatus) {
    setSaving(status);
    await onChoose(status);
    setSaving((latest) => (latest === status ? undefined : latest));
  }
  return (
    <Segmented<VhcStatus>
      hideLabel
      label={`${item.label} status`}
      options={options}
      value={saving ?? item.status}
      onChange={choose}
    />
  );
}
