import { screen } from '@testing-library/react-native';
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
