import { randomUUID } from 'node:crypto';
import { MINUTE } from '@workshop/core/time/calendar';
import { buildOffer, revisionOf } from '@workshop/core/report/offer';
import { stageOf } from '@workshop/core/report/progress';
import { describe, expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { tap } from '../clock/testing/tap';
import { customerAt, PADS, quotedCheck, TYRE } from './testing/sent-report';

const NAME = 'Sam Example';

const revisionNow = async (job) => {
  const { items, reports } = await job.vhc();
  return revisionOf(buildOffer(items, reports));
};

describe('sending', () => {
  test('needs every item set and what was previewed, and twice sends once', async ({
    tech,
    tech2,
    other,
  }) => {
    const job = await quotedCheck(tech);
    const previewed = await revisionNow(job);
    await job.edit('12-volt battery', { status: 'unset' });
    await expect(job.send()).rejects.toMatchObject({ status: 409, message: 'Set all items' });
    await job.edit('12-volt battery', { status: 'urgent' });
    await expect(job.send({ revision: previewed })).rejects.toMatchObject({ code: 'stale_revision' });
    await expect(job.send({}, tech2)).rejects.toMatchObject({ status: 404 });
    await expect(job.send({}, other)).rejects.toMatchObject({ status: 404 });

    const revision = await revisionNow(job);
    const taps = await Promise.all([1, 2].map(() => job.send({ revision, actionId: randomUUID() })));
    expect(taps[0].link).toBe(taps[1].link);
    expect((await job.send({ resend: true })).link).not.toBe(taps[0].link);
  });

  test('by a controller needs their review first', async ({ tech, controller }) => {
    const job = await quotedCheck(tech);
    await expect(job.send({}, controller)).rejects.toThrow('Mark it reviewed first');
    await controller.call('markVhcReviewed', { params: job.params });
    expect((await (await job.send({}, controller)).read()).state).toBe('sent');
  });

  test('under compulsory review needs a new review after an edit, but not to resend', async ({
    tech,
    controller,
  }) => {
    await controller.call('changeDealership', { body: { requireReview: true } });
    const job = await quotedCheck(tech);
    await expect(job.send()).rejects.toMatchObject({ code: 'not_ready' });
    await controller.call('markVhcReviewed', { params: job.params });
    await job.send();
    const customer = await job.send({ resend: true });

    await job.edit(PADS, { note: 'Reworded' });
    await expect(job.send()).rejects.toMatchObject({ code: 'not_ready' });
    expect((await customer.read()).state).toBe('sent');
  });

  test('to a corrected contact withdraws the link and forgets its choices', async ({ tech }) => {
    const job = await quotedCheck(tech);
    const stranger = await job.send();
    await stranger.post('decisions', { decisions: job.approvePads });
    const correct = (contact) => tech.call('correctContact', { params: job.params, body: { contact } });
    await expect(correct('sam at home')).rejects.toMatchObject({ status: 400 });

    const customer = customerAt((await correct('07700 900999')).link);
    await expect(stranger.read()).rejects.toMatchObject({ status: 410 });
    expect((await customer.read()).total).toBe('0.00');
    expect((await tech.job('1042')).customerContact).toBe('07700 900999');
  });

  test('to a corrected contact leaves a newer version in the review queue', async ({ tech, controller }) => {
    const job = await quotedCheck(tech);
    await job.send();
    await job.edit(PADS, { note: 'The discs are scored too.' });
    await tech.call('handOverVhc', { params: job.params });
    await tech.call('correctContact', { params: job.params, body: { contact: '07700 900999' } });
    expect(await controller.call('listReviewQueue')).toMatchObject([{ job: { id: job.id }, state: 'ready' }]);
  });
});

test('the board follows each report, longest wait first', async ({
  server,
  tech,
  tech2,
  controller,
  other,
}) => {
  const stages = async (staff = controller) =>
    (await staff.call('getReportOverview')).waiting.map((each) => `${each.registration} ${stageOf(each)}`);
  const [first, second] = [await quotedCheck(tech2, '1045'), await quotedCheck(tech)];
  const customer = await first.send();
  server.clock.advance(MINUTE);
  await second.send();
  await tech.call('noteHandOver', { params: second.params, body: { way: 'text' } });
  expect(await stages()).toEqual(['PX70HGF not_passed_on', 'AB12CDE unopened']);
  expect(await stages(tech)).toEqual(['AB12CDE unopened']);
  expect(await stages(other)).toEqual([]);

  await customer.post('call');
  expect((await stages())[0]).toBe('PX70HGF wants_call');
  await controller.call('noteCallMade', { params: first.params });
  expect((await stages())[0]).toBe('PX70HGF opened');
  await customer.post('confirm', { name: NAME, decisions: first.approvePads });
  expect(await stages()).toEqual(['AB12CDE unopened']);
  expect((await tech2.call('getReportOverview')).answers).toMatchObject([
    { approved: '189.00', minutes: 48 },
  ]);
});

test('a controller records a decision given by phone, which the link then shows', async ({
  server,
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  const customer = await job.send();
  const body = { name: NAME, method: 'phone', decisions: job.approvePads, at: '2027-02-03T09:02:00Z' };
  server.clock.advance(3 * MINUTE);
  const record = (staff, changes) =>
    staff.call('recordDecision', { params: job.params, body: { ...body, ...changes } });
  await expect(record(tech)).rejects.toMatchObject({ status: 403 });
  await expect(record(controller, { at: '2027-02-03T09:05:00Z' })).rejects.toThrow('has not come yet');
  await expect(record(controller, { at: '2027-02-03T08:59:00Z' })).rejects.toThrow(
    'before the job was added',
  );

  expect(await record(controller)).toMatchObject({
    state: 'confirmed',
    confirmedMethod: 'phone',
    link: customer.link,
  });
  expect(await customer.page()).toContain(`Confirmed by ${NAME}, by phone`);
  expect(await job.allotted()).toBe(138);
  const { html } = await tech.call('getAuthorityRecord', { params: job.params });
  expect(html).toContain(`Confirmed by ${NAME}, taken by ${controller.user.displayName}`);
  expect(html).toContain('Given by phone on 3 February 2027 at 09:02.');
});

test('the page, the record and the board agree through resends, amendments and a further report', async ({
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  const totals = async () => (await controller.call('getReportOverview')).totals;
  const amend = (itemId, body) =>
    controller.call('amendDecision', {
      params: { ...job.params, itemId },
      body: { reason: 'Rang back', ...body },
    });
  await job.send();
  const customer = await job.send({ resend: true });
  expect(await totals()).toEqual({ quoted: '307.50', approved: '0.00', waiting: '307.50' });
  await expect(amend(job.padsId, { kind: 'cancel' })).rejects.toMatchObject({ code: 'not_confirmed' });

  const agreeOn = async (amount) => {
    const { html } = await controller.call('getAuthorityRecord', { params: job.params });
    const shown = (page) => page.match(/data-show="total">£([\d.]+)/)[1];
    const all = [
      shown(await customer.page()),
      shown(html),
      (await customer.read()).total,
      (await totals()).approved,
    ];
    expect(all).toEqual(Array(4).fill(amount));
  };
  await customer.post('confirm', { name: NAME, decisions: job.approvePads });
  await agreeOn('189.00');
  await expect(amend(job.tyreId, { kind: 'approve' })).rejects.toMatchObject({ status: 400 });
  await amend(job.tyreId, { kind: 'approve', name: NAME });
  await expect(amend(job.tyreId, { kind: 'approve', name: NAME })).rejects.toMatchObject({
    code: 'no_change',
  });
  await agreeOn('307.50');
  await amend(job.tyreId, { kind: 'defer', until: '2027-03-01' });
  await agreeOn('189.00');
  expect(await job.allotted()).toBe(138);
  const { html } = await tech.call('getAuthorityRecord', { params: job.params });
  expect(html).toMatch(/£118.50: declined[^]+£118.50: approved[^]+£118.50: deferred until 1 Mar 2027/);

  // The same £75.00 of work, done once for a job, on the approved item and on the deferred one.
  await job.quote(PADS, 'Brake fluid change');
  const tyreExtra = await job.quote(TYRE, 'Brake fluid change');
  expect((await job.vhc()).reports.map(({ state }) => state)).toEqual(['confirmed', 'draft']);
  const { link } = await tech.call('sendReport', {
    params: job.params,
    body: { revision: await revisionNow(job) },
  });
  expect((await customerAt(link).read()).items.map(({ priceTotal }) => priceTotal)).toEqual([
    '75.00',
    '193.50',
  ]);
  expect(await totals()).toEqual({ quoted: '382.50', approved: '189.00', waiting: '193.50' });
  await expect(amend(job.tyreId, { kind: 'approve', name: NAME })).rejects.toMatchObject({
    code: 'offered_again',
  });

  await tech.call('removeQuoteLine', { params: tyreExtra });
  expect(await totals()).toEqual({ quoted: '382.50', approved: '189.00', waiting: '75.00' });
  await (await job.send()).confirm(NAME, job.approvePads);
  expect(await totals()).toEqual({ quoted: '382.50', approved: '264.00', waiting: '0.00' });
  expect((await customer.read()).total).toBe('264.00');
});

test('a further report exists only while there is something new to send', async ({ tech }) => {
  const job = await quotedCheck(tech);
  const customer = await job.send();
  await job.edit('12-volt battery', { status: 'urgent' });
  await customer.post('confirm', { name: NAME });
  expect((await job.vhc()).reports).toHaveLength(2);
  await job.edit('12-volt battery', { status: 'ok' });
  expect((await job.vhc()).reports).toHaveLength(1);
});

test('the checklist, the parts team and the planner follow a confirmation and its amendments', async ({
  server,
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  await job.quote(TYRE, 'Four-wheel alignment');
  const following = async () => ({
    minutes: await job.allotted(),
    mandatory: (await tech.call('getChecklist', { params: job }))
      .filter(({ label, mandatory }) => mandatory && /fitted|alignment/.test(label))
      .map(({ label }) => label),
    requests: (await tech.call('listPartsRequests', { params: job })).map(({ description }) => description),
  });
  const amend = (itemId, kind) =>
    controller.call('amendDecision', {
      params: { ...job.params, itemId },
      body: { kind, name: NAME, reason: 'Rang' },
    });

  await (await job.send()).post('confirm', { name: NAME, decisions: job.approvePads });
  expect(await following()).toEqual({
    minutes: 138,
    mandatory: ['Front brake pads, fitted'],
    requests: ['Front brake pads, fitted'],
  });

  await amend(job.padsId, 'cancel');
  await amend(job.tyreId, 'approve');
  // An alignment needs no parts.
  expect(await following()).toEqual({
    minutes: 150,
    mandatory: [`Mid-range tyre, fitted (${TYRE})`, `Four-wheel alignment (${TYRE})`],
    requests: [`Mid-range tyre, fitted (${TYRE})`],
  });
  const feed = await server.db
    .selectFrom('feedEntries')
    .select('data')
    .where('kind', '=', 'approved_work')
    .execute();
  expect(feed.map(({ data }) => JSON.parse(data).jobApprovedMinutes).toSorted()).toEqual([0, 48, 60]);

  await job.edit(PADS, { status: 'ok' });
  await expect(amend(job.padsId, 'approve')).rejects.toMatchObject({ code: 'no_longer_quoted' });
});

test('an answer ends a pause for authority, but not one that begins afterwards', async ({ server, tech }) => {
  const job = await quotedCheck(tech);
  const pause = async () => {
    for (const [type, more] of [['on'], ['pause', { reason: 'awaiting_authority' }]]) {
      server.clock.advance(MINUTE);
      await tap(tech, job, type, more);
    }
  };
  const endsPause = async () => (await tech.call('getReportOverview')).answers[0].pausedForAuthority;
  await pause();
  await (await job.send()).post('confirm', { name: NAME, decisions: job.approvePads });
  expect(await endsPause()).toBe(true);
  await pause();
  expect(await endsPause()).toBe(false);
});
