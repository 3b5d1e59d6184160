import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { quotedCheck } from '../reports/testing/sent-report';
import { openRestorableSite } from './testing/restorable-site';

async function siteWithWaysIn(env) {
  const site = await openRestorableSite({ env });
  onTestFinished(site.close);
  const [controller, tech] = [await site.signIn('controller'), await site.signIn('tech')];
  const check = await quotedCheck(tech);
  await controller.call('changeJob', {
    params: { id: check.id },
    body: { customerContact: 'wrong@mail.example' },
  });
  const customer = await check.send();
  const key = await controller.call('addPlannerKey', { body: { name: 'DMS' } });
  const outcome = (attempt) =>
    attempt.then(
      () => 'works',
      ({ code }) => code,
    );
  const headers = { authorization: `Bearer ${key.key}` };
  return {
    ...{ site, controller, tech, check, key },
    tryAll: async () => ({
      link: await outcome(customer.read()),
      key: (await (await fetch(`${site.url}/planner/feed`, { headers })).json()).error?.code ?? 'works',
      password: await outcome(site.signIn('tech')),
      token: await outcome(tech.call('getProfile')),
    }),
    approve: () => outcome(customer.post('confirm', { name: 'A Stranger', decisions: check.approvePads })),
  };
}

const HELD = { link: 'link_held', key: 'key_held', password: 'account_held', token: 'signed_out' };
const STOPPED = { link: 'link_withdrawn', key: 'bad_key', password: 'deactivated', token: 'signed_out' };

test('a link, a key and a person that were stopped after the backup do not work again unasked', async () => {
  const { site, controller, tech, check, key, tryAll, approve } = await siteWithWaysIn();
  const backup = await site.backUp();
  await controller.call('changeJob', {
    params: { id: check.id },
    body: { customerContact: 'right@mail.example' },
  });
  await controller.call('revokePlannerKey', { params: { id: key.id } });
  await controller.call('changeStaff', { params: { id: tech.user.id }, body: { active: false } });
  expect(await tryAll()).toEqual(STOPPED);

  await site.restore(backup);
  expect(await tryAll()).toEqual(HELD);
  expect(await approve()).toBe('link_held');
  // A controller may be the one who has left.
  await expect(site.signIn('controller')).rejects.toMatchObject({ code: 'account_held' });

  const { call } = await site.admitController();
  expect(await call('getRestoreReview')).toMatchObject({
    restores: [{ backupTakenAt: '2027-02-03T09:05:00.000Z', restoredAt: '2027-02-03T09:15:00.000Z' }],
    held: { keys: [{ id: key.id }], links: [{ id: check.id, customerContact: 'wrong@mail.example' }] },
  });
  for (const route of ['sendReport', 'remindCustomer'])
    await expect(call(route, { params: check.params })).rejects.toMatchObject({ code: 'link_held' });
  await expect(call('closeRestoreReview')).rejects.toMatchObject({ code: 'still_held' });

  const ids = [check.id, key.id, tech.user.id];
  for (const id of ids) await call('stopHeld', { params: { id } });
  // As from a second controller's stale screen.
  await call('allowHeld', { body: { ids } });
  await site.allowEverything();
  expect(await tryAll()).toEqual(STOPPED);
  await expect(site.signIn('other')).rejects.toMatchObject({ code: 'account_held' });

  await call('closeRestoreReview');
  expect((await call('getRestoreReview')).restores).toEqual([]);
});

test('what a controller allows works again, in their own dealership alone', async () => {
  const { site, tryAll, approve } = await siteWithWaysIn();
  const other = await site.signIn('other');
  await site.restore(await site.backUp());
  const { call } = await site.allowEverything();
  expect(await tryAll()).toEqual({ link: 'works', key: 'works', password: 'works', token: 'signed_out' });
  expect(await approve()).toBe('works');

  await call('allowHeld', { body: { ids: [other.user.id] } });
  await expect(site.signIn('other')).rejects.toMatchObject({ code: 'account_held' });
});

test('an e-mail that was waiting in the backup is dropped while its link is held', async () => {
  const SMTP_URL = `smtp://127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  const { site, check } = await siteWithWaysIn({ SMTP_URL });
  const backup = await site.backUp();
  expect((await check.report()).email).toBe('queued');
  await site.restore(backup);
  const { call } = await site.admitController();
  await expect.poll(async () => (await call('getVhc', { params: { id: check.id } })).report.email).toBeNull();
});

test('a planned move keeps everything', async () => {
  const { site, controller, tryAll } = await siteWithWaysIn();
  await site.restore(await site.backUp(), { plannedMove: true });
  expect(await tryAll()).toEqual({ link: 'works', key: 'works', password: 'works', token: 'works' });
  expect((await controller.call('getRestoreReview')).restores).toEqual([]);
});
