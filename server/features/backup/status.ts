import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import type { BackupStatus } from '@workshop/core/api/backups';
import { HOUR } from '@workshop/core/time/calendar';
import type { Database } from '../../platform/database/open';
import { readInstallationValue, writeInstallationValue } from '../../platform/installation';
import { isLoopback, type Settings } from '../../platform/settings';

type Outcome = Pick<BackupStatus, 'last' | 'trouble'>;

const RECORD = 'nightlyBackup';
/** A day, and time for a slow backup to finish. */
const OVERDUE_AFTER = 30 * HOUR;

async function readOutcome(db: Database): Promise<Outcome> {
  const value = await readInstallationValue(db, RECORD);
  return value ? (JSON.parse(value) as Outcome) : { last: null, trouble: null };
}

/** Kept in the database, so that every server knows what one of them did. */
export async function noteOutcome(db: Database, news: Partial<Outcome>) {
  await writeInstallationValue(db, RECORD, JSON.stringify({ ...(await readOutcome(db)), ...news }));
}

export async function backupStatus(db: Database, { backups }: Settings, now: number): Promise<BackupStatus> {
  if (backups.kept === 0) return { kept: 0, last: null, trouble: null };
  const { last, trouble } = await readOutcome(db);
  const overdue = last && now - Date.parse(last.takenAt) > OVERDUE_AFTER;
  return {
    kept: backups.kept,
    last,
    trouble: trouble ?? (overdue ? 'No backup was taken last night.' : null),
  };
}

/** A folder that is yet to be made will be on its parent's. */
const fileSystemOf = (folder: string): number =>
  existsSync(folder) ? statSync(folder).dev : fileSystemOf(path.dirname(folder));

export function isOnDataDisk({ backups, dataDir, databaseUrl, s3 }: Settings) {
  const dataIsHere = !s3 || !databaseUrl || isLoopback(new URL(databaseUrl).hostname);
  return dataIsHere && fileSystemOf(backups.folder) === fileSystemOf(dataDir);
}
