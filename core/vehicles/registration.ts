/** Upper case, with no spaces or punctuation. */
export const normaliseRegistration = (typed: string): string =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** What people type for a car that has no plate. `TBA 1` and `NEW 5` are real plates. */
const PLACEHOLDER =
  /^(TB[ACD]|TOBE(ADVISED|CONFIRMED)|NEW(CAR|VAN|VEH|VEHICLE|REG)?|NO(NE|REG|PLATE|VIN)|NA|NIL|NULL|(UN|NOT)REG(D|ISTERED)?|(UN|NOT)KNOWN|AWAITING(REG)?|PENDING|PDI|STOCK|0+|X+)$/;

export const isPlaceholder = (typed: string): boolean => PLACEHOLDER.test(normaliseRegistration(typed));

/** The stored form of a number plate, which is empty for a car that has none. */
export function plateOf(typed: string): string {
  const plate = normaliseRegistration(typed);
  return PLACEHOLDER.test(plate) ? '' : plate;
}
