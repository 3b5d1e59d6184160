import { randomUUID } from 'node:crypto';
import { formatMoney, toMinor } from '@workshop/core/quote/money';
import { buildOffer, revisionOf } from '@workshop/core/report/offer';
import { priceMenuItem, replaceableLines } from '@workshop/core/quote/lines';
import { isFinding, quotedTotals } from '@workshop/core/vhc/findings';
import { editErrors } from '@workshop/core/vhc/edits';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { createJob } from '../../../server/features/planning/write';
import { customerAt } from '../../../server/features/reports/testing/sent-report';
import { transact } from '../../../server/platform/work';
import { test } from '../../../server/testing/fixtures';
import { applyOverlay } from '../../services/snapshots/snapshot';
import * as intents from './intents';
import { vhcOverlay } from './overlay';

const amount = fc.integer({ min: 0, max: 250_000 }).map((pence) => (pence / 100).toFixed(2));
const menuFields = fc.record({ partsPrice: amount, labourPrice: amount, outsideVat: fc.boolean() });
const vatRules = fc.record({
  vatPercent: fc.constantFrom(0, 5, 7.7, 17.5, 20, 23),
  pricesIncludeVat: fc.boolean(),
});
const reading = fc.option(fc.integer({ min: 0, max: 90 }).map((tenths) => tenths / 10));
const changes = fc.record(
  {
    status: fc.constantFrom('unset', 'ok', 'recommended', 'urgent', 'urgent', 'not_checked'),
    note: fc.constantFrom('', 'Worn'),
    readings: fc.tuple(reading, reading, reading),
  },
  { requiredKeys: [] },
);
const step = fc.record({
  kind: fc.constantFrom(
    'edit',
    'edit',
    'quote',
    'quote',
    'quote',
    'replace',
    'remove',
    'restOk',
    'undo',
    'finding',
    'drop',
  ),
  pick: fc.nat(2),
  work: fc.nat(2),
  changes,
});

/** What the screen would queue for this step, or nothing where it offers no such tap. */
function intentFor({ kind, pick, work, changes }, { items, report }, menu, rules) {
  const item = pick === 2 ? items.at(-1) : items[pick];
  const line = (replaces) => ({
    id: randomUUID(),
    menuItemId: menu[work].id,
    shown: priceMenuItem(menu[work], rules),
    replaces,
  });
  const edit = (given) => Object.keys(editErrors(item, given)).length === 0 && intents.editItem(item, given);
  const quote = (replaces) =>
    isFinding(item.status) ? intents.addLine(item, line(replaces)) : edit({ status: 'recommended' });
  return {
    edit: () => edit(changes),
    quote: () => quote([]),
    replace: () => quote(replaceableLines(item).map(({ id }) => id)),
    remove: () => item.quoteLines[0] && intents.removeLine(item, item.quoteLines[0]),
    restOk: () => intents.restOk(report.jobId, item.group, [item.id]),
    undo: () => intents.restOk(report.jobId, item.group, [item.id], true),
    finding: () => intents.addFinding(report.jobId, randomUUID(), { label: 'Tow bar', status: 'urgent' }),
    drop: () => item.key === null && intents.removeFinding(item),
  }[kind]();
}

test('whatever is done with no signal, the app, the server and the customer’s page agree to the penny', async ({
  server,
  tech,
  controller,
}) => {
  const { vehicleId, plannedDate, allocatedTechId } = await tech.job('1042');
  const menuIds = [randomUUID(), randomUUID(), randomUUID()];
  let quoted = 0;

  async function run(rules, prices, steps) {
    const dealership = await controller.call('changeDealership', { body: rules });
    const menu = await Promise.all(
      prices.map((fields, index) =>
        controller.call('saveMenuItem', {
          params: { id: menuIds[index] },
          body: { ...fields, name: `Work ${index}`, labourMinutes: 30 },
        }),
      ),
    );
    const fields = {
      plannerRef: randomUUID(),
      description: 'Service',
      plannedMinutes: 60,
      vehicleId,
      plannedDate,
      allocatedTechId,
    };
    const { id } = await transact(server.services, { dealership }, (work) => createJob(work, fields));

    let shown = await tech.call('getVhc', { params: { id } });
    const queued = [];
    const queue = (intent) => {
      queued.push(intent);
      shown = applyOverlay(vhcOverlay, shown, [intent]);
      // An answer can be lost, so an action may be laid over a snapshot that has it already.
      expect(applyOverlay(vhcOverlay, shown, [intent])).toEqual(shown);
    };
    for (const each of steps) {
      const intent = intentFor(each, shown, menu, rules);
      if (intent) queue(intent);
    }
    queue(
      intents.restOk(
        id,
        'Everything',
        shown.items.map((item) => item.id),
      ),
    );

    for (const { route, input } of queued) await tech.call(route, input);
    expect(await tech.call('getVhc', { params: { id } })).toEqual(shown);

    const revision = revisionOf(buildOffer(shown.items, shown.reports));
    const customer = customerAt(
      (await tech.call('sendReport', { params: { id: shown.report.id }, body: { revision } })).link,
    );
    const priced = (await customer.read()).items.filter(({ lines }) => lines.length > 0);
    const decisions = priced.map(({ itemId }) => ({ itemId, decision: 'approved' }));
    const { total } = quotedTotals(shown.items);
    expect(toMinor((await customer.post('confirm', { name: 'Sam', decisions })).total)).toBe(total);
    if (total > 0) expect(await customer.page()).toContain(formatMoney(total, 'GBP'));
    quoted += total > 0 ? 1 : 0;
  }

  const menus = fc.tuple(menuFields, menuFields, menuFields);
  await fc.assert(fc.asyncProperty(vatRules, menus, fc.array(step, { minLength: 12, maxLength: 20 }), run), {
    seed: 4,
    numRuns: 20,
  });
  expect(quoted).toBeGreaterThan(10);
});
