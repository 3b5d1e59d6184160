import type { Day } from '@workshop/core/time/calendar';
import { FormSelect, FormSwitch, FormTime, LoadFailure, Row, Stack } from '../../components';
import { useDayOptions } from '../clock/useDayOptions';
import { NOBODY } from './jobForm';
import { useTechnicianOptions } from './useTechnicianOptions';

/** Who does the job, and when. `day` is offered even if it has passed. */
export function PlanFields({ day }: { day: Day }) {
  const days = useDayOptions(day);
  const { options, staff } = useTechnicianOptions();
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
          <FormSelect name="plannedDate" label="Day" options={days} />
        </Stack>
        <Stack grow>
          <FormTime name="dueTime" label="Due by" hint="Optional" />
        </Stack>
      </Row>
      <FormSwitch name="customerWaiting" label="Customer waiting" last />
    </>
  );
}
