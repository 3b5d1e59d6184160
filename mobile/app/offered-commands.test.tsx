import { act, screen, waitFor } from '@testing-library/react-native';
import { api } from '@workshop/core/api';
import { ActivityIndicator } from 'react-native';
import { Touchable } from '../components/Touchable';
import { startWorkshop } from '../testing/screens';
import { screensFor } from './navigation/screen-map';
import { screens } from './navigation/screens';

// Every button is pressed, so a command is noted and not run, a form counts as filled in, and a question gets a yes.
const mockAsked = [];
jest.mock('../contexts/serverData', () => ({
  ...jest.requireActual('../contexts/serverData'),
  useCommand(run) {
    const note = async () => {
      for (const [, route] of String(run).matchAll(/call\(['"](\w+)/g)) mockAsked.push(route);
    };
    return { mutate: note, mutateAsync: note, reset() {} };
  },
  useEnqueue:
    () =>
    async ({ route }) =>
      void mockAsked.push(route),
}));
jest.mock('@hookform/resolvers/zod', () => ({
  zodResolver: (schema) => (typed) => ({ values: schema.safeParse(typed).data ?? typed, errors: {} }),
}));
jest.mock('../components/changedFields', () => ({
  ...jest.requireActual('../components/changedFields'),
  changedFields: (_, all) => all,
}));
jest.mock('../components/prompts', () => ({
  ...jest.requireActual('../components/prompts'),
  confirm: async () => true,
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake() {} }));

const TABS = ['checklist', 'vhc', 'parts', 'documents', 'history'];
/** These need the camera, a web view or the session's end, and are open to the same roles as their routes. */
const LEFT_OUT = ['Settings', 'VideoRecorder', 'BarcodeScan', 'DocumentViewer', 'AuthorityRecord'];

const wordsIn = (node) => (typeof node === 'string' ? node : node.children.map(wordsIn).join(' '));
const nameOf = (control) => control.props['aria-label'] ?? wordsIn(control);
const isWayOut = (name) => /^(Close|Back|Cancel)$/.test(name);

/** Presses each button once, and those of a sheet that it opens before that is closed. */
async function pressEverything(pressed, onPressed) {
  const known = new Set();
  const found = [];
  for (;;) {
    const controls = screen
      .UNSAFE_queryAllByType(Touchable)
      .filter(({ props }) => !props.disabled && props.role !== 'tab');
    const named = new Map(controls.map((control) => [nameOf(control), control]));
    const added = [...named.keys()].filter((name) => !known.has(name));
    for (const name of added) known.add(name);
    found.unshift(...added.filter((name) => !isWayOut(name)));
    const next = found.find((name) => named.has(name) && !pressed.has(name));
    if (next === undefined) return;
    pressed.add(next);
    await act(async () => void named.get(next).props.onPress());
    onPressed(next);
  }
}

test.each([
  ['tech', 'technician', 'correctContact'],
  ['parts', 'parts', 'addPartsNote'],
  ['controller', 'controller', 'recordDecision'],
])(
  '%s is offered no command that its route refuses, and no screen that is not theirs',
  async (name, role, sample) => {
    const workshop = await startWorkshop({ seed: 'full' });
    const [user, tech, controller] = await Promise.all([name, 'tech', 'controller'].map(workshop.signIn));
    const quoted = await tech.job('1042');
    const params = { id: quoted.id };
    const { items, report } = await tech.call('getVhc', { params });
    for (const { id } of items)
      await tech.call('updateVhcItem', {
        params: { id },
        body: { status: id === items[0].id ? 'urgent' : 'ok' },
      });
    const menuItem = (await controller.call('listMenuItems')).find(
      (item) => !item.priceOnRequest && item.makes.length === 0,
    );
    const line = { id: user.session.device.newId(), vhcItemId: items[0].id, menuItemId: menuItem.id };
    await tech.call('addQuoteLine', { body: line });

    const pressed = new Set();
    const offered = new Map();
    const strays = [];
    async function visit(screenName, given) {
      const navigations = await user.show(screens[screenName](), given);
      const pending = () =>
        user.session.snapshots.queries.isFetching() + screen.UNSAFE_queryAllByType(ActivityIndicator).length;
      await waitFor(() => expect(pending()).toBe(0), { interval: 10 });
      await pressEverything(pressed, (button) => {
        for (const route of mockAsked.splice(0)) offered.set(route, `${screenName}: ${button}`);
      });
      strays.push(...navigations.filter(({ name }) => name && !screensFor(role).includes(name)));
      screen.unmount();
    }

    // A screen that is the controller's alone has only the controller's routes.
    const shared = screensFor(role).filter(
      (each) => role !== 'controller' || screensFor('technician').includes(each),
    );
    const jobId = quoted.id;
    for (const each of shared.filter((each) => !LEFT_OUT.includes(each) && each !== 'JobDetail'))
      await visit(each, { jobId });
    for (const tab of TABS) await visit('JobDetail', { jobId, tab });
    await tech.call('sendReport', { params: { id: report.id }, body: {} });
    await visit('JobDetail', { jobId, tab: 'vhc' });
    if (shared.includes('Send')) await visit('Send', { jobId });

    expect([...offered.keys()]).toContain(sample);
    expect([...offered].filter(([route]) => !api[route].access.includes(role))).toEqual([]);
    expect(strays).toEqual([]);
  },
);
