import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { samplePdf } from '../server/demo/sample-pdf';
import { drawImage, holdNextRead, upload } from '../server/features/media/testing/uploads';
import { quotedCheck } from '../server/features/reports/testing/sent-report';
import {
  describeVideo,
  ffmpeg,
  makeClip,
  makePortraitClip,
  scenesOf,
} from '../server/features/video/testing/clips';
import {
  button,
  chooseFiles,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  screenshot,
  test,
} from './support';

const PROCESSING = { timeout: 60_000 };

async function restart(page) {
  await page.evaluate('navigator.serviceWorker.ready.then(() => true)');
  await page.reload();
}

test('Acceptance 11: a submitted video goes from processing to ready and starts with the intro', async ({
  device,
  api,
  server,
}, info) => {
  const folder = info.outputPath();
  const camera = info.outputPath('camera.y4m');
  const [intro, outro] = await Promise.all(
    ['red', 'blue'].map((colour) => makeClip(folder, { colour, seconds: 0.6 })),
  );
  await ffmpeg('-f', 'lavfi', '-i', 'color=lime:s=320x180:d=0.2', '-pix_fmt', 'yuv420p', camera);

  const desk = await device({ as: 'controller', at: '/app/admin/branding', size: 'desk' });
  await chooseFiles(desk, 'Upload intro', {
    name: 'intro.mp4',
    mimeType: 'video/mp4',
    buffer: await samplePdf(['Not a clip']),
  });
  await expect(desk.getByRole('alert')).toContainText('Choose an MP4, MOV or WebM file');
  await chooseFiles(desk, 'Upload intro', intro);
  await chooseFiles(desk, 'Upload outro', outro);
  await chooseFiles(desk, 'Upload logo', {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await drawImage(200, 60).png().toBuffer(),
  });
  await expect(desk.getByText('Ready')).toHaveCount(2, PROCESSING);
  await screenshot(desk, 'branding');
  await expectAccessible(desk);
  await button(desk, 'Play the intro').click();
  await expect(desk.locator('video')).toHaveJSProperty('ended', true);
  await desk.close();

  const tech = await api('tech');
  const job = await quotedCheck(tech);
  const page = await device({ as: 'tech', at: `/app/jobs/${job.id}?tab=vhc`, camera, keepsAppFiles: true });
  await button(page, 'Record video').tap();
  await button(page, 'Start recording').tap();
  await expect(page.getByRole('timer').filter({ hasText: '/ 3:00' })).not.toHaveText('0:00 / 3:00');
  await screenshot(page, 'recording');
  await button(page, 'Stop recording').tap();
  await expect(page.getByLabel('Your recording')).toBeVisible();

  // A recording outlives a restart both before and after it is submitted.
  await restart(page);
  await expect(page.getByLabel('Your recording')).toHaveJSProperty('videoWidth', 320);
  await screenshot(page, 'preview');
  await goOffline(page);
  await button(page, 'Submit').tap();
  await expect(page.getByText('Waiting for a connection').last()).toBeVisible();
  await screenshot(page, 'submitted');
  await button(page, 'Back to the health check').tap();
  await restart(page);
  await expect(page.getByRole('group', { name: 'Video' })).toContainText('Waiting for a connection');
  const letProcess = holdNextRead(server);
  await goOnline(page);
  await expect(page.getByText('Processing')).toBeVisible(PROCESSING);
  letProcess();
  await expect(page.getByText('Ready', { exact: true })).toBeVisible(PROCESSING);
  await screenshot(page, 'video-ready');

  await button(page, 'Play the video').tap();
  await expect(page.locator('video')).toHaveJSProperty('ended', true, PROCESSING);
  const [red, green] = await page.locator('video').evaluate(async (video) => {
    await new Promise((resolve) => Object.assign(video, { onseeked: resolve, currentTime: 0 }));
    const canvas = new OffscreenCanvas(1, 1).getContext('2d');
    canvas.drawImage(video, 0, 0, 1, 1);
    return [...canvas.getImageData(0, 0, 1, 1).data];
  });
  expect([red > 200, green < 60]).toEqual([true, true]);
  await screenshot(page, 'playing');

  const finished = info.outputPath('finished.mp4');
  const save = async (url) => writeFile(finished, await (await page.request.get(url)).body());
  await save(await page.locator('video').getAttribute('src'));
  expect(await scenesOf(finished)).toEqual(['red', 'lime', 'blue']);
  expect((await describeVideo(finished)).seconds).toBeGreaterThan(2);

  // A phone's portrait clip takes its place, and reaches the customer upright.
  const portrait = await readFile(await makePortraitClip(folder, 0.8));
  const letFinish = holdNextRead(server);
  await upload(server, tech, { jobId: job.id, kind: 'video' }, portrait);
  await page.goto(`/app/jobs/${job.id}/send`);
  await button(page, 'Send when the video is ready').tap();
  await expect(page.getByText('Waiting for the video')).toBeVisible();
  letFinish();
  await expect.poll(async () => (await job.report()).link, PROCESSING).not.toBeNull();
  await page.goto((await job.report()).link);
  await page.locator('video').evaluate((video) => video.play());
  await save(await page.locator('video').evaluate((video) => video.currentSrc));
  expect(await scenesOf(finished)).toEqual(['red', 'white/lime', 'blue']);
  expect(await describeVideo(finished)).toMatchObject({
    video: { width: 720, height: 1280 },
    seconds: expect.closeTo(2, 1),
  });
});

