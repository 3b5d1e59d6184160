import type { Job } from '@workshop/core/api/jobs';
import type { Offer } from '@workshop/core/api/offer-records';
import type { Vhc } from '@workshop/core/api/vhc-records';
import { isPriced } from '@workshop/core/report/offer';
import { isClosed } from '@workshop/core/report/progress';
import { allSet } from '@workshop/core/vhc/review';
import { useState } from 'react';
import { Button } from '../../components';
import { useMayCall } from '../../contexts/serverData';
import { DecisionSheet } from './DecisionSheet';
import { useOffer } from './useOffer';

/** For a controller, whenever there is an offer that the customer could answer. */
export function SpokenDecision({ job, vhc }: { job: Job; vhc: Vhc }) {
  const { offer, agreed } = useOffer(vhc);
  // The offer is held as it was read out. If it changes meanwhile, the server refuses its revision.
  const [readOut, setReadOut] = useState<Offer>();
  const allowed = useMayCall('recordDecision');
  const answerable = vhc.report.state !== 'confirmed' && allSet(vhc.items) && offer.findings.some(isPriced);
  if (!allowed || isClosed(job) || !answerable) return null;
  return (
    <>
      <Button
        compact
        variant="plain"
        icon="call-outline"
        label="Record a decision"
        onPress={() => setReadOut(offer)}
      />
      {readOut && (
        <DecisionSheet
          reportId={vhc.report.id}
          offer={readOut}
          agreed={agreed}
          onClose={() => setReadOut(undefined)}
        />
      )}
    </>
  );
}
