import type { Job } from '@workshop/core/api/jobs';
import { formatHours } from '@workshop/core/clock/countdown';
import { FormProvider } from 'react-hook-form';
import type { z } from 'zod';
import { Button, Notice, Sheet, showRefusal, toast, useSchemaForm } from '../../components';
import { useCommand } from '../../contexts/serverData';
import { PlanFields } from './PlanFields';
import { NOBODY, planForm } from './planForm';

export function ChangeJobSheet({ job, onClose }: { job: Job; onClose: () => void }) {
  const form = useSchemaForm(planForm, {
    description: job.description,
    plannedMinutes: formatHours(job.plannedMinutes).replace(' h', ''),
    dueTime: job.dueTime ?? '',
    allocatedTechId: job.allocatedTechId ?? NOBODY,
    plannedDate: job.plannedDate,
    customerWaiting: job.customerWaiting,
  });
  const { dirtyFields, isDirty } = form.formState;
  const change = useCommand(
    (call, plan: z.output<typeof planForm>) => {
      // Sending the other fields would undo whatever the planner changed while this was open.
      const edited = Object.entries(plan).filter(([name]) => dirtyFields[name as keyof typeof plan]);
      return call('changeJob', { params: { id: job.id }, body: Object.fromEntries(edited) });
    },
    {
      onError: showRefusal(form),
      onSuccess() {
        onClose();
        toast(`Job ${job.plannerRef} is changed`);
      },
    },
  );
  return (
    <Sheet
      title={`Change job ${job.plannerRef}`}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          label="Save"
          busy={change.isPending}
          onPress={form.handleSubmit((plan) => change.mutate(plan))}
        />
      }
    >
      <FormProvider {...form}>
        <PlanFields
          hoursHint={job.approvedMinutes ? `Plus ${formatHours(job.approvedMinutes)} approved` : undefined}
        />
      </FormProvider>
      {job.runningSince && dirtyFields.allocatedTechId && (
        <Notice
          tone="recommended"
          message="This job is running. Reallocating it pauses it, and keeps the time worked."
        />
      )}
    </Sheet>
  );
}
