import type { BoardTechnician } from '@workshop/core/api/board';
import type { Job, PauseReason } from '@workshop/core/api/jobs';
import { formatLength } from '@workshop/core/clock/countdown';
import { isClockedOn } from '@workshop/core/jobs/queue';
import { MINUTE } from '@workshop/core/time/calendar';
import { Badge } from '../../../components';
import { useProfile } from '../../../contexts/serverData';
import { TimeLeft } from '../../clock/Timers';
import { dayBadge, STATE_BADGES, stateOf } from '../technicianState';

const WAITS: Record<PauseReason, string> = {
  awaiting_parts: 'Parts',
  awaiting_authority: 'Authority',
  break: 'Break',
};

/** What a technician is doing: their job's countdown, or why their clock is stopped and for how long. */
export function NowCell({
  technician,
  jobs,
  now,
}: {
  technician: BoardTechnician;
  jobs: Job[];
  now: number;
}) {
  const { timeZone } = useProfile().dealership;
  const state = stateOf(technician.id, jobs, now, timeZone);
  const running = jobs.find((job) => isClockedOn(job, technician.id));
  if (state === 'forgotten') return <Badge {...STATE_BADGES.forgotten} />;
  if (running) return <TimeLeft job={running} size="label" />;
  if (!technician.day) return <Badge label="Not in yet" />;
  const otherwise = dayBadge(technician);
  if (otherwise) return <Badge {...otherwise} />;

  const current = technician.day.spans.at(-1);
  const length = current ? now - Date.parse(current.startedAt) : 0;
  const { label, tone } = current?.reason
    ? { ...STATE_BADGES.idle, label: WAITS[current.reason] }
    : STATE_BADGES[state];
  return <Badge tone={tone} label={length < MINUTE ? label : `${label} ${formatLength(length)}`} />;
}
