import { useNavigation } from '@react-navigation/native';
import type { WaitingReport } from '@workshop/core/api/reports';
import { stageOf, waitInWords } from '@workshop/core/report/progress';
import { Badge, Card, LoadFailure, Plate, Row, SectionHeading, Text } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { useMinute } from '../../contexts/useTick';
import { dotted } from '@workshop/core/jobs/words';
import { useMoney } from '../../contexts/useMoney';
import { stageLook } from './stageLook';

function WaitingCard({ report }: { report: WaitingReport }) {
  const navigation = useNavigation();
  const money = useMoney();
  const wait = waitInWords(useMinute() - Date.parse(report.waitingSince));
  return (
    <Card onPress={() => navigation.navigate('Send', { jobId: report.jobId })}>
      <Row spread wrap>
        <Plate vehicle={report} />
        <Text variant="strong" tabular>
          {report.state === 'confirmed' ? 'Confirmed' : `${report.from ? 'from ' : ''}${money(report.total)}`}
        </Text>
      </Row>
      <Row spread wrap>
        <Text variant="small" tone="quiet">
          {dotted(report.firstName, `waiting ${wait}`)}
        </Text>
        <Badge {...stageLook[stageOf(report)]} />
      </Row>
    </Card>
  );
}

/** The cars that are held up for an answer, longest wait first. Nothing when there are none. */
export function WaitingOnCustomers() {
  const overview = useServerData('getReportOverview', {});
  const waiting = overview.data?.waiting ?? [];
  if (waiting.length === 0) return <LoadFailure query={overview} part="The cars waiting on customers" />;
  return (
    <>
      <SectionHeading title="Waiting on customers" />
      {waiting.map((report) => (
        <WaitingCard key={report.reportId} report={report} />
      ))}
    </>
  );
}
