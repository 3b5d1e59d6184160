import { isOpen } from '@workshop/core/clock/overlay';
import { useShallow } from 'zustand/react/shallow';
import { Button, EmptyState, Notice, ScrollBody } from '../../components';
import { useIsOnline } from '../../contexts/session';
import { ForgottenClock, useForgottenJob } from '../clock/ForgottenClock';
import { InterruptionReminder } from '../clock/InterruptionNews';
import { useJobs } from '../clock/useJobs';
import { DayCard } from '../day/DayCard';
import { useToday } from '../../contexts/useTick';
import { JoinButton } from '../sharing/JoinButton';
import { JobCard } from './JobCard';
import { useRefresh } from './useRefresh';

function ListedJob({ id }: { id: string }) {
  const job = useJobs((jobs) => jobs.find((each) => each.id === id));
  return job && <JobCard job={job} />;
}

/** The list knows only the order, so a tap draws two cards and not the list. */
export function JobList() {
  const ids = useJobs(useShallow((jobs) => jobs.map(({ id }) => id)));
  const forgotten = useForgottenJob();
  const today = useToday();
  const online = useIsOnline();
  // Today's own list marks every unfinished job from an earlier day as carried over.
  const outOfDate = useJobs(
    (jobs) => !online && jobs.some((job) => job.plannedDate < today && isOpen(job) && !job.carriedOver),
  );
  const { refreshing, onRefresh } = useRefresh();
  return (
    <ScrollBody refreshing={refreshing} onRefresh={onRefresh}>
      {forgotten && <ForgottenClock job={forgotten} />}
      <InterruptionReminder />
      {outOfDate && (
        <Notice
          tone="recommended"
          title="This list is from an earlier day"
          message="Today's jobs appear once the phone reaches the server. You can still clock on to these."
        />
      )}
      <DayCard />
      {ids.map((id) => (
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
      <JoinButton />
    </ScrollBody>
  );
}
