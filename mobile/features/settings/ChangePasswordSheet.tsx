import { passwordChange } from '@workshop/core/api/staff';
import type { z } from 'zod';
import { Button, FormText, Sheet, showRefusal, toast, useSchemaForm } from '../../components';
import { useCommand } from '../../contexts/serverData';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }) {
  const form = useSchemaForm(passwordChange, { currentPassword: '', password: '' });
  const change = useCommand(
    (call, body: z.output<typeof passwordChange>) => call('changePassword', { body }),
    {
      onError: showRefusal(form),
      onSuccess() {
        onClose();
        toast('Your password is changed');
      },
    },
  );
  const save = form.handleSubmit((body) => change.mutateAsync(body).catch(() => false));
  return (
    <Sheet
      title="Change password"
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" busy={change.isPending} onPress={save} />}
    >
      <FormText
        password
        control={form.control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
      />
      <FormText
        password
        control={form.control}
        name="password"
        label="New password"
        hint="At least 10 characters."
        autoComplete="new-password"
        onSubmitEditing={() => save()}
      />
    </Sheet>
  );
}
