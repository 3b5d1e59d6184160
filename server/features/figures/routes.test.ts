import { DAY, MINUTE } from '@workshop/core/time/calendar';
import { toDecimal, toMinor } from '@workshop/core/quote/money';
import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { tap } from '../clock/testing/tap';
import { quotedCheck } from '../reports/testing/sent-report';

const figures = (device, period = 'today') => device.call('getFigures', { query: { period } });

async function work(server, device, job, minutes) {
  await tap(device, job, 'on');
  server.clock.advance(minutes * MINUTE);
  await tap(device, job, 'off');
}

async function complete(device, { id }) {
  for (const { key } of await device.call('getChecklist', { params: { id } })) {
    await device.call('tickChecklistItem', { params: { id, key }, body: { done: true } });
  }
  await device.call('completeJob', { params: { id } });
}

test('hours count at completion, shared by minutes clocked, and a technician sees only their own', async ({
  server,
  tech,
  tech2,
  controller,
  other,
}) => {
  const job = await tech.job('1042');
  await work(server, tech, job, 20);
  await controller.call('changeJob', { params: { id: job.id }, body: { allocatedTechId: tech2.user.id } });
  await work(server, tech2, job, 40);
  expect((await figures(controller)).total).toMatchObject({ allottedSeconds: 0, workedSeconds: 0 });

  server.clock.advance(DAY);
  await complete(tech2, job);
  expect((await figures(controller)).total).toMatchObject({
    jobsCompleted: 1,
    allottedSeconds: 90 * 60,
    workedSeconds: 60 * 60,
  });
  const own = await figures(tech);
  expect(own.total).toMatchObject({ jobsCompleted: 1, allottedSeconds: 30 * 60, workedSeconds: 20 * 60 });
  expect(own.technicians.map((each) => each.name)).toEqual(['Dan Whitlock']);
  expect((await figures(other)).total.jobsCompleted).toBe(0);

  server.clock.advance(4 * DAY);
  const counts = await Promise.all(['today', 'week', 'month'].map((period) => figures(controller, period)));
  expect(counts.map((each) => each.total.jobsCompleted)).toEqual([0, 0, 1]);
});

test('Figures, the board and the record agree through a resend, a further report and an amendment', async ({
  server,
  tech,
  controller,
}) => {
  async function expectTotals(quoted, approved, declined) {
    const { urgent, recommended, vhcsCompleted } = (await figures(controller)).total;
    const both = (stage) => toDecimal(toMinor(urgent[stage].total) + toMinor(recommended[stage].total));
    expect([both('quoted'), both('approved'), both('declined'), vhcsCompleted]).toEqual([
      quoted,
      approved,
      declined,
      1,
    ]);
    expect((await controller.call('getReportOverview')).totals).toMatchObject({ quoted, approved });
    const lines = (await job.vhc()).reports
      .flatMap((report) => report.findings)
      .filter((finding) => finding.decision === 'approved')
      .flatMap((finding) => finding.lines);
    expect(toDecimal(lines.reduce((total, line) => total + toMinor(line.priceTotal), 0))).toBe(approved);
    server.clock.advance(MINUTE);
  }
  const job = await quotedCheck(tech);
  await job.send();
  await expectTotals('307.50', '0.00', '0.00');
  const customer = await job.send({ resend: true });
  await customer.post('confirm', { name: 'Sam Example', decisions: job.approvePads, total: '189.00' });
  await expectTotals('307.50', '189.00', '118.50');

  await job.edit('Rear brake pads', { status: 'urgent' });
  const rear = await job.quote('Rear brake pads', 'Rear brake pads, fitted');
  const plus = (amount) => toDecimal(toMinor(amount) + toMinor(rear.priceTotal));
  await (
    await job.send()
  ).post('confirm', { name: 'Sam Example', decisions: [{ itemId: rear.vhcItemId, decision: 'approved' }] });
  await expectTotals(plus('307.50'), plus('189.00'), '118.50');

  await controller.call('amendDecision', {
    params: { ...job.params, itemId: job.padsId },
    body: { kind: 'cancel', reason: 'Part unavailable' },
  });
  await expectTotals(plus('307.50'), rear.priceTotal, '307.50');
});

test('approved work is not sold while its job is cancelled', async ({ tech, controller }) => {
  const job = await quotedCheck(tech);
  await (await job.send()).post('confirm', { name: 'Sam Example', decisions: job.approvePads });
  for (const [cancelled, count, total] of [
    [true, 0, '0.00'],
    [false, 1, '189.00'],
  ]) {
    await controller.call('changeJob', { params: { id: job.id }, body: { cancelled } });
    for (const device of [tech, controller]) {
      expect((await figures(device)).total.urgent.approved).toEqual({ count, total });
      expect((await device.call('getReportOverview')).totals).toMatchObject({
        quoted: '307.50',
        approved: total,
      });
    }
  }
});

