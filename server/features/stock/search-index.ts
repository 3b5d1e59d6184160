import { setImmediate } from 'node:timers/promises';
import { bareKey } from '@workshop/core/parts/barcode';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../platform/database/open';
import { readInstallationValue } from '../../platform/installation';
import { stockVersionName } from './write';

const ROWS_PER_PAGE = 2000;
const MEMORY_LIMIT = 64 * 2 ** 20;

const searchable = (text: string) => text.normalize('NFD').split(/\s+/).map(bareKey).filter(Boolean);

type Indexed = { partKey: string; bareKey: string | null; description: string };

/** The bare key leads, for matching by its start. Where the real key has a point, it follows after a space. */
const lineFor = (item: Indexed) =>
  `\n${item.bareKey ? `${item.bareKey} ` : ''}${item.partKey}\t${searchable(item.description).join(' ')}`;

const keyIn = (line: string) => line.slice(0, line.indexOf('\t')).replace(/.* /, '');

/** A line per item. Neither database can index "contains" portably. */
async function loadPages(db: Database, dealershipId: string): Promise<string[]> {
  const pages: string[] = [];
  let after: string | undefined = '';
  while (after !== undefined) {
    const rows: Indexed[] = await db
      .selectFrom('stockItems')
      .select(['partKey', 'bareKey', 'description'])
      .where('dealershipId', '=', dealershipId)
      .where('partKey', '>', after)
      .orderBy('partKey')
      .limit(ROWS_PER_PAGE)
      .execute();
    pages.push(rows.map(lineFor).join('') + '\n');
    after = rows[ROWS_PER_PAGE - 1]?.partKey;
    await setImmediate();
  }
  return pages;
}

function* linesWith(pages: string[], needle: string) {
  for (const page of pages) {
    for (let at = page.indexOf(needle); at !== -1;) {
      const end = page.indexOf('\n', at + 1);
      yield page.slice(page.lastIndexOf('\n', at) + 1, end);
      at = page.indexOf(needle, end);
    }
  }
}

function keysMatching(pages: string[], typed: string, most: number): string[] {
  const words = searchable(typed).sort((a, b) => b.length - a.length);
  const keys = new Set<string>();
  const collect = (needle: string, others: string[]) => {
    for (const line of linesWith(pages, needle)) {
      if (keys.size === most) return;
      if (others.every((word) => line.includes(word))) keys.add(keyIn(line));
    }
  };
  const [longest, ...others] = words;
  if (longest === undefined) return [];
  collect(`\n${bareKey(typed)}`, []);
  collect(longest, others);
  return [...keys];
}

/** Finds part keys: first those that start with what was typed, then items that have every word. */
export function createStockSearch(db: Database) {
  const indexes = new LRUCache<string, string[], string>({
    maxSize: MEMORY_LIMIT,
    sizeCalculation: (pages) => pages.reduce((size, page) => size + page.length, 0),
    fetchMethod: (_, __, { context: dealershipId }) => loadPages(db, dealershipId),
  });
  return async (dealershipId: string, typed: string, most: number) => {
    const stamp = await readInstallationValue(db, stockVersionName(dealershipId));
    if (!stamp) return [];
    for (const key of indexes.keys())
      if (key.startsWith(dealershipId) && !key.endsWith(stamp)) indexes.delete(key);
    return keysMatching(
      (await indexes.fetch(`${dealershipId} ${stamp}`, { context: dealershipId })) ?? [],
      typed,
      most,
    );
  };
}
