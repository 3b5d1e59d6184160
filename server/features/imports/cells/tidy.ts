import type { Cell } from './cell';

const PRINTABLE_ASCII = /^[ -~]*$/;
const INVISIBLE = /[^\P{Cc}\n\t]|[\u200b\ufeff]/gu;
/** The CSV reader keeps a value's quotation marks when spaces follow the closing one. */
const QUOTED_THEN_PADDED = /^"(.*)" +$/s;

/** Removes what a person cannot see, so that two cells that look the same are the same. */
export function tidyCell(cell: Cell): Cell {
  if (typeof cell === 'number') return cell;
  const text = cell.startsWith('"') ? cell.replace(QUOTED_THEN_PADDED, '$1') : cell;
  if (PRINTABLE_ASCII.test(text)) return text.trim();
  return text.normalize('NFC').replace(INVISIBLE, '').replaceAll('\u00a0', ' ').trim();
}
