import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';
import type { Database } from './open';

/** Marks a stand-in for a value. No query's own text holds a NUL. */
const SLOT = '\0';

/**
 * For the few queries on a hot path, where building and compiling cost more than running. `build` is called
 * with stand-ins, once for each set of field names, so it may pass values on but must never look at them.
 */
export function compiledOnce<Values extends object, Row>(
  build: (db: Database, values: Values) => Compilable<Row>,
) {
  const dialects = new WeakMap<DialectAdapter, Map<string, CompiledQuery<Row>>>();

  function compiledFor(db: Database, names: string[]) {
    const { adapter } = db.getExecutor();
    const shapes = dialects.get(adapter) ?? new Map<string, CompiledQuery<Row>>();
    const shape = names.join();
    let compiled = shapes.get(shape);
    if (!compiled) {
      compiled = build(db, Object.fromEntries(names.map((name) => [name, SLOT + name])) as Values).compile();
      dialects.set(adapter, shapes.set(shape, compiled));
    }
    return compiled;
  }

  return async (db: Database, values: Values): Promise<Row[]> => {
    const compiled = compiledFor(db, Object.keys(values));
    const parameters = compiled.parameters.map((parameter) =>
      typeof parameter === 'string' && parameter[0] === SLOT
        ? values[parameter.slice(1) as keyof Values]
        : parameter,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
