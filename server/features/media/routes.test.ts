import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { DAY, HOUR } from '@workshop/core/time/calendar';
import sharp from 'sharp';
import { expect } from 'vitest';
import { samplePdf } from '../../demo/sample-pdf';
import { test } from '../../testing/fixtures';
import { inspect } from '../vhc/testing/inspect';
import { stageFile } from './store';
import { drawImage, filesHeld, storedKeys, upload } from './testing/uploads';

const pdf = await samplePdf(['Wiring diagram']);
const jpeg = await drawImage().jpeg().toBuffer();
const fetchFrom = (server, url, headers = {}) => fetch(server.url + url, { headers });
const bytesAt = async (server, url) => Buffer.from(await (await fetchFrom(server, url)).arrayBuffer());
const documentOn = async (device, ref = '1042') => ({ jobId: (await device.job(ref)).id, kind: 'document' });
const listed = (device, id) => device.call('listJobMedia', { params: { id } });

test('a photo is stood upright, shrunk, stripped of its location and given a thumbnail', async ({
  server,
  tech,
}) => {
  const { items } = await (await inspect(tech, '1042')).vhc();
  const { id: vhcItemId, jobId } = items[0];
  const located = await drawImage(2400, 1200)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const photo = await upload(server, tech, { jobId, vhcItemId, kind: 'photo' }, located);

  expect((await sharp(located).metadata()).exif).toBeDefined();
  const full = await sharp(await bytesAt(server, photo.url)).metadata();
  const thumbnail = await sharp(await bytesAt(server, photo.previewUrl)).metadata();
  expect([full.width, full.height, full.exif]).toEqual([800, 1600, undefined]);
  expect([thumbnail.width, thumbnail.height, thumbnail.exif]).toEqual([240, 480, undefined]);

  const photoIds = async () => (await tech.call('getVhc', { params: { id: jobId } })).items[0].photoIds;
  expect(await photoIds()).toEqual([photo.id]);
  await tech.call('removeMedia', { params: { id: photo.id } });
  expect(await photoIds()).toEqual([]);
  expect(await listed(tech, jobId)).toEqual([]);
});

test.for(['webp', 'avif'])(
  '%s is made a JPEG as a photo, and as a document is kept as it came',
  async (format, { server, tech }) => {
    const image = await drawImage().toFormat(format).toBuffer();
    const fields = await documentOn(tech);
    const photo = await upload(server, tech, { ...fields, kind: 'photo' }, image);
    expect(await sharp(await bytesAt(server, photo.url)).metadata()).toMatchObject({
      format: 'jpeg',
      width: 64,
    });
    const document = await upload(server, tech, fields, image);
    expect([document.mime, await bytesAt(server, document.url)]).toEqual([`image/${format}`, image]);
  },
);

test('a document keeps its bytes and name, and is served by Range', async ({ server, tech }) => {
  const saved = await upload(server, tech, await documentOn(tech), pdf, 'Zoë’s <b> 50%.exe');
  expect(saved).toMatchObject({
    fileName: 'Zoë’s <b> 50%.exe',
    mime: 'application/pdf',
    sizeBytes: pdf.length,
    processing: 'ready',
  });
  expect(await bytesAt(server, saved.url)).toEqual(pdf);

  const ranged = async (range) => {
    const answer = await fetchFrom(server, saved.url, { range });
    return [answer.status, answer.headers.get('content-range'), await answer.text()];
  };
  const size = pdf.length;
  expect(await ranged('bytes=0-1')).toEqual([206, `bytes 0-1/${size}`, '%P']);
  expect(await ranged('bytes=-6')).toEqual([206, `bytes ${size - 6}-${size - 1}/${size}`, '%%EOF\n']);
  expect((await ranged('bytes=-99999'))[1]).toBe(`bytes 0-${size - 1}/${size}`);
  expect((await ranged(`bytes=${size}-`)).slice(0, 2)).toEqual([416, `bytes */${size}`]);
  expect((await ranged('nonsense'))[0]).toBe(200);
});

