import { expect, test } from 'vitest';
import { vhcTemplate } from '../api/vhc-template';
import { defaultVhcTemplate } from '../vhc/default-template';
import { fuelOf, itemsForFuel } from './fuel';

test.each([
  ['PETROL', 'petrol'],
  ['Heavy Oil', 'diesel'],
  ['ELECTRICITY', 'electric'],
  ['BEV', 'electric'],
  ['HYBRID ELECTRIC', 'hybrid'],
  ['Petrol/Electric', 'hybrid'],
  ['ELECTRIC DIESEL', 'hybrid'],
  ['PHEV', 'hybrid'],
  [null, 'petrol'],
])('takes the fuel %j as %s', (fuelType, fuel) => {
  expect(fuelOf(fuelType)).toBe(fuel);
});

test('leaves out of the default template what does not fit the fuel', () => {
  const labels = (fuel) => itemsForFuel(defaultVhcTemplate.items, fuel).map((item) => item.label);
  expect(vhcTemplate.parse(defaultVhcTemplate)).toEqual(defaultVhcTemplate);
  expect(labels('Petrol')).toHaveLength(30);
  expect(labels('Petrol')).not.toContain('Charging port and cable');
  expect(labels('Electric')).toContain('Charging port and cable');
  expect(labels('Electric')).not.toContain('Exhaust');
  expect(labels('Hybrid')).toEqual(expect.arrayContaining(['Exhaust', 'High-voltage cables and casing']));
});
