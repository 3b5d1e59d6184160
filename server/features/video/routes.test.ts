import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, vi } from 'vitest';
import { test } from '../../testing/fixtures';
import { keyOf } from '../media/files';
import { filesHeld, holdNextRead, upload } from '../media/testing/uploads';
import { quotedCheck } from '../reports/testing/sent-report';
import { describeVideo, makeClip, scenesOf } from './testing/clips';

const folder = await mkdtemp(join(tmpdir(), 'video-'));
afterAll(() => rm(folder, { recursive: true }));
const [red, lime, blue] = await Promise.all(
  ['red', 'lime', 'blue'].map(async (colour) => readFile(await makeClip(folder, { colour, seconds: 0.2 }))),
);

const videoOn = async (tech) => ({ jobId: (await tech.job('1042')).id, kind: 'video' });

async function settled(device, { id }) {
  const read = () => device.call('getMedia', { params: { id } });
  await expect.poll(read, { timeout: 150_000 }).not.toMatchObject({ processing: 'processing' });
  return read();
}

async function download(url) {
  const path = join(folder, 'download.mp4');
  await writeFile(path, Buffer.from(await (await fetch(url)).arrayBuffer()));
  return path;
}

async function spoilNextClip(server) {
  await writeFile(join(folder, 'junk'), 'not a video');
  await server.services.storage.put('junk', join(folder, 'junk'));
  const release = holdNextRead(server);
  return () => release('junk');
}

// First, because ffmpeg is remembered once it has been found.
test('without ffmpeg the server runs, and says why there is no video', async ({ server, tech }) => {
  vi.stubEnv('PATH', folder);
  const { unavailable } = await tech.call('getVideoSupport');
  const refusal = await upload(server, tech, await videoOn(tech), lime).catch((error) => error);
  vi.unstubAllEnvs();
  expect(unavailable).toContain('ffmpeg is not installed');
  expect(refusal).toMatchObject({ status: 409, message: unavailable });
  expect(await tech.call('getVideoSupport')).toEqual({ unavailable: null });
});

test('the intro and outro are encoded once, and joined to each video', async ({
  server,
  tech,
  controller,
}) => {
  await upload(server, controller, { kind: 'intro' }, red);
  await settled(controller, await upload(server, controller, { kind: 'outro' }, blue));

  const put = vi.spyOn(server.services.storage, 'put');
  const sent = await upload(server, tech, await videoOn(tech), lime);
  expect(sent).toMatchObject({ processing: 'processing', url: null });
  const video = await settled(tech, sent);
  expect(put.mock.calls.map(([key]) => key)).toEqual(
    ['source', 'file', 'preview'].map((part) => keyOf(video, part)),
  );
  expect(video).toMatchObject({
    processing: 'ready',
    mime: 'video/mp4',
    durationSeconds: expect.closeTo(0.6),
  });
  expect(await scenesOf(await download(server.url + video.url))).toEqual(['red', 'lime', 'blue']);
  await expect
    .poll(() => server.services.storage.read(keyOf(video, 'source')).then((kept) => kept.destroy(), String))
    .toContain('no file');
});

test('with no branding, a send that waited goes out with the recording alone, until that is removed', async ({
  server,
  tech,
}) => {
  const job = await quotedCheck(tech);
  const release = holdNextRead(server);
  const video = await upload(server, tech, await videoOn(tech), lime);
  await job.send({ waitForVideo: true });
  expect(await job.report()).toMatchObject({ waitingForVideo: true, link: null });
  release();
  await settled(tech, video);
  const { link, videoId } = await job.report();
  expect(videoId).toBe(video.id);

  expect((await describeVideo(await download(`${link}/media/${video.id}`))).seconds).toBeCloseTo(0.2, 1);
  await tech.call('removeMedia', { params: video });
  expect(await tech.call('listJobMedia', { params: job })).toEqual([]);
  expect((await fetch(`${link}/media/${video.id}`)).status).toBe(404);
});

