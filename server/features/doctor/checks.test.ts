import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../platform/settings';
import { makeCertificate } from '../../testing/certificate';
import { scratchFolder } from '../../testing/scratch';
import { examine } from './checks';

async function findings(env) {
  const all = await examine(readSettings({ DATA_DIR: scratchFolder(), ...env }));
  return Object.fromEntries(all.map(({ subject, ...finding }) => [subject, finding]));
}

test('a mail server that answers is ok, and a certificate near its end is pointed out', async () => {
  const mail = new SMTPServer({ authOptional: true });
  await new Promise((resolve) => mail.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise((resolve) => mail.close(resolve)));
  const SMTP_URL = `smtp://127.0.0.1:${mail.server.address().port}`;
  expect(await findings({ SMTP_URL, ...makeCertificate(scratchFolder()) })).toMatchObject({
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
