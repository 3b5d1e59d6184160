import { MINUTE } from '@workshop/core/time/calendar';
import { LONGEST_STRETCH, overlaps, type Span } from '@workshop/core/clock/corrections';
import { clockTimeAt, END_AFTER_START, NOT_YET } from '@workshop/core/clock/typed-times';
import { fromJson, toJson } from '../../platform/database/columns';
import type { Request, UserWork } from '../../platform/http/implement';
import { conflict, invalidField } from '../../platform/refusals';
import type { JobRow } from '../../platform/tables/jobs';
import { findJob, lockJob } from '../jobs/access';
import { runningSinceOf } from '../jobs/technicians';
import { addCorrection, addEvent, lockClock } from './ledger';
import { lineToBook, noSuchLine } from './line-to-book';
import { selectEvent } from './queries';
import { firstAnswer, idUsed } from './record-tap';
import { lastIntervalBefore } from './replay';
import type { IntervalRow } from './rows';

const clockTime = ({ dealership }: UserWork, time: number) => clockTimeAt(time, dealership.timeZone);

const notRunning = ({ plannerRef }: JobRow, techId: string | undefined) =>
  conflict(
    'not_running',
    `${techId ? 'That technician is not' : 'Nobody is'} clocked on to job ${plannerRef}.`,
  );

/** Whom a clock-off is for: whoever it names, else whoever it was for the first time, else the one who is clocked on. */
async function whoToClockOff(work: UserWork, { params, body }: Request<'clockOffTechnician'>) {
  const job = await findJob(work, params.id);
  const [repeated] = await selectEvent(work.db, { id: body.id });
  if (repeated?.jobId === job.id) return repeated.techId;
  const [clock, another] = fromJson(job.running).filter(({ techId }) => techId === (body.techId ?? techId));
  if (!clock) throw notRunning(job, body.techId);
  if (another) throw invalidField('techId', 'Several technicians are clocked on. Choose one.');
  return clock.techId;
}

export async function clockOffTechnician(work: UserWork, request: Request<'clockOffTechnician'>) {
  const { params, body } = request;
  const clock = await lockClock(work, await whoToClockOff(work, request));
  const job = await lockJob(work, params.id);
  if (await firstAnswer(work, body.id, clock.techId)) return job;
  const since = runningSinceOf(job, clock.techId);
  if (since === undefined) throw notRunning(job, body.techId);

  const at = body.stoppedAt ? Date.parse(body.stoppedAt) : Math.max(work.now, since);
  if (body.stoppedAt && at > work.now) throw invalidField('stoppedAt', NOT_YET);
  if (at < since)
    throw invalidField('stoppedAt', `Work started at ${clockTime(work, since)}, so it stopped after that`);
  const added = await addEvent(work, clock, job, {
    id: body.id,
    type: 'off',
    reason: 'controller',
    lineId: null,
    leavesJobId: null,
    at,
    deviceTime: work.now,
    source: 'controller',
    flags: toJson([]),
    authorId: work.user.id,
    note: body.reason,
  });
  return added.job;
}

/** Times are typed to the minute, so a span that overlaps a neighbour by less is trimmed to meet it. */
async function fitBetweenOthers(work: UserWork, techId: string, typed: Span, exceptId: string | undefined) {
  const startingWithin = await work.db
    .selectFrom('clockIntervals')
    .selectAll()
    .where('techId', '=', techId)
    .where('startedAt', '>=', typed.startedAt)
    .where('startedAt', '<', typed.endedAt)
    .orderBy('startedAt')
    .execute();
  const span = { ...typed };
  for (const other of [await lastIntervalBefore(work, techId, typed.startedAt), ...startingWithin]) {
    if (!other || other.id === exceptId || !overlaps(other, span)) continue;
    const { startedAt, endedAt } = other;
    if (endedAt !== null && endedAt < Math.min(typed.startedAt + MINUTE, span.endedAt))
      span.startedAt = endedAt;
    else if (startedAt > Math.max(typed.endedAt - MINUTE, span.startedAt)) span.endedAt = startedAt;
    else {
      const { plannerRef } = await findJob(work, other.jobId);
      const times = `${clockTime(work, startedAt)} to ${endedAt === null ? 'now' : clockTime(work, endedAt)}`;
      throw conflict('overlap', `That overlaps job ${plannerRef}, from ${times}. Correct that time first.`);
    }
  }
  return span;
}

async function intervalToReplace({ db }: UserWork, job: JobRow, techId: string, id: string) {
  const row = await db.selectFrom('clockIntervals').selectAll().where('id', '=', id).executeTakeFirst();
  if (row?.jobId !== job.id || row.techId !== techId) {
    throw conflict(
      'interval_changed',
      'That time has changed since you opened it. Close this and look again.',
    );
  }
  if (row.endedAt === null)
    throw conflict('still_running', 'Clock the technician off before correcting this time.');
  return row;
}

/** A removal is stored as a span of no length, which must never come from a slip in typing. */
function spanAsked({ now }: UserWork, body: Request<'correctInterval'>['body'], was?: IntervalRow): Span {
  if (body.remove) {
    if (!was) throw invalidField('intervalId', 'Name the interval to remove');
    return { startedAt: was.startedAt, endedAt: was.startedAt };
  }
  if (!body.startedAt) throw invalidField('startedAt', 'Give the start');
  if (!body.endedAt) throw invalidField('endedAt', 'Give the end');
  const span = { startedAt: Date.parse(body.startedAt), endedAt: Date.parse(body.endedAt) };
  const length = span.endedAt - span.startedAt;
  const hadNoLength = was !== undefined && was.startedAt === was.endedAt;
  if (length < 0 || (length === 0 && !hadNoLength)) throw invalidField('endedAt', END_AFTER_START);
  if (length > LONGEST_STRETCH) throw invalidField('endedAt', 'One stretch of work can be 24 hours at most');
  if (span.endedAt > now) throw invalidField('endedAt', NOT_YET);
  return span;
}

export async function correctInterval(work: UserWork, { params, body }: Request<'correctInterval'>) {
  const { db } = work;
  const { id, techId, intervalId } = body;
  await findJob(work, params.id);
  const allocation = db.selectFrom('allocations').select('techId').where('jobId', '=', params.id);
  if (!(await allocation.where('techId', '=', techId).executeTakeFirst())) {
    throw invalidField('techId', 'This job was never allocated to that technician');
  }
  const clock = await lockClock(work, techId);
  const job = await lockJob(work, params.id);
  if (await db.selectFrom('clockCorrections').select('id').where('id', '=', id).executeTakeFirst())
    return job;

  if (await firstAnswer(work, id, techId)) throw idUsed();
  const was = intervalId === undefined ? undefined : await intervalToReplace(work, job, techId, intervalId);
  const span = await fitBetweenOthers(work, techId, spanAsked(work, body, was), intervalId);
  const lineId = await lineToBook(work, job, {
    techId,
    at: span.startedAt,
    lineId: body.lineId ?? was?.lineId,
  });
  if (body.lineId && lineId !== body.lineId) throw noSuchLine(job);
  return addCorrection(work, clock, job, {
    id,
    ...span,
    lineId,
    wasStartedAt: was?.startedAt ?? null,
    wasEndedAt: was?.endedAt ?? null,
    stop: was?.stop ?? 'off',
    authorId: work.user.id,
    note: body.reason,
  });
}
