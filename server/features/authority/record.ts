import { buffer } from 'node:stream/consumers';
import { agreedOutside } from '@workshop/core/report/offer';
import { fromJson } from '../../platform/database/columns';
import { conflict } from '../../platform/refusals';
import type { Services } from '../../platform/services';
import type { MediaRow } from '../../platform/tables/media';
import type { Work } from '../../platform/work';
import { recordPage, recordTitle, type RecordView } from './record-page';
import { presentJob } from '../jobs/read';
import { keyOf } from '../media/files';
import { filesIn, findOffer, findReport, replacedOffersOf } from '../reports/queries';

interface Gathered {
  view: RecordView;
  photos: MediaRow[];
}

export async function gatherRecord(work: Work, reportId: string): Promise<Gathered> {
  const { db, dealership } = work;
  const { job, report, reports } = await findReport(work, reportId);
  const frozen = await findOffer(db, reportId);
  if (!frozen) throw conflict('not_sent', 'This report has not been sent, so there is no record yet.');
  const offer = fromJson(frozen.content);
  const events = await db
    .selectFrom('reportEvents')
    .leftJoin('users', 'users.id', 'reportEvents.userId')
    .selectAll('reportEvents')
    .select('displayName as staffName')
    .where('reportId', '=', reportId)
    .orderBy('position')
    .execute();
  const replaced = (await replacedOffersOf(db, job.id)).filter((each) => each.reportId === reportId);
  const shown = new Set([frozen, ...replaced].flatMap(filesIn));
  const media = await db.selectFrom('media').selectAll().where('jobId', '=', job.id).execute();
  const { vehicle } = await presentJob(work, job);
  return {
    view: {
      dealership,
      job: { ...vehicle, plannerRef: job.plannerRef },
      offer,
      updating: fromJson(frozen.updating),
      replaced: replaced.map((each) => ({ ...each, offer: fromJson(each.content) })),
      report,
      reportId,
      agreedEarlier: agreedOutside(reports, reportId),
      sequence: reports.indexOf(report) + 1,
      events,
      madeAt: work.now,
    },
    photos: media.filter(({ id, kind }) => kind === 'photo' && shown.has(id)),
  };
}

export async function renderRecord({ storage }: Services, { view, photos }: Gathered) {
  const embedded = new Map<string, string>();
  for (const photo of photos) {
    const bytes = await buffer(await storage.read(keyOf(photo, 'preview')));
    embedded.set(photo.id, `data:image/jpeg;base64,${bytes.toString('base64')}`);
  }
  return { title: recordTitle(view), html: recordPage(view, embedded) };
}
