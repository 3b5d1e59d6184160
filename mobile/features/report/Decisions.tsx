import { useNavigation } from '@react-navigation/native';
import type { Job } from '@workshop/core/api/jobs';
import type { ReportFinding, VhcReport } from '@workshop/core/api/vhc-records';
import { isOnJob } from '@workshop/core/jobs/lines';
import { addUp, shareOf, type TakenLine } from '@workshop/core/quote/pricing';
import { whyFree } from '@workshop/core/quote/why-free';
import { isDone, jobLedger, type Ledger } from '@workshop/core/report/ledger';
import { isPriced, lineName, workName } from '@workshop/core/report/offer';
import { isClosed } from '@workshop/core/report/progress';
import { briefDay, briefMoment, methodWords, outcomeOf } from '@workshop/core/report/words';
import { useState } from 'react';
import { Badge, Button, Card, Divider, IconButton, Row, Stack, Text } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useClocking } from '../clock/useClocking';
import { dotted } from '@workshop/core/jobs/words';
import { useMoney } from '../../contexts/useMoney';
import { AmendSheet } from './AmendSheet';
import { useQuoteWords } from './useQuoteWords';

interface RowProps {
  finding: ReportFinding;
  /** What it took, if it is approved. */
  lines: TakenLine[];
  onAmend?: () => void;
}

function DecisionRow({ finding, lines, onAmend }: RowProps) {
  const money = useMoney();
  const quote = useQuoteWords();
  const { total, discount } = addUp(lines);
  const remarks = lines.flatMap((taken) => {
    const why = whyFree(taken);
    return why ? `${lines.length > 1 ? `${lineName(taken.line)}: ` : ''}${why}` : [];
  });
  const approved = finding.decision === 'approved';
  const details = [
    finding.label,
    finding.deferredUntil ? `until ${briefDay(finding.deferredUntil)}` : finding.amendment && 'amended',
    finding.superseded && 'offered again',
    !approved && finding.bookingRequestedAt && 'wants a booking',
    discount > 0 && `${money(discount)} off`,
    ...remarks,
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
          {approved ? money(total) : quote([finding])}
        </Text>
        <Badge {...outcomeOf(finding)} icon={approved ? 'checkmark' : 'close'} />
      </Stack>
      {onAmend && (
        <IconButton icon="create-outline" label={`Amend ${finding.label}`} tone="action" onPress={onAmend} />
      )}
    </Row>
  );
}

interface ReportProps {
  job: Job;
  report: VhcReport;
  ledger: Ledger;
  further: boolean;
}

function ConfirmedReport({ job, report, ledger, further }: ReportProps) {
  const money = useMoney();
  const { user, dealership } = useProfile();
  const [amendingId, setAmendingId] = useState<string>();
  const { confirmedName, confirmedAt, confirmedMethod } = report;
  if (!confirmedAt || !confirmedMethod) return null;
  const priced = report.findings.filter(isPriced);
  const amending = priced.find(({ itemId }) => itemId === amendingId);
  const taken = priced.flatMap((finding) => shareOf(ledger, finding).lines);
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
          lines={shareOf(ledger, finding).lines}
          onAmend={
            user.role === 'controller' && !finding.superseded && !isDone(job, ledger, finding)
              ? () => setAmendingId(finding.itemId)
              : undefined
          }
        />
      ))}
      {taken.length > 0 && (
        <>
          <Divider />
          <Row>
            <Text variant="label" grow>
              Adds {addUp(taken).minutes} min to the job
            </Text>
            <Text variant="figure" tabular>
              {money(addUp(taken).total)}
            </Text>
          </Row>
        </>
      )}
      {amending && (
        <AmendSheet
          reportId={report.id}
          finding={amending}
          all={ledger.standing}
          visitEnded={isClosed(job)}
          onClose={() => setAmendingId(undefined)}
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
  const money = useMoney();
  const confirmed = reports.filter(({ confirmedAt }) => confirmedAt);
  if (confirmed.length === 0) return null;
  const ledger = jobLedger(reports);
  const answered = ledger.waiting.length === 0 && reports.every(({ updating }) => updating.length === 0);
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
      {confirmed.length > 1 && (
        <Card>
          <Row>
            <Text variant="strong" grow>
              Approved on this job
            </Text>
            <Text variant="figure" tabular>
              {money(ledger.total)}
            </Text>
          </Row>
        </Card>
      )}
      {reports
        .map((report, index) => (
          <ConfirmedReport key={report.id} job={job} report={report} ledger={ledger} further={index > 0} />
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
