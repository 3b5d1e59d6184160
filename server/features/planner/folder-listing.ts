import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { importKinds } from '@workshop/core/api/imports';
import { look } from './dropped-files';

const EXPORT_NAME = /\.(csv|tsv|txt|xlsx)$/i;
/** Hidden files, a spreadsheet's lock, an export that is still being written, and what Windows leaves about. */
const NOT_MEANT_FOR_US = /^[.~]|\.(part|tmp)$|^(thumbs\.db|desktop\.ini)$/i;
const MOST_IGNORED_LISTED = 20;

/** A folder that is missing is made, so that whoever sets up the export finds it ready. */
async function namesIn(folder: string) {
  const names = await readdir(folder).catch(async (error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    // A read-only share may lack the folders for files that its DMS does not export.
    await mkdir(folder, { recursive: true }).catch(() => undefined);
    return [];
  });
  return names.filter((name) => !NOT_MEANT_FOR_US.test(name));
}

/** Oldest first. */
export async function listExports(folder: string) {
  const files = [];
  for (const kind of importKinds) {
    const names = await namesIn(path.join(folder, kind));
    for (const name of names.filter((each) => EXPORT_NAME.test(each))) {
      const found = await look(path.join(folder, kind, name));
      if (found?.size) files.push({ kind, name, ...found });
    }
  }
  return files.sort((one, other) => one.time - other.time || one.name.localeCompare(other.name));
}

/** The files that will never be imported where they are, or as they are, with what to do about each. */
export async function listIgnored(folder: string) {
  const ignored = [];
  for (const inside of ['', ...importKinds]) {
    const message = inside
      ? 'Only CSV files and .xlsx workbooks are read. Save it as one of those.'
      : `Save it in the folder for its kind: ${importKinds.join(', ')}.`;
    for (const name of await namesIn(path.join(folder, inside))) {
      if (ignored.length === MOST_IGNORED_LISTED) return ignored;
      if (inside && EXPORT_NAME.test(name)) continue;
      if (await look(path.join(folder, inside, name)))
        ignored.push({ path: path.posix.join(inside, name), message });
    }
  }
  return ignored;
}
