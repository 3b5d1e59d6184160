import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../platform/settings';
import { makeCertificate } from '../../testing/certificate';
import { startMailServer } from '../../testing/mail-server';
import { scratchFolder } from '../../testing/scratch';
import { examine } from './checks';

async function findings(env) {
  const all = await examine(readSettings({ DATA_DIR: scratchFolder(), ...env }));
  return Object.fromEntries(all.map(({ subject, ...finding }) => [subject, finding]));
}

test('a mail server that answers is ok, and a certificate near its end is pointed out', async () => {
  const mail = await startMailServer();
  onTestFinished(mail.close);
  expect(await findings({ ...mail.settings, ...makeCertificate(scratchFolder()) })).toMatchObject({
    'E-mail': { state: 'ok' },
    HTTPS: { state: 'limited', says: 'The certificate expires within 2 days.' },
  });
});

test.runIf(process.env.TEST_S3_ENDPOINT)(
  'an S3 bucket is tried, and a wrong key is named as broken',
  async () => {
    const names = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_REGION', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];
    const env = Object.fromEntries(names.map((name) => [name, process.env[`TEST_${name}`]]));
    expect((await findings(env)).Media.state).toBe('ok');
    expect((await findings({ ...env, S3_SECRET_ACCESS_KEY: 'mistyped' })).Media.state).toBe('broken');
  },
);
