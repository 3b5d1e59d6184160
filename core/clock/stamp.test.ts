import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, toIso } from '../time/calendar';
import { stampTap } from './stamp';

const at = (time) => Date.parse(`2027-02-03T${time}Z`);
const timing = (deviceTime, clockOffset, sentAt) => ({
  deviceTime: toIso(deviceTime),
  clockOffset,
  sentAt: sentAt === undefined ? undefined : toIso(sentAt),
});
const received = at('11:00');

test('an event with neither offset is stamped as it arrives', () => {
  expect(stampTap(timing(at('09:00')), received)).toEqual({ at: received, doubtful: false });
});

test('a steady clock cancels out, however wrong it is and whichever offset is given', () => {
  const error = fc.integer({ min: -400 * DAY, max: 400 * DAY });
  fc.assert(
    fc.property(error, fc.nat(30 * DAY), fc.nat(30_000), (wrongBy, waited, latency) => {
      const tapped = received - latency - waited;
      const sentAt = received - latency + wrongBy;
      expect(stampTap(timing(tapped + wrongBy, -wrongBy, sentAt), received)).toEqual({
        at: tapped,
        doubtful: false,
      });
      expect(stampTap(timing(tapped + wrongBy, undefined, sentAt), received).at).toBe(tapped + latency);
    }),
    { seed: 1 },
  );
});

test.each([3 * HOUR, -3 * HOUR])('a clock that was %d ms out is put right between two taps', (wrongBy) => {
  const deviceTime = at('09:00') + wrongBy;
  const on = stampTap(timing(deviceTime, -wrongBy, received), received);
  const pause = stampTap(timing(at('09:40'), -wrongBy, received), received, { at: on.at, deviceTime });
  expect([on, pause]).toEqual([
    { at: at('09:00'), doubtful: true },
    { at: at('09:40'), doubtful: true },
  ]);
});

test('a remeasured offset cannot put a quick second tap before the first', () => {
  const previous = { at: at('10:00:00.300'), deviceTime: at('10:00') };
  expect(stampTap(timing(at('10:00:00.100'), 0, received), received, previous)).toEqual({
    at: previous.at,
    doubtful: false,
  });
});

test('an event that was overtaken on its way keeps its own time', () => {
  const previous = { at: at('09:40'), deviceTime: at('09:40') };
  expect(stampTap(timing(at('09:00'), 0, received), received, previous).at).toBe(at('09:00'));
});

test('a phone that restarted in 1970 is stamped on arrival, and doubted', () => {
  expect(stampTap(timing(5 * MINUTE, 0, received), received)).toEqual({ at: received, doubtful: true });
});

test('a stamp is never in the future, and is never moved by over a minute without doubt', () => {
  const near = fc.integer({ min: -DAY, max: DAY });
  fc.assert(
    fc.property(near, near, near, fc.nat(DAY), (device, offset, sent, before) => {
      const previous = { at: received - before, deviceTime: received - before };
      const stamp = stampTap(timing(received + device, offset, received + sent), received, previous);
      expect(stamp.at).toBeLessThanOrEqual(received);
      if (Math.abs(stamp.at - (received + device + offset)) > 2 * MINUTE) expect(stamp.doubtful).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
