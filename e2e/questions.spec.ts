import { tap } from '../server/features/clock/testing/tap';
import { PADS, quotedCheck } from '../server/features/reports/testing/sent-report';
import {
  button,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  press,
  screenshot,
  test,
  text,
} from './support';

test('the desk texts a link, answers a question on the open page, and logs the call that was asked for', async ({
  api,
  device,
}) => {
  const tech = await api('tech');
  const job = await quotedCheck(tech, '1043');
  await tap(tech, job, 'on');
  const { link } = await job.send();
  await tap(tech, job, 'pause', { reason: 'awaiting_authority' });

  const desk = await device({
    as: 'controller',
    size: 'desk',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(text(desk, 'Technician stopped')).toBeVisible();
  await press(desk, 'Text the link: LK68 XYZ');
  await press(desk, 'Copy the message');
  await expect(text(desk, 'Message copied')).toBeVisible();
  expect(await desk.evaluate('navigator.clipboard.readText()')).toContain(link);
  await screenshot(desk, 'ask-text');
  await press(desk, 'I have sent it');
  await expect(text(desk, 'Not opened')).toBeVisible();

  const jo = await device({ at: link });
  await expect(text(jo, /in the workshop.*answer by \d\d:\d\d/)).toBeVisible();
  await press(jo, `Approve ${PADS}`);
  await expect(text(jo, 'with VAT · adds about 48 min')).toBeVisible();
  await screenshot(jo, 'ask-top');
  await expect(text(desk, '£189.00 ticked, not confirmed')).toBeVisible();
  await jo.getByLabel('Your full name').fill('Jo Example');

  const pads = jo.locator(`#item-${job.padsId}`);
  await pads.getByText('Ask about this').tap();
  await pads.getByLabel('Your question').fill('Can they wait until the MOT?');
  await goOffline(jo);
  await press(pads, 'Send question');
  await expect(text(jo, 'Check your signal and try again')).toBeVisible();
  await screenshot(jo, 'ask-no-signal');
  await goOnline(jo);
  await press(pads, 'Send question');
  await expect(text(jo, 'Our reply will appear here')).toBeVisible();

  await expect(text(desk, '“Can they wait until the MOT?”')).toBeVisible();
  await screenshot(desk, 'ask-board');
  await press(desk, 'Reply: LK68 XYZ');
  await desk.getByLabel('Your reply').fill('No, they would fail it.');
  await screenshot(desk, 'ask-reply');
  await expectAccessible(desk);
  await press(desk, 'Send reply');
  await expect(text(desk, 'It cannot be e-mailed')).toBeVisible();
  await expect(text(jo, 'Demo Motors has replied to your question.')).toBeInViewport();
  await press(jo, 'Show me');
  await expect(pads.getByText('No, they would fail it.')).toBeInViewport();

  await text(jo, 'Ask us to call you').tap();
  await jo.getByLabel('Your phone number').fill('07700 900777');
  await jo.getByLabel('Message').fill('At work until two');
  await press(jo, 'Request a call');
  await expect(text(jo, 'will ring 07700 900777')).toBeVisible();
  await expect(button(jo, 'Show me')).toBeHidden();
  await screenshot(jo, 'ask-page', { fullPage: true });

  await expect(text(desk, '“At work until two”')).toBeVisible();
  await press(desk, 'Log a call: LK68 XYZ');
  await expect(button(desk, 'Ring 07700900777')).toBeVisible();
  await screenshot(desk, 'ask-call');
  await desk.getByLabel('Note').fill('Will confirm online');
  await press(desk, 'Spoke to them');
  await expect(text(desk, /Rung .* Spoke to them · Will confirm online/)).toBeVisible();
  await expect(text(jo, 'We will call you')).toBeHidden();

  const phone = await device({ as: 'tech', at: `/app/jobs/${job.id}/send`, dark: true });
  await expect(phone.getByRole('group', { name: 'Questions and calls' })).toContainText('they would fail it');
  await screenshot(phone, 'ask-technician');
  await press(jo, 'Confirm and agree to pay £189.00');
  await expect(text(jo, 'Confirmed by Jo Example')).toBeVisible();
  await expect(button(desk, 'Log a call: LK68 XYZ')).toBeHidden();
});

test('a question can be asked without JavaScript, and its forms suit a small dark screen', async ({
  api,
  device,
}) => {
  const customer = await (await quotedCheck(await api('tech'))).send();
  const plain = await device({ at: customer.link, javaScript: false });
  await text(plain, 'Ask us a question').tap();
  await plain.locator('#questions').getByLabel('Your question').fill('Is there a courtesy car?');
  await press(plain, 'Send question');
  await expect(text(plain, 'Our reply will appear here')).toBeInViewport();

  const small = await device({ at: customer.link, size: { width: 320, height: 568 }, dark: true });
  for (const invitation of ['Ask us to call you', 'Ask about this']) await text(small, invitation).tap();
  await screenshot(small, 'ask-320', { fullPage: true });
  await expectAccessible(small);
});

test('a controller changes the working hours, and the customer’s time to answer by follows', async ({
  api,
  device,
}) => {
  const customer = await (await quotedCheck(await api('tech'))).send();
  const answerBy = async () => Date.parse((await customer.read()).timing.answerBy);
  const before = await answerBy();
  const phone = await device({ as: 'controller', at: '/app/admin/dealership' });
  await phone.getByLabel('Wednesday closes').fill('5');
  await press(phone, 'Save');
  await expect(text(phone, 'Enter a time after opening')).toBeVisible();
  await screenshot(phone, 'ask-hours');
  await phone.getByLabel('Wednesday closes').fill('1700');
  await press(phone, 'Save');
  await expect.poll(answerBy).toBe(before - 3_600_000);
});
