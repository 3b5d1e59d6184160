import type { Job } from '@workshop/core/api/jobs';
import type { VhcReport } from '@workshop/core/api/vhc-records';
import { useState } from 'react';
import { Button, Notice } from '../../components';
import { useMinute } from '../../contexts/useTick';
import { CallSheet } from './CallSheet';
import { customerOf } from './customer';
import { ago } from './deliveryWords';

export function CallRequests({ job, reports }: { job: Job; reports: VhcReport[] }) {
  const now = useMinute();
  const [calling, setCalling] = useState<VhcReport>();
  const report = reports.find(({ callRequestedAt }) => callRequestedAt);
  return (
    <>
      {report?.callRequestedAt && (
        <Notice
          tone="urgent"
          icon="call"
          title={`${job.customerFirstName || 'The customer'} wants a call`}
          message={`Asked ${ago(report.callRequestedAt, now)}.`}
        >
          <Button compact label="Call them" onPress={() => setCalling(report)} />
        </Notice>
      )}
      {calling && <CallSheet customer={customerOf(job, calling)} onClose={() => setCalling(undefined)} />}
    </>
  );
}
