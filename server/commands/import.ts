import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as rest } from 'node:timers/promises';
import {
  importKinds,
  IMPORT_TOO_LARGE,
  MAX_IMPORT_BYTES,
  type ImportKind,
  type ImportResult,
} from '@workshop/core/api/imports';
import { summariseImport } from '@workshop/core/text/import-summary';
import { Argument, Command } from 'commander';
import { readDemoMarker } from '../demo/marker';
import { importFile } from '../features/imports/import';
import { formatOf } from '../features/imports/kinds';
import { toDealership } from '../platform/accounts';
import { openServices, type Services } from '../platform/services';
import { readSettings } from '../platform/settings';

interface Options {
  dealership?: string;
  dryRun?: boolean;
  template?: boolean;
}

async function chooseDealership(services: Services, given: string | undefined) {
  const all = await services.db.selectFrom('dealerships').selectAll().execute();
  if (all.length === 0) {
    throw new Error(`${services.settings.dataDir} has no dealership. Run init first, or set DATA_DIR.`);
  }
  const wanted = given?.toLowerCase() ?? (await readDemoMarker(services))?.dealershipId;
  const [first, second] = all.filter(
    ({ id, name }) => !wanted || id === wanted || name.toLowerCase() === wanted,
  );
  if (!first || second) {
    throw new Error(`Give --dealership one of: ${all.map(({ name }) => `"${name}"`).join(', ')}`);
  }
  return toDealership(first);
}

async function readBytes(file: string) {
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) throw new Error(`There is no file at ${file}.`);
  if (found.size > MAX_IMPORT_BYTES) throw new Error(IMPORT_TOO_LARGE);
  return readFile(file);
}

/** A server beside this command can only poll for SQLite's write lock, so it needs real gaps between batches. */
const REST_BETWEEN_BATCHES = 15;

async function onProgress(rowsDone: number, rowCount: number) {
  if (process.stderr.isTTY)
    process.stderr.write(`\r${rowsDone} of ${rowCount} rows${rowsDone === rowCount ? '\n' : ''}`);
  await rest(REST_BETWEEN_BATCHES);
}

function report(result: ImportResult, dryRun: boolean | undefined) {
  for (const { row, column, message } of result.rejected) console.log(`Row ${row}, ${column}: ${message}`);
  for (const note of result.notes) console.log(note);
  if (result.ignoredColumns.length > 0)
    console.log(`Columns not imported: ${result.ignoredColumns.join(', ')}`);
  console.log(`${summariseImport(result)}.${dryRun ? ' Nothing was saved.' : ''}`);
}

export const importCommand = new Command('import')
  .description('import a CSV file or xlsx workbook; exits with 2 if some rows were rejected')
  .addArgument(new Argument('<kind>').choices(importKinds))
  .argument('[file]')
  .option('--dealership <name>', 'which dealership, where there are several')
  .option('--dry-run', 'say what would change, and change nothing')
  .option('--template', 'print the headings of this kind of file')
  .action(
    async (kind: ImportKind, file: string | undefined, { dealership: name, dryRun, template }: Options) => {
      if (template) return void process.stdout.write(formatOf(kind).template);
      if (!file) throw new Error('Name the file to import.');
      const bytes = await readBytes(file);
      const services = await openServices(readSettings({ LOG_LEVEL: 'warn', ...process.env }));
      try {
        const dealership = await chooseDealership(services, name);
        const request = { services, dealership, kind, dryRun, fileName: path.basename(file), onProgress };
        const result = await importFile({ ...request, source: 'command' }, bytes);
        report(result, dryRun);
        if (result.rejectedRows > 0) process.exitCode = 2;
      } finally {
        await services.close();
      }
    },
  );
