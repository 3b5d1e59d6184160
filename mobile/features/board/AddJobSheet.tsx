import type { Day } from '@workshop/core/time/calendar';
import { FormProvider } from 'react-hook-form';
import type { z } from 'zod';
import {
  Button,
  FormText,
  Row,
  SectionHeading,
  Sheet,
  showRefusal,
  Stack,
  toast,
  useSchemaForm,
} from '../../components';
import { useCommand } from '../../contexts/serverData';
import { PlanFields } from './PlanFields';
import { newJobForm, NOBODY } from './planForm';

export function AddJobSheet({ day, onClose }: { day: Day; onClose: () => void }) {
  const form = useSchemaForm(newJobForm, {
    plannerRef: '',
    registration: '',
    description: '',
    plannedMinutes: '',
    dueTime: '',
    allocatedTechId: NOBODY,
    plannedDate: day,
    customerWaiting: false,
    jobType: '',
    make: '',
    model: '',
    customerFirstName: '',
    customerContact: '',
  });
  const { control } = form;
  const add = useCommand((call, body: z.output<typeof newJobForm>) => call('addJob', { body }), {
    onError: showRefusal(form),
    onSuccess({ plannerRef }) {
      onClose();
      toast(`Job ${plannerRef} is added`);
    },
  });
  const exact = { autoCapitalize: 'characters', autoCorrect: false } as const;
  return (
    <Sheet
      title="Add a job"
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label="Add job"
          busy={add.isPending}
          onPress={form.handleSubmit((body) => add.mutate(body))}
        />
      }
    >
      <Row align="flex-start" gap="md">
        <Stack grow>
          <FormText control={control} name="plannerRef" label="Job number" {...exact} />
        </Stack>
        <Stack grow>
          <FormText control={control} name="registration" label="Registration" {...exact} />
        </Stack>
      </Row>
      <FormProvider {...form}>
        <PlanFields />
      </FormProvider>
      <SectionHeading minor title="Optional" />
      <FormText
        control={control}
        name="jobType"
        label="Job type"
        autoCapitalize="none"
        hint="Chooses the checklist, such as service or MOT"
      />
      <Row align="flex-start" gap="md">
        <Stack grow>
          <FormText control={control} name="make" label="Make" autoCapitalize="words" />
        </Stack>
        <Stack grow>
          <FormText control={control} name="model" label="Model" autoCapitalize="words" />
        </Stack>
      </Row>
      <FormText
        control={control}
        name="customerFirstName"
        label="Customer's first name"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="customerContact"
        label="Customer's e-mail or mobile"
        inputMode="email"
        autoCapitalize="none"
      />
    </Sheet>
  );
}
