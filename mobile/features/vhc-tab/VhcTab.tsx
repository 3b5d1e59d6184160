import type { Job } from '@workshop/core/api/jobs';
import type { Vhc } from '@workshop/core/api/vhc-records';
import { StyleSheet } from 'react-native';
import { Loaded, Stack } from '../../components';
import { space } from '../../styles';
import { EarlierWork } from '../follow-ups/EarlierWork';
import { ReportStatus } from '../report/ReportStatus';
import { ReviewNotice } from '../review/ReviewNotice';
import { VideoCard } from '../video/VideoCard';
import { AddFinding } from './AddFinding';
import { InspectionContext, useInspection, useInspectionState } from '../vhc/inspection';
import { ItemList } from './ItemList';
import { ItemSheets } from './ItemSheets';
import { SummaryBar } from './SummaryBar';
import { useVhc } from '../vhc/useVhc';
import { VhcFooter } from './VhcFooter';
import { PricedTooLate } from '../price-requests/PriceNotices';
import { QuoteTableLink } from '../review/QuoteTableLink';

export function VhcTab({ job }: { job: Job }) {
  return <Loaded query={useVhc(job.id)}>{(vhc) => <HealthCheck key={job.id} job={job} vhc={vhc} />}</Loaded>;
}

function HealthCheck({ job, vhc }: { job: Job; vhc: Vhc }) {
  const { items } = vhc;
  const { list, sheet, actions } = useInspectionState(job.id, vhc);
  return (
    <InspectionContext value={actions}>
      <SummaryBar items={items} />
      <ItemList
        items={items}
        state={list}
        before={<Notices job={job} vhc={vhc} />}
        after={<AddFinding jobId={job.id} />}
      />
      <VhcFooter vhc={vhc} />
      {sheet && <ItemSheets key={sheet.sheet} open={sheet} job={job} items={items} />}
    </InspectionContext>
  );
}

function Notices({ job, vhc }: { job: Job; vhc: Vhc }) {
  const { goTo } = useInspection();
  return (
    <Stack gap="sm" style={styles.notices}>
      <ReviewNotice report={vhc.report} />
      <QuoteTableLink vhc={vhc} />
      <PricedTooLate vhc={vhc} />
      <ReportStatus job={job} vhc={vhc} />
      <VideoCard jobId={job.id} editable />
      <EarlierWork job={job} items={vhc.items} onQuoted={goTo} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
