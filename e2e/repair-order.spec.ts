import { fixture } from '../server/features/imports/testing/send-file';
import { PADS } from '../server/features/reports/testing/sent-report';
import { chooseFiles, csvFile, expect, screenshot, test } from './support';
import { markRestOk } from './support/vhc';

const shown = (locator) => locator.filter({ visible: true });
const press = (scope, name) => shown(scope.getByRole('button', { name, exact: true })).tap();
const card = (page, number) => shown(page.getByTestId(`job-${number}`));

test('a repair order of three lines goes from the DMS’s file to the customer’s confirmation and the feed', async ({
  api,
  device,
  server,
}) => {
  const [controller, dan, priya] = await Promise.all([
    device({ as: 'controller', at: '/app/admin/imports' }),
    device({ as: 'tech' }),
    device({ as: 'tech2', dark: true }),
  ]);

  await test.step('the controller imports the file, which is dated the test server’s today', async () => {
    await chooseFiles(
      controller,
      'Choose jobs file',
      csvFile('repair-orders.csv', fixture('repair-orders.csv')),
    );
    await expect(controller.getByText(/^Row 7, Due Out: "ASAP"/)).toBeVisible();
    await screenshot(controller, 'repair-order-preview');
    await press(controller, 'Import 4 jobs');
    await expect(controller.getByRole('heading', { name: 'Imported' })).toBeVisible();
  });

  await test.step('both technicians have the whole job', async () => {
    for (const phone of [dan, priya]) {
      await expect(card(phone, '8801')).toContainText('3:00:00');
      await card(phone, '8801').scrollIntoViewIfNeeded();
      await screenshot(phone, phone === dan ? 'repair-order-list' : 'repair-order-list-dark');
      await card(phone, '8801').getByText('Job 8801').tap();
      await expect(shown(phone.getByRole('list', { name: 'Lines' })).getByRole('listitem')).toHaveText([
        /Major service/,
        /Recall 24S17.*Warranty/,
        /MOT/,
      ]);
    }
    await screenshot(dan, 'repair-order-lines');
  });

  const link = await test.step('Dan clocks on, inspects, quotes and sends', async () => {
    await press(dan, 'Clock on');
    await expect(shown(dan.getByRole('button', { name: 'Pause', exact: true }))).toBeVisible();
    await shown(dan.getByRole('tab', { name: 'VHC' })).tap();
    const pads = dan.getByRole('group', { name: PADS, exact: true });
    await pads.getByRole('radio', { name: 'Urgent' }).tap();
    await press(pads, 'Add work');
    await press(dan.getByRole('dialog'), /^Front brake pads, fitted/);
    await markRestOk(dan);
    await press(dan, 'Send to customer');
    await press(dan, 'Send now');
    await press(dan, 'More ways to pass the link on');
    await press(dan, 'QR code');
    return shown(dan.getByText(/\/v\/[\w-]{32}$/)).innerText();
  });

  await test.step('Jo approves the pads, and the job gains their time', async () => {
    const jo = await device({ at: link });
    await expect(jo.getByText(/^Jo, /).first()).toBeVisible();
    await press(jo, `Approve ${PADS}`);
    await jo.getByLabel('Your full name').fill('Jo Example');
    await press(jo, 'Confirm and agree to pay £189.00');
    await expect(jo.getByText('Confirmed by Jo Example')).toBeVisible();
    await expect(shown(priya.getByText(/^3:4[78]:\d\d$/)).first()).toBeVisible();
    await screenshot(priya, 'repair-order-approved');
  });

  await test.step('the feed names the lines', async () => {
    const { key } = await (await api('controller')).call('addPlannerKey', { body: { name: 'DMS' } });
    const feed = await fetch(`${server.url}/planner/feed`, { headers: { authorization: `Bearer ${key}` } });
    const entries = (await feed.json()).entries.filter(({ plannerRef }) => plannerRef === '8801');
    const lines = [
      { code: 'A', description: 'Major service', minutes: 108, payType: 'customer' },
      { code: 'B', description: 'Recall 24S17: battery cable', minutes: 30, payType: 'warranty' },
      { code: 'C', description: 'MOT', minutes: 42, payType: 'customer' },
    ];
    expect(entries).toMatchObject([
      { kind: 'clocking', lines },
      { kind: 'approved_work', lines, data: { priceTotal: '189.00' } },
    ]);
  });
});
