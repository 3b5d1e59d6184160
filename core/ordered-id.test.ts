import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { orderedId } from './ordered-id';

test('ids are version 7 UUIDs that sort by time, whatever the phone’s clock says', () => {
  const time = fc.integer({ min: -(2 ** 40), max: 2 ** 44 });
  const random = fc.uuid({ version: 4 });
  fc.assert(
    fc.property(time, random, random, (now, one, other) => {
      expect(z.uuidv7().safeParse(orderedId(now, one)).success).toBe(true);
      expect(orderedId(Math.abs(now), one) < orderedId(Math.abs(now) + 1, other)).toBe(true);
      expect(orderedId(now, one) === orderedId(now, other)).toBe(one.slice(15) === other.slice(15));
    }),
    { seed: 1 },
  );
});
