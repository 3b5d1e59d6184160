import { expect, expectAccessible, press, screenshot, test } from './support';

test.use({ serverOptions: { seed: 'full' } });

test('a job that needs a health check asks why it has none, and the manager’s table shows it', async ({
  api,
  device,
}) => {
  const tech = await api('tech');
  const desk = await device({ as: 'controller', size: 'desk', at: '/app/admin/dealership' });
  await desk.getByLabel('Job types that need a VHC').fill('Service, MOT');
  await press(desk, 'Save');
  await expect(desk.getByText('Dealership saved')).toBeVisible();

  const { id } = await tech.job('1042');
  for (const { key } of await tech.call('getChecklist', { params: { id } }))
    await tech.call('tickChecklistItem', { params: { id, key }, body: { done: true } });
  const phone = await device({ as: 'tech', at: `/app/jobs/${id}` });
  await press(phone, 'Complete job');
  await screenshot(phone, 'why-no-vhc');
  await press(phone, 'There was no time');
  await press(phone, 'Complete');

  await desk.goto('/app/figures');
  await desk.getByRole('radio', { name: 'Week' }).click();
  await expect(desk.getByRole('button', { name: /Job 1042 · Dan Whitlock/ })).toContainText(
    'There was no time',
  );
  const { total } = await (await api('controller')).call('getFigures', { query: { period: 'week' } });
  const workshop = desk
    .getByRole('table', { name: 'Jobs and sales' })
    .getByRole('row', { name: /^Workshop/ })
    .getByRole('cell');
  await expect(workshop.nth(0)).toHaveText(String(total.jobsCompleted));
  await expect(workshop.nth(1)).toHaveText(`${Math.round((100 * total.jobsWithVhc) / total.jobsCompleted)}%`);
  expect(total.jobsWithVhc).toBeLessThan(total.jobsCompleted);
  await screenshot(desk, 'figures-table');
  await expectAccessible(desk);
});
