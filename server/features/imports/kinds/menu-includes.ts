import { allIncluded } from '@workshop/core/quote/included';
import { spaced } from '@workshop/core/quote/work-words';
import { quoted } from '../cells/cell';
import type { Note } from '../kind';

/** Turns the names in `includes` cells into the ids of the menu's and the file's items. */
export class IncludedWork {
  private readonly idsByName = new Map<string, Set<string>>();

  constructor(private readonly includes: Map<string, string[]>) {}

  /** Work that is priced apart for different vehicles has one name, which stands for all of them. */
  know(name: string, id: string) {
    const key = spaced(name);
    this.idsByName.set(key, (this.idsByName.get(key) ?? new Set<string>()).add(id));
  }

  /** Gives nothing if no name could be used, so that what the item included before is kept. */
  resolve(id: string, cell: string, note: Note): string[] | undefined {
    const found = this.namesIn(cell).flatMap((name) => {
      const ids = [...(this.idsByName.get(spaced(name)) ?? [])];
      const usable = ids.filter((each) => !allIncluded([each], this.includes).includes(id));
      if (ids.length === 0)
        note('includes', `No menu item is called ${quoted(name)}, so that name was left out.`);
      else if (usable.length === 0)
        note('includes', `${quoted(name)} is this item or includes it, so that name was left out.`);
      return usable;
    });
    if (found.length === 0) return undefined;
    const ids = [...new Set(found)].sort();
    this.includes.set(id, ids);
    return ids;
  }

  /** A comma may part two names or belong to one, as in "Front brake pads, fitted". The longest known name wins. */
  private namesIn(cell: string): string[] {
    return cell.split(/[;|\n]/).flatMap((list) => {
      const pieces = list.split(',').filter((piece) => piece.trim());
      const names = [];
      while (pieces.length > 0) {
        const last = pieces.findLastIndex((_, at) =>
          this.idsByName.has(spaced(pieces.slice(0, at + 1).join())),
        );
        names.push(
          pieces
            .splice(0, Math.max(last, 0) + 1)
            .join()
            .trim(),
        );
      }
      return names;
    });
  }
}
