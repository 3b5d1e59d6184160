import { addDays, type Day } from '@workshop/core/time/calendar';
import { FormSelect, FormSwitch, FormText, LoadFailure, Row, Stack } from '../../components';
import { useTimeWords } from '../clock/useTimeWords';
import { NOBODY } from './jobForm';
import { useTechnicianOptions } from './useTechnicianOptions';

const DAYS_AHEAD = 60;

/** Who does the job, and when. `day` is offered even if it has passed. */
export function PlanFields({ day }: { day: Day }) {
  const words = useTimeWords();
  const { options, staff } = useTechnicianOptions();
  const ahead = Array.from({ length: DAYS_AHEAD }, (_, days) => addDays(words.today, days));
  const days = [...new Set([day, ...ahead])].sort();
  return (
    <>
      <FormSelect
        name="allocatedTechId"
        label="Technician"
        options={[{ value: NOBODY, label: 'Not allocated' }, ...options]}
      />
      <LoadFailure query={staff} part="The technicians" />
      <Row align="flex-start" gap="md">
        <Stack grow>
          <FormSelect
            name="plannedDate"
            label="Day"
            options={days.map((value) => ({ value, label: words.day(value) }))}
          />
        </Stack>
        <Stack grow>
          <FormText name="dueTime" label="Due by" inputMode="decimal" hint="Optional" />
        </Stack>
      </Row>
      <FormSwitch name="customerWaiting" label="Customer waiting" last />
    </>
  );
}
