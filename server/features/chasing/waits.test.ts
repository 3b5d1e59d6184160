import { nextChase, rankWaits } from '@workshop/core/report/waits';
import { MINUTE } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { tap } from '../clock/testing/tap';
import { quotedCheck, TYRE } from '../reports/testing/sent-report';

const waits = async (staff) => (await staff.call('getReportOverview')).waiting;

test('waits rank by a stopped technician, whose move it is, age and then value', async ({
  server,
  tech,
  controller,
}) => {
  const [oldest, cheap, dear] = [
    await quotedCheck(tech),
    await quotedCheck(tech, '1043'),
    await quotedCheck(tech, '1044'),
  ];
  await cheap.edit(TYRE, { status: 'ok', value: 7 });
  const customers = [];
  for (const [job, minutes] of [
    [oldest, 20],
    [cheap, 2],
    [dear, 2],
  ] as const) {
    customers.push(await job.send());
    await customers.at(-1).post('opened');
    server.clock.advance(minutes * MINUTE);
  }
  const order = async () => rankWaits(await waits(controller), server.clock.now()).map(({ jobId }) => jobId);
  expect(await order()).toEqual([oldest.id, dear.id, cheap.id]);
  await customers[2].post('questions', { text: 'Why?' });
  expect(await order()).toEqual([dear.id, oldest.id, cheap.id]);
  await tap(tech, cheap, 'on');
  server.clock.advance(MINUTE);
  await tap(tech, cheap, 'pause', { reason: 'awaiting_authority' });
  expect(await order()).toEqual([cheap.id, dear.id, oldest.id]);
});

test('a mobile-only link is the desk’s to text until it has gone, and then shows what is ticked', async ({
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech, '1043');
  const customer = await job.send();
  const chaseAfter = async (way) => {
    await tech.call('noteHandOver', { params: job.params, body: { way } });
    return nextChase((await waits(controller))[0]);
  };
  expect((await waits(controller))[0].invitation).toContain(customer.link);
  expect([await chaseAfter('copy'), await chaseAfter('text'), await chaseAfter('qr')]).toEqual([
    'text',
    'call',
    'call',
  ]);

  await customer.post('decisions', { decisions: [{ itemId: job.tyreId, decision: 'declined' }] });
  expect(await waits(controller)).toMatchObject([{ ticked: null }]);
  await customer.post('decisions', { decisions: job.approvePads });
  expect(await waits(controller)).toMatchObject([{ ticked: '189.00', total: '307.50' }]);
});
