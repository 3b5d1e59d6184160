import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Accounts } from '../services/accounts';
import type { Session } from '../services/session';
import { wakeOnReturn } from '../services/wake';

export const AccountsContext = createContext<Accounts | undefined>(undefined);
const SessionContext = createContext<Session | undefined>(undefined);

export function useAccounts(): Accounts {
  const accounts = use(AccountsContext);
  if (!accounts) throw new Error('useAccounts needs an AccountsContext above it.');
  return accounts;
}

/** Wraps every screen of a signed-in user. */
export function SessionProvider({ session, children }: { session: Session; children: ReactNode }) {
  useEffect(() => wakeOnReturn(session), [session]);
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.snapshots.queries}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a SessionProvider above it.');
  return session;
}

export const useIsOnline = () => useStore(useSession().connection.state, ({ online }) => online);
