import { sum, toMinor } from '@workshop/core/quote/money';
import { jobLedger } from '@workshop/core/report/ledger';
import { hasItem } from '@workshop/core/report/versions';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { pick, seededRandom } from '../../testing/random';
import { openBooks } from '../reports/testing/books';
import { customerAt, PADS, TYRE } from '../reports/testing/sent-report';

const RUNS = Number(process.env.VISIT_RUNS ?? 6);
const STEPS = 70;
const FINDINGS = [PADS, TYRE, 'Exhaust'];
const ALIGNMENT = { workKey: 'alignment', oncePerJob: true, labourMinutes: 42, offeredAs: 'extra' };

/** What lines come to, without the product's pricing: each at its price, but alignment once, at its lowest. */
function countByHand(lines) {
  const price = ({ priceTotal }) => toMinor(priceTotal);
  const once = lines.filter(({ oncePerJob }) => oncePerJob).toSorted((a, b) => price(a) - price(b));
  const charged = [...lines.filter(({ oncePerJob }) => !oncePerJob), ...once.slice(0, 1)];
  return { total: sum(charged.map(price)), minutes: sum(charged.map(({ labourMinutes }) => labourMinutes)) };
}

const taken = (lines, { decision, lineIds }) =>
  decision === 'approved'
    ? lines.filter(({ id, offeredAs }) => offeredAs === 'needed' || lineIds.includes(id))
    : [];

const hiddenFields = (page) =>
  [...page.slice(page.indexOf('id="confirm"')).matchAll(/type="hidden"[^>]+name="(.+?)" value="(.*?)"/g)].map(
    ([, name, value]) => [name, value],
  );

