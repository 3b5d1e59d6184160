export const LONGEST_PRICE_REQUEST = 200;

/** A finding has one request, so further work joins what was asked for already. */
export function priceRequestFor(asked: string | null, names: string[]): string {
  const further = names.filter((name) => !asked?.includes(name));
  return [...(asked ? [asked] : []), ...further].join(', ').slice(0, LONGEST_PRICE_REQUEST);
}
