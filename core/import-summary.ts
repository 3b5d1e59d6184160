import type { ImportKind, ImportResult } from './api/imports';

export const importNames: Record<ImportKind, string> = {
  jobs: 'Jobs',
  menu: 'Menu',
  stock: 'Stock',
  vehicles: 'Vehicles',
  history: 'History',
};

/** `"3 new, 1 changed, 2 rejected"` */
export function summariseImport({ created, updated, unchanged, rejectedRows }: ImportResult): string {
  const counts = Object.entries({ new: created, changed: updated, unchanged, rejected: rejectedRows });
  const parts = counts
    .filter(([, count]) => count > 0)
    .map(([word, count]) => `${count.toLocaleString('en-GB')} ${word}`);
  return parts.join(', ') || 'No rows';
}
