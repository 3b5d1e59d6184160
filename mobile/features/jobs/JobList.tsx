import { isOpen } from '@workshop/core/clock/overlay';
import { memo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button, EmptyState, Notice, ScrollBody, useFrameLater } from '../../components';
import { useIsOnline } from '../../contexts/session';
import { ForgottenClock, useForgottenJob } from '../clock/ForgottenClock';
import { useJobs, useTappedJob } from '../clock/useJobs';
import { useToday } from '../../contexts/useTick';
import { JobCard } from './JobCard';
import { useRefresh } from './useRefresh';

/** Enough to fill a phone's screen. The rest follow a frame later. */
const FIRST_CARDS = 4;

const ListedJob = memo(function ListedJob({ id }: { id: string }) {
  const job = useTappedJob(id);
  return job && <JobCard job={job} />;
});

/** The list knows only the order, so a tap draws two cards and not the list. */
export const JobList = memo(function JobList() {
  const ids = useJobs(useShallow((jobs) => jobs.map(({ id }) => id)));
  const forgotten = useForgottenJob();
  const today = useToday();
  const online = useIsOnline();
  // Today's own list marks every unfinished job from an earlier day as carried over.
  const outOfDate = useJobs(
    (jobs) => !online && jobs.some((job) => job.plannedDate < today && isOpen(job) && !job.carriedOver),
  );
  const { refreshing, onRefresh } = useRefresh();
  const drawn = useFrameLater(true, false);
  return (
    <ScrollBody refreshing={refreshing} onRefresh={onRefresh}>
      {forgotten && <ForgottenClock job={forgotten} />}
      {outOfDate && (
        <Notice
          tone="recommended"
          title="This list is from an earlier day"
          message="Today's jobs appear once the phone reaches the server. You can still clock on to these."
        />
      )}
      {(drawn ? ids : ids.slice(0, FIRST_CARDS)).map((id) => (
        <ListedJob key={id} id={id} />
      ))}
      {ids.length === 0 && (
        <EmptyState
          icon="car-outline"
          title="No jobs allocated today"
          message="A job appears here as soon as your controller allocates it."
        >
          <Button label="Check again" icon="refresh" variant="plain" busy={refreshing} onPress={onRefresh} />
        </EmptyState>
      )}
    </ScrollBody>
  );
});
