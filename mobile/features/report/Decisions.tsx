import { useNavigation } from '@react-navigation/native';
import type { Job } from '@workshop/core/api/jobs';
import type { ReportFinding, VhcReport } from '@workshop/core/api/vhc-records';
import { isOnJob } from '@workshop/core/jobs/lines';
import { quotedFrom, settle } from '@workshop/core/quote/pricing';
import { approvedIn, isPriced, workName } from '@workshop/core/report/offer';
import { isClosed, isOut } from '@workshop/core/report/progress';
import { briefDay, briefMoment, methodWords, outcomeOf } from '@workshop/core/report/words';
import { useState } from 'react';
import { Badge, Button, Card, Divider, IconButton, Row, Stack, Text } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useClocking } from '../clock/useClocking';
import { dotted } from '@workshop/core/jobs/words';
import { useMoney } from '../../contexts/useMoney';
import { AmendSheet } from './AmendSheet';

function DecisionRow({ finding, onAmend }: { finding: ReportFinding; onAmend?: () => void }) {
  const money = useMoney();
  const approved = finding.decision === 'approved';
  const details = [
    finding.label,
    finding.deferredUntil ? `until ${briefDay(finding.deferredUntil)}` : finding.amendment && 'amended',
    finding.superseded && 'offered again',
    finding.bookingRequestedAt && 'wants a booking',
  ];
  return (
    <Row>
      <Stack grow gap="none">
        <Text>{workName(finding)}</Text>
        <Text variant="small" tone="quiet">
          {dotted(...details)}
        </Text>
      </Stack>
      <Stack gap="none" align="flex-end">
        <Text variant={approved ? 'strong' : 'body'} tone={approved ? 'text' : 'quiet'} tabular>
          {money(quotedFrom([finding]).total)}
        </Text>
        <Badge {...outcomeOf(finding)} icon={approved ? 'checkmark' : 'close'} />
      </Stack>
      {onAmend && (
        <IconButton icon="create-outline" label={`Amend ${finding.label}`} tone="action" onPress={onAmend} />
      )}
    </Row>
  );
}

function ConfirmedReport({ job, report, further }: { job: Job; report: VhcReport; further: boolean }) {
  const money = useMoney();
  const { user, dealership } = useProfile();
  const [amending, setAmending] = useState<ReportFinding>();
  const { confirmedName, confirmedAt, confirmedMethod } = report;
  if (!confirmedAt || !confirmedMethod) return null;
  const priced = report.findings.filter(isPriced);
  const approved = approvedIn(priced);
  return (
    <Card stripe="ok" aria-label={further ? "Customer's further decisions" : "Customer's decisions"}>
      <Stack gap="none">
        <Text variant="strong">Confirmed by {confirmedName ?? 'the customer'}</Text>
        <Text variant="small" tone="quiet">
          {further ? 'Further report · ' : ''}
          {briefMoment(confirmedAt, dealership.timeZone)}, {methodWords[confirmedMethod]}
        </Text>
      </Stack>
      {priced.map((finding) => (
        <DecisionRow
          key={finding.itemId}
          finding={finding}
          onAmend={user.role === 'controller' && !finding.superseded ? () => setAmending(finding) : undefined}
        />
      ))}
      {approved.length > 0 && (
        <>
          <Divider />
          <Row>
            <Text variant="label" grow>
              Adds {settle(approved).minutes} min to the job
            </Text>
            <Text variant="figure" tabular>
              {money(settle(approved).total)}
            </Text>
          </Row>
        </>
      )}
      {amending && (
        <AmendSheet
          reportId={report.id}
          finding={amending}
          visitEnded={isClosed(job)}
          onClose={() => setAmending(undefined)}
        />
      )}
    </Card>
  );
}

/** What the customer decided, newest report first. Only a controller can change any of it. */
export function Decisions({ job, reports }: { job: Job; reports: VhcReport[] }) {
  const navigation = useNavigation();
  const { user } = useProfile();
  const clock = useClocking();
  if (!reports.some(({ confirmedAt }) => confirmedAt)) return null;
  const answered = !reports.some(isOut);
  const paused = job.status === 'paused' && job.pauseReason === 'awaiting_authority';
  return (
    <>
      {answered && paused && isOnJob(job, user.id) && (
        <Button
          icon="play"
          label="Resume"
          aria-label="Resume: the customer has answered"
          onPress={() => clock(job, { type: 'on' })}
        />
      )}
      {reports
        .map((report, index) => (
          <ConfirmedReport key={report.id} job={job} report={report} further={index > 0} />
        ))
        .reverse()}
      <Button
        compact
        variant="link"
        icon="document-text-outline"
        label="Authority record"
        onPress={() => navigation.navigate('AuthorityRecord', { jobId: job.id })}
      />
    </>
  );
}
