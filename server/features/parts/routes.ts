import type { Readiness } from '@workshop/core/api/parts';
import { toIso } from '@workshop/core/time/calendar';
import { describePart } from '@workshop/core/parts/quantity';
import type { FastifyInstance } from 'fastify';
import { implement, type UserWork } from '../../platform/http/implement';
import { conflict, notFound } from '../../platform/refusals';
import { findJob, lockJob } from '../jobs/access';
import { loadInbox } from './inbox';
import { issuePart } from './issue';
import { addNote, loadNotes, markAnswered, markDone, markRead, tellTechnician } from './notes';
import { addPart, loadPart, loadParts, lockPart } from './parts';
import { askForReturn, settleReturn } from './returns';

const announceReadiness = (work: UserWork, jobId: string, status: Readiness, what: string) =>
  tellTechnician(work, jobId, `${status === 'prepared' ? 'Prepared' : 'Not in stock'}: ${what}`);

async function lockUnissuedPart(work: UserWork, id: string) {
  const part = await lockPart(work, id);
  if (part.removedAt !== null) throw notFound('That part');
  if (part.status === 'issued')
    throw conflict('part_issued', 'This part has been issued, which cannot be undone. Ask for a return.');
  return part;
}

export function partsRoutes(app: FastifyInstance) {
  implement(app, 'listParts', async (work, { params }) =>
    loadParts(work, (await findJob(work, params.id)).id),
  );

  implement(app, 'addPart', async (work, { params, body }) => {
    const { id: jobId } = await lockJob(work, params.id);
    const added = await addPart(work, jobId, body);
    if (added && work.user.role !== 'technician') {
      await announceReadiness(work, jobId, body.status ?? 'prepared', describePart(added));
      await markAnswered(work, jobId);
    }
    return loadPart(work, { id: body.id, jobId });
  });

  implement(app, 'issuePart', async (work, { params, body }) => {
    const part = await lockPart(work, params.id);
    await issuePart(work, part, body);
    return loadPart(work, part);
  });

  implement(app, 'askForReturn', async (work, { params, body }) => {
    const part = await lockPart(work, params.id);
    await askForReturn(work, part, body);
    return loadPart(work, part);
  });

  implement(app, 'settleReturn', (work, { params, body }) => settleReturn(work, params.id, body.status));

  implement(app, 'markPart', async (work, { params, body: { status } }) => {
    const part = await lockUnissuedPart(work, params.id);
    if (part.status !== status) {
      await work.db.updateTable('parts').set({ status }).where('id', '=', part.id).execute();
      await announceReadiness(work, part.jobId, status, describePart(part));
      await markAnswered(work, part.jobId);
    }
    return loadPart(work, part);
  });

  implement(app, 'removePart', async (work, { params }) => {
    const part = await lockUnissuedPart(work, params.id);
    await work.db.updateTable('parts').set({ removedAt: work.now }).where('id', '=', part.id).execute();
    await tellTechnician(work, part.jobId, `Taken off this job: ${describePart(part)}`);
    return { ok: true };
  });

  implement(app, 'listPartsRequests', async (work, { params }) => {
    const job = await findJob(work, params.id);
    const ofJob = work.db.selectFrom('partsRequests').selectAll().where('jobId', '=', job.id);
    const rows = await ofJob
      .where('status', '!=', 'cancelled')
      .orderBy('at')
      .orderBy('description')
      .execute();
    return rows.map((row) => ({ ...row, at: toIso(row.at) }));
  });

  implement(app, 'markPartsRequest', async (work, { params: { id }, body: { status } }) => {
    const query = work.db.selectFrom('partsRequests').selectAll().where('id', '=', id);
    const found = await query.executeTakeFirst();
    if (!found) throw notFound('That request');
    await lockJob(work, found.jobId);
    const request = await query.executeTakeFirstOrThrow();
    if (request.status === 'cancelled')
      throw conflict('request_cancelled', 'This work is no longer going ahead.');
    if (request.status !== status) {
      await work.db.updateTable('partsRequests').set({ status }).where('id', '=', id).execute();
      await announceReadiness(work, request.jobId, status, `parts for ${request.description}`);
    }
    return { ...request, status, at: toIso(request.at) };
  });

  implement(app, 'listPartsNotes', async (work, { query }) =>
    loadNotes(work, (await findJob(work, query.jobId)).id),
  );

  implement(app, 'addPartsNote', async (work, { body }) => {
    const job = await lockJob(work, body.jobId);
    await markAnswered(work, job.id);
    return addNote(work, job.id, body.text, { id: body.id });
  });

  implement(app, 'markPartsNotesRead', async (work, { body }) => {
    await markRead(work, (await lockJob(work, body.jobId)).id, body.ids);
    return { ok: true };
  });

  implement(app, 'markPartsNotesDone', async (work, { body }) => {
    await markDone(work, (await lockJob(work, body.jobId)).id, body.ids);
    return { ok: true };
  });

  implement(app, 'getPartsInbox', loadInbox);
}
