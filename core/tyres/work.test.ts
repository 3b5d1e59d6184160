import { expect, test } from 'vitest';
import { isAlignment, isTyreWork } from './work';

test.for([
  ['Mid-range tyre, fitted', true],
  ['Tyre with valve and disposal', true],
  ['Tyre valve and balance, with tyre', true],
  ['Pirelli P Zero 225/45 R18', true],
  ['Puncture repair', true],
  ['Tyre valve', false],
  ['Tyre pressure sensor', false],
])('“%s” is a tyre or its repair: %s', ([name, expected]) => {
  expect(isTyreWork({ name, tyre: null })).toBe(expected);
});

test.for([
  ['Four-wheel alignment', true],
  ['4 Wheel Laser Alignment', true],
  ['Tracking', true],
  ['Wheel alignment check and adjust', true],
  ['Wheel alignment check', false],
  ['Headlamp alignment', false],
  ['Tracking device', false],
  ['Track rod end, fitted and aligned', false],
])('“%s” is a wheel alignment: %s', ([name, expected]) => {
  expect(isAlignment({ name })).toBe(expected);
});
