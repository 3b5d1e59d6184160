/** Lower case, without accents, and with a space in place of any punctuation and at each end. */
export const spaced = (text: string): string =>
  ` ${text} `
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ');

export const wordsOf = (text: string): string[] => spaced(text).split(' ').filter(Boolean);

const singular = (word: string) => (word.length > 3 ? word.replace(/((?<=sh)es|(?<!s)s)$/, '') : word);
export const termsOf = (text: string): string[] => wordsOf(text).map(singular);

export const joiningWords = ['and', 'or', 'the', 'of', 'at', 'in', 'on', 'to', 'a', 'with'];
const opposites = [
  ['front', 'rear'],
  ['nearside', 'offside'],
];
export const placeWords = opposites.flat();

/** Whether the two name opposite ends or sides of the car. */
export const areApart = (terms: string[], others: string[]): boolean =>
  opposites.some((pair) => {
    const [own = [], other = []] = [terms, others].map((each) => pair.filter((word) => each.includes(word)));
    return own.length === 1 && other.length === 1 && own[0] !== other[0];
  });

/** What workshops call the same thing, as terms. The first of each is the usual name. */
const synonyms = [
  ['air conditioning', 'air con', 'aircon', 'ac', 'a c'],
  ['parking brake', 'handbrake', 'hand brake', 'park brake'],
  ['tyre', 'tire'],
  ['disc', 'disk', 'rotor'],
  ['windscreen', 'windshield'],
  ['timing belt', 'cambelt', 'cam belt'],
  ['drive belt', 'fan belt', 'auxiliary belt', 'aux belt'],
  ['alignment', 'tracking', 'geometry'],
  ['headlight', 'headlamp'],
  ['coolant', 'antifreeze', 'anti freeze'],
  ['cabin filter', 'pollen filter'],
  ['shock absorber', 'damper'],
  ['silencer', 'muffler'],
];
const allSynonyms = synonyms.flat();

const reworded = (terms: string[], from: string, to: string) =>
  ` ${terms.join(' ')} `.replace(` ${from} `, ` ${to} `).trim().split(' ');

/** The terms with each synonym changed to its usual name. */
export const usualTerms = (text: string): string[] =>
  synonyms.reduce(
    (terms, [usual = '', ...others]) => others.reduce((now, other) => reworded(now, other, usual), terms),
    termsOf(text),
  );

const SHORTEST_STEM = 5;

/** The other ways to say these terms. A synonym that is only begun, such as "handb", counts as that word. */
export function otherWordings(typed: string[]): string[][] {
  const terms = typed.map(
    (term) =>
      (term.length >= SHORTEST_STEM &&
        allSynonyms.find((word) => !word.includes(' ') && word.startsWith(term))) ||
      term,
  );
  const text = ` ${terms.join(' ')} `;
  return synonyms.flatMap((names) => {
    const used = names.find((name) => text.includes(` ${name} `));
    return used ? names.filter((name) => name !== used).map((name) => reworded(terms, used, name)) : [];
  });
}
