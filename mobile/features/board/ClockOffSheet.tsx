import { changeReason } from '@workshop/core/api/clock';
import type { Job } from '@workshop/core/api/jobs';
import { toIso } from '@workshop/core/time/calendar';
import { isForgotten } from '@workshop/core/clock/countdown';
import { typedEnd } from '@workshop/core/clock/typed-times';
import { technicianName } from '@workshop/core/jobs/lines';
import { dotted } from '@workshop/core/jobs/words';
import { z } from 'zod';
import { Button, FormText, FormTime, Sheet, showRefusal, toast, useSchemaForm } from '../../components';
import { useCommand, useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { useTimeWords } from '../clock/useTimeWords';

interface Props {
  job: Job;
  clock: Job['running'][number];
  onClose: () => void;
}

/** A controller stops one of the clocks that run on a job. */
export function ClockOffSheet({ job, clock: { techId, since }, onClose }: Props) {
  const { connection, device } = useSession();
  const { timeZone } = useProfile().dealership;
  const words = useTimeWords();
  const name = technicianName(job, techId);
  // "Now" is seldom the answer for a clock that was left on, so then a time must be typed.
  const needsTime = isForgotten({ runningSince: since }, connection.serverNow(), timeZone);
  const finish = typedEnd(Date.parse(since), connection.serverNow, timeZone).transform(toIso);
  const stoppedAt = z
    .string()
    .transform((typed) => (typed.trim() || needsTime ? typed : undefined))
    .pipe(finish.optional());
  const form = useSchemaForm(z.object({ stoppedAt, reason: changeReason }), { stoppedAt: '', reason: '' });
  const clockOff = useCommand(
    (call, body: { stoppedAt?: string; reason: string }) =>
      call('clockOffTechnician', { params: { id: job.id }, body: { ...body, techId, id: device.newId() } }),
    {
      onError: showRefusal(form),
      onSuccess() {
        onClose();
        toast(
          job.running.length > 1
            ? `${name} is clocked off job ${job.plannerRef}`
            : `Job ${job.plannerRef} is clocked off`,
        );
      },
    },
  );
  return (
    <Sheet
      title={`Clock off job ${job.plannerRef}`}
      caption={dotted(name, `Clocked on ${words.moment(since)}`)}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label="Clock off"
          busy={clockOff.isPending}
          onPress={form.handleSubmit((body) => clockOff.mutate(body))}
        />
      }
    >
      <FormTime
        control={form.control}
        name="stoppedAt"
        label="Finish time"
        hint={needsTime ? 'When work really stopped, such as 17:15' : 'Leave empty to clock off now'}
      />
      <FormText control={form.control} name="reason" label="Reason" hint="The technician sees this." />
    </Sheet>
  );
}
