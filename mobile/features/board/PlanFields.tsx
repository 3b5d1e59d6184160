import { addDays } from '@workshop/core/time/calendar';
import { useFormContext } from 'react-hook-form';
import { FormSelect, FormSwitch, FormText, LoadFailure, Row, Stack } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { useTimeWords } from '../clock/useTimeWords';
import { NOBODY, type PlanValues } from './planForm';

const DAYS_AHEAD = 60;

/** The fields that adding a job and changing one share. */
export function PlanFields({ hoursHint }: { hoursHint?: string }) {
  const { control, formState } = useFormContext<PlanValues>();
  const words = useTimeWords();
  const staff = useServerData('listStaff', {});
  const technicians = (staff.data ?? []).filter(({ role, active }) => role === 'technician' && active);
  const ahead = Array.from({ length: DAYS_AHEAD }, (_, days) => addDays(words.today, days));
  const days = [...new Set([formState.defaultValues?.plannedDate ?? words.today, ...ahead])].sort();
  return (
    <>
      <FormText control={control} name="description" label="Work to do" />
      <Row align="flex-start" gap="md">
        <Stack grow>
          <FormText
            control={control}
            name="plannedMinutes"
            label="Hours"
            unit="h"
            inputMode="decimal"
            hint={hoursHint}
          />
        </Stack>
        <Stack grow>
          <FormText control={control} name="dueTime" label="Due by" inputMode="decimal" hint="Optional" />
        </Stack>
      </Row>
      <FormSelect
        control={control}
        name="allocatedTechId"
        label="Technician"
        options={[
          { value: NOBODY, label: 'Not allocated' },
          ...technicians.map(({ id, displayName }) => ({ value: id, label: displayName })),
        ]}
      />
      <LoadFailure query={staff} part="The technicians" />
      <FormSelect
        control={control}
        name="plannedDate"
        label="Day"
        options={days.map((value) => ({ value, label: words.day(value) }))}
      />
      <FormSwitch control={control} name="customerWaiting" label="Customer waiting" last />
    </>
  );
}
