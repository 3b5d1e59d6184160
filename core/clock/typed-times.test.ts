import { expect, test } from 'vitest';
import { endAfter, readClockTime, readHours } from './typed-times';

test.each([
  [['17:15', '17.15', '17,15', '1715', ' 17 15 ', '5:15 pm', '5.15PM'], '17:15'],
  [['9', '09', '900', '9.00', '9am'], '09:00'],
  [['12am', '0', '0000'], '00:00'],
  [['', '24:00', '9:75', '17.5', '13pm', 'soon'], undefined],
])('%j is the time %s', (spellings, time) => {
  expect(spellings.map(readClockTime)).toEqual(spellings.map(() => time));
});

test.each([
  [['1.5', '1,5', '1:30', '1.50 h', '1.5hrs'], 90],
  [['.8', '0.8', '0:48'], 48],
  [['0.83'], 50],
  [['', '-1', '1,500', '1:75', 'one'], undefined],
])('%j is %s minutes', (spellings, minutes) => {
  expect(spellings.map(readHours)).toEqual(spellings.map(() => minutes));
});

test.each([
  ['15:30:20', '17:15', { at: Date.parse('2027-07-01T16:15Z') }],
  ['15:30:20', '16:30', { at: Date.parse('2027-07-01T15:30:20Z') }],
  ['21:00:00', '01:30', { at: Date.parse('2027-07-02T00:30Z') }],
  ['15:30:20', '05:15', { error: 'Work started at 16:30. Enter a later time, on the 24-hour clock' }],
])('work from %s UTC in summer that ended at %s', (start, typed, end) => {
  const nextMorning = Date.parse('2027-07-02T07:00Z');
  expect(endAfter(Date.parse(`2027-07-01T${start}Z`), typed, nextMorning, 'Europe/London')).toEqual(end);
});

test('work cannot have ended in the future', () => {
  const now = Date.parse('2027-02-03T10:00Z');
  expect(endAfter(now - 1000, '10:05', now, 'Europe/London')).toEqual({
    error: 'That time has not come yet',
  });
});
