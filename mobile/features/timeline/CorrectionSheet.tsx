import { changeReason, type WorkedInterval } from '@workshop/core/api/clock';
import type { Job } from '@workshop/core/api/jobs';
import { addDays } from '@workshop/core/time/calendar';
import { useState } from 'react';
import {
  Button,
  FormSelect,
  FormText,
  FormTime,
  Row,
  Select,
  Sheet,
  showRefusal,
  Stack,
  toast,
  useSchemaForm,
} from '../../components';
import { useCommand, useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { useTimeWords } from '../clock/useTimeWords';
import { dotted } from '@workshop/core/jobs/words';
import { correctionForm, REASON_FIELD } from './correctionForm';
import { IntervalFlags } from './IntervalRow';

interface Props {
  job: Pick<Job, 'id' | 'plannerRef'>;
  techId: string;
  /** Leave out to add time that was never clocked. */
  interval?: WorkedInterval;
  /** Offered if there are several, so that time can be moved to the right one. */
  lines?: { id: string; name: string }[];
  onClose: () => void;
}

const DAYS_BACK = 12;

export function CorrectionSheet({ job, techId, interval, lines = [], onClose }: Props) {
  const { connection, device } = useSession();
  const { timeZone } = useProfile().dealership;
  const words = useTimeWords();
  const day = interval ? words.dayOf(interval.startedAt) : words.today;
  const form = useSchemaForm(correctionForm(interval, connection.serverNow, timeZone), {
    day,
    startedAt: interval ? words.time(interval.startedAt) : '',
    endedAt: interval?.endedAt ? words.time(interval.endedAt) : '',
    reason: '',
  });
  const { control } = form;
  const [lineId, setLineId] = useState(interval ? (interval.lineId ?? undefined) : lines[0]?.id);
  const save = useCommand(
    async (call, change: { startedAt?: string; endedAt?: string; remove?: true; reason: string }) => {
      await call('correctInterval', {
        params: { id: job.id },
        body: { ...change, id: device.newId(), techId, lineId, intervalId: interval?.id },
      });
      return change.remove ? 'removed' : 'updated';
    },
    {
      onError: showRefusal(form),
      onSuccess(outcome) {
        onClose();
        toast(`The time on job ${job.plannerRef} is ${outcome}`);
      },
    },
  );

  function remove() {
    const { data: reason, error } = changeReason.safeParse(form.getValues('reason'));
    if (reason) save.mutate({ remove: true, reason });
    else form.setError('reason', { message: error?.issues[0]?.message }, { shouldFocus: true });
  }

  const recentDays = Array.from({ length: DAYS_BACK }, (_, back) => addDays(words.today, -back));
  return (
    <Sheet
      title={interval ? 'Correct the time' : 'Add missed time'}
      caption={dotted(`Job ${job.plannerRef}`, interval?.techName, interval && words.day(day))}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Row>
          {interval && (
            <Button label="Remove" variant="plain" tone="urgent" disabled={save.isPending} onPress={remove} />
          )}
          <Button
            label="Save"
            grow
            busy={save.isPending}
            onPress={form.handleSubmit((change) => save.mutate(change))}
          />
        </Row>
      }
    >
      {interval ? (
        <IntervalFlags interval={interval} />
      ) : (
        <FormSelect
          control={control}
          name="day"
          label="Day"
          options={recentDays.map((value) => ({ value, label: words.day(value) }))}
        />
      )}
      {lines.length > 1 && (
        <Select
          label="Line"
          options={lines.map(({ id, name }) => ({ value: id, label: name }))}
          value={lineId}
          onChange={setLineId}
        />
      )}
      <Row align="flex-start" gap="md">
        <Stack grow>
          <FormTime control={control} name="startedAt" label="Start" hint="Such as 09:15" />
        </Stack>
        <Stack grow>
          <FormTime control={control} name="endedAt" label="End" />
        </Stack>
      </Row>
      <FormText control={control} {...REASON_FIELD} />
    </Sheet>
  );
}
