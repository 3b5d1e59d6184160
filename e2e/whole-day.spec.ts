import { DAY, HOUR, MINUTE } from '@workshop/core/time/calendar';
import { fixture } from '../server/features/imports/testing/send-file';
import { PADS, quotedCheck, TYRE } from '../server/features/reports/testing/sent-report';
import { activate, expect, goOffline, goOnline, screenshot, test } from './support';
import { markRestOk } from './support/vhc';

const shown = (locator) => locator.filter({ visible: true });
const button = (scope, name) => shown(scope.getByRole('button', { name, exact: true }));
const press = (scope, name) => activate(button(scope, name));
const text = (scope, words) => shown(scope.getByText(words)).first();
const openTab = (page, name) => activate(shown(page.getByRole('tab', { name })));
const job = (page, number) => shown(page.getByTestId(`job-${number}`));
const finding = (page, name) => page.getByRole('group', { name, exact: true });
const sheet = (page) => page.getByRole('dialog').last();

/** Two taps on one spot, with time between them for the first to change the screen. */
async function doubleTap(page, name) {
  await button(page, name).tap({ trial: true });
  // Near the top edge, where a button that moves down leaves something else under the thumb.
  const { x, y, width } = await button(page, name).boundingBox();
  await page.touchscreen.tap(x + width / 2, y + 4);
  await page.evaluate('new Promise(requestAnimationFrame)');
  await page.touchscreen.tap(x + width / 2, y + 4);
}

async function confirmOnline(customer, choices, label) {
  for (const choice of choices) await press(customer, choice);
  await customer.getByLabel('Your full name').fill('Sam Carter');
  await press(customer, label);
  await expect(text(customer, 'Confirmed by Sam Carter')).toBeVisible();
}

