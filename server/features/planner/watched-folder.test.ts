import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY, SECOND } from '@workshop/core/time/calendar';
import { expect, vi } from 'vitest';
import { test as base } from '../../testing/fixtures';
import { folderWatcher } from './watched-folder';

const test = base.extend({
  folder: async ({ server, controller }, use) => {
    const watcher = folderWatcher(server.services);
    const status = () => controller.call('getPlannerStatus');
    const root = (await status()).folder;
    async function look() {
      await watcher();
      await vi.waitFor(
        async () => expect(await server.db.selectFrom('tasks').selectAll().execute()).toEqual([]),
        10_000,
      );
      return (await status()).syncs;
    }
    async function drop(name, ...lines) {
      await writeFile(path.join(root, name), `${lines.join('\n')}\n`);
      await look();
      server.clock.advance(10 * SECOND);
      return look();
    }
    await use({ root, status, look, drop });
  },
});
const JOBS = 'WIP,Date,Tech,Reg,Work,Hours';

test('a file is tried again once its date order is set, and then left alone', async ({
  server,
  folder,
  controller,
  tech,
}) => {
  const [{ result }] = await folder.drop('jobs/day.csv', JOBS, '1,2/3/2027,Dan Whitlock,X1,Service,1');
  expect(result.rejected).toMatchObject([
    { column: 'Date', message: expect.stringContaining('2 Mar 2027 or 3 Feb 2027') },
  ]);

  await controller.call('changeDealership', { body: { dateOrder: 'month_first' } });
  const syncs = await folder.look();
  expect(syncs).toMatchObject([{ result: { created: 1, rejectedRows: 0 } }]);
  expect(await tech.job('1')).toMatchObject({ plannedDate: '2027-02-03' });
  server.clock.advance(SECOND);
  await controller.call('changeDealership', { body: { dateOrder: 'day_first' } });
  expect(await folder.look()).toEqual(syncs);
});

test('a job reaches its technician once they are on the staff', async ({ folder, controller }) => {
  await folder.drop('jobs/day.csv', JOBS, '1,2027-02-03,Ada Byrne,X1,Service,1');
  const body = {
    displayName: 'Ada Byrne',
    email: 'ada@demo.example',
    role: 'technician',
    password: 'a long password',
  };
  const { id } = await controller.call('addStaff', { body });
  await folder.look();
  expect(await controller.job('1')).toMatchObject({ allocatedTechId: id });
});

test('an older file that is tried again adds what is new, and undoes nothing', async ({
  folder,
  controller,
  tech,
}) => {
  const onHand = async (barcode) => (await tech.call('findStockItem', { query: { barcode } })).onHand;
  const match = (heading, field) =>
    controller.call('chooseImportHeading', { body: { kind: 'stock', heading, field } });
  await folder.drop('stock/monday.csv', 'Part No,Description,Frei', 'A1,Bulb,1', 'B2,Fuse,2', 'C3,Clip,x');
  await folder.drop('stock/tuesday.csv', 'Part No,Description,Qty', 'A1,Bulb,9');

  for (const heading of ['Frei', 'Teil']) {
    await match(heading, heading === 'Frei' ? 'onHand' : null);
    expect((await folder.look())[0]).toMatchObject({ fileName: 'monday.csv', failure: null });
    expect([await onHand('A1'), await onHand('B2')]).toEqual([9, 2]);
  }
});

test('trying a file again puts no issued part back on the shelf', async ({
  server,
  folder,
  controller,
  tech,
}) => {
  await folder.drop('stock/day.csv', 'Part No,Description,Qty', 'A1,Bulb,3', 'B2,Fuse,x');
  const params = { id: (await tech.job('1042')).id };
  const { id } = await tech.call('addPart', { params, body: { id: randomUUID(), partNumber: 'A1', qty: 1 } });
  await tech.call('issuePart', { params: { id }, body: {} });
  server.clock.advance(DAY);
  await controller.call('changeDealership', { body: { dateOrder: 'day_first' } });

  expect((await folder.look())[0].result.notes).toEqual([expect.stringContaining('tried again')]);
  expect(await tech.call('findStockItem', { query: { barcode: 'A1' } })).toMatchObject({ onHand: 2 });
});

test('a file of the wrong type or in the wrong place is named until it is gone', async ({ folder }) => {
  for (const name of ['today.csv', 'jobs/today.xls', 'jobs/next.csv.part', 'jobs/~$today.xlsx'])
    await writeFile(path.join(folder.root, name), JOBS);
  expect((await folder.status()).ignoredFiles).toEqual([
    { path: 'today.csv', message: expect.stringContaining('folder for its kind') },
    { path: 'jobs/today.xls', message: expect.stringContaining('.xlsx') },
  ]);
  await rm(path.join(folder.root, 'today.csv'));
  expect((await folder.status()).ignoredFiles).toHaveLength(1);
});
