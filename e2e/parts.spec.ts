import { tap } from '../server/features/clock/testing/tap';
import { button, expect, expectAccessible, goOffline, goOnline, screenshot, test } from './support';
import { photographBarcode } from './support/barcode';

const OIL_FILTER = '036000291452';
const onHand = async (tech, barcode) => (await tech.call('findStockItem', { query: { barcode } })).onHand;

async function openScanner(phone) {
  await button(phone, 'Issue part').tap();
  await button(phone, 'Scan a barcode').tap();
}

test('Acceptance 9: a scanned part is listed as issued, and stock falls by one', async ({
  api,
  device,
}, testInfo) => {
  const tech = await api('tech');
  const job = await tech.job('1042');
  const body = { id: crypto.randomUUID(), partNumber: 'OF-1001', qty: 2 };
  await (await api('controller')).call('addPart', { params: { id: job.id }, body });
  const camera = await photographBarcode(testInfo.outputPath('label.mjpeg'), OIL_FILTER, 'UPCA');
  const phone = await device({ as: 'tech', at: `/app/jobs/${job.id}?tab=parts`, camera });
  await openScanner(phone);

  const quantity = phone
    .getByRole('dialog', { name: 'Oil filter' })
    .getByRole('textbox', { name: 'Quantity' });
  await expect(quantity).toHaveValue('2');
  await screenshot(phone, 'scan');
  for (const [typed, error] of [
    ['0', 'Enter more than 0'],
    ['some', 'Enter a number, such as 1 or 4.3'],
    ['-1', 'Enter more than 0'],
  ]) {
    await quantity.fill(typed);
    await button(phone, 'Issue').tap();
    await expect(phone.getByText(error)).toBeVisible();
  }
  await quantity.fill('1');
  await button(phone, 'Issue').tap();

  await expect(phone.getByRole('tabpanel')).toContainText(/OF-1001 · Qty 1\W*Issued/);
  await expect(phone.getByRole('tabpanel')).toContainText(/OF-1001 · Qty 1\W*Prepared/);
  await expect.poll(() => onHand(tech, OIL_FILTER)).toBe(11);
});

test('a denied camera offers manual entry, and more than is on hand warns and tells parts', async ({
  api,
  device,
}) => {
  const tech = await api('tech');
  const phone = await device({
    as: 'tech',
    at: `/app/jobs/${(await tech.job('1042')).id}?tab=parts`,
    permissions: [],
  });
  await openScanner(phone);
  await expect(phone.getByText('Scanning needs the camera.')).toBeVisible();
  const code = phone.getByRole('textbox', { name: 'Barcode or part number' });
  await code.fill('5012345678900');
  await button(phone, 'Find part').tap();
  await expect(phone.getByText('Part not found')).toBeVisible();
  await screenshot(phone, 'scan-denied');
  await code.fill('bt 096');
  await button(phone, 'Find part').tap();
  await phone.getByRole('textbox', { name: 'Quantity' }).fill('2');
  await expect(phone.getByText('Only 1 on hand.')).toBeVisible();
  await button(phone, 'Issue anyway').tap();
  await expect(phone.getByText('with 1 on hand. Please check the stock.')).toBeVisible();

  await button(phone, 'Issue part').tap();
  await phone.getByRole('searchbox', { name: 'Search stock' }).fill('oil 5w30');
  await phone.getByRole('button', { name: /Engine oil 5W-30/ }).tap();
  await phone.getByRole('textbox', { name: 'Quantity' }).fill('4,3');
  await button(phone, 'Issue').tap();
  await expect.poll(() => onHand(tech, 'OIL-5W30')).toBe(175.7);
});

