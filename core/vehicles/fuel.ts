import type { Fuel, TemplateItem } from '../api/vhc-template';

const spellings: [Fuel, RegExp][] = [
  ['hybrid', /hybrid|\b[mp]?hev\b|(petrol|diesel|gas).*electric|electric.*(petrol|diesel)/i],
  ['electric', /electric|\bb?ev\b/i],
  ['diesel', /diesel|heavy oil/i],
  ['petrol', /petrol|gasoline|unleaded/i],
];

/** Sorts a planner's or the DVLA's wording. */
export const knownFuel = (wording: string): Fuel | undefined =>
  spellings.find(([, pattern]) => pattern.test(wording))?.[0];

/** An unknown fuel is inspected as petrol. */
export const fuelOf = (fuelType: string | null): Fuel => knownFuel(fuelType ?? '') ?? 'petrol';

export function itemsForFuel(items: readonly TemplateItem[], fuelType: string | null): TemplateItem[] {
  const fuel = fuelOf(fuelType);
  return items.filter((item) => item.fuels.length === 0 || item.fuels.includes(fuel));
}
