import type { Job, JobLine } from '@workshop/core/api/jobs';
import { isOpen } from '@workshop/core/clock/overlay';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { JobTab } from '../../app/navigation/routes';
import {
  BackHeader,
  Banner,
  Notice,
  Plate,
  Row,
  Screen,
  Text,
  Touchable,
  useColumn,
  useIsWide,
} from '../../components';
import { useProfile } from '../../contexts/serverData';
import { space, themedStyles, TOUCH_TARGET } from '../../styles';
import { ControllerButtons } from '../board/ControllerButtons';
import { ClockButtons, RoundClockButton } from '../clock/ClockButtons';
import { ReasonQuestion } from '../clock/ReasonQuestion';
import { TimeLeft } from '../clock/Timers';
import { useJobClock } from '../clock/useJobClock';
import { AskMoreTimeSheet } from '../due-time/AskMoreTimeSheet';
import { Timeline } from '../timeline/Timeline';
import { Helpers } from '../sharing/Helpers';
import { WriteUpSheet } from '../write-up/WriteUpSheet';
import { ClockCard } from './ClockCard';
import { hasSeveralLines, JobLines, LinesSummary } from '../job-lines/JobLines';
import { JobTabs, tabFor } from './JobTabs';
import { useRingRoom } from './useRingRoom';
import { dotted, vehicleName } from '@workshop/core/jobs/words';

/** A long repair order scrolls to leave the tab some room, but never at the cost of the clock's buttons. */
const clockAndLinesRoom = (screenHeight: number) => Math.max(400, 0.6 * screenHeight);

interface Props {
  job: Job;
  canClock: boolean;
  tab: JobTab | undefined;
  onSelectTab: (tab: JobTab) => void;
}

/** The clock and the tabs. At a desk they stand side by side; on a phone the ring gives way to a tab that needs the room. */
export function JobFrame({ job, canClock, tab: tabKey, onSelectTab }: Props) {
  const styles = useStyles();
  const { role } = useProfile().user;
  const wide = useIsWide();
  const { height } = useWindowDimensions();
  const tab = tabFor(role, tabKey);
  // A controller types in sheets that belong to the clock card, which would close with it.
  const { showsRing, showRing } = useRingRoom(tab.key, { yieldsToKeyboard: role !== 'controller' });
  const clock = useJobClock(job);
  const [writingUp, setWritingUp] = useState<JobLine>();
  const [askingTime, setAskingTime] = useState(false);
  const lines = { job, canClock, onWriteUp: setWritingUp };
  const controls = canClock && isOpen(job) ? { job, clock } : undefined;

  // The clock card says this too, but is out of sight on the other tabs.
  const leftList =
    job.status === 'cancelled'
      ? 'This job is cancelled'
      : role === 'technician' && !canClock && isOpen(job) && 'This job is not on your list today';

  const headerClock = !wide && !showsRing && (
    <>
      <HeaderTimer job={job} onPress={() => showRing(true)} />
      {controls && <RoundClockButton {...controls} />}
    </>
  );
  const number = `Job ${job.plannerRef}`;
  // The timer takes the number's place beside the plate.
  const caption = headerClock
    ? dotted(number, job.customerFirstName)
    : dotted(job.customerFirstName, vehicleName(job));

  return (
    <Screen
      scroll={false}
      width={wide ? 'wide' : 'page'}
      header={
        <BackHeader
          title={
            <Row>
              <Plate vehicle={job.vehicle} />
              {!headerClock && (
                <Text variant="small" tone="quiet" numberOfLines={1} grow>
                  {number}
                </Text>
              )}
            </Row>
          }
          caption={caption}
          right={headerClock}
        />
      }
    >
      {!wide && !showsRing && leftList && <Banner message={leftList} />}
      <Panes wide={wide}>
        {(wide || showsRing) && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={
              wide
                ? styles.aside
                : [styles.above, hasSeveralLines(job) && { maxHeight: clockAndLinesRoom(height) }]
            }
            contentContainerStyle={wide ? styles.asideContent : styles.aboveContent}
          >
            <ClockCard
              job={job}
              onShrink={wide ? undefined : () => showRing(false)}
              onAskMoreTime={controls && (() => setAskingTime(true))}
            >
              {controls && <ClockButtons {...controls} />}
              {role === 'technician' && !canClock && isOpen(job) && (
                <Notice
                  tone="recommended"
                  message="This job is not on your list today, so you can't clock on to it. Ask your controller if it should be."
                />
              )}
              {role === 'controller' && isOpen(job) && <ControllerButtons job={job} />}
            </ClockCard>
            {hasSeveralLines(job) && <JobLines {...lines} />}
            <Helpers job={job} />
            {wide && <Timeline job={job} />}
          </ScrollView>
        )}
        {!wide && !showsRing && tab.key === 'checklist' && hasSeveralLines(job) && (
          <LinesSummary {...lines} />
        )}
        <JobTabs job={job} role={role} tab={tab} onSelect={onSelectTab} />
      </Panes>
      <ReasonQuestion job={job} clock={clock} />
      {askingTime && <AskMoreTimeSheet job={job} onClose={() => setAskingTime(false)} />}
      {writingUp && <WriteUpSheet job={job} line={writingUp} onClose={() => setWritingUp(undefined)} />}
    </Screen>
  );
}

function HeaderTimer({ job, onPress }: { job: Job; onPress: () => void }) {
  return (
    <Touchable aria-label="Show the clock" onPress={onPress} style={useStyles().headerTimer}>
      <TimeLeft job={job} size="heading" bare />
    </Touchable>
  );
}

function Panes({ wide, children }: { wide: boolean; children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.panes, wide && styles.sideBySide, useColumn()]}>{children}</View>;
}

const useStyles = themedStyles(({ colours }) => ({
  headerTimer: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  panes: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  above: { flexGrow: 0, flexShrink: 1 },
  aboveContent: {
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    paddingBottom: space.sm,
    gap: space.sm,
  },
  aside: { flexGrow: 0, flexShrink: 0, width: 400, borderRightWidth: 1, borderColor: colours.line },
  asideContent: { padding: space.gutter, gap: space.md },
}));
