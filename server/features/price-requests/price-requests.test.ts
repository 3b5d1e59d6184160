import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { customerAt } from '../reports/testing/sent-report';
import { inspect } from '../vhc/testing/inspect';

const MIRRORS = 'Mirrors';
const NOTE = 'O/S mirror smashed by owner';

async function asking(tech, labourMinutes = 36) {
  const job = await inspect(tech, '1042');
  const { id: vhcItemId } = await job.edit(MIRRORS, { status: 'recommended' });
  await job.restOk();
  const id = randomUUID();
  await tech.call('askPrice', { body: { id, vhcItemId, note: NOTE, labourMinutes } });
  const today = (await tech.job('1042')).plannedDate;
  return {
    ...job,
    vhcItemId,
    params: { id },
    answer: { part: 'Driver door mirror', price: '240.00', availableOn: today },
    send: async () => tech.call('sendReport', { params: { id: (await job.vhc()).report.id } }),
    requests: async () => (await job.item(MIRRORS)).priceRequests,
    lines: async () => (await job.item(MIRRORS)).quoteLines,
  };
}

const ownPrice = { name: 'Door mirror', price: '200.00', labourMinutes: 30 };

test('0.6 h at 120.00 and parts of 240.00 come to 312.00, once a controller accepts it', async ({
  tech,
  parts,
  controller,
}) => {
  const { params, answer, ...job } = await asking(tech);
  expect(await parts.call('listWantedPrices')).toMatchObject([
    { job: { id: job.id }, finding: MIRRORS, request: { note: NOTE, labourMinutes: 36, parts: null } },
  ]);
  await parts.call('answerPriceRequest', { params, body: answer });
  expect(await job.lines()).toEqual([]);
  expect(await controller.call('listReviewQueue')).toMatchObject([{ pricedByParts: [NOTE] }]);

  await controller.call('acceptPrice', { params });
  expect(await job.lines()).toMatchObject([
    { name: answer.part, priceTotal: '312.00', vat: '52.00', labourMinutes: 36, availability: 'today' },
  ]);
  await expect(controller.call('acceptPrice', { params })).rejects.toMatchObject({ code: 'request_closed' });
  expect(await parts.call('listWantedPrices')).toEqual([]);
  expect(await controller.call('listReviewQueue')).toEqual([]);
  expect(JSON.stringify(await customerAt((await job.send()).link).read())).not.toContain('smashed');
});

test('prices kept without VAT gain it, and a part that comes later needs another visit', async ({
  tech,
  parts,
  controller,
}) => {
  await controller.call('changeDealership', { body: { pricesIncludeVat: false, labourRate: '100' } });
  const { params, answer, lines, send, vhcItemId } = await asking(tech);
  await parts.call('answerPriceRequest', {
    params,
    body: { ...answer, price: '200', availableOn: '2099-01-01' },
  });
  await controller.call('acceptPrice', { params });
  expect(await lines()).toMatchObject([{ priceTotal: '312.00', availability: 'another_visit' }]);

  const { link } = await send();
  expect(await (await fetch(link)).text()).toContain('Needs another visit');
  await customerAt(link).post('confirm', {
    name: 'Sam Lee',
    decisions: [{ itemId: vhcItemId, decision: 'approved' }],
  });
  expect((await tech.job('1042')).approvedMinutes).toBe(0);
  expect(JSON.stringify(await controller.call('listFollowUps'))).toContain(answer.part);
});

test('nothing is guessed: the note is never the name, and no rate means no sum', async ({
  tech,
  parts,
  controller,
}) => {
  const { params, answer, lines } = await asking(tech);
  const accepting = (body) => expect(controller.call('acceptPrice', { params, body })).rejects;
  await accepting({ price: '200.00' }).toMatchObject({ fields: { name: expect.any(String) } });
  await controller.call('changeDealership', { body: { labourRate: null } });
  await parts.call('answerPriceRequest', { params, body: answer });
  await accepting({}).toMatchObject({ fields: { price: expect.any(String) } });
  await accepting({ ...ownPrice, partsAt: null }).toMatchObject({ code: 'stale_answer' });
  expect(await lines()).toEqual([]);
});

