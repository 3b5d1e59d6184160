import { readFileSync } from 'node:fs';

/** Reads a file under assets/, which stands beside this module both in the source and in the bundle. */
export const readAsset = (path: string): string =>
  readFileSync(new URL(`assets/${path}`, import.meta.url), 'utf8');
