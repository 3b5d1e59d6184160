import { FormText, Row, Stack } from '../../components';

const exact = { autoCapitalize: 'characters', autoCorrect: false } as const;

export function NumberAndPlateFields() {
  return (
    <Row align="flex-start" gap="md">
      <Stack grow>
        <FormText name="plannerRef" label="Job number" {...exact} />
      </Stack>
      <Stack grow>
        <FormText name="registration" label="Registration" {...exact} />
      </Stack>
    </Row>
  );
}

/** What a job can do without. */
export function DetailFields() {
  return (
    <>
      <FormText name="vin" label="VIN" hint="Names a car that has no plate" {...exact} />
      <Row align="flex-start" gap="md">
        <Stack grow>
          <FormText name="make" label="Make" autoCapitalize="words" />
        </Stack>
        <Stack grow>
          <FormText name="model" label="Model" autoCapitalize="words" />
        </Stack>
      </Row>
      <FormText
        name="jobType"
        label="Job type"
        autoCapitalize="none"
        hint="Chooses the checklist, such as service or MOT"
      />
      <FormText name="customerFirstName" label="Customer's first name" autoCapitalize="words" />
      <FormText
        name="customerContact"
        label="Customer's e-mail or mobile"
        inputMode="email"
        autoCapitalize="none"
      />
    </>
  );
}
