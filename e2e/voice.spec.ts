import { writeFile } from 'node:fs/promises';
import { encode, recordingOf } from '../server/features/voice/testing/speech';
import { RATE } from '../server/features/voice/tools';
import { expect, expectAccessible, goOffline, screenshot, test } from './support';

/** Chromium's microphone hears the file from its start each time that it is opened. */
async function saying(words) {
  const file = test.info().outputPath('microphone.wav');
  await writeFile(file, await recordingOf(words, 'wav', 3));
  return file;
}

const noteSpeech = (page) =>
  page.addInitScript(() => {
    window.spoken = [];
    speechSynthesis.speak = ({ text }) => window.spoken.push(text);
  });

async function openVoice(page) {
  await page.getByRole('button', { name: 'Voice clock-on' }).tap();
  return page.getByRole('dialog', { name: 'Voice clock-on' });
}

const clockings = (server) =>
  server.db
    .selectFrom('clockEvents')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .select(['plannerRef', 'type', 'source'])
    .execute();

test('Acceptance 4: saying "clock on next job" clocks on the first allocated job, with source=voice', async ({
  device,
  server,
}) => {
  const page = await device({
    as: 'tech',
    microphone: await saying('clock on next job'),
    prepare: noteSpeech,
  });
  await expect(page.getByTestId('job-1042')).toBeVisible();
  const sheet = await openVoice(page);
  await expect(sheet.getByText('Listening…')).toBeVisible();

  await expect(sheet.getByText('Clocking on to job 1042')).toBeVisible();
  await expect(sheet.getByText('1:30:00 left')).toBeVisible();
  await screenshot(page, 'voice-sure');
  await expect(sheet).toBeHidden();
  await expect(page.getByTestId('job-1042')).toContainText('In progress');
  expect(await page.evaluate('spoken')).toEqual([
    'Clocking on to job 1 0 4 2. Ford Focus. 1 hour 30 minutes left.',
  ]);
  await expect.poll(() => clockings(server)).toEqual([{ plannerRef: '1042', type: 'on', source: 'voice' }]);
});

test("a spoken number that is not on today's list clocks nothing", async ({ device, server }) => {
  const page = await device({ as: 'tech', microphone: await saying('clock on job ten forty five') });
  await expect(page.getByTestId('job-1042')).toBeVisible();
  const sheet = await openVoice(page);
  await screenshot(page, 'voice-listening');
  await expect(sheet.getByText("1045 is not on today's list")).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'voice-not-listed');
  expect(await clockings(server)).toEqual([]);
});

test('with the microphone denied, or offline, a tap list says why', async ({ device, server }) => {
  const page = await device({ as: 'tech', permissions: [] });
  const sheet = await openVoice(page);
  await expect(sheet.getByText('The microphone is switched off')).toBeVisible();
  await screenshot(page, 'voice-denied');
  // Once the last row is whole, the sheet has slid far enough for a tap to stay on its row.
  const lastRow = sheet.getByRole('button', { name: /Clock on to job 1044/ });
  await expect(lastRow).toBeInViewport({ ratio: 0.99 });
  await sheet.getByRole('button', { name: /Clock on to job 1043/ }).tap();
  await expect.poll(() => clockings(server)).toEqual([{ plannerRef: '1043', type: 'on', source: 'tap' }]);

  await goOffline(page);
  await expect(page.getByText('Offline – will sync')).toBeVisible();
  await openVoice(page);
  await expect(sheet.getByText('Voice needs a connection')).toBeVisible();
  await screenshot(page, 'voice-offline');
  await expect(lastRow).toBeInViewport({ ratio: 0.99 });
  await lastRow.tap();
  await expect(page.getByTestId('job-1044')).toContainText('In progress');
});

/** Says "clock on", which names no job, and gives the reply once the app has asked which was meant. */
async function replying(device, reply) {
  const microphone = await saying('clock on');
  const sound = await (reply ? recordingOf(reply, 'wav', 3) : encode(new Float32Array(RATE), 'wav'));
  async function prepare(page) {
    await page.exposeFunction('reply', () => writeFile(microphone, sound));
    await page.addInitScript(() => {
      speechSynthesis.speak = (words) => window.reply().then(() => words.dispatchEvent(new Event('end')));
    });
  }
  const page = await device({ as: 'tech', microphone, prepare });
  await expect(page.getByTestId('job-1042')).toBeVisible();
  const sheet = await openVoice(page);
  await expect(sheet.getByText('Did you mean 1042?')).toBeVisible();
  return page;
}

test('a spoken "yes" completes a doubtful command', async ({ device, server }) => {
  await replying(device, 'yes');
  await expect.poll(() => clockings(server)).toEqual([{ plannerRef: '1042', type: 'on', source: 'voice' }]);
});

for (const [reply, answer] of [
  ['no', "Didn't catch that"],
  ['', 'Nothing was clocked.'],
  ['pass me the keys please', 'Nothing was clocked.'],
]) {
  test(`${reply ? `"${reply}"` : 'silence'} after "Did you mean" clocks nothing`, async ({
    device,
    server,
  }) => {
    const page = await replying(device, reply);
    await expect(page.getByText(answer)).toBeVisible();
    await screenshot(page, 'voice-no-reply');
    expect(await clockings(server)).toEqual([]);
  });
}

test('a clock link is spoken back, can be cancelled, and acts once and only for whoever is signed in', async ({
  device,
  server,
}) => {
  const page = await device({ as: 'tech', at: '/app/clock/next', prepare: noteSpeech });
  const [card, sheet] = [page.getByTestId('job-1042'), page.getByRole('dialog')];
  await expect(card).toContainText('Allocated');
  await expect(sheet).toHaveCount(0);

  await page.goto('/app/clock/next');
  await expect(card).toContainText('In progress');
  expect(await page.evaluate('spoken')).toEqual([expect.stringContaining('Clocking on to job 1 0 4 2')]);
  await expect(page).toHaveURL(/my-jobs$/);

  await page.goto('/app/clock/off');
  await sheet.getByRole('button', { name: 'Cancel' }).tap();
  await page.goto('/app/clock/pause');
  await expect(sheet.getByText('Pausing job 1042')).toBeVisible();
  await expect(card).toContainText('Paused');
  await expect
    .poll(() => clockings(server))
    .toEqual(['on', 'pause'].map((type) => ({ plannerRef: '1042', type, source: 'voice' })));
});
