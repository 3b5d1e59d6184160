import { act, screen, waitFor } from '@testing-library/react-native';
import { cancelScheduledNotificationAsync, scheduleNotificationAsync } from 'expo-notifications';
import { RefreshControl } from 'react-native';
import { tap } from '../../server/features/clock/testing/tap';
import { TimeReminders } from '../features/clock/TimeReminders';
import { press, startWorkshop } from '../testing/screens';
import { JobDetailScreen } from './job-detail';
import { MyJobsScreen } from './my-jobs';
import { WorkshopScreen } from './workshop';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationHandler() {},
  async setNotificationChannelAsync() {},
  dismissNotificationAsync() {},
  getPermissionsAsync: () => ({ status: 'undetermined', granted: false }),
  requestPermissionsAsync: () => ({ status: 'granted', granted: true }),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

test('My Jobs clocks on from a card, sets two reminders, and withdraws them on a pause', async () => {
  const tech = await (await startWorkshop()).signIn('tech');
  await tech.show(() => (
    <>
      <MyJobsScreen />
      <TimeReminders />
    </>
  ));
  await press('Clock on to job 1043');
  await waitFor(() => expect(scheduleNotificationAsync.mock.calls.length).toBeGreaterThanOrEqual(2));
  const minutes = ([{ content, trigger }]) => [content.title, Math.round(trigger.seconds / 60)];
  expect(scheduleNotificationAsync.mock.calls.slice(0, 2).map(minutes)).toEqual([
    ['10 minutes left on job 1043', 50],
    ['Job 1043 is now over its time', 60],
  ]);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Pause job 1043' })).toBeEnabled());
  await press('Pause job 1043');
  await press('Break');
  await screen.findByText('Paused');
  const lastCall = (mock) => mock.mock.invocationCallOrder.at(-1);
  await waitFor(() =>
    expect(lastCall(cancelScheduledNotificationAsync)).toBeGreaterThan(lastCall(scheduleNotificationAsync)),
  );
});

test('pulling My Jobs down fetches the list again', async () => {
  const workshop = await startWorkshop();
  const [tech, controller] = [await workshop.signIn('tech'), await workshop.signIn('controller')];
  const params = { id: (await tech.job('1042')).id };
  await tech.show(MyJobsScreen);
  await act(() => controller.call('changeJob', { params, body: { plannedMinutes: 45 } }));
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await screen.findByText('0.75 h allotted');
});

test('Job Detail shows the countdown and the timeline', async () => {
  const tech = await (await startWorkshop()).signIn('tech');
  const job = await tech.job('1042');
  await tap(tech, job, 'on');
  await tap(tech, job, 'pause', { reason: 'awaiting_authority' });
  await tech.show(JobDetailScreen, { jobId: job.id, tab: 'history' });
  await press('Show the clock');
  expect(screen.getByRole('timer')).toHaveTextContent(/1:(30:00|29:5\d)remaining/);
  await press('Timeline');
  await screen.findByText('09:00 – 09:00');
});

test('the board shows who is working, overrunning and idle, and why a job is paused', async () => {
  const controller = await (await startWorkshop({ seed: 'full' })).signIn('controller');
  await controller.show(WorkshopScreen);
  expect(await screen.findByLabelText('Marek Zielinski')).toHaveTextContent(/Working.*Awaiting parts/);
  expect(screen.getByLabelText('Leah Okafor')).toHaveTextContent(/Overrun.*\+1\d:\d\d over/);
  expect(screen.getByLabelText('Priya Nair')).toHaveTextContent(/Idle/);
});
