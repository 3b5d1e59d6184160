import type { OneOffLine } from '@workshop/core/api/vhc';
import type { QuoteLine } from '@workshop/core/api/vhc-records';
import { typedWork } from '@workshop/core/quote/lines';
import { useCommand, useProfile } from '../../contexts/serverData';
import { OwnPriceSheet } from '../quote/OwnPriceSheet';

export function ChangeLineSheet({ line, onClose }: { line: QuoteLine; onClose: () => void }) {
  const { dealership } = useProfile();
  const save = useCommand(
    (call, body: Partial<OneOffLine>) => call('changeOneOffLine', { params: { id: line.id }, body }),
    { onSuccess: onClose },
  );
  return (
    <OwnPriceSheet
      title="Change the line"
      caption="The price and time are for one, before any discount."
      suggested={typedWork(line, dealership)}
      saveLabel="Save"
      busy={save.isPending}
      onSave={(_, changes) => save.mutate(changes)}
      onClose={onClose}
    />
  );
}
