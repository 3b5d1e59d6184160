import type { Input } from '@workshop/core/api';
import { staffFields, type Member } from '@workshop/core/api/staff';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button, confirm, Row, Sheet, showRefusal, toast, useSchemaForm } from '../../components';
import { useCommand, useProfile } from '../../contexts/serverData';
import { ResetPasswordSheet } from './ResetPasswordSheet';
import { StaffFields } from './StaffFields';

const JOBS_RETURN = 'Their unfinished jobs go back on the board, unallocated.';

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { id, displayName, email, role, active } = member;
  const isSelf = useProfile().user.id === id;
  const [resetting, setResetting] = useState(false);
  const form = useSchemaForm(staffFields, {
    displayName,
    email,
    role,
    plannerCode: member.plannerCode ?? '',
  });

  const finish = (message: string) => {
    onClose();
    toast(message);
  };
  const change = useCommand(
    (call, body: Input<'changeStaff'>['body']) => call('changeStaff', { params: { id }, body }),
    { onError: showRefusal(form), onSuccess: (saved) => finish(`${saved.displayName} is updated`) },
  );
  const remove = useCommand((call) => call('deleteStaff', { params: { id } }), {
    onSuccess: () => finish('The account is deleted'),
  });

  const save = form.handleSubmit(async (typed) => {
    const body = form.changesIn(typed);
    const loss = role === 'technician' ? JOBS_RETURN : isSelf && 'You will no longer have Admin.';
    const question = { title: `Change ${displayName}’s role?`, confirmLabel: 'Change role' };
    const changesRole = body.role && body.role !== role;
    if (changesRole && active && loss && !(await confirm({ ...question, message: loss }))) return;
    change.mutate(body);
  });

  const deactivate = form.handleSubmit(async (typed) => {
    const sure = await confirm({
      title: `Deactivate ${displayName}?`,
      message: `They are signed out at once, and can be reactivated later. ${role === 'technician' ? JOBS_RETURN : ''}`,
      confirmLabel: 'Deactivate',
      danger: true,
    });
    if (sure) change.mutate({ ...form.changesIn(typed), active: false });
  });

  const reactivate = form.handleSubmit((typed) => change.mutate({ ...form.changesIn(typed), active: true }));

  async function deleteAccount() {
    const sure = await confirm({
      title: `Delete ${displayName}’s account?`,
      message: 'Their name and e-mail address are erased for good. Their clockings stay, anonymised.',
      confirmLabel: 'Delete for good',
      danger: true,
    });
    if (sure) remove.mutate();
  }

  const secondary = { variant: 'plain', compact: true, grow: true } as const;
  return (
    <Sheet
      title={displayName}
      caption={active ? undefined : 'Deactivated'}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" busy={change.isPending} onPress={save} />}
    >
      <FormProvider {...form}>
        <StaffFields />
      </FormProvider>
      {active && !isSelf && (
        <Row wrap>
          <Button
            {...secondary}
            icon="key-outline"
            label="Reset password"
            onPress={() => setResetting(true)}
          />
          <Button {...secondary} tone="urgent" icon="ban-outline" label="Deactivate" onPress={deactivate} />
        </Row>
      )}
      {!active && (
        <Row wrap>
          <Button {...secondary} icon="refresh" label="Reactivate" onPress={reactivate} />
          <Button
            {...secondary}
            tone="urgent"
            icon="trash-outline"
            label="Delete account"
            busy={remove.isPending}
            onPress={deleteAccount}
          />
        </Row>
      )}
      {resetting && <ResetPasswordSheet member={member} onClose={() => setResetting(false)} />}
    </Sheet>
  );
}
