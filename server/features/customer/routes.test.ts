import { DAY } from '@workshop/core/time/calendar';
import { describe, expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { customerAt, PADS, quotedCheck, TYRE } from '../reports/testing/sent-report';
import { inspect } from '../vhc/testing/inspect';

const NAME = 'Sam Example';

const submit = (url, fields) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });

const endVisit = (server, job) =>
  server.db.updateTable('jobs').set({ status: 'complete' }).where('id', '=', job.id).execute();

describe('a link', () => {
  test('is private, and a mail scanner neither opens it nor uses it up', async ({ tech }) => {
    const job = await quotedCheck(tech);
    const customer = await job.send();
    expect(customer.link).toMatch(/^http:.+\/v\/[\w-]{32}$/);

    await fetch(customer.link, { method: 'HEAD' });
    const { headers } = await fetch(customer.link);
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'private, no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
      'content-security-policy': expect.not.stringContaining('unsafe'),
    });
    expect((await customer.read()).items.map(({ decision }) => decision)).toEqual(['pending', 'pending']);
    expect(await job.report()).toMatchObject({ state: 'sent', openedAt: null });

    await customer.post('opened');
    expect((await job.report()).openedAt).toBe('2027-02-03T09:00:00.000Z');
  });

  test('lasts 7 days, and then looks the same as one that never was', async ({ server, tech }) => {
    const job = await quotedCheck(tech);
    const customer = await job.send();
    server.clock.advance(7 * DAY - 1);
    expect(await customer.page()).toContain('This link works until Wednesday 10 February.');
    expect((await fetch(`${customer.link}/confirm`)).url).toBe(customer.link);

    server.clock.advance(1);
    expect(await customer.page()).toContain('This link has expired');
    expect(await customer.page()).toBe(await customerAt(`${server.url}/v/${'a'.repeat(32)}`).page());
    await expect(customer.post('confirm', { name: NAME })).rejects.toMatchObject({ code: 'link_expired' });
    expect(await job.report()).toMatchObject({ state: 'expired', link: null });

    expect((await (await job.send()).read()).state).toBe('sent');
    expect(await customer.page()).toContain('This link has expired');
  });

  test('is refused with a notice and the phone number once a new link is out', async ({ tech }) => {
    const job = await quotedCheck(tech);
    const first = await job.send();
    await first.post('decisions', { decisions: job.approvePads });
    await job.edit(PADS, { note: 'Down to the metal.' });
    expect((await first.read()).items[0].note).toBe('Worn close to the backing plate.');

    const second = await job.send({ resend: true });
    const refused = await submit(`${first.link}/confirm`, { name: NAME });
    expect(refused.status).toBe(410);
    expect(await refused.text()).toMatch(/has been withdrawn[^]+01632 960123/);
    expect((await second.read()).items[0]).toMatchObject({ note: 'Down to the metal.', decision: 'pending' });
  });

  test('guessed too often is refused, while a right one still works', async ({ server, tech }) => {
    const customer = await (await quotedCheck(tech)).send();
    const statuses = [];
    for (let guess = 0; guess < 31; guess++)
      statuses.push((await fetch(`${server.url}/v/wrong${guess}`)).status);
    expect(statuses).toEqual([...Array(30).fill(404), 429]);
    expect((await customer.read()).state).toBe('sent');
  });
});

