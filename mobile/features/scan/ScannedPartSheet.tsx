import { useState } from 'react';
import { ListRow, Sheet, Stack } from '../../components';
import { IssueSheet } from '../parts/QuantitySheet';
import { partFacts, type PickedPart } from '../parts/useParts';

interface Props {
  jobId: string;
  matches: PickedPart[];
  onClose: () => void;
  onIssued: () => void;
}

/** Asks for the quantity, after asking which part is meant if the code fits several. */
export function ScannedPartSheet({ matches, ...issuing }: Props) {
  const [picked, setPicked] = useState(matches.length === 1 ? matches[0] : undefined);
  if (picked) return <IssueSheet picked={picked} {...issuing} />;
  return (
    <Sheet title="Which part?" caption={`This code fits ${matches.length} parts.`} onClose={issuing.onClose}>
      <Stack gap="none">
        {matches.map((part) => (
          <ListRow
            key={part.partNumber}
            title={part.description}
            detail={partFacts(part)}
            onPress={() => setPicked(part)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
