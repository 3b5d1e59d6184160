import { act, render, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { ActivityIndicator } from 'react-native';
import { App } from '../App';
import { press, renderInFrame, startWorkshop } from '../testing/screens';
import { screensFor } from './navigation/screen-map';
import { screens } from './navigation/screens';
import { StartFailedScreen } from '../start-up/start-failed';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => jest.requireActual('../testing/test-device').openSqlite(':memory:'),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake() {} }));
jest.mock('expo-camera', () => {
  const allowed = { granted: true, status: 'granted' };
  const ask = async () => allowed;
  return {
    CameraView: () => null,
    useCameraPermissions: () => [allowed],
    Camera: {
      getCameraPermissionsAsync: ask,
      getMicrophonePermissionsAsync: ask,
      requestCameraPermissionsAsync: ask,
      requestMicrophonePermissionsAsync: ask,
    },
  };
});

const TABS = ['checklist', 'vhc', 'parts', 'documents', 'history'];

/** Faults that a browser forgives. */
function phoneFaults(node, { inText = false, inGroup = false } = {}) {
  if (typeof node === 'string') return inText ? [] : [`“${node}” is outside a Text`];
  const { type, props, children } = node;
  const isControl = type === 'TextInput' || (props.accessible && props.onClick);
  const around = { inText: inText || type === 'Text', inGroup: inGroup || props.accessible };
  return [
    ...(isControl && inGroup ? [`VoiceOver cannot reach “${props.accessibilityLabel}”`] : []),
    ...(children ?? []).flatMap((child) => phoneFaults(child, around)),
  ];
}

async function findSubjects(controller) {
  const jobs = await controller.call('listJobs');
  const read = (route) => Promise.all(jobs.map(({ id }) => controller.call(route, { params: { id } })));
  const { report } = (await read('getVhc')).find(({ report }) => report.sentAt);
  const media = (await read('listJobMedia')).flat();
  const { allocatedTechId: techId, plannedDate: date } = jobs.find(({ id }) => id === report.jobId);
  return { jobId: report.jobId, mediaId: media[0].id, techId, date, from: date, to: date };
}

test('a new phone starts at the sign-in screen', async () => {
  render(<App />);
  expect(await screen.findByLabelText('Server address')).toBeTruthy();
});

test('every screen, and every tab of a job, draws the demo’s day without a fault', async () => {
  const workshop = await startWorkshop({ seed: 'full' });
  const [tech, controller, parts] = await Promise.all(['tech', 'controller', 'parts'].map(workshop.signIn));
  const subjects = await findSubjects(controller);
  const ownJobId = (await tech.job('1042')).id;
  const complaints = jest.spyOn(console, 'error').mockImplementation(() => {});

  const visits = [
    ...screensFor('controller').map((name) => [controller, name, subjects]),
    ...TABS.map((tab) => [tech, 'JobDetail', { jobId: ownJobId, tab }]),
    [controller, 'JobDetail', { ...subjects, tab: 'vhc' }],
    [tech, 'MyJobs'],
    [parts, 'PartsInbox'],
  ];
  expect(new Set(visits.map(([, name]) => name))).toEqual(new Set(Object.keys(screens)));

  for (const [user, name, params] of visits) {
    await user.show(screens[name](), params);
    const pending = () =>
      user.session.snapshots.queries.isFetching() + screen.UNSAFE_queryAllByType(ActivityIndicator).length;
    await waitFor(() => expect(pending()).toBe(0), { interval: 10 });
    const faults = [
      ...[screen.toJSON()].flat().flatMap((node) => phoneFaults(node)),
      ...(screen.queryAllByText(/could not be loaded/).length ? ['It could not be loaded'] : []),
      // Answers from the real server arrive outside `act`.
      ...complaints.mock.calls.map(String).filter((words) => !words.includes('not wrapped in act')),
    ];
    expect({ name, params, faults }).toEqual({ name, params, faults: [] });
    screen.unmount();
  }
  complaints.mockRestore();
}, 180_000);

test('a phone that cannot open its database says what to check', () => {
  renderInFrame(<StartFailedScreen error={new Error('The disk is full.')} />);
  expect(screen.getByText('Check that the phone has free space. The disk is full.')).toBeTruthy();
});

test('the scanner lights its torch, and finds the part that it reads', async () => {
  const tech = await (await startWorkshop()).signIn('tech');
  const item = (await tech.call('searchStock', { query: { q: 'filter' } })).find(({ barcode }) => barcode);
  await tech.show(screens.BarcodeScan(), { jobId: (await tech.job('1042')).id });
  const camera = () => screen.UNSAFE_getByType(CameraView).props;
  await press('Turn the torch on');
  expect(camera().enableTorch).toBe(true);
  await press('Turn the torch off');
  expect(camera().enableTorch).toBe(false);
  await act(async () => camera().onBarcodeScanned({ data: item.barcode }));
  expect(await screen.findByRole('heading', { name: item.description })).toBeTruthy();
});
