import type { Fuel, TemplateItem } from '../api/vhc-template';

const spellings: [Fuel, RegExp][] = [
  ['hybrid', /hybrid|\b[mp]?hev\b|(petrol|diesel|gas).*electric|electric.*(petrol|diesel)/i],
  ['electric', /electric|\bb?ev\b/i],
  ['diesel', /diesel|heavy oil/i],
];

/** Sorts a planner's or the DVLA's wording. Anything else, an unknown fuel included, is inspected as petrol. */
export const fuelOf = (fuelType: string | null): Fuel =>
  spellings.find(([, pattern]) => pattern.test(fuelType ?? ''))?.[0] ?? 'petrol';

export function itemsForFuel(items: readonly TemplateItem[], fuelType: string | null): TemplateItem[] {
  const fuel = fuelOf(fuelType);
  return items.filter((item) => item.fuels.length === 0 || item.fuels.includes(fuel));
}
