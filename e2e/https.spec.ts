import { mkdir } from 'node:fs/promises';
import { startServerProcess } from '../scripts/lib/server-process';
import { makeCertificate } from '../server/testing/certificate';
import { expect, test } from './support';

test('the web app works over TLS, with live updates, and runs no injected script', async ({
  device,
}, testInfo) => {
  const folder = testInfo.outputPath('site');
  await mkdir(folder, { recursive: true });
  const server = await startServerProcess({
    command: 'demo',
    env: { DATA_DIR: folder, DEMO_SIZE: 'small', ...makeCertificate(folder) },
  });
  try {
    const [phone, tablet] = [
      await device({ origin: server.url, as: 'tech' }),
      await device({ origin: server.url, as: 'tech' }),
    ];
    await expect(tablet.getByRole('button', { name: 'Clock on to job 1042' })).toBeVisible();
    await phone.getByRole('button', { name: 'Clock on to job 1042' }).tap();
    await expect(tablet.getByRole('button', { name: 'Pause job 1042' })).toBeVisible();

    // A page of its own, since a device fails the test on any breach of the policy.
    const page = await phone.context().browser().newPage({ ignoreHTTPSErrors: true });
    const answer = await page.goto(server.url);
    expect(answer.headers()['strict-transport-security']).toBe('max-age=31536000');
    await expect(page.addScriptTag({ content: 'document.title = "Injected"' })).rejects.toThrow(
      'Content Security Policy',
    );
    await page.close();
  } finally {
    await server.stop();
  }
});
