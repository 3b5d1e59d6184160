import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../../../server/testing/scratch';
import { openAccounts } from '../../services/account/accounts';
import { shownJobs } from '../../services/clock/shown-jobs';
import { createTestDevice } from '../test-device';

const SINCE = '2027-02-03T13:30:00.000Z';
const START_SECOND_JOB = `update snapshots set snapshot = json_set(snapshot,
  '$.value[1].status', 'in_progress', '$.value[1].runningSince', '${SINCE}') where key ->> 0 = 'listJobs';`;

/** The phone that 0.2.1 left, changed by `sql` and then opened with no signal. */
async function upgradeOffline(sql = '') {
  const file = path.join(scratchFolder(), 'phone.sqlite');
  await copyFile(path.join(import.meta.dirname, '0.2.1/phone.sqlite'), file);
  new Sqlite(file).exec(sql).close();
  const device = await createTestDevice({ file, fetch: () => Promise.reject(new TypeError('No signal')) });
  const { session } = (await openAccounts(device)).state.getState();
  onTestFinished(() => session.close());
  return session;
}

test('every read that 0.2.1 stored is still there offline', async () => {
  const { device, snapshots } = await upgradeOffline();
  const keys = (await device.store.query('select key from snapshots')).map(({ key }) => JSON.parse(key));
  expect(keys.length).toBeGreaterThan(20);
  expect(keys.filter((key) => !snapshots.queries.getQueryData(key))).toEqual([]);
});

test('each stored job becomes one line, and its clock runs on', async () => {
  const session = await upgradeOffline(`${START_SECOND_JOB} delete from actions;`);
  const techId = session.profile.user.id;
  const line = (description, minutes) => [{ code: 'A', description, minutes, payType: 'customer', techId }];
  expect(shownJobs(session)).toMatchObject([
    { plannerRef: '1042', lines: line('Full service and health check', 90), running: [] },
    { status: 'in_progress', lines: line('Front brake judder', 60), running: [{ techId, since: SINCE }] },
    { plannerRef: '1044', lines: line('Interim service and MOT', 120), running: [] },
  ]);
});

test('the taps that were queued still show', async () => {
  expect(shownJobs(await upgradeOffline(START_SECOND_JOB))).toMatchObject([
    { status: 'paused', clockedOff: true, workedSeconds: 25 * 60 },
    { status: 'paused', running: [], workedSeconds: 30 * 60 },
    { status: 'allocated' },
  ]);
});
