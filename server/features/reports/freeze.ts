import type { Offer } from '@workshop/core/api/offer-records';
import { revisionOf } from '@workshop/core/report/offer';
import { LINK_LIFETIME } from '@workshop/core/report/progress';
import { changesBetween, choicesKept } from '@workshop/core/report/versions';
import { fromJson, toJson } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';
import type { OfferRow } from '../../platform/tables/offers';
import type { Work } from '../../platform/work';
import { creditFor, listFindings } from './listing';
import { changeOffer, findOffer } from './queries';

export interface Frozen {
  offer: Offer;
  videoId: string | null;
}

const FIRST_VERSION = {
  version: 1,
  linkVersion: 1,
  openedVersion: 0,
  choices: toJson({}),
  changes: toJson([]),
  removedFiles: toJson([]),
};

/** Files a version away for the record, and gives what the next one inherits from it. */
async function supersede({ db, now }: Work, old: OfferRow, next: Offer): Promise<Partial<OfferRow>> {
  const { reportId, jobId, version, content, videoId } = old;
  await db
    .insertInto('replacedOffers')
    .values({ reportId, jobId, version, content, videoId, replacedAt: now })
    .execute();
  const before = fromJson(content);
  const unseen = old.openedVersion < version ? fromJson(old.changes) : [];
  return {
    version: version + 1,
    choices: toJson(choicesKept(fromJson(old.choices), before, next)),
    changes: toJson(changesBetween(before, next, unseen)),
  };
}

/** Fixes what the customer decides on, as a new version if it differs from the last. The link is left alone. */
export async function freeze(work: Work, job: JobRow, reportId: string, { offer, videoId }: Frozen) {
  const { db, now } = work;
  const old = await findOffer(db, reportId);
  const shown = { content: toJson(offer), revision: revisionOf(offer), videoId, updating: toJson([]) };
  if (old) {
    const same = old.revision === shown.revision && old.videoId === videoId;
    await changeOffer(db, reportId, { ...shown, ...(!same && (await supersede(work, old, offer))) });
  } else {
    const { techId } = await creditFor(work, job);
    const owners = { reportId, techId, dealershipId: job.dealershipId, jobId: job.id };
    const times = { firstSentAt: now, sentAt: now, expiresAt: now + LINK_LIFETIME };
    await db
      .insertInto('offers')
      .values({ ...FIRST_VERSION, ...shown, ...owners, ...times })
      .execute();
  }
  await listFindings(work, job, { reportId, sentAt: now }, offer);
  await db
    .updateTable('vhcReports')
    .set({ state: 'sent', sendBackNote: null, setback: null, heldRevision: null, heldBy: null })
    .where('id', '=', reportId)
    .execute();
}
