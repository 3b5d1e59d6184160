import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { understand } from './phrase';
import { waysToSay } from './spoken-number';

const job = (plannerRef, status = 'allocated') => ({ plannerRef, status });
const today = [job('1042', 'paused'), job('1043'), job('WIP-20417')];
const clocksOn = (plannerRef, exact = true) => ({
  kind: 'command',
  command: { type: 'on', job: { plannerRef } },
  exact,
});

describe('clocking on', () => {
  test.each([
    ['clock on next job', '1043'],
    ['Clock onto the next job please.', '1043'],
    ['clock on job 1042', '1042'],
    ['clock on job one oh four two', '1042'],
    ['clock on job ten forty-two', '1042'],
    ['clock on job one thousand and forty two', '1042'],
    ['clock on job two zero four one seven', 'WIP-20417'],
    ['Clock me on to job number WIP-20417', 'WIP-20417'],
    ['clock on 1,042', '1042'],
  ])('"%s" means %s', (heard, plannerRef) => {
    expect(understand(heard, today)).toMatchObject(clocksOn(plannerRef));
  });

  test("a number that is not on today's list clocks nothing", () => {
    expect(understand('clock on job 1045', today)).toEqual({ kind: 'not_listed', number: '1045' });
    expect(understand('clock on job 7', [job('7', 'cancelled')]).kind).toBe('not_listed');
  });

  test.each(['pass me the ten mil', '', '  ', "don't clock on next job", 'clock on the wall', 'pause it'])(
    '"%s" is not understood',
    (heard) => expect(understand(heard, today)).toEqual({ kind: 'not_understood' }),
  );

  test('leading zeros in a reference need not be said', () => {
    expect(understand('clock on job 1042', [job('RO001042')])).toMatchObject(clocksOn('RO001042'));
  });

  test('the ending of a number, or no target at all, is only a hint', () => {
    expect(understand('clock on job four one seven', today)).toMatchObject(clocksOn('WIP-20417', false));
    expect(understand('clock on', today)).toMatchObject(clocksOn('1043', false));
    expect(understand('clock on job seventeen', today).kind).toBe('not_listed');
  });

  test('doubtful words are only a hint', () => {
    expect(understand('clock on job 1042?', today)).toMatchObject(clocksOn('1042', false));
  });

  test('a whole number wins over an ending', () => {
    expect(understand('clock on job 417', [job('20417'), job('417')])).toMatchObject(clocksOn('417'));
  });

  test('two open jobs with one number are both offered', () => {
    const twins = [job('WIP-1042'), job('INT-1042')];
    expect(understand('clock on job 1042', twins)).toEqual({ kind: 'several', jobs: twins });
    expect(understand('clock on job 1042', [job('A1042', 'complete'), job('B1042')])).toMatchObject(
      clocksOn('B1042'),
    );
  });

  test('a running or finished job is not clocked on again', () => {
    const jobs = [job('1', 'in_progress'), job('2', 'complete')];
    expect(understand('clock on job one', jobs).kind).toBe('already_on');
    expect(understand('clock on job two', jobs).kind).toBe('already_complete');
    expect(understand('clock on next job', jobs).kind).toBe('no_next_job');
  });

  test('however a number is said, only the job with that number is an exact match', () => {
    const numbers = fc.uniqueArray(fc.integer({ min: 1, max: 99_999 }), { minLength: 2, maxLength: 8 });
    fc.assert(
      fc.property(numbers, (all) => {
        const [target, ...others] = all.map((number) => job(`WIP-${number}`));
        for (const way of waysToSay(String(all[0]))) {
          const heard = `clock on job ${way}`;
          expect(understand(heard, [...others, target])).toMatchObject(clocksOn(target.plannerRef));
          expect(understand(heard, others).exact).not.toBe(true);
        }
      }),
      { seed: 1 },
    );
  });
});

describe('pausing and clocking off', () => {
  const running = job('1043', 'in_progress');
  const jobs = [job('1042'), running];

  test.each([
    ['pause', undefined],
    ['pause the job', undefined],
    ['pause awaiting parts', 'awaiting_parts'],
    ['Pause job, waiting for authority', 'awaiting_authority'],
    ['pause for a break', 'break'],
    ['pause for lunch', 'break'],
  ])('"%s" pauses the running job with the reason %s', (heard, reason) => {
    expect(understand(heard, jobs).command).toEqual({ type: 'pause', job: running, reason });
  });

  test('"clock off" stops the running job, and asks first if another was named', () => {
    const off = { kind: 'command', command: { type: 'off', job: running } };
    expect(understand('clock off', jobs)).toEqual({ ...off, exact: true });
    expect(understand('clock off job 1043', jobs)).toEqual({ ...off, exact: true });
    expect(understand('clock off job 1042', jobs)).toEqual({ ...off, exact: false });
  });

  test.each(['pause', 'clock off'])('"%s" with no job running says so', (heard) => {
    expect(understand(heard, today)).toEqual({ kind: 'nothing_running' });
  });
});
