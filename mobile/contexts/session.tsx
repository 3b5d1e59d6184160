import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Accounts } from '../services/account/accounts';
import type { Session } from '../services/account/session';
import type { Snapshot } from '../services/snapshots/snapshot';
import { wakeOnReturn } from '../services/api/wake';

export const AccountsContext = createContext<Accounts | undefined>(undefined);
const SessionContext = createContext<Session | undefined>(undefined);
/** Most components want the profile, and one query for them all costs far less than one each. */
export const ProfileContext = createContext<Session['profile'] | undefined>(undefined);

export function useAccounts(): Accounts {
  const accounts = use(AccountsContext);
  if (!accounts) throw new Error('useAccounts needs an AccountsContext above it.');
  return accounts;
}

/** Wraps every screen of a signed-in user. */
export function SessionProvider({ session, children }: { session: Session; children: ReactNode }) {
  useEffect(() => wakeOnReturn(session), [session]);
  const { snapshots } = session;
  const profile = useQuery(snapshots.options(['getProfile', {}]), snapshots.queries).data as
    Snapshot<Session['profile']> | undefined;
  return (
    <SessionContext value={session}>
      <ProfileContext value={profile?.value}>
        <QueryClientProvider client={snapshots.queries}>{children}</QueryClientProvider>
      </ProfileContext>
    </SessionContext>
  );
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a SessionProvider above it.');
  return session;
}

export const useIsOnline = () => useStore(useSession().connection.state, ({ online }) => online);
