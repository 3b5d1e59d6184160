import { expect, it } from 'vitest';
import { typedMinutes, typedMoney } from './typedFields';

it.each([
  ['189', '189'],
  ['£1,118.50', '1118.50'],
  [' 1,118 ', '1118'],
  ['.50', '0.50'],
  ['£,5', '0.5'],
  ['12.', '12'],
  ['.', undefined],
  ['12,50', '12.50'],
  ['', undefined],
  ['-5', undefined],
  ['1.005', undefined],
  ['1,2,3', undefined],
])('reads the amount %j as %j', (typed, amount) => {
  expect(typedMoney.safeParse(typed).data).toBe(amount);
});

it.each([
  ['48', 48],
  ['0', 0],
  ['', undefined],
  ['0.8', undefined],
  ['1,000', undefined],
])('reads the minutes %j as %j', (typed, minutes) => {
  expect(typedMinutes.safeParse(typed).data).toBe(minutes);
});
