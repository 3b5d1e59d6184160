import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { tap } from '../clock/testing/tap';
import { at, dayOf, dayTap, madeAt } from './testing/day';

test.for([
  ['awaiting_parts', 'awaitingPartsSeconds'],
  ['awaiting_authority', 'awaitingAuthoritySeconds'],
])('a pause %s counts as that until the job is clocked off', async ([reason, lost], { server, tech }) => {
  const job = await tech.job('1042');
  server.clock.set(at('11:00'));
  await tap(tech, job, 'on', madeAt('09:00'));
  await tap(tech, job, 'pause', { reason, ...madeAt('10:00') });
  await tap(tech, job, 'off', madeAt('10:40'));

  expect(await dayOf(tech)).toMatchObject({ onJobSeconds: 3600, [lost]: 2400, idleSeconds: 1200 });
  expect(await tech.job('1042')).toMatchObject({ clockedOff: true, pauseReason: null, workedSeconds: 3600 });
});

test('clocking off the next morning leaves the day’s wait as it was', async ({ server, tech }) => {
  const job = await tech.job('1042');
  server.clock.set(at('11:00'));
  await tap(tech, job, 'on', madeAt('09:00'));
  await tap(tech, job, 'pause', { reason: 'awaiting_parts', ...madeAt('10:00') });
  await dayTap(tech, 'end');
  server.clock.set(at('08:00', '2027-02-04'));
  await tap(tech, job, 'off');

  expect(await dayOf(tech)).toMatchObject({ onJobSeconds: 3600, awaitingPartsSeconds: 3600, idleSeconds: 0 });
});
