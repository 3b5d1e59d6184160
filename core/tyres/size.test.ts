import { expect, test } from 'vitest';
import { readSidewall, writeSidewall } from './size';
import { wheelOf } from './wheels';
import { defaultVhcTemplate } from '../vhc/default-template';

test.for([
  '205/55R16 91V',
  '205 55 16',
  '2055516',
  '205/55 ZR16',
  '205/55-16',
  '205/55/16 91 v',
  'P205/55 VR 16',
  '２０５／５５\u00a0R16',
  '205/55R1691VXL',
])('%s is 205/55 R16', (typed) => {
  const read = readSidewall(typed);
  expect(read.size).toBe('205/55 R16');
  expect(readSidewall(writeSidewall(read))).toEqual(read);
});

test.for([
  ['205/55r16 94w xl m+s', '205/55 R16', '94W XL M+S'],
  ['295/30 ZR21 (102Y) N0', '295/30 R21', '102Y N0'],
  ['215/65R16C 109/107T', '215/65 R16C', '109/107T'],
  ['185 R14C', '185 R14C', ''],
  ['225/45RF18 95Y', '225/45 R18', '95Y RFT'],
  ['215/75 R17.5', '215/75 R17.5', ''],
])('%s keeps its markings', ([typed, size, markings]) => {
  expect(readSidewall(typed)).toEqual({ size, markings });
});

test.for(['', '205/55', '205 16', '205551', '20555166', '250/56 R16', '205/55 R61', '205/55 R16 225/45 R17'])(
  '%j is no size',
  (typed) => expect(readSidewall(typed)).toBeNull(),
);

test('the standard template has four tyres, which keep their wheels when renamed', () => {
  const tyres = defaultVhcTemplate.items.filter(wheelOf);
  expect(tyres.map(({ label }) => label)).toEqual(
    ['Nearside front', 'Offside front', 'Nearside rear', 'Offside rear'].map((wheel) => `${wheel} tyre`),
  );
  expect(tyres.map((item) => wheelOf({ ...item, label: 'Pneu', group: 'Roues' }))).toEqual(
    tyres.map(wheelOf),
  );
});

test.for([
  ['N/S/F tyre', 'front', 'nearside'],
  ['OSR', 'rear', 'offside'],
  ['O/S Front tread depth', 'front', 'offside'],
  ['Tire, rear left', 'rear', 'nearside'],
  ['FR tyre', 'front', 'offside'],
  ['Nearside front tyre pressure'],
  ['Offside rear alloy'],
  ['Front tyres'],
])('a dealership’s own item “%s”', ([label, axle, side]) => {
  expect(wheelOf({ key: 'own', label, group: 'Wheels and tyres' })).toEqual(axle && { axle, side });
});
