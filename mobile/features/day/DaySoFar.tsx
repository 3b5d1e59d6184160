import type { Job } from '@workshop/core/api/jobs';
import { formatLength } from '@workshop/core/clock/countdown';
import { hoursOf } from '@workshop/core/day/hours';
import { lengthAt } from '@workshop/core/day/spans';
import { labelOf } from '@workshop/core/day/words';
import { turnsOf } from '@workshop/core/jobs/queue';
import { SECOND } from '@workshop/core/time/calendar';
import { Row, Stack, Text, useIsNarrow } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useMinute } from '../../contexts/useTick';
import { useJobs } from '../clock/useJobs';
import { useTimeWords } from '../clock/useTimeWords';
import { lookOf, type Block } from './blockLook';
import { DayStrip } from './DayStrip';
import { useActivities, type MyDay } from './useMyDay';

/** More would be slivers, and a tap would cost more on a long list. */
const JOBS_TO_COME = 4;

const blocksToCome = (techId: string, jobs: Job[], now: number) =>
  turnsOf(techId, { jobs, now })
    .slice(0, JOBS_TO_COME)
    .map(({ job, startsAt, endsAt }): Block => ({
      startedAt: startsAt,
      endedAt: endsAt,
      look: 'toCome',
      label: job.plannerRef,
    }));

/** The one part of the day's card that follows the minutes. */
export function DaySoFar({ myDay: { at, known, failed } }: { myDay: MyDay }) {
  const { user } = useProfile();
  const now = useMinute();
  const { all: activities } = useActivities();
  const jobs = useJobs((all) => all);
  const words = useTimeWords();
  // On the smallest phones the strip would push the first job's button off the screen.
  const hasRoom = !useIsNarrow();
  const day = at(now);
  const spans = day?.spans ?? [];
  const current = day?.ending === 'open' ? spans.at(-1) : undefined;
  const isOver = day !== undefined && !current;

  function headline() {
    if (!known) return ['Your day', failed ? 'Shown once you are connected' : 'Loading…'];
    if (!day) return ['Not in yet', 'Clocking on starts your day'];
    const attended = formatLength(hoursOf(spans, now, activities).attendedSeconds * SECOND);
    const since = `${words.time(day.startedAt)} · ${attended}`;
    return current
      ? [labelOf(current, activities), `In since ${since}`]
      : [`Day ended at ${words.time(day.endedAt)}`, `In from ${since}`];
  }
  const [title, detail] = headline();

  const blocks = spans.flatMap((span): Block[] => {
    const look = lookOf(span, span === current);
    const label =
      span.kind === 'job' ? jobs.find(({ id }) => id === span.jobId)?.plannerRef : labelOf(span, activities);
    return look
      ? [{ look, label, startedAt: span.startedAt, endedAt: span.startedAt + lengthAt(span, now) }]
      : [];
  });

  return (
    <Stack accessible role="timer" gap="sm">
      <Stack gap="none">
        <Row>
          <Text variant="strong" numberOfLines={1} grow>
            {title}
          </Text>
          {current && current.kind !== 'job' && (
            <Text variant="strong" tabular>
              {formatLength(lengthAt(current, now))}
            </Text>
          )}
        </Row>
        <Text variant="small" tone="quiet">
          {detail}
        </Text>
      </Stack>
      {hasRoom && (
        <DayStrip
          since={Math.min(day?.startedAt ?? now, now)}
          blocks={isOver ? blocks : [...blocks, ...blocksToCome(user.id, jobs, now)]}
          now={current && now}
        />
      )}
    </Stack>
  );
}
