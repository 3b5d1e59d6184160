import { useNavigation } from '@react-navigation/native';
import type { Board } from '@workshop/core/api/board';
import type { Job } from '@workshop/core/api/jobs';
import { lateJobs } from '@workshop/core/jobs/due-time';
import { technicianName } from '@workshop/core/jobs/lines';
import { waitingTimeRequests } from '@workshop/core/jobs/more-time';
import { dotted } from '@workshop/core/jobs/words';
import { useState, type ReactNode } from 'react';
import {
  Badge,
  Button,
  Card,
  LoadFailure,
  Plate,
  Row,
  SectionHeading,
  Stack,
  Text,
  type ListLimit,
} from '../../components';
import { useServerData } from '../../contexts/serverData';
import { useMinute } from '../../contexts/useTick';
import type { Tone } from '../../styles';
import { ReadyBadge, useCalendar } from '../due-time/ReadyBadge';
import { TimeAsked } from '../due-time/TimeAsked';
import { UnavailableWork } from '../price-requests/PriceNotices';
import { useCustomerWaitCount } from '../report/useCustomerWaits';
import { WaitingOnCustomers } from '../report/WaitingOnCustomers';
import { ReviewCard } from '../review/ReviewCard';
import { ReplanButtons } from './ReplanButtons';
import { clocksLeftRunning, TimeToCheck } from './TimeToCheck';

/** One absence can make a dozen jobs late, and they must not bury the rest of the list. */
const LATE_AT_ONCE = 3;

interface Props {
  board: Board;
  backlog: ListLimit;
  onOpen: (jobId: string) => void;
}

interface EntryProps extends Pick<Props, 'onOpen'> {
  job: Job;
  name: string;
  tone: Tone;
  children: ReactNode;
}

function JobEntry({ job, name, tone, onOpen, children }: EntryProps) {
  const who = job.allocatedTechId ? technicianName(job, job.allocatedTechId) : 'No technician';
  return (
    <Stack role="group" aria-label={name}>
      <Card stripe={tone} onPress={() => onOpen(job.id)} actions={children}>
        <Row spread wrap>
          <Plate vehicle={job.vehicle} />
          <Text variant="label">Job {job.plannerRef}</Text>
        </Row>
        <Text variant="small" tone="quiet">
          {dotted(who, job.customerWaiting && 'Customer waiting')}
        </Text>
        {tone === 'urgent' && (
          <Row>
            <ReadyBadge job={job} />
          </Row>
        )}
      </Card>
    </Stack>
  );
}

/** Everything that waits for the controller today, whichever day the board shows. */
export function NeedsYou({ board: { flagged }, backlog, onOpen }: Props) {
  const navigation = useNavigation();
  const [now, calendar] = [useMinute(), useCalendar()];
  const [showsAllLate, setShowsAllLate] = useState(false);
  const todays = useServerData('listJobs', {});
  const reviews = useServerData('listReviewQueue', {});
  const unavailable = useServerData('listUnavailableWork', {});
  const customers = useCustomerWaitCount();

  const jobs = todays.data ?? [];
  const asked = jobs.flatMap((job) => waitingTimeRequests(job).map((request) => ({ job, request })));
  const late = lateJobs({ jobs, now }, calendar);
  const leftRunning = clocksLeftRunning(jobs, now, calendar.timeZone);
  const lists = [unavailable.data, asked, late, reviews.data, leftRunning, flagged];
  const count = lists.reduce((total, list) => total + (list?.length ?? 0), customers);

  return (
    <Stack role="region" aria-label="Needs you">
      <SectionHeading
        title="Needs you"
        right={count > 0 && <Badge label={`${count} to do`} tone="recommended" />}
      />
      <LoadFailure
        query={[todays, reviews].find(({ data }) => !data) ?? unavailable}
        part="Some of this list"
      />
      {count === 0 && todays.data && lists.every(Boolean) && <Text tone="quiet">Nothing at the moment.</Text>}
      <UnavailableWork />
      {asked.map(({ job, request }) => (
        <JobEntry
          key={request.id}
          job={job}
          name={`More time asked on job ${job.plannerRef}`}
          tone="recommended"
          onOpen={onOpen}
        >
          <TimeAsked job={job} request={request} />
        </JobEntry>
      ))}
      <WaitingOnCustomers />
      {(showsAllLate ? late : late.slice(0, LATE_AT_ONCE)).map((job) => (
        <JobEntry
          key={job.id}
          job={job}
          name={`Job ${job.plannerRef} will be late`}
          tone="urgent"
          onOpen={onOpen}
        >
          <Row wrap>
            <ReplanButtons job={job} compact />
          </Row>
        </JobEntry>
      ))}
      {!showsAllLate && late.length > LATE_AT_ONCE && (
        <Button
          label={`Show all ${late.length} late jobs`}
          variant="link"
          compact
          onPress={() => setShowsAllLate(true)}
        />
      )}
      {reviews.data?.map((entry) => (
        <ReviewCard
          key={entry.job.id}
          entry={entry}
          now={now}
          onPress={() => navigation.navigate('Quote', { jobId: entry.job.id })}
        />
      ))}
      <TimeToCheck leftRunning={leftRunning} flagged={flagged} backlog={backlog} />
    </Stack>
  );
}
