import type { Input } from '@workshop/core/api';
import { day } from '@workshop/core/api/fields';
import type { Job } from '@workshop/core/api/jobs';
import { typedTimeOrNone } from '@workshop/core/clock/typed-times';
import { dayOfWork } from '@workshop/core/jobs/due-time';
import { dotted } from '@workshop/core/jobs/words';
import { timeOn, toIso } from '@workshop/core/time/calendar';
import { useFormState } from 'react-hook-form';
import { z } from 'zod';
import {
  Button,
  FormSelect,
  FormTime,
  Row,
  Sheet,
  showRefusal,
  Stack,
  Text,
  toast,
  useSchemaForm,
} from '../../components';
import { useCommand, useProfile } from '../../contexts/serverData';
import { useDayOptions } from '../clock/useDayOptions';
import { useTimeWords } from '../clock/useTimeWords';
import { ReadyBadge } from './ReadyBadge';

const schema = z.object({ dueTime: typedTimeOrNone, at: typedTimeOrNone, day });

/** The workshop's due time, and the ready time that the customer is shown. */
export function PromiseSheet({ job, onClose }: { job: Job; onClose: () => void }) {
  const { timeZone } = useProfile().dealership;
  const words = useTimeWords();
  const confirmed = job.confirmedReadyAt;
  const readyOn = confirmed ? words.dayOf(confirmed) : dayOfWork(job, words.today);
  const days = useDayOptions(readyOn);
  const form = useSchemaForm(schema, {
    dueTime: job.dueTime ?? '',
    at: confirmed ? words.time(confirmed) : '',
    day: readyOn,
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const save = useCommand(
    (call, body: Input<'confirmReadyTime'>['body']) =>
      call('confirmReadyTime', { params: { id: job.id }, body }),
    {
      onError: showRefusal(form),
      onSuccess() {
        onClose();
        toast(`The times for job ${job.plannerRef} are saved`);
      },
    },
  );
  const submit = form.handleSubmit((typed) => {
    const { dueTime, at } = form.changesIn(typed, ['at', 'day']);
    save.mutate({ dueTime, at: at && toIso(timeOn(typed.day, timeZone, at)) });
  });
  return (
    <Sheet
      title={`Promise a time for job ${job.plannerRef}`}
      caption={dotted(job.customerFirstName, job.customerContact)}
      dirty={isDirty}
      onClose={onClose}
      footer={<Button label="Save" busy={save.isPending} onPress={submit} />}
    >
      <Row>
        <ReadyBadge job={job} />
      </Row>
      <FormTime control={control} name="dueTime" label="Due by" hint="Only staff see this." />
      <Row align="flex-start" gap="md">
        <Stack grow>
          <FormTime control={control} name="at" label="Confirmed ready time" />
        </Stack>
        <Stack grow>
          <FormSelect control={control} name="day" label="Day" options={days} />
        </Stack>
      </Row>
      <Text variant="small" tone="quiet">
        The customer’s page shows a confirmed ready time until they approve more work. No message is sent.
      </Text>
    </Sheet>
  );
}
