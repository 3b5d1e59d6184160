import type { Job } from '@workshop/core/api/jobs';
import { formatLength, remainingAt } from '@workshop/core/clock/countdown';
import { isOpen } from '@workshop/core/clock/overlay';
import { hoursOf } from '@workshop/core/day/hours';
import { lengthAt } from '@workshop/core/day/spans';
import { labelOf } from '@workshop/core/day/words';
import { SECOND } from '@workshop/core/time/calendar';
import { useState } from 'react';
import { Button, Card, Row, Stack, Text } from '../../components';
import { useJobs } from '../clock/useJobs';
import { useTimeWords } from '../clock/useTimeWords';
import { DayStrip, lookOf, type Block } from './DayStrip';
import { OtherTimeSheet } from './OtherTimeSheet';
import { useDayClocking } from './useDayClocking';
import { useActivities, useMyDay } from './useMyDay';

/** More would be slivers, and a tap would cost more on a long list. */
const JOBS_TO_COME = 4;

/** The time left on the next jobs, end to end, with the running one first. */
function blocksToCome(jobs: Job[], now: number): Block[] {
  const open = jobs.filter(isOpen).sort((a, b) => Number(!a.runningSince) - Number(!b.runningSince));
  const blocks: Block[] = [];
  for (const job of open.slice(0, JOBS_TO_COME)) {
    const startedAt = blocks.at(-1)?.endedAt ?? now;
    const endedAt = startedAt + Math.max(0, remainingAt(job, now));
    blocks.push({ startedAt, endedAt, look: 'toCome', label: job.plannerRef });
  }
  return blocks;
}

type Stage = 'before' | 'open' | 'onActivity' | 'over';

function DayButtons({ stage }: { stage: Stage }) {
  const clocking = useDayClocking();
  const [choosing, setChoosing] = useState(false);
  const start = stage === 'before' ? 'Start day' : 'Back in';
  const look = { variant: 'plain', compact: true, grow: true } as const;
  return (
    <Row>
      {stage === 'onActivity' && (
        <Button compact grow label="Finish" onPress={() => clocking.start('Finish other time')} />
      )}
      <Button {...look} label="Other time" onPress={() => setChoosing(true)} />
      {stage === 'before' || stage === 'over' ? (
        <Button {...look} label={start} onPress={() => clocking.start(start)} />
      ) : (
        <Button {...look} label="End day" onPress={clocking.end} />
      )}
      {choosing && <OtherTimeSheet onChoose={clocking.goOnTo} onClose={() => setChoosing(false)} />}
    </Row>
  );
}

/** The top of My Jobs. Its height never changes, so that a clock-on moves no button from under the thumb. */
export function DayCard() {
  const { day, now, known, failed } = useMyDay();
  const { all: activities } = useActivities();
  const jobs = useJobs((all) => all);
  const words = useTimeWords();
  const spans = day?.spans ?? [];
  const current = day?.ending === 'open' ? spans.at(-1) : undefined;
  const isOver = day !== undefined && !current;

  let [title, detail, stage]: [string, string, Stage] = [
    'Not in yet',
    'Your day starts when you clock on',
    'before',
  ];
  if (day) {
    const attended = formatLength(hoursOf(spans, now, activities).attendedSeconds * SECOND);
    title = current ? labelOf(current, activities) : `Day ended at ${words.time(day.endedAt)}`;
    detail = `In ${current ? 'since' : 'from'} ${words.time(day.startedAt)} · ${attended}`;
    stage = isOver ? 'over' : current?.activity ? 'onActivity' : 'open';
  } else if (!known) {
    [title, detail, stage] = ['Your day', failed ? 'Shown once you are connected' : 'Loading…', 'open'];
  }

  const blocks = spans.flatMap((span): Block[] => {
    const look = lookOf(span, span === current);
    const label =
      span.kind === 'job' ? jobs.find(({ id }) => id === span.jobId)?.plannerRef : labelOf(span, activities);
    return look
      ? [{ look, label, startedAt: span.startedAt, endedAt: span.startedAt + lengthAt(span, now) }]
      : [];
  });

  return (
    <Card aria-label="Your day">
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
      <DayStrip
        since={Math.min(day?.startedAt ?? now, now)}
        blocks={isOver ? blocks : [...blocks, ...blocksToCome(jobs, now)]}
        now={current && now}
      />
      <DayButtons stage={stage} />
    </Card>
  );
}
