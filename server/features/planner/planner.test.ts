import { appendFile, readFile, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { readAnswer } from '@workshop/core/api/answer';
import { MINUTE, SECOND } from '@workshop/core/time/calendar';
import { expect, vi } from 'vitest';
import { transact } from '../../platform/work';
import { test as base } from '../../testing/fixtures';
import { tap } from '../clock/testing/tap';
import { fixture } from '../imports/testing/send-file';
import { appendToFeed } from '../feed/append';
import { folderWatcher } from './watched-folder';

async function connect(server, controller) {
  const { key, id } = await controller.call('addPlannerKey', { body: { name: 'DMS' } });
  const call = async (url, body, type = 'application/json') => {
    const headers = { authorization: `Bearer ${key}`, 'content-type': type };
    const answer = await server.app.inject({
      method: body ? 'POST' : 'GET',
      url: `/planner/${url}`,
      headers,
      body,
    });
    return readAnswer({ status: answer.statusCode, body: answer.body });
  };
  return Object.assign(call, { key, id });
}

const test = base.extend({
  dms: async ({ server, controller }, use) => use(await connect(server, controller)),
});

const booking = (plannerRef) => ({
  plannerRef,
  plannedDate: '2027-02-03',
  technician: 'tech@demo.example',
  registration: `X${plannerRef}`,
  description: 'Service',
  allottedMinutes: 60,
});
const refs = async (device) => (await device.call('listJobs')).map(({ plannerRef }) => plannerRef);

test('a key reaches only the planner routes of its own dealership, and stops at once when revoked', async ({
  server,
  dms,
  controller,
  other,
}) => {
  await dms('jobs', [booking('1')]);
  expect(await refs(other)).toEqual([]);
  const { keys } = await controller.call('getPlannerStatus');
  expect(keys).toMatchObject([
    { name: 'DMS', ending: dms.key.slice(-4), lastUsedAt: '2027-02-03T09:00:00.000Z' },
  ]);
  expect(JSON.stringify(await server.db.selectFrom('plannerKeys').selectAll().execute())).not.toContain(
    dms.key,
  );

  const status = async (url, headers) => (await server.app.inject({ url, headers })).statusCode;
  expect(await status('/jobs', { authorization: `Bearer ${dms.key}` })).toBe(401);
  expect(await status('/planner/feed', await controller.headers())).toBe(401);

  await expect(other.call('revokePlannerKey', { params: { id: dms.id } })).rejects.toMatchObject({
    status: 404,
  });
  await controller.call('revokePlannerKey', { params: { id: dms.id } });
  await expect(dms('feed')).rejects.toMatchObject({ status: 401, code: 'bad_key' });
});

test('the planner reorders, reallocates, changes hours and cancels, and clocked time survives it all', async ({
  server,
  dms,
  tech,
  tech2,
  controller,
}) => {
  expect(await dms('jobs', ['1', '2', '3'].map(booking))).toMatchObject({ created: 3 });
  await dms('jobs', [{ plannerRef: '3' }, { plannerRef: '1' }]);
  expect((await refs(tech)).slice(3)).toEqual(['3', '2', '1']);

  const { id } = await tech.job('1');
  await tap(tech, { id }, 'on');
  server.clock.advance(10 * MINUTE);
  await dms('jobs', [{ plannerRef: '1', technician: 'Nair, Priya', allottedHours: 2 }]);
  expect(await refs(tech2)).toEqual(['1045', '1046', '1']);
  expect(await tech2.job('1')).toMatchObject({
    status: 'paused',
    workedSeconds: 600,
    allottedMinutes: 120,
    description: 'Service',
  });

  await dms('jobs', [{ plannerRef: '1', cancelled: true }]);
  expect(await controller.call('getJob', { params: { id } })).toMatchObject({
    status: 'cancelled',
    workedSeconds: 600,
  });
  await dms('jobs', [{ plannerRef: '1', status: 'Booked', technician: null }]);
  expect(await controller.job('1')).toMatchObject({ status: 'paused', allocatedTechId: null });
});

test('the API takes files too, and Admin shows each sync with its rejected rows', async ({
  dms,
  controller,
}) => {
  await expect(dms('jobs', [{ plannerRef: '1', alottedHours: 2 }])).rejects.toThrow(
    '"alottedHours" is not a field',
  );
  await expect(dms('jobs', booking('1'))).rejects.toThrow('Send an array');
  await dms('jobs?fileName=day.csv', fixture('planner-bad-rows.csv'), 'text/csv');
  for (let sent = 0; sent < 12; sent++) await dms('jobs', [{ plannerRef: '5201' }]);

  const { syncs } = await controller.call('getPlannerStatus');
  expect(syncs).toHaveLength(11);
  expect(syncs.at(-1)).toMatchObject({
    source: 'api',
    fileName: 'day.csv',
    result: { created: 2, rejectedRows: 2 },
  });
});

test('the feed pages through clockings in order, the same each time, to their own dealership alone', async ({
  server,
  dms,
  tech,
  other,
}) => {
  const [first, second] = [await tech.job('1042'), await tech.job('1043')];
  await tap(tech, first, 'on');
  server.clock.advance(MINUTE);
  await tap(tech, second, 'on');
  await tap(tech, second, 'off');

  const page = await dms('feed?limit=1');
  expect(page).toMatchObject({
    cursor: 1,
    more: true,
    entries: [
      {
        kind: 'clocking',
        plannerRef: '1042',
        registration: 'AB12CDE',
        person: { email: 'tech@demo.example' },
      },
    ],
  });
  const rest = await dms('feed?after=1');
  expect(rest.entries.map(({ plannerRef, data }) => `${plannerRef} ${data.type}`)).toEqual([
    '1042 adjusted',
    '1043 on',
    '1043 off',
  ]);
  expect(rest.entries[0].data).toMatchObject({ status: 'paused', workedSeconds: 60 });
  expect((await dms('feed')).entries).toEqual([...page.entries, ...rest.entries]);
  expect(await dms('feed?after=4')).toEqual({ entries: [], cursor: 4, more: false });
  await expect(dms('feed?after=5')).rejects.toMatchObject({ code: 'cursor_ahead' });
  expect((await (await connect(server, other))('feed')).entries).toEqual([]);
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'an entry that commits after a later one is not stepped over',
  async ({ server, dms, tech }) => {
    const { id } = await tech.job('1042');
    let commit;
    let slow;
    await new Promise((written) => {
      slow = transact(server.services, tech, async (work) => {
        await appendToFeed(work, id, 'clocking', { name: 'slow' });
        await new Promise((resolve) => written((commit = resolve)));
      });
    });
    server.clock.advance(SECOND);
    await transact(server.services, tech, (work) => appendToFeed(work, id, 'clocking', { name: 'quick' }));
    const page = await dms('feed');
    commit();
    await slow;
    const entries = [...page.entries, ...(await dms(`feed?after=${page.cursor}`)).entries];
    expect(entries.map(({ data }) => data.name)).toEqual(['quick', 'slow']);
  },
);

test('two readers each get every entry once while many are written', async ({ server, dms, tech }) => {
  const { id } = await tech.job('1042');
  const writer = async (from) => {
    for (let n = from; n < from + 15; n++)
      await transact(server.services, tech, (work) => appendToFeed(work, id, 'clocking', { n }));
  };
  const reader = async () => {
    const got = [];
    while (got.length < 60) got.push(...(await dms(`feed?limit=7&after=${got.at(-1)?.cursor ?? 0}`)).entries);
    return got.map(({ data }) => data.n);
  };
  const [one, other] = await Promise.all([reader(), reader(), ...[0, 15, 30, 45].map(writer)]);
  expect(new Set(one).size).toBe(60);
  expect(other).toEqual(one);
});

test('of several servers, one imports a dropped file, and only once it is whole', async ({
  server,
  tech,
  controller,
}) => {
  const watchers = [folderWatcher(server.services), folderWatcher(server.services)];
  const lookAfter = async (wait) => {
    server.clock.advance(wait);
    await Promise.all(watchers.map((look) => look()));
    await vi.waitFor(
      async () => expect(await server.db.selectFrom('tasks').selectAll().execute()).toEqual([]),
      10_000,
    );
    return (await controller.call('getPlannerStatus')).syncs;
  };
  await lookAfter(0);
  const folder = path.join((await controller.call('getPlannerStatus')).folder, 'jobs');
  const file = path.join(folder, 'today.csv');

  await writeFile(path.join(folder, 'next.csv.part'), fixture('planner.csv'));
  await writeFile(file, 'WIP,Date,Tech,Reg,Work,Hours\n1,3/2/27,Dan Whitlock,X1,Service,1');
  await lookAfter(0);
  expect(await lookAfter(MINUTE)).toEqual([]);
  await appendFile(file, '.5\n');
  expect(await lookAfter(MINUTE)).toEqual([]);
  expect(await lookAfter(10 * SECOND)).toMatchObject([
    { source: 'folder', fileName: 'today.csv', result: { created: 1 } },
  ]);
  expect(await tech.job('1')).toMatchObject({ allottedMinutes: 90 });

  watchers.push(folderWatcher(server.services));
  await lookAfter(0);
  expect(await lookAfter(3 * MINUTE)).toHaveLength(1);

  await writeFile(path.join(folder, 'z-earlier.csv'), 'Not a planner file\n');
  await utimes(path.join(folder, 'z-earlier.csv'), 1, 1);
  await writeFile(file, (await readFile(file, 'utf8')).replace('1.5', '2.25'));
  await lookAfter(0);
  expect((await lookAfter(10 * SECOND)).slice(0, 2)).toMatchObject([
    { fileName: 'today.csv', result: { updated: 1 } },
    { fileName: 'z-earlier.csv', failure: expect.stringContaining('No column was found') },
  ]);
});
