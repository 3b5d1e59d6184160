import type { TimesheetRow } from '@workshop/core/api/timesheets';
import { clockTimeAt } from '@workshop/core/clock/typed-times';
import { IDLE_WORD } from '@workshop/core/day/words';
import { dotted } from '@workshop/core/jobs/words';
import { weekdayAndDate } from '@workshop/core/time/periods';
import type { z } from 'zod';
import {
  Button,
  FormSelect,
  FormText,
  FormTime,
  Row,
  Sheet,
  showRefusal,
  Stack,
  toast,
  useSchemaForm,
} from '../../components';
import { useCommand, useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { useActivities } from '../day/useMyDay';
import { REASON_FIELD } from '../timeline/correctionForm';
import { activityChoice, dayCorrectionForm, type Correcting } from './dayCorrectionForm';

interface Props {
  row: TimesheetRow;
  correcting: Correcting;
  onClose: () => void;
}

export function DayCorrectionSheet({ row: { day, techId, techName }, correcting, onClose }: Props) {
  const { device } = useSession();
  const { timeZone } = useProfile().dealership;
  const { offered, all } = useActivities();
  const { edge, startedAt, endedAt, spentOn = '' } = correcting;
  const schema = dayCorrectionForm(correcting, day, timeZone);
  const typed = (time?: string | null) => (time ? clockTimeAt(time, timeZone) : '');
  const form = useSchemaForm(schema, {
    startedAt: typed(startedAt),
    endedAt: typed(endedAt),
    spentOn,
    reason: '',
  });
  const { control } = form;
  const save = useCommand(
    (call, change: z.output<typeof schema>) =>
      call('correctDay', { body: { ...change, id: device.newId(), techId } }),
    {
      onError: showRefusal(form),
      onSuccess() {
        onClose();
        toast('The day is corrected');
      },
    },
  );
  const choices = [
    ...all
      .filter((activity) => offered.includes(activity) || activityChoice(activity.key) === spentOn)
      .map(({ key, name }) => ({ value: activityChoice(key), label: name })),
    { value: 'idle', label: IDLE_WORD },
    { value: 'away', label: 'Not at work' },
  ];
  return (
    <Sheet
      title={edge ? `Correct the ${edge} of the day` : spentOn ? 'Correct the time' : 'Add other time'}
      caption={dotted(techName, weekdayAndDate(day))}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label="Save"
          busy={save.isPending}
          onPress={form.handleSubmit((change) => save.mutate(change))}
        />
      }
    >
      <Row align="flex-start" gap="md">
        {edge !== 'end' && (
          <Stack grow>
            <FormTime control={control} name="startedAt" label="Start" hint="Such as 08:15" />
          </Stack>
        )}
        {edge !== 'start' && (
          <Stack grow>
            <FormTime control={control} name="endedAt" label="End" hint="Such as 17:00" />
          </Stack>
        )}
      </Row>
      {!edge && (
        <FormSelect
          control={control}
          name="spentOn"
          label="That time was"
          hint="Time before and after it stays as it is."
          options={choices}
        />
      )}
      <FormText control={control} {...REASON_FIELD} />
    </Sheet>
  );
}
