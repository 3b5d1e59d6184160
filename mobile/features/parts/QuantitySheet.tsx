import type { StockItem } from '@workshop/core/api/parts';
import { readQuantity } from '@workshop/core/parts/quantity';
import { useState, type ReactNode } from 'react';
import { Button, Notice, Row, Sheet, TextField } from '../../components';
import { partFacts, usePartEdits, type PickedPart } from './useParts';

interface Props<Picked> {
  jobId: string;
  picked: Picked;
  onClose: () => void;
}

function useQuantity(picked: PickedPart) {
  const [typed, setTyped] = useState(String('qty' in picked ? picked.qty : 1));
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);
  const { qty, error } = readQuantity(typed);
  return {
    qty,
    busy,
    field: (
      <TextField
        label="Quantity"
        hint="Fluids take decimals, such as 4.3"
        inputMode="decimal"
        selectTextOnFocus
        value={typed}
        onChangeText={setTyped}
        error={tried ? error : undefined}
      />
    ),
    /** Makes a button's handler, which cannot run twice at once: an issue cannot be undone. */
    submit: (save: (qty: number) => Promise<unknown>) => async () => {
      setTried(true);
      if (qty === undefined) return;
      setBusy(true);
      await save(qty);
      setBusy(false);
    },
  };
}

function PartSheet({
  picked,
  ...sheet
}: {
  picked: PickedPart;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}) {
  return <Sheet title={picked.description} caption={partFacts(picked)} {...sheet} />;
}

export function IssueSheet({
  jobId,
  picked,
  onClose,
  onIssued = onClose,
}: Props<PickedPart> & { onIssued?: () => void }) {
  const edits = usePartEdits(jobId);
  const { qty, busy, field, submit } = useQuantity(picked);
  const short = qty !== undefined && picked.onHand !== null && qty > picked.onHand;
  const issue = submit(async (qty) => {
    if (await edits.issue(picked, qty)) onIssued();
  });
  return (
    <PartSheet
      picked={picked}
      onClose={onClose}
      footer={<Button label={short ? 'Issue anyway' : 'Issue'} busy={busy} onPress={issue} />}
    >
      {field}
      {short && (
        <Notice
          tone="recommended"
          message={`Only ${picked.onHand} on hand. You can still issue it, and the parts team gets a note.`}
        />
      )}
    </PartSheet>
  );
}

/** The parts team puts a stock item on a job. */
export function PrepareSheet({ jobId, picked, onClose }: Props<StockItem>) {
  const edits = usePartEdits(jobId);
  const { busy, field, submit } = useQuantity(picked);
  const add = (status?: 'not_in_stock') =>
    submit(async (qty) => (await edits.add(picked, qty, status)) && onClose());
  const footer = (
    <Row>
      <Button grow variant="plain" label="Not in stock" disabled={busy} onPress={add('not_in_stock')} />
      <Button grow label="Prepared" busy={busy} onPress={add()} />
    </Row>
  );
  return (
    <PartSheet picked={picked} onClose={onClose} footer={footer}>
      {field}
    </PartSheet>
  );
}
