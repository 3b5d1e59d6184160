import type { Job, TimeRequest } from '@workshop/core/api/jobs';
import { technicianName } from '@workshop/core/jobs/lines';
import { useState } from 'react';
import { Button, Row, Stack, Text } from '../../components';
import { AnswerTimeSheet } from './AnswerTimeSheet';
import { ReadyIf } from './ReadyBadge';
import { useAnswerTime } from './useAnswerTime';
import { lengthOf } from './words';

const button = { variant: 'plain', compact: true, grow: true } as const;

/** A waiting request for more time, and the controller's answers to it. */
export function TimeAsked({ job, request }: { job: Job; request: TimeRequest }) {
  const [answering, setAnswering] = useState(false);
  const grant = useAnswerTime(job, request);
  const { minutes, reason, techId } = request;
  return (
    <Stack gap="sm">
      <Text variant="small">
        {technicianName(job, techId)} asks for {lengthOf(request)} more: “{reason}”
      </Text>
      <ReadyIf jobId={job.id} minutes={minutes} lead="If granted" />
      <Row wrap>
        <Button
          {...button}
          label={`Grant ${lengthOf(request)}`}
          busy={grant.isPending}
          onPress={() => grant.mutate({ minutes })}
        />
        <Button {...button} label="Other answer" onPress={() => setAnswering(true)} />
      </Row>
      {answering && <AnswerTimeSheet job={job} request={request} onClose={() => setAnswering(false)} />}
    </Stack>
  );
}
