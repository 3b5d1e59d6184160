import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { TestServer } from '../test-server';
import { picture, type Records, type TestDealership } from './dealership';
import type { Row } from './table';

export const recordNames = (row: Row) => [...new Set(JSON.stringify(row).match(/(?<=\$)(?!new)\w+/g))];

/** The row with real ids in place of its `$names`. */
export async function fillIn(row: Row, records: Records): Promise<Row> {
  const values = new Map<string, string>();
  for (const name of recordNames(row)) values.set(name, await records(name));
  return JSON.parse(JSON.stringify(row).replace(/\$(\w+)/g, (_, name) => values.get(name) ?? randomUUID()));
}

async function contentOf({ form, csv, body }: Row) {
  if (csv !== undefined) return { type: 'text/csv', payload: csv };
  if (!form) return { type: 'application/json', payload: JSON.stringify(body) };
  const fields = new FormData();
  for (const [name, value] of Object.entries(form)) fields.append(name, value);
  fields.append('file', new Blob([new Uint8Array(await picture())]), 'picture.jpg');
  const encoded = new Response(fields);
  return {
    type: encoded.headers.get('content-type') ?? '',
    payload: Buffer.from(await encoded.arrayBuffer()),
  };
}

export async function send(
  { app }: TestServer,
  route: string,
  request: Row,
  headers: Record<string, string>,
) {
  const [method, pattern] = route.split(' ') as ['GET', string];
  const params = [...(request.params ?? [])];
  const path = pattern.replace(/:\w+|\*/g, () =>
    encodeURIComponent(Buffer.from(String(params.shift())).toString()),
  );
  const { type, payload } = await contentOf(request);
  const url = `${path}?${new URLSearchParams(request.query)}`;
  return app.inject({ method, url, payload, headers: { ...headers, 'content-type': type } });
}

const UUIDS = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
/** These change by themselves, or on a mere look. */
const NOT_RECORDS = ['attempts', 'tasks', 'sessions', 'accessTokens', 'actions'];
/** The time of a key's last use, and a phone's hint that is only ever compared with its technician's own job. */
const NOT_FACTS = { lastUsedAt: undefined, leavesJobId: undefined };

async function allRows({ db }: TestServer) {
  const { rows: tables } = await (
    process.env.TEST_DATABASE_URL
      ? sql<{ name: string }>`select tablename as name from pg_tables where schemaname = current_schema()`
      : sql<{ name: string }>`select name from sqlite_schema where type = 'table'`
  ).execute(db);
  const found = [];
  for (const { name } of tables.filter((table) => !NOT_RECORDS.includes(table.name))) {
    const { rows } = await sql<Record<string, unknown>>`select * from ${sql.id(name)}`.execute(db);
    found.push(...rows.map((row) => ({ table: name, ...row, ...NOT_FACTS })));
  }
  return found;
}

/** Notes all that a dealership has now, to find out later whether any of it was shown, changed or referred to. */
export async function guard({ server, id, mark }: TestDealership) {
  const ids = new Set([id]);
  const isTheirs = (row: object) =>
    Object.entries(row).some(([column, value]) => /^id$|Id$/.test(column) && ids.has(value));
  const rows = await allRows(server);
  // Rows refer to their dealership through a job or an item at most.
  for (let depth = 0; depth < 3; depth++) {
    for (const row of rows.filter(isTheirs)) {
      if ('id' in row && row.table !== 'checklistTemplates' && String(row.id).match(UUIDS))
        ids.add(String(row.id));
    }
  }
  const describe = (all: object[]) => all.filter(isTheirs).map((row) => JSON.stringify(row));
  const before = new Set(describe(rows));

  return {
    /** Whatever an answer shows of theirs that the request did not hold. */
    leaks(request: Row, answer: string) {
      const marked = answer.match(new RegExp(`${mark}\\w*`, 'gi')) ?? [];
      const known = new Set(
        JSON.stringify(request)
          .toLowerCase()
          .match(/[\w-]+/g),
      );
      const shown = [...marked, ...(answer.match(UUIDS) ?? []).filter((each) => ids.has(each))];
      return shown.filter((secret) => !known.has(secret.toLowerCase()));
    },
    async changes() {
      const after = new Set(describe(await allRows(server)));
      return {
        gone: [...before].filter((row) => !after.has(row)),
        new: [...after].filter((row) => !before.has(row)),
      };
    },
  };
}
