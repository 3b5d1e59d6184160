import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { tap } from '../clock/testing/tap';

const move = (controller, { id }, from, to) =>
  controller.call('moveJob', {
    params: { id },
    body: { from: from?.user.id ?? null, to: to?.user.id ?? null },
  });

test('a move pauses whoever had the job, and a second one from a stale board is refused', async ({
  controller,
  tech,
  tech2,
}) => {
  const job = await tech.job('1042');
  await tap(tech, job, 'on');
  expect(await move(controller, job, tech, tech2)).toMatchObject({
    allocatedTechId: tech2.user.id,
    running: [],
  });
  for (const from of [tech, null])
    await expect(move(controller, job, from, tech)).rejects.toMatchObject({ code: 'job_moved' });
  await expect(move(controller, job, tech2, controller)).rejects.toMatchObject({
    fields: { to: 'Choose an active technician' },
  });
});

test("of a shared job, only the one technician's part moves", async ({ server, controller, tech, tech2 }) => {
  const [tech3, tech4] = [await server.signIn('tech3'), await server.signIn('tech4')];
  const job = await tech.job('1042');
  const params = { id: job.id };
  const lines = [...job.lines, { description: 'MOT', minutes: 30, techId: tech2.user.id }];
  await controller.call('changeJob', { params, body: { lines } });
  const staffAfter = async (from, to) => {
    const moved = await move(controller, job, from, to);
    return [...moved.lines.map(({ techId }) => techId), ...moved.helpers.map(({ id }) => id)];
  };
  const ids = (...people) => people.map(({ user }) => user.id);
  expect(await staffAfter(tech2, tech3)).toEqual(ids(tech, tech3));
  expect(await staffAfter(tech, tech2)).toEqual(ids(tech2, tech3));
  await tech.call('joinJob', { params });
  expect(await staffAfter(tech, tech4)).toEqual(ids(tech2, tech3, tech4));
  expect(await staffAfter(tech3, null)).toEqual(ids(tech2, tech2, tech4));
});

test('the search finds recent jobs by part of a number, plate or name, and old ones by the whole', async ({
  controller,
}) => {
  const old = {
    plannerRef: 'WIP-77',
    registration: 'AB12 CDE',
    plannedDate: '2025-01-06',
    description: 'MOT',
  };
  await controller.call('addJob', { body: old });
  const found = async (search) =>
    (await controller.call('searchJobs', { query: { search } })).map((job) => job.plannerRef);
  expect(await found('wip-77')).toEqual(['WIP-77']);
  expect(await found('ab12 cde')).toEqual(expect.arrayContaining(['1042', 'WIP-77']));
  expect(await found('68 xy')).toEqual(['1043']);
  expect(await found('morg')).toEqual(['1045']);
  expect(await found('046')).toEqual(['1046']);
  for (const odd of ['%', '_', "'", '!', '\\']) expect(await found(odd)).toEqual([]);
});
