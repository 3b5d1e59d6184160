import { BACKLOG_AT_FIRST } from '@workshop/core/api/board';
import { dotted } from '@workshop/core/jobs/words';
import type { Day } from '@workshop/core/time/calendar';
import { useState } from 'react';
import {
  Button,
  Header,
  IconButton,
  Loaded,
  Screen,
  SearchField,
  Stack,
  TotalsStrip,
  useIsVeryWide,
  useListLimit,
} from '../components';
import { useProfile, useServerData } from '../contexts/serverData';
import { AddJobSheet } from '../features/board/AddJobSheet';
import { BoardView } from '../features/board/BoardView';
import { DayStepper } from '../features/board/DayStepper';
import { useTimeWords } from '../features/clock/useTimeWords';
import { useRefresh } from '../features/jobs/useRefresh';
import { useSales } from '../features/jobs/useSales';

export function WorkshopScreen() {
  const { dealership } = useProfile();
  const { today, date } = useTimeWords();
  const atDesk = useIsVeryWide();
  const [typed, setTyped] = useState('');
  const [day, setDay] = useState<Day>();
  const [adding, setAdding] = useState(false);
  const backlog = useListLimit(BACKLOG_AT_FIRST);
  const board = useServerData(
    'getBoard',
    { query: { date: day ?? 'today', limit: backlog.limit } },
    { keepPrevious: true },
  );
  const { quoted, approved, waiting } = useSales();
  const search = (
    <SearchField
      label="Find a job"
      placeholder="Job, registration or name"
      value={typed}
      onChangeText={setTyped}
    />
  );
  const add = { icon: 'add', label: 'Add a job', onPress: () => setAdding(true) } as const;
  const deskTools = (
    <>
      <Stack style={{ width: 360 }}>{search}</Stack>
      <DayStepper day={day ?? today} onShowDay={setDay} />
      <Button {...add} compact />
    </>
  );
  return (
    <Screen
      width={atDesk ? 'board' : 'page'}
      scroll={!atDesk}
      {...useRefresh()}
      header={
        <>
          <Header
            title="Workshop"
            caption={dotted(dealership.name, atDesk && date(board.data?.day ?? today))}
            right={atDesk ? deskTools : <IconButton {...add} variant="filled" />}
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
      {!atDesk && search}
      <Loaded query={board}>
        {(data) => <BoardView board={data} backlog={backlog} search={typed.trim()} onShowDay={setDay} />}
      </Loaded>
      {adding && <AddJobSheet day={day ?? today} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
