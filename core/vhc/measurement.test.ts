import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  readingText,
  lowestReading,
  parseReading,
  statusAfterMeasuring,
  suggestedStatus,
} from './measurement';
import { tread } from '../testing/vhc';

describe('a typed measurement', () => {
  test.each(['2,5', '2.5 mm', '02.5', ' 2.50MM '])('reads %j as 2.5', (typed) => {
    expect(parseReading(typed, tread)).toEqual({ value: 2.5 });
  });

  test('has no value when cleared, which is not the same as 0', () => {
    expect(parseReading(' ', tread)).toEqual({ value: null });
    expect(parseReading('0', tread)).toEqual({ value: 0 });
  });

  test.each(['25', '-1', '−1'])('refuses a tread of %s', (typed) => {
    expect(parseReading(typed, tread)).toEqual({ error: 'Enter 0 to 20 mm' });
  });

  test.each(['mm', 'two', '2.5.1', '1e1', '0x2', '2 5', '2.5 cm', '.'])('refuses %j', (typed) => {
    expect(parseReading(typed, tread)).toEqual({ error: 'Enter a number, such as 2.5' });
  });

  test('refuses 1,000, which may mean one or a thousand', () => {
    expect(parseReading('1,000', tread)).toEqual({ error: 'Use at most two decimal places' });
  });

  test('is shown as a text that reads back the same', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 2000 }), (hundredths) => {
        const value = hundredths / 100;
        expect(parseReading(readingText(value), tread)).toEqual({ value });
      }),
      { seed: 1 },
    );
    expect([2, 1.55].map(readingText)).toEqual(['2.0', '1.55']);
  });
});

describe('the suggested status', () => {
  test.each([
    [0, 'urgent'],
    [1.59, 'urgent'],
    [1.6, 'recommended'],
    [2.99, 'recommended'],
    [3, 'ok'],
    [null, null],
  ])('for a tread of %s is %s', (value, status) => {
    expect(suggestedStatus(value, tread)).toBe(status);
  });

  test('comes from the lowest reading taken', () => {
    expect(lowestReading([4, null, 1.5])).toBe(1.5);
    expect(lowestReading([null, null, null])).toBeNull();
  });

  test.each([
    ['sets an unset item', 'unset', null, 5, 'ok'],
    ['follows a corrected reading', 'urgent', 1, 7, 'ok'],
    ['worsens an item passed by "Rest OK"', 'ok', null, 1, 'urgent'],
    ['does not clear a tyre marked urgent for damage', 'urgent', null, 6, 'urgent'],
    ['keeps an overruling within the same band', 'ok', 2.9, 2.8, 'ok'],
    ['drops an overruling for a worse band', 'ok', 2.9, 1.2, 'urgent'],
    ['leaves the status when the reading is cleared', 'urgent', 1, null, 'urgent'],
  ])('%s', (_, status, value, next, expected) => {
    expect(statusAfterMeasuring({ status, value, gauge: tread }, next)).toBe(expected);
  });
});
