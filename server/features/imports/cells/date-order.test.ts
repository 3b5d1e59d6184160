import { addDays } from '@workshop/core/time/calendar';
import { expect, test } from 'vitest';
import { dateEvidence } from './date-order';
import { day } from './dates';

function read(dates, today, dateOrder = 'unset') {
  const { conventions } = dateEvidence(dates, { dateOrder, today });
  return day(dates[0], { timeZone: 'Europe/London', dateOrder, ...conventions });
}

test.each([
  ['1/6/2027', '2027-01-06', '1 Jun 2027 or 6 Jan 2027'],
  ['Thu 01/07/2027 08:30', '2027-01-06', '1 Jul 2027 or 7 Jan 2027'],
  ['2/3/2027', '2027-02-03', '2 Mar 2027 or 3 Feb 2027'],
])('a job dated %s is refused on %s', (date, today, readings) =>
  expect(() => read([date], today)).toThrow(readings),
);

test.each([
  [['1/6/2027'], 'day_first', '2027-06-01'],
  [['1/6/2027'], 'month_first', '2027-01-06'],
  [['1/13/27 9:00 AM'], 'month_first', '2027-01-13'],
  [['2027-06-01'], 'month_first', '2027-06-01'],
  [['1/6/2027', '13/6/2027'], 'unset', '2027-06-01'],
  [['1/6/2027', '7/1/2027'], 'unset', '2027-06-01'],
])('on 6 January, %j with the order %s is %s', (dates, order, value) =>
  expect(read(dates, '2027-01-06', order)).toBe(value),
);

test('a file that contradicts the set order is not guessed at', () => {
  expect(() => read(['13/6/2027'], '2027-01-06', 'month_first')).toThrow('has the day first');
  expect(() => read(['1/6/2027', '13/6/2027'], '2027-01-06', 'month_first')).toThrow('also has "13/6/2027"');
});

test('on every day of a year, that day written day first is read, and so is 03/02/2027', () => {
  for (let today = '2027-01-01'; today < '2028'; today = addDays(today, 1)) {
    const numbers = today.split('-').reverse();
    for (const written of [numbers, numbers.map(Number)])
      expect(read([written.join('/')], today)).toBe(today);
    expect(read(['03/02/2027'], today)).toBe('2027-02-03');
  }
});
