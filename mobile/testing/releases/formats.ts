import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';

const ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

/** The stored releases' folder names. */
export const versionsIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);

/** Each field of a JSON value, as a path without ids or positions. */
function fieldsOf(value, at) {
  if (Array.isArray(value)) return value.flatMap((each) => fieldsOf(each, `${at}[]`));
  if (typeof value !== 'object' || value === null) return [at];
  return Object.entries(value).flatMap(([key, each]) => fieldsOf(each, `${at}.${key.replace(ID, 'id')}`));
}

function jsonFieldsOf(table, row) {
  // The phone keeps every route's answers in one table, and every route's requests in another.
  const route = (row.action ?? row.key)?.match(/(?:"route":|^\[)"(\w+)"/)?.[1] ?? '';
  return Object.entries(row)
    .filter(([, value]) => typeof value === 'string' && /^[[{]/.test(value))
    .flatMap(([column, json]) => fieldsOf(JSON.parse(json), `${table} ${route} ${column}`));
}

function databaseFormats(file) {
  const bytes = readFileSync(file);
  // These bytes ask for a write-ahead log, which a database in memory cannot have.
  const db = new Sqlite(bytes.fill(1, 18, 20));
  const entries = db.prepare('select type, name, sql from sqlite_master where sql is not null').all();
  const rows = (table) => db.prepare(`select * from "${table}"`).all();
  const formats = entries.flatMap(({ type, name, sql }) => [
    sql,
    ...(type === 'table' ? rows(name).flatMap((row) => jsonFieldsOf(name, row)) : []),
    ...(name === 'migrations' ? rows(name).map((row) => row.name) : []),
  ]);
  formats.push(`version ${db.pragma('user_version', { simple: true })}`);
  db.close();
  return formats;
}

/** A stored release's tables, migrations, JSON fields and backup layout, without its data. */
export function formatsIn(folder) {
  const manifest = JSON.parse(readFileSync(path.join(folder, 'backup/backup.json'), 'utf8'));
  return new Set([
    `backup ${manifest.format}`,
    ...fieldsOf(manifest, 'backup'),
    ...['backup/workshop.sqlite', 'phone.sqlite'].flatMap((file) =>
      databaseFormats(path.join(folder, file)).map((format) => `${file}: ${format}`),
    ),
  ]);
}
