import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { understand } from '@workshop/core/voice/phrase';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { seededRandom } from '../../testing/random';
import { startTestServer } from '../../testing/test-server';
import { tap } from '../clock/testing/tap';
import { encode, recordingOf, speak, withNoise, withSilence } from './testing/speech';
import { RATE } from './tools';

let server, tech;
beforeAll(async () => {
  server = await startTestServer();
  tech = await server.signIn('tech');
  const change = (plannerRef, fields) =>
    server.db.updateTable('jobs').set(fields).where('plannerRef', '=', plannerRef).execute();
  await change('1042', { status: 'paused' });
  await change('1044', { plannerRef: 'WIP-20417' });
});
afterAll(() => server.close());

async function transcribe(recording, device = tech, { url } = server, expected = 'command') {
  const body = new FormData();
  body.append('file', new Blob([recording]), 'command');
  const answer = await fetch(`${url}/voice/transcribe?expect=${expected}`, {
    method: 'POST',
    headers: await device.headers(),
    body,
  });
  return { status: answer.status, ...(await answer.json()) };
}

const meaning = async (text) => understand(text, await tech.call('listJobs'));

test.concurrent.each([
  ['clock on next job', 'm4a', '1043'],
  ['Clock onto the next job please.', 'webm', '1043'],
  ['clock on job one oh four two', 'wav', '1042'],
  ['clock on job ten forty-two', 'm4a', '1042'],
  ['clock on job one thousand and forty two', 'webm', '1042'],
  ['clock on job two zero four one seven', 'm4a', 'WIP-20417'],
])('"%s", spoken into %s, is a sure %s', async (words, format, plannerRef) => {
  const { text, sure } = await transcribe(await recordingOf(words, format));
  expect(sure).toBe(true);
  expect(await meaning(text)).toMatchObject({ command: { type: 'on', job: { plannerRef } }, exact: true });
});

test.concurrent.each(['clock off', 'pause awaiting parts'])('"%s" is heard', async (words) => {
  expect(await transcribe(await recordingOf(words))).toEqual({ status: 200, text: words, sure: true });
});

test.concurrent.each([
  ['yes', 'yes'],
  ['yes please', 'yes'],
  ['no', 'no'],
  ['yesterday', ''],
  ['yes but not now', ''],
  ['Did you mean 1 0 4 2?', ''],
])('"%s", as a reply, is "%s"', async (words, text) => {
  expect(await transcribe(await recordingOf(words), tech, server, 'reply')).toMatchObject({ text });
});

test.concurrent.each(['ten forty six', 'ten forty seven'])(
  '"clock off job %s" while 1045 runs is never a clock-on',
  async (number) => {
    const tech2 = await server.signIn('tech2');
    await tap(tech2, await tech2.job('1045'), 'on');
    const { text } = await transcribe(await recordingOf(`clock off job ${number}`), tech2);
    expect(understand(text, await tech2.call('listJobs'))).toMatchObject({
      command: { type: 'off', job: { plannerRef: '1045' } },
      exact: false,
    });
  },
);

test("another technician's job is heard as itself, not as the nearest on the list", async () => {
  const { text } = await transcribe(await recordingOf('clock on job ten forty five'));
  expect(await meaning(text)).toEqual({ kind: 'not_listed', number: '1045' });
});

test.concurrent.each([
  'stock number one thousand and forty three',
  'back on job one thousand and forty three',
])('"%s" holds a listed number, but is never sure', async (words) =>
  expect(await transcribe(await recordingOf(words))).toMatchObject({ status: 200, sure: false }),
);

test.concurrent.each([1, 2, 3])('a command in loud noise (seed %i) is only suggested', async (seed) => {
  const speech = withSilence(await speak('clock on job two oh four one seven', { voice: 'rms' }), 0.5, 0.5);
  const { text, sure } = await transcribe(await encode(withNoise(speech, 8, seededRandom(seed)), 'm4a'));
  expect(sure).toBe(false);
  expect(await meaning(text)).toMatchObject({ command: { job: { plannerRef: 'WIP-20417' } } });
});

test.concurrent.each([
  ['other speech', () => recordingOf('pass me the ten mil')],
  ['silence', () => encode(new Float32Array(2 * RATE), 'm4a')],
  ['a click', () => encode(new Float32Array(100).fill(0.5), 'wav')],
])('%s gives no text', async (_, record) => {
  expect(await transcribe(await record())).toEqual({ status: 200, text: '', sure: false });
});

test('a recording that cannot be used is refused with the cause, and no audio is kept, even after a kill', async () => {
  const [command, long] = [await recordingOf('clock off'), await encode(new Float32Array(17 * RATE), 'm4a')];
  const scratch = path.join(server.services.settings.dataDir, 'scratch');
  const leftByAKill = path.join(scratch, 'media-killed');
  await mkdir(leftByAKill, { recursive: true });
  await writeFile(path.join(leftByAKill, '000000000.raw'), command);
  await utimes(leftByAKill, 0, 0);

  expect(await transcribe(command)).toMatchObject({ status: 200 });
  expect(await transcribe(long)).toMatchObject({ status: 413, error: { code: 'too_long' } });
  expect(await transcribe(Buffer.alloc(3e6))).toMatchObject({ status: 413, error: { code: 'too_large' } });
  for (const unreadable of ['', 'not sound', "ffconcat version 1.0\nfile 'words'\n"]) {
    expect(await transcribe(unreadable)).toMatchObject({ status: 422, error: { code: 'unreadable' } });
  }
  expect(await readdir(scratch)).toEqual([]);
});

test('a long M4A, whose index comes last, is read whole by the ffmpeg that stood by', async () => {
  await tech.call('getVoiceStatus');
  const speech = withSilence(await speak('clock off', { voice: 'slt' }), 12, 0.5);
  const recording = await encode(withNoise(speech, 40, seededRandom(1)), 'm4a');
  expect(recording.indexOf('moov')).toBeGreaterThan(2 ** 16);
  expect(await transcribe(recording)).toMatchObject({ status: 200, text: 'clock off' });
});

test('a request without a file, or from another role, is refused', async () => {
  const headers = await tech.headers();
  const answer = await server.app.inject({ method: 'POST', url: '/voice/transcribe', headers, body: {} });
  expect(answer.statusCode).toBe(400);
  expect(await transcribe('', await server.signIn('parts'))).toMatchObject({ status: 403 });
});

test('a server without the speech model says so', async () => {
  const bare = await startTestServer({ env: { SPEECH_MODEL_DIR: path.join(tmpdir(), 'no-such-model') } });
  onTestFinished(bare.close);
  const device = await bare.signIn('tech');
  expect(await tech.call('getVoiceStatus')).toEqual({ available: true });
  expect(await device.call('getVoiceStatus')).toEqual({ available: false });
  expect(await transcribe('', device, bare)).toMatchObject({ status: 503, error: { code: 'no_recogniser' } });
});
