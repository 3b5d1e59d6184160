/** The stored form of a number plate: upper case, with no spaces or punctuation. */
export const normaliseRegistration = (typed: string): string =>
  typed.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');
