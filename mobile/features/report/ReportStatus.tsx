import { useNavigation } from '@react-navigation/native';
import type { Job } from '@workshop/core/api/jobs';
import type { Vhc } from '@workshop/core/api/vhc-records';
import { Button, Notice, Text } from '../../components';
import { CallRequests } from './CallRequests';
import { Decisions } from './Decisions';
import { DeliveryCard } from './DeliveryCard';
import { SendProgress } from './SendProgress';
import { useSendPlan } from './useSendPlan';
import { useSpokenDecision } from './useSpokenDecision';

/** Where the health check stands with the customer, for the top of the VHC tab. Nothing, for a first draft. */
export function ReportStatus({ job, vhc }: { job: Job; vhc: Vhc }) {
  const navigation = useNavigation();
  const { report, reports } = vhc;
  const plan = useSendPlan(vhc);
  const spoken = useSpokenDecision(job, vhc);
  const awaited = report.sentAt !== null && !report.confirmedAt;
  const changed = plan.canSend && reports.some(({ revision }) => revision !== null);
  return (
    <>
      <SendProgress report={report} queued={plan.queued} />
      <CallRequests job={job} reports={reports} />
      {awaited && (
        <DeliveryCard job={job} report={report}>
          {changed && report.link && report.updating.length === 0 ? (
            <Text variant="label" tone="recommended">
              The customer has not been sent your latest changes.
            </Text>
          ) : null}
          <Button
            compact
            variant="plain"
            label={changed ? 'Check and send again' : 'Link and reminders'}
            onPress={() => navigation.navigate('Send', { jobId: job.id })}
          />
        </DeliveryCard>
      )}
      {changed && !awaited && !report.setback && (
        <Notice
          title="New since the customer confirmed"
          message="Send it as a further report. Approved work is left out."
        />
      )}
      {spoken.button}
      {spoken.sheet}
      <Decisions job={job} reports={reports} />
    </>
  );
}
