import { MAX_IMPORT_MB } from '@workshop/core/api/imports';

export const MAX_UNPACKED_MB = 256;
export const MAX_ROWS = 1_000_000;
export const MAX_COLUMNS = 200;
export const MB = 1024 * 1024;
export const TOO_LARGE = `The file is larger than ${MAX_IMPORT_MB} MB. Split it up.`;

/** The file as a whole cannot be used. The message says why, and what to do. */
export class UnreadableFile extends Error {}

export const isWorkbook = (bytes: Buffer): boolean => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
