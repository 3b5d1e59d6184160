import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bareKey, createScanGate, matchScan, partKey } from './barcode';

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
])('%s is the item with that barcode', (scanned) => expect(matchScan(scanned, stock)).toEqual([filter]));

test.each(['1K0698151A', '1k0-698-151-a', 'P1K0698151A', '[)>\x1e06\x1dQ4\x1d1P1K0698151A\x1e\x04'])(
  '%j is the item with that part number',
  (scanned) => expect(matchScan(scanned, stock)).toEqual([pads]),
);

test('an exact match wins over a stripped prefix', () => {
  const prefixed = { partNumber: 'P1K0698151A', barcode: '' };
  expect(matchScan('P1K0698151A', [pads, prefixed])).toEqual([prefixed]);
});

test('punctuation alone does not match an item that has no barcode', () => {
  for (const scanned of ['', '--', 'P', '5012345678900']) expect(matchScan(scanned, stock)).toEqual([]);
});

test('a code matches whether or not the phone drops its leading zero', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{12}$/), (upc) => {
      const item = { partNumber: 'X', barcode: `0${upc}` };
      return matchScan(upc, [item])[0] === item && matchScan(`]C10100${upc}`, [item])[0] === item;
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

test.each([
  ['f 7.5', 'F7.5'],
  ['F-7,5', 'F7.5'],
  ['F-75', 'F75'],
  ['M8x1.25x30.5', 'M8X1.25X30.5'],
  ['No. 5.', 'NO5'],
  ['11.42.7.953.129', '11427953129'],
])('%s is the part %s', (partNumber, key) => expect(partKey(partNumber)).toBe(key));

test('a key differs from the bare one only by its points', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-c0-9., -]{0,12}$/),
      (text) => partKey(text).replaceAll('.', '') === bareKey(text),
    ),
    { seed: 3 },
  );
});

test('a code that fits several parts gives them all: its exact spelling, then those in stock', () => {
  const small = { partNumber: 'F-7.5', barcode: '5012345678900', onHand: 0 };
  const large = { partNumber: 'F-75', barcode: '5012345678900', onHand: 2 };
  expect(matchScan('f7.5', [large, small])).toEqual([small, large]);
  expect(matchScan('PF75', [small, large])).toEqual([large, small]);
  expect(matchScan('5012345678900', [small, large])).toEqual([large, small]);
});
