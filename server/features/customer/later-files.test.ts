import { readFile } from 'node:fs/promises';
import { hasUnsentChanges } from '@workshop/core/report/progress';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { drawImage, upload } from '../media/testing/uploads';
import { quotedCheck } from '../reports/testing/sent-report';
import { makeClip } from '../video/testing/clips';

async function film(server, tech, job) {
  const clip = await readFile(await makeClip(server.services.settings.dataDir));
  const { id } = await upload(server, tech, { jobId: job.id, kind: 'video' }, clip);
  await expect.poll(job.vhc, { timeout: 30_000 }).toMatchObject({ video: { id, ready: true } });
  return id;
}

test('a removed photo leaves the page at once, and stays in the record', async ({ server, tech }) => {
  const job = await quotedCheck(tech);
  const image = await drawImage().png().toBuffer();
  const photo = await upload(server, tech, { jobId: job.id, kind: 'photo', vhcItemId: job.padsId }, image);
  const customer = await job.send();
  await customer.post('decisions', { decisions: job.approvePads });
  await tech.call('removeMedia', { params: photo });

  expect((await fetch(`${customer.link}/media/${photo.id}`)).status).toBe(404);
  expect(await customer.page()).not.toContain(photo.id);
  expect((await job.report()).filesRemoved).toBe(1);

  await job.send();
  expect((await job.report()).filesRemoved).toBe(0);
  expect((await customer.read()).total).toBe('189.00');
  const { html } = await tech.call('getAuthorityRecord', { params: job.params });
  expect(html).toMatch(/File taken off the page[^]+<h2>Version 1<\/h2>[^]+data:image\/jpeg/);
});

test('under compulsory review, a video recorded after sending needs a review that saw it', async ({
  server,
  tech,
  controller,
}) => {
  await controller.call('changeDealership', { body: { requireReview: true } });
  const job = await quotedCheck(tech);
  const review = (videoId) => controller.call('markVhcReviewed', { params: job.params, body: { videoId } });
  await review(null);
  const customer = await job.send();

  const videoId = await film(server, tech, job);
  for (const options of [{}, { waitForVideo: true }, { resend: true }])
    await expect(job.send(options)).rejects.toMatchObject({ code: 'not_ready' });
  await expect(review(null)).rejects.toMatchObject({ code: 'stale_revision' });
  expect((await customer.read()).videoUrl).toBeNull();

  await review(videoId);
  await job.send();
  expect((await customer.read()).videoUrl).toContain(videoId);
});

test('a video recorded after the confirmation reaches the same link, and asks nothing', async ({
  server,
  tech,
}) => {
  const job = await quotedCheck(tech);
  const customer = await job.send();
  await customer.confirm('Sam', job.approvePads);
  await film(server, tech, job);
  expect(hasUnsentChanges(await job.vhc())).toBe(true);

  await job.send();
  const { videoUrl, ...report } = await customer.read();
  expect((await fetch(server.url + videoUrl)).status).toBe(200);
  expect(report).toMatchObject({ state: 'confirmed', total: '189.00' });
  expect(hasUnsentChanges(await job.vhc())).toBe(false);
  expect((await tech.call('getReportOverview')).waiting).toEqual([]);
});
