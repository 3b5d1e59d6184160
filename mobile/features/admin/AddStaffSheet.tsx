import { newStaff } from '@workshop/core/api/staff';
import { FormProvider } from 'react-hook-form';
import type { z } from 'zod';
import { Button, Sheet, showRefusal, toast, useSchemaForm } from '../../components';
import { useCommand } from '../../contexts/serverData';
import { GivenPasswordField, StaffFields } from './StaffFields';

export function AddStaffSheet({ onClose }: { onClose: () => void }) {
  const form = useSchemaForm(newStaff, {
    displayName: '',
    email: '',
    role: 'technician',
    plannerCode: '',
    password: '',
  });
  const add = useCommand((call, body: z.output<typeof newStaff>) => call('addStaff', { body }), {
    onError: showRefusal(form),
    onSuccess({ displayName }) {
      onClose();
      toast(`${displayName} can now sign in`);
    },
  });
  return (
    <Sheet
      title="Add a person"
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button label="Add" busy={add.isPending} onPress={form.handleSubmit((body) => add.mutate(body))} />
      }
    >
      <FormProvider {...form}>
        <StaffFields />
        <GivenPasswordField label="First password" />
      </FormProvider>
    </Sheet>
  );
}
