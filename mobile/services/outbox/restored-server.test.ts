import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { DEMO_PASSWORD, demoAccount } from '../../../server/demo/accounts';
import { openRestorableSite } from '../../../server/features/recovery/testing/restorable-site';
import { customerAt, PADS, quotedCheck } from '../../../server/features/reports/testing/sent-report';
import { inspect } from '../../../server/features/vhc/testing/inspect';
import { createTestDevice } from '../../testing/test-device';
import { openAccounts } from '../account/accounts';
import { clockIntent } from '../clock/intents';

async function openWorkshop() {
  const site = await openRestorableSite();
  onTestFinished(site.close);
  const files = new Map();
  const writes = [];
  const device = await createTestDevice({
    now: site.now,
    openSocket: (url) => new WebSocket(url).on('error', () => undefined),
    fetch(url, init) {
      if (typeof init.body === 'string' && init.body.includes('actionId')) writes.push(url);
      return fetch(url, init);
    },
    files: {
      release: async (id) => void files.delete(id),
      upload({ input }, client) {
        const body = new FormData();
        for (const field of Object.entries(input.body)) body.append(...field);
        body.append('file', new Blob([files.get(input.body.id)]), 'photo.jpg');
        return client.send('/media', { method: 'POST', body });
      },
    },
  });
  let accounts = await openAccounts(device);
  const session = () => accounts.state.getState().session;
  onTestFinished(() => session()?.close());
  const queue = () => session().outbox.actions.map(({ state, rejection }) => rejection?.code ?? state);
  const phone = {
    ...{ files, writes, session, queue },
    signIn: () => accounts.signIn(site.url, { email: demoAccount('tech').email, password: DEMO_PASSWORD }),
    drained: () => expect.poll(queue).toEqual([]),
    add: (job, route, input, more) =>
      session().outbox.add({ route, input, jobId: job.id, summary: route, ...more }),
    clock: (job, type) =>
      session().outbox.add(clockIntent(job, { type }, { id: randomUUID(), source: 'tap' })),
    forgetUser: () => accounts.forgetUser(),
    async restart() {
      session().close();
      accounts = await openAccounts(device);
    },
    async photograph(job, vhcItemId) {
      const id = randomUUID();
      const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
      files.set(id, await picture.jpeg().toBuffer());
      const body = { id, kind: 'photo', jobId: job.id, vhcItemId };
      await phone.add(job, 'uploadMedia', { body }, { creates: id, needs: [vhcItemId] });
    },
    /** Half an hour's work, to Complete. */
    async doJob(job, meanwhile) {
      await phone.clock(job, 'on');
      for (const { key } of await session().client.call('getChecklist', { params: { id: job.id } }))
        await phone.add(job, 'tickChecklistItem', { params: { id: job.id, key }, body: { done: true } });
      await meanwhile?.();
      await phone.drained();
      site.pass(30);
      await phone.clock(job, 'off');
      await phone.drained();
      await phone.add(job, 'completeJob', { params: { id: job.id } });
      await phone.drained();
    },
  };
  await phone.signIn();

  async function recover(backup) {
    await site.restore(backup);
    await expect.poll(session).toBeUndefined();
    const controller = await site.allowEverything();
    writes.length = 0;
    await phone.signIn();
    return controller;
  }
  return { site, phone, recover, tech: await site.signIn('tech') };
}

const findUrgentPads = (phone, tech, job) => async () => {
  const { id } = await (await inspect(tech, job.plannerRef)).item(PADS);
  await phone.add(job, 'updateVhcItem', { params: { id }, body: { status: 'urgent', note: 'Zoë’s' } });
  await phone.photograph(job, id);
};

async function recordOf({ call }, { id }) {
  const { status, workedSeconds } = await call('getJob', { params: { id } });
  const { items } = await call('getVhc', { params: { id } });
  const photos = (await call('listJobMedia', { params: { id } })).filter(({ kind }) => kind === 'photo');
  return {
    status,
    workedSeconds,
    note: items.find(({ label }) => label === PADS).note,
    photos: photos.length,
  };
}
const WHOLE = { status: 'complete', workedSeconds: 30 * 60, note: 'Zoë’s', photos: 1 };

