import type { ClockChange, WorkedInterval } from '@workshop/core/api/clock';
import type { Job } from '@workshop/core/api/jobs';
import { resumedAfter } from '@workshop/core/clock/overlay';
import { techniciansOf } from '@workshop/core/clock/own-clock';
import { namedLines } from '@workshop/core/jobs/lines';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { Button, Loaded, SectionHeading, Sheet, Stack, Text } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useTimeWords } from '../clock/useTimeWords';
import { ChangeRow, describeChange } from './ChangeRow';
import { CorrectionSheet } from './CorrectionSheet';
import { IntervalRow } from './IntervalRow';
import { useTimeline } from './useTimeline';

function Intervals({
  job,
  intervals,
  onCorrect,
}: {
  job: Job;
  intervals: WorkedInterval[];
  onCorrect?: (interval: WorkedInterval) => void;
}) {
  const { user } = useProfile();
  const words = useTimeWords();
  if (intervals.length === 0) return <Text tone="quiet">No time has been clocked on this job yet.</Text>;
  const showsNames = intervals.some(({ techId }) => techId !== user.id);
  const lines =
    job.lines.length > 1 || intervals.some(({ lineId }) => lineId !== intervals[0]?.lineId)
      ? namedLines(job)
      : [];
  const days = [...new Set(intervals.map(({ startedAt }) => words.dayOf(startedAt)))];
  return days.map((day) => (
    <Fragment key={day}>
      <SectionHeading minor title={words.day(day)} />
      <View role="list">
        {intervals.map(
          (interval, index) =>
            words.dayOf(interval.startedAt) === day && (
              <IntervalRow
                key={interval.id}
                interval={interval}
                resumedAt={resumedAfter(interval, intervals.slice(index + 1))}
                showsName={showsNames}
                lineName={lines.find(({ id }) => id === interval.lineId)?.name}
                onCorrect={onCorrect && (() => onCorrect(interval))}
              />
            ),
        )}
      </View>
    </Fragment>
  ));
}

function Changes({ changes }: { changes: ClockChange[] }) {
  const words = useTimeWords();
  if (changes.length === 0) return null;
  return (
    <View>
      <SectionHeading minor title="Changes by controllers" />
      {changes.map((change, index) => (
        <ChangeRow
          key={change.id}
          title={describeChange(change, words)}
          change={change}
          last={index === changes.length - 1}
        />
      ))}
    </View>
  );
}

/** A job's intervals and pause reasons. A controller can correct them here. */
export function Timeline({ job }: { job: Job }) {
  const isController = useProfile().user.role === 'controller';
  const timeline = useTimeline(job.id);
  const [editing, setEditing] = useState<{ techId: string; interval?: WorkedInterval }>();
  const technicians = isController ? techniciansOf(job) : [];
  const correct = (interval: WorkedInterval) => setEditing({ techId: interval.techId, interval });
  return (
    <Stack gap="sm">
      <Loaded query={timeline} part="The clocked time">
        {({ intervals, changes }) => (
          <>
            <Intervals job={job} intervals={intervals} onCorrect={isController ? correct : undefined} />
            <Changes changes={changes} />
          </>
        )}
      </Loaded>
      {technicians.map(({ id: techId, name }) => (
        <Button
          key={techId}
          label={technicians.length > 1 ? `Add missed time for ${name}` : 'Add missed time'}
          icon="add"
          variant="plain"
          compact
          onPress={() => setEditing({ techId })}
        />
      ))}
      {editing && (
        <CorrectionSheet
          {...editing}
          job={job}
          lines={namedLines(job)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Stack>
  );
}

export const TimelineSheet = ({ job, onClose }: { job: Job; onClose: () => void }) => (
  <Sheet title="Timeline" caption={`Job ${job.plannerRef}`} onClose={onClose}>
    <Timeline job={job} />
  </Sheet>
);
