import type { Vehicle } from '@workshop/core/api/jobs';
import { contactsIn } from '@workshop/core/people/contact';
import { foldName, TITLES } from '@workshop/core/people/names';

/** Finds one person's details in free text, however they were typed. */
export interface Redactor {
  /** Lower-case fragments, one of which is in any ASCII text that needs redacting. They narrow a database scan. */
  clues: string[];
  text(text: string): string;
  json(json: string): string;
}

export type CarName = Pick<Vehicle, 'make' | 'model'>;

interface Details {
  names: string[];
  emails: string[];
  phones?: string[];
  /** Also takes out whatever else reads as a phone number or an e-mail address. */
  anyContact?: boolean;
  /** Their names stay, so that erasing Zoe spares the Renault Zoe. */
  cars?: CarName[];
}

/** What stands in the place of an erased customer's details. */
export const ERASED = '[erased]';

const ANY_EMAIL = String.raw`[\p{L}\p{N}._%+-]{1,64}@(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}`;
/** With a country code, or of a British number's length. Anything looser would take part numbers. */
const ANY_PHONE = String.raw`\+\d(?:[ ().-]{0,2}\d){8,14}|\(?0[1-8](?:[ ().-]{0,2}\d){9}`;
/** Only a first name is on record, so a word like this after it is taken to be the rest. */
const SURNAME = String.raw`(?:\p{Lu}['’])?\p{Lu}\p{M}*\p{Ll}[\p{L}\p{M}-]*`;
/** Fields of stored JSON that describe a car or a part, whatever they look like. */
const NOT_PERSONAL = /^(make|model|colour|registration|vin|plannerRef|partNumber|barcode)$/;

export const escapePattern = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
const whole = (pattern: string, flags: string) =>
  new RegExp(`(?<![\\p{L}\\p{M}\\p{N}])(${pattern})(?![\\p{L}\\p{M}\\p{N}])`, flags);

/** One pattern for all, since each costs milliseconds to compile. */
const anyOf = (patterns: string[]) => `(?:${[...new Set(patterns)].join('|') || '(?!)'})`;

const ANY_CONTACT = whole(`${ANY_EMAIL}|${ANY_PHONE}`, 'gu');

/** The phone numbers and e-mail addresses in a piece of wording, written as a contact field. */
export const contactWithin = (wording: string) => (wording.match(ANY_CONTACT) ?? []).join(', ');

/** Matches decomposed text, with or without accents. `\p{M}` after every letter would take far longer to compile. */
const spelling = (word: string) =>
  escapePattern(word.normalize('NFD').replace(/[\u0300-\u036f]/g, '')).replace(
    /\p{L}/gu,
    '$&[\\u0300-\\u036f]*',
  );

/** The whole name, and its surname after a title. */
function fullNamePattern(name: string): string {
  const words = name.split(/\s+/).map(spelling);
  return `${words.join('\\s+')}|(?<=\\b(?:${TITLES})\\.? )${words.at(-1)}`;
}

/** Matched only with its capital, so that erasing Will spares "will". */
function oneWordForms(name: string): string[] {
  if (!/^\p{L}.*[\p{L}\p{M}]$/u.test(name)) return [];
  const capitalised = name.charAt(0).toUpperCase() + name.slice(1);
  const titleCase = capitalised.charAt(0) + name.slice(1).toLowerCase();
  return [capitalised, titleCase, name.toUpperCase()].map(spelling);
}

/** Any spacing, with or without the country code. */
function phonePattern(phone: string): string {
  const digits = [...phone.replace(/^(\+44|0)/, '').replace(/\D/g, '')];
  return `(?:\\+44 ?(?:\\(0\\) ?)?|\\+|\\(?0)?${digits.join('[ ().-]{0,2}')}`;
}

/** A car's make and model, or either alone unless that is just the person's name. */
function carPattern(cars: CarName[], names: string[]): RegExp {
  const personal = new Set(['', ...names.map(foldName)]);
  const phrases = cars
    .flatMap(({ make, model }) => [`${make} ${model}`, `${make} ${model.split(' ')[0]}`, make, model])
    .filter((phrase) => !personal.has(foldName(phrase)))
    .map((phrase) =>
      phrase
        .trim()
        .split(/[\s-]+/)
        .map(spelling)
        .join('[\\s-]+'),
    );
  return whole(anyOf(phrases.sort((a, b) => b.length - a.length)), 'iu');
}

/** SQLite lowers only ASCII, so a clue has nothing else. */
const clueTo = (detail: string) =>
  (detail.match(/[a-z0-9]+/gi) ?? [])
    .reduce((best, run) => (run.length > best.length ? run : best), '')
    .toLowerCase();

export function redactorFor(details: Details, replacement: string): Redactor {
  const { emails, phones = [], anyContact, cars = [] } = details;
  // Longest first, so that "Sam Reed" goes whole before "Sam" is looked for.
  const names = details.names.filter(Boolean).sort((a, b) => b.length - a.length);
  // A contact field may be among the names. Its parts have their own patterns.
  const fullNames = names.filter((name) => /\s/.test(name) && !/@|\d{3}/.test(name));
  const unmistakable = whole(
    anyOf([...emails.map(escapePattern), ...phones.map(phonePattern), ...fullNames.map(fullNamePattern)]),
    'giu',
  );
  const oneWords = names.filter((name) => !/[\s@]/.test(name)).flatMap(oneWordForms);
  // Not as the end of a name like S-Max.
  const oneWord = whole(`(?<!\\b[A-Z]-)${anyOf(oneWords)}(?: ${SURNAME})?`, 'gu');
  const car = carPattern(cars, names);

  function text(typed: string) {
    const decomposed = typed.normalize('NFD');
    // Splitting leaves each car's name at an odd place.
    const pieces = decomposed.replace(unmistakable, replacement).split(car);
    const joined = pieces.map((piece, at) => (at % 2 ? piece : piece.replace(oneWord, replacement))).join('');
    const redacted = joined === decomposed ? typed : joined.normalize('NFC');
    return anyContact ? redacted.replace(ANY_CONTACT, replacement) : redacted;
  }

  const json = (stored: string) =>
    JSON.stringify(JSON.parse(stored), (key, value: unknown) => {
      if (typeof value !== 'string' || NOT_PERSONAL.test(key)) return value;
      return /(name|contact)$/i.test(key) && names.includes(value) ? replacement : text(value);
    });

  const clues = [...[...names, ...emails].map(clueTo), ...phones.map((phone) => phone.slice(-1))];
  return { clues: anyContact ? [''] : [...new Set(clues)], text, json };
}

/** For a customer, whose `details` are names and contact fields in any order. */
export function customerRedactor(details: string[], reach: Pick<Details, 'anyContact' | 'cars'>): Redactor {
  const contacts = details.map(contactsIn);
  const emails = [...new Set(contacts.flatMap((each) => each.emails))];
  const phones = [...new Set(contacts.flatMap((each) => each.phones))];
  return redactorFor({ names: details, emails, phones, ...reach }, ERASED);
}
