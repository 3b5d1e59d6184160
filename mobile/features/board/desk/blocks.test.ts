import { clockTimeAt } from '@workshop/core/clock/typed-times';
import { expect } from 'vitest';
import { tap } from '../../../../server/features/clock/testing/tap';
import { at, DATE, madeAt } from '../../../../server/features/day/testing/day';
import { test } from '../../../../server/testing/fixtures';
import { axisFor, blocksOf } from './blocks';

const span = (from, to) => ({ startedAt: at(from), endedAt: at(to) });
const opening = span('08:00', '18:00');

test('the day widens for early clockings and a little overtime, but not for a job of several days', () => {
  const axis = (past, planned) =>
    axisFor(opening, span('00:00', '23:59'), { past: past.map((time) => at(time)), planned });
  expect(axis([], [])).toEqual(opening);
  expect(axis(['07:20'], [at('18:10')])).toEqual(span('07:00', '19:00'));
  expect(axis([], [at('12:00', '2027-02-09')])).toEqual(span('08:00', '20:00'));
});

test('a row has what was clocked and then what is to come, and counts the jobs that do not fit', async ({
  controller,
  tech,
}) => {
  await tap(tech, await tech.job('1042'), 'on', madeAt('08:00'));
  await tap(tech, await tech.job('1042'), 'pause', { reason: 'awaiting_parts', ...madeAt('08:10') });
  await tap(tech, await tech.job('1044'), 'on', madeAt('08:30'));
  const { jobs, technicians } = await controller.call('getBoard');
  const dan = technicians.find(({ id }) => id === tech.user.id);
  const row = (axis) => blocksOf(dan, { jobs, now: at('09:00') }, axis, { today: DATE, timeZone: 'UTC' });
  expect(
    row(opening).blocks.map(({ look, label, endedAt }) => `${look} ${label} ${clockTimeAt(endedAt, 'UTC')}`),
  ).toEqual([
    'worked AB12 CDE 08:10',
    'heldUp Awaiting parts 08:30',
    'running MV21 TRP 10:30',
    'late AB12 CDE 11:50',
    'toCome LK68 XYZ 12:50',
  ]);
  expect(row(span('08:00', '11:00')).beyond).toBe(1);
});
