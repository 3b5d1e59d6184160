import { Refusal } from '@workshop/core/api/answer';

// Five-character codes are PostgreSQL's SQLSTATEs; those that start with E are the operating system's.
const codeOf = (error: unknown) => (error instanceof Error && 'code' in error ? String(error.code) : '');

const DUPLICATE = /^(23505|SQLITE_CONSTRAINT_(PRIMARYKEY|UNIQUE))$/;
const UNSTORABLE = /^(22021|22003|22P02|54000)$/;
const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
const DATABASE_AWAY = /^(08...|57P0[1-3]|53300|SQLITE_(BUSY|IOERR).*)$/;
const NETWORK = /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)$/;
// node-postgres gives these no code.
const CONNECTION_LOST = /^Connection terminated|not queryable|timeout exceeded when trying to connect/;

/** A deadlock, a stale snapshot or a simultaneous insert on PostgreSQL. Run again, the transaction sees the winner's work. */
export const lostARace = (error: unknown) => ['40P01', '40001', '23505'].includes(codeOf(error));

/** The last line of defence, for input that passed validation and that the database still would not take. */
export function refusedValue(error: unknown): Refusal | undefined {
  if (DUPLICATE.test(codeOf(error))) return new Refusal(409, 'exists', 'That id or name is already in use.');
  if (UNSTORABLE.test(codeOf(error))) {
    return new Refusal(400, 'invalid', 'A value is too large, or holds a character that cannot be saved.');
  }
  return undefined;
}

/** Also knows the words in which ffmpeg and the image library say so. */
export const isDiskFull = (error: unknown): boolean =>
  error instanceof Error &&
  (DISK_FULL.test(codeOf(error)) ||
    error.message.includes('No space left on device') ||
    isDiskFull(error.cause));

/** A failure of the machine, which passes. Phones keep what they sent and try again. */
export function outageBehind(error: unknown): Refusal | undefined {
  if (!(error instanceof Error)) return undefined;
  const code = codeOf(error);
  if (isDiskFull(error)) {
    return new Refusal(
      507,
      'disk_full',
      "The server's disk is full. Tell whoever looks after it, then try again.",
    );
  }
  if (DATABASE_AWAY.test(code) || NETWORK.test(code) || CONNECTION_LOST.test(error.message)) {
    return new Refusal(
      503,
      'unavailable',
      'The server cannot reach its database or file store. Try again shortly.',
    );
  }
  return outageBehind(error.cause);
}
