import { expect, test } from 'vitest';
import { HOUR } from './calendar';
import { calendarDays, periodAround, periodBeside, periodInWords } from './periods';

test.each([
  ['day', '2027-02-03', 'Wed 3 Feb 2027'],
  ['week', '2027-02-01', '1 Feb – 7 Feb 2027'],
  ['week', '2027-02-07', '1 Feb – 7 Feb 2027'],
  ['week', '2027-01-01', '28 Dec 2026 – 3 Jan 2027'],
  ['month', '2027-03-31', 'March 2027'],
])('the %s around %s is %s', (step, day, words) => {
  expect(periodInWords(periodAround(step, day))).toBe(words);
});

test('a month steps by months, and any other period by its own length', () => {
  const february = periodAround('month', '2027-02-03');
  expect([-1, 1].map((way) => periodInWords(periodBeside(february, way)))).toEqual([
    'January 2027',
    'March 2027',
  ]);
  expect(periodBeside({ from: '2027-02-01', to: '2027-02-14' }, -1)).toEqual({
    from: '2027-01-18',
    to: '2027-01-31',
  });
});

test('February has its leap day, and the day that the clocks go forward has 23 hours', () => {
  expect(periodAround('month', '2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  const days = calendarDays({ from: '2027-03-27', to: '2027-03-29' }, 'Europe/London');
  expect(days.map(({ since, until }) => (until - since) / HOUR)).toEqual([24, 23, 24]);
});
