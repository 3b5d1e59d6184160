import type { BoardTechnician } from '@workshop/core/api/board';
import type { Job } from '@workshop/core/api/jobs';
import type { Span } from '@workshop/core/clock/corrections';
import { countdownAt } from '@workshop/core/clock/countdown';
import { standingIn, type Calendar } from '@workshop/core/jobs/due-time';
import { isClockedOn, turnsOf, type DayPlan } from '@workshop/core/jobs/queue';
import { HOUR } from '@workshop/core/time/calendar';
import { vehicleLabel } from '@workshop/core/vehicles/label';
import { lookOf, type Block } from '../../day/blockLook';

export interface BoardBlock extends Block {
  key: string;
  label: string;
  jobId: string | null;
  /** Given for work that is still to do, which can be moved. */
  toDo?: Job;
}

/** The share of the board's width that a registration needs, on two lines. */
export const READABLE_SHARE = 0.075;
/** Work that runs further past closing time is counted at the row's end, so that it does not squeeze the day. */
const MOST_OVERTIME = 2 * HOUR;

export const lengthOf = ({ startedAt, endedAt }: Span) => endedAt - startedAt;

/** Opening hours, widened by whole hours to take in these times, but never beyond the day. */
export function axisFor(
  opening: Span,
  wholeDay: Span,
  { past, planned }: { past: number[]; planned: number[] },
): Span {
  const wholeHours = (ms: number) => Math.ceil(Math.max(0, ms) / HOUR) * HOUR;
  const latest = Math.max(opening.endedAt, ...past);
  const overtime = Math.min(MOST_OVERTIME, Math.max(latest, ...planned) - latest);
  return {
    startedAt: Math.max(
      wholeDay.startedAt,
      opening.startedAt - wholeHours(opening.startedAt - Math.min(...past)),
    ),
    endedAt: Math.min(wholeDay.endedAt, opening.endedAt + wholeHours(latest + overtime - opening.endedAt)),
  };
}

/** One technician's row: what they have clocked, and then their work to come. `beyond` counts the jobs that do not fit. */
export function blocksOf({ id, day }: BoardTechnician, plan: DayPlan, axis: Span, calendar: Calendar) {
  const past = (day?.spans ?? []).flatMap((span): BoardBlock[] => {
    const look = lookOf(span, span.endedAt === null);
    const job = span.kind === 'job' && plan.jobs.find((each) => each.id === span.jobId);
    const times = {
      startedAt: Date.parse(span.startedAt),
      endedAt: span.endedAt ? Date.parse(span.endedAt) : plan.now,
    };
    const label = job ? vehicleLabel(job.vehicle) : span.label;
    return look ? [{ key: span.startedAt + look, look, label, jobId: span.jobId, ...times }] : [];
  });

  const shortest = lengthOf(axis) * READABLE_SHARE;
  let drawnTo = axis.startedAt;
  const toCome = turnsOf(id, plan).map(({ job, startsAt, endsAt }): BoardBlock => {
    const running = isClockedOn(job, id) && past.find(({ look }) => look === 'running');
    const onTheClock = countdownAt(job, plan.now).phase === 'overrun' ? 'overrun' : 'running';
    const standing = standingIn(plan, job, calendar);
    const waiting = standing === 'inTime' ? 'toCome' : standing;
    const startedAt = Math.max(drawnTo, running ? running.startedAt : startsAt);
    drawnTo = Math.max(endsAt, startedAt + shortest);
    const look = running ? onTheClock : waiting;
    return {
      key: job.id,
      jobId: job.id,
      toDo: job,
      label: vehicleLabel(job.vehicle),
      look,
      startedAt,
      endedAt: drawnTo,
    };
  });

  const fitting = toCome.filter(
    ({ startedAt }, index) => index === 0 || startedAt + shortest <= axis.endedAt,
  );
  const blocks = [...past.filter(({ look }) => look !== 'running'), ...fitting]
    .map((block) => ({
      ...block,
      startedAt: Math.max(block.startedAt, axis.startedAt),
      endedAt: Math.min(block.endedAt, axis.endedAt),
    }))
    .filter((block) => lengthOf(block) >= shortest / 20);
  return { blocks, beyond: toCome.length - fitting.length };
}
