/** As alternatives of a pattern. */
export const TITLES = 'mr|mrs|ms|miss|mx|dr|prof|rev|sir|dame|lord|lady|master';

/** Letters that Unicode does not split into a plain one and its accent. */
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

/** A name as anyone might type it: lower-case words without accents or punctuation. */
export function foldName(name: string): string {
  const bare = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '');
  const words = bare
    .replace(/\p{L}/gu, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return words?.join(' ') ?? '';
}
