import { button, expect, expectAccessible, goOffline, goOnline, screenshot, test } from './support';

test('Acceptance 5: an unticked mandatory item blocks Complete job and is highlighted', async ({
  api,
  device,
}) => {
  const job = await (await api('tech')).job('1042');
  const phone = await device({ as: 'tech' });
  await phone.getByTestId('job-1042').getByText('Ford Focus').tap();
  await button(phone, 'Clock on').tap();
  await phone.getByRole('checkbox', { name: 'Drain oil' }).tap();
  await expect(phone.getByText('12% complete')).toBeVisible();
  await screenshot(phone, 'checklist');

  await button(phone, 'Complete job').tap();
  const wheelNuts = phone.getByRole('checkbox', { name: 'Torque wheel nuts' });
  await expect(phone.getByText('Tick “Torque wheel nuts” first.')).toBeVisible();
  await expect(wheelNuts).toContainText('Still to do');
  await expect(wheelNuts).toBeInViewport({ ratio: 1 });
  await screenshot(phone, 'checklist-blocked');
  await expectAccessible(phone);

  // Both in one go, so that the tick cannot have been saved yet.
  await wheelNuts.evaluate(
    (tick, complete) => [tick, complete].forEach((control) => control.click()),
    await button(phone, 'Complete job').elementHandle(),
  );
  await button(phone, 'Clock off and complete').tap();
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
  await expect(second.getByText('Sump plug <worn> & replaced')).toBeVisible();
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

test('offline, an item is marked not applicable; a long note leaves its tick box in view; a prepared part is asked about', async ({
  api,
  device,
}) => {
  const tech = await api('tech');
  const params = { id: (await tech.job('1042')).id };
  await tech.call('addPart', { params, body: { id: crypto.randomUUID(), partNumber: 'OF-1001', qty: 1 } });
  const items = await tech.call('getChecklist', { params });
  const last = items.findLast(({ mandatory }) => mandatory);
  await tech.call('tickChecklistItem', {
    params: { ...params, key: last.key },
    body: { note: 'Nut seized\n'.repeat(45) },
  });
  const phone = await device({ as: 'tech', at: `/app/jobs/${params.id}` });
  await phone.getByRole('tab', { name: 'Parts' }).tap();
  await expect(button(phone, /^Oil filter/)).toBeVisible();
  await phone.getByRole('tab', { name: 'Checklist' }).tap();

  await goOffline(phone);
  await button(phone, /^Note on Drain oil/).tap();
  await button(phone, 'Not applicable').tap();
  await expect(phone.getByText('Say why it does not apply', { exact: true })).toBeVisible();
  await phone.getByRole('textbox', { name: 'Note' }).fill('Electric car');
  await screenshot(phone, 'not-applicable-sheet');
  await button(phone, 'Not applicable').tap();
  await expect(phone.getByRole('checkbox', { name: 'Drain oil' })).toContainText('Not applicable');
  await expect(phone.getByText('0 of 7 done')).toBeVisible();
  await screenshot(phone, 'not-applicable');
  await button(phone, 'Complete job').tap();
  const blocking = phone.getByRole('checkbox', { name: last.label });
  await expect(blocking).toBeInViewport({ ratio: 1 });
  await screenshot(phone, 'checklist-long-note');
  await blocking.tap();
  await button(phone, 'Complete job').tap();
  await expect(phone.getByText('Prepared but not issued: 1 × Oil filter.')).toBeVisible();
  await button(phone, 'Complete').tap();
  await goOnline(phone);
  await expect.poll(() => tech.job('1042')).toMatchObject({ status: 'complete' });
  expect((await tech.call('getChecklist', { params }))[1]).toMatchObject({
    done: false,
    notApplicable: 'Electric car',
  });
});
