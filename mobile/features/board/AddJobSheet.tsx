import type { Day } from '@workshop/core/time/calendar';
import { FormProvider, useFormState } from 'react-hook-form';
import { Button, SectionHeading, Sheet, showRefusal, toast, useSchemaForm } from '../../components';
import { useCommand } from '../../contexts/serverData';
import { DetailFields, NumberAndPlateFields } from './DetailFields';
import { blankJob, jobForm, type TypedJob } from './jobForm';
import { LineFields } from './LineFields';
import { PlanFields } from './PlanFields';

export function AddJobSheet({ day, onClose }: { day: Day; onClose: () => void }) {
  const form = useSchemaForm(jobForm, blankJob(day));
  const { isDirty } = useFormState(form);
  const add = useCommand((call, body: TypedJob) => call('addJob', { body }), {
    onError: showRefusal(form),
    onSuccess({ plannerRef }) {
      onClose();
      toast(`Job ${plannerRef} is added`);
    },
  });
  return (
    <Sheet
      title="Add a job"
      dirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          label="Add job"
          busy={add.isPending}
          onPress={form.handleSubmit((body) => add.mutate(body))}
        />
      }
    >
      <FormProvider {...form}>
        <NumberAndPlateFields />
        <LineFields />
        <PlanFields day={day} />
        <SectionHeading minor title="Optional" />
        <DetailFields />
      </FormProvider>
    </Sheet>
  );
}
