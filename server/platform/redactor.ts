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

const ANY_CONTACT = whole(`${ANY_EMAIL}|${ANY_PHONE}`, 'gu');

/** The phone numbers and e-mail addresses in a piece of wording, written as a contact field. */
export const contactWithin = (wording: string) => (wording.match(ANY_CONTACT) ?? []).join(', ');

/** Matches decomposed text, with or without accents. */
const spelling = (word: string) =>
  escapePattern(word.normalize('NFD').replace(/\p{M}/gu, '')).replace(/\p{L}/gu, '$&\\p{M}*');

/** The whole name, and its surname after a title. */
function fullNamePattern(name: string): RegExp {
  const words = name.split(/\s+/).map(spelling);
  return whole(`${words.join('\\s+')}|(?<=\\b(?:${TITLES})\\.? )${words.at(-1)}`, 'giu');
}

/** Matched only with its capital, so that erasing Will spares "will", and not as the end of a name like S-Max. */
function oneWordPattern(name: string): RegExp[] {
  if (!/^\p{L}.*[\p{L}\p{M}]$/u.test(name)) return [];
  const capitalised = name.charAt(0).toUpperCase() + name.slice(1);
  const titleCase = capitalised.charAt(0) + name.slice(1).toLowerCase();
  const forms = [capitalised, titleCase, name.toUpperCase()].map(spelling);
  return [whole(`(?<!\\b[A-Z]-)(?:${forms.join('|')})(?: ${SURNAME})?`, 'gu')];
}

/** Any spacing, with or without the country code. */
function phonePattern(phone: string): RegExp {
  const digits = [...phone.replace(/^(\+44|0)/, '').replace(/\D/g, '')];
  return whole(`(?:\\+44 ?(?:\\(0\\) ?)?|\\+|\\(?0)?${digits.join('[ ().-]{0,2}')}`, 'gu');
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
  return whole([...new Set(phrases)].sort((a, b) => b.length - a.length).join('|') || '(?!)', 'iu');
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
  const unmistakable = [
    ...emails.map((email) => whole(escapePattern(email), 'giu')),
    ...phones.map(phonePattern),
    ...names.filter((name) => /\s/.test(name)).map(fullNamePattern),
  ];
  const oneWord = names.filter((name) => !/\s/.test(name)).flatMap(oneWordPattern);
  const car = carPattern(cars, names);
  const without = (patterns: RegExp[], typed: string) =>
    patterns.reduce((rest, pattern) => rest.replace(pattern, replacement), typed);

  function text(typed: string) {
    const decomposed = typed.normalize('NFD');
    // Splitting leaves each car's name at an odd place.
    const pieces = without(unmistakable, decomposed).split(car);
    const redacted = pieces.map((piece, at) => (at % 2 ? piece : without(oneWord, piece))).join('');
    return without(
      anyContact ? [ANY_CONTACT] : [],
      redacted === decomposed ? typed : redacted.normalize('NFC'),
    );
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
