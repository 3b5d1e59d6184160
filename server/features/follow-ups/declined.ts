import type { EarlierWork } from '@workshop/core/api/follow-ups';
import { toIso } from '@workshop/core/time/calendar';
import { toDecimal } from '@workshop/core/quote/money';
import type { OfferedLine } from '@workshop/core/api/offer-records';
import { linesTaken, quotedFrom, settle } from '@workshop/core/quote/pricing';
import { lineName } from '@workshop/core/report/offer';
import { fromJson } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';
import type { OfferedFindingRow } from '../../platform/tables/offers';
import type { Work } from '../../platform/work';

/**
 * Priced findings that were not approved, or were approved for another visit or on a job that was then cancelled.
 * One lapses when its own check takes it back, or a later visit finds the same item OK or offers it again.
 * The job `viewedFrom` is not counted as such a visit, since the phone knows its health check better.
 */
export function outstandingFindings({ db }: Pick<Work, 'db'>, viewedFrom = '') {
  return db
    .selectFrom('jobs')
    .innerJoin('offeredFindings as found', 'found.jobId', 'jobs.id')
    .leftJoin('vhcItems as item', 'item.id', 'found.itemId')
    .selectAll('found')
    .select('jobs.status as jobStatus')
    .where('found.priced', '=', 1)
    .where('found.covered', '=', 0)
    .where('found.supersededBy', 'is', null)
    .where(({ or, and, eb }) =>
      or([
        eb('found.decision', '=', 'declined'),
        and([eb('found.decision', '=', 'approved'), eb('found.bookingRequestedAt', 'is not', null)]),
        and([eb('found.decision', '=', 'pending'), eb('jobs.status', 'in', ['complete', 'cancelled'])]),
        and([
          eb('found.decision', '=', 'approved'),
          eb('jobs.status', '=', 'cancelled'),
          // With neither, it is included in other approved work.
          or([eb('found.price', '>', 0), eb('found.minutes', '>', 0)]),
        ]),
      ]),
    )
    .where(({ or, and, eb }) =>
      or([
        eb('item.status', '!=', 'ok'),
        and([eb('item.id', 'is', null), eb('found.amendment', 'is distinct from', 'cancel')]),
      ]),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('jobs as later')
            .innerJoin('vhcItems as again', 'again.jobId', 'later.id')
            .select('again.id')
            .whereRef('later.vehicleId', '=', 'jobs.vehicleId')
            .whereRef('later.plannedDate', '>=', 'jobs.plannedDate')
            .whereRef('later.id', '!=', 'jobs.id')
            .where('later.id', '!=', viewedFrom)
            .where(({ or, eb, ref }) =>
              or([eb('again.key', '=', ref('item.key')), eb('again.label', '=', ref('found.label'))]),
            )
            .where(({ or, and, eb, ref, exists, selectFrom }) =>
              or([
                and([eb('again.status', '=', 'ok'), eb('later.plannedDate', '>', ref('jobs.plannedDate'))]),
                exists(
                  selectFrom('offeredFindings as offer')
                    .select('offer.itemId')
                    .whereRef('offer.jobId', '=', 'later.id')
                    .whereRef('offer.itemId', '=', 'again.id')
                    .where('offer.priced', '=', 1)
                    .whereRef('offer.offeredAt', '>', 'found.offeredAt'),
                ),
              ]),
            ),
        ),
      ),
    );
}

type Outstanding = OfferedFindingRow & { jobStatus: JobRow['status'] };

function answerTo({ decision, amendment, jobStatus }: Outstanding): EarlierWork['answer'] {
  if (decision === 'pending') return 'unanswered';
  if (decision === 'approved') return jobStatus === 'cancelled' ? 'not_done' : 'approved';
  if (amendment === 'defer') return 'deferred';
  return amendment === 'cancel' ? 'cancelled' : 'declined';
}

/** The work to follow up: what was approved and is not done, or else the least that approving would have taken. */
function linesToFollow(row: Outstanding): OfferedLine[] {
  const finding = { ...row, lines: fromJson(row.lines), takenLineIds: fromJson(row.takenLineIds) };
  if (answerTo(row) === 'not_done') return linesTaken(finding, finding.takenLineIds);
  const lines =
    row.decision === 'approved'
      ? settle([finding]).lines.filter(({ free }) => free === 'another_visit')
      : quotedFrom([finding]).lines;
  return lines.map(({ line }) => line);
}

export const present = (row: Outstanding) => ({
  ...row,
  work: linesToFollow(row).map(lineName),
  price: toDecimal(row.later + (answerTo(row) === 'approved' ? 0 : row.price)),
  answer: answerTo(row),
  offeredAt: toIso(row.offeredAt),
});

export async function earlierWork(work: Work, job: JobRow): Promise<EarlierWork[]> {
  const rows = await outstandingFindings(work, job.id)
    .select(['item.key', 'item.note'])
    .where('jobs.vehicleId', '=', job.vehicleId)
    .where('jobs.id', '!=', job.id)
    .where('jobs.plannedDate', '<=', job.plannedDate)
    .orderBy('found.status', 'desc')
    .orderBy('found.position')
    .execute();
  if (rows.length === 0) return [];
  const jobIds = rows.map(({ jobId }) => jobId);
  const quoted = await work.db
    .selectFrom('quoteLines')
    .select(['id', 'menuItemId'])
    .where('jobId', 'in', jobIds)
    .execute();
  return rows.map((row) => ({
    ...present(row),
    key: row.key,
    fromTyreList: linesToFollow(row).some(({ tyre }) => tyre),
    note: row.note,
    lines: linesToFollow(row).map(({ id, name, qty }) => ({
      name,
      qty,
      menuItemId: quoted.find((line) => line.id === id)?.menuItemId ?? null,
    })),
  }));
}
