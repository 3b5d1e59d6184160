import type { PastFinding, Visit } from '@workshop/core/api/vehicles';
import { readingText } from '@workshop/core/vhc/measurement';
import { briefDay } from '@workshop/core/report/words';
import { statusWords } from '@workshop/core/vhc/findings';
import { Badge, Card, Icon, Row, SectionHeading, Stack, Text, TONE_ICONS } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { AddDocumentButton } from '../documents/AddDocumentButton';
import { DocumentList } from '../documents/DocumentList';
import { dotted } from '@workshop/core/jobs/words';
import { inMiles } from './forms';
import { VisitLines } from './VisitLines';

const decisionWords = { approved: 'Approved', declined: 'Declined', pending: null };

function Finding({ label, status, note, value, unit, customerDecision }: PastFinding) {
  const reading = value !== null && `${readingText(value)} ${unit ?? ''}`.trim();
  return (
    <Row align="flex-start">
      <Icon name={TONE_ICONS[status]} tone={status} />
      <Stack grow gap="none">
        <Text variant="label">{label}</Text>
        <Text variant="small" tone={status}>
          {dotted(statusWords[status], reading, decisionWords[customerDecision])}
        </Text>
        {note ? (
          <Text variant="small" tone="quiet">
            {note}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}

export function VisitCard({ visit }: { visit: Visit }) {
  const {
    jobId,
    plannerRef,
    date,
    mileage,
    description,
    approvedWork,
    findings,
    importedFindings,
    documents,
  } = visit;
  const isController = useProfile().user.role === 'controller';
  return (
    <Card aria-label={`Visit on ${briefDay(date)}`}>
      <Row spread wrap>
        <Text variant="strong">{briefDay(date)}</Text>
        <Text variant="small" tone="quiet" tabular>
          {dotted(mileage !== null && inMiles(mileage), plannerRef && `Job ${plannerRef}`)}
        </Text>
      </Row>
      {!visit.finished && (
        <Row>
          <Badge label="Not completed" tone="quiet" />
        </Row>
      )}
      <VisitLines lines={visit.lines} description={description} />
      {approvedWork.length > 0 && <Text variant="small">Extra work approved: {approvedWork.join('; ')}</Text>}
      {(findings.length > 0 || importedFindings !== '') && <SectionHeading minor title="Findings" />}
      {findings.map((finding) => (
        <Finding key={finding.id} {...finding} />
      ))}
      {importedFindings ? <Text variant="small">{importedFindings}</Text> : null}
      <DocumentList jobId={jobId} documents={documents} editable={isController} />
      {isController && <AddDocumentButton jobId={jobId} label="Attach a document" />}
    </Card>
  );
}
