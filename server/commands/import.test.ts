import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test, vi } from 'vitest';
import { seedDemo } from '../demo/seed';
import { openServices } from '../platform/services';
import { readSettings } from '../platform/settings';
import { importCommand } from './import';

const file = fileURLToPath(new URL('../features/imports/fixtures/planner-bad-rows.csv', import.meta.url));

test('the command imports beside an open database, lists rejected rows and says so in its exit code', async () => {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'workshop-import-'));
  vi.stubEnv('DATA_DIR', DATA_DIR);
  const printed = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const services = await openServices(readSettings({ DATA_DIR }));
  onTestFinished(async () => {
    process.exitCode = undefined;
    vi.unstubAllEnvs();
    printed.mockRestore();
    await services.close();
    await rm(DATA_DIR, { recursive: true });
  });
  const run = (...args) => importCommand.parseAsync(['jobs', ...args], { from: 'user' });
  const saved = () =>
    services.db.selectFrom('jobs').select('plannedMinutes').where('plannerRef', '=', '5201').execute();

  await expect(run(file)).rejects.toThrow('Run init first');
  await seedDemo(services, { withActivity: false });
  await expect(run('nowhere.csv')).rejects.toThrow('There is no file at nowhere.csv');
  await expect(run(file, '--dealership', 'Nobody')).rejects.toThrow('"Demo Motors"');

  await run(file, '--dry-run');
  expect(printed).toHaveBeenLastCalledWith('2 new, 2 rejected. Nothing was saved.');
  expect(await saved()).toEqual([]);

  await run(file);
  expect(printed).toHaveBeenCalledWith('Row 5, allottedHours: "-2" cannot be negative.');
  expect(await saved()).toEqual([{ plannedMinutes: 90 }]);
  expect(process.exitCode).toBe(2);
});
