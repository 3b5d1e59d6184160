/** The workbook reader's time grows with the square of a sheet's rows, and it runs out of stack well short of a million. */
export const MAX_WORKBOOK_ROWS = 250_000;
export const MAX_UNPACKED_MB = 100;
export const MAX_ROWS = 1_000_000;
export const MAX_COLUMNS = 200;

/** The file as a whole cannot be used. The message says why, and what to do. */
export class UnreadableFile extends Error {}

export const isWorkbook = (bytes: Buffer): boolean => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
