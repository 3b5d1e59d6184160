import assert from 'node:assert/strict';
import { chromium } from '@playwright/test';
import { signIn } from '../../e2e/support/sign-in.ts';
import { quotedCheck } from '../../server/features/reports/testing/sent-report.ts';
import { launchOptions, PHONE } from './browser.ts';
import { signInOver } from './http-client.ts';

async function importJob(url: string) {
  const controller = await signInOver(url, 'controller');
  const { plannedDate } = await controller.job('1042');
  const answer = await fetch(`${url}/imports/jobs`, {
    method: 'POST',
    headers: { ...controller.headers, 'content-type': 'text/csv' },
    body:
      'plannerRef,plannedDate,technician,registration,make,model,description,jobType,allottedMinutes,customerFirstName\n' +
      `9001,${plannedDate},tech@demo.example,XY19ABC,Ford,Focus,Service,service,60,Sam\n`,
  });
  assert.match(await answer.text(), /"created":1,/);
}

/** From a planner file to the customer's confirmation on a running demo, through its own web app and customer's page. */
export async function proveMainJob(url: string) {
  await importJob(url);
  const browser = await chromium.launch(launchOptions());
  try {
    const phone = await browser.newPage({ viewport: PHONE });
    await phone.goto(url);
    await signIn(phone, 'tech');
    await phone.getByRole('button', { name: 'Clock on to job 9001' }).click();
    await phone.getByRole('button', { name: 'Pause job 9001' }).waitFor();

    const job = await quotedCheck(await signInOver(url, 'tech'), '9001');
    const customer = await job.send();
    assert.match(await customer.page(), /£189\.00/);
    await customer.post('confirm', { name: 'Sam Hill', decisions: job.approvePads });

    assert.equal(await job.allotted(), 60 + 48);
    await phone.getByTestId('job-9001').getByText('1.8 h').first().waitFor();
  } finally {
    await browser.close();
  }
}
