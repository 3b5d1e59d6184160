import type { User } from '@workshop/core/api/accounts';
import { passwordReset } from '@workshop/core/api/staff';
import { FormProvider } from 'react-hook-form';
import { Button, Sheet, showRefusal, toast, useSchemaForm } from '../../components';
import { useCommand } from '../../contexts/serverData';
import { GivenPasswordField } from './StaffFields';

export function ResetPasswordSheet({ member, onClose }: { member: User; onClose: () => void }) {
  const form = useSchemaForm(passwordReset, { password: '' });
  const reset = useCommand(
    (call, body: { password: string }) => call('resetStaffPassword', { params: { id: member.id }, body }),
    {
      onError: showRefusal(form),
      onSuccess() {
        onClose();
        toast(`${member.displayName} has a new password`);
      },
    },
  );
  return (
    <Sheet
      title="Reset password"
      caption={`${member.displayName} will be signed out on every device.`}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label="Set password"
          busy={reset.isPending}
          onPress={form.handleSubmit((body) => reset.mutate(body))}
        />
      }
    >
      <FormProvider {...form}>
        <GivenPasswordField label="New password" />
      </FormProvider>
    </Sheet>
  );
}
