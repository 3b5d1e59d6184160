import { expect, expectAccessible, goOffline, goOnline, screenshot, test } from './support';

test('Acceptance 5: an unticked mandatory item blocks Complete job and is highlighted', async ({
  api,
  device,
}) => {
  const job = await (await api('tech')).job('1042');
  const phone = await device({ as: 'tech' });
  const button = (name) => phone.getByRole('button', { name, exact: true });
  await phone.getByTestId('job-1042').getByText('Ford Focus').tap();
  await button('Clock on').tap();
  await phone.getByRole('checkbox', { name: 'Drain oil' }).tap();
  await expect(phone.getByText('12% complete')).toBeVisible();
  await screenshot(phone, 'checklist');

  await button('Complete job').tap();
  const wheelNuts = phone.getByRole('checkbox', { name: 'Torque wheel nuts' });
  await expect(phone.getByText('Tick “Torque wheel nuts” first.')).toBeVisible();
  await expect(wheelNuts).toContainText('Still to do');
  await expect(wheelNuts).toBeInViewport({ ratio: 1 });
  await screenshot(phone, 'checklist-blocked');
  await expectAccessible(phone);

  // Both in one go, so that the tick cannot have been saved yet.
  await wheelNuts.evaluate(
    (tick, complete) => [tick, complete].forEach((control) => control.click()),
    await button('Complete job').elementHandle(),
  );
  await button('Clock off and complete').tap();
  await expect(phone.getByTestId('job-1042')).toContainText('Complete');

  const desk = await device({ as: 'controller', size: 'desk', at: `/app/jobs/${job.id}` });
  await desk.getByRole('button', { name: 'Reopen job' }).click();
  await expect(phone.getByTestId('job-1042')).toContainText('Clocked off');
});

test('Acceptance 10: an item ticked in airplane mode syncs, and shows on a second device', async ({
  api,
  device,
}) => {
  const at = `/app/jobs/${(await (await api('tech')).job('1042')).id}`;
  const [phone, second] = [await device({ as: 'tech', at }), await device({ as: 'tech', at })];
  const oil = (page) => page.getByRole('checkbox', { name: 'Drain oil' });
  await expect(oil(phone)).not.toBeChecked();

  await goOffline(phone);
  await oil(phone).tap();
  await phone.getByRole('button', { name: 'Note on Drain oil' }).tap();
  await phone.getByRole('textbox', { name: 'Note' }).fill('Sump plug <worn> & replaced');
  await phone.getByRole('button', { name: 'Save note' }).tap();
  await phone.getByRole('button', { name: 'Add an item' }).tap();
  await phone.getByRole('textbox', { name: 'What is to be done' }).fill('Refit roof bars');
  await phone.getByRole('button', { name: 'Add to checklist' }).tap();
  await phone.getByRole('checkbox', { name: 'Refit roof bars' }).tap();
  await expect(oil(phone)).toBeChecked();
  await expect(phone.getByText('Offline – will sync')).toBeVisible();
  await expect(oil(second)).not.toBeChecked();

  await goOnline(phone);
  await expect(oil(second)).toBeChecked();
  await expect(oil(second)).toContainText('Sump plug <worn> & replaced');
  await expect(second.getByRole('checkbox', { name: 'Refit roof bars' })).toBeChecked();
});

test('a controller makes a checklist and gives it to one job', async ({ api, device }) => {
  const job = await (await api('tech')).job('1043');
  const desk = await device({ as: 'controller', size: 'desk', at: '/app/admin/checklists' });
  await desk.getByRole('button', { name: 'New checklist' }).click();
  await desk.getByRole('textbox', { name: 'Name' }).fill('Brake job');
  await desk.getByRole('textbox', { name: 'Job types' }).fill('Brakes, Service');
  await desk.getByRole('textbox', { name: 'Item 1' }).fill('Bed in the pads');
  await desk.getByRole('switch', { name: 'Mandatory' }).click();
  await desk.getByRole('button', { name: 'Save checklist' }).click();
  await expect(desk.getByText('“Service” is already the checklist for service')).toBeVisible();
  await screenshot(desk, 'admin-checklist');
  await desk.getByRole('textbox', { name: 'Job types' }).fill('Brakes');
  await desk.getByRole('button', { name: 'Save checklist' }).click();
  await expect(desk.getByText('1 item · brakes')).toBeVisible();

  await desk.goto(`/app/jobs/${job.id}?tab=checklist`);
  await desk.getByRole('button', { name: /^Checklist:/ }).click();
  await desk.getByRole('dialog').getByText('Brake job').click();
  await expect(desk.getByRole('checkbox')).toHaveText([/Bed in the pads.*Mandatory/]);
});
