import type { ImportRun } from '@workshop/core/api/imports';
import { importNames, summariseImport } from '@workshop/core/text/import-summary';
import { briefMoment } from '@workshop/core/report/words';
import { Badge, Card, Row, Text, TONE_ICONS } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { RejectedRows } from '../imports/ResultDetails';
import { dotted } from '@workshop/core/jobs/words';

export const hadProblems = ({ result }: ImportRun) => !result || result.rejectedRows > 0;

function badgeFor({ result }: ImportRun) {
  if (!result) return { label: 'Failed', tone: 'urgent' } as const;
  return result.rejectedRows > 0
    ? ({ label: 'Rows rejected', tone: 'recommended' } as const)
    : ({ label: 'Synced', tone: 'ok' } as const);
}

export function SyncCard({ run }: { run: ImportRun }) {
  const { timeZone } = useProfile().dealership;
  const { kind, source, fileName, startedAt, result, failure } = run;
  const badge = badgeFor(run);
  return (
    <Card stripe={badge.tone}>
      <Row spread wrap>
        <Text variant="strong">{importNames[kind]}</Text>
        <Badge {...badge} icon={TONE_ICONS[badge.tone]} />
      </Row>
      <Text variant="small" tone="quiet">
        {dotted(briefMoment(startedAt, timeZone), source === 'api' ? 'API' : 'Watched folder', fileName)}
      </Text>
      <Text>{result ? summariseImport(result) : failure}</Text>
      {result?.notes.map((note) => (
        <Text key={note} variant="small" tone="quiet">
          {note}
        </Text>
      ))}
      {result && result.ignoredColumns.length > 0 && (
        <Text variant="small" tone="quiet">
          Columns not imported: {result.ignoredColumns.join(', ')}
        </Text>
      )}
      {result && result.rejectedRows > 0 && <RejectedRows result={result} />}
    </Card>
  );
}
