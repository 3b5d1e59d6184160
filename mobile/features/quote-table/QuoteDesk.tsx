import { useNavigation } from '@react-navigation/native';
import type { Job } from '@workshop/core/api/jobs';
import type { Vhc } from '@workshop/core/api/vhc-records';
import { dotted, vehicleName } from '@workshop/core/jobs/words';
import { BackHeader, Button, IconButton, Plate, Row, Screen, Text, useIsWide } from '../../components';
import { TimeLeft } from '../clock/Timers';
import { InspectionContext, useInspectionState } from '../vhc/inspection';
import { ItemSheets } from '../vhc-tab/ItemSheets';
import { QuoteFooter } from './QuoteFooter';
import { QuoteTable } from './QuoteTable';

/** The controller's view of a health check: only what is being sold, with the VHC tab's own sheets. */
export function QuoteDesk({ job, vhc }: { job: Job; vhc: Vhc }) {
  const { sheet, actions } = useInspectionState(job.id, vhc);
  return (
    <InspectionContext value={actions}>
      <Screen width="wide" scroll={false} header={<QuoteHeader job={job} />}>
        <QuoteTable vhc={vhc} />
        <QuoteFooter vhc={vhc} />
        {sheet && <ItemSheets key={sheet.sheet} open={sheet} job={job} items={vhc.items} />}
      </Screen>
    </InspectionContext>
  );
}

function QuoteHeader({ job }: { job: Job }) {
  const navigation = useNavigation();
  const wide = useIsWide();
  const wholeCheck = {
    label: 'The whole health check',
    onPress: () => navigation.navigate('JobDetail', { jobId: job.id, tab: 'vhc' }),
  };
  const technicians = [...new Set(job.lines.map(({ techName }) => techName))];
  return (
    <BackHeader
      title={
        <Row wrap>
          <Plate vehicle={job.vehicle} />
          <Text variant="heading">Quote</Text>
        </Row>
      }
      caption={dotted(`Job ${job.plannerRef}`, ...technicians, vehicleName(job))}
      right={
        wide ? (
          <Row gap="lg">
            {job.status !== 'allocated' && <TimeLeft job={job} size="label" />}
            <Button compact variant="link" {...wholeCheck} />
          </Row>
        ) : (
          <IconButton icon="clipboard-outline" tone="action" {...wholeCheck} />
        )
      }
    />
  );
}
