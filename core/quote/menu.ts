import MiniSearch from 'minisearch';
import type { Vehicle } from '../api/jobs';
import type { VhcItem } from '../api/vhc-records';

interface Named {
  name: string;
}
interface Fitment {
  makes: string[];
  models: string[];
}

/** Lower-case words without accents or punctuation. */
const wordsOf = (text: string): string[] =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

const makeAliases = new Map([
  ['vw', 'volkswagen'],
  ['mercedes', 'mercedesbenz'],
]);

function makeKey(make: string): string {
  const key = wordsOf(make).join('');
  return makeAliases.get(key) ?? key;
}

/** "Focus" covers "Focus ST-Line", and "CHR" covers "C-HR", but "C3" does not cover "C30". */
function coversModel(named: string, model: string): boolean {
  const wanted = wordsOf(named).join('');
  return wordsOf(model).some((_, last, words) => words.slice(0, last + 1).join('') === wanted);
}

/** An item that names no makes fits them all, and likewise for models. With no model given, only the make counts. */
export function fitsVehicle(vehicle: Pick<Vehicle, 'make'> & { model?: string }): (item: Fitment) => boolean {
  const make = makeKey(vehicle.make);
  const { model } = vehicle;
  const isMake = remembered((named) => makeKey(named) === make);
  const isModel = remembered((named) => model === undefined || coversModel(named, model));
  return ({ makes, models }) =>
    (makes.length === 0 || makes.some(isMake)) && (models.length === 0 || models.some(isModel));
}

/** A large menu repeats a few dozen makes and models thousands of times. */
function remembered(test: (named: string) => boolean) {
  const answers = new Map<string, boolean>();
  return (named: string) => {
    const answer = answers.get(named) ?? test(named);
    answers.set(named, answer);
    return answer;
  };
}

const singular = (word: string) => (word.length > 3 ? word.replace(/((?<=sh)es|(?<!s)s)$/, '') : word);
const termsOf = (text: string) => wordsOf(text).map(singular);

/** Two swapped letters count as two typos. */
function typosAllowed(term: string): number | false {
  if (term.length < 3 || /\d/.test(term)) return false;
  return term.length === 3 ? 1 : 2;
}

/** How long typing must pause before the menu is searched. */
export const SEARCH_PAUSE_MS = 150;

const MAX_SUGGESTIONS = 6;
const fillerWords = new Set([
  'and',
  'or',
  'the',
  'of',
  'at',
  'in',
  'on',
  'to',
  'a',
  'front',
  'rear',
  'nearside',
  'offside',
]);

/** A vehicle's menu, indexed once for suggestions and search. */
export class MenuIndex<Item extends Named> {
  private readonly index = new MiniSearch<Named & { id: number }>({
    fields: ['name'],
    tokenize: termsOf,
    processTerm: (term) => term,
  });

  constructor(readonly items: readonly Item[]) {
    this.index.addAll(items.map(({ name }, id) => ({ id, name })));
  }

  /** Best match first. Every word must match by its start; failing that, typos are forgiven, but not in numbers. */
  search(query: string): Item[] {
    const literal = this.index.search(query, { combineWith: 'AND', prefix: true });
    if (literal.length) return this.itemsOf(literal);
    return this.itemsOf(this.index.search(query, { combineWith: 'AND', prefix: true, fuzzy: typosAllowed }));
  }

  /** The work that fits a finding, in the order of its keywords, and never for the other end of the car. */
  suggestFor({ label, workKeywords }: Pick<VhcItem, 'label' | 'workKeywords'>): Item[] {
    const labelTerms = termsOf(label);
    const phrases = workKeywords.length
      ? workKeywords
      : [label, ...labelTerms.filter((term) => !fillerWords.has(term))];
    const end = endOf(labelTerms);
    const matches = phrases.flatMap((phrase) =>
      this.itemsOf(this.index.search(phrase, { combineWith: 'AND' })),
    );
    const suggestions: Item[] = [];
    for (const item of new Set(matches)) {
      if (!end || (endOf(termsOf(item.name)) ?? end) === end) suggestions.push(item);
      if (suggestions.length === MAX_SUGGESTIONS) break;
    }
    return suggestions;
  }

  private itemsOf(results: readonly { id: number }[]): Item[] {
    return results.flatMap(({ id }) => this.items[id] ?? []);
  }
}

function endOf(terms: string[]): 'front' | 'rear' | null {
  const [front, rear] = [terms.includes('front'), terms.includes('rear')];
  if (front === rear) return null;
  return front ? 'front' : 'rear';
}
