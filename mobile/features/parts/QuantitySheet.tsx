import type { StockItem } from '@workshop/core/api/parts';
import { issueDoubts } from '@workshop/core/parts/issuing';
import { describePart } from '@workshop/core/parts/quantity';
import type { ReactNode } from 'react';
import { Button, confirm, Notice, Row, Sheet } from '../../components';
import { useJob } from '../clock/useJobs';
import { partFacts, usePartEdits, useParts, type PickedPart } from './useParts';
import { useQuantity } from './useQuantity';

interface Props<Picked> {
  jobId: string;
  picked: Picked;
  onClose: () => void;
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
  const { qty, busy, field, submit } = useQuantity('qty' in picked ? picked.qty : 1);
  const doubts = issueDoubts(picked, useParts(jobId).data ?? [], useJob(jobId).data?.status);
  const short = qty !== undefined && picked.onHand !== null && qty > picked.onHand;
  const issue = submit(async (qty) => {
    const question = {
      title: `Issue ${describePart({ ...picked, qty })}?`,
      message: doubts.join('\n\n'),
      confirmLabel: 'Yes, issue',
    };
    if (doubts.length > 0 && !(await confirm(question))) return;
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
  const { busy, field, submit } = useQuantity(1);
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
