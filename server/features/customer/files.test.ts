import { readFile } from 'node:fs/promises';
import { DAY } from '@workshop/core/time/calendar';
import sharp from 'sharp';
import { expect } from 'vitest';
import { transact } from '../../platform/work';
import { test } from '../../testing/fixtures';
import { drawImage, upload } from '../media/testing/uploads';
import { releaseHeldSend } from '../reports/send';
import { customerAt, PADS, quotedCheck } from '../reports/testing/sent-report';
import { makeClip } from '../video/testing/clips';

test('a link reaches only the photos that it shows, and only while it works', async ({
  server,
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  const image = await drawImage(600, 600).png().toBuffer();
  const addPhoto = () => upload(server, tech, { jobId: job.id, kind: 'photo', vhcItemId: job.padsId }, image);
  const shown = await addPhoto();
  await upload(server, controller, { kind: 'logo' }, image);
  const { link, page } = await job.send();
  const later = await addPhoto();

  const paths = [`media/${shown.id}`, `media/${shown.id}/small`, 'logo', `media/${later.id}`];
  const statuses = () => Promise.all(paths.map(async (path) => (await fetch(`${link}/${path}`)).status));
  expect(await statuses()).toEqual([200, 200, 200, 404]);
  expect((await fetch(`${link}/${paths[0]}`)).headers.get('cache-control')).toBe('private, no-store');
  expect(await page()).toContain('/logo"');
  const logo = await (await fetch(`${link}/logo`)).arrayBuffer();
  expect(await sharp(Buffer.from(logo)).metadata()).toMatchObject({ width: 80, height: 80 });
  expect(
    (await tech.call('getAuthorityRecord', { params: job.params })).html.match(/data:image\/jpeg/g),
  ).toHaveLength(1);

  server.clock.advance(7 * DAY);
  expect(await statuses()).toEqual([404, 404, 404, 404]);
});

test('a send waits for its video, which is then served in ranges', async ({ server, tech }) => {
  const job = await quotedCheck(tech);
  const clip = await readFile(await makeClip(server.services.settings.dataDir));
  const video = await upload(server, tech, { jobId: job.id, kind: 'video' }, clip);
  await job.send({ waitForVideo: true });
  await expect.poll(job.report, { timeout: 30_000 }).toMatchObject({ state: 'sent', videoId: video.id });

  const { videoUrl } = await customerAt((await job.report()).link).read();
  const answer = await fetch(server.url + videoUrl, { headers: { range: 'bytes=0-1' } });
  expect([answer.status, (await answer.arrayBuffer()).byteLength]).toEqual([206, 2]);
});

test('a send that waits for its video can be cancelled, and stops if either changes', async ({
  server,
  tech,
}) => {
  const job = await quotedCheck(tech);
  // No task is queued for this record, so it stays as the test sets it.
  const video = {
    id: 'video',
    kind: 'video',
    fileName: '',
    mime: 'video/mp4',
    sizeBytes: 1,
    storageRef: 'none',
    at: 0,
  };
  const owners = { jobId: job.id, dealershipId: tech.dealership.id };
  await server.db
    .insertInto('media')
    .values({ ...video, ...owners, processing: 'processing' })
    .execute();
  const videoBecomes = (processing) =>
    transact(server.services, tech, async (work) => {
      await work.db.updateTable('media').set({ processing }).execute();
      await releaseHeldSend(work, job.id);
    });

  await job.send({ waitForVideo: true });
  expect(await job.report()).toMatchObject({ state: 'draft', waitingForVideo: true, link: null });
  expect((await tech.call('cancelHeldSend', { params: job.params })).waitingForVideo).toBe(false);

  await job.send({ waitForVideo: true });
  await videoBecomes('failed');
  expect(await job.report()).toMatchObject({
    link: null,
    setback: expect.stringContaining('could not be prepared'),
  });

  await videoBecomes('processing');
  await job.send({ waitForVideo: true });
  await job.edit(PADS, { note: 'Reworded' });
  await videoBecomes('ready');
  expect(await job.report()).toMatchObject({ link: null, setback: expect.stringContaining('has changed') });

  await videoBecomes('processing');
  expect((await (await job.send()).read()).videoUrl).toBeNull();

  await job.send({ waitForVideo: true });
  await tech.call('correctContact', { params: job.params, body: { contact: '07700 900999' } });
  await videoBecomes('ready');
  expect(await job.report()).toMatchObject({ state: 'sent', videoId: video.id });
});
