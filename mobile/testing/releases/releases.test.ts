import { copyFile, readFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { signInOver } from '../../../scripts/lib/http-client';
import { restore } from '../../../server/features/recovery/restore';
import { customerAt, PADS } from '../../../server/features/reports/testing/sent-report';
import { inspect } from '../../../server/features/vhc/testing/inspect';
import { openLog } from '../../../server/platform/log';
import { readSettings } from '../../../server/platform/settings';
import { scratchFolder } from '../../../server/testing/scratch';
import { openAccounts } from '../../services/account/accounts';
import { createTestDevice } from '../test-device';
import { formatsIn, versionsIn } from './formats';
import { openSiteAt } from './site';

const versions = versionsIn(import.meta.dirname);

test('no stored release repeats the formats of another', () => {
  const formats = versions.map((version) => formatsIn(path.join(import.meta.dirname, version)));
  const firstAlike = formats.map(
    (each) => versions[formats.findIndex((other) => isDeepStrictEqual(each, other))],
  );
  expect(firstAlike).toEqual(versions);
});

test.each(versions)("version %s's database, open link and unsent work all carry on", async (version) => {
  const stored = (name) => path.join(import.meta.dirname, version, name);
  const { reconnectsAt, openLink } = JSON.parse(await readFile(stored('facts.json'), 'utf8'));
  const settings = readSettings({ DATA_DIR: scratchFolder(), LOG_LEVEL: 'error' });
  await restore(settings, openLog('error'), stored('backup'), { plannedMove: true });
  const site = await openSiteAt(settings, reconnectsAt);
  onTestFinished(site.close);

  const controller = await signInOver(site.url, 'controller');
  await copyFile(stored('backup/workshop.sqlite'), path.join(settings.dataDir, 'as-released.sqlite'));
  const released = new Sqlite(path.join(settings.dataDir, 'as-released.sqlite'));
  const clocked = released
    .prepare('select id, workedMs / 1000.0 as workedSeconds from jobs where workedMs > 0')
    .all();
  released.close();
  expect(clocked.length).toBeGreaterThan(3);
  for (const { id, workedSeconds } of clocked)
    expect(await controller.call('getJob', { params: { id } })).toMatchObject({
      workedSeconds,
      lines: [{ workedSeconds }],
    });

  const file = path.join(settings.dataDir, 'phone.sqlite');
  await copyFile(stored('phone.sqlite'), file);
  const { session } = (await openAccounts(await createTestDevice({ file, ...site.line }))).state.getState();
  onTestFinished(() => session.close());
  await expect
    .poll(() => session.outbox.actions.filter(({ state }) => state !== 'sent'), { timeout: 20_000 })
    .toEqual([]);

  const tech = await signInOver(site.url, 'tech');
  const job = await tech.job('1042');
  expect(job).toMatchObject({
    status: 'paused',
    workedSeconds: 25 * 60,
    lines: [{ workedSeconds: 25 * 60 }],
  });
  const { jobs } = await tech.call('getTimesheetDay', {
    query: { techId: tech.user.id, date: job.plannedDate },
  });
  expect(jobs.find(({ id }) => id === job.id).onJobSeconds).toBe(25 * 60);
  expect((await tech.call('getChecklist', { params: { id: job.id } }))[0].done).toBe(true);
  expect(await (await inspect(tech, '1042')).item(PADS)).toMatchObject({
    status: 'urgent',
    quoteLines: [{ priceTotal: '189.00' }],
  });
  expect((await tech.call('listPartsNotes', { query: { jobId: job.id } })).at(-1).text).toBe(
    'Pads for Zoë’s Focus',
  );

  // A Send queued by that version names the revision that it computed, which is the one stored with the link.
  const { report } = await (await inspect(tech, '1044')).vhc();
  const sent = await tech.call('sendReport', {
    params: { id: report.id },
    body: { revision: report.revision },
  });
  expect(new URL(sent.link).pathname).toBe(openLink);

  const customer = customerAt(site.url + openLink);
  const { itemId } = (await customer.read()).items.find(({ label }) => label === PADS);
  const confirmed = await customer.post('confirm', {
    name: 'Alex Reid',
    decisions: [{ itemId, decision: 'approved' }],
  });
  expect(confirmed).toMatchObject({ state: 'confirmed', total: '189.00' });

  // Work that was frozen before lines could include one another is still not charged twice.
  const check = await inspect(tech, '1044');
  const [pads] = (await check.item(PADS)).quoteLines;
  const wider = await check.quote(PADS, 'Brake pipe, made and fitted');
  await controller.call('updateQuoteLine', { params: { id: wider.id }, body: { includes: [pads.workKey] } });
  await controller.call('recordDecision', {
    params: { id: (await check.vhc()).report.id },
    body: { name: 'Alex Reid', method: 'phone', decisions: [{ itemId, decision: 'approved' }] },
  });
  expect((await customer.read()).total).toBe(wider.priceTotal);
});
