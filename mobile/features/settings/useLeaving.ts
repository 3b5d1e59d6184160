import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { confirm, toast } from '../../components';
import { useAccounts, useSession } from '../../contexts/session';
import type { Outbox } from '../../services/outbox/outbox';

/** Such as "3 changes have not reached the server", or nothing if all have. */
function unsentWork({ actions }: Outbox): string | undefined {
  const count = actions.filter(({ state }) => state !== 'sent').length;
  if (count === 0) return undefined;
  return `${count === 1 ? 'One change has' : `${count} changes have`} not reached the server`;
}

const DRAIN_PATIENCE_MS = 5000;

/** Gives work that is on its way a moment to arrive. */
function drain(outbox: Outbox): Promise<void> {
  return new Promise((resolve) => {
    const finish = () => {
      clearTimeout(timer);
      stopWatching();
      resolve();
    };
    const check = () => outbox.actions.some(({ state }) => state === 'waiting') || finish();
    const timer = setTimeout(finish, DRAIN_PATIENCE_MS);
    const stopWatching = outbox.state.subscribe(check);
    outbox.flush();
    check();
  });
}

export function useSignOut() {
  const accounts = useAccounts();
  const { outbox } = useSession();
  return async () => {
    const unsent = unsentWork(outbox);
    const message = 'Unsent work stays on this device, and syncs when you next sign in here.';
    if (unsent && !(await confirm({ title: unsent, message, confirmLabel: 'Sign out anyway' }))) return;
    await accounts.signOut();
  };
}

/** Waits for an empty outbox, because nobody could send that work once the account has gone. */
export function useDeleteAccount() {
  const accounts = useAccounts();
  const navigation = useNavigation();
  const { outbox, client, connection } = useSession();
  const draining = useMutation({ mutationFn: () => drain(outbox) });
  // Not `useCommand`, whose refresh afterwards would be refused and look like an expired session.
  const deletion = useMutation({
    async mutationFn() {
      await client.call('deleteAccount');
      await accounts.forgetUser();
    },
    onSuccess: () => toast('Your account is deleted'),
    onError: (error) => toast(error.message, { tone: 'urgent' }),
  });

  async function onPress() {
    if (connection.state.getState().online) await draining.mutateAsync();
    const unsent = unsentWork(outbox);
    if (unsent) {
      const message = 'Let your work sync, or discard it, before you delete your account.';
      if (await confirm({ title: unsent, message, confirmLabel: 'Show unsent work' }))
        navigation.navigate('Outbox');
      return;
    }
    const sure = await confirm({
      title: 'Delete your account?',
      message: 'You will not be able to sign in again, and nobody can restore it.',
      confirmLabel: 'Delete for good',
      danger: true,
    });
    if (sure) deletion.mutate();
  }

  return { onPress, busy: draining.isPending || deletion.isPending };
}
