import { dayOfWork } from '@workshop/core/jobs/due-time';
import { withTimeRequest } from '@workshop/core/jobs/more-time';
import { dayAt, MINUTE, timeOn, toIso } from '@workshop/core/time/calendar';
import type { FastifyInstance } from 'fastify';
import { fromJson, toJson } from '../../platform/database/columns';
import { implement, type Request, type UserWork } from '../../platform/http/implement';
import { conflict, invalidField } from '../../platform/refusals';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { lockJob, lockOpenJob } from '../jobs/access';
import { presentJob } from '../jobs/read';
import { changeJob } from '../planning/write';

const save = ({ db }: Work, { id }: JobRow, changes: Partial<JobRow>) =>
  db.updateTable('jobs').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

/** Catches 4:30 typed for 16:30. */
function requireToCome({ now }: Work, field: string, time: number) {
  if (time <= now - MINUTE)
    throw invalidField(field, 'That time has passed. Enter a later one, on the 24-hour clock');
}

function setDueTime(work: Work, job: JobRow, dueTime: string | null) {
  const { timeZone } = work.dealership;
  const day = dayOfWork(job, dayAt(work.now, timeZone));
  if (dueTime) requireToCome(work, 'dueTime', timeOn(day, timeZone, dueTime));
  return changeJob(work, job, { dueTime });
}

/** A request that arrives after the job was finished is kept, but waits for nobody. */
async function ask(work: UserWork, { params, body: { id, minutes, reason } }: Request<'askMoreTime'>) {
  const job = await lockJob(work, params.id);
  const asked = { id, minutes, reason, techId: work.user.id, askedAt: toIso(work.tappedAt), answer: null };
  await save(work, job, { timeRequests: toJson(withTimeRequest(fromJson(job.timeRequests), asked)) });
  return { ok: true } as const;
}

async function answer(work: UserWork, { params, body }: Request<'answerTimeRequest'>) {
  const job = await lockOpenJob(work, params.id);
  const requests = fromJson(job.timeRequests);
  const request = requests.find(({ id }) => id === params.requestId);
  if (!request)
    throw conflict('request_replaced', 'The technician has changed this request. Look at it again.');
  if (request.answer) throw conflict('already_answered', 'This request has already been answered.');
  const { minutes, dueTime = null, note } = body;
  if (dueTime) await setDueTime(work, job, dueTime);
  request.answer = { minutes, dueTime, note, by: work.user.id, at: toIso(work.now) };
  return presentJob(work, await save(work, job, { timeRequests: toJson(requests) }));
}

async function confirmReadyTime(work: Work, { params, body: { at, dueTime } }: Request<'confirmReadyTime'>) {
  let job = await lockOpenJob(work, params.id);
  if (at) requireToCome(work, 'at', Date.parse(at));
  if (dueTime !== undefined) job = await setDueTime(work, job, dueTime);
  if (at !== undefined) job = await save(work, job, { confirmedReadyAt: at ? Date.parse(at) : null });
  return presentJob(work, job);
}

export function dueTimeRoutes(app: FastifyInstance) {
  implement(app, 'askMoreTime', ask);
  implement(app, 'answerTimeRequest', answer);
  implement(app, 'confirmReadyTime', confirmReadyTime);
}
