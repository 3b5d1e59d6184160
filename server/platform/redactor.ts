/** Finds one person's details in free text, however they were typed. */
export interface Redactor {
  /** Lower-case fragments, one of which is in any text that needs redacting. They narrow a database scan. */
  clues: string[];
  text(text: string): string;
  json(json: string): string;
}

interface Details {
  names: string[];
  emails: string[];
  phones?: string[];
}

/** What stands in the place of an erased customer's details. */
export const ERASED = '[erased]';

export const escapePattern = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
const whole = (pattern: string, flags: string) =>
  new RegExp(`(?<![\\p{L}\\p{N}])${pattern}(?![\\p{L}\\p{N}])`, flags);

/** A name of one word is matched only with its capital, so that erasing Will or Mark spares "will" and "mark". */
function namePatterns(name: string): RegExp[] {
  const words = name.split(/\s+/);
  if (words.length > 1) return [whole(words.map(escapePattern).join('\\s+'), 'giu')];
  if (!/^\p{L}.*\p{L}$/u.test(name)) return [];
  const capitalised = name.charAt(0).toUpperCase() + name.slice(1);
  const titleCase = capitalised.charAt(0) + name.slice(1).toLowerCase();
  return [whole(`(?:${[capitalised, titleCase, name.toUpperCase()].map(escapePattern).join('|')})`, 'gu')];
}

/** Any spacing, with or without the country code. */
function phonePattern(phone: string): RegExp {
  const digits = [...phone.replace(/^(\+44|0)/, '').replace(/\D/g, '')];
  return whole(`(?:\\+44 ?(?:\\(0\\) ?)?|\\+|\\(?0)?${digits.join('[ ().-]{0,2}')}`, 'gu');
}

/** SQLite lowers only ASCII, so a clue has nothing else. */
const clueTo = (detail: string) =>
  (detail.match(/[a-z0-9]+/gi) ?? [])
    .reduce((best, run) => (run.length > best.length ? run : best), '')
    .toLowerCase();

export function redactorFor({ emails, phones = [], ...given }: Details, replacement: string): Redactor {
  // Longest first, so that "Sam Reed" goes whole before "Sam" is looked for.
  const names = given.names.filter(Boolean).sort((a, b) => b.length - a.length);
  const patterns = [
    ...emails.map((email) => whole(escapePattern(email), 'giu')),
    ...phones.map(phonePattern),
    ...names.flatMap(namePatterns),
  ];
  const text = (typed: string) =>
    patterns.reduce((rest, pattern) => rest.replace(pattern, replacement), typed);

  const json = (stored: string) =>
    JSON.stringify(JSON.parse(stored), (key, value: unknown) => {
      if (typeof value !== 'string') return value;
      return /(name|contact)$/i.test(key) && names.includes(value) ? replacement : text(value);
    });

  return {
    clues: [...[...names, ...emails].map(clueTo), ...phones.map((phone) => phone.slice(-1))],
    text,
    json,
  };
}
