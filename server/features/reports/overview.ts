import type { CustomerMessage } from '@workshop/core/api/customer-messages';
import type { Decisions } from '@workshop/core/api/offer-records';
import { openStatuses } from '@workshop/core/api/jobs';
import type { ReportOverview } from '@workshop/core/api/reports';
import { DAY, dayAt, timeOn, toIso, toIsoOrNull } from '@workshop/core/time/calendar';
import { sum, toDecimal } from '@workshop/core/quote/money';
import { addUp, priceDecisions, quotedFrom, settle } from '@workshop/core/quote/pricing';
import { type Ledger, ledgerOf } from '@workshop/core/report/ledger';
import { lineName } from '@workshop/core/report/offer';
import { isClosed } from '@workshop/core/report/progress';
import { linkMessage } from '@workshop/core/report/words';
import { nameForCustomer } from '@workshop/core/vehicles/label';
import type { ExpressionBuilder } from 'kysely';
import { fromJson } from '../../platform/database/columns';
import type { UserWork } from '../../platform/http/implement';
import type { Tables } from '../../platform/tables';
import type { JobRow } from '../../platform/tables/jobs';
import type { OfferedFindingRow } from '../../platform/tables/offers';
import { workedOnBy } from '../jobs/technicians';
import { jobsWithQuestions, messagesOf, toMessage } from './messages';
import { linkUrl, stateAt, toFinding } from './queries';

/** `via` is the table whose index should lead, so that the cost follows today's work and not the years before. */
function offersInView({ db, dealership, user }: UserWork, via: 'offers' | 'jobs' = 'offers') {
  return db
    .selectFrom('offers')
    .innerJoin('vhcReports', 'vhcReports.id', 'offers.reportId')
    .innerJoin('jobs', 'jobs.id', 'offers.jobId')
    .innerJoin('vehicles', 'vehicles.id', 'jobs.vehicleId')
    .select([
      'reportId',
      'offers.jobId',
      'registration',
      'vin',
      'customerFirstName as firstName',
      'jobs.status',
    ])
    .select(['pauseReason', 'state', 'token', 'firstSentAt', 'sentAt', 'expiresAt', 'email', 'handedOver'])
    .select(['openedAt', 'callRequestedAt', 'confirmedAt', 'plannerRef', 'setback', 'heldRevision'])
    .select(['updating', 'amendedAt', 'sequence'])
    .select(['choices', 'emailedAt', 'reminder', 'customerContact as contact', 'make', 'model'])
    .select((row) =>
      row
        .selectFrom('clockIntervals')
        .select(({ fn }) => fn.max('endedAt').as('at'))
        .whereRef('clockIntervals.jobId', '=', 'jobs.id')
        .as('pausedAt'),
    )
    .where(`${via}.dealershipId`, '=', dealership.id)
    .$if(user.role === 'technician', (query) => query.where(workedOnBy(user.id)));
}

const pricedFindings = ({ db }: UserWork) =>
  db.selectFrom('offeredFindings').where('priced', '=', 1).where('supersededBy', 'is', null);

export const latestFindings = (work: UserWork) =>
  pricedFindings(work).where('dealershipId', '=', work.dealership.id);

/** Approved work is not sold while its job is cancelled. */
export const isSold = ({ and, eb, selectFrom }: ExpressionBuilder<Tables, 'offeredFindings'>) =>
  and([
    eb('decision', '=', 'approved'),
    eb(
      selectFrom('jobs').select('jobs.status').whereRef('jobs.id', '=', 'offeredFindings.jobId'),
      '!=',
      'cancelled',
    ),
  ]);

async function totalsSince(work: UserWork, since: number) {
  const total = latestFindings(work)
    .$if(work.user.role === 'technician', (query) => query.where('techId', '=', work.user.id))
    .select(({ fn }) => [
      fn.sum<number | null>('price').as('price'),
      fn.sum<number | null>('quoted').as('quoted'),
    ]);
  const quoted = await total.where('offeredAt', '>=', since).executeTakeFirstOrThrow();
  const approved = await total.where('decidedAt', '>=', since).where(isSold).executeTakeFirstOrThrow();
  return { quoted: toDecimal(quoted.quoted ?? 0), approved: toDecimal(approved.price ?? 0) };
}

const toEntry = (row: OfferedFindingRow) => ({
  reportId: row.reportId,
  quoted: row.quoted,
  ...toFinding(row),
});
type Entry = ReturnType<typeof toEntry>;

/** What a report's approvals come to beside the rest of their job. */
function workTaken(reportId: string, job: Ledger<Entry>) {
  const lines = job.lines.filter(({ finding }) => finding.reportId === reportId);
  const named = (why: 'another_visit' | null) =>
    lines.filter(({ free }) => free === why).map(({ line }) => lineName(line));
  const minutesWithout = settle(job.standing.filter((finding) => finding.reportId !== reportId)).minutes;
  return {
    approvedCount: new Set(lines.map(({ finding }) => finding)).size,
    approved: toDecimal(addUp(lines).total),
    jobApproved: toDecimal(job.total),
    jobLater: toDecimal(job.later),
    minutes: job.minutes - minutesWithout,
    taken: named(null),
    later: named('another_visit'),
  };
}

