import { expect, test } from 'vitest';
import { MINUTE, SECOND, toIso } from '../time/calendar';
import { countdownAt, formatHours, isForgotten, remindersFor } from './countdown';

const paused = (allottedMinutes, workedMs) => ({
  plannedMinutes: allottedMinutes,
  allottedMinutes,
  workedSeconds: workedMs / 1000,
  running: [],
});
const running = (allottedMinutes, since) => ({
  plannedMinutes: allottedMinutes,
  allottedMinutes,
  workedSeconds: 0,
  running: [{ techId: 'dan', since: toIso(since) }],
});

test.each([
  [60, 120_400, '58:00', 'ample', '58 minutes left'],
  [90, 0, '1:30:00', 'ample', '1 hour 30 minutes left'],
  [60, 999, '1:00:00', 'ample', '1 hour left'],
  [90, 61 * MINUTE, '29:00', 'ample', '29 minutes left'],
  [60, 54 * MINUTE - SECOND, '06:01', 'ample', '6 minutes left'],
  [60, 54 * MINUTE, '06:00', 'closing', '6 minutes left'],
  [60, 60 * MINUTE + 400, '00:00', 'closing', 'less than a minute left'],
  [60, 64 * MINUTE + 10 * SECOND, '+04:10', 'overrun', '4 minutes over'],
  [30, 121 * MINUTE, '+1:31:00', 'overrun', '1 hour 31 minutes over'],
  [0, 4 * MINUTE, '04:00', 'untimed', 'no time allotted yet'],
])('%d min allotted and %d ms worked shows %s', (minutes, worked, text, phase, spoken) => {
  expect(countdownAt(paused(minutes, worked), 0)).toMatchObject({ text, phase, spoken });
});

test('a running job counts from its stamp, and never from the future', () => {
  expect(countdownAt(running(60, 5000), 5000 + 15 * MINUTE)).toMatchObject({
    text: '45:00',
    workedText: '15:00',
    shareLeft: 0.75,
  });
  expect(countdownAt(running(60, 5000), 0).text).toBe('1:00:00');
});

test('hours keep the places that they need', () => {
  expect([60, 48, 45, 270, 50].map(formatHours)).toEqual(['1.0 h', '0.8 h', '0.75 h', '4.5 h', '0.83 h']);
});

test.each([
  ['2027-02-03T16:30Z', '2027-02-04T07:30Z', true],
  ['2027-02-03T07:30Z', '2027-02-03T19:00Z', false],
  ['2027-02-03T23:00Z', '2027-02-04T01:00Z', false],
  ['2027-06-30T15:30Z', '2027-06-30T23:30Z', true],
])('on at %s and still running at %s: forgotten is %s', (since, now, forgotten) => {
  expect(isForgotten({ runningSince: since }, Date.parse(now), 'Europe/London')).toBe(forgotten);
});

test('reminders come ten minutes before the end and at the end, while the job runs', () => {
  expect(remindersFor(running(60, 0), 5 * MINUTE)).toEqual([
    { kind: 'warning', inMs: 45 * MINUTE },
    { kind: 'overrun', inMs: 55 * MINUTE },
  ]);
  expect(remindersFor(running(60, 0), 55 * MINUTE)).toEqual([{ kind: 'overrun', inMs: 5 * MINUTE }]);
  expect(remindersFor(running(60, 0), 61 * MINUTE)).toEqual([]);
  expect(remindersFor(paused(60, 0), 0)).toEqual([]);
});

test('two clocks draw the time down twice as fast, and a job with no time yet has no reminders', () => {
  const shared = {
    ...running(120, 0),
    running: ['dan', 'priya'].map((techId) => ({ techId, since: toIso(0) })),
  };
  expect(countdownAt(shared, 20 * MINUTE).text).toBe('1:20:00');
  expect(remindersFor(shared, 20 * MINUTE).map(({ inMs }) => inMs / MINUTE)).toEqual([35, 40]);
  expect(remindersFor(running(0, 0), 0)).toEqual([]);
});

test('approved minutes do not make an overrun of a job that has no time yet', () => {
  const job = { ...running(0, 0), allottedMinutes: 48 };
  expect(countdownAt(job, 90 * MINUTE)).toMatchObject({ text: '1:30:00', phase: 'untimed' });
  expect(remindersFor(job, 0)).toEqual([]);
});