test('the export has a row for each technician and the workshop, and no name can run as a formula', async ({
  server,
  tech,
  controller,
}) => {
  await server.db
    .updateTable('users')
    .set({ displayName: '=SUM(A1), "Zoë"' })
    .where('id', '=', tech.user.id)
    .execute();
  await (await quotedCheck(tech)).send();
  const { fileName, csv } = await controller.call('exportFigures', { query: { period: 'week' } });
  const rows = parse(csv, { columns: true, bom: true });
  expect(fileName).toBe('figures-2027-02-01-to-2027-02-03.csv');
  expect(rows[0]).toMatchObject({ Technician: `'=SUM(A1), "Zoë"`, 'Urgent quoted (GBP)': '189.00' });
  expect(rows.at(-1)).toMatchObject({
    Technician: 'Workshop',
    'Recommended quoted (items)': '1',
    'VHCs completed': '1',
  });
});

test('a manager sees who checked and sold, and a job that changes hands moves no credit', async ({
  server,
  tech,
  tech2,
  controller,
}) => {
  const job = await quotedCheck(tech);
  const pads = (await job.vhc()).items.find(({ id }) => id === job.padsId).quoteLines[0];
  await controller.call('updateQuoteLine', {
    params: { id: pads.id },
    body: { discount: { percent: 10, reason: 'Loyal' } },
  });
  const customer = await job.send();
  await controller.call('changeJob', { params: { id: job.id }, body: { allocatedTechId: tech2.user.id } });
  await customer.post('confirm', { name: 'Sam Example', decisions: job.approvePads });
  await work(server, tech2, job, 30);
  await complete(tech2, job);
  await complete(tech2, await tech2.job('1045'));

  const rows = parse((await controller.call('exportFigures')).csv, { columns: true, bom: true });
  const row = (name) => rows.find(({ Technician }) => Technician === name);
  expect(row('Dan Whitlock')).toMatchObject({
    'VHCs completed': '1',
    'Urgent sold (%)': '100',
    'Recommended sold (%)': '0',
    'Sales a car without VAT (GBP)': '141.75',
    'Discounts given (GBP)': '18.90',
  });
  expect(row('Priya Nair')).toMatchObject({
    'Jobs completed': '2',
    'Hours worked': '0.50',
    'VHC rate (%)': '50',
    'VHCs completed': '0',
  });
  expect(row('Workshop')).toMatchObject({
    'Jobs completed': '2',
    Cars: '2',
    'Sales a car without VAT (GBP)': '70.88',
  });
});

test('a finding approved on two reports is one item, and a deferred decline stays on its day', async ({
  server,
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  await (await job.send()).post('confirm', { name: 'Sam Example', decisions: job.approvePads });
  const discs = await job.quote('Front brake pads', 'Rear brake pads, fitted');
  await (await job.send()).post('confirm', { name: 'Sam Example', decisions: job.approvePads });
  const total = toDecimal(18900 + toMinor(discs.priceTotal));
  expect((await figures(controller)).total.urgent).toMatchObject({
    quoted: { count: 1, total },
    approved: { count: 1, total },
  });

  server.clock.advance(7 * DAY);
  const { itemId } = (await job.vhc()).reports[0].findings.find(({ decision }) => decision === 'declined');
  await controller.call('amendDecision', {
    params: { ...job.params, itemId },
    body: { kind: 'defer', until: '2027-04-01', reason: 'After Easter' },
  });
  const declined = async (period) => (await figures(controller, period)).total.recommended.declined.count;
  expect([await declined('today'), await declined('month')]).toEqual([0, 1]);
});

test('a job type that needs a health check is completed without one only with a reason', async ({
  tech,
  controller,
}) => {
  await controller.call('changeDealership', { body: { vhcRequiredFor: ['Service'] } });
  const { id } = await tech.job('1042');
  await expect(complete(tech, { id })).rejects.toMatchObject({ code: 'vhc_required' });
  await tech.call('completeJob', { params: { id }, body: { noVhcReason: 'There was no time' } });
  expect((await figures(controller)).skippedVhcs).toEqual([
    { jobId: id, plannerRef: '1042', techName: 'Dan Whitlock', reason: 'There was no time' },
  ]);

  await controller.call('reopenJob', { params: { id } });
  await quotedCheck(tech);
  await complete(tech, { id });
  expect(await figures(controller)).toMatchObject({
    skippedVhcs: [],
    total: { jobsCompleted: 1, jobsWithVhc: 1 },
  });
});
