import type { Board } from '@workshop/core/api/board';
import type { Job } from '@workshop/core/api/jobs';
import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, SectionHeading, ShowMore, type ListLimit } from '../../components';
import { space } from '../../styles';
import { useToday } from '../../contexts/useTick';
import { useTimeWords } from '../clock/useTimeWords';
import { BoardJobRow } from './BoardJobRow';
import { useJobChange } from './useJobChange';

const SHOWN_AT_ONCE = 5;

interface PileProps {
  title: string;
  jobs: Job[];
  onOpen: (jobId: string) => void;
  detail?: (job: Job) => string;
  Action?: ComponentType<{ job: Job }>;
  /** Given if the server may have more than these. */
  limit?: ListLimit;
}

function Pile({ title, jobs, onOpen, detail, Action, limit }: PileProps) {
  const [showsAll, setShowsAll] = useState(false);
  if (jobs.length === 0) return null;
  const shown = showsAll ? jobs : jobs.slice(0, SHOWN_AT_ONCE);
  return (
    <>
      <SectionHeading title={title} />
      <Card aria-label={title}>
        <View style={styles.rows}>
          {shown.map((job, index) => (
            <BoardJobRow
              key={job.id}
              job={job}
              first={index === 0}
              onOpen={onOpen}
              detail={detail?.(job)}
              action={Action && <Action job={job} />}
            />
          ))}
        </View>
        {shown.length < jobs.length && (
          <Button
            label={jobs.length === limit?.most ? 'Show more' : `Show all ${jobs.length}`}
            variant="link"
            compact
            onPress={() => setShowsAll(true)}
          />
        )}
        {limit && <ShowMore shown={shown.length} limit={limit} />}
      </Card>
    </>
  );
}

function BringToToday({ job: { id, plannerRef } }: { job: Job }) {
  const bring = useJobChange(id, { plannedDate: useToday() }, `Job ${plannerRef} is now on today's list`);
  return (
    <Button
      label="To today"
      aria-label={`Bring job ${plannerRef} to today`}
      variant="plain"
      compact
      busy={bring.isPending}
      onPress={bring.mutate}
    />
  );
}

function Restore({ job: { id, plannerRef } }: { job: Job }) {
  const restore = useJobChange(id, { cancelled: false }, `Job ${plannerRef} is restored`);
  return (
    <Button
      label="Restore"
      aria-label={`Restore job ${plannerRef}`}
      variant="plain"
      compact
      busy={restore.isPending}
      onPress={restore.mutate}
    />
  );
}

interface Props extends Pick<PileProps, 'onOpen'> {
  board: Board;
}

export function Unallocated({ board: { jobs, technicians }, onOpen }: Props) {
  const nobodys = jobs.filter((job) => !technicians.some(({ id }) => id === job.allocatedTechId));
  return <Pile title="Not allocated" jobs={nobodys} onOpen={onOpen} />;
}

/** Jobs that are on nobody's list: left from earlier days, or cancelled. */
export function SetAside({ board, backlog, onOpen }: Props & { backlog: ListLimit }) {
  const words = useTimeWords();
  return (
    <>
      <Pile
        title="Never started"
        jobs={board.notStarted}
        onOpen={onOpen}
        detail={(job) => words.day(job.plannedDate)}
        Action={BringToToday}
        limit={backlog}
      />
      <Pile title="Cancelled" jobs={board.cancelled} onOpen={onOpen} Action={Restore} />
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginVertical: -space.sm } });
