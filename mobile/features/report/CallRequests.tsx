import type { Job } from '@workshop/core/api/jobs';
import type { VhcReport } from '@workshop/core/api/vhc-records';
import { readContact } from '@workshop/core/people/contact';
import { Linking } from 'react-native';
import { Button, Notice, Row, toast } from '../../components';
import { useCommand } from '../../contexts/serverData';
import { useMinute } from '../../contexts/useTick';
import { ago } from './deliveryWords';

function CallRequest({ job, reportId, askedAt }: { job: Job; reportId: string; askedAt: string }) {
  const now = useMinute();
  const called = useCommand((call) => call('noteCallMade', { params: { id: reportId } }));
  const { phone } = readContact(job.customerContact);
  const ring = () => Linking.openURL(`tel:${phone}`).catch(() => toast('This device cannot make calls.'));
  return (
    <Notice
      tone="urgent"
      icon="call"
      title={`${job.customerFirstName || 'The customer'} wants a call`}
      message={`Asked ${ago(askedAt, now)}.${phone ? '' : ' The job has no phone number, so look in the planner.'}`}
    >
      <Row wrap>
        {phone ? <Button compact grow label={`Ring ${phone}`} onPress={ring} /> : null}
        <Button
          compact
          grow
          variant="plain"
          label="Mark as called"
          busy={called.isPending}
          onPress={() => called.mutate()}
        />
      </Row>
    </Notice>
  );
}

export function CallRequests({ job, reports }: { job: Job; reports: VhcReport[] }) {
  return reports.map(
    ({ id, callRequestedAt }) =>
      callRequestedAt && <CallRequest key={id} job={job} reportId={id} askedAt={callRequestedAt} />,
  );
}
