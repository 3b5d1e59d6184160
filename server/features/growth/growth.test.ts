import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DAY, MINUTE } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { bookPruning, PRUNING } from '../../platform/housekeeping';
import { isSpent } from '../../platform/spent-actions';
import { transact } from '../../platform/work';
import { test } from '../../testing/fixtures';
import { scratchFolder } from '../../testing/scratch';
import { appendToFeed } from '../feed/append';
import { drawImage, filesHeld, upload } from '../media/testing/uploads';
import { PADS } from '../reports/testing/sent-report';
import { inspect } from '../vhc/testing/inspect';
import { makeClip } from '../video/testing/clips';

const patiently = { timeout: 50_000 };

async function pruneAfter(server, days) {
  server.clock.advance(days * DAY + MINUTE);
  await bookPruning(server.services);
  server.services.taskAdded.emit(PRUNING);
  await expect
    .poll(() => server.db.selectFrom('tasks').select('id').where('kind', '=', PRUNING).execute(), patiently)
    .toEqual([]);
}

test('a repeat changes nothing however late it is, and a late first try is still applied', async ({
  server,
  tech,
}) => {
  const job = await inspect(tech, '1042');
  const [first, neverSent] = [
    { note: 'First', actionId: randomUUID() },
    { status: 'urgent', actionId: randomUUID() },
  ];
  const answer = await job.edit(PADS, first);
  await job.edit(PADS, { note: 'Second' });
  const others = Array.from({ length: 700 }, () => ({
    userId: tech.user.id,
    id: first.actionId.slice(0, 8) + randomUUID().slice(8),
  }));
  await server.db
    .insertInto('actions')
    .values(others.map((key) => ({ ...key, route: 'markRestOk', at: server.clock.now() })))
    .execute();

  await pruneAfter(server, 13);
  expect(await job.edit(PADS, first)).toEqual(answer);
  await pruneAfter(server, 400);
  expect(await server.db.selectFrom('actions').select('id').execute()).toEqual([]);
  for (const key of others) expect(await isSpent(server.db, key)).toBe(true);
  for (let tries = 0; tries < 2; tries++)
    await expect(job.edit(PADS, first)).rejects.toMatchObject({ code: 'already_applied' });
  expect(await job.edit(PADS, neverSent)).toMatchObject({ note: 'Second', status: 'urgent' });
});

test('the feed loses only what every reader has passed, three weeks after it was read', async ({
  server,
  tech,
  controller,
}) => {
  const { id } = await tech.job('1042');
  const append = (count) =>
    transact(server.services, tech, async (work) => {
      for (let n = 0; n < count; n++) await appendToFeed(work, id, 'clocking', {});
    });
  const [dms, payroll] = [
    await controller.call('addPlannerKey', { body: { name: 'DMS' } }),
    await controller.call('addPlannerKey', { body: { name: 'Payroll' } }),
  ];
  await controller.call('addPlannerKey', { body: { name: 'Only sends jobs' } });
  const read = async ({ key }, after) =>
    (
      await fetch(`${server.url}/planner/feed?limit=1000&after=${after}`, {
        headers: { authorization: `Bearer ${key}` },
      })
    ).json();
  const keptAfter = async (days) => {
    await pruneAfter(server, days);
    return (await server.db.selectFrom('feedEntries').select('id').execute()).length;
  };

  await append(450);
  expect(await keptAfter(400)).toBe(450);
  await read(dms, (await read(dms, 0)).cursor);
  await read(payroll, 11);
  expect(await keptAfter(20)).toBe(450);
  expect(await keptAfter(1)).toBe(440);
  expect((await read(payroll, 11)).entries).toHaveLength(439);

  await controller.call('revokePlannerKey', { params: { id: payroll.id } });
  await append(2);
  expect(await keptAfter(400)).toBe(3);
  expect((await read(dms, 450)).entries.map(({ cursor }) => cursor)).toEqual([451, 452]);
  expect(await read(dms, 448)).toMatchObject({ error: { code: 'cursor_pruned' } });
  expect((await read(dms, 0)).entries).toHaveLength(3);
});

test('videos are kept until a dealership sets an age, and then only finished jobs lose theirs', async ({
  server,
  tech,
  controller,
  other,
}) => {
  const clip = await readFile(await makeClip(scratchFolder(), { seconds: 0.2 }));
  const [ended, open] = [await tech.job('1042'), await tech.job('1043')];
  const photo = await upload(
    server,
    tech,
    { jobId: ended.id, kind: 'photo' },
    await drawImage().png().toBuffer(),
  );
  const videos = [];
  for (const { id: jobId } of [ended, open]) {
    const params = { id: (await upload(server, tech, { jobId, kind: 'video' }, clip)).id };
    await expect
      .poll(() => tech.call('getMedia', { params }), patiently)
      .toMatchObject({ processing: 'ready' });
    videos.push(await tech.call('getMedia', { params }));
  }
  await controller.call('changeJob', { params: { id: ended.id }, body: { cancelled: true } });
  const useAfter = async (days) => {
    await pruneAfter(server, days);
    return controller.call('getDiskUse');
  };
  const all = { photoBytes: photo.sizeBytes, videoBytes: videos[0].sizeBytes + videos[1].sizeBytes };

  await other.call('setRetention', { body: { videoMonths: 1 } });
  expect(await useAfter(350)).toMatchObject(all);
  await controller.call('setRetention', { body: { videoMonths: 12 } });
  expect(await useAfter(0)).toMatchObject(all);
  expect(await useAfter(20)).toMatchObject({ ...all, videoBytes: videos[1].sizeBytes });
  await expect
    .poll(async () => (await filesHeld(server)).join(), patiently)
    .not.toContain(videos[0].storageRef);
  expect((await filesHeld(server)).join()).toContain(videos[1].storageRef);
  const theirs = await other.call('getDiskUse');
  expect(theirs).toMatchObject({ photoBytes: 0, videoBytes: 0 });
  expect(theirs.databaseBytes).toBeGreaterThan(100_000);
});
