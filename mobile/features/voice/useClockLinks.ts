import { wordsOfLink } from '@workshop/core/voice/clock-link';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';
import type { Accounts } from '../../services/account/accounts';
import type { Session } from '../../services/account/session';

/** A link belongs to the session that it arrived in, so it never clocks whoever signs in next. */
export const useOpenedLink = create<{ words: string; session?: Session } | undefined>(() => undefined);

export const dismissLink = () => useOpenedLink.setState(undefined, true);

/** Notes the clock link that started the app, and each one that is opened while it runs. */
export function useClockLinks(accounts: Accounts) {
  // Asked while rendering, since in a browser the navigator then rewrites the address.
  const [startedBy] = useState(() => Linking.getInitialURL());
  useEffect(() => {
    function note(url: string | null | undefined) {
      const words = url && wordsOfLink(url);
      if (words) useOpenedLink.setState({ words, session: accounts.state.getState().session }, true);
    }
    startedBy.then(note, console.warn);
    const listening = Linking.addEventListener('url', ({ url }) => note(url));
    return () => listening.remove();
  }, [accounts, startedBy]);
}