// Like every browser test, it fails if any device sends a request to another origin.
test('a whole day, for a technician, a controller, a parts advisor and four customers', async ({
  api,
  clock,
  device,
}) => {
  test.slow();
  const [phone, desk, counter] = await Promise.all([
    device({ as: 'tech' }),
    device({ as: 'controller', size: 'desk' }),
    device({ as: 'parts', size: 'desk' }),
  ]);
  const tech = await api('tech');

  await test.step('the controller imports the planner, and the technician has five jobs', async () => {
    await press(desk, /^Import jobs/);
    const chooser = desk.waitForEvent('filechooser');
    await press(desk, 'Choose jobs file');
    const file = { name: 'planner.csv', mimeType: 'text/csv', buffer: fixture('planner-dms.csv') };
    await (await chooser).setFiles(file);
    await press(desk, 'Import 3 jobs');
    await press(desk, 'Done');
    await press(desk, 'Back');
    await expect(phone.getByTestId(/^job-/)).toContainText(['1042', '1043', '1044', '5101', '5102']);
  });

  await test.step('the first car is inspected, quoted and sent from a Wi-Fi dead spot', async () => {
    await doubleTap(phone, 'Clock on to job 5101');
    await text(phone, 'Job 5101').tap();
    await openTab(phone, 'VHC');
    await finding(phone, TYRE).waitFor();
    await goOffline(phone);
    await phone.getByLabel(`${TYRE}, inner, mm`).fill('2,5');
    await phone.keyboard.press('Tab');
    await press(finding(phone, TYRE), 'Add work');
    await press(sheet(phone), /^Mid-range tyre/);
    await finding(phone, PADS).getByRole('radio', { name: 'Urgent' }).tap();
    await press(finding(phone, PADS), 'Add work');
    await press(sheet(phone), /^Front brake pads, fitted/);
    const { items } = await tech.call('getVhc', { params: { id: (await tech.job('5101')).id } });
    await markRestOk(phone, [...new Set(items.map((item) => item.group))]);
    await expect(text(phone, 'Offline – will sync')).toBeVisible();

    await doubleTap(phone, 'Send to customer');
    await expect(text(phone, 'Sam, 2 things need your decision')).toBeVisible();
    await press(phone, 'Send now');
    await expect(button(phone, 'Cancel sending')).toBeVisible();
    await press(phone, 'Back');
    await expect(button(phone, 'Waiting to send')).toBeVisible();
    await clock.advance(20 * MINUTE);
    await press(phone, 'Pause');
    await press(phone, 'Awaiting authority');
    await expect(button(phone, 'Clock on')).toBeVisible();
  });

  const sam = await test.step('back in range it all arrives, and the link is passed on', async () => {
    await clock.advance(5 * MINUTE);
    await goOnline(phone);
    await expect(job(desk, '5101')).toHaveAccessibleName(/Awaiting authority.*Link not passed on/);
    await screenshot(phone, 'day-link-ready');
    await press(phone, 'Pass on the link');
    await press(phone, 'More ways to pass the link on');
    await press(phone, 'QR code');
    const link = await text(phone, /\/v\/[\w-]{32}$/).innerText();
    const customer = await device({ at: link });
    await customer.getByRole('heading', { level: 1 }).tap();
    await press(phone, 'Close');
    await phone.goBack();
    await expect(button(phone, 'Customer’s link')).toBeVisible();
    await phone.goBack();
    await press(phone, 'Clock on to job 1043');
    return customer;
  });

  await test.step('Sam approves the pads, and nobody is left waiting for authority', async () => {
    const secondThoughts = [`Approve ${PADS}`, `Approve ${TYRE}`, `Decline ${TYRE}`];
    await confirmOnline(sam, secondThoughts, 'Confirm and agree to pay £189.00');
    await job(desk, '5101').click();
    const opened = desk.getByRole('dialog', { name: 'Job 5101' });
    for (const view of [job(phone, '5101'), opened]) {
      await expect(view).toContainText(/1:5[3-8]:\d\d left.*£189.00 approved/);
    }
    await press(opened, 'Close');
    await expect(job(phone, '5101')).not.toContainText('Awaiting authority');
    await expect(job(desk, '5101')).not.toHaveAccessibleName(/Awaiting authority/);
    await screenshot(phone, 'day-approved');
  });

  await test.step('the controller gives the running job to someone else', async () => {
    await text(phone, 'Job 1043').tap();
    await expect(button(phone, 'Complete job')).toBeVisible();
    await job(desk, '1043').click();
    await press(desk, 'Change job');
    await press(desk, 'Technician: Dan Whitlock');
    await desk.getByRole('radio', { name: 'Priya Nair' }).click();
    await press(desk, 'Save');
    await expect(text(phone, 'Job 1043 was taken off your list')).toBeVisible();
    await press(phone, /^No, I stopped/);
    await expect(button(phone, 'Complete job')).toBeHidden();
    await openTab(phone, 'VHC');
    await expect(text(phone, 'This job is not on your list today')).toBeVisible();
    await press(desk.getByRole('dialog', { name: 'Job 1043' }), 'Close');
    await press(phone, 'Back');
  });

  await test.step('parts are asked for, prepared and issued, and the job is completed', async () => {
    await press(phone, 'Clock on to job 5101');
    await text(phone, 'Job 5101').tap();
    await openTab(phone, 'Parts');
    await press(phone, 'Note to parts');
    await sheet(phone).getByRole('textbox').fill('Pads for the Focus, please');
    await phone.goBack();
    await press(phone, 'Keep editing');
    await press(phone, 'Send note');

    await text(counter, 'Pads for the Focus, please').click();
    await press(counter, 'Add part');
    await counter.getByRole('searchbox').fill('front pad');
    await press(counter, /^Front brake pad set/);
    await press(counter, 'Prepared');
    await press(phone, /^Front brake pad set/);
    await press(phone, 'Issue');
    await expect(text(counter, 'Issued')).toBeVisible();
    await press(counter, 'Back');

    await openTab(phone, 'Checklist');
    for (const name of ['Drain oil', 'Torque wheel nuts', 'Front brake pads, fitted']) {
      await phone.getByRole('checkbox', { name }).tap();
    }
    await press(phone, 'Complete job');
    await press(phone, 'Clock off and complete');
    await press(desk, 'Dan Whitlock');
    await expect(desk.getByRole('dialog').getByTestId('job-5101')).toContainText('Complete');
    await press(desk, 'Close');
    await expect(text(counter, 'Job 5101')).toBeHidden();
  });

  await test.step('the next customer declines everything', async () => {
    const { link } = await (await quotedCheck(tech, '1042')).send();
    await sam.goto(link);
    await confirmOnline(sam, [`Decline ${PADS}`, `Decline ${TYRE}`], 'Confirm at no extra cost');
    await expect(job(phone, '1042')).toContainText('No extra work');
  });

  await test.step('Zoë’s check is reviewed, and she asks for a call and decides by phone', async () => {
    const check = await quotedCheck(tech, '5102');
    await text(phone, 'Job 5102').tap();
    await openTab(phone, 'VHC');
    await press(phone, 'Hand to review');
    await expect(shown(desk.getByRole('tab', { name: 'Review, 1 waiting' }))).toBeVisible();
    await openTab(desk, 'Admin');
    await press(desk, 'Open the queue');
    await text(desk, /Job 5102 · Dan/).click();
    await press(desk, 'Mark reviewed and send');
    await expect(button(desk, 'More ways to pass the link on')).toBeVisible();

    const zoe = await device({ at: (await check.report()).link });
    await text(zoe, 'Ask us to call you').tap();
    await zoe.getByLabel('Your phone number').fill('07700 900321');
    await press(zoe, 'Request a call');
    await expect(text(desk, 'Zoë wants a call')).toBeVisible();
    await press(desk, 'Record a decision');
    for (const name of [PADS, TYRE])
      await desk.getByRole('radiogroup', { name }).getByRole('radio', { name: 'Approved' }).click();
    await desk.getByLabel('Who decided').fill('Zoë Nowak');
    await press(desk, 'Record £307.50 approved');
    await expect(text(phone, 'Confirmed by Zoë Nowak')).toBeVisible();
    await press(phone, 'Back');
    await expect(phone.getByRole('group', { name: 'Approved today: £497' })).toBeVisible();
    await desk.goto('/app/workshop');
  });

  await test.step('Alex never answers, and next morning that car is still in everyone’s view', async () => {
    await press(phone, 'Clock on to job 1044');
    const check = await quotedCheck(tech, '1044');
    await check.send();
    await tech.call('noteHandOver', { params: check.params, body: { way: 'text' } });
    await press(phone, 'Pause job 1044');
    await press(phone, 'Awaiting authority');
    await expect(job(desk, '1044')).toHaveAccessibleName(/Awaiting authority/);

    await clock.advance(DAY - HOUR);
    await Promise.all([phone.reload(), desk.reload()]);
    await expect(phone.getByTestId(/^job-/)).toHaveText([
      /Job 1044.*Awaiting authority.*Link not opened.*Carried over/,
    ]);
    await expect(text(desk, /Alex · waiting 2[23] h/)).toBeVisible();
    await screenshot(desk, 'day-next-morning');
    await press(desk, /^Follow-ups/);
    // The Focus was in twice, and its tyre is followed up once.
    await expect(shown(desk.getByText(/^Declined · offered 3 Feb/))).toHaveCount(2);
  });
});
