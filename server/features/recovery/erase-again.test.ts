import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { quotedCheck } from '../reports/testing/sent-report';
import { tracesOf } from '../privacy/testing/traces';
import { openRestorableSite } from './testing/restorable-site';

async function openSite() {
  const site = await openRestorableSite();
  onTestFinished(site.close);
  return { site, controller: await site.signIn('controller'), tech: await site.signIn('tech') };
}

async function notesIn(backup, count) {
  const names = async () => (await readdir(backup)).filter((name) => /^erased-.*json$/.test(name));
  await expect.poll(names, { timeout: 20_000 }).toHaveLength(count);
  return (await Promise.all((await names()).map((name) => readFile(path.join(backup, name), 'utf8')))).join();
}

test('a nightly backup brings back no customer or account that was erased after it', async () => {
  const { site, controller, tech } = await openSite();
  const check = await quotedCheck(tech);
  const body = { customerFirstName: 'Zoltan', customerContact: 'zq@mail.example' };
  await controller.call('changeJob', { params: { id: check.id }, body });
  await (await check.send()).post('confirm', { name: 'Zoltan Quill', decisions: check.approvePads });
  const details = new RegExp(`Zoltan|Quill|zq@|${tech.user.displayName}|${tech.user.email}`, 'i');
  expect(await tracesOf(site.services(), details)).toEqual(
    expect.arrayContaining(['offers.confirmedName', 'users.email']),
  );
  const backup = await site.backUpNightly();

  await controller.call('eraseCustomer', { body: { jobIds: [check.id], otherNames: ['Quill'] } });
  await tech.call('deleteAccount');
  expect(await notesIn(backup, 2)).not.toMatch(details);

  expect(await site.restore(backup)).toMatchObject({ notErased: [] });
  expect(await tracesOf(site.services(), details)).toEqual([]);
  await site.allowEverything();
  await expect(site.signIn('tech')).rejects.toMatchObject({ status: 401 });
});

test('a deleted account that is the backup’s only controller comes back on hold, and is named', async () => {
  const { site, controller, tech } = await openSite();
  const backup = await site.backUpNightly();
  await controller.call('changeStaff', { params: { id: tech.user.id }, body: { role: 'controller' } });
  await controller.call('deleteAccount');
  await notesIn(backup, 1);

  expect(await site.restore(backup)).toMatchObject({ notErased: [`the account ${controller.user.email}`] });
  await expect(site.signIn('controller')).rejects.toMatchObject({ code: 'account_held' });
});