async function playVisit(staff, seed, outcomes) {
  const { tech, controller } = staff;
  const random = seededRandom(seed);
  const any = (options) => pick(random, options);
  const plan = { plannerRef: `V${seed}`, plannedDate: (await tech.job('1042')).plannedDate };
  await controller.call('addJob', {
    body: { ...plan, description: 'Service', allottedMinutes: 60, allocatedTechId: tech.user.id },
  });
  const job = await openBooks(staff, FINDINGS, plan.plannerRef);
  /** The price of each line that is quoted now. */
  const prices = new Map();
  /** For each finding of each report, the lines that whoever approved it was looking at. */
  const agreed = new Map();
  const links = [];
  // The page's script names its revision, a plain form its total too, and a program for 0.2.1 neither.
  const devices = ['script', 'script', 'form', 'program'].map((kind) => ({ kind }));
  let signatures = 0;

  function anyAnswer({ itemId, lines }) {
    const ids = (as) => lines.filter(({ offeredAs }) => offeredAs === as).map(({ id }) => id);
    const lineIds = [any(ids('choice')) ?? [], ids('extra').filter(() => random() < 0.7)].flat();
    const yes = { itemId, decision: 'approved', lineIds };
    return random() < 0.75 && taken(lines, yes).length ? yes : { itemId, decision: 'declined', lineIds: [] };
  }
  const priced = (findings) => findings.filter(({ lines }) => lines.length > 0);
  const anyLine = () => any([...prices.keys()]) ?? 'none';
  const anyOpenPage = () =>
    any(devices.filter(({ shown }) => shown?.state === 'sent' && priced(shown.items).length));
  const lastConfirmed = async () => (await job.vhc()).reports.findLast(({ confirmedAt }) => confirmedAt);

  function agree(reportId, finding, answer) {
    const lines = taken(finding.lines, answer);
    for (const { id, priceTotal } of lines)
      expect(toMinor(priceTotal), 'the price is current').toBe(prices.get(id));
    agreed.set(`${reportId} ${finding.itemId}`, lines);
  }

  async function look(device = any(devices), link = any(links)) {
    Object.assign(device, { shown: await link.read(), page: await link.page(), link });
  }

  const steps = {
    look,
    async quote(itemId = any(job.itemIds)) {
      const price = 1000 + Math.floor(random() * 300) * 50;
      const work = any([
        { offeredAs: 'needed' },
        { offeredAs: 'needed' },
        { offeredAs: 'choice' },
        ALIGNMENT,
      ]);
      const { id } = await job.offer(itemId, {
        name: `Work ${price}`,
        price,
        labourMinutes: price % 60,
        ...work,
      });
      prices.set(id, price);
    },
    async remove(id = anyLine()) {
      await tech.call('removeQuoteLine', { params: { id } });
      prices.delete(id);
    },
    async discount(id = anyLine()) {
      const discount = { amount: any(['1.00', '2.50', '5.00']), reason: 'Loyal' };
      const { priceBefore } = await controller.call('updateQuoteLine', {
        params: { id },
        body: { discount },
      });
      prices.set(id, toMinor(priceBefore) - toMinor(discount.amount));
    },
    edit: () =>
      job.edit(
        any(FINDINGS),
        any([
          { note: `Note ${random()}` },
          { status: 'ok' },
          { status: 'urgent' },
          { status: 'recommended' },
        ]),
      ),
    async send() {
      const resend = random() < 0.08;
      const before = !resend && (await links.at(-1)?.read());
      const { link } = await tech.call('sendReport', { params: (await job.vhc()).report, body: { resend } });
      if (resend) links.length = 0;
      links.push(customerAt(link));
      for (const item of before?.state === 'sent' ? (await links[0].read()).items : []) {
        const terms = ({ itemId, status, lines }) => JSON.stringify([itemId, status, lines]);
        const same = before.items.find((each) => terms(each) === terms(item));
        if (same) expect([item.decision, item.lineIds]).toEqual([same.decision, same.lineIds]);
      }
      await look();
    },
    async choose(device = anyOpenPage()) {
      if (!device) return look();
      const item = any(priced(device.shown.items));
      const answer = anyAnswer(item);
      const revision = device.kind === 'program' ? undefined : device.shown.revision;
      if (device.kind !== 'form') Object.assign(item, answer);
      await device.link.post('decisions', { decisions: [answer], revision });
      if (device.kind === 'form') await look(device, device.link);
    },
    async confirm(device = anyOpenPage()) {
      if (!device) return look();
      const { kind, link, shown, page } = device;
      const name = `Customer ${++signatures}`;
      device.shown = undefined;
      if (kind === 'form') {
        const body = new URLSearchParams([...hiddenFields(page), ['name', name]]);
        const { status } = await fetch(`${link.link}/confirm`, { method: 'POST', body, redirect: 'manual' });
        if (status !== 303) throw Object.assign(new Error(), { status, code: 'form' });
      } else {
        const decisions = shown.items.filter(({ decision }) => decision !== 'pending');
        await link.post('confirm', {
          name,
          decisions,
          revision: kind === 'script' ? shown.revision : undefined,
        });
      }
      const report = await lastConfirmed();
      const workOf = (findings) => findings.map(({ itemId, status, lines }) => ({ itemId, status, lines }));
      expect(report.confirmedName).toBe(name);
      // With no revision, a program cannot say that it missed a finding's return. That one is left unapproved.
      const missed = (finding) =>
        kind === 'program' && finding.decision !== 'approved' && hasItem(shown.updating, finding);
      const decided = report.findings.filter((finding) => !missed(finding));
      expect(workOf(shown.items)).toEqual(expect.arrayContaining(workOf(decided)));
      for (const item of shown.items) agree(report.id, item, item);
      outcomes.add(`confirmed by ${kind}`);
    },
    async amend() {
      const report = any((await job.vhc()).reports.filter(({ confirmedAt }) => confirmedAt));
      const finding = report && any(priced(report.findings));
      if (!finding) return;
      const answer = anyAnswer(finding);
      const kind = answer.decision === 'approved' ? 'approve' : any(['cancel', 'defer']);
      await job.amend(report.id, finding.itemId, { kind, lineIds: answer.lineIds });
      agree(report.id, finding, answer);
      outcomes.add('amended');
    },
  };

  async function expectLedger() {
    const lines = [...new Map([...agreed.values()].flat().map((line) => [line.id, line])).values()];
    const { total, minutes } = countByHand(lines);
    const { answers } = await controller.call('getReportOverview');
    expect({
      app: jobLedger((await job.vhc()).reports),
      feed: await job.feed(),
      clock: await job.addedMinutes(),
      badge: toMinor(answers.find(({ jobId }) => jobId === job.id)?.jobApproved ?? '0'),
      page: toMinor((await any(links).read()).agreedTotal),
    }).toMatchObject({
      app: { total, minutes },
      feed: { total, minutes },
      clock: minutes,
      badge: total,
      page: total,
    });
  }

  for (const itemId of job.itemIds) await steps.quote(itemId);
  await steps.send();
  const weighted = [
    ...Object.keys(steps),
    'quote',
    'send',
    'look',
    'look',
    'choose',
    'choose',
    'choose',
    'confirm',
  ];
  for (let turn = 0; turn < STEPS; turn++) {
    const step = any(weighted);
    await steps[step]().catch((error) => {
      if (!(error.status < 500)) throw new Error(`Seed ${seed}, step ${turn}: ${step}`, { cause: error });
      outcomes.add(`${step}: ${error.code}`);
    });
    if (step === 'confirm' || step === 'amend' || turn === STEPS - 1) await expectLedger();
  }
}

test(
  'through any order of edits, sends and answers, nobody confirms what they were not shown, and the ledger adds up',
  async ({ server, tech, controller }) => {
    const outcomes = new Set();
    for (let seed = 1; seed <= RUNS; seed++) await playVisit({ server, tech, controller }, seed, outcomes);
    expect([...outcomes]).toEqual(
      expect.arrayContaining([
        ...['script', 'form', 'program'].map((kind) => `confirmed by ${kind}`),
        ...['stale_revision', 'already_confirmed', 'form'].map((why) => `confirm: ${why}`),
        'amended',
      ]),
    );
  },
  RUNS * 20_000,
);
