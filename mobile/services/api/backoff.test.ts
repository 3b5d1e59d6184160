import { SECOND } from '@workshop/core/time/calendar';
import { expect, test } from 'vitest';
import { backoff } from './backoff';

test('retries spread out, up to their limit', () => {
  const gaps = Array.from({ length: 50 }, () => backoff(20, 30 * SECOND));
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(15 * SECOND);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(30 * SECOND);
  expect(new Set(gaps).size).toBeGreaterThan(1);
  expect(backoff(1, 30 * SECOND)).toBeLessThanOrEqual(500);
});
