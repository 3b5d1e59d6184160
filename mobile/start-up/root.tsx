import { useEffect } from 'react';
import { useStore } from 'zustand';
import { AccountsContext, SessionProvider } from '../contexts/session';
import { useClockLinks } from '../features/voice/useClockLinks';
import type { Accounts } from '../services/account/accounts';
import { setReminders } from '../services/notifications/reminders';
import { forgetWebAddress } from '../app/navigation/linking';
import { Navigator } from '../app/navigation/navigator';
import { SignInScreen } from '../app/sign-in';

/** For the phone's next user. */
function leaveNothingBehind(expiredFor?: string) {
  void setReminders([]);
  // Someone whose session ran out comes back to the screen that they were on.
  if (!expiredFor) forgetWebAddress();
}

export function Root({ accounts }: { accounts: Accounts }) {
  const { session, reopening } = useStore(accounts.state);
  useClockLinks(accounts);
  useEffect(
    () => accounts.state.subscribe((now) => void (now.session || leaveNothingBehind(now.expiredFor))),
    [accounts],
  );
  return (
    <AccountsContext value={accounts}>
      {session ? (
        <SessionProvider key={`${session.owner} ${session.profile.user.role}`} session={session}>
          <Navigator />
        </SessionProvider>
      ) : (
        !reopening && <SignInScreen />
      )}
    </AccountsContext>
  );
}
