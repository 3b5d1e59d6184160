import type { Restore } from '@workshop/core/api/accounts';
import { briefMoment } from '@workshop/core/report/words';

export function missingPeriods(restores: Restore[], timeZone: string) {
  const periods = restores.map(
    ({ backupTakenAt, restoredAt }) =>
      `from ${briefMoment(backupTakenAt, timeZone)} to ${briefMoment(restoredAt, timeZone)}`,
  );
  return `Changes ${periods.join(' and ')} are missing`;
}
