import { MINUTE } from '@workshop/core/time/calendar';
import { buildOffer, revisionOf } from '@workshop/core/report/offer';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { inspect } from '../vhc/testing/inspect';

const PADS = 'Front brake pads';

async function finished(tech, plannerRef) {
  const job = await inspect(tech, plannerRef);
  await job.edit(PADS, { status: 'urgent' });
  await job.quote(PADS, 'Front brake pads, fitted');
  await job.restOk();
  const params = { id: (await job.vhc()).report.id };
  return { ...job, params, state: async () => (await job.vhc()).report.state };
}

test('only a finished check can be handed over or reviewed', async ({ tech, controller }) => {
  const params = { id: (await (await inspect(tech, '1042')).vhc()).report.id };
  const refusal = { status: 409, message: 'Set all items' };
  await expect(tech.call('handOverVhc', { params })).rejects.toMatchObject(refusal);
  await expect(controller.call('markVhcReviewed', { params })).rejects.toMatchObject(refusal);
});

test('the queue lists the longest wait first, and sending back takes one off it', async ({
  server,
  tech,
  controller,
}) => {
  const [second, first] = [await finished(tech, '1042'), await finished(tech, '1043')];
  await tech.call('handOverVhc', { params: first.params });
  server.clock.advance(MINUTE);
  await tech.call('handOverVhc', { params: second.params });
  expect(await controller.call('listReviewQueue')).toMatchObject([
    { job: { id: first.id }, state: 'ready', urgent: 1, recommended: 0, quoted: '189.00' },
    { job: { id: second.id } },
  ]);

  await controller.call('sendVhcBack', { params: first.params, body: { note: 'Add a photo' } });
  expect((await first.vhc()).report).toMatchObject({ state: 'draft', sendBackNote: 'Add a photo' });
  expect(await controller.call('listReviewQueue')).toHaveLength(1);
  expect(await tech.call('handOverVhc', { params: first.params })).toMatchObject({
    state: 'ready',
    sendBackNote: null,
  });
});

test('an edit after review needs a new review, unless it changed nothing', async ({ tech, controller }) => {
  const job = await finished(tech, '1042');
  const review = (body) => controller.call('markVhcReviewed', { params: job.params, body });
  const { items, reports } = await job.vhc();
  const revision = revisionOf(buildOffer(items, reports));
  await review({ revision });
  await job.edit(PADS, { status: 'urgent' });
  expect(await job.state()).toBe('reviewed');

  await job.edit(PADS, { note: 'Reworded' });
  expect(await job.state()).toBe('ready');
  await expect(review({ revision })).rejects.toMatchObject({ code: 'stale_revision' });
  await review({});
  await job.quote(PADS, 'Brake fluid change');
  expect(await job.state()).toBe('ready');
  await job.edit('Exhaust', { status: 'unset' });
  expect(await job.state()).toBe('draft');
});

test('reviewing and sending is one step, and does neither to a check that has changed', async ({
  tech,
  controller,
}) => {
  const { params, ...job } = await finished(tech, '1042');
  const shown = async () => {
    const { items, reports } = await job.vhc();
    return { revision: revisionOf(buildOffer(items, reports)) };
  };
  const stale = await shown();
  await job.edit(PADS, { note: 'Reworded' });
  await expect(controller.call('reviewAndSendVhc', { params, body: stale })).rejects.toMatchObject({
    code: 'stale_revision',
  });
  expect(await job.state()).toBe('draft');
  const body = await shown();
  const { link } = await controller.call('reviewAndSendVhc', { params, body });
  expect(await controller.call('reviewAndSendVhc', { params, body })).toMatchObject({ state: 'sent', link });
});

test.for(['recommended', 'ok'])(
  'a sent check that is changed to %s and back leaves the queue',
  async (status, { tech, controller }) => {
    await controller.call('changeDealership', { body: { requireReview: true } });
    const { params, ...job } = await finished(tech, '1042');
    await controller.call('reviewAndSendVhc', { params });
    await job.edit(PADS, { status });
    await tech.call('handOverVhc', { params });
    expect(await controller.call('listReviewQueue')).toHaveLength(1);

    await (await inspect(controller, '1042')).edit(PADS, { status: 'urgent' });
    expect(await job.state()).toBe('sent');
    await tech.call('handOverVhc', { params });
    expect(await job.state()).toBe('sent');
    expect(await controller.call('listReviewQueue')).toEqual([]);
  },
);
