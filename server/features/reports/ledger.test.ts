import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { openBooks } from './testing/books';
import { PADS, TYRE } from './testing/sent-report';

const [OTHER_TYRE, DISCS] = ['Offside front tyre', 'Front brake discs'];
const name = 'Sam Example';
const approve = (itemId, ...lines) => ({ itemId, decision: 'approved', lineIds: lines.map(({ id }) => id) });

async function expectBooks(job, total, vat, minutes) {
  expect(await job.settled()).toMatchObject({ total, vat, minutes });
  expect(await job.feed()).toEqual({ total, vat, minutes });
  expect(await job.addedMinutes()).toBe(minutes);
}

async function twoTyres(staff) {
  const job = await openBooks(staff, [TYRE, OTHER_TYRE]);
  const wheels = [];
  for (const itemId of job.itemIds) {
    const grade = (tier, price, availability = 'today') =>
      job.offer(itemId, {
        name: `205/55 R16 ${tier}`,
        price,
        labourMinutes: 18,
        offeredAs: 'choice',
        tyre: { size: '205/55 R16', tier, brand: tier },
        availability,
      });
    const [budget, mid] = [await grade('budget', 8900), await grade('mid', 11850)];
    const premium = await grade('premium', 16500, 'another_visit');
    const alignment = await job.quote(wheels.length ? OTHER_TYRE : TYRE, 'Four-wheel alignment', {
      offeredAs: 'extra',
    });
    wheels.push({ itemId, budget, mid, premium, alignment });
  }
  return { job, wheels, customer: await job.send() };
}

async function brakes(staff) {
  const job = await openBooks(staff, [PADS, DISCS]);
  const pads = await job.quote(PADS, 'Front brake pads, fitted');
  return { job, pads, padsId: job.itemIds[0], discsId: job.itemIds[1] };
}

test('two tyres are quoted from 178.00, and mid-range with alignment is 321.00, 78 min and one parts request', async ({
  server,
  tech,
  controller,
}) => {
  const { job, wheels, customer } = await twoTyres({ server, tech, controller });
  expect(await controller.call('getReportOverview')).toMatchObject({
    totals: { quoted: '178.00', waiting: '178.00' },
    waiting: [{ total: '178.00', from: true }],
  });
  const [{ itemId, budget, mid, alignment }, other] = wheels;
  for (const lines of [[], [alignment], [budget, mid], [other.mid]]) {
    const decisions = [approve(itemId, ...lines)];
    await expect(customer.post('confirm', { name, decisions })).rejects.toMatchObject({ status: 400 });
  }

  const decisions = wheels.map((wheel) => approve(wheel.itemId, wheel.mid, wheel.alignment));
  expect(await customer.post('confirm', { name, decisions })).toMatchObject({
    total: '321.00',
    vat: '53.50',
  });
  await expectBooks(job, 32100, 5350, 78);
  expect(await job.partsWanted()).toEqual([`2 × 205/55 R16 mid (${TYRE}, ${OTHER_TYRE})`]);
  expect(await job.tasks()).toHaveLength(3);
  expect(await job.followUps()).toEqual([]);
  expect((await job.vhc()).reports).toHaveLength(1);
  await expect(job.quote(TYRE, 'Premium tyre, fitted', { offeredAs: 'choice' })).rejects.toMatchObject({
    code: 'choice_made',
  });

  await job.amend(customer.id, itemId, { kind: 'approve', lineIds: [budget.id] });
  await expectBooks(job, 29150, 4858, 78);
  expect((await job.partsWanted()).sort()).toEqual([
    `205/55 R16 budget (${TYRE})`,
    `205/55 R16 mid (${OTHER_TYRE})`,
  ]);
});

test('work for another visit is a booking request, and a declined choice is chased at its cheapest', async ({
  server,
  tech,
  controller,
}) => {
  const { job, wheels, customer } = await twoTyres({ server, tech, controller });
  const [{ itemId, premium }] = wheels;
  expect(await customer.post('confirm', { name, decisions: [approve(itemId, premium)] })).toMatchObject({
    total: '0.00',
  });
  await expectBooks(job, 0, 0, 0);
  expect([await job.tasks(), await job.partsWanted()]).toEqual([[], []]);
  expect(await job.followUps()).toMatchObject([
    {
      answer: 'approved',
      work: ['205/55 R16 premium'],
      price: '165.00',
      bookingRequestedAt: expect.any(String),
    },
    { answer: 'declined', work: ['205/55 R16 budget'], price: '89.00', bookingRequestedAt: null },
  ]);
  await job.amend(customer.id, itemId, { kind: 'cancel' });
  expect((await job.followUps()).filter((each) => each.bookingRequestedAt)).toEqual([]);
});

