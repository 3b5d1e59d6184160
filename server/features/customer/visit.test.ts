import { DAY } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { customerAt, PADS, quotedCheck, TYRE } from '../reports/testing/sent-report';

const name = 'Sam Example';
const approve = (...itemIds) => itemIds.map((itemId) => ({ itemId, decision: 'approved' }));
const amend = (controller, job, itemId, kind) =>
  controller.call('amendDecision', {
    params: { ...job.params, itemId },
    body: { kind, name, reason: 'Rang' },
  });

async function complete(tech, { id }) {
  for (const { key } of await tech.call('getChecklist', { params: { id } }))
    await tech.call('tickChecklistItem', { params: { id, key }, body: { done: true } });
  await tech.call('completeJob', { params: { id }, body: {} });
}

test('£307.50 stays approved everywhere when a further report is declined', async ({ tech }) => {
  const job = await quotedCheck(tech);
  const first = await job.send();
  await first.confirm(name, approve(job.padsId, job.tyreId));
  await job.edit('Coolant', { status: 'recommended' });
  await job.quote('Coolant', 'Coolant change');
  const second = await job.send();
  expect(await second.page()).toMatch(/Agreed so far[^]+£307.50/);
  expect(await second.page()).not.toContain('Extra work to pay');
  // The first link has moved on, so a late repeat of its confirmation must not answer the new report.
  await expect(first.post('confirm', { name })).rejects.toMatchObject({ code: 'stale_revision' });

  await second.post('confirm', { name });
  expect(await second.read()).toEqual(await first.read());
  expect(await second.read()).toMatchObject({ total: '307.50', agreedTotal: '307.50' });
  const { answers, totals } = await tech.call('getReportOverview');
  expect([totals.approved, ...answers.map(({ jobApproved }) => jobApproved)]).toEqual(
    Array(3).fill('307.50'),
  );
});

test('a tyre declined on one report and approved on the next is approved on the first link', async ({
  tech,
}) => {
  const job = await quotedCheck(tech);
  const first = await job.send();
  await first.confirm(name, job.approvePads);
  await job.edit(TYRE, { status: 'urgent' });
  await (await job.send()).confirm(name, approve(job.tyreId));
  await complete(tech, job);

  expect((await first.read()).items).toMatchObject([
    { label: PADS, decision: 'approved' },
    { label: TYRE, decision: 'approved' },
  ]);
  expect(await first.page()).not.toContain('Ask us to book this');
  await expect(first.post('book', { itemId: job.tyreId })).rejects.toMatchObject({ status: 404 });
});

test('a further report that is taken back whole leaves the board once that is sent', async ({ tech }) => {
  const job = await quotedCheck(tech);
  await (await job.send()).confirm(name);
  const line = await job.quote(PADS, 'Brake fluid change');
  const customer = await job.send();
  await tech.call('removeQuoteLine', { params: line });
  await expect(customer.confirm(name)).rejects.toMatchObject({ code: 'being_updated' });

  await job.send();
  expect(await customer.read()).toMatchObject({ state: 'confirmed', updating: [] });
  expect(await tech.call('getReportOverview')).toMatchObject({ waiting: [], totals: { quoted: '307.50' } });
});

test('a new link, or a corrected contact, ends every earlier link of the visit', async ({ tech }) => {
  const job = await quotedCheck(tech);
  const links = [await job.send()];
  async function replacedBy(next, shown) {
    for (const old of links) await expect(old.read()).rejects.toMatchObject({ status: 410 });
    expect(await next.read()).toMatchObject({ agreedTotal: '189.00', ...shown });
    links.push(next);
  }
  const correct = async (contact) =>
    customerAt((await tech.call('correctContact', { params: await job.report(), body: { contact } })).link);

  await links[0].confirm(name, job.approvePads);
  await replacedBy(await correct('07700 900999'), { state: 'confirmed', confirmedName: name });
  await replacedBy(await job.send({ resend: true }), { state: 'confirmed' });

  await job.edit(TYRE, { status: 'urgent' });
  links.push(await job.send());
  await replacedBy(await job.send({ resend: true }), { items: [{ label: TYRE }] });
  await job.edit(TYRE, { status: 'ok' });
  await replacedBy(await correct('07700 900888'), { updating: [{ label: TYRE }] });
});

test('parts and the technician hear of work that is cancelled and approved again days later', async ({
  server,
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  await (await job.send()).confirm(name, job.approvePads);
  server.clock.advance(3 * DAY);
  const answers = async () => (await tech.call('getReportOverview')).answers;
  expect(await answers()).toMatchObject([{ jobApproved: '189.00', amended: false }]);
  await amend(controller, job, job.padsId, 'cancel');
  expect(await answers()).toMatchObject([{ jobApproved: '0.00', amended: true }]);

  await amend(controller, job, job.padsId, 'approve');
  const notes = await tech.call('listPartsNotes', { query: { jobId: job.id } });
  expect(notes.slice(-2)).toMatchObject([
    { text: 'No longer going ahead: Front brake pads, fitted' },
    { text: 'Now going ahead: Front brake pads, fitted', readByParts: false, readByTechnician: false },
  ]);
});

test('work that a job was completed with stays sold, unless the job is reopened', async ({
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  await (await job.send()).confirm(name, job.approvePads);
  await complete(tech, job);
  for (const kind of ['cancel', 'defer'])
    await expect(amend(controller, job, job.padsId, kind)).rejects.toMatchObject({ code: 'work_done' });
  await amend(controller, job, job.tyreId, 'defer');
  expect(await job.allotted()).toBe(138);

  await controller.call('reopenJob', { params: { id: job.id }, body: {} });
  await amend(controller, job, job.padsId, 'cancel');
  expect(await job.allotted()).toBe(90);
});
