import { useEffect } from 'react';
import { useStore } from 'zustand';
import { AccountsContext, SessionProvider } from '../contexts/session';
import type { Accounts } from '../services/account/accounts';
import { forgetWebAddress } from '../app/navigation/linking';
import { Navigator } from '../app/navigation/navigator';
import { SignInScreen } from '../app/sign-in';

export function Root({ accounts }: { accounts: Accounts }) {
  const { session } = useStore(accounts.state);
  // Someone whose session ran out comes back to the screen that they were on.
  useEffect(
    () => accounts.state.subscribe((now) => void (now.session || now.expiredFor || forgetWebAddress())),
    [accounts],
  );
  return (
    <AccountsContext value={accounts}>
      {session ? (
        <SessionProvider key={session.owner} session={session}>
          <Navigator />
        </SessionProvider>
      ) : (
        <SignInScreen />
      )}
    </AccountsContext>
  );
}
