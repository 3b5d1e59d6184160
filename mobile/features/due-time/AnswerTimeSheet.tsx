import { timeAnswer } from '@workshop/core/api/due-time';
import type { Job, TimeRequest } from '@workshop/core/api/jobs';
import { typedMinutes, typedTimeOrNone } from '@workshop/core/clock/typed-times';
import { useFormState, useWatch } from 'react-hook-form';
import { Button, FormText, FormTime, Sheet, showRefusal, Text, useSchemaForm } from '../../components';
import { ReadyIf } from './ReadyBadge';
import { useAnswerTime } from './useAnswerTime';
import { lengthOf } from './words';

const schema = timeAnswer.extend({
  minutes: typedMinutes.pipe(timeAnswer.shape.minutes),
  dueTime: typedTimeOrNone,
});

interface Props {
  job: Job;
  request: TimeRequest;
  onClose: () => void;
}

/** It goes with its request, once that is answered. */
export function AnswerTimeSheet({ job, request, onClose }: Props) {
  const form = useSchemaForm(schema, { minutes: String(request.minutes), dueTime: '', note: '' });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const minutes = schema.shape.minutes.safeParse(useWatch({ control, name: 'minutes' })).data ?? 0;
  const answer = useAnswerTime(job, request, showRefusal(form));
  return (
    <Sheet
      title={`More time on job ${job.plannerRef}`}
      caption={`Asked for ${lengthOf(request)}`}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          label="Send the answer"
          busy={answer.isPending}
          onPress={form.handleSubmit((body) => answer.mutate(body))}
        />
      }
    >
      <Text>“{request.reason}”</Text>
      <FormText
        control={control}
        name="minutes"
        label="Time to grant"
        unit="min"
        inputMode="numeric"
        hint="0 for none. It goes on the countdown, and is not sold."
      />
      <ReadyIf jobId={job.id} minutes={minutes} lead="With that" />
      <FormTime control={control} name="dueTime" label="New due time" hint="Optional" />
      <FormText control={control} name="note" label="Note for the technician" hint="Optional" />
    </Sheet>
  );
}
