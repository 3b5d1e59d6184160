import fc from 'fast-check';
import { expect, test } from 'vitest';
import { laterTapWins, tapTime } from './taps';

const at = (time) => Date.parse(`2027-02-03T${time}:00Z`);
const iso = (time) => new Date(at(time)).toISOString();

test('a phone that is three hours fast cancels out, with or without its offset', () => {
  expect(tapTime({ deviceTime: iso('12:00'), clockOffset: -3 * 3_600_000 }, at('11:00'))).toBe(at('09:00'));
  expect(tapTime({ deviceTime: iso('12:00'), sentAt: iso('14:00') }, at('11:00'))).toBe(at('09:00'));
});

test('a tap with no timing, or one in the future, counts as now', () => {
  expect(tapTime({ deviceTime: iso('08:00') }, at('11:00'))).toBe(at('11:00'));
  expect(tapTime({ deviceTime: iso('15:00'), clockOffset: 0 }, at('11:00'))).toBe(at('11:00'));
});

test('edits end the same in any order of arrival', () => {
  const edit = fc.record({ at: fc.nat(), changes: fc.dictionary(fc.constantFrom('a', 'b'), fc.nat()) });
  const apply = (edits) =>
    edits.reduce(
      (state, each) => {
        const { changes, taps } = laterTapWins(each.changes, state.taps, each.at);
        return { fields: { ...state.fields, ...changes }, taps };
      },
      { fields: {}, taps: {} },
    );
  fc.assert(
    fc.property(fc.uniqueArray(edit, { selector: (each) => each.at }), (edits) => {
      expect(apply(edits)).toEqual(apply(edits.toSorted((a, b) => a.at - b.at)));
    }),
    { seed: 2 },
  );
});
