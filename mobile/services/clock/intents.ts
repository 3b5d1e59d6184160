import type { ClockSource } from '@workshop/core/api/clock';
import type { Job, PauseReason } from '@workshop/core/api/jobs';
import { toIso } from '@workshop/core/time/calendar';
import type { WaitingTap } from '@workshop/core/clock/overlay';
import { tappedAt, type ActionOf, type Intent } from '../outbox/action';
import { PAUSE_WORDS } from '@workshop/core/clock/words';

export type ClockRequest =
  | { type: 'on'; lineId?: string }
  | { type: 'pause'; reason?: PauseReason }
  | { type: 'off'; stoppedAt?: number };

interface Tap {
  id: string;
  source: ClockSource;
  /** The job that is shown as running, which clocking on to another pauses. */
  running?: Pick<Job, 'id'>;
}

function describe(request: ClockRequest, { plannerRef }: Pick<Job, 'plannerRef'>): string {
  if (request.type === 'on') return `Clock on to job ${plannerRef}`;
  if (request.type === 'off') return `Clock off job ${plannerRef}`;
  return `Pause job ${plannerRef}${request.reason ? `: ${PAUSE_WORDS[request.reason]}` : ''}`;
}

export const clockIntent = (
  job: Pick<Job, 'id' | 'plannerRef'>,
  request: ClockRequest,
  { id, source, running }: Tap,
): Intent<'recordClockEvent'> => ({
  route: 'recordClockEvent',
  jobId: job.id,
  ...(request.type === 'on' && { alsoChanges: running?.id }),
  summary: running?.id === job.id ? `Move to another line of job ${job.plannerRef}` : describe(request, job),
  input: {
    body: {
      id,
      jobId: job.id,
      source,
      type: request.type,
      ...(request.type === 'on' && { leavesJobId: running?.id, lineId: request.lineId }),
      ...(request.type === 'pause' && { reason: request.reason }),
      ...(request.type === 'off' && request.stoppedAt && { stoppedAt: toIso(request.stoppedAt) }),
    },
  },
});

export function timeOfTap(action: ActionOf<'recordClockEvent'>): number {
  const at = action.answer?.at ?? action.input.body.stoppedAt;
  return at ? Date.parse(at) : tappedAt(action);
}

export function waitingTap(action: ActionOf<'recordClockEvent'>, techId: string): WaitingTap {
  const { id, jobId, lineId, type, reason } = action.input.body;
  return { id, jobId, lineId, techId, type, reason, at: timeOfTap(action) };
}
