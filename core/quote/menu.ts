import MiniSearch from 'minisearch';
import type { VhcItem } from '../api/vhc-records';
import { areApart, joiningWords, otherWordings, placeWords, spaced, termsOf } from './work-words';

/** How long typing must pause before the menu is searched. */
export const SEARCH_PAUSE_MS = 150;

const MAX_SUGGESTIONS = 6;

const wordStart = (...terms: string[]) => new RegExp(` (${terms.join('|')})`);
const wholeWord = (term: string) => new RegExp(` ${term}(e?s)? `);

/** Two swapped letters count as two typos. */
function typosAllowed(term: string): number {
  if (term.length < 3 || /\d/.test(term)) return 0;
  return term.length === 3 ? 1 : 2;
}

/**
 * A menu, ready for suggestions and search. Its names are read through each time: for thousands of short names that
 * takes a few milliseconds, where building a full-text index would hold up the opening of the menu.
 */
export class MenuIndex<Item extends { name: string }> {
  private readonly entries: { item: Item; words: string }[];

  constructor(readonly items: readonly Item[]) {
    this.entries = items.map((item) => ({ item, words: spaced(item.name) }));
  }

  /** Best match first. Every word must match by its start; failing that, typos are forgiven, but not in numbers. */
  search(query: string): Item[] {
    const terms = termsOf(query);
    if (terms.length === 0) return [];
    const literal = this.matching(
      terms.map((term) => wordStart(term)),
      terms.map(wholeWord),
    );
    const found = new Set([
      ...literal,
      ...otherWordings(terms).flatMap((other) => this.matching(other.map(wholeWord))),
    ]);
    return found.size > 0 ? [...found] : this.forgivingTypos(terms);
  }

  /** The work that fits a finding, in the order of its keywords, and never for the other end of the car. */
  suggestFor({ label, workKeywords }: Pick<VhcItem, 'label' | 'workKeywords'>): Item[] {
    const labelTerms = termsOf(label);
    const ownWords = labelTerms.filter((term) => !joiningWords.includes(term) && !placeWords.includes(term));
    const phrases = (workKeywords.length ? workKeywords : [label, ...ownWords]).map(termsOf);
    const suggestions = new Set<Item>();
    for (const terms of phrases.flatMap((phrase) =>
      phrase.length ? [phrase, ...otherWordings(phrase)] : [],
    )) {
      for (const item of this.matching(terms.map(wholeWord))) {
        if (!areApart(labelTerms, termsOf(item.name))) suggestions.add(item);
        if (suggestions.size === MAX_SUGGESTIONS) return [...suggestions];
      }
    }
    return [...suggestions];
  }

  /** The names that match every pattern: first those that also match most of `better`, then the briefest. */
  private matching(patterns: RegExp[], better: RegExp[] = []): Item[] {
    return this.entries
      .filter(({ words }) => patterns.every((pattern) => pattern.test(words)))
      .map(({ item, words }) => ({
        item,
        merit: better.filter((pattern) => pattern.test(words)).length,
        length: words.split(' ').length,
      }))
      .sort((a, b) => b.merit - a.merit || a.length - b.length)
      .map(({ item }) => item);
  }

  private forgivingTypos(terms: string[]): Item[] {
    const known = new Set(
      this.entries
        .map(({ words }) => words)
        .join('')
        .match(/\p{L}{2,}/gu),
    );
    const spelling = new MiniSearch<{ id: string }>({ fields: ['id'] });
    spelling.addAll([...known].map((id) => ({ id })));
    const within = (typos: number) =>
      terms.map((term) => {
        const near = spelling.search(term, { fuzzy: Math.min(typos, typosAllowed(term)) });
        return wordStart(term, ...near.map(({ id }) => `${id} `));
      });
    return this.matching(within(2), within(1));
  }
}