test('a PDF is taken with a mark before its header or padding after its end, and at exactly 20 MB', async ({
  server,
  tech,
}) => {
  const fields = await documentOn(tech);
  const full = Buffer.concat([pdf, Buffer.alloc(20 * 2 ** 20 - pdf.length - 5, ' '), Buffer.from('%%EOF')]);
  for (const content of [Buffer.concat([Buffer.from('\ufeff\r\n'), pdf, Buffer.alloc(3000)]), full]) {
    expect(await upload(server, tech, fields, content)).toMatchObject({ mime: 'application/pdf' });
  }
});

test('a repeated upload makes one record, even when both are sent at once', async ({ server, tech }) => {
  const fields = { ...(await documentOn(tech)), id: randomUUID() };
  const answers = await Promise.all([1, 2].map(() => upload(server, tech, fields, pdf)));
  expect([answers[1], await upload(server, tech, fields, pdf)]).toEqual([answers[0], answers[0]]);
  expect(await listed(tech, fields.jobId)).toHaveLength(1);
  await expect.poll(() => storedKeys(server)).toHaveLength(1);

  const elsewhere = { ...fields, ...(await documentOn(tech, '1043')) };
  await expect(upload(server, tech, elsewhere, pdf)).rejects.toMatchObject({ status: 409 });
});

test('a bad file gets a clear refusal and leaves nothing behind', async ({ server, tech }) => {
  const { jobId } = await documentOn(tech);
  const noisy = await sharp({ create: { width: 200, height: 200, channels: 3, noise: { type: 'gaussian' } } })
    .jpeg()
    .toBuffer();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>');
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  const padded = (size) => Buffer.concat([pdf], size);
  const cases = [
    ['document', padded(20 * 2 ** 20 + 1), 413, 'larger than 20 MB'],
    ['document', padded(25 * 2 ** 20), 413, 'larger than 20 MB'],
    ['document', Buffer.alloc(0), 422, 'empty'],
    ['document', pdf.subarray(0, 400), 422, 'cut short'],
    ['document', Buffer.concat([pdf, pdf.subarray(9, 400)]), 422, 'cut short'],
    ['document', noisy.subarray(0, noisy.length / 2), 422, 'cut short'],
    ['photo', await drawImage(6000, 4400).jpeg({ progressive: true }).toBuffer(), 422, 'than 26 megapixels'],
    ['photo', await drawImage(20_001, 1).png().toBuffer(), 422, 'pixels long'],
    ['document', svg, 415, 'not a PDF or an image'],
    ['document', await drawImage().tiff().toBuffer(), 415, 'JPEG or PNG'],
    ['photo', heic, 415, 'Save it as a JPEG or PNG'],
    ['photo', pdf, 415, 'not an image'],
    ['video', jpeg, 415, 'MP4, MOV or WebM'],
  ];
  for (const [kind, content, status, words] of cases) {
    const refused = upload(server, tech, { jobId, kind }, content, 'claims-to-be.pdf');
    await expect(refused).rejects.toMatchObject({ status, message: expect.stringContaining(words) });
  }
  expect([await listed(tech, jobId), await storedKeys(server), await filesHeld(server)]).toEqual([
    [],
    [],
    [],
  ]);
});

test('an upload that breaks off, or whose form never ends, leaves nothing behind', async ({
  server,
  tech,
}) => {
  const fields = { id: randomUUID(), ...(await documentOn(tech)) };
  const part = (disposition, value) =>
    `--x\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${value}\r\n`;
  const start = [
    ...Object.entries(fields).map(([name, value]) => part(`name="${name}"`, value)),
    part('name="file"; filename="a.pdf"', pdf.toString('latin1')),
  ].join('');
  const headers = { ...(await tech.headers()), 'content-type': 'multipart/form-data; boundary=x' };

  const broken = request(`${server.url}/media`, { method: 'POST', headers }).on('error', () => undefined);
  broken.write(start);
  await expect.poll(() => filesHeld(server), { timeout: 10_000 }).toHaveLength(1);
  broken.destroy();
  await expect.poll(() => filesHeld(server), { timeout: 10_000 }).toEqual([]);

  const unfinished = await fetch(`${server.url}/media`, { method: 'POST', headers, body: start });
  expect([unfinished.status, (await unfinished.json()).error.code]).toEqual([400, 'cut_short']);
  expect([await listed(tech, fields.jobId), await filesHeld(server)]).toEqual([[], []]);
});