test('a clock-on comes back, so the next clock-off books all the time, and the lost approval is shown', async () => {
  const { site, phone, recover, tech } = await openWorkshop();
  const check = await quotedCheck(tech);
  const job = await tech.job('1042');
  const backup = await site.backUp();
  await phone.clock(job, 'on');
  await phone.add(job, 'sendReport', { params: check.params });
  await phone.drained();
  await customerAt((await check.report()).link).post('confirm', {
    name: 'Sam',
    decisions: check.approvePads,
  });
  site.pass(40);

  const controller = await recover(backup);
  await phone.clock(job, 'off');
  await expect.poll(phone.queue).toEqual(['send_lost']);
  expect((await controller.job('1042')).workedSeconds).toBe(45 * 60);
  expect((await controller.call('getVhc', { params: { id: job.id } })).report.link).toBeNull();
  expect((await controller.call('getRestoreReview')).restores).toHaveLength(1);

  await phone.session().outbox.retry(phone.session().outbox.actions[0].id);
  await phone.drained();
  expect((await controller.call('getVhc', { params: { id: job.id } })).report.state).toBe('sent');
});

test('a whole job comes back after each restore, and nothing that the backup has is sent', async () => {
  const { site, phone, recover, tech } = await openWorkshop();
  const job = await tech.job('1042');
  const older = await site.backUp();
  await phone.add(job, 'addPartsNote', { body: { id: randomUUID(), jobId: job.id, text: 'Oil, please' } });
  await phone.drained();
  const newer = await site.backUp();
  await phone.doJob(job, findUrgentPads(phone, tech, job));

  for (const [backup, notesSent] of [
    [newer, 0],
    [older, 1],
  ]) {
    const controller = await recover(backup);
    await phone.drained();
    expect(await recordOf(controller, job)).toEqual(WHOLE);
    expect(phone.writes.filter((url) => url.endsWith('/parts-notes'))).toHaveLength(notesSent);
    await phone.restart();
    expect(phone.queue()).toEqual([]);
  }
});

test('work on a job that the backup lacks waits, and goes by itself once the job is added again', async () => {
  const { site, phone, recover, tech } = await openWorkshop();
  const backup = await site.backUp();
  const body = {
    plannerRef: '7001',
    registration: 'AB12CDE',
    description: 'Brakes',
    plannedDate: '2027-02-03',
    allocatedTechId: tech.user.id,
  };
  await (await site.signIn('controller')).call('addJob', { body });
  const job = await tech.job('7001');
  await phone.doJob(job, findUrgentPads(phone, tech, job));

  const controller = await recover(backup);
  await expect.poll(() => [...new Set(phone.queue())]).toEqual(['record_lost']);
  await phone.restart();
  await controller.call('addJob', { body });
  await phone.drained();
  expect(await recordOf(controller, job)).toEqual(WHOLE);
});

test('work on a colleague’s job follows the join', async () => {
  const { site, phone, recover, tech } = await openWorkshop();
  const job = await (await site.signIn('tech2')).job('1045');
  const backup = await site.backUp();
  await phone.add(job, 'joinJob', { params: { id: job.id } });
  await phone.drained();
  await findUrgentPads(phone, tech, job)();
  await phone.drained();

  const controller = await recover(backup);
  await phone.drained();
  expect(await recordOf(controller, job)).toMatchObject({ note: 'Zoë’s', photos: 1 });
  expect(phone.writes).toHaveLength(2);
});

test('a job whose link was lost stays open for the customer’s answer', async () => {
  const { site, phone, recover, tech } = await openWorkshop();
  const check = await quotedCheck(tech);
  const job = await tech.job('1042');
  const backup = await site.backUp();
  await phone.doJob(job, () => phone.add(job, 'sendReport', { params: check.params }));

  const controller = await recover(backup);
  await expect.poll(phone.queue).toEqual(['send_lost', 'left_open']);
  expect(await controller.job('1042')).toMatchObject({ status: 'paused', workedSeconds: 30 * 60 });
});

test('a file is kept for a week, or until the account is deleted', async () => {
  const { site, phone, tech } = await openWorkshop();
  const job = await tech.job('1042');
  const { id } = await (await inspect(tech, '1042')).item(PADS);
  for (const days of [2, 6]) {
    await phone.photograph(job, id);
    await phone.drained();
    site.pass(days * 24 * 60);
  }
  const [, newer] = phone.files.keys();
  await phone.restart();
  await expect.poll(() => [...phone.files.keys()]).toEqual([newer]);

  const { store } = phone.session().device;
  await phone.forgetUser();
  expect([phone.files.size, await store.query('select * from acknowledged')]).toEqual([0, []]);
});
