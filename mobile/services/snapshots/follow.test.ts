import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { openDealership, recordsOf, TODAY } from '../../../server/testing/access/dealership';
import { send } from '../../../server/testing/access/requests';
import { startSession } from '../../../server/features/auth/sessions';
import { test } from '../../../server/testing/fixtures';
import { openWatcher } from '../../testing/watching';

const MENU = ['listMenuItems', {}];

async function watch(server, grant, key, overrides = {}) {
  const watcher = await openWatcher(server.url, grant, { now: server.clock.now, ...overrides });
  onTestFinished(watcher.session.close);
  await expect.poll(() => watcher.sees(MENU)).toBeDefined();
  watcher.show(key);
  await expect.poll(watcher.isIdle).toBe(true);
  return { ...watcher, value: () => watcher.sees(key) };
}

async function ownDealership(server) {
  const dealership = await openDealership(server, 'Own');
  const grantOf = (role) => startSession(server.services, dealership.userIds[role]);
  return { ...dealership, records: recordsOf(dealership), grantOf };
}

test('a job that is kept open follows the work of its next technician', async ({
  server,
  tech,
  tech2,
  controller,
}) => {
  const { id } = await tech.job('1042');
  const screen = await watch(server, tech, ['getJob', { params: { id } }]);
  await controller.call('changeJob', { params: { id }, body: { allocatedTechId: tech2.user.id } });
  await expect.poll(() => screen.value().allocatedTechId).toBe(tech2.user.id);

  const stretch = { startedAt: `${TODAY}T07:00:00Z`, endedAt: `${TODAY}T07:30:00Z`, reason: 'Forgot' };
  await controller.call('correctInterval', {
    params: { id },
    body: { id: randomUUID(), techId: tech2.user.id, ...stretch },
  });

  await expect.poll(() => screen.value().workedSeconds).toBe(1800);
});

test('Parts follows the stock that a colleague issues on another job', async ({ server }) => {
  const { as, records, grantOf } = await ownDealership(server);
  await records('part');
  const screen = await watch(server, await grantOf('technician'), [
    'listParts',
    { params: { id: await records('job') } },
  ]);
  const body = { id: randomUUID(), partNumber: await records('partNumber'), qty: 5 };
  const otherJob = await as('controller')('addJob', {
    body: { plannerRef: 'Other', registration: 'B2', description: 'MOT', plannedDate: TODAY },
  });
  await as('parts')('addPart', { params: { id: otherJob.id }, body });
  await as('parts')('issuePart', { params: { id: body.id } });

  await expect.poll(() => screen.value()[0].onHand).toBe(0);
});

test('History follows the documents of an earlier visit', async ({ server }) => {
  const { as, records, grantOf, headersOf, userIds } = await ownDealership(server);
  const earlier = await records('runningJob');
  const plan = {
    plannerRef: 'Next',
    description: 'MOT',
    plannedDate: TODAY,
    allocatedTechId: userIds.technician,
  };
  const { id } = await as('controller')('addJob', {
    body: { ...plan, registration: await records('registration') },
  });
  const screen = await watch(server, await grantOf('technician'), ['getJobHistory', { params: { id } }]);
  const documents = () => JSON.stringify(screen.value());

  const form = { id: randomUUID(), kind: 'document', jobId: earlier };
  await send(server, 'POST /media', { form }, headersOf('controller'));
  await expect.poll(documents).toContain(form.id);
  await as('controller')('removeMedia', { params: { id: form.id } });
  await expect.poll(documents).not.toContain(form.id);
});

test("a live update's fetch that fails is tried again", async ({ server, tech, controller }) => {
  const { id } = await tech.job('1042');
  let failures = 0;
  const failing = async (url, init) =>
    failures-- > 0
      ? Response.json(
          { error: { code: 'busy', message: 'Busy' } },
          { status: 503, headers: { 'x-server-time': server.clock.now() } },
        )
      : fetch(url, init);
  const screen = await watch(server, await server.signIn('controller'), ['getBoard', {}], { fetch: failing });

  failures = 2;
  await controller.call('changeJob', { params: { id }, body: { cancelled: true } });

  await expect.poll(() => screen.value().cancelled.map((job) => job.id)).toContain(id);
});

test('a long menu is not sent again after a restart, and a change to it comes as a difference', async ({
  server,
  tech,
  controller,
}) => {
  const rows = Array.from({ length: 300 }, (_, item) => `"Réparation ""${item}""",30,10.00,45.00`);
  const csv = ['name,labourMinutes,partsPrice,labourPrice', ...rows].join('\n');
  await send(server, 'POST /imports/:kind', { params: ['menu'], csv }, await controller.headers());
  const first = await watch(server, tech, MENU);
  first.session.close();
  let longest = 0;
  async function measuring(url, init) {
    const answer = await fetch(url, init);
    longest = Math.max(longest, (await answer.clone().text()).length);
    return answer;
  }
  const screen = await watch(server, tech, MENU, { store: first.session.device.store, fetch: measuring });
  await screen.session.refresh();

  await controller.call('saveMenuItem', {
    params: { id: screen.value()[150].id },
    body: { labourMinutes: 12 },
  });

  await expect.poll(screen.value).toEqual(await tech.call('listMenuItems'));
  expect(longest).toBeLessThan(3000);
});

test("a proxy's 413 refuses that file, and the next one goes", async ({ server, tech }) => {
  const { id: jobId } = await tech.job('1042');
  const [large, small] = [randomUUID(), randomUUID()];
  const files = {
    release: async () => {},
    upload: ({ input: { body: form } }, client) =>
      client.exchange(async (headers) => {
        if (form.id === large) return { status: 413, body: '<h1>Too large</h1>', serverTime: null };
        const answer = await send(server, 'POST /media', { form }, headers);
        return { status: answer.statusCode, body: answer.body, serverTime: answer.headers['x-server-time'] };
      }),
  };
  const screen = await watch(server, tech, ['listJobMedia', { params: { id: jobId } }], { files });
  const { outbox } = screen.session;

  for (const id of [large, small])
    await outbox.add({
      route: 'uploadMedia',
      input: { body: { id, jobId, kind: 'document' } },
      jobId,
      summary: 'File',
    });

  await expect.poll(() => screen.value().map(({ id }) => id)).toContain(small);
  expect(outbox.actions[0]).toMatchObject({ state: 'rejected', rejection: { code: 'too_large' } });
});
