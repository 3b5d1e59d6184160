import type { ImportFormat, ImportKind } from '@workshop/core/api/imports';
import type { Kind } from '../kind';
import { history } from './history';
import { jobs } from './jobs';
import { menu } from './menu';
import { stock } from './stock';
import { tyres } from './tyres';
import { vehicles } from './vehicles';

export const kinds: Record<ImportKind, Kind> = { jobs, menu, stock, tyres, vehicles, history };

export function formatOf(kind: ImportKind): ImportFormat {
  const fields = Object.entries(kinds[kind].fields);
  const headings = fields.filter(([, { insteadOf }]) => !insteadOf).map(([, { label }]) => label);
  return {
    kind,
    fields: fields.map(([name, { label, example, required, identifies }]) => ({
      name,
      label,
      example,
      required: Boolean(required ?? identifies),
    })),
    template: `${headings.join(',')}\r\n`,
  };
}
