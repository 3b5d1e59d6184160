import { sum, toMinor } from '@workshop/core/quote/money';
import { priceDecisions } from '@workshop/core/quote/pricing';
import { agreedOutside, buildOffer, isPriced } from '@workshop/core/report/offer';
import { anyWork, decideBy } from '@workshop/core/testing/quotes';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { openBooks } from './testing/books';
import { PADS, TYRE } from './testing/sent-report';

const FINDINGS = [PADS, TYRE, 'Exhaust'];
const dice = fc.nat(999);

/** A report, its answer, and then some changes of mind about any report so far. */
const anyRound = fc.record({
  lines: fc.array(fc.tuple(fc.nat(FINDINGS.length - 1), anyWork), { minLength: 3, maxLength: 7 }),
  answers: fc.array(dice, { minLength: FINDINGS.length, maxLength: FINDINGS.length }),
  amendments: fc.array(fc.tuple(dice, dice), { maxLength: 3 }),
});

const shownTotal = (html) =>
  toMinor(html.match(/data-show="total">£([\d,.]+)/)?.[1].replaceAll(',', '') ?? '0');

/** Rules may refuse a random step. Anything else is a fault. */
const unlessRefused = (step, ...codes) =>
  step.catch((error) => {
    if (!codes.includes(error.code)) throw error;
  });

async function figuresOf(controller) {
  const { urgent, salesWithoutVat, discountsGiven } = (await controller.call('getFigures', { query: {} }))
    .total;
  const { totals } = await controller.call('getReportOverview');
  return [urgent.approved.total, totals.approved, salesWithoutVat, discountsGiven].map(toMinor);
}

test('the app, the page, the record, the feed and Figures agree through any quotes, answers and amendments', async ({
  server,
  tech,
  controller,
}) => {
  let jobs = 0;
  const visit = async (rounds) => {
    const plannerRef = `P${++jobs}`;
    const plan = { plannerRef, plannedDate: (await tech.job('1042')).plannedDate, description: 'Service' };
    await controller.call('addJob', {
      body: { ...plan, allottedMinutes: 60, allocatedTechId: tech.user.id },
    });
    const job = await openBooks({ server, tech, controller }, FINDINGS, plannerRef);
    const figuresBefore = await figuresOf(controller);
    const customers = [];

    async function expectAgreement() {
      const { total, vat, minutes, discount, lines } = await job.settled();
      const ofReports = async (read) => sum(await Promise.all(customers.map(read)));
      const record = async ({ id }) => (await controller.call('getAuthorityRecord', { params: { id } })).html;
      expect({
        json: await Promise.all(customers.map(async ({ read }) => toMinor((await read()).total))),
        page: await Promise.all(customers.map(async ({ page }) => shownTotal(await page()))),
        record: await ofReports(async (customer) => shownTotal(await record(customer))),
        feed: await job.feed(),
        clock: await job.addedMinutes(),
        figures: (await figuresOf(controller)).map((amount, index) => amount - figuresBefore[index]),
      }).toEqual({
        json: customers.map(() => total),
        page: customers.map(() => total),
        record: total,
        feed: { total, vat, minutes },
        clock: minutes,
        figures: [total, total, total - vat, discount],
      });
      const charged = lines.filter(({ free }) => !free).map(({ line }) => line);
      expect((await job.tasks()).map(({ key }) => key).sort()).toEqual(charged.map(({ id }) => id).sort());
      expect(await job.partsWanted()).toHaveLength(charged.filter(({ needsParts }) => needsParts).length);
      const paidFor = (key) => charged.filter(({ workKey }) => workKey === key).length;
      expect(paidFor('alignment')).toBeLessThanOrEqual(1);
      for (const { workKey, includes } of charged) {
        expect(includes.filter((key) => key !== workKey && paidFor(key))).toEqual([]);
      }
    }

    for (const { lines, answers, amendments } of rounds) {
      for (const [place, work] of lines)
        await unlessRefused(job.offer(job.itemIds[place], work), 'choice_made');
      const { items, reports, report } = await job.vhc();
      if (report.state === 'confirmed') continue;
      const offered = buildOffer(items, reports).findings.filter(isPriced);
      const decisions = offered.map(({ itemId, lines }, index) => ({
        itemId,
        ...decideBy(lines, answers[index]),
      }));
      const byItem = Object.fromEntries(decisions.map((decision) => [decision.itemId, decision]));
      const inApp = priceDecisions(offered, byItem, agreedOutside(reports, report.id));

      const customer = await job.send();
      customers.push(customer);
      await customer.post('decisions', { decisions });
      expect(shownTotal(await customer.page())).toBe(inApp.total);
      await customer.post('confirm', { name: 'Sam', total: (inApp.total / 100).toFixed(2) });
      expect((await job.settled()).total).toBe(inApp.visit.total);
      await expectAgreement();

      for (const [which, how] of amendments) {
        const all = (await job.vhc()).reports.flatMap(({ id, findings }) =>
          findings.filter(isPriced).map((finding) => ({ id, ...finding })),
        );
        const { id, itemId, lines } = all[which % all.length];
        const { decision, lineIds } = decideBy(lines, how);
        const kind = decision === 'approved' && how % 2 ? 'approve' : 'cancel';
        await unlessRefused(job.amend(id, itemId, { kind, lineIds }), 'no_change', 'offered_again');
        await expectAgreement();
      }
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(anyRound, { minLength: 2, maxLength: 3 }), visit), {
    seed: 18,
    numRuns: 6,
    endOnFailure: true,
  });
}, 60_000);