test('a report can go ahead of its video, and a video that fails offers Retry', async ({
  device,
  api,
  server,
}, info) => {
  const tech = await api('tech');
  const job = await quotedCheck(tech);
  const clip = await makeClip(info.outputPath(), { colour: 'lime', seconds: 0.2 });
  await writeFile(info.outputPath('junk'), 'not a video');
  await server.services.storage.put('junk', info.outputPath('junk'));
  const letRead = holdNextRead(server);
  await upload(server, tech, { jobId: job.id, kind: 'video' }, await readFile(clip));

  const page = await device({ as: 'tech', at: `/app/jobs/${job.id}?tab=vhc` });
  await button(page, 'Send to customer').tap();
  await button(page, 'Send now without the video').tap();
  await expect.poll(job.report).toMatchObject({ state: 'sent', videoId: null });
  await button(page, 'Back').tap();
  letRead('junk');
  await expect(page.getByText('The video could not be prepared')).toBeVisible(PROCESSING);
  await button(page, 'Retry').tap();
  await expect(button(page, 'Play the video')).toBeVisible(PROCESSING);
});

test('photos outlive a restart, documents upload and open, and a denied camera explains itself', async ({
  device,
  api,
  server,
}) => {
  const tech = await api('tech');
  const job = await quotedCheck(tech);
  const stored = () => tech.call('listJobMedia', { params: { id: job.id } });
  const page = await device({
    as: 'tech',
    at: `/app/jobs/${job.id}?tab=vhc`,
    permissions: [],
    keepsAppFiles: true,
  });
  const photo = {
    name: 'tyre.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawImage(2000, 1000).jpeg().toBuffer(),
  };

  await expect(button(page, 'Take a photo of Nearside front tyre')).toBeVisible();
  await goOffline(page);
  await chooseFiles(page, 'Take a photo of Nearside front tyre', photo);
  await expect(button(page, 'Photo 1 of Nearside front tyre, waiting to upload')).toBeVisible();
  await restart(page);
  await button(page, 'Photo 1 of Nearside front tyre, waiting to upload').tap();
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1600);
  await screenshot(page, 'photo');
  await button(page, 'Close').tap();
  await screenshot(page, 'photo-waiting');
  await goOnline(page);
  await button(page, 'Photo 1 of Nearside front tyre').tap(PROCESSING);
  const [{ url, vhcItemId }] = await stored();
  expect(vhcItemId).toBe(job.tyreId);
  expect((await sharp(await (await page.request.get(server.url + url)).body()).metadata()).width).toBe(1600);
  await button(page, 'Remove photo').tap();
  await button(page, 'Remove').tap();
  await expect.poll(stored).toEqual([]);

  await button(page, 'Record video').tap();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await screenshot(page, 'camera-denied');
  await button(page, 'Back').last().tap();

  await page.getByRole('tab', { name: 'Documents' }).tap();
  await expect(page.getByText('No documents yet')).toBeVisible();
  await screenshot(page, 'documents-empty');
  const pdf = await samplePdf(['Wiring diagram', 'Fuse 12 feeds the horn.'], ['Second page']);
  const file = (name, buffer) => ({ name, mimeType: 'application/pdf', buffer });
  const network = await page.context().newCDPSession(page);
  const limitUploads = (uploadThroughput) =>
    network.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await limitUploads(100_000);
  await chooseFiles(page, 'Choose a file', [
    file('Horn circuit – Ford Focus 2012 onwards, with the revised earth point.pdf', pdf),
    file('Torn.heic', Buffer.from('not a picture')),
    file('Half.pdf', Buffer.concat([pdf.subarray(0, 300)], 2 ** 21)),
    file('Huge.pdf', Buffer.alloc(20 * 2 ** 20 + 1)),
  ]);
  await expect(page.getByText('“Torn.heic” could not be read')).toBeVisible();
  await expect(page.getByText('Huge.pdf: This file is larger than 20 MB')).toBeVisible();
  await expect(page.getByText(/^Uploading [1-9]\d?%/)).toBeVisible();
  await limitUploads(-1);
  await expect(page.getByText('This PDF is damaged or was cut short').first()).toBeVisible();
  await chooseFiles(page, 'Take a photo', photo);
  await expect(button(page, /^Open Photo \d+ \w+ \d{4} \d\d\.\d\d\.\d\d\.jpg$/)).toBeVisible();
  await screenshot(page, 'documents');
  await expectAccessible(page);
  await button(page, 'Remove Half.pdf').tap();
  await expect(page.getByText('Half.pdf')).toHaveCount(0);

  const viewer = page.frameLocator('iframe');
  await page.getByRole('button', { name: 'Open Horn circuit' }).tap();
  await expect(viewer.getByText('Fuse 12 feeds the horn.')).toBeVisible();
  await expect(viewer.getByText('Page 1 of 2')).toBeVisible();
  await screenshot(page, 'pdf');
  const sheetWidth = async () => (await viewer.locator('.page').first().boundingBox()).width;
  const fitted = await sheetWidth();
  await button(viewer, 'Zoom in').tap();
  expect((await sheetWidth()) / fitted).toBeCloseTo(1.41, 1);
  await button(page, 'Back').last().tap();
  await button(page, /^Open Photo \d+ \w+ \d{4} \d\d\.\d\d\.\d\d\.jpg$/).tap();
  await expect(viewer.getByRole('img')).toHaveJSProperty('naturalWidth', 2000);

  await button(page, 'Back').last().tap();
  await goOffline(page);
  await expect(page.getByText('Offline – will sync')).toBeVisible();
  await button(page, /^Open Photo \d+ \w+ \d{4} \d\d\.\d\d\.\d\d\.jpg$/).tap();
  await expect(page.getByText('Documents need a connection')).toBeVisible();
  await goOnline(page);
  await expect(viewer.getByRole('img')).toBeVisible();
});
