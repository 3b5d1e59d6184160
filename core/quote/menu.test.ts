import { describe, expect, test } from 'vitest';
import { defaultVhcTemplate } from '../vhc/default-template';
import { fitsVehicle, MenuIndex } from './menu';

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
});

const menu = new MenuIndex(
  [
    'Air conditioning service',
    'Battery, fitted',
    'Brake fluid change',
    'Four-wheel alignment',
    'Front brake pads, fitted',
    'Front pads and discs',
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
    ['bushe', 'Suspension bushes'],
    ['tire 205 55', 'Tyre 205/55 R16, fitted'],
  ])('for %j finds %s first', (query, name) => {
    expect(names(menu.search(query))[0]).toBe(name);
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
