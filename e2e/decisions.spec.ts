import { PADS, TYRE } from '../server/features/reports/testing/sent-report';
import { inspect } from '../server/features/vhc/testing/inspect';
import { expect, expectAccessible, press, screenshot, test } from './support';

const DISCS = 'Front brake discs';

test('a controller takes a choice and an extra by phone, changes them, and cancels the discs', async ({
  api,
  device,
}) => {
  const [tech, controller] = [await api('tech'), await api('controller')];
  const job = await inspect(tech, '1042');
  for (const label of [PADS, DISCS, TYRE]) await job.edit(label, { status: 'urgent' });
  await job.quote(PADS, 'Front brake pads, fitted');
  const discs = await job.quote(DISCS, 'Front pads and discs');
  await job.quote(TYRE, 'Mid-range tyre, fitted', { offeredAs: 'choice', qty: 2 });
  await job.quote(TYRE, 'Premium tyre, fitted', { offeredAs: 'choice', qty: 2 });
  await job.quote(TYRE, 'Four-wheel alignment', { offeredAs: 'extra' });
  await job.restOk();
  const discount = { percent: 10, reason: 'Loyal customer' };
  await controller.call('updateQuoteLine', { params: { id: discs.id }, body: { discount } });

  const phone = await device({ as: 'tech', at: `/app/jobs/${job.id}?tab=vhc` });
  const desk = await device({ as: 'controller', at: `/app/jobs/${job.id}/send` });
  const shown = (page, words) =>
    expect(page.getByText(words).filter({ visible: true }).first()).toBeVisible();
  await shown(desk, 'from £587.10');
  await desk.getByText('The customer chooses one').scrollIntoViewIfNeeded();
  await screenshot(desk, 'preview-choices');

  await press(desk, 'Record a decision');
  const sheet = desk.getByRole('dialog');
  for (const name of [PADS, DISCS, TYRE]) {
    await sheet.getByRole('radiogroup', { name }).getByRole('radio', { name: 'Approved' }).tap();
  }
  await desk.getByLabel('Who decided').fill('Sam Example');
  await press(desk, 'Record £350.10 approved');
  await shown(sheet, 'Choose one of the options.');
  await sheet.getByRole('radio', { name: /Premium/ }).tap();
  await sheet.getByRole('checkbox', { name: /alignment/ }).tap();
  await expectAccessible(desk);
  await screenshot(desk, 'spoken-choices');
  await press(desk, 'Record £764.10 approved');
  await shown(phone, /approved £764.10, adding 156 min: .*2 × Premium tyre/);
  await shown(desk, /Included in Front pads and discs/);
  await screenshot(phone, 'told-what-was-taken');

  await press(desk, `Amend ${TYRE}`);
  await sheet.getByRole('radio', { name: /Mid-range/ }).tap();
  await shown(sheet, 'Extra work on this job goes from £764.10 to £671.10.');
  await desk.getByLabel('Who approved it').fill('Sam Example');
  await desk.getByLabel('Reason').fill('Rang back');
  await screenshot(desk, 'amend-choice');
  await press(desk, 'Save the amendment');
  await expect(sheet).toBeHidden();

  await press(desk, `Amend ${DISCS}`);
  await sheet.getByRole('radio', { name: 'Cancel work' }).tap();
  await shown(sheet, /to £510.00. Front brake pads, fitted .* is then charged, at £189.00/);
  await desk.getByLabel('Reason').fill('Discs are within limits');
  await screenshot(desk, 'amend-knock-on');
  await press(desk, 'Save the amendment');
  await shown(desk, 'Adds 126 min to the job');
  await screenshot(desk, 'decisions-taken');

  await press(desk, 'Authority record');
  const record = desk.frameLocator('iframe').locator('main');
  await expect(record).toContainText('Now Front brake pads, fitted, £189.00');
  await expect(record).toContainText('was £389.00');
  await screenshot(desk, 'record-choices');
});
