import { openStatuses } from '@workshop/core/api/jobs';
import { subMonths } from 'date-fns/subMonths';
import type { Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { eraseMedia } from '../media/store';

const VIDEOS_AT_ONCE = 20;

export async function videoMonthsOf({ db, dealership }: Work): Promise<number | null> {
  const chosen = db.selectFrom('retention').select('videoMonths').where('dealershipId', '=', dealership.id);
  return (await chosen.executeTakeFirst())?.videoMonths ?? null;
}

export async function keepVideosFor(work: Work, videoMonths: number | null) {
  await work.db
    .insertInto('retention')
    .values({ dealershipId: work.dealership.id, videoMonths })
    .onConflict((existing) => existing.column('dealershipId').doUpdateSet({ videoMonths }))
    .execute();
  work.changed('settings');
}

/** Deletes a few, and says whether there may be more. An open job keeps its video, as does one whose link still works. */
export async function dropOldVideos(work: Work): Promise<boolean> {
  const { db, dealership, now } = work;
  const months = await videoMonthsOf(work);
  if (months === null) return false;
  const videos = await db
    .selectFrom('media')
    .innerJoin('jobs', 'jobs.id', 'media.jobId')
    .select(['media.id', 'storageRef', 'jobs.id as jobId'])
    .where('media.dealershipId', '=', dealership.id)
    .where('kind', '=', 'video')
    .where('at', '<', subMonths(now, months).getTime())
    .where('jobs.status', 'not in', openStatuses)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('offers')
            .select('reportId')
            .whereRef('offers.jobId', '=', 'jobs.id')
            .where('expiresAt', '>', now),
        ),
      ),
    )
    .limit(VIDEOS_AT_ONCE)
    .execute();
  for (const jobId of videos.map((video) => video.jobId).sort()) await lockJob(work, jobId);
  await eraseMedia(work, videos);
  return videos.length > 0;
}
