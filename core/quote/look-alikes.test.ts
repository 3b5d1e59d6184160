import { expect, test } from 'vitest';
import { aLine, anItem } from '../testing/vhc';
import { quotedTotals } from '../vhc/findings';
import { changedLine } from './changes';
import { lookAlikes } from './look-alikes';

const [NSF, OSF, NSR] = ['Nearside front tyre', 'Offside front tyre', 'Nearside rear tyre'];
const finding = (label, ...lines) =>
  anItem({
    id: label,
    label,
    quoteLines: lines.map(([name, price, rest]) =>
      aLine({ id: label + name, name, workKey: name, priceTotal: `${price}.00`, ...rest }),
    ),
  });
const alikeIn = (items) => lookAlikes({ items, reports: [] });

function settled(items) {
  const steps = alikeIn(items)[0].remedy;
  const after = (line) => {
    const { changes = {} } = steps.find((step) => step.line === line) ?? {};
    return changes ? changedLine(line, changes) : [];
  };
  return items.map((item) => ({ ...item, quoteLines: item.quoteLines.flatMap(after) }));
}

test.each([
  ['Front brake pads', 'Front brake pads, fitted', 'Front brake discs', 'Front pads and discs'],
  ['Front brake pads', 'Renew brake pads', 'Front brake discs', 'Pads & rotors'],
  ['Drive belts', 'Cambelt kit', 'Coolant', 'Timing belt and water pump'],
  [NSF, 'Tracking', NSR, 'Four-wheel alignment'],
])('%s: “%s” looks like part of %s: “%s”, and is then free', (label, name, otherLabel, wider) => {
  const items = [finding(label, [name, 189]), finding(otherLabel, [wider, 389])];
  expect(alikeIn(items)).toMatchObject([{ wider, narrower: name }]);
  expect(quotedTotals(settled(items)).total).toBe(38900);
  expect(alikeIn(settled(items))).toEqual([]);
});

test.each([
  [NSF, 'Mid-range tyre, fitted', OSF, 'Mid-range tyre, fitted'],
  [NSF, 'Roadline 205/55R16', OSF, 'Roadline 205/55R16'],
  ['Front brake pads', 'Front brake pads', 'Rear brake discs', 'Rear pads and discs'],
  ['Front brake pads', 'Brake pads', 'Rear brake pads', 'Brake pads'],
  ['Brake fluid', 'Brake fluid change', 'Front brake pads', 'Front brake pads'],
  ['Cabin', 'Cabin filter', 'Engine oil', 'Oil and filter change'],
])('%s: “%s” and %s: “%s” are separate work', (label, name, otherLabel, other) => {
  expect(alikeIn([finding(label, [name, 100]), finding(otherLabel, [other, 100])])).toEqual([]);
});

test('one alignment on three wheels is one question, and is settled for whichever are approved', () => {
  const items = [NSF, OSF, NSR].map((wheel) => finding(wheel, ['Wheel alignment', 84]));
  expect(alikeIn(items)).toMatchObject([{ narrower: null, labels: [NSF, OSF, NSR] }]);
  expect(settled(items).map(({ quoteLines }) => quoteLines[0].oncePerJob)).toEqual([true, true, true]);
});

test('two lines of one finding overlap, unless the customer takes only one', () => {
  const brakes = (offeredAs) => [
    finding('Brakes', ['Pads', 189, { offeredAs }], ['Pads and discs', 389, { offeredAs }]),
  ];
  expect(alikeIn(brakes('needed'))).toHaveLength(1);
  expect(alikeIn(brakes('choice'))).toEqual([]);
});

test('approved work is never changed: what it already does is taken off', () => {
  const items = [
    finding('Discs', ['Pads and discs', 389, { decision: 'approved' }]),
    finding('Pads', ['Pads', 189]),
  ];
  expect(settled(items).map(({ quoteLines }) => quoteLines)).toEqual([items[0].quoteLines, []]);
});
