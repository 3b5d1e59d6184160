import type { Job } from '@workshop/core/api/jobs';
import { formatHours } from '@workshop/core/clock/countdown';
import { useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import {
  Button,
  Notice,
  SectionHeading,
  Sheet,
  showRefusal,
  Text,
  toast,
  useSchemaForm,
  useVersionedList,
} from '../../components';
import { useCommand } from '../../contexts/serverData';
import { DetailFields, NumberAndPlateFields } from './DetailFields';
import { jobForm, valuesOf, type TypedJob } from './jobForm';
import { LineFields } from './LineFields';
import { PlanFields } from './PlanFields';

const PAUSES = 'This job is running. Whoever is taken off it is paused, and keeps the time worked.';
const POSTPONES =
  'This job is running. Moving it to a day after today stops its clock, and keeps the time worked.';
const NEW_PLATE =
  'The car with this VIN takes the new registration, and keeps its history. For another car, change or clear the VIN too.';
const ENDS_LINK = 'If the health check has been sent, its link stops working. Send it again from the job.';

export function ChangeJobSheet({ job, onClose }: { job: Job; onClose: () => void }) {
  const [opened] = useState(job);
  const form = useSchemaForm(jobForm, valuesOf(opened));
  const { dirtyFields: edited, isDirty } = useFormState(form);
  const lines = useVersionedList({
    name: 'lines',
    saved: { rows: valuesOf(job).lines, version: job.linesVersion },
    idOf: ({ id }) => id,
    read: () => form.getValues('lines'),
    write: (rows) => form.setValue('lines', rows, { shouldDirty: true }),
  });
  const change = useCommand(
    (call, typed: TypedJob) => {
      // The two name the car together.
      const changes = form.changesIn(typed, ['registration', 'vin']);
      const relined = (changes.lines || lines.merged) && { lines: typed.lines, linesVersion: lines.version };
      return call('changeJob', { params: { id: job.id }, body: { ...changes, ...relined } });
    },
    {
      onError: showRefusal(form),
      onSuccess({ plannerRef }) {
        onClose();
        toast(`Job ${plannerRef} is changed`);
      },
    },
  );
  const reallocates = edited.allocatedTechId || edited.lines?.some((line) => line?.techId);
  const changesCar = edited.vin ? opened.vehicle.vin : edited.registration && !opened.vehicle.vin;
  return (
    <Sheet
      title={`Change job ${opened.plannerRef}`}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <>
          {!change.isPending && lines.notice}
          <Button
            label="Save"
            busy={change.isPending}
            onPress={form.handleSubmit((typed) => change.mutate(typed))}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <PlanFields day={opened.plannedDate} />
        {job.runningSince && reallocates && <Notice tone="recommended" message={PAUSES} />}
        {job.runningSince && edited.plannedDate && <Notice tone="recommended" message={POSTPONES} />}
        <LineFields saved={job.lines} />
        {job.approvedMinutes > 0 && (
          <Text variant="small" tone="quiet">
            Plus {formatHours(job.approvedMinutes)} approved
          </Text>
        )}
        <SectionHeading minor title="Details" />
        <NumberAndPlateFields />
        {edited.registration && !edited.vin && opened.vehicle.vin && <Notice message={NEW_PLATE} />}
        <DetailFields />
        {(changesCar || (edited.customerContact && opened.customerContact)) && (
          <Notice tone="recommended" message={ENDS_LINK} />
        )}
      </FormProvider>
    </Sheet>
  );
}
