import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { press, renderInFrame, startWorkshop, type } from '../testing/screens';
import { Root } from './root';

test('a technician names the server, signs in and moves along their bar', async () => {
  const workshop = await startWorkshop();
  renderInFrame(<Root accounts={await workshop.openPhone()} />);
  await type('E-mail', 'tech@demo.example');
  await type('Password', 'a wrong guess');
  await press('Sign in');
  expect(await screen.findByText(/^Enter the server’s address/)).toBeTruthy();

  await type('Server address', workshop.url);
  await press('Sign in');
  expect(await screen.findByText('Wrong e-mail or password.')).toBeTruthy();

  await type('Password', 'demo-workshop');
  await press('Sign in');
  expect(await screen.findByRole('heading', { name: 'My Jobs' })).toBeTruthy();
  expect(screen.queryByRole('tab', { name: 'Admin' })).not.toBeOnTheScreen();
  await press('Settings', 'tab');
  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeTruthy();
});

test('reminders outlive the app being swiped away, and end with signing out', async () => {
  const pending = new Set();
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) =>
    pending.add(identifier),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) => pending.delete(id));
  const { accounts } = await (await startWorkshop()).signIn('tech');
  renderInFrame(<Root accounts={accounts} />);
  await press('Clock on to job 1043');
  await waitFor(() => expect(pending.size).toBe(2));

  screen.unmount();
  // With the hardware faked, a withdrawal would be over within this turn of the event loop.
  await new Promise(setImmediate);
  expect(pending.size).toBe(2);

  renderInFrame(<Root accounts={accounts} />);
  await screen.findByRole('button', { name: 'Pause job 1043' });
  await act(accounts.signOut);
  await waitFor(() => expect(pending.size).toBe(0));
});
