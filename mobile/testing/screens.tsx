import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { DEMO_PASSWORD, demoAccount } from '../../server/demo/accounts';
import { AppFrame } from '../components';
import { AccountsContext, SessionProvider } from '../contexts/session';
import { ThemeProvider } from '../contexts/theme';
import { openAccounts } from '../services/account/accounts';
import { fetchFromNode, startServer } from './screen-server';
import { createTestDevice } from './test-device';

configure({ asyncUtilTimeout: 15_000 });

const Stack = createNativeStackNavigator();
const phones = [];

afterEach(() => phones.splice(0).forEach((accounts) => accounts.state.getState().session?.close()));

/** Waits for the control, then presses it. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export const renderInFrame = (content) =>
  render(
    <ThemeProvider>
      <AppFrame>{content}</AppFrame>
    </ThemeProvider>,
  );

/** A fresh demo server, with `startTestServer`'s options, and phones that talk to it through the app's real services. */
export async function startWorkshop(options = {}) {
  const url = await startServer(options);

  async function openPhone() {
    const accounts = await openAccounts(await createTestDevice({ fetch: fetchFromNode }));
    phones.push(accounts);
    return accounts;
  }

  async function signIn(name) {
    const accounts = await openPhone();
    await accounts.signIn(url, { email: demoAccount(name).email, password: DEMO_PASSWORD });
    const { session } = accounts.state.getState();
    const { call } = session.client;
    return {
      accounts,
      session,
      call,
      job: async (plannerRef) => (await call('listJobs')).find((job) => job.plannerRef === plannerRef),
      /** Renders one screen, fresh with whatever the test has set up. Returns the navigations that it asks for. */
      async show(Screen, params) {
        await session.refresh();
        const navigations = [];
        renderInFrame(
          <AccountsContext value={accounts}>
            <SessionProvider session={session}>
              <NavigationContainer
                onUnhandledAction={({ type, payload }) => navigations.push({ type, ...payload })}
              >
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Tested" component={Screen} initialParams={params} />
                </Stack.Navigator>
              </NavigationContainer>
            </SessionProvider>
          </AccountsContext>,
        );
        await act(async () => {});
        return navigations;
      },
    };
  }

  return { url, openPhone, signIn };
}
