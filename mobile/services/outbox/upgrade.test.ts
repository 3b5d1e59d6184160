import { describe, expect } from 'vitest';
import { note, notesOn, test, until } from '../../testing/test-phone';
import { shownJobs } from '../clock/shown-jobs';

describe('after an upgrade', () => {
  async function upgrade(phone) {
    const { query } = phone.session.device.store;
    await query(`update snapshots set snapshot = json_remove(snapshot, '$.shape')`);
    await query(`update preferences set value = json_remove(value, '$.shape') where name = 'signedIn'`);
    await phone.restart();
  }

  test('every stored record that still fits is shown as it was', async ({ phone }) => {
    await phone.goOffline();
    await upgrade(phone);
    const rows = await phone.session.device.store.query('select key, snapshot from snapshots');
    expect(rows.length).toBeGreaterThan(15);
    for (const { key, snapshot } of rows) {
      expect(phone.session.snapshots.queries.getQueryData(JSON.parse(key)), key).toMatchObject(
        JSON.parse(snapshot),
      );
    }
  });

  test('a stored record that lacks a field is never shown, and is fetched again', async ({ phone }) => {
    await phone.goOffline();
    const sql = `update snapshots set snapshot = json_remove(snapshot, '$.value[0].vehicle') where key like '%listJobs%'`;
    await phone.session.device.store.query(sql);
    await upgrade(phone);
    expect(shownJobs(phone.session)).toEqual([]);
    await phone.goOnline();
    await until(() => expect(shownJobs(phone.session)[0].vehicle.make).toBe('Ford'));
  });

  test('a stored profile that lacks a field leads to sign-in, and the queue is kept', async ({
    phone,
    tech,
    job,
  }) => {
    await phone.goOffline();
    await phone.outbox.add(note(job, 'Kept'));
    const sql = `update preferences set value = json_remove(value, '$.grant.dealership.timeZone') where name = 'signedIn'`;
    await phone.session.device.store.query(sql);
    await upgrade(phone);
    expect(phone.session).toBeUndefined();
    phone.line = undefined;
    await phone.signIn('tech');
    await phone.drained();
    expect(await notesOn(tech, job)).toEqual(['Kept']);
  });
});
