// Stores this version's formats: a backup of the demo, and a phone that worked offline. Run it for each release.
// It keeps nothing if a stored release has the same formats.
import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { MINUTE } from '@workshop/core/time/calendar';
import manifest from '../../../package.json';
import { signInOver } from '../../../scripts/lib/http-client';
import { DEMO_PASSWORD, demoStaff } from '../../../server/demo/accounts';
import { seedDemo } from '../../../server/demo/seed';
import { backUp } from '../../../server/features/backup/back-up';
import { PADS, quotedCheck } from '../../../server/features/reports/testing/sent-report';
import { inspect } from '../../../server/features/vhc/testing/inspect';
import { readSettings } from '../../../server/platform/settings';
import { clockIntent } from '../../services/clock/intents';
import { openAccounts } from '../../services/account/accounts';
import { createTestDevice } from '../test-device';
import { formatsIn, versionsIn } from './formats';
import { openSiteAt, STORED_ORIGIN } from './site';

const RELEASES = 'mobile/testing/releases';
const TIME = Date.parse('2027-02-03T14:00:00Z');

async function workOffline(site, tech, file) {
  const job = await tech.job('1042');
  const check = await inspect(tech, '1042');
  const [item, work] = [await check.item(PADS), await check.menuItem('Front brake pads, fitted')];
  const [step] = await tech.call('getChecklist', { params: { id: job.id } });

  let [signal, time] = [true, TIME];
  const device = await createTestDevice({
    now: () => time,
    fetch: (url, init) => (signal ? site.line.fetch(url, init) : Promise.reject(new TypeError('No signal'))),
  });
  const accounts = await openAccounts(device);
  await accounts.signIn(STORED_ORIGIN, { email: demoStaff.tech.email, password: DEMO_PASSWORD });
  const { session } = accounts.state.getState();
  await session.refresh();
  signal = false;
  await session.connection.probe();

  const clock = (type) => session.outbox.add(clockIntent(job, { type }, { id: randomUUID(), source: 'tap' }));
  const queue = (route, input) => session.outbox.add({ route, input, jobId: job.id, summary: route });
  await clock('on');
  await queue('tickChecklistItem', { params: { id: job.id, key: step.key }, body: { done: true } });
  await queue('updateVhcItem', { params: { id: item.id }, body: { status: 'urgent', value: 2 } });
  await queue('addQuoteLine', { body: { id: randomUUID(), vhcItemId: item.id, menuItemId: work.id } });
  await queue('addPartsNote', { body: { id: randomUUID(), jobId: job.id, text: 'Pads for Zoë’s Focus' } });
  time += 25 * MINUTE;
  await clock('off');
  session.close();
  await device.store.query('vacuum into ?', file);
}

async function writeRelease(folder) {
  const settings = readSettings({
    DATA_DIR: await mkdtemp(path.join(tmpdir(), 'workshop-')),
    LOG_LEVEL: 'warn',
  });
  const site = await openSiteAt(settings, TIME);
  await seedDemo(site.services);
  const tech = await signInOver(site.url, 'tech');
  const { link } = await (await quotedCheck(tech, '1044')).send();
  await workOffline(site, tech, path.join(folder, 'phone.sqlite'));
  await site.close();

  await backUp(settings, site.services.log, path.join(folder, 'backup'));
  const facts = { reconnectsAt: TIME + 30 * MINUTE, openLink: new URL(link).pathname };
  await writeFile(path.join(folder, 'facts.json'), `${JSON.stringify(facts, null, 2)}\n`);
  await rm(settings.dataDir, { recursive: true });
}

async function storeRelease() {
  const fresh = await mkdtemp(path.join(tmpdir(), 'workshop-release-'));
  await writeRelease(fresh);
  const formats = formatsIn(fresh);
  const stored = (version) => path.join(RELEASES, version);
  const same = versionsIn(RELEASES).find((version) => isDeepStrictEqual(formatsIn(stored(version)), formats));
  if (same) {
    console.log(`No format has changed since ${same}, so nothing was stored.`);
  } else {
    await rm(stored(manifest.version), { recursive: true, force: true });
    await cp(fresh, stored(manifest.version), { recursive: true });
    console.log(`Stored ${stored(manifest.version)}`);
  }
  await rm(fresh, { recursive: true });
}

void storeRelease();
