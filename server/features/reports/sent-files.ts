import { fromJson, toJson } from '../../platform/database/columns';
import type { MediaRow } from '../../platform/tables/media';
import type { Work } from '../../platform/work';
import { recordEvent } from './events';
import { changeOffer, filesIn, offersOf, replacedOffersOf } from './queries';

/** Whether any version of the job's reports showed the file. */
export async function wasSent({ db }: Work, { id, jobId }: MediaRow): Promise<boolean> {
  if (!jobId) return false;
  const versions = [...(await offersOf(db, jobId)), ...(await replacedOffersOf(db, jobId))];
  return versions.some((version) => filesIn(version).includes(id));
}

/** A file may have been removed for showing the wrong car, so it leaves the page without waiting for a send. */
export async function takeOffPage(work: Work, { id, jobId, kind }: MediaRow) {
  for (const row of jobId ? await offersOf(work.db, jobId) : []) {
    if (!filesIn(row).includes(id)) continue;
    await changeOffer(work.db, row.reportId, { removedFiles: toJson([...fromJson(row.removedFiles), id]) });
    await recordEvent(work, row.reportId, 'file_removed', { detail: `A ${kind}.` });
  }
}
