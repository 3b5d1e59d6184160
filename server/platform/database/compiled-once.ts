import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';
import type { Database } from './open';

/** Marks a stand-in for a value. No query's own text holds a NUL. */
const SLOT = '\0';

interface Template<Row> {
  query: CompiledQuery<Row>;
  /** For each of the query's parameters, the field that fills it, if it is not a constant. */
  fields: (string | undefined)[];
}

const fieldIn = (parameter: unknown) =>
  typeof parameter === 'string' && parameter[0] === SLOT ? parameter.slice(1) : undefined;

/**
 * For the few queries on a hot path, where building and compiling cost more than running. `build` is called
 * with stand-ins, once for each set of field names, so it may pass values on but must never look at them.
 */
export function compiledOnce<Values extends object, Row>(
  build: (db: Database, values: Values) => Compilable<Row>,
) {
  const dialects = new WeakMap<DialectAdapter, Map<string, Template<Row>>>();

  function templateFor(db: Database, names: string[]) {
    const { adapter } = db.getExecutor();
    const shapes = dialects.get(adapter) ?? new Map<string, Template<Row>>();
    const shape = names.join();
    let template = shapes.get(shape);
    if (!template) {
      const standIns = Object.fromEntries(names.map((name) => [name, SLOT + name]));
      const query = build(db, standIns as Values).compile();
      template = { query, fields: query.parameters.map(fieldIn) };
      dialects.set(adapter, shapes.set(shape, template));
    }
    return template;
  }

  return async (db: Database, values: Values): Promise<Row[]> => {
    const { query, fields } = templateFor(db, Object.keys(values));
    const parameters = fields.map((field, index) =>
      field === undefined ? query.parameters[index] : values[field as keyof Values],
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
