import { writeFile } from 'node:fs/promises';
import { recordingOf } from '../server/features/voice/testing/speech';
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
  await sheet.getByRole('button', { name: /Clock on to job 1043/ }).tap();
  await expect.poll(() => clockings(server)).toEqual([{ plannerRef: '1043', type: 'on', source: 'tap' }]);

  await goOffline(page);
  await expect(page.getByText('Offline – will sync')).toBeVisible();
  await openVoice(page);
  await expect(sheet.getByText('Voice needs a connection')).toBeVisible();
  await screenshot(page, 'voice-offline');
  await sheet.getByRole('button', { name: /Clock on to job 1044/ }).tap();
  await expect(page.getByTestId('job-1044')).toContainText('In progress');
});
