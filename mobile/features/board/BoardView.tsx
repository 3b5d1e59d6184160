import { useNavigation } from '@react-navigation/native';
import type { Board } from '@workshop/core/api/board';
import type { Day } from '@workshop/core/time/calendar';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Divider, Row, Stack, useIsVeryWide, type ListLimit } from '../../components';
import { space, themedStyles } from '../../styles';
import { RestoreNotice } from '../backups/RestoreNotice';
import { FollowUpsLink } from '../follow-ups/FollowUpsLink';
import { ImportLink } from '../imports/ImportLink';
import { DayChart } from './desk/DayChart';
import { TechnicianSheet } from './desk/TechnicianSheet';
import { FoundJobs } from './FoundJobs';
import { SetAside, Unallocated } from './JobPiles';
import { JobSheet } from './JobSheet';
import { NeedsYou } from './NeedsYou';
import { NothingPlanned, Technicians } from './Technicians';

interface Props {
  board: Board;
  /** How many of the jobs never started, and of the time to check, were asked for. */
  backlog: ListLimit;
  search: string;
  onShowDay: (day?: Day) => void;
}

/** On a phone, what needs the controller comes before the technicians' cards. At a desk it stands beside their rows. */
export function BoardView({ board, backlog, search, onShowDay }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const atDesk = useIsVeryWide();
  // A job's or a technician's.
  const [openId, setOpenId] = useState<string>();
  const close = () => setOpenId(undefined);
  const jobs = [...board.jobs, ...board.notStarted, ...board.cancelled];
  const job = jobs.find(({ id }) => id === openId);
  const technician = board.technicians.find(({ id }) => id === openId);
  // A job that has left this board must not open again by itself on its new day.
  if (openId && !job && !technician) setOpenId(undefined);
  const open = (jobId: string) =>
    jobs.some(({ id }) => id === jobId) ? setOpenId(jobId) : navigation.navigate('JobDetail', { jobId });

  const top = (
    <>
      <RestoreNotice />
      {search ? <FoundJobs typed={search} onOpen={open} /> : null}
    </>
  );
  const needsYou = <NeedsYou board={board} backlog={backlog} onOpen={open} />;
  const setAside = (
    <>
      <Stack gap="none">
        <Divider />
        <FollowUpsLink />
        <ImportLink />
      </Stack>
      <SetAside board={board} backlog={backlog} onOpen={open} />
    </>
  );
  return (
    <>
      {atDesk ? (
        <Row grow align="stretch" gap="none">
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.main}
            contentContainerStyle={styles.pane}
          >
            {top}
            <NothingPlanned board={board} />
            <DayChart board={board} onOpen={open} onOpenTechnician={setOpenId} />
          </ScrollView>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.aside}
            contentContainerStyle={styles.pane}
          >
            {needsYou}
            {setAside}
          </ScrollView>
        </Row>
      ) : (
        <>
          {top}
          {needsYou}
          <Unallocated board={board} onOpen={open} />
          <Technicians board={board} onShowDay={onShowDay} onOpen={open} />
          {setAside}
        </>
      )}
      {job && <JobSheet job={job} jobs={board.jobs} onClose={close} />}
      {technician && <TechnicianSheet board={board} technician={technician} onOpen={open} onClose={close} />}
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  main: { flex: 1 },
  aside: { width: 330, flexGrow: 0, flexShrink: 0, borderLeftWidth: 1, borderColor: colours.line },
  pane: { paddingHorizontal: space.gutter, paddingVertical: space.md, gap: space.md },
}));
