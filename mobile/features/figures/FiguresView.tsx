import { useIsFocused } from '@react-navigation/native';
import type { PeriodQuery } from '@workshop/core/api/figures';
import { HOW_RATIOS_WORK } from '@workshop/core/day/words';
import type { DayRange } from '@workshop/core/time/periods';
import { Grid, Loaded, ScrollBody, Text } from '../../components';
import { useProfile, useServerData } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { HoursCard, RestCard } from './HoursCards';
import { PeriodPicker } from './PeriodPicker';
import { SalesCard } from './SalesCard';
import { SkippedVhcs } from './SkippedVhcs';
import { TechniciansTable } from './TechniciansTable';
import { Timesheet } from './Timesheet';

interface Props {
  query: PeriodQuery & DayRange;
  onPeriod: (period: DayRange) => void;
}

/** The workshop's figures with a row for each technician, or one technician's with a row for each day. */
export function FiguresView({ query, onPeriod }: Props) {
  const { refreshShown } = useSession();
  const isWorkshop = useProfile().user.role === 'controller' && !query.techId;
  // A tab stays mounted, and would have a month counted again for every tap in the workshop.
  const figures = useServerData('getFigures', { query }, { enabled: useIsFocused() });
  return (
    <ScrollBody onRefresh={refreshShown}>
      <PeriodPicker period={query} onChange={onPeriod} />
      <Loaded query={figures}>
        {(report) => (
          <>
            <Grid columns={3}>
              <HoursCard figures={report.total} />
              <RestCard figures={report.total} />
              <SalesCard figures={report.total} />
            </Grid>
            {isWorkshop ? <TechniciansTable report={report} /> : <Timesheet query={query} />}
            <Text variant="caption" tone="quiet">
              {HOW_RATIOS_WORK}
            </Text>
            <SkippedVhcs jobs={report.skippedVhcs} />
          </>
        )}
      </Loaded>
    </ScrollBody>
  );
}
