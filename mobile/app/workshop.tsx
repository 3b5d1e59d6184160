import { BACKLOG_AT_FIRST } from '@workshop/core/api/board';
import type { Day } from '@workshop/core/time/calendar';
import { useState } from 'react';
import { Header, IconButton, Loaded, Screen, TotalsStrip, useListLimit } from '../components';
import { useProfile, useServerData } from '../contexts/serverData';
import { RestoreNotice } from '../features/backups/RestoreNotice';
import { AddJobSheet } from '../features/board/AddJobSheet';
import { BoardView } from '../features/board/BoardView';
import { useToday } from '../contexts/useTick';
import { useRefresh } from '../features/jobs/useRefresh';
import { useSales } from '../features/jobs/useSales';

export function WorkshopScreen() {
  const { dealership } = useProfile();
  const today = useToday();
  const [day, setDay] = useState<Day>();
  const [adding, setAdding] = useState(false);
  const backlog = useListLimit(BACKLOG_AT_FIRST);
  const board = useServerData(
    'getBoard',
    { query: { date: day ?? 'today', limit: backlog.limit } },
    { keepPrevious: true },
  );
  const { quoted, approved, waiting } = useSales();
  return (
    <Screen
      width="wide"
      {...useRefresh()}
      header={
        <>
          <Header
            title="Workshop"
            caption={dealership.name}
            right={
              <IconButton icon="add" variant="filled" label="Add a job" onPress={() => setAdding(true)} />
            }
          />
          <TotalsStrip
            totals={[
              { label: 'Quoted', value: quoted },
              { label: 'Approved', value: approved },
              { label: 'Waiting', value: waiting },
            ]}
          />
        </>
      }
    >
      <RestoreNotice />
      <Loaded query={board}>
        {(data) => <BoardView board={data} backlog={backlog} onShowDay={setDay} />}
      </Loaded>
      {adding && <AddJobSheet day={day ?? today} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