test('a parts price that was corrected is not accepted from a stale screen', async ({
  tech,
  parts,
  controller,
}) => {
  const { params, answer, requests } = await asking(tech);
  await parts.call('answerPriceRequest', { params, body: answer });
  const [{ parts: shown }] = await requests();
  await parts.call('answerPriceRequest', { params, body: { ...answer, price: '420.00' } });
  await expect(controller.call('acceptPrice', { params, body: { partsAt: shown.at } })).rejects.toMatchObject(
    {
      code: 'stale_answer',
    },
  );
});

for (const confirmed of [false, true]) {
  test(`work priced after the report was ${confirmed ? 'confirmed' : 'sent'} is listed until it is sent too`, async ({
    tech,
    controller,
  }) => {
    const job = await asking(tech);
    await job.edit('Front brake pads', { status: 'urgent' });
    await job.quote('Front brake pads', 'Front brake pads, fitted');
    const { link } = await job.send();
    if (confirmed) await customerAt(link).post('confirm', { name: 'Sam Lee', decisions: [] });
    await controller.call('acceptPrice', { params: job.params, body: ownPrice });
    expect(await controller.call('listReviewQueue')).toMatchObject([
      { priceRequests: [], pricedTooLate: ['Door mirror'] },
    ]);
    await controller.call('reviewAndSendVhc', { params: { id: (await job.vhc()).report.id } });
    expect(await controller.call('listReviewQueue')).toEqual([]);
  });
}

test('another line leaves a request waiting, a second is kept beside it, and a dismissal keeps its reason', async ({
  tech,
  controller,
}) => {
  const { params, vhcItemId, requests } = await asking(tech);
  await controller.call('addOneOffLine', {
    body: { ...ownPrice, id: randomUUID(), vhcItemId, needsParts: false },
  });
  await tech.call('askPrice', { body: { id: randomUUID(), vhcItemId, note: 'Paint the cap' } });
  const [{ priceRequests }] = await controller.call('listReviewQueue');
  expect(priceRequests.sort()).toEqual([NOTE, 'Paint the cap']);

  await controller.call('dismissPriceRequest', { params, body: { reason: 'Obsolete' } });
  await tech.call('withdrawPriceRequest', { params });
  expect((await requests()).sort((a, b) => a.note.localeCompare(b.note))).toMatchObject([
    { note: NOTE, state: 'dismissed', reason: 'Obsolete' },
    { note: 'Paint the cap', state: 'waiting' },
  ]);
});

describe('the `priceRequest` field', () => {
  test('adds to what was asked, once, and null takes it all back', async ({ server, tech }) => {
    const job = await inspect(tech, '1042');
    async function set(priceRequest) {
      server.clock.advance(1000);
      return job.edit(MIRRORS, { status: 'urgent', priceRequest });
    }
    for (const text of ['Glass', 'Glass', 'Glass, Cap']) await set(text);
    expect(await set('Motor')).toMatchObject({
      priceRequest: 'Glass, Cap, Motor',
      priceRequests: [{ note: 'Glass' }, { note: 'Cap' }, { note: 'Motor' }],
    });
    expect(await set(null)).toMatchObject({ priceRequest: null, priceRequests: [] });
  });
});

test('approved work whose part is not in stock is listed for the board until that changes', async ({
  tech,
  parts,
  controller,
}) => {
  const job = await asking(tech);
  const { lineId } = await controller.call('acceptPrice', { params: job.params, body: ownPrice });
  const decisions = [{ itemId: job.vhcItemId, decision: 'approved' }];
  await customerAt((await job.send()).link).post('confirm', { name: 'Sam Lee', decisions });
  const mark = (status) => parts.call('markPartsRequest', { params: { id: lineId }, body: { status } });
  await mark('not_in_stock');
  expect(await controller.call('listUnavailableWork')).toMatchObject([
    { job: { id: job.id }, description: 'Door mirror (Mirrors)' },
  ]);
  await mark('prepared');
  expect(await controller.call('listUnavailableWork')).toEqual([]);
  await mark('not_in_stock');
  await controller.call('amendDecision', {
    params: { id: (await job.vhc()).report.id, itemId: job.vhcItemId },
    body: { kind: 'cancel', reason: 'Part unavailable' },
  });
  expect(await controller.call('listUnavailableWork')).toEqual([]);
});
