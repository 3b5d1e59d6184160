import { button, expect, jobCard, test } from './support';

test('a touch clocks on once, and one that scrolls the list clocks nothing', async ({ device, api }) => {
  const tech = await api('tech');
  const page = await device({ as: 'tech' });
  const finger = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => finger.send('Input.dispatchTouchEvent', { type, touchPoints });
  const { x, y } = await button(page, 'Clock on to job 1042').boundingBox();

  await touch('touchStart', { x: x + 20, y: y + 40 });
  for (const rise of [20, 40, 60]) await touch('touchMove', { x: x + 20, y: y + 40 - rise });
  await touch('touchEnd');
  await expect.poll(async () => (await button(page, 'Clock on to job 1042').boundingBox()).y).toBeLessThan(y);

  await button(page, 'Clock on to job 1043').tap();
  await expect(button(page, 'Pause job 1043')).toBeEnabled();
  // A browser's own click, had it followed the touch, would have landed on Pause.
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(async () => (await tech.job('1043')).recentEventIds).toHaveLength(1);
  expect(await tech.job('1042')).toMatchObject({ status: 'allocated' });
});

test('each clock button answers a touch, though it takes the place of the last', async ({ device, api }) => {
  const tech = await api('tech');
  const page = await device({ as: 'tech' });
  for (const name of ['Clock on to job 1042', 'Pause job 1042', 'Break']) await button(page, name).tap();
  await expect(jobCard(page, '1042')).toContainText('Paused');
  await jobCard(page, '1042').getByText('Ford Focus').tap();
  for (const name of ['Clock on', 'Pause', 'Awaiting parts', 'Clock on', 'Clock off'])
    await button(page, name).tap();
  await expect.poll(async () => (await tech.job('1042')).recentEventIds).toHaveLength(6);
  expect(await tech.job('1042')).toMatchObject({ status: 'paused', clockedOff: true });
});

test('the keyboard keeps its place through clocking on and pausing', async ({ device }) => {
  const page = await device({ as: 'tech' });
  await button(page, 'Clock on to job 1043').press('Enter');
  await expect(button(page, 'Pause job 1043')).toBeFocused();
  await button(page, 'Pause job 1043').press('Enter');
  await button(page, 'Break').press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Clock on to job 1043')).toBeFocused();
});

test('the countdown’s digits are equally wide, so it does not jitter', async ({ device }) => {
  const page = await device({ as: 'tech' });
  const widths = await jobCard(page, '1042')
    .getByRole('timer')
    .evaluate((timer) =>
      ['11:11', '48:00'].map((digits) => ((timer.textContent = digits), timer.getBoundingClientRect().width)),
    );
  expect(widths[0]).toBe(widths[1]);
});
