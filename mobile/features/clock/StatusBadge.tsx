import type { Job, PauseReason } from '@workshop/core/api/jobs';
import { Badge, type IconName } from '../../components';
import { useActions } from '../../contexts/serverData';
import type { Tone } from '../../styles';

export interface Look {
  label: string;
  tone: Tone;
  icon: IconName;
}

const STATUS_LOOKS: Record<Job['status'], Look> = {
  allocated: { label: 'Allocated', tone: 'quiet', icon: 'ellipse-outline' },
  in_progress: { label: 'In progress', tone: 'action', icon: 'play' },
  paused: { label: 'Paused', tone: 'recommended', icon: 'pause' },
  complete: { label: 'Complete', tone: 'ok', icon: 'checkmark-circle' },
  cancelled: { label: 'Cancelled', tone: 'urgent', icon: 'close-circle' },
};

export const PAUSE_ICONS: Record<PauseReason, IconName> = {
  awaiting_parts: 'cube-outline',
  awaiting_authority: 'call-outline',
  break: 'cafe-outline',
};

export function statusLook({ status, running, clockedOff, lines }: Job): Look {
  if (running.length > 0) return STATUS_LOOKS.in_progress;
  if (status === 'paused' && clockedOff) return { label: 'Clocked off', tone: 'quiet', icon: 'stop' };
  if (status === 'allocated' && lines.every(({ techId }) => !techId))
    return { ...STATUS_LOOKS.allocated, label: 'Not allocated' };
  return STATUS_LOOKS[status];
}

/** Whether the job shows as complete only because of a tap that the server has yet to take. */
export const useIsCompleting = ({ id, status }: Job) =>
  useActions(
    ({ route, jobId, state }) =>
      status === 'complete' && route === 'completeJob' && jobId === id && state === 'waiting',
  ).length > 0;

export const useStatusLook = (job: Job): Look =>
  useIsCompleting(job)
    ? { label: 'Waiting to complete', tone: 'quiet', icon: 'time-outline' }
    : statusLook(job);

export const StatusBadge = ({ job }: { job: Job }) => <Badge {...useStatusLook(job)} />;
