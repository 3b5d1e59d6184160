import { expect, vi } from 'vitest';
import type { Database } from '../../../platform/database/open';
import type { Tables } from '../../../platform/tables';
import { finishErasure } from '../finish';

export const erasuresDone = ({ db }: { db: Database }) =>
  vi.waitFor(async () => {
    expect(
      await db.selectFrom('tasks').select('id').where('kind', '=', finishErasure.kind).execute(),
    ).toEqual([]);
  }, 30_000);

/** Each `table.column` in the whole database that holds a match, once any erasure has finished. */
export async function tracesOf(server: { db: Database }, pattern: RegExp) {
  await erasuresDone(server);
  const found = new Set<string>();
  for (const name of new Set((await server.db.introspection.getTables()).map((table) => table.name))) {
    for (const row of await server.db
      .selectFrom(name as keyof Tables)
      .selectAll()
      .execute()) {
      for (const [column, value] of Object.entries(row))
        if (pattern.test(String(value))) found.add(`${name}.${column}`);
    }
  }
  return [...found].sort();
}