test('a note written offline reaches the Parts Inbox, and the technician hears when the part is ready', async ({
  api,
  device,
  clock,
}) => {
  const tech = await api('tech');
  const job = await tech.job('1043');
  await tap(tech, job, 'on');
  await clock.advance(60_000);
  await tap(tech, job, 'pause', { reason: 'awaiting_parts' });
  const desk = await device({ as: 'parts', size: 'desk' });
  const phone = await device({ as: 'tech' });
  await phone.getByTestId('job-1043').getByText('Volkswagen Golf').tap();
  await phone.getByRole('tab', { name: 'Parts' }).tap();
  await expect(phone.getByText('No parts are listed')).toBeVisible();

  await goOffline(phone);
  await button(phone, 'Note to parts').tap();
  await phone.getByRole('textbox', { name: 'Note' }).fill('Front discs are warped. Have we a pair?');
  await button(phone, 'Send note').tap();
  await expect(phone.getByText('Waiting to send')).toBeVisible();
  await button(phone, 'Back').tap();
  await goOnline(phone);

  const card = desk.getByRole('button', { name: /Job 1043/ });
  await expect(card).toContainText(/Have we a pair\?.*Technician waiting.*1 unread/);
  await screenshot(desk, 'parts-inbox');
  await expectAccessible(desk);
  // Notes that cannot be fetched must not pass for no notes.
  const error = { code: 'server_error', message: 'Try again.' };
  await desk.route('**/parts-notes?*', async (route) =>
    route.fulfill({ response: await route.fetch(), status: 500, json: { error } }),
  );
  await card.click();
  await expect(desk.getByText('The notes could not be loaded')).toBeVisible();
  await desk.unrouteAll({ behavior: 'wait' });
  await button(desk, 'Add part').click();
  await desk.getByRole('searchbox', { name: 'Search stock' }).fill('disc');
  await desk.getByRole('button', { name: /Front brake disc/ }).click();
  await desk.getByRole('textbox', { name: 'Quantity' }).fill('2');
  await button(desk, 'Prepared').click();

  await expect(phone.getByText('Parts, job 1043: Prepared: 2 × Front brake disc, vented')).toBeVisible();
  await expect(phone.getByTestId('job-1043')).toContainText('News from parts');
  await button(phone, 'Open').tap();
  await expect(phone.getByText('New', { exact: true })).toBeVisible();
  await expect(desk.getByText('Read', { exact: true })).toBeVisible();
  await screenshot(phone, 'parts-tab');
  await screenshot(desk, 'parts-thread');
  await expectAccessible(phone);

  await button(desk, 'Add part').click();
  await desk.getByRole('searchbox', { name: 'Search stock' }).fill('oil filter');
  await button(desk, /^Oil filter/).click();
  await button(desk, 'Not in stock').click();
  await expect(button(phone, /^Oil filter/)).toContainText('Not in stock');
  await button(desk, /^Front brake disc/).click();
  await button(desk, 'Mark not in stock').click();
  await expect(button(phone, /^Front brake disc/)).toContainText('Not in stock');
  await button(desk, 'Documents and history').click();
  await expect(desk.getByRole('tabpanel', { name: 'Documents' })).toBeVisible();
});

test('a scan finds the prepared row, a second scan is asked about, and the wrong part goes back', async ({
  api,
  device,
}, testInfo) => {
  const [tech, parts] = [await api('tech'), await api('parts')];
  const params = { id: (await tech.job('1042')).id };
  const add = (qty, status) =>
    parts.call('addPart', { params, body: { id: crypto.randomUUID(), partNumber: 'AF-3120', qty, status } });
  const missing = await add(2, 'not_in_stock');
  await add(1, 'prepared');
  const camera = await photographBarcode(testInfo.outputPath('label.mjpeg'), missing.barcode, 'EAN13');
  const phone = await device({ as: 'tech', at: `/app/jobs/${params.id}?tab=parts`, camera });
  await openScanner(phone);
  await expect(phone.getByRole('textbox', { name: 'Quantity' })).toHaveValue('1');
  await button(phone, 'Issue').tap();
  await expect.poll(() => onHand(tech, 'AF-3120')).toBe(6);

  await parts.call('removePart', { params: missing });
  await expect(phone.getByText('Taken off this job: 2 × Air filter')).toBeVisible();
  await openScanner(phone);
  await button(phone, 'Issue').tap();
  await expect(phone.getByText('This job has already been issued 1 of this part.')).toBeVisible();
  await screenshot(phone, 'issue-again');
  await button(phone, 'Yes, issue').tap();
  await expect.poll(() => onHand(tech, 'AF-3120')).toBe(5);

  await goOffline(phone);
  await button(phone, /^Air filter/)
    .first()
    .tap();
  await phone.getByRole('textbox', { name: 'Reason' }).fill('For the diesel');
  await screenshot(phone, 'return-sheet');
  await button(phone, 'Ask for a return').tap();
  await expect(phone.getByText('To confirm')).toBeVisible();
  await goOnline(phone);
  await tech.call('addPartsNote', { body: { id: crypto.randomUUID(), jobId: params.id, text: 'Sorry' } });

  const desk = await device({ as: 'parts', size: 'desk' });
  const card = desk.getByRole('button', { name: /Job 1042/ });
  await expect(card).toContainText('1 return');
  await card.click();
  await screenshot(desk, 'return-to-confirm');
  await button(desk, /To confirm/).click();
  await button(desk, 'Confirm return').click();
  await expect(phone.getByText('Returned', { exact: true })).toBeVisible();
  expect(await onHand(tech, 'AF-3120')).toBe(6);
  await screenshot(phone, 'returned');
  await expectAccessible(desk);
  await button(desk, 'Back').click();
  await expect(card).toContainText('1 to answer');
  await card.click();
  await button(desk, 'Mark done').click();
  await button(desk, 'Back').click();
  await expect(desk.getByText('No notes to read and no parts to prepare.')).toBeVisible();
});
