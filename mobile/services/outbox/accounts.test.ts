import { HOUR } from '@workshop/core/time/calendar';
import { describe, expect } from 'vitest';
import { endSessions } from '../../../server/features/auth/sessions';
import { clock, note, notesOn, test, until } from '../../testing/test-phone';
import { draftPreference } from '../video/draft';

describe('accounts', () => {
  test("deleting one removes its unsubmitted recordings, and nobody else's", async ({ phone, job }) => {
    const { device, owner } = phone.session;
    await device.store.setPreference(draftPreference(owner, job.id), 'mine');
    await device.store.setPreference(draftPreference('a colleague', job.id), 'theirs');
    await phone.accounts.forgetUser();
    expect(phone.released).toEqual(['mine']);
    expect(await device.store.takePreferences('videoDraft')).toEqual(['theirs']);
  });

  test('an expired token costs one refresh, however many lanes meet it', async ({ server, phone, job }) => {
    server.clock.advance(2 * HOUR);
    await Promise.all([phone.outbox.add(clock(job, 'on')), phone.outbox.add(note(job, 'Late'))]);
    await phone.drained();
    expect(phone.writes.filter((path) => path === '/auth/refresh')).toHaveLength(1);
  });

  test('a phone that sleeps between a refresh and its retry stays signed in', async ({
    server,
    phone,
    job,
  }) => {
    server.clock.advance(2 * HOUR);
    phone.writes.length = 0;
    phone.line = () => {
      if (phone.writes.join() === '/clock-events,/auth/refresh,/clock-events') server.clock.advance(2 * HOUR);
    };
    await phone.outbox.add(clock(job, 'on'));
    await phone.drained();
    expect(phone.writes.filter((path) => path === '/auth/refresh')).toHaveLength(2);
  });

  test('five actions outlive a revoked refresh token, unseen by another user', async ({
    server,
    phone,
    tech,
    job,
  }) => {
    const texts = ['1', '2', '3', '4', '5'];
    await phone.goOffline();
    for (const text of texts) await phone.outbox.add(note(job, text));
    await endSessions(server.db, tech.user.id);
    await phone.goOnline();
    await until(() => expect(phone.accounts.state.getState()).toEqual({ expiredFor: 'tech@demo.example' }));

    const controller = await server.signIn('controller');
    await phone.signIn('tech2');
    expect(phone.outbox.actions).toEqual([]);
    expect(await notesOn(controller, job)).toEqual([]);

    await phone.accounts.signOut();
    await phone.signIn('tech');
    await phone.drained();
    expect((await notesOn(controller, job)).sort()).toEqual(texts);
  });

  test('a second 401 straight after a refresh leads to sign-in, not round again', async ({
    server,
    phone,
    job,
  }) => {
    const error = { code: 'signed_out', message: 'Sign in to carry on.' };
    const refusal = async () =>
      Response.json({ error }, { status: 401, headers: { 'x-server-time': server.clock.now() } });
    phone.line = (path) => (path === '/clock-events' ? refusal() : undefined);
    await phone.outbox.add(clock(job, 'on'));
    await until(() => expect(phone.session).toBeUndefined());
    expect(phone.writes).toEqual(['/clock-events', '/auth/refresh', '/clock-events']);
  });
});
