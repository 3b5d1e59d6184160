import { expect, test } from 'vitest';
import { addDays, dayAt, timeOn, toIso } from './calendar';

test('at 00:30 BST on 1 July, today is 1 July', () => {
  expect(dayAt(Date.parse('2027-06-30T23:30:00Z'), 'Europe/London')).toBe('2027-07-01');
});

test('days and clock times follow the zone across a change of the clocks', () => {
  expect(addDays('2027-03-27', 2)).toBe('2027-03-29');
  expect(toIso(timeOn('2027-03-28', 'Europe/London'))).toBe('2027-03-28T00:00:00.000Z');
  expect(toIso(timeOn('2027-03-28', 'Europe/London', '09:15'))).toBe('2027-03-28T08:15:00.000Z');
});