const awaitsAuthority = ({ status, pauseReason }: Pick<JobRow, 'status' | 'pauseReason'>) =>
  status === 'paused' && pauseReason === 'awaiting_authority';

const askedAt = ({ questions: [first], sentAt }: { questions: CustomerMessage[]; sentAt: number }) =>
  first ? Date.parse(first.at) : sentAt;

function tickedIn(pending: Entry[], choices: Decisions, { approved }: Ledger<Entry>) {
  const { lines, total } = priceDecisions(pending, choices, approved);
  return lines.length > 0 ? toDecimal(total) : null;
}

export async function reportOverview(work: UserWork): Promise<ReportOverview> {
  const { timeZone } = work.dealership;
  const today = timeOn(dayAt(work.now, timeZone), timeZone);
  const offers = await offersInView(work, 'jobs')
    .where('jobs.status', 'in', openStatuses)
    .union(offersInView(work).where('callRequestedAt', '>', 0))
    .union(offersInView(work, 'jobs').where('jobs.id', 'in', jobsWithQuestions(work)))
    .union(offersInView(work).where('confirmedAt', '>=', today - DAY))
    .union(offersInView(work).where('amendedAt', '>=', today - DAY))
    .execute();
  const jobIds = offers.map(({ jobId }) => jobId);
  const findings = jobIds.length
    ? await pricedFindings(work)
        .selectAll()
        .where('jobId', 'in', jobIds)
        .orderBy('offeredAt')
        .orderBy('position')
        .execute()
    : [];
  const messages = jobIds.length ? await messagesOf(work.db, jobIds) : [];
  const reports = offers.map((offer) => {
    const ledger = ledgerOf(findings.filter(({ jobId }) => jobId === offer.jobId).map(toEntry));
    const awaited = !isClosed(offer) && !offer.confirmedAt;
    const isLatest = !offers.some(
      ({ jobId, sequence }) => jobId === offer.jobId && sequence > offer.sequence,
    );
    const said = messages
      .filter(({ jobId, withdrawn }) => jobId === offer.jobId && !withdrawn)
      .map(toMessage);
    const last = (kind: CustomerMessage['kind']) => said.findLast((each) => each.kind === kind) ?? null;
    return {
      ...offer,
      ledger,
      awaited,
      questions: isLatest ? said.filter(({ unanswered }) => unanswered) : [],
      callRequest: offer.callRequestedAt ? last('call_request') : null,
      lastCall: last('call'),
      linkToken: offer.expiresAt > work.now ? offer.token : null,
      pending: awaited && offer.token ? ledger.waiting : [],
      updating: awaited && offer.token && offer.expiresAt > work.now ? fromJson(offer.updating) : [],
    };
  });
  const quoteOf = (rows: Entry[]) => toDecimal(sum(rows.map(({ quoted }) => quoted)));

  // A report with nothing to decide holds no car up. One that was taken back does, until it goes out again.
  const waiting = reports
    .filter(
      (report) =>
        report.callRequestedAt ||
        report.questions.length ||
        report.pending.length ||
        report.updating.length ||
        report.setback ||
        report.heldRevision,
    )
    .map((report) => ({
      ...report,
      since: report.awaited ? report.firstSentAt : (report.callRequestedAt ?? askedAt(report)),
    }))
    .sort((one, other) => one.since - other.since);
  const answered = reports
    .flatMap(({ confirmedAt, ...report }) => (confirmedAt ? { ...report, confirmedAt } : []))
    .sort((one, other) => other.confirmedAt - one.confirmedAt || other.sequence - one.sequence);

  return {
    totals: {
      ...(await totalsSince(work, today)),
      waiting: quoteOf(waiting.flatMap(({ pending }) => pending)),
    },
    waiting: waiting.map((report) => ({
      ...report,
      state: stateAt(work.now, report.state, report.expiresAt),
      invitation:
        report.linkToken &&
        linkMessage({
          firstName: report.firstName,
          plate: nameForCustomer(report),
          dealership: work.dealership.name,
          link: linkUrl(work.services.settings, report.linkToken),
        }),
      ticked: tickedIn(report.pending, fromJson(report.choices), report.ledger),
      stoppedSince: report.awaited && awaitsAuthority(report) ? toIsoOrNull(report.pausedAt) : null,
      emailedAt: toIsoOrNull(report.emailedAt),
      total: quoteOf(report.pending),
      from: quotedFrom(report.pending).from,
      waitingSince: toIso(report.since),
      sentAt: toIso(report.sentAt),
      openedAt: toIsoOrNull(report.openedAt),
      callRequestedAt: toIsoOrNull(report.callRequestedAt),
    })),
    answers: answered.map((report) => ({
      ...report,
      confirmedAt: toIso(report.confirmedAt),
      amended: report.amendedAt !== null,
      ...workTaken(report.reportId, report.ledger),
      // A pause that began after the answer is for something else.
      pausedForAuthority: awaitsAuthority(report) && (report.pausedAt ?? 0) <= report.confirmedAt,
    })),
  };
}
