import type { FlaggedInterval } from '@workshop/core/api/board';
import type { Job } from '@workshop/core/api/jobs';
import { LONGEST_STRETCH } from '@workshop/core/clock/corrections';
import { formatLength, isForgotten } from '@workshop/core/clock/countdown';
import { technicianName } from '@workshop/core/jobs/lines';
import { useState } from 'react';
import { Badge, Button, Card, Row, ShowMore, Stack, Text, toast, type ListLimit } from '../../components';
import { useCommand } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { useTimeWords } from '../clock/useTimeWords';
import { FLAG_WORDS } from '@workshop/core/clock/words';
import { dotted } from '@workshop/core/jobs/words';
import { CorrectionSheet } from '../timeline/CorrectionSheet';
import { IntervalFlags } from '../timeline/IntervalRow';
import { ClockOffSheet } from './ClockOffSheet';

const SHOWN_AT_ONCE = 5;
const button = { variant: 'plain', compact: true, grow: true } as const;

function Heading({ title, detail }: { title: string; detail: string }) {
  return (
    <Stack gap="none">
      <Text variant="strong">{title}</Text>
      <Text variant="small" tone="quiet">
        {detail}
      </Text>
    </Stack>
  );
}

function LeftRunning({ job, clock }: { job: Job; clock: Job['running'][number] }) {
  const words = useTimeWords();
  const [asking, setAsking] = useState(false);
  return (
    <Card stripe="urgent" aria-label={`Job ${job.plannerRef} left running`}>
      <Heading
        title={dotted(technicianName(job, clock.techId), `Job ${job.plannerRef}`)}
        detail={`Clocked on ${words.moment(clock.since)}`}
      />
      <Row>
        <Badge label={FLAG_WORDS.overnight} tone="urgent" icon="moon" />
      </Row>
      <Button {...button} label="Clock off" icon="stop" onPress={() => setAsking(true)} />
      {asking && <ClockOffSheet job={job} clock={clock} onClose={() => setAsking(false)} />}
    </Card>
  );
}

function Flagged({ interval }: { interval: FlaggedInterval }) {
  const { device } = useSession();
  const words = useTimeWords();
  const [correcting, setCorrecting] = useState(false);
  const { id, jobId, plannerRef, techId, techName, startedAt, endedAt } = interval;
  const accept = useCommand(
    (call, end: string) =>
      call('correctInterval', {
        params: { id: jobId },
        body: { id: device.newId(), techId, intervalId: id, startedAt, endedAt: end, reason: 'Checked' },
      }),
    { onSuccess: () => toast(`The time on job ${plannerRef} is accepted`) },
  );
  const length = endedAt ? Date.parse(endedAt) - Date.parse(startedAt) : 0;
  return (
    <Card stripe="recommended" aria-label={`Time to check on job ${plannerRef}`}>
      <Heading
        title={dotted(techName, `Job ${plannerRef}`)}
        detail={dotted(
          words.day(words.dayOf(startedAt)),
          words.span(interval),
          endedAt && formatLength(length),
        )}
      />
      <IntervalFlags interval={interval} />
      {endedAt && (
        <Row>
          {length <= LONGEST_STRETCH && (
            <Button
              {...button}
              label="Accept"
              icon="checkmark"
              busy={accept.isPending}
              onPress={() => accept.mutate(endedAt)}
            />
          )}
          <Button {...button} label="Correct" icon="create-outline" onPress={() => setCorrecting(true)} />
        </Row>
      )}
      {correcting && (
        <CorrectionSheet
          job={{ id: jobId, plannerRef }}
          techId={techId}
          interval={interval}
          onClose={() => setCorrecting(false)}
        />
      )}
    </Card>
  );
}

export const clocksLeftRunning = (jobs: Job[], now: number, timeZone: string) =>
  jobs.flatMap((job) =>
    job.running
      .filter(({ since }) => isForgotten({ runningSince: since }, now, timeZone))
      .map((clock) => ({ job, clock })),
  );

interface Props {
  leftRunning: ReturnType<typeof clocksLeftRunning>;
  flagged: FlaggedInterval[];
  backlog: ListLimit;
}

/** Clocks left running, and intervals that were flagged, until the controller has dealt with each. */
export function TimeToCheck({ leftRunning, flagged, backlog }: Props) {
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  return (
    <>
      {leftRunning.map(({ job, clock }) => (
        <LeftRunning key={clock.techId} job={job} clock={clock} />
      ))}
      {flagged.slice(0, shown).map((interval) => (
        <Flagged key={interval.id} interval={interval} />
      ))}
      {flagged.length > shown ? (
        <Button label="Show more" variant="link" onPress={() => setShown(shown * 2)} />
      ) : (
        <ShowMore shown={flagged.length} limit={backlog} />
      )}
    </>
  );
}
