import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Dealership } from '@workshop/core/api/accounts';
import type { ImportKind, ImportResult } from '@workshop/core/api/imports';
import type { Services } from '../../platform/services';
import { transact, type Work } from '../../platform/work';
import { examiner, keyReader, lookAhead, type Candidate } from './examine';
import { Problem, type Entry, type Fields, type Importer, type Outcome } from './kind';
import { kinds } from './kinds';
import { changesSince, lockSubject, recall, remember } from './memory';
import { recordBatches } from './records';
import type { Table } from './table/table';
import { Tally } from './tally';

export interface Target {
  services: Services;
  dealership: Dealership;
  kind: ImportKind;
  dryRun?: boolean;
  /** Set when a file is tried again. One that a later import has superseded gives only records that no import has. */
  retry?: 'latest' | 'superseded';
  partialRows?: boolean;
}

/** Saves a table's good rows in short transactions, letting other requests run between them. */
export async function applyTable(
  target: Target,
  table: Table,
  afterBatch: (rowsDone: number) => Promise<void>,
): Promise<ImportResult> {
  const { services, dealership, partialRows = false } = target;
  const kind = kinds[target.kind];
  const importer = await transact(services, { dealership }, async (work) =>
    kind.begin(work, { partialRows, stale: target.retry !== undefined }),
  );
  const context = { ...dealership, ...table.conventions };
  const reading = { fields: kind.fields, columns: table.columns, context, importer };
  const tally = new Tally(kind.fields, table);
  const examine = examiner(reading, tally);

  await lookAhead(reading, table);

  let rowsDone = 0;
  for await (const batch of recordBatches(table, kind.batchRows, keyReader(reading))) {
    const candidates = batch.flatMap((rows) => examine(rows) ?? []);
    if (candidates.length > 0) {
      const outcomes = await inTransaction(target, (work) => saveBatch(work, target, importer, candidates));
      candidates.forEach(({ rows, notes }, at) => {
        const outcome = outcomes[at] ?? 'unchanged';
        tally.count(rows, outcome);
        if (!(outcome instanceof Problem)) for (const note of notes) tally.note(note.row ?? rows[0], note);
      });
    }
    await afterBatch((rowsDone += batch.flat().length));
    await nextTurn();
  }
  return tally.result();
}

class Rehearsal extends Error {
  constructor(readonly outcomes: Outcome[]) {
    super();
  }
}

/** A dry run does the real work and rolls it back, so its answer cannot differ from the import's. */
async function inTransaction(
  { services, dealership, dryRun }: Target,
  run: (work: Work) => Promise<Outcome[]>,
) {
  try {
    return await transact(services, { dealership }, async (work) => {
      // Phones hear of a new menu or stock once, at the end, not at every batch.
      const outcomes = await run({ ...work, changed: () => undefined });
      if (dryRun) throw new Rehearsal(outcomes);
      return outcomes;
    });
  } catch (error) {
    if (error instanceof Rehearsal) return error.outcomes;
    throw error;
  }
}

async function saveBatch(
  work: Work,
  { kind, retry }: Target,
  importer: Importer<Fields, object>,
  batch: Candidate[],
) {
  await lockSubject(work, kind);
  const lastImport = await recall<Record<string, unknown>>(
    work,
    kind,
    batch.map(({ key }) => key),
  );
  const wanted = batch.filter(({ key }) => retry !== 'superseded' || !lastImport.has(key));
  const { keepsOwnMemory } = kinds[kind];
  const entries = wanted.map(({ key, values, incomplete, note }): Entry<object> => {
    const last = keepsOwnMemory ? {} : (lastImport.get(key) ?? {});
    const changed = changesSince<object>(last, values);
    return { key, stated: values, changed, values: { ...last, ...changed }, incomplete, note };
  });
  const outcomes = entries.length > 0 ? await importer.save(work, entries) : [];
  const taken = entries.filter(
    ({ changed }, at) => !(outcomes[at] instanceof Problem) && Object.keys(changed).length > 0,
  );
  if (!keepsOwnMemory) await remember(work, kind, taken);
  const outcomeOf = new Map(wanted.map((candidate, at) => [candidate, outcomes[at]]));
  return batch.map((candidate) => outcomeOf.get(candidate) ?? 'unchanged');
}
