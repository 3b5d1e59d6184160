import fc from 'fast-check';
import { expect, test } from 'vitest';
import { USUAL_HOURS } from '../api/working-hours';
import { dayAt, toIso } from './calendar';
import { hoursOn, nextWorkingTime } from './working-hours';

const london = { workingHours: USUAL_HOURS, timeZone: 'Europe/London' };

test.each([
  ['in the working day', '2027-01-06T11:20:00.000Z', '2027-01-06T11:20:00.000Z'],
  ['before opening', '2027-01-06T06:00:00.000Z', '2027-01-06T08:00:00.000Z'],
  ['at closing time', '2027-01-06T18:00:00.000Z', '2027-01-07T08:00:00.000Z'],
  ['over a Sunday on which the clocks change', '2027-03-27T13:30:00.000Z', '2027-03-29T07:00:00.000Z'],
])('the next working time %s', (_, time, next) => {
  expect(toIso(nextWorkingTime(Date.parse(time), london))).toBe(next);
});

test('the next working time is never earlier, is within hours, and exists if any day is open', () => {
  const zones = fc.constantFrom('Europe/London', 'Pacific/Auckland', 'America/Los_Angeles');
  const weeks = fc.array(fc.constantFrom(null, ...USUAL_HOURS.slice(4)), { minLength: 7, maxLength: 7 });
  const times = fc.integer({ min: Date.UTC(2027), max: Date.UTC(2028) });
  fc.assert(
    fc.property(zones, weeks, times, (timeZone, workingHours, time) => {
      const next = nextWorkingTime(time, { timeZone, workingHours });
      expect(next !== undefined).toBe(workingHours.some(Boolean));
      if (next === undefined) return;
      const { opensAt, closesAt } = hoursOn(dayAt(next, timeZone), { timeZone, workingHours });
      expect(next).toBe(Math.max(time, opensAt));
      expect(next).toBeLessThan(closesAt);
    }),
    { seed: 1 },
  );
});
