import { useState } from 'react';
import { Grid, Header, IconButton, Loaded, Screen, SectionHeading, Segmented } from '../components';
import { useCommand, useProfile, useServerData } from '../contexts/serverData';
import { HoursCard, SalesCard } from '../features/figures/FiguresCards';
import { SkippedVhcs } from '../features/figures/SkippedVhcs';
import { TechniciansTable } from '../features/figures/TechniciansTable';
import { shareCsv } from '../services/sharing/share-file';
import { maxWidth } from '../styles';

const periods = [
  { value: 'today', label: 'Today' },
  { value: 'week', label: 'This week' },
  { value: 'month', label: 'This month' },
] as const;

export function FiguresScreen() {
  const { user, dealership } = useProfile();
  const isController = user.role === 'controller';
  const [period, setPeriod] = useState<'today' | 'week' | 'month'>('today');
  const figures = useServerData('getFigures', { query: { period } });
  const exporting = useCommand(async (call) => {
    const { fileName, csv } = await call('exportFigures', { query: { period } });
    await shareCsv(fileName, csv);
  });
  const exportButton = isController && (
    <IconButton
      variant="filled"
      icon="download-outline"
      label="Export CSV"
      busy={exporting.isPending}
      onPress={exporting.mutate}
    />
  );

  return (
    <Screen
      header={
        <Header
          caption={isController ? dealership.name : user.displayName}
          title="Figures"
          right={exportButton}
        />
      }
      width="wide"
      onRefresh={figures.refetch}
    >
      <Segmented
        label="Period"
        hideLabel
        options={periods}
        value={period}
        onChange={setPeriod}
        style={{ maxWidth: maxWidth.form }}
      />
      <Loaded query={figures}>
        {(report) => (
          <>
            <Grid>
              <HoursCard figures={report.total} />
              <SalesCard figures={report.total} />
            </Grid>
            {isController && report.technicians.length > 0 && (
              <>
                <SectionHeading title="Technicians" />
                <TechniciansTable report={report} />
                <SkippedVhcs jobs={report.skippedVhcs} />
              </>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
