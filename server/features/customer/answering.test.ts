import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { quotedCheck, TYRE, urgentCheck } from '../reports/testing/sent-report';

const recorded = async ({ db }) =>
  (await db.selectFrom('reportEvents').select('detail').where('kind', '=', 'confirmed').executeTakeFirst())
    .detail;

test.for(['/v', '/v/', '/V/abc', '/v/%zz', '/v/abc%00', `/v/${'a'.repeat(300)}`, '/v//x', '/v.', '/v/a/b/c'])(
  'a mangled link gives the expired notice: %s',
  async (address, { server }) => {
    const answer = await fetch(server.url + address);
    expect(answer.status).toBe(404);
    expect(await answer.text()).toContain('<h1>This link has expired</h1>');
  },
);

test.for([
  [1.59, 'This is below the legal limit of 1.6'],
  [1.6, 'The legal limit is 1.6'],
])('a tread of %d mm reads “%s”', async ([value, words], { tech }) => {
  const job = await quotedCheck(tech);
  await job.edit(TYRE, { status: 'urgent', value });
  const page = await (await job.send()).page();
  expect(page).toContain(words);
  expect(page.includes('against the law')).toBe(value < 1.6);
});

test('the record has the warnings that were shown, and reads alike for declined and undecided work', async ({
  server,
  tech,
}) => {
  const job = await urgentCheck(tech);
  const decisions = [...job.approvePads, { itemId: job.tyreId, decision: 'declined', reason: 'elsewhere' }];
  await (await job.send()).post('confirm', { name: 'Sam', decisions, risksShown: true });
  const record = await recorded(server);
  expect(record).toMatch(
    /£118.50: declined\nWarning shown: “It is against the law.+\nReason: Going elsewhere/,
  );
  expect(record).toMatch(/£175.00: declined\nWarning shown: “Until this is put right/);
  expect(record.match(/Warning shown/g)).toHaveLength(2);
});

test('no warning is recorded for a caller that does not say that it showed them', async ({
  server,
  tech,
}) => {
  await (await (await urgentCheck(tech)).send()).confirm('Sam');
  expect(await recorded(server)).not.toContain('Warning');
});

test('an order number is on the page, in the record and in the feed', async ({ server, tech }) => {
  const job = await quotedCheck(tech);
  const customer = await job.send();
  const confirm = (orderNumber) =>
    customer.post('confirm', { name: 'Sam', decisions: job.approvePads, orderNumber });
  for (const bad of ['9'.repeat(41), 'A\nTotal approved: £0.00'])
    await expect(confirm(bad)).rejects.toMatchObject({ status: 400 });
  await confirm(' PO<7>1 ');
  await expect(confirm('PO-72')).rejects.toMatchObject({ code: 'already_confirmed' });
  expect(await customer.page()).toContain('Order number PO&lt;7&gt;1.');
  expect(await recorded(server)).toContain('Order number: PO<7>1');
  const feed = await server.db
    .selectFrom('feedEntries')
    .select('data')
    .where('kind', '=', 'approved_work')
    .execute();
  expect(feed.map(({ data }) => JSON.parse(data).orderNumber)).toEqual(['PO<7>1']);
});
