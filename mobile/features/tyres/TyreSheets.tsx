import type { Job } from '@workshop/core/api/jobs';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { useState } from 'react';
import { Loaded, Sheet } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { useInspection } from '../vhc/inspection';
import { useVhc } from '../vhc/useVhc';
import { TyreQuoteSheet } from './TyreQuoteSheet';
import { TyreSizeSheet } from './TyreSizeSheet';

/** "Quote tyres", which begins with the size if the vehicle has none and there is a list to look in. */
export function TyreSheets({ job, item }: { job: Job; item: VhcItem }) {
  const { closeSheet } = useInspection();
  const vhc = useVhc(job.id).data;
  const list = useServerData('getTyreShortlists', {});
  const [step, setStep] = useState<'size' | 'quote'>();
  if (!vhc || !list.data) {
    return (
      <Sheet title="Quote tyres" onClose={closeSheet}>
        <Loaded query={list}>{() => null}</Loaded>
      </Sheet>
    );
  }
  if (step ? step === 'size' : !vhc.tyreSizes && Object.keys(list.data).length > 0) {
    const toQuote = () => setStep('quote');
    return (
      <TyreSizeSheet
        jobId={job.id}
        sizes={vhc.tyreSizes}
        onSaved={toQuote}
        onClose={step ? toQuote : closeSheet}
      />
    );
  }
  return (
    <TyreQuoteSheet {...{ job, vhc, item }} shortlists={list.data} onChangeSize={() => setStep('size')} />
  );
}
