import type { Board } from '@workshop/core/api/board';
import type { Day } from '@workshop/core/time/calendar';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Divider, Row, Stack, useIsWide } from '../../components';
import { FollowUpsLink } from '../follow-ups/FollowUpsLink';
import { ImportLink } from '../imports/ImportLink';
import { WaitingOnCustomers } from '../report/WaitingOnCustomers';
import { SetAside, Unallocated } from './JobPiles';
import { JobSheet } from './JobSheet';
import { Technicians } from './Technicians';
import { TimeToCheck } from './TimeToCheck';

const TWO_COLUMNS_FROM = 1100;

/** On a phone, what needs the controller comes first. At a desk it stands beside the technicians. */
export function BoardView({ board, onShowDay }: { board: Board; onShowDay: (day?: Day) => void }) {
  const wide = useIsWide();
  const columns = useWindowDimensions().width >= TWO_COLUMNS_FROM ? 2 : 1;
  const [openId, setOpenId] = useState<string>();
  const opened = [...board.jobs, ...board.notStarted, ...board.cancelled].find(({ id }) => id === openId);

  const pressing = (
    <>
      <TimeToCheck board={board} />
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
      <SetAside board={board} onOpen={setOpenId} />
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
