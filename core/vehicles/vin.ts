import { normaliseRegistration, plateOf } from './registration';

export const VIN_LENGTH = 17;

/** The trade names a car with no plate by this many of its VIN's last characters. */
export const SHORT_VIN_LENGTH = 7;

/** Fewer characters than this match too many vehicles to be a search. */
export const SHORTEST_VIN_SEARCH = 5;

/** A VIN never holds I, O or Q, so one that was typed stands for the digit that it looks like. */
export const normaliseVin = (typed: string): string =>
  normaliseRegistration(typed).replace(/[OQ]/g, '0').replaceAll('I', '1');

/** The stored form of a VIN. It is null for a blank, "TBA" or a filler such as seventeen nines. */
export function vinOf(typed: string): string | null {
  if (!plateOf(typed)) return null;
  const vin = normaliseVin(typed);
  return /^(.)\1*$/.test(vin) ? null : vin;
}

export const isVin = (stored: string): boolean => stored.length === VIN_LENGTH && /^[A-Z\d]+$/.test(stored);
