import { randomUUID, X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { access, constants, mkdtemp, rm, statfs, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DAY, SECOND } from '@workshop/core/time/calendar';
import { readDemoMarker } from '../../demo/marker';
import { openDatabase, sqliteFileIn, type Database } from '../../platform/database/open';
import { readCertificate } from '../../platform/http/transport';
import { openLog } from '../../platform/log';
import { transportUrl } from '../../platform/mail';
import { isLoopback, transportProblem, type Settings } from '../../platform/settings';
import { openStorage } from '../../platform/storage';
import { backupStatus, isOnDataDisk } from '../backup/status';
import { findVideoTools } from '../ffmpeg/tools';
import { missingSpeechTools } from '../voice/tools';

/** `limited` runs with a feature off. `broken` must be put right before a dealership can work. */
interface Finding {
  state: 'ok' | 'limited' | 'broken';
  says: string;
  fix?: string;
}

interface Check {
  subject: string;
  run(settings: Settings): Promise<Finding>;
  /** What to do if `run` throws. */
  fix: string;
}

const ok = (says: string): Finding => ({ state: 'ok', says });
const limited = (says: string, fix: string): Finding => ({ state: 'limited', says, fix });
const broken = (says: string, fix: string): Finding => ({ state: 'broken', says, fix });

const GIGABYTE = 1e9;
const install = (packages: string[]) => `On Debian or Ubuntu: sudo apt-get install ${packages.join(' ')}`;

/** The folder, or the one that it will be made in. Throws if this user cannot write there. */
async function nearestWritable(folder: string) {
  let nearest = folder;
  while (!existsSync(nearest)) nearest = path.dirname(nearest);
  await access(nearest, constants.W_OK | constants.X_OK);
  return nearest;
}

async function dataFolder({ dataDir }: Settings) {
  const { bavail, bsize } = await statfs(await nearestWritable(dataDir));
  const free = (bavail * bsize) / GIGABYTE;
  const says = `${dataDir}, with ${free.toFixed(1)} GB free`;
  return free < 2
    ? limited(says, 'Videos need room. Free some space, or move DATA_DIR to a larger disk.')
    : ok(says);
}

/** Only reads: an older server may still be running on this database, so it is not migrated here. */
async function ifSetUp<Result>(settings: Settings, read: (db: Database) => Promise<Result>) {
  if (!settings.databaseUrl && !existsSync(sqliteFileIn(settings.dataDir))) return undefined;
  const db = await openDatabase(settings, openLog('silent'));
  try {
    const tables = await db.introspection.getTables();
    return tables.some(({ name }) => name === 'dealerships') ? await read(db) : undefined;
  } finally {
    await db.destroy();
  }
}

async function database(settings: Settings) {
  const finding = await ifSetUp(settings, async (db) => {
    if (await readDemoMarker({ db }))
      return broken('This is the demo’s data.', 'Set DATA_DIR to another folder.');
    const names = (await db.selectFrom('dealerships').select('name').execute()).map(({ name }) => name);
    return names.length
      ? ok(`${settings.databaseUrl ? 'PostgreSQL' : 'SQLite'}, for ${names.join(', ')}`)
      : undefined;
  });
  return finding ?? broken('No dealership is set up.', 'Run: workshop-technician init');
}

const BACKUP_ADVICE = 'Set BACKUP_DIR to a folder on another disk that this user can write to.';

async function backups(settings: Settings) {
  const { folder, kept } = settings.backups;
  if (kept === 0)
    return limited('Nightly backups are off.', 'Unset BACKUPS_KEPT, or take backups of your own.');
  await nearestWritable(folder);
  const { last, trouble } = (await ifSetUp(settings, (db) => backupStatus(db, settings, Date.now()))) ?? {};
  const shared = isOnDataDisk(settings);
  const when = last ? `The last was taken at ${last.takenAt}.` : 'None yet; `serve` takes one each night.';
  const says = `${when} They go to ${folder}, ${shared ? 'on the same disk as' : 'on a different disk from'} the data.`;
  if (trouble) return limited(`${trouble} ${says}`, 'Check that `serve` is running, and read its log.');
  return shared ? limited(says, BACKUP_ADVICE) : ok(says);
}

async function mediaStore(settings: Settings) {
  if (!settings.s3) return ok('Kept in the data folder');
  const storage = openStorage(settings);
  const key = `doctor/${randomUUID()}`;
  const folder = await mkdtemp(path.join(tmpdir(), 'doctor-'));
  try {
    await writeFile(path.join(folder, 'probe'), 'probe');
    await storage.put(key, path.join(folder, 'probe'));
    await (await storage.read(key)).toArray();
    await storage.remove(key);
  } finally {
    await rm(folder, { recursive: true });
  }
  return ok(`The bucket ${settings.s3.bucket} can be written and read`);
}

async function https(settings: Settings) {
  const problem = transportProblem(settings);
  if (problem) return broken('`serve` will not start.', problem);
  const certificate = await readCertificate(settings);
  if (certificate) {
    const days = Math.floor((Date.parse(new X509Certificate(certificate.cert).validTo) - Date.now()) / DAY);
    const renew = 'Renew the certificate in TLS_CERT.';
    if (days < 0) return broken('The certificate has expired.', renew);
    if (days < 14)
      return limited(`The certificate expires within ${days === 0 ? 'a day' : `${days + 1} days`}.`, renew);
  }
  if (settings.publicUrl && !isLoopback(new URL(settings.publicUrl).hostname)) return ok(settings.publicUrl);
  return limited(
    'Only this machine can reach the server; phones and customers cannot.',
    'Set PUBLIC_URL, and either HOST, TLS_CERT and TLS_KEY, or TRUSTED_PROXY for your HTTPS proxy.',
  );
}

async function mail({ smtpUrl }: Settings) {
  if (!smtpUrl) {
    return limited(
      'Links are not e-mailed; staff pass them on by text, share sheet or QR code.',
      'Set SMTP_URL and MAIL_FROM for your mail server.',
    );
  }
  const { createTransport } = await import('nodemailer');
  await createTransport(transportUrl(smtpUrl, 30 * SECOND)).verify();
  return ok(`${new URL(smtpUrl).host} answers`);
}

async function video() {
  const tools = await findVideoTools();
  return tools.available
    ? ok(`ffmpeg ${tools.version}`)
    : limited(`Videos are off. ${tools.reason}`, install(['ffmpeg']));
}

async function voice({ speechModelDir }: Settings) {
  const missing = missingSpeechTools(speechModelDir);
  return missing.length
    ? limited('Voice clock-on is off.', install(missing))
    : ok('pocketsphinx and its English model');
}

const checks: Check[] = [
  { subject: 'Data folder', run: dataFolder, fix: 'Set DATA_DIR to a folder that this user can write to.' },
  {
    subject: 'Database',
    run: database,
    fix: 'Check DATA_DIR, or DATABASE_URL and that PostgreSQL is running.',
  },
  { subject: 'Media', run: mediaStore, fix: 'Check the S3 settings, and that the bucket exists.' },
  { subject: 'Backups', run: backups, fix: BACKUP_ADVICE },
  { subject: 'HTTPS', run: https, fix: 'Check TLS_CERT and TLS_KEY.' },
  { subject: 'E-mail', run: mail, fix: 'Check the host, port, user and password in SMTP_URL.' },
  { subject: 'Video', run: video, fix: install(['ffmpeg']) },
  { subject: 'Voice', run: voice, fix: 'Check SPEECH_MODEL_DIR.' },
];

/** A failed connection to several addresses has a code and no message. */
const reasonOf = (error: NodeJS.ErrnoException) => error.message || (error.code ?? 'It failed.');

export const examine = (settings: Settings) =>
  Promise.all(
    checks.map(async ({ subject, run, fix }) => ({
      subject,
      ...(await run(settings).catch((error: Error) => broken(reasonOf(error), fix))),
    })),
  );
