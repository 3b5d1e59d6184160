import { customerAt } from '../server/features/reports/testing/sent-report';
import { inspect } from '../server/features/vhc/testing/inspect';
import { button, expect, expectAccessible, screenshot, test } from './support';
import { card, setStatus, vhcTab } from './support/vhc';

const PADS = 'Front brake pads';

test('a controller prices, sends back, rewords, reviews and sends a health check', async ({
  api,
  device,
}) => {
  await (await api('controller')).call('changeDealership', { body: { requireReview: true } });
  const job = await inspect(await api('tech'), '1042');
  await job.edit(PADS, { status: 'urgent', note: 'caliper sticking' });
  await job.restOk();
  const [tech, desk] = await Promise.all([
    device({ as: 'tech', at: vhcTab(job) }),
    device({ as: 'controller', at: '/app/review', size: 'desk' }),
  ]);
  await expect(desk.getByText('Nothing to review')).toBeVisible();

  await button(tech, 'Add work').tap();
  await tech.getByRole('searchbox').fill('Front caliper');
  await button(tech, 'Ask for a price').tap();
  await screenshot(tech, 'ask-price');
  await button(tech, 'Send the request').tap();
  await button(tech, 'Hand to review').tap();
  await expect(button(tech, 'Waiting for review')).toBeDisabled();
  await screenshot(tech, 'waiting');

  await expect(desk.getByRole('button', { name: 'Price for “Front caliper”' })).toBeVisible();
  await screenshot(desk, 'queue');
  await expectAccessible(desk);
  await desk.getByRole('button', { name: 'Price for “Front caliper”' }).click();
  await expect(button(desk, 'Add a price')).toBeVisible();
  await screenshot(desk, 'review');
  await button(desk, 'Add a price').click();
  await button(desk, 'Use the request’s wording').click();
  await desk.getByLabel('Price with VAT').fill('£1,245.50');
  await desk.getByLabel('Labour time').fill('60');
  await screenshot(desk, 'one-off');
  await button(desk, 'Add line').click();
  await expect(card(tech, PADS)).toContainText('£1,245.50');

  await button(desk, 'Send back').click();
  await desk.getByLabel('What needs another look').fill('Check the hose too');
  await button(desk, 'Send back with this note').click();
  await expect(tech.getByText('AB12 CDE was sent back: Check the hose too')).toBeVisible();
  await expect(tech.getByText('Check the hose too', { exact: true })).toBeVisible();
  await screenshot(tech, 'sent-back');
  await expect(tech.getByTestId('job-1042')).toContainText('Check sent back');
  await button(tech, 'Hand to review').tap();

  await expect(button(desk, 'Send back')).toBeVisible();
  await button(desk, 'The whole health check').click();
  await button(desk, 'Mark reviewed').click();
  await expect(button(tech, 'Send to customer')).toBeEnabled();
  await button(desk, 'Note: caliper sticking').click();
  await desk.getByLabel('Note for the customer').fill('One brake is sticking on.');
  await button(desk, 'Save').click();
  await expect(button(tech, 'Waiting for review')).toBeVisible();
  await button(desk, 'Mark reviewed').click();
  await button(desk, 'Send to customer').click();
  await desk.getByRole('button', { name: /^Send/ }).last().click();
  await expect(button(tech, 'Pass on the link')).toBeVisible();
  const { items } = await customerAt((await job.vhc()).report.link).read();
  expect(items).toMatchObject([{ note: 'One brake is sticking on.', priceTotal: '1245.50' }]);
  await screenshot(tech, 'sent');

  const decisions = [{ itemId: items[0].itemId, decision: 'approved' }];
  await customerAt((await job.vhc()).report.link).post('confirm', { name: 'Sam Lee', decisions });
  await expect(card(tech, PADS)).toContainText('Approved');
  await expect(button(tech, 'Remove Front caliper')).toBeHidden();
  await setStatus(tech, PADS, 'OK');
  await expect(tech.getByText('Ask a controller to cancel that first')).toBeVisible();
  await screenshot(tech, 'approved');
});
