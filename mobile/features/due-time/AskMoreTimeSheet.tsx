import { timeAsked, type TimeAsked } from '@workshop/core/api/due-time';
import type { Job } from '@workshop/core/api/jobs';
import { typedMinutes } from '@workshop/core/clock/typed-times';
import { waitingTimeRequests } from '@workshop/core/jobs/more-time';
import { useFormState } from 'react-hook-form';
import { Button, FormText, Row, Sheet, useSchemaForm } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { useEnqueueAndTell } from '../../contexts/useEnqueueAndTell';
import { lengthOf } from './words';

const schema = timeAsked.extend({ minutes: typedMinutes.pipe(timeAsked.shape.minutes) });

// One tap each, for gloved hands.
const LENGTHS = [15, 30, 60, 120];
const REASONS = ['Seized or broken fixing', 'More diagnosis needed', 'Wrong part', 'Longer road test'];
const shortcut = { variant: 'plain', compact: true, grow: true } as const;

export function AskMoreTimeSheet({ job, onClose }: { job: Job; onClose: () => void }) {
  const { device } = useSession();
  const { user } = useProfile();
  const enqueue = useEnqueueAndTell();
  const waiting = waitingTimeRequests(job).find(({ techId }) => techId === user.id);
  const { control, handleSubmit, setValue } = useSchemaForm(schema, {
    minutes: String(waiting?.minutes ?? 30),
    reason: waiting?.reason ?? '',
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const fill = (name: keyof TimeAsked, value: string) =>
    setValue(name, value, { shouldDirty: true, shouldValidate: true });

  async function send(asked: TimeAsked) {
    const queued = await enqueue(
      {
        route: 'askMoreTime',
        jobId: job.id,
        summary: `Ask for ${lengthOf(asked)} more on job ${job.plannerRef}: ${asked.reason}`,
        input: { params: { id: job.id }, body: { ...asked, id: device.newId() } },
      },
      { done: 'The controller has your request', waiting: 'Your request is waiting to be sent' },
    );
    if (queued) onClose();
  }

  return (
    <Sheet
      title="Ask for more time"
      caption={waiting ? `In place of your request for ${lengthOf(waiting)}` : `Job ${job.plannerRef}`}
      dirty={isDirty}
      onClose={onClose}
      footer={<Button label="Send the request" busy={isSubmitting} onPress={handleSubmit(send)} />}
    >
      <FormText control={control} name="minutes" label="How much longer" unit="min" inputMode="numeric" />
      <Row wrap>
        {LENGTHS.map((minutes) => (
          <Button
            key={minutes}
            {...shortcut}
            label={lengthOf({ minutes })}
            onPress={() => fill('minutes', String(minutes))}
          />
        ))}
      </Row>
      <FormText control={control} name="reason" label="Reason" hint="The customer never sees it." />
      <Row wrap>
        {REASONS.map((reason) => (
          <Button key={reason} {...shortcut} label={reason} onPress={() => fill('reason', reason)} />
        ))}
      </Row>
    </Sheet>
  );
}
