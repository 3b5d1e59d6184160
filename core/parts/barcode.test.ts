import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createScanGate, matchScan } from './barcode';

const filter = { partNumber: 'OF-100', barcode: '036000291452' };
const pads = { partNumber: '1K0 698 151 A', barcode: '' };
const stock = [filter, pads];

test.each([
  '036000291452',
  '0036000291452',
  ']C10100036000291452',
  '(01)00036000291452',
  ']d2010003600029145210LOT7',
  'https://maker.example/01/00036000291452',
])('%s is the item with that barcode', (scanned) => expect(matchScan(scanned, stock)).toBe(filter));

test.each(['1K0698151A', '1k0-698-151-a', 'P1K0698151A', '[)>\x1e06\x1dQ4\x1d1P1K0698151A\x1e\x04'])(
  '%j is the item with that part number',
  (scanned) => expect(matchScan(scanned, stock)).toBe(pads),
);

test('an exact match wins over a stripped prefix', () => {
  const prefixed = { partNumber: 'P1K0698151A', barcode: '' };
  expect(matchScan('P1K0698151A', [pads, prefixed])).toBe(prefixed);
});

test('punctuation alone does not match an item that has no barcode', () => {
  for (const scanned of ['', '--', 'P', '5012345678900']) expect(matchScan(scanned, stock)).toBeUndefined();
});

test('a code matches whether or not the phone drops its leading zero', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{12}$/), (upc) => {
      const item = { partNumber: 'X', barcode: `0${upc}` };
      return matchScan(upc, [item]) === item && matchScan(`]C10100${upc}`, [item]) === item;
    }),
    { seed: 3 },
  );
});

test('the same code five times in two seconds is one scan, and a later return is another', () => {
  const isNew = createScanGate();
  expect([0, 500, 1000, 1500, 2000, 2500, 6000].map((now) => isNew('036000291452', now))).toEqual([
    true,
    false,
    false,
    false,
    false,
    false,
    true,
  ]);
});
