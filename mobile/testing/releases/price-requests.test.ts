import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { signInOver } from '../../../scripts/lib/http-client';
import { restore } from '../../../server/features/recovery/restore';
import { openLog } from '../../../server/platform/log';
import { readSettings } from '../../../server/platform/settings';
import { scratchFolder } from '../../../server/testing/scratch';
import { openAccounts } from '../../services/account/accounts';
import { createTestDevice } from '../test-device';
import facts from './0.2.1/facts.json';
import { openSiteAt } from './site';

const stored = (name) => path.join(import.meta.dirname, '0.2.1', name);

/** That version asked for a price by editing the item. */
const QUEUE_A_REQUEST = `update actions set action = json_set(action, '$.input.body.priceRequest', 'Seized caliper')
  where action ->> 'route' = 'updateVhcItem'`;

test('price requests that 0.2.1 stored or left queued reach the parts team', async () => {
  const settings = readSettings({ DATA_DIR: scratchFolder(), LOG_LEVEL: 'error' });
  await restore(settings, openLog('error'), stored('backup'), { plannedMove: true });
  const site = await openSiteAt(settings, facts.reconnectsAt);
  onTestFinished(site.close);
  const file = path.join(settings.dataDir, 'phone.sqlite');
  await copyFile(stored('phone.sqlite'), file);
  new Sqlite(file).exec(QUEUE_A_REQUEST).close();
  const { session } = (await openAccounts(await createTestDevice({ file, ...site.line }))).state.getState();
  onTestFinished(() => session.close());
  await expect
    .poll(() => session.outbox.actions.filter(({ state }) => state !== 'sent'), { timeout: 20_000 })
    .toEqual([]);

  const wanted = await (await signInOver(site.url, 'parts')).call('listWantedPrices');
  expect(wanted.map(({ finding, request }) => [finding, request.note]).sort()).toEqual([
    ['Front brake pads', 'Seized caliper'],
    ['Mirrors', 'Heated mirror glass, nearside'],
  ]);
});
