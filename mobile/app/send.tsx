import type { Job } from '@workshop/core/api/jobs';
import type { Vhc, VhcReport } from '@workshop/core/api/vhc-records';
import { vehicleLabel } from '@workshop/core/vehicles/label';
import { isClosed, isOut, isWithCustomer, stageOf } from '@workshop/core/report/progress';
import { BackHeader, Loaded, Notice, Screen } from '../components';
import { useJob } from '../features/clock/useJobs';
import { dotted, vehicleName } from '@workshop/core/jobs/words';
import { SameWork } from '../features/quote/SameWork';
import { CallRequests } from '../features/report/CallRequests';
import { ChaseButtons } from '../features/report/ChaseButtons';
import { ContactRow } from '../features/report/ContactRow';
import { Conversation } from '../features/report/Conversation';
import { Decisions } from '../features/report/Decisions';
import { DeliveryCard } from '../features/report/DeliveryCard';
import { OfferGaps } from '../features/report/OfferGaps';
import { OfferPreview } from '../features/report/OfferPreview';
import { RecordLink } from '../features/report/RecordLink';
import { SendFooter } from '../features/report/SendFooter';
import { SendProgress } from '../features/report/SendProgress';
import { useSendPlan } from '../features/report/useSendPlan';
import { useSpokenDecision } from '../features/report/useSpokenDecision';
import { DoubtfulReadings } from '../features/vhc/DoubtfulReadings';
import { useVhc } from '../features/vhc/useVhc';
import type { ScreenProps } from './navigation/routes';
import { UnpricedWarning } from '../features/price-requests/PriceNotices';

const TITLE = 'Send to customer';

function titleOnceSent(job: Job, report: VhcReport): string {
  if (report.confirmedAt) return "Customer's decision";
  const stage = stageOf({ ...report, callRequestedAt: null });
  if (stage === 'not_passed_on') return report.email === 'queued' ? 'Sending the link' : 'Pass the link on';
  if (!isWithCustomer(stage)) return TITLE;
  return isClosed(job) ? 'With the customer' : 'Waiting on the customer';
}

export function SendScreen({ route }: ScreenProps<'Send'>) {
  const job = useJob(route.params.jobId);
  const vhc = useVhc(route.params.jobId);
  if (job.data && vhc.data) return <Sending job={job.data} vhc={vhc.data} />;
  return (
    <Screen header={<BackHeader title={TITLE} />}>
      <Loaded<unknown> query={job.data ? vhc : job}>{() => null}</Loaded>
    </Screen>
  );
}

function Sending({ job, vhc }: { job: Job; vhc: Vhc }) {
  const { report, reports } = vhc;
  const { offer, queued, send, changed, canSend, ...plan } = useSendPlan(vhc);
  const spoken = useSpokenDecision(job, vhc);
  const awaited = report.sentAt !== null && !report.confirmedAt;
  const lastOut = reports.filter(({ version }) => version > 0).at(-1);
  const screen = (
    <Screen
      // What happens after the tap is told at the top, so the page starts there again.
      key={String(canSend)}
      width="form"
      header={
        <BackHeader
          title={changed ? TITLE : titleOnceSent(job, report)}
          caption={dotted(vehicleLabel(job.vehicle), vehicleName(job))}
        />
      }
      footer={
        canSend && (
          <SendFooter
            offer={offer}
            agreed={plan.agreed}
            label={isOut(report) ? 'Send the new version' : 'Send now'}
            blocker={plan.blocker}
            videoOnItsWay={plan.videoOnItsWay}
            onSend={send}
          />
        )
      }
    >
      <SendProgress report={report} queued={queued} />
      {canSend && <DoubtfulReadings items={vhc.items} />}
      {canSend && <SameWork vhc={vhc} />}
      <CallRequests job={job} reports={reports} />
      {awaited && (
        <DeliveryCard job={job} report={report}>
          <ChaseButtons
            job={job}
            report={report}
            onNewLink={changed ? undefined : () => send({ resend: true })}
          />
        </DeliveryCard>
      )}
      {lastOut && <Conversation job={job} report={lastOut} />}
      <ContactRow job={job} report={report} />
      {spoken.button}
      {canSend && isOut(report) && (
        <Notice
          tone="recommended"
          title="Changed since it was sent"
          message="The customer keeps their link, and their choices on findings whose work has not changed."
        />
      )}
      {canSend && isClosed(job) && (
        <Notice message="This visit has ended, so the customer can only ask for a booking." />
      )}
      {canSend && plan.videoFailed && (
        <Notice
          tone="recommended"
          title={plan.withVideo ? 'The earlier video will go' : 'No video'}
          message={`${plan.withVideo ? 'The new one' : 'It'} could not be prepared. Retry it on the VHC tab, or send without it.`}
        />
      )}
      {canSend && <UnpricedWarning vhc={vhc} />}
      {canSend && <OfferGaps offer={offer} />}
      {(changed || awaited) && (
        <OfferPreview
          job={job}
          offer={offer}
          agreed={plan.agreed}
          withVideo={plan.withVideo}
          further={reports.length > 1}
        />
      )}
      <Decisions job={job} reports={reports} />
      {!awaited && <RecordLink job={job} reports={reports} />}
    </Screen>
  );
  return (
    <>
      {screen}
      {spoken.sheet}
    </>
  );
}