describe('confirming', () => {
  test('declines what was left undecided, locks the report, and adds the time', async ({ tech }) => {
    const job = await quotedCheck(tech);
    const customer = await job.send();
    await customer.post('decisions', { decisions: job.approvePads });
    expect(await job.allotted()).toBe(90);

    expect(await customer.post('confirm', { name: NAME })).toMatchObject({ total: '189.00', vat: '31.50' });
    expect(await job.report()).toMatchObject({
      state: 'confirmed',
      confirmedName: NAME,
      confirmedMethod: 'link',
    });
    expect((await job.item(PADS)).customerDecision).toBe('approved');
    expect((await job.item(TYRE)).customerDecision).toBe('declined');
    expect(await job.allotted()).toBe(138);
    const approveTyre = { decisions: [{ itemId: job.tyreId, decision: 'approved' }] };
    await expect(customer.post('decisions', approveTyre)).rejects.toMatchObject({ status: 409 });
    await expect(job.send()).rejects.toMatchObject({ code: 'already_confirmed' });
  });

  test('takes what the page displays, and refuses a wrong total, item or name', async ({ tech }) => {
    const job = await quotedCheck(tech);
    await job.edit('12-volt battery', { status: 'recommended' });
    const advice = [{ itemId: (await job.item('12-volt battery')).id, decision: 'approved' }];
    const customer = await job.send();
    await customer.post('decisions', { decisions: [{ itemId: job.tyreId, decision: 'approved' }] });

    const confirm = (body) => customer.post('confirm', { name: NAME, ...body });
    await expect(confirm({ total: '189.00' })).rejects.toMatchObject({ status: 409, code: 'total_changed' });
    await expect(confirm({ decisions: advice })).rejects.toMatchObject({ status: 400 });
    await expect(confirm({ name: '  ' })).rejects.toMatchObject({ status: 400 });
    expect((await confirm({ decisions: job.approvePads, total: '189.00' })).total).toBe('189.00');
  });

  test('works for a report with nothing wrong', async ({ tech }) => {
    const job = await inspect(tech, '1043');
    await job.restOk();
    const customer = customerAt((await tech.call('sendReport', { params: (await job.vhc()).report })).link);
    expect(await customer.page()).toContain('Jo, everything we checked is OK');
    expect(await customer.post('confirm', { name: 'Jo' })).toMatchObject({
      state: 'confirmed',
      total: '0.00',
    });
  });

  test('by plain form keeps the choices when the name is missing, and shows text as typed', async ({
    tech,
  }) => {
    const job = await quotedCheck(tech);
    await job.edit(TYRE, { note: '<b>Cracked</b> & worn' });
    const customer = await job.send();
    const choice = { [`item:${job.padsId}`]: 'approved' };
    const saved = await submit(`${customer.link}/decisions`, choice);
    expect(saved.headers.get('location')).toBe(new URL(customer.link).pathname);

    const fields = { ...choice, [`item:${job.tyreId}`]: '', total: '189.00' };
    const nameless = await submit(`${customer.link}/confirm`, { ...fields, name: ' ' });
    expect(await nameless.text()).toMatch(/Type your full name to confirm[^]+agree to pay £189.00/);

    expect((await submit(`${customer.link}/confirm`, { ...fields, name: "Zoë O'Neill-Łukasz" })).status).toBe(
      303,
    );
    expect((await job.report()).confirmedName).toBe("Zoë O'Neill-Łukasz");
    const page = await customer.page();
    expect(page).toContain('Confirmed by Zoë O&#39;Neill-Łukasz, online, on 3 February 2027 at 09:00.');
    expect(page).toContain('&lt;b&gt;Cracked&lt;/b&gt; &amp; worn');
  });

  test('after the visit gives way to asking for a booking, which leaves the job alone', async ({
    server,
    tech,
  }) => {
    const job = await quotedCheck(tech);
    const customer = await job.send();
    await expect(customer.post('book', { itemId: job.padsId })).rejects.toMatchObject({ code: 'visit_open' });
    await endVisit(server, job);
    const before = await tech.call('getJob', { params: job });

    expect(await customer.page()).toContain('Ask us to book this');
    await expect(customer.post('confirm', { name: NAME, decisions: job.approvePads })).rejects.toMatchObject({
      code: 'visit_ended',
    });
    await customer.post('book', { itemId: job.padsId });
    expect((await job.report()).findings.map((each) => Boolean(each.bookingRequestedAt))).toEqual([
      true,
      false,
    ]);
    expect(await tech.call('getJob', { params: job })).toEqual(before);
  });
});

describe('a race', () => {
  test('between taps on two phones gives one confirmation, and the work once', async ({
    tech,
    controller,
  }) => {
    const job = await quotedCheck(tech);
    const customer = await job.send();
    const tap = (name) => customer.post('confirm', { name, decisions: job.approvePads });
    const taps = await Promise.allSettled([NAME, NAME, 'Pat', 'Pat'].map(tap));

    const { confirmedName } = await job.report();
    expect(taps.map((each) => each.value?.confirmedName ?? each.reason.code).toSorted()).toEqual(
      [confirmedName, confirmedName, 'already_confirmed', 'already_confirmed'].toSorted(),
    );
    expect(await job.allotted()).toBe(138);
    expect((await controller.call('getReportOverview')).totals.approved).toBe('189.00');
  });

  const rivals = {
    'a new version': (job, { tech }) => tech.call('sendReport', { params: job.params }),
    'removing the work': async (job, { tech }, lineId) =>
      tech.call('removeQuoteLine', { params: { id: lineId } }),
    'a decision by phone': (job, { controller }) =>
      controller.call('recordDecision', {
        params: job.params,
        body: { name: 'Pat', method: 'phone', decisions: [] },
      }),
  };
  test.for(Object.keys(rivals))(
    'between confirming and %s has one winner',
    async (rival, { tech, controller }) => {
      for (const plannerRef of ['1042', '1043', '1044']) {
        const job = await quotedCheck(tech, plannerRef);
        const planned = await job.allotted();
        const [lineId] = (await job.item(PADS)).quoteLineIds;
        const customer = await job.send();
        await job.edit(TYRE, { note: 'Cracked too.' });
        // The customer starts a different number of queries ahead each time.
        const confirming = customer.post('confirm', { name: NAME, decisions: job.approvePads });
        const contest = async () => {
          for (let turn = 1042; turn < Number(plannerRef); turn++) await customer.read();
          return rivals[rival](job, { tech, controller }, lineId);
        };
        const [confirmed, contested] = await Promise.allSettled([confirming, contest()]);

        expect([confirmed.status, contested.status].toSorted()).toEqual(['fulfilled', 'rejected']);
        expect((confirmed.reason ?? contested.reason).status).toBe(409);
        expect((await job.allotted()) - planned).toBe(confirmed.value ? 48 : 0);
        expect((await job.report()).confirmedName === NAME).toBe(Boolean(confirmed.value));
      }
    },
  );
});
