import type { Job } from '@workshop/core/api/jobs';
import type { Vhc } from '@workshop/core/api/vhc-records';
import { isPriced } from '@workshop/core/report/offer';
import { isClosed } from '@workshop/core/report/progress';
import { allSet } from '@workshop/core/vhc/review';
import { useState } from 'react';
import { Button } from '../../components';
import { useMayCall } from '../../contexts/serverData';
import { DecisionSheet } from './DecisionSheet';
import { useOffer } from './useOffer';

/**
 * A controller's button, whenever there is an offer that the customer could answer, and its sheet. They are apart
 * because the sheet must outlast the button, to say so when someone else confirms first.
 */
export function useSpokenDecision(job: Job, vhc: Vhc) {
  const { offer, agreed } = useOffer(vhc);
  const [reportId, setReportId] = useState<string>();
  const allowed = useMayCall('recordDecision') && !isClosed(job);
  const answerable = vhc.report.state !== 'confirmed' && allSet(vhc.items) && offer.findings.some(isPriced);
  const report = vhc.reports.find(({ id }) => id === reportId);
  return {
    button: allowed && answerable && (
      <Button
        compact
        variant="plain"
        icon="call-outline"
        label="Record a decision"
        onPress={() => setReportId(vhc.report.id)}
      />
    ),
    sheet: report && (
      <DecisionSheet report={report} current={offer} agreed={agreed} onClose={() => setReportId(undefined)} />
    ),
  };
}
