import { inspect } from '../server/features/vhc/testing/inspect';
import { button, expect, goOffline, goOnline, press, screenshot, test } from './support';
import { addWork, card, markRestOk, setStatus } from './support/vhc';
import { account, openDealership } from './support/week/dealership';
import { jobCard, openJob, openTab, routines, text } from './support/week/routines';
import { JULY, JUNE, salesOf, timeOf, WEEK } from './support/week/totals';

const PADS = 'Front brake pads';
const NEW_PADS = 'Front brake pads, fitted';
const TYRES = ['Nearside front tyre', 'Offside front tyre'];

test.use({ serverOptions: { seed: 'none', time: Date.parse('2027-06-28T06:30:00+01:00') } });

async function quotePads(phone) {
  await setStatus(phone, PADS, 'Urgent');
  await addWork(phone, PADS, NEW_PADS);
  await markRestOk(phone);
}

async function tickApproved(phone, count) {
  await openTab(phone, 'Checklist');
  const items = phone.getByRole('checkbox', { name: /^(Mid-range tyre|Front brake pads)/ });
  await expect(items).toHaveCount(count);
  for (const item of await items.all()) await item.tap();
}

test('a new dealership works five days across a month end, and the totals worked by hand hold', async ({
  server,
  clock,
  device,
}) => {
  test.setTimeout(900_000);
  const { office, bays } = await openDealership(server);
  const desk = await device({
    as: account('ann'),
    size: 'desk',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const tom = await device({ as: account('t1') });
  const jo = await device({ as: account('t2'), dark: true });
  const phones = [tom, jo];
  const { reach, tapAt, clockAt, completeAt, workDay } = routines({
    server,
    office,
    clock,
    desk,
    phones,
    bays,
  });

  const linkOf = async (number) => (await (await inspect(office, number)).vhc()).report.link;
  async function textLink(plate) {
    await press(desk, `Text the link: ${plate}`);
    await press(desk, 'Copy the message');
    await press(desk, 'I have sent it');
    await expect(button(desk, `Log a call: ${plate}`)).toBeVisible();
  }
  async function expectTotals({ query, ...byHand }) {
    const { total, technicians } = await office.call('getFigures', { query });
    const of = (who) => timeOf(technicians.find(({ name }) => name === who));
    expect(technicians).toHaveLength(12);
    expect
      .soft({ tom: of('Tom Reed'), jo: of('Jo Park'), workshop: timeOf(total), sales: salesOf(total) })
      .toEqual(byHand);
  }

  await test.step('Monday: tyres, a discount, a question and lunch', () =>
    workDay('2027-06-28', ['7001', '7002'], async () => {
      await clockAt('07:50', jo, 'Clock on to job 7002');
      await expect(card(jo, 'Your day')).toContainText(/In since 07:(49|50)/);
      await clockAt('08:00', tom, 'Clock on to job 7001');
      await openJob(tom, '7001');
      await openTab(tom, 'VHC');
      for (const tyre of TYRES) await setStatus(tom, tyre, 'Urgent');
      await press(card(tom, TYRES[0]), 'Quote tyres');
      await tom.getByLabel('Front size').fill('2055516');
      await press(tom, 'Save');
      await press(tom, 'Offer 2 tyres, from £178.00');
      await quotePads(tom);
      await press(tom, 'Hand to review');
      await press(tom, 'Pause');
      await clockAt('09:30', tom, 'Awaiting authority');

      await openTab(desk, 'Review, 1 waiting');
      await text(desk, /Job 7001 · Tom/).click();
      await press(desk, `Discount, ${NEW_PADS}`);
      await desk.getByLabel('Percentage off').fill('10');
      await desk.getByLabel('Reason').fill('First visit');
      await press(desk, 'Give the discount');
      await expect(text(desk, '£348.10')).toBeVisible();
      await screenshot(desk, 'week-review');
      await press(desk, 'Mark reviewed and send');
      await expect(button(desk, 'More ways to pass the link on')).toBeVisible();
      await desk.goto('/app/workshop');
      await textLink('KP19 RTA');

      const sam = await device({ at: await linkOf('7001') });
      await text(sam, 'Ask us a question').tap();
      await sam.locator('#questions').getByLabel('Your question').fill('Can the tyres wait?');
      await press(sam, 'Send question');
      await press(desk, 'Reply: KP19 RTA');
      await desk.getByLabel('Your reply').fill('No, both are below the limit.');
      await press(desk, 'Send reply');
      await expect(text(sam, 'No, both are below the limit.')).toBeVisible();
      await sam.getByRole('radio', { name: 'Mid-range' }).first().tap();
      await press(sam, `Approve ${PADS}`);
      await expect(sam.getByRole('region', { name: 'Urgent work' })).toContainText(
        /£170.10[^]*separately below: Nearside front tyre, Offside front tyre/,
      );
      await sam.getByLabel('Your full name').fill('Sam Carter');
      await screenshot(sam, 'week-customer', { fullPage: true });
      await press(sam, 'Confirm and agree to pay £407.10');
      await expect(text(tom, /approved £407.10, adding 84 min/)).toBeVisible();
      await sam.close();

      await clockAt('10:00', tom, 'Resume: the customer has answered');
      await openJob(jo, '7002');
      await completeAt('10:20', jo, '7002');
      await clockAt('11:50', jo, 'End day');
      await press(tom, 'Back');
      await press(tom, 'Other time');
      await clockAt('12:00', tom, 'Lunch');
      await expect(card(desk, 'Tom Reed')).toContainText('Lunch');
      await screenshot(desk, 'week-monday');
      await clockAt('12:30', tom, 'Clock on to job 7001');
      await openJob(tom, '7001');
      await tickApproved(tom, 3);
      await screenshot(tom, 'week-checklist');
      await completeAt('13:00', tom, '7001');
      await clockAt('16:00', tom, 'End day');
    }));

  await test.step('Tuesday: a shared job, and Jo forgets End day', () =>
    workDay('2027-06-29', ['7003'], async () => {
      for (const phone of phones)
        await expect(phone.getByTestId(/^job-/)).toHaveText([/Job 7003.*5:00:00 left/]);
      await clockAt('08:00', tom, 'Clock on to job 7003');
      await openJob(jo, '7003');
      await clockAt('09:00', jo, 'Clock on');
      await expect(jo.getByLabel('Your clock is on this line')).toContainText('Recall');
      await expect(jobCard(tom, '7003')).toContainText('Jo Park is clocked on');
      await screenshot(tom, 'week-shared');
      await clockAt('10:00', jo, 'Clock off');
      await press(jo, 'Back');
      await openJob(tom, '7003');
      await expect(text(tom, 'Jo Park is clocked on')).toBeHidden();
      await press(tom, 'Complete job');
      await tom.getByLabel('Complaint').fill('Recall letter');
      await tom.getByLabel('Cause').fill('Cable chafed');
      await tom.getByLabel('Correction').fill('Cable replaced');
      await press(tom, 'Save write-up');
      await expect(text(tom, 'Write-up needed')).toBeHidden();
      await completeAt('11:00', tom, '7003');
      await expect(jobCard(jo, '7003')).toContainText('Complete');
      await clockAt('16:00', tom, 'End day');
    }));

  await test.step('Wednesday: a dead spot, and two quotes with no answer by the month’s end', () =>
    workDay('2027-06-30', ['7004', '7005'], async () => {
      await openJob(jo, '7005');
      await openTab(jo, 'VHC');
      await card(jo, PADS).waitFor();
      await goOffline(jo);
      await tapAt('07:50', jo, 'Clock on');
      await quotePads(jo);
      await clockAt('08:00', tom, 'Clock on to job 7004');
      await openJob(tom, '7004');
      await openTab(tom, 'VHC');
      await quotePads(tom);
      for (const [phone, sign] of [
        [jo, 'Cancel sending'],
        [tom, 'More ways to pass the link on'],
      ]) {
        await press(phone, 'Send to customer');
        await press(phone, 'Send now');
        await expect(button(phone, sign)).toBeVisible();
        await press(phone, 'Back');
        await expect(button(phone, 'Pause')).toBeVisible();
        await press(phone, 'Back');
      }
      await press(jo, 'Pause job 7005');
      await tapAt('09:20', jo, 'Awaiting authority');
      await expect(button(jo, 'Clock on to job 7005')).toBeVisible();
      await press(jo, 'Other time');
      await tapAt('12:00', jo, 'Lunch');
      await tapAt('12:30', jo, 'Finish');
      await expect(button(jo, 'Finish')).toBeHidden();
      await screenshot(jo, 'week-dead-spot');
      await reach('13:00');
      await goOnline(jo);
      for (const plate of ['PX70 HDN', 'MV21 TRP']) await textLink(plate);
      await press(desk, 'Log a call: PX70 HDN');
      await press(desk, 'No answer');
      await expect(text(desk, /Rung .* No answer/)).toBeVisible();
      await screenshot(desk, 'week-wednesday');
      await clockAt('15:50', jo, 'End day');
      await press(tom, 'End day');
      await clockAt('16:00', tom, 'Clock off and end day');
      await expect(card(desk, 'Tom Reed')).toContainText('Day ended');
    }));

  await test.step('Thursday: both jobs carry over, and the file repeats one of them', () =>
    workDay('2027-07-01', ['7004'], async () => {
      await expect(jobCard(jo, '7005')).toContainText('Carried over');
      // Eight hours from 07:30, which is before opening, leave 2.5 until 18:00.
      await expect(card(desk, 'Aisha Bello')).toContainText(/2\.5 h$/);
      await screenshot(jo, 'week-carried-over');
      await screenshot(desk, 'week-thursday');
      const kim = await device({ at: await linkOf('7004') });
      await press(kim, `Approve ${PADS}`);
      await kim.getByLabel('Your full name').fill('Kim Ward');
      await screenshot(kim, 'week-next-morning', { fullPage: true });
      await press(kim, 'Confirm and agree to pay £189.00');
      await expect(jobCard(tom, '7004')).toContainText(/2:4[78]:\d\d left.*£189.00 approved/);
      await kim.close();
      await screenshot(tom, 'week-approved');

      await clockAt('07:50', jo, 'Clock on to job 7005');
      await clockAt('08:00', tom, 'Clock on to job 7004');
      await openJob(jo, '7005');
      await completeAt('08:20', jo, '7005');
      await expect(button(desk, 'Log a call: PX70 HDN')).toBeHidden();
      await openJob(tom, '7004');
      await tickApproved(tom, 1);
      await completeAt('11:00', tom, '7004');
      await clockAt('11:50', jo, 'End day');
      await clockAt('16:00', tom, 'End day');
      await press(desk, /^Follow-ups/);
      await expect(button(desk, /PX70 HDN/)).toContainText('£189.00');
      await screenshot(desk, 'week-follow-ups');
      const alex = await device({ at: await linkOf('7005') });
      await expect(text(alex, NEW_PADS)).toBeVisible();
      await expect(button(alex, `Approve ${PADS}`)).toBeHidden();
      await screenshot(alex, 'week-too-late', { fullPage: true });
      await alex.close();
    }));

  await test.step('June is closed, once Jo’s Tuesday has its end', async () => {
    await desk.goto('/app/figures');
    await desk.getByRole('radio', { name: 'Month' }).click();
    await press(desk, 'Earlier');
    await press(desk, /Jo Park.*1 day not ended/);
    await press(desk, /^Tue 29 Jun.*Not ended/);
    await press(desk, 'Correct end');
    await desk.getByRole('textbox', { name: 'End' }).fill('4pm');
    await desk.getByLabel('Reason').fill('Forgot End day');
    await press(desk, 'Save');
    await expect(text(desk, /End of day changed from .* to 16:00/)).toBeVisible();
    await expectTotals(JUNE);
  });

  await test.step('Friday: an overrun and a course', () =>
    workDay('2027-07-02', ['7006'], async () => {
      await press(jo, 'Other time');
      await clockAt('07:50', jo, 'Training');
      await clockAt('08:00', tom, 'Clock on to job 7006');
      await reach('09:45');
      await expect(card(desk, 'Tom Reed')).toContainText(/\+1\d:\d\d over/);
      await openJob(tom, '7006');
      await completeAt('10:00', tom, '7006');
      await clockAt('11:50', jo, 'End day');
      await clockAt('12:00', tom, 'End day');
    }));

  await test.step('the figures hold, and July’s work has not moved June’s', async () => {
    for (const period of [JUNE, JULY, WEEK]) await expectTotals(period);
    const days = await office.call('listTimesheets', { query: WEEK.query });
    expect(days.map(({ flags }) => flags)).toEqual(Array(12 * 5).fill([]));
    await desk.goto('/app/figures');
    await desk.getByRole('radio', { name: 'Week' }).click();
    const workshop = (name) =>
      desk
        .getByRole('table', { name })
        .getByRole('row', { name: /^Workshop/ })
        .getByRole('cell');
    // 3 checks on 56 jobs, 4 of 5 urgent findings sold, and 496.75 ÷ 56 cars.
    await expect(workshop('Jobs and sales')).toHaveText(['56', '5%', '80%', '–', '£8.87', '£18.90']);
    await expect(workshop('Time').nth(2)).toHaveText('426.20');
    await screenshot(desk, 'week-figures');
    await tom.goto('/app/figures');
    await tom.getByRole('radio', { name: 'Month' }).tap();
    await expect(card(tom, 'Hours')).toContainText('12.30 hSold');
    await screenshot(tom, 'week-own-figures');
  });
});
