import { credentials } from '@workshop/core/api/accounts';
import { NoAnswer } from '@workshop/core/api/answer';
import Constants from 'expo-constants';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { messageOf, useSchemaForm } from '../../components';
import { useAccounts } from '../../contexts/session';
import { serverAddress } from './serverAddress';

const LAST_SERVER = 'lastServer';

const onWeb = Platform.OS === 'web';
const schema = credentials.extend({ server: serverAddress(__DEV__ || onWeb) });

/** The web build belongs to the server that it came from, and may call no other. */
const homeServer = () => (onWeb && !__DEV__ ? window.location.origin : undefined);
const configuredServer = (): string | undefined => Constants.expoConfig?.extra?.serverUrl;

export function useSignIn() {
  const accounts = useAccounts();
  const { store } = accounts.device;
  const { expiredFor } = useStore(accounts.state);
  const given = homeServer() ?? configuredServer();
  const form = useSchemaForm(schema, { email: expiredFor ?? '', password: '', server: given ?? '' });
  const { setValue } = form;

  useEffect(() => {
    if (given && (onWeb || __DEV__)) return;
    void store.getPreference<string>(LAST_SERVER).then((last) => last && setValue('server', last));
  }, [given, store, setValue]);

  const submit = form.handleSubmit(async ({ server, ...body }) => {
    if (homeServer() && server !== homeServer()) return window.location.assign(`${server}/app/`);
    try {
      await store.setPreference(LAST_SERVER, server);
      await accounts.signIn(server, body);
    } catch (error) {
      const unreachable = `Can’t reach ${new URL(server).host}. Check your connection and the server address.`;
      form.setError('root', { message: error instanceof NoAnswer ? unreachable : messageOf(error) });
    }
  });

  return { form, submit: () => void submit(), expired: expiredFor !== undefined };
}
