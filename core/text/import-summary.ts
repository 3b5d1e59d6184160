import type { ImportKind, ImportResult } from '../api/imports';

export const importNames: Record<ImportKind, string> = {
  jobs: 'Jobs',
  menu: 'Menu',
  stock: 'Stock',
  tyres: 'Tyres',
  vehicles: 'Vehicles',
  history: 'History',
};

export const withCommas = (count: number) => count.toLocaleString('en-GB');
export const rowsInWords = (count: number) => `${withCommas(count)} ${count === 1 ? 'row' : 'rows'}`;

const RECORD_NAMES: Record<ImportKind, string> = {
  jobs: 'job',
  menu: 'item',
  stock: 'part',
  tyres: 'tyre',
  vehicles: 'vehicle',
  history: 'visit',
};

/** Several rows may make one record. */
export const recordsInWords = (kind: ImportKind, count: number) =>
  `${withCommas(count)} ${RECORD_NAMES[kind]}${count === 1 ? '' : 's'}`;

/** `"3 new, 1 changed, 2 rejected"` */
export function summariseImport({ created, updated, unchanged, rejectedRows }: ImportResult): string {
  const counts = Object.entries({ new: created, changed: updated, unchanged, rejected: rejectedRows });
  const parts = counts
    .filter(([, count]) => count > 0)
    .map(([word, count]) => `${withCommas(count)} ${word}`);
  return parts.join(', ') || 'No rows';
}
