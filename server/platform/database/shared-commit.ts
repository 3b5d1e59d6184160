import type { Database } from './open';

interface Write {
  /** Runs in the shared transaction, and returns what to do once that has committed. */
  together(db: Database): Promise<() => void>;
  alone(): void;
}

const gathering = new WeakMap<Database, Write[]>();

async function commit(db: Database, writes: Write[]) {
  const answers: (() => void)[] = [];
  try {
    await db.transaction().execute(async (shared) => {
      for (const write of writes) answers.push(await write.together(shared));
    });
  } catch {
    // All were rolled back. Run alone, each gets its own answer and one refusal harms no other.
    return writes.forEach((write) => write.alone());
  }
  answers.forEach((answer) => answer());
}

/**
 * Writes that arrive in the same turn of the event loop share one transaction, and so one flush to disk,
 * which on SQLite is most of a small write's cost. None is answered before that flush. `run` may run twice.
 */
export function withSharedCommit<Result>(db: Database, run: (db: Database) => Promise<Result>) {
  return new Promise<Result>((resolve, reject) => {
    const writes = gathering.get(db) ?? [];
    writes.push({
      together: (shared) => run(shared).then((result) => () => resolve(result)),
      alone: () => void db.transaction().execute(run).then(resolve, reject),
    });
    if (writes.length > 1) return;
    gathering.set(db, writes);
    setImmediate(() => {
      gathering.delete(db);
      void commit(db, writes);
    });
  });
}
