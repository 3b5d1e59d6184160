import { BATTERY, PADS, urgentCheck } from '../server/features/reports/testing/sent-report';
import { test as base, expect } from './support';
import { startWebKit } from './support/webkit';

const test = base.extend({
  async webKit({}, use) {
    const webKit = await startWebKit();
    await use(webKit);
    await webKit.close();
  },
});

test('in WebKit, the customer chooses, asks, follows an update and confirms', async ({ api, webKit }) => {
  const job = await urgentCheck(await api('tech'));
  const customer = await job.send();
  await webKit.open(customer.link);
  await webKit.type('//input[@name="name"]', 'Sam Example');
  await webKit.click(`//button[@aria-label="Approve ${PADS}"]`);
  await webKit.click(`//button[@aria-label="Decline ${BATTERY}"]`);
  await webKit.click(`//*[@aria-label="${BATTERY}, declined"]//button[.="In a week"]`);
  await webKit.click('//summary[.="Ask about this"]');
  await webKit.type('//textarea[@name="text"]', 'Is it in stock?');
  await webKit.click('//button[.="Send question"]');
  await expect
    .poll(customer.read)
    .toMatchObject({ total: '189.00', questions: [{ text: 'Is it in stock?' }] });

  // Only the script can show this, so it also proves that the script runs.
  await job.edit(PADS, { note: 'Now down to the metal.' });
  await job.send();
  await webKit.find('//p[.="Now down to the metal."]');
  await webKit.click('//button[.="Dismiss"]');
  await webKit.click('//button[.="Confirm and agree to pay £189.00"][not(@disabled)]');
  await webKit.find('//h1[.="Thank you, Sam"]');
  expect(await job.report()).toMatchObject({
    confirmedName: 'Sam Example',
    findings: [{ decision: 'declined' }, { decision: 'approved' }, { remindOn: '2027-02-10' }],
  });
});
