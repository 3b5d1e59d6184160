import type { Input } from '@workshop/core/api';
import { createStore } from 'zustand/vanilla';
import { publicCall } from '../api/client';
import { Connection } from '../api/connection';
import { parseStoredAnswer } from '../api/routes';
import type { Device } from '../device/device';
import { onRoleChange } from './role-change';
import { openSession, type Session, type SignedIn } from './session';
import { draftPreference } from '../video/draft';

const SIGNED_IN = 'signedIn';

interface AccountState {
  session?: Session;
  /** Set when the server, and not the user, ended the last session. */
  expiredFor?: string;
  /** The user is between two sessions, and need not sign in. */
  reopening?: boolean;
}

/** Who is signed in on this phone. Signing out keeps a user's unsent work until they return. */
export async function openAccounts(device: Device) {
  const { store } = device;
  const state = createStore<AccountState>(() => ({}));
  const remember = (signedIn: SignedIn) => store.setPreference(SIGNED_IN, signedIn);

  async function begin(signedIn: SignedIn) {
    let { grant } = signedIn;
    const isCurrent = () => state.getState().session === session;
    const session: Session = await openSession(device, signedIn, {
      async renewed(renewal) {
        grant = renewal;
        if (isCurrent()) await remember({ ...signedIn, grant });
      },
      expired: () => void (isCurrent() && end(grant.user.email).catch(console.warn)),
    });
    state.setState({ session, expiredFor: undefined });

    onRoleChange(session, (profile) => {
      const renewed = { ...signedIn, grant: { ...grant, ...profile } };
      if (isCurrent()) reopen(session, renewed).catch(console.warn);
    });
  }

  /** What a session fetches and stores follows from its role, so a new role gets a new session. */
  async function reopen(session: Session, signedIn: SignedIn) {
    state.setState({ session: undefined, reopening: true });
    try {
      await Promise.all([close(session), remember(signedIn)]);
      await begin(signedIn);
    } finally {
      state.setState({ reopening: false });
    }
  }

  function close(session: Session) {
    session.close();
    return store.query('delete from snapshots where owner = ?', session.owner);
  }

  async function end(expiredFor?: string) {
    const { session } = state.getState();
    if (!session) return;
    state.setState({ session: undefined, expiredFor });
    await Promise.all([close(session), store.setPreference(SIGNED_IN, undefined)]);
  }

  const stored = await store.getPreference<SignedIn>(SIGNED_IN);
  // If an earlier release's profile no longer fits, signing in again renews it and resumes the queue.
  const grant = stored && parseStoredAnswer('signIn', stored.grant);
  if (stored && grant) await begin({ ...stored, grant });

  return {
    device,
    state,
    async signIn(serverUrl: string, body: Input<'signIn'>['body']) {
      const connection = new Connection(device, serverUrl);
      const grant = await publicCall(connection)('signIn', { body }).finally(() => connection.close());
      await remember({ serverUrl, grant });
      await begin({ serverUrl, grant });
    },
    /** Works offline too: the server then ends the unused tokens when they expire. */
    async signOut() {
      state
        .getState()
        .session?.client.call('signOut')
        .catch(() => undefined);
      await end();
    },
    /** Signs out and removes all that the phone holds for this user, for when their account has been deleted. */
    async forgetUser() {
      const { session } = state.getState();
      if (!session) return;
      await end();
      await session.outbox.remove(session.outbox.actions);
      await session.outbox.acknowledged.forgetAll();
      const drafts = await store.takePreferences<string>(draftPreference(session.owner));
      for (const id of drafts) await device.files?.release(id);
      await store.emptyLog();
    },
  };
}

export type Accounts = Awaited<ReturnType<typeof openAccounts>>;
