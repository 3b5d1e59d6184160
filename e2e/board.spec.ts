import { tap } from '../server/features/clock/testing/tap';
import { at } from '../server/features/day/testing/day';
import { button, expect, expectAccessible, screenshot, test } from './support';
import { fillWorkshop } from './support/full-workshop';

test('twelve technicians fit a desk, and a job moves by drag, by keyboard and from "Needs you"', async ({
  server,
  device,
  api,
  clock,
}) => {
  await clock.set(at('10:40'));
  await fillWorkshop(server.url, clock.now());
  const tech = await api('tech');
  await tap(tech, await tech.job('1043'), 'on');
  const desk = await device({ as: 'controller', size: 'desk' });
  await desk.setViewportSize({ width: 1440, height: 900 });
  const row = (name) => desk.getByRole('group', { name, exact: true });
  const block = (name, ref) => row(name).getByTestId(`job-${ref}`);
  async function dragOver(source, name) {
    await source.hover();
    await desk.mouse.down();
    const { x, y, width, height } = await row(name).boundingBox();
    await desk.mouse.move(x + width * 0.7, y + height / 2, { steps: 5 });
  }

  const { technicians } = await (await api('controller')).call('getBoard');
  expect(technicians).toHaveLength(12);
  for (const { displayName } of technicians) await expect(row(displayName)).toBeInViewport({ ratio: 1 });
  await expect(row('Aisha Bello')).toContainText(/\+2\d:\d\d over/);
  await expect(row('Ewa Zielinska')).toContainText(/Authority 2\d min/);
  await expect(row('Imran Shah')).toContainText('Training');
  await expect(row('Dan Whitlock')).toContainText(/2\.8 h$/);
  await expect(block('Dan Whitlock', '1042')).toContainText('Late');
  await screenshot(desk, 'board-twelve');
  await expectAccessible(desk);

  await test.step('a drag', async () => {
    await dragOver(block('Dan Whitlock', '1044'), 'Priya Nair');
    await expect(desk.getByText('MV21 TRP to Priya Nair')).toBeVisible();
    await screenshot(desk, 'board-drag');
    await desk.mouse.up();
    await expect(block('Priya Nair', '1044')).toContainText('Late');
    await expect(desk.getByRole('dialog')).toBeHidden();
  });

  await test.step('a running job asks first', async () => {
    await dragOver(block('Dan Whitlock', '1043'), 'Not allocated');
    await desk.mouse.up();
    await expect(desk.getByText('Dan Whitlock is clocked on to it')).toBeVisible();
    await button(desk, 'Leave it').click();
    expect((await tech.job('1043')).running).toHaveLength(1);
  });

  await test.step('the keyboard', async () => {
    await block('Dan Whitlock', '1042').press('ArrowDown');
    await expect(desk.getByText('AB12 CDE to Ewa Zielinska')).toBeVisible();
    for (const key of ['Escape', 'ArrowUp', 'ArrowUp', 'Enter']) await desk.keyboard.press(key);
    await expect(block('Aisha Bello', '1042')).toBeFocused();
  });

  await test.step('a late job', async () => {
    await button(row('Job 1044 will be late'), 'Move').click();
    const choice = desk.getByRole('dialog').getByRole('button', { name: /Dan Whitlock Ready about 13:4\d/ });
    await choice.waitFor();
    await screenshot(desk, 'board-move');
    await choice.press('Enter');
    await expect(block('Dan Whitlock', '1044')).toBeVisible();
    await expect(row('Job 1044 will be late')).toBeHidden();
  });

  await test.step('a search', async () => {
    await desk.getByRole('searchbox').fill('px70');
    await row('Jobs found')
      .getByRole('button', { name: /Job 1045 · Morgan/ })
      .click();
    await expect(desk.getByRole('dialog', { name: 'Job 1045' })).toContainText('Ready about');
    await screenshot(desk, 'board-search');
    await button(desk, 'Close').click();
    await button(desk, 'Clear').click();
  });

  await test.step('tomorrow is counted from opening time, and a phone keeps the cards', async () => {
    const controller = await api('controller');
    const params = { id: (await controller.job('1045')).id };
    await controller.call('changeJob', { params, body: { plannedDate: '2027-02-04' } });
    await button(desk, 'Next day').click();
    await expect(block('Priya Nair', '1045')).toHaveAccessibleName(/Ready about 12:00/);
    await desk.setViewportSize({ width: 390, height: 844 });
    await expect(row('Priya Nair')).toContainText(/1 job to do, 4\.0 h.*Ready about 12:00/);
    await screenshot(desk, 'board-phone');
  });
});
