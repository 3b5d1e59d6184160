import type { Dealership } from '@workshop/core/api/accounts';
import { remindAfterMinutes, workingHours } from '@workshop/core/api/working-hours';
import { readClockTime } from '@workshop/core/clock/typed-times';
import { WEEKDAYS } from '@workshop/core/time/working-hours';
import { z } from 'zod';
import { FormText, FormTime, Row, SectionHeading, Stack, Text } from '../../components';

const typedTime = z.string().transform((typed) => readClockTime(typed) ?? typed.trim());
const typedDay = z
  .object({ opens: typedTime, closes: typedTime })
  .transform((day) => (day.opens || day.closes ? day : null));

export const typedHoursShape = {
  workingHours: z.array(typedDay).pipe(workingHours),
  remindAfterMinutes: z
    .string()
    .transform((typed) => (typed.trim() ? Number(typed) : null))
    .pipe(remindAfterMinutes),
};

export const hoursAsTyped = (dealership: Dealership) => ({
  workingHours: dealership.workingHours.map((day) => day ?? { opens: '', closes: '' }),
  remindAfterMinutes: String(dealership.remindAfterMinutes ?? ''),
});

/** Needs a `FormProvider` above it, for a form that includes `typedHoursShape`. */
export function WorkingHoursFields() {
  return (
    <>
      <SectionHeading title="Working hours" />
      <Text variant="small" tone="quiet">
        Customers are reminded only in these hours, and are told when to answer by for the work to be done
        before closing. Leave a closed day empty.
      </Text>
      {WEEKDAYS.map((weekday, index) => (
        <Row key={weekday} align="flex-start">
          {['opens', 'closes'].map((end) => (
            <Stack key={end} grow>
              <FormTime name={`workingHours.${index}.${end}`} label={`${weekday} ${end}`} />
            </Stack>
          ))}
        </Row>
      ))}
      <FormText
        name="remindAfterMinutes"
        label="Remind customers after"
        hint="One e-mail goes if they have not answered. Leave it empty for none."
        unit="min"
        inputMode="numeric"
      />
    </>
  );
}
