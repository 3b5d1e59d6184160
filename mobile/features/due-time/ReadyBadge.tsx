import type { Job } from '@workshop/core/api/jobs';
import { deadlineOf, readyWords, standingOf, type Calendar } from '@workshop/core/jobs/due-time';
import { readyAt, withMoreWork } from '@workshop/core/jobs/queue';
import { Badge, Row, Text } from '../../components';
import { useProfile, useServerData } from '../../contexts/serverData';
import { useEachMinute, useToday } from '../../contexts/useTick';
import { useOwnReadyAt, usePlanAround } from './usePlan';

const LOOKS = {
  inTime: { tone: 'quiet', icon: 'time-outline' },
  close: { tone: 'recommended', icon: 'hourglass' },
  late: { tone: 'urgent', icon: 'alert-circle' },
} as const;

export const useCalendar = (): Calendar => ({
  today: useToday(),
  timeZone: useProfile().dealership.timeZone,
});

/** A ready time against the job's due time. */
export function ReadyAt({ job, ready }: { job: Job; ready: number | undefined }) {
  const calendar = useCalendar();
  const deadline = deadlineOf(job, calendar)?.at;
  const standing = useEachMinute((now) => standingOf(ready ?? now, deadline));
  const label = readyWords(job, ready, calendar);
  return label ? <Badge label={label} {...LOOKS[standing]} /> : null;
}

const ByOwnList = ({ job }: { job: Job }) => <ReadyAt job={job} ready={useOwnReadyAt(job)} />;

const ByWorkshop = ({ job }: { job: Job }) => (
  <ReadyAt job={job} ready={readyAt(job.id, usePlanAround(job))} />
);

export function ReadyBadge({ job }: { job: Job }) {
  return useProfile().user.role === 'technician' ? <ByOwnList job={job} /> : <ByWorkshop job={job} />;
}

function WithMore({ job, minutes, lead }: { job: Job; minutes: number; lead: string }) {
  const ready = readyAt(job.id, withMoreWork(usePlanAround(job), job.id, minutes));
  if (ready === undefined) return null;
  return (
    <Row wrap gap="xs" style={{ maxWidth: '100%' }}>
      <Text variant="label">{lead}</Text>
      <ReadyAt job={job} ready={ready} />
    </Row>
  );
}

/** For a controller: when the job would be ready with this much more work. */
export function ReadyIf({ jobId, ...more }: { jobId: string; minutes: number; lead: string }) {
  const job = useServerData('getJob', { params: { id: jobId } }).data;
  return job ? <WithMore job={job} {...more} /> : null;
}
