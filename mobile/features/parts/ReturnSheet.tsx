import { RETURN_REASON_LIMIT, type Part } from '@workshop/core/api/parts';
import { stillOut } from '@workshop/core/parts/issuing';
import { useState } from 'react';
import { Button, Sheet, Text, TextField } from '../../components';
import { usePartEdits } from './useParts';
import { useQuantity } from './useQuantity';

export function ReturnSheet({ part, onClose }: { part: Part; onClose: () => void }) {
  const edits = usePartEdits(part.jobId);
  const { busy, field, submit } = useQuantity(stillOut(part), stillOut(part));
  const [reason, setReason] = useState('');
  const send = submit(async (qty) => (await edits.askForReturn(part, qty, reason)) && onClose());
  return (
    <Sheet
      title={part.description}
      caption={`${part.partNumber} · ${part.qty} issued`}
      dirty={reason !== ''}
      onClose={onClose}
      footer={<Button label="Ask for a return" busy={busy} onPress={send} />}
    >
      {field}
      <TextField
        label="Reason (optional)"
        maxLength={RETURN_REASON_LIMIT}
        value={reason}
        onChangeText={setReason}
      />
      <Text variant="small" tone="quiet">
        It goes back into stock once the parts team has it and confirms.
      </Text>
    </Sheet>
  );
}