test('pads are not charged beside pads and discs, and are charged again when the discs are cancelled', async ({
  server,
  tech,
  controller,
}) => {
  const { job, padsId, discsId } = await brakes({ server, tech, controller });
  await job.quote(DISCS, 'Front pads and discs');
  const customer = await job.send();
  await customer.post('confirm', { name, decisions: [approve(padsId), approve(discsId)], total: '389.00' });
  await expectBooks(job, 38900, 6483, 78);
  expect(await job.partsWanted()).toEqual([`Front pads and discs (${DISCS})`]);

  await job.amend(customer.id, discsId, { kind: 'cancel' });
  await expectBooks(job, 18900, 3150, 48);
  expect(await job.partsWanted()).toEqual(['Front brake pads, fitted']);
  expect(await job.tasks()).toMatchObject([{ label: 'Front brake pads, fitted', mandatory: true }]);
  const { html } = await controller.call('getAuthorityRecord', { params: { id: customer.id } });
  expect(html).toMatch(/£0.00 \(Included in[^]+£389.00: cancelled[^]+Now Front brake pads, fitted, £189.00/);
});

test('discs on a further report take the place of pads approved before, and declined pads are not chased', async ({
  server,
  tech,
  controller,
}) => {
  const { job, padsId, discsId } = await brakes({ server, tech, controller });
  const first = await job.send();
  await first.post('confirm', { name, decisions: [approve(padsId)] });
  await job.quote(DISCS, 'Front pads and discs');
  await (await job.send()).post('confirm', { name, decisions: [approve(discsId)] });
  await expectBooks(job, 38900, 6483, 78);
  expect((await tech.call('getReportOverview')).answers).toContainEqual(
    expect.objectContaining({ jobApproved: '389.00', minutes: 30, taken: ['Front pads and discs'] }),
  );
  await job.amend(first.id, padsId, { kind: 'cancel' });
  await expectBooks(job, 38900, 6483, 78);
  expect(await job.followUps()).toEqual([]);
});

test('307.50 approved is still 307.50 when a further report is declined', async ({
  server,
  tech,
  controller,
}) => {
  const job = await openBooks({ server, tech, controller }, [PADS, TYRE]);
  await job.quote(PADS, 'Front brake pads, fitted');
  await job.quote(TYRE, 'Mid-range tyre, fitted');
  await (await job.send()).post('confirm', { name, decisions: job.itemIds.map((id) => approve(id)) });
  await job.quote(PADS, 'Brake fluid change');
  await (await job.send()).post('confirm', { name, decisions: [] });
  await expectBooks(job, 30750, 5125, 66);
  const { totals, answers } = await tech.call('getReportOverview');
  expect([totals.approved, ...answers.map(({ jobApproved }) => jobApproved)]).toEqual(
    Array(3).fill('307.50'),
  );
});

test.for([
  { qty: 2 },
  { offeredAs: 'extra' },
  { discount: { percent: 10, reason: 'Loyal' } },
  { oncePerJob: true },
])('a sent line that is changed cannot be confirmed: %o', async (body, { server, tech, controller }) => {
  const job = await openBooks({ server, tech, controller }, [TYRE]);
  const { id } = await job.quote(TYRE, 'Mid-range tyre, fitted');
  const customer = await job.send();
  await controller.call('updateQuoteLine', { params: { id }, body });
  const decisions = [approve(job.itemIds[0])];
  await expect(customer.post('confirm', { name, decisions })).rejects.toMatchObject({
    code: 'being_updated',
  });
  await expectBooks(job, 0, 0, 0);
});

test('declined work that is then discounted goes out again, and cannot be approved at its old price', async ({
  server,
  tech,
  controller,
}) => {
  const { job, pads, padsId } = await brakes({ server, tech, controller });
  const first = await job.send();
  await first.post('confirm', { name, decisions: [] });
  const body = { discount: { amount: '19.00', reason: 'To win it' } };
  await controller.call('updateQuoteLine', { params: { id: pads.id }, body });
  await expect(job.amend(first.id, padsId, { kind: 'approve' })).rejects.toMatchObject({
    code: 'no_longer_quoted',
  });
  const further = await job.send();
  expect(JSON.stringify(await further.read())).not.toContain('To win it');
  await further.post('confirm', { name, decisions: [approve(padsId)] });
  await expectBooks(job, 17000, 2833, 48);
  const { html } = await controller.call('getAuthorityRecord', { params: { id: further.id } });
  expect(html).toContain('£170.00 (was £189.00): approved');
});

test('the credit stays with whoever did the check', async ({ server, tech, tech2, controller }) => {
  const { job, padsId } = await brakes({ server, tech, controller });
  await controller.call('changeJob', { params: { id: job.id }, body: { allocatedTechId: tech2.user.id } });
  const { report } = await tech2.call('getVhc', { params: { id: job.id } });
  const body = { name, method: 'phone', decisions: [approve(padsId)] };
  await controller.call('recordDecision', { params: { id: report.id }, body });
  const figures = async (device) => (await device.call('getFigures', { query: {} })).total;
  expect(await figures(tech)).toMatchObject({ vhcsCompleted: 1, urgent: { approved: { total: '189.00' } } });
  expect(await figures(tech2)).toMatchObject({ vhcsCompleted: 0, urgent: { approved: { total: '0.00' } } });
});
