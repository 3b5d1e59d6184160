import type { VhcReport } from '@workshop/core/api/vhc-records';
import { useState } from 'react';
import {
  BackHeader,
  Button,
  EmptyState,
  Footer,
  Loaded,
  messageOf,
  Screen,
  TabStrip,
  toast,
} from '../components';
import { useServerData } from '../contexts/serverData';
import { RecordViewer } from '../features/report/RecordViewer';
import { useVhc } from '../features/vhc/useVhc';
import { PDF_ACTION, sharePdf } from '../services/sharing/pdf';
import type { ScreenProps } from './navigation/routes';

export function AuthorityRecordScreen({ route }: ScreenProps<'AuthorityRecord'>) {
  const vhc = useVhc(route.params.jobId);
  return (
    <Screen scroll={false} header={<BackHeader title="Authority record" />}>
      <Loaded query={vhc}>
        {({ reports }) => <Records reports={reports.filter(({ revision }) => revision !== null)} />}
      </Loaded>
    </Screen>
  );
}

function Records({ reports }: { reports: VhcReport[] }) {
  const [chosen, choose] = useState<string>();
  const id = chosen ?? reports.at(-1)?.id;
  if (!id) return <EmptyState title="No record yet" message="It starts when the health check is sent." />;
  const tabs = reports.map((report, index) => ({ key: report.id, label: `Report ${index + 1}` }));
  return (
    <>
      {tabs.length > 1 && <TabStrip tabs={tabs} current={id} onSelect={choose} />}
      <OneRecord id={id} />
    </>
  );
}

function OneRecord({ id }: { id: string }) {
  const record = useServerData('getAuthorityRecord', { params: { id } });
  const share = (title: string, html: string) =>
    sharePdf(title, html).catch((error: unknown) => toast(messageOf(error), { tone: 'urgent' }));
  return (
    <Loaded query={record}>
      {({ title, html }) => (
        <>
          <RecordViewer title={title} html={html} />
          <Footer>
            <Button icon="share-outline" label={PDF_ACTION} onPress={() => share(title, html)} />
          </Footer>
        </>
      )}
    </Loaded>
  );
}
