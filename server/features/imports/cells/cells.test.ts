import { format } from 'date-fns/format';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { day, timeOfDay } from './dates';
import { hours, minutes } from './durations';
import { money, quantity, year } from './numbers';
import { mileage, registration } from './vehicles';
import { reference, serialNumber, yesOrNo } from './words';

const context = { timeZone: 'Europe/London', currency: 'GBP', decimalMark: null, contraryDate: null };
const readers = {
  day,
  timeOfDay,
  hours,
  minutes,
  mileage,
  money,
  quantity,
  year,
  registration,
  yesOrNo,
  reference: reference(40),
  serialNumber: serialNumber(40),
};

describe.each([
  ['day', '2027-02-03', ['2027-02-03', '03/02/2027', '3/2/27', '03.02.2027', '3-Feb-27', '3 February 2027']],
  ['day', '2027-02-03', ['Wed 3rd Feb 2027', 'February 3, 2027', '2027/02/03', '20270203', '03FEB27', 46421]],
  [
    'day',
    '2027-02-03',
    ['03/02/2027 08:30', '2027-02-03T08:30:00', '3/2/2027 8:30:00 AM', '０３/０２/２０２７'],
  ],
  ['day', '2027-07-01', ['2027-06-30T23:30:00Z', '2027-07-01T00:30:00+0100']],
  ['day', '1998-09-14', ['14/09/98', '14 Sept 1998']],
  [
    'timeOfDay',
    '14:30',
    ['14:30', '14.30', '2:30 pm', '2.30p.m.', '1430', '14:30:00', '03/02/2027 14:30', 14.3],
  ],
  ['timeOfDay', '09:00', ['9am', '900', '9:00', '2027-07-01T08:00:00Z']],
  [
    'hours',
    90,
    [
      '1:30',
      '01:30:00',
      '1,5',
      '1.5',
      '1.50',
      '1,500',
      '1.5h',
      '1.5 Hrs',
      '1h30',
      '1 hr 30 min',
      '90 min',
      1.5,
    ],
  ],
  ['hours', 48, ['0.8', '.8', '0,80', '0:48']],
  ['minutes', 90, ['90', '90.0', '90 mins', '1:30', '1.5h', '9e1']],
  [
    'money',
    105850,
    ['£1,058.50', '1.058,50', '1 058,50', '1\u202f058,5', '1058.5', 'GBP 1058.50', '1058.50 £', 1058.5],
  ],
  ['money', 101, [1.005, 1.0099999]],
  ['mileage', 48250, ['48250', '48,250', '48.250', '48 250 miles', '48250.0']],
  ['quantity', -2, ['-2', '−2', '(2)', '2-']],
  ['quantity', 4.3, ['4.3', '4,3', '4.3 L']],
  ['registration', 'AB12CDE', ['ab12 cde', 'AB12-CDE', 'ＡＢ12ＣＤＥ']],
  ['yesOrNo', true, ['Yes', 'y', 'TRUE', 1, 'x']],
  ['yesOrNo', false, ['No', 'N', 'false', 0]],
  ['serialNumber', '5101', ['5101.0', '5,101', '5.101,00', '5\u202f101', '５１０１', '5.101E+03', 5101]],
  ['serialNumber', '5101.2', ['5101.2']],
  ['year', 2012, ['2012', '2.012E+03']],
  ['reference', '00123', ['00123', '="00123"']],
])('%s reads %s', (reader, value, spellings) => {
  test.each(spellings)('from %j', (cell) => expect(readers[reader](cell, context)).toBe(value));
});

test.each([
  ['day', '31/02/2027', 'not a date'],
  ['day', '2027-02-31T09:00:00Z', 'not a date'],
  ['day', '3 Feb', 'not a date'],
  ['day', '2/13/2027', 'month first'],
  ['timeOfDay', '25:00', 'not a time'],
  ['timeOfDay', '3', 'not a time'],
  ['hours', '-2', 'negative'],
  ['hours', '1:75', 'not a time in hours'],
  ['hours', 'NaN', 'not a time in hours'],
  ['hours', '900', 'limit of 200'],
  ['minutes', '1.5', 'looks like hours'],
  ['minutes', '45:00', 'hours or minutes'],
  ['money', '1.058', 'could mean 1058 or 1.058'],
  ['money', '€93.00', 'not an amount in GBP'],
  ['money', '£', 'not an amount'],
  ['money', '(£5.00)', 'negative'],
  ['mileage', '48k', 'not a mileage'],
  ['year', '19', 'less than 1885'],
  ['registration', 'AB12CDE (loan)', 'not a registration'],
  ['registration', 'AB12CDE\nloan', 'not a registration'],
  ['registration', '#N/A', 'not a registration'],
  ['reference', '#N/A', "spreadsheet's error"],
  ['yesOrNo', 'maybe', 'not yes or no'],
  ['reference', '5.01235E+12', 'lost digits'],
])('%s refuses %j', (reader, cell, cause) => {
  expect(() => readers[reader](cell, context)).toThrow(cause);
});

test('the rest of the file settles an ambiguous value, or shows that it is one', () => {
  expect(quantity('1,250', { ...context, decimalMark: '.' })).toBe(1250);
  expect(quantity('1,250', { ...context, decimalMark: ',' })).toBe(1.25);
  const american = { ...context, contraryDate: '2/13/2027' };
  expect(() => day('2/3/2027', american)).toThrow('day first or month first');
  expect(day('3/3/2027', american)).toBe('2027-03-03');
});

test('any amount survives being written in a British, German or French style', () => {
  const amounts = fc.integer({ min: 0, max: 99_999_999 });
  fc.assert(
    fc.property(amounts, fc.constantFrom('en-GB', 'de-DE', 'fr-FR'), (pence, locale) => {
      const written = (pence / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(money(written, context)).toBe(pence);
    }),
    { seed: 1 },
  );
});

test('any day survives being written day first', () => {
  const dates = fc.date({ min: new Date(1990, 0), max: new Date(2060, 0), noInvalidDate: true });
  const spellings = fc.constantFrom('d/M/yy', 'dd.MM.yyyy', 'd-MMM-yy', 'EEEE do MMMM yyyy', 'yyyyMMdd');
  fc.assert(
    fc.property(dates, spellings, (date, spelling) => {
      expect(day(format(date, spelling), context)).toBe(format(date, 'yyyy-MM-dd'));
    }),
    { seed: 1 },
  );
});