test('a held send goes first, and then dealerships take turns', async ({
  server,
  tech,
  controller,
  other,
}) => {
  const job = await quotedCheck(tech);
  const put = vi.spyOn(server.services.storage, 'put');
  const release = holdNextRead(server);
  const otherJobs = (await controller.call('listJobs', { query: { date: 'today' } })).filter(
    ({ plannerRef }) => plannerRef !== '1042',
  );
  const videos = [];
  for (const { id } of otherJobs.slice(0, 3))
    videos.push(await upload(server, controller, { jobId: id, kind: 'video' }, lime));
  const theirs = await upload(server, other, { kind: 'intro' }, red);
  const held = await upload(server, tech, await videoOn(tech), lime);
  await job.send({ waitForVideo: true });
  release();
  await settled(controller, videos[2]);

  const finished = put.mock.calls.map(([key]) => key).filter((key) => key.endsWith('preview'));
  expect(finished).toEqual(
    [videos[0], held, theirs, videos[1], videos[2]].map((each) => keyOf(each, 'preview')),
  );
});

test('a video that fails says so, and can be retried', async ({ server, tech }) => {
  (await spoilNextClip(server))();
  const video = await settled(tech, await upload(server, tech, await videoOn(tech), lime));
  expect(video).toMatchObject({
    processing: 'failed',
    failure: expect.stringContaining('damaged'),
    url: null,
  });
  expect(await tech.call('retryMedia', { params: video })).toMatchObject({
    processing: 'processing',
    failure: null,
  });
  expect(await settled(tech, video)).toMatchObject({ processing: 'ready' });
});

test('a video that is cut short is refused, and one that is replaced unsent is deleted', async ({
  server,
  tech,
}) => {
  const fields = await videoOn(tech);
  await expect(upload(server, tech, fields, lime.subarray(0, lime.length / 2))).rejects.toMatchObject({
    status: 422,
    message: expect.stringContaining('cut short'),
  });
  expect(await filesHeld(server)).toEqual([]);

  const release = holdNextRead(server);
  const first = await upload(server, tech, fields, red);
  const second = await upload(server, tech, fields, lime);
  release();
  await settled(tech, second);
  expect((await tech.call('listJobMedia', { params: { id: fields.jobId } })).map(({ id }) => id)).toEqual([
    second.id,
  ]);
  await expect.poll(async () => (await filesHeld(server)).join()).not.toContain(first.storageRef);
});

test('a video stays until its replacement is ready, and does not go out in its place unasked', async ({
  server,
  tech,
}) => {
  const job = await quotedCheck(tech);
  const fields = await videoOn(tech);
  const videos = async () =>
    (await tech.call('listJobMedia', { params: job })).map(({ id, processing }) => [id, processing]);
  const first = await settled(tech, await upload(server, tech, fields, red));
  server.clock.advance(1000);
  const fail = await spoilNextClip(server);
  const second = await upload(server, tech, fields, lime);
  await job.send({ waitForVideo: true });
  fail();
  await settled(tech, second);
  expect(await videos()).toEqual([
    [first.id, 'ready'],
    [second.id, 'failed'],
  ]);
  expect(await job.report()).toMatchObject({ link: null, waitingForVideo: false });
  await job.send();
  expect(await job.report()).toMatchObject({ videoId: first.id });

  await settled(tech, await tech.call('retryMedia', { params: second }));
  expect(await videos()).toEqual([[second.id, 'ready']]);
});

test('an intro stays when its replacement fails', async ({ server, controller }) => {
  const first = await settled(controller, await upload(server, controller, { kind: 'intro' }, red));
  (await spoilNextClip(server))();
  const failed = await settled(controller, await upload(server, controller, { kind: 'intro' }, blue));
  await controller.call('removeMedia', { params: failed });
  expect((await controller.call('getBranding')).intro).toMatchObject({ id: first.id, processing: 'ready' });
});
