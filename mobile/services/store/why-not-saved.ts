/** How Android, iOS, SQLite and browsers each say that the disk is full. */
const FULL_DISK = /ENOSPC|no space|enough space|out of space|disk is full|quota/i;

/** For a failed write to the phone's own storage. */
export function whyNotSaved(error: unknown): string {
  const cause = String(error);
  return FULL_DISK.test(cause)
    ? 'That was not saved: this phone is out of space.'
    : `That was not saved on this phone. ${cause}`;
}
