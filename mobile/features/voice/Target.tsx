import type { Job } from '@workshop/core/api/jobs';
import { countdownAt } from '@workshop/core/clock/countdown';
import { workSummary } from '@workshop/core/jobs/lines';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Card, Plate, Row, Stack, Text } from '../../components';
import { useSession } from '../../contexts/session';
import { say } from '../../services/audio/speaker';
import { vehicleName } from '@workshop/core/jobs/words';
import { aloud } from './words';

interface HeadlineProps {
  children: string;
  spoken?: string;
  onSpoken?: () => void;
}

/** The answer to a command, shown and said once. */
export function Headline({ children, spoken = aloud(children), onSpoken }: HeadlineProps) {
  const speak = useEffectEvent(() => void say(spoken).then(onSpoken));
  useEffect(() => speak(), [children]);
  return (
    <Text role="alert" variant="heading">
      {children}
    </Text>
  );
}

/** Enough of a job to see at a glance that it is the right car. */
export function Target({ job, onPress, children }: { job: Job; onPress?: () => void; children?: ReactNode }) {
  const { text, phase, spoken } = countdownAt(job, useSession().connection.serverNow());
  const over = phase === 'overrun';
  const label = `Clock on to job ${job.plannerRef}, ${vehicleName(job)}, ${spoken}`;
  return (
    <Card stripe="action" onPress={onPress} aria-label={onPress && label}>
      <Row spread wrap>
        <Row wrap>
          <Plate vehicle={job.vehicle} />
          <Text variant="small" tone="quiet">
            Job {job.plannerRef}
          </Text>
        </Row>
        <Text variant="strong" tabular tone={over ? 'urgent' : 'action'}>
          {phase === 'untimed' ? 'No time yet' : `${text} ${over ? 'over' : 'left'}`}
        </Text>
      </Row>
      <Stack gap="none">
        <Text variant="strong">{vehicleName(job)}</Text>
        <Text variant="small" tone="quiet" numberOfLines={2}>
          {workSummary(job)}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}
