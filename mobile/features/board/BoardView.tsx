import type { Board } from '@workshop/core/api/board';
import type { Day } from '@workshop/core/time/calendar';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Divider, Row, Stack, useIsWide, type ListLimit } from '../../components';
import { FollowUpsLink } from '../follow-ups/FollowUpsLink';
import { ImportLink } from '../imports/ImportLink';
import { WaitingOnCustomers } from '../report/WaitingOnCustomers';
import { SetAside, Unallocated } from './JobPiles';
import { JobSheet } from './JobSheet';
import { Technicians } from './Technicians';
import { TimeToCheck } from './TimeToCheck';
import { UnavailableWork } from '../price-requests/PriceNotices';

const TWO_COLUMNS_FROM = 1100;

interface Props {
  board: Board;
  /** How many of the jobs never started, and of the time to check, were asked for. */
  backlog: ListLimit;
  onShowDay: (day?: Day) => void;
}

/** On a phone, what needs the controller comes first. At a desk it stands beside the technicians. */
export function BoardView({ board, backlog, onShowDay }: Props) {
  const wide = useIsWide();
  const columns = useWindowDimensions().width >= TWO_COLUMNS_FROM ? 2 : 1;
  const [openId, setOpenId] = useState<string>();
  const opened = [...board.jobs, ...board.notStarted, ...board.cancelled].find(({ id }) => id === openId);
  // A job that has left this board must not open again by itself on its new day.
  if (openId && !opened) setOpenId(undefined);

  const pressing = (
    <>
      <UnavailableWork />
      <TimeToCheck board={board} backlog={backlog} />
      <WaitingOnCustomers />
      <Unallocated board={board} saysWhenNone={wide} onOpen={setOpenId} />
    </>
  );
  const technicians = (
    <Technicians board={board} columns={columns} onShowDay={onShowDay} onOpen={setOpenId} />
  );
  const setAside = (
    <>
      <Stack gap="none">
        <Divider />
        <FollowUpsLink />
        <ImportLink />
      </Stack>
      <SetAside board={board} backlog={backlog} onOpen={setOpenId} />
    </>
  );
  return (
    <>
      {wide ? (
        <Row align="flex-start" gap="xxl">
          <Stack grow>{technicians}</Stack>
          <Stack style={styles.aside}>
            {pressing}
            {setAside}
          </Stack>
        </Row>
      ) : (
        <>
          {pressing}
          {technicians}
          {setAside}
        </>
      )}
      {opened && <JobSheet job={opened} jobs={board.jobs} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ aside: { width: 360, paddingTop: 11 } });
