import { describe, expect, test } from 'vitest';
import { defaultVhcTemplate } from '../vhc/default-template';
import { aMenuItem } from '../testing/vhc';
import { fitsVehicle, menuFor, unlikelyFor } from './fitment';
import { MenuIndex } from './menu';

describe('fitment', () => {
  test.each([
    [[], [], 'Kia', 'Ceed', true],
    [['Ford', 'Citroën'], [], 'CITROEN', 'C3', true],
    [['VW'], [], 'Volkswagen', 'Golf', true],
    [['Mercedes'], [], 'MERCEDES-BENZ', 'A 180', true],
    [['BMW'], [], 'Ford', 'Focus', false],
    [['Ford'], [], '', '', false],
    [['Ford'], ['Focus'], 'Ford', 'FOCUS ST-LINE', true],
    [['Ford'], ['Focus'], 'Ford', 'Kuga', false],
    [['Ford'], ['Focus'], 'Ford', undefined, true],
    [[], ['CHR'], 'Toyota', 'C-HR Icon', true],
    [[], ['C3'], 'Volvo', 'C30', false],
  ])('of makes %j and models %j to a %s %s is %s', (makes, models, make, model, fits) => {
    expect(fitsVehicle({ make, model })({ makes, models })).toBe(fits);
  });

  test('follows the fuels that the menu gives, where the vehicle has one', () => {
    const oil = aMenuItem({ fuels: ['petrol', 'diesel'] });
    const fits = (fuelType) => fitsVehicle({ make: 'Kia', fuelType })(oil);
    expect(['HEAVY OIL', 'ELECTRICITY', null, 'TBC'].map(fits)).toEqual([true, false, true, true]);
  });

  test('takes engine work for unlikely on an electric car, unless the menu says otherwise', () => {
    const unlikely = (name, fuelType = 'Electric', fuels = []) => unlikelyFor({ fuelType })({ name, fuels });
    expect(
      ['Oil & filter', 'Cambelt kit', 'Coil spring', 'Cabin filter'].map((name) => unlikely(name)),
    ).toEqual([true, true, false, false]);
    expect(unlikely('Oil change', 'Hybrid electric')).toBe(false);
    expect(unlikely('Gearbox oil change', 'Electric', ['electric'])).toBe(false);
  });

  test('gives an item all that its included work includes', () => {
    const items = [
      aMenuItem({ id: 'overhaul', includes: ['discs'] }),
      aMenuItem({ id: 'discs', includes: ['pads'], active: false }),
    ];
    expect(menuFor({ make: 'Kia' }, items)).toMatchObject([{ includes: ['discs', 'pads'] }]);
  });
});

const menu = new MenuIndex(
  [
    'Air conditioning service',
    'Battery, fitted',
    'Brake fluid change',
    'Charging cable, Type 2',
    'Four-wheel alignment',
    'Front brake pads, fitted',
    'Front pads and discs',
    'Parking brake adjustment',
    'Rear brake pads, fitted',
    'Suspension bushes',
    'Tyre 205/55 R16, fitted',
    'Tyre 225/45 R17, fitted',
  ].map((name) => ({ name })),
);
const names = (items) => items.map((item) => item.name);

describe('search', () => {
  test.each([
    ['batt', 'Battery, fitted'],
    ['batery', 'Battery, fitted'],
    ['allignment', 'Four-wheel alignment'],
    ['air con', 'Air conditioning service'],
    ['break fluid', 'Brake fluid change'],
    ['PADS rear', 'Rear brake pads, fitted'],
    ['frnt disks', 'Front pads and discs'],
    ['aircon', 'Air conditioning service'],
    ['A/C', 'Air conditioning service'],
    ['handbrake', 'Parking brake adjustment'],
    ['handb', 'Parking brake adjustment'],
    ['tires', 'Tyre 205/55 R16, fitted'],
    ['tracking', 'Four-wheel alignment'],
    ['bushe', 'Suspension bushes'],
    ['tire 205 55', 'Tyre 205/55 R16, fitted'],
  ])('for %j finds %s first', (query, name) => {
    expect(names(menu.search(query))[0]).toBe(name);
  });

  test('finds only tyres for "tire", and a synonym in either direction', () => {
    expect(menu.search('tire')).toHaveLength(2);
    expect(new MenuIndex([{ name: 'Handbrake cable' }]).search('parking brake')).toHaveLength(1);
  });

  test('forgives no typo in a size, and finds nothing for nonsense', () => {
    expect(names(menu.search('tyre 225'))).toEqual(['Tyre 225/45 R17, fitted']);
    expect(menu.search('tyre 215')).toEqual([]);
    expect(menu.search('xylophone')).toEqual([]);
    expect(menu.search('(*')).toEqual([]);
  });
});

describe('suggested work', () => {
  const suggestions = (label) =>
    names(
      menu.suggestFor(
        defaultVhcTemplate.items.find((item) => item.label === label) ?? { label, workKeywords: [] },
      ),
    );

  test('fits the item, and never the other end of the car', () => {
    expect(suggestions('Front brake pads')).toEqual(['Front brake pads, fitted', 'Front pads and discs']);
    expect(suggestions('Rear brake pads')).toEqual(['Rear brake pads, fitted']);
    expect(suggestions('Offside rear tyre').at(-1)).toBe('Four-wheel alignment');
    expect(suggestions('Seat belts')).toEqual([]);
  });

  test("comes from a one-off finding's own words", () => {
    expect(suggestions('Split bush at the front')).toEqual(['Suspension bushes']);
  });
});
