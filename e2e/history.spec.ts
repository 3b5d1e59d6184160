import { samplePdf } from '../server/demo/sample-pdf';
import { sendFile } from '../server/features/imports/testing/send-file';
import { expect, expectAccessible, goOffline, goOnline, screenshot, test } from './support';

const booking = (registration) =>
  `WIP,Date,Tech,Reg,Work,Hours\n7001,03/02/2027,Dan Whitlock,${registration},Service,1`;

test('Acceptance 12: History fills in a new registration from the vehicle lookup', async ({
  device,
  api,
  server,
}) => {
  const controller = await api('controller');
  await sendFile(
    server,
    controller,
    'vehicles',
    'Reg,Make,Model,Colour,MOT Due\nHK70 RZU,Mazda,CX-5,Red,14/03/2027',
  );
  await sendFile(server, controller, 'jobs', booking('hk70rzu'));
  const page = await device({ as: 'tech', at: `/app/jobs/${(await controller.job('7001')).id}` });

  const lookup = page.waitForResponse(/\/vehicles\/lookup\?registration=HK70RZU/);
  await page.getByRole('tab', { name: 'History' }).tap();
  expect((await lookup).status()).toBe(200);
  await expect(page.getByTestId('vehicle-make')).toContainText('Mazda');
  await expect(page.getByTestId('vehicle-colour')).toContainText('Red');
  await expect(page.getByTestId('vehicle-motExpiry')).toContainText('14 Mar 2027');
  await expect(page.getByText('No earlier jobs')).toBeVisible();
});

test("an edited mileage is still checked against the register's last reading", async ({
  device,
  api,
  server,
}) => {
  const controller = await api('controller');
  await sendFile(server, controller, 'vehicles', 'Reg,Mileage\nAB12CDE,80000');
  const params = { id: (await controller.job('1042')).id };
  await controller.call('saveJobVehicle', { params, body: { mileage: 84300 } });
  const page = await device({ as: 'tech', at: `/app/jobs/${params.id}?tab=history` });
  await page.getByRole('button', { name: 'Edit mileage' }).tap();
  await page.getByRole('textbox', { name: 'Odometer reading' }).fill('78430');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('The last reading was 80,000 miles.')).toBeVisible();
});

test('a vehicle that the register lacks is left blank, and is entered by hand while offline', async ({
  device,
  api,
  server,
}) => {
  const controller = await api('controller');
  await sendFile(server, controller, 'jobs', booking('NEW 1'));
  const page = await device({ as: 'tech', at: `/app/jobs/${(await controller.job('7001')).id}?tab=history` });
  await expect(page.getByTestId('vehicle-make')).toHaveText('Make–');
  await screenshot(page, 'history-unknown');
  await goOffline(page);

  await page.getByRole('button', { name: 'Enter details' }).tap();
  await page.getByRole('textbox', { name: 'Make' }).fill('Škoda');
  await page.getByRole('textbox', { name: 'MOT expiry' }).fill('31/2/27');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('Enter a date, such as 14/03/2027')).toBeVisible();
  await screenshot(page, 'history-details');
  await page.getByRole('textbox', { name: 'MOT expiry' }).fill('1/3/27');
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('button', { name: 'Record mileage' }).tap();
  await page.getByRole('textbox', { name: 'Odometer reading' }).fill('48,250');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('48,250 miles')).toBeVisible();
  await expect(page.getByTestId('vehicle-make')).toContainText('Škoda');

  await goOnline(page);
  await expect
    .poll(() => controller.job('7001'))
    .toMatchObject({ mileage: 48250, vehicle: { make: 'Škoda', motExpiry: '2027-03-01', colour: null } });
});

test('a car with no plate is known by its VIN, until a controller gives it the plate that it was booked under', async ({
  device,
  api,
  server,
}) => {
  const controller = await api('controller');
  const vin = 'WF0XXXGCDX1A20002';
  const file = `WIP,Date,Tech,Reg,VIN,Make,Work,Hours\n7001,03/02/2027,Dan Whitlock,TBA,${vin},Ford,PDI,1`;
  await sendFile(server, controller, 'jobs', file);
  await sendFile(server, controller, 'history', 'Reg,Date,Work Done\nZZ76 NEW,02/02/2027,Plates fitted');
  const phone = await device({
    as: 'tech',
    at: `/app/jobs/${(await controller.job('7001')).id}?tab=history`,
  });
  await expect(phone.getByTestId('vehicle-vin')).toContainText(vin);
  await expect(phone.getByText('1A20002', { exact: true }).filter({ visible: true })).toBeVisible();
  await screenshot(phone, 'history-vin');

  const page = await device({ as: 'controller', at: '/app/admin/vehicles' });
  await page.getByLabel('Registration or VIN').fill('1a20002');
  await page.getByRole('button', { name: 'Add a plate' }).tap();
  await page.getByRole('textbox', { name: 'New registration' }).fill('zz76 new');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('ZZ76 NEW is already in the register')).toBeVisible();
  await screenshot(page, 'vehicles-plate-taken');
  await page.getByRole('button', { name: 'Same car: join the records' }).tap();
  await expect(page.getByText('Plates fitted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Change plate' })).toBeVisible();
  await screenshot(page, 'vehicles-phone');
  await expect(phone.getByText('ZZ76 NEW').filter({ visible: true })).toBeVisible();
  await expect(phone.getByText('Plates fitted')).toBeVisible();
});

test.describe('with the demo’s history', () => {
  test.use({ serverOptions: { seed: 'full' } });

  test('a controller attaches a document to a past job, and the technician opens it from History', async ({
    device,
    api,
  }) => {
    const desk = await device({ as: 'controller', at: '/app/admin/vehicles', size: 'desk' });
    await desk.getByLabel('Registration').fill('ab12 cde');
    const oldest = (page) =>
      page.getByRole('group', { name: /^Visit on/ }).filter({ hasText: 'battery replaced' });
    const chooser = desk.waitForEvent('filechooser');
    await oldest(desk).getByRole('button', { name: 'Attach a document' }).click();
    await (
      await chooser
    ).setFiles({
      name: 'Battery warranty.pdf',
      mimeType: 'application/pdf',
      buffer: await samplePdf(['Warranty']),
    });
    await expect(oldest(desk).getByText('Battery warranty.pdf')).toBeVisible();
    await screenshot(desk, 'vehicles-desk');

    const page = await device({
      as: 'tech',
      at: `/app/jobs/${(await (await api('tech')).job('1042')).id}?tab=history`,
    });
    await expect(page.getByText('Recommended · 4.5 mm')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'history');
    await page.getByText('Front discs lipped').scrollIntoViewIfNeeded();
    await screenshot(page, 'history-visits');

    await oldest(page).getByText('Battery warranty.pdf').tap();
    await expect(page.getByRole('heading', { name: 'Battery warranty.pdf' })).toBeVisible();
  });
});
