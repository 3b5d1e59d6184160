import { expect, test } from 'vitest';
import { firstNameOf, restoreMobiles } from './customer';

test.each([
  ['Mrs Jo Example', 'Jo'],
  ['Sample, Kim', 'Kim'],
  ['SAMPLE, MR JEAN-LUC P', 'Jean-Luc'],
  ['Zoë O’Neill-Łukasz', 'Zoë'],
  ['Sam', 'Sam'],
  ['Mrs Example', 'Mrs Example'],
  ['Mr J. Example', 'Mr Example'],
  ['Example, Dr', 'Dr Example'],
  ['J Example', null],
  ['Example Leasing Ltd', null],
  ['C10442', null],
  ['-', null],
])('%s is greeted as %s', (fullName, firstName) => {
  expect(firstNameOf(fullName)).toBe(firstName);
});

test.each([
  ['7700900123', '07700 900123'],
  ['447700900123', '07700 900123'],
  ['7,700,900,123', '07700 900123'],
  ['447.700.900.123', '07700 900123'],
  ['jo@customer.example, 7700900123', 'jo@customer.example, 07700 900123'],
  ['+44 7700 900123', '+44 7700 900123'],
  ['7700900123@text.example', '7700900123@text.example'],
])('%s reads as %s in the UK, and as typed elsewhere', (typed, read) => {
  expect(restoreMobiles(typed, { timeZone: 'Europe/London' })).toBe(read);
  expect(restoreMobiles(typed, { timeZone: 'America/New_York' })).toBe(typed);
});