test('a file that was stored just before a crash is swept up, and one with a record is not', async ({
  server,
  tech,
}) => {
  const kept = await upload(server, tech, await documentOn(tech), pdf);
  await stageFile({ services: server.services, db: server.db, dealership: tech.dealership }, 'document', [
    pdf,
  ]);
  server.clock.advance(7 * HOUR);
  const sweeps = () => server.db.selectFrom('tasks').select('id').where('kind', '=', 'sweep-files').execute();
  await expect.poll(sweeps, { timeout: 10_000 }).toEqual([]);
  expect(await storedKeys(server)).toEqual([`${kept.storageRef}/file`]);
});

test('an upload names what is wrong with its fields', async ({ server, tech }) => {
  const { jobId } = await documentOn(tech);
  const otherItem = (await (await inspect(tech, '1043')).vhc()).items[0].id;
  const refusal = (fields) => upload(server, tech, fields, jpeg).catch(({ message }) => message);
  expect(await refusal({ kind: 'photo' })).toBe('jobId: Send this field before the file');
  expect(await refusal({ jobId, kind: 'photo', id: '1' })).toBe('id: Must be a UUID');
  expect(await refusal({ jobId, kind: 'photo', vhcItemId: otherItem })).toBe(
    'That health check item was not found.',
  );
  expect(await refusal({ kind: 'logo' })).toBe('Only a controller can change the branding.');
});

test('a file is reached only with a right to it', async ({ server, tech, tech2, controller, other }) => {
  const fields = await documentOn(tech);
  const [saved, second] = [
    await upload(server, tech, fields, pdf),
    await upload(server, controller, fields, jpeg),
  ];
  for (const stranger of [tech2, other]) {
    await expect(stranger.call('getMedia', { params: saved })).rejects.toMatchObject({ status: 404 });
    await expect(listed(stranger, fields.jobId)).rejects.toMatchObject({ status: 404 });
    await expect(upload(server, stranger, fields, pdf)).rejects.toMatchObject({ status: 404 });
  }
  await expect(tech.call('removeMedia', { params: second })).rejects.toMatchObject({ status: 403 });

  const status = async (url) => (await fetchFrom(server, url)).status;
  expect(await status(saved.url.split('?')[0])).toBe(403);
  expect(await status(saved.url.replace(saved.id, second.id))).toBe(403);
  await tech.call('signOut');
  expect([await status(saved.url), await status(second.url)]).toEqual([403, 200]);
  server.clock.advance(DAY);
  expect(await status(second.url)).toBe(403);
});

test('a technician can open, but not change, the files of another visit of their vehicle', async ({
  server,
  tech,
  tech2,
}) => {
  const [theirs] = await tech2.call('listJobs');
  const earlier = await upload(server, tech2, { jobId: theirs.id, kind: 'document' }, pdf);
  const { vehicleId } = await tech.job('1042');
  await server.db.updateTable('jobs').set({ vehicleId }).where('id', '=', theirs.id).execute();
  expect(await bytesAt(server, (await listed(tech, theirs.id))[0].url)).toEqual(pdf);
  await expect(tech.call('removeMedia', { params: earlier })).rejects.toMatchObject({ status: 404 });
});

test('a new logo replaces the last, and its files go', async ({ server, controller }) => {
  await upload(server, controller, { kind: 'logo' }, jpeg);
  const logo = await upload(server, controller, { kind: 'logo' }, jpeg);
  expect((await controller.call('getBranding')).logo).toMatchObject({ id: logo.id, mime: 'image/png' });
  await controller.call('removeMedia', { params: logo });
  expect((await controller.call('getProfile')).dealership.logoId).toBeNull();
  await expect.poll(() => storedKeys(server)).toEqual([]);
});

test("the viewer cannot run a PDF's scripts", async ({ server }) => {
  const statusOf = async (file) => (await server.app.inject(`/viewer/pdfjs/${file}`)).statusCode;
  expect(await statusOf('legacy/build/pdf.min.mjs')).toBe(200);
  for (const sandbox of [
    'build/pdf.sandbox.mjs',
    'legacy/build/pdf.sandbox.mjs',
    'legacy/build/pdf.sandbox.min.mjs',
  ])
    expect(await statusOf(sandbox)).toBe(404);
  const { headers, body } = await server.app.inject('/viewer/viewer.js');
  expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(body).not.toMatch(/scripting/i);
});
