import { toIso } from '@workshop/core/time/calendar';
import { describePart } from '@workshop/core/parts/quantity';
import type { FastifyInstance } from 'fastify';
import { implement, type UserWork } from '../../platform/http/implement';
import { conflict, notFound } from '../../platform/refusals';
import { findJob, lockJob } from '../jobs/access';
import { loadInbox } from './inbox';
import { addNote, loadNotes } from './notes';
import { addPart, announceReadiness, issuePart, loadPart, loadParts, lockPart } from './parts';

async function lockUnissuedPart(work: UserWork, id: string) {
  const part = await lockPart(work, id);
  if (part.status === 'issued')
    throw conflict('part_issued', 'This part has been issued, which cannot be undone here.');
  return part;
}

export function partsRoutes(app: FastifyInstance) {
  implement(app, 'listParts', async (work, { params }) =>
    loadParts(work, (await findJob(work, params.id)).id),
  );

  implement(app, 'addPart', async (work, { params, body }) =>
    addPart(work, (await lockJob(work, params.id)).id, body),
  );

  implement(app, 'issuePart', async (work, { params, body }) => {
    const part = await lockPart(work, params.id);
    await issuePart(work, part, body);
    return loadPart(work, part);
  });

  implement(app, 'markPart', async (work, { params, body: { status } }) => {
    const part = await lockUnissuedPart(work, params.id);
    if (part.status !== status) {
      await work.db.updateTable('parts').set({ status }).where('id', '=', part.id).execute();
      await announceReadiness(work, part.jobId, status, describePart(part));
    }
    return loadPart(work, part);
  });

  implement(app, 'removePart', async (work, { params }) => {
    await work.db
      .deleteFrom('parts')
      .where('id', '=', (await lockUnissuedPart(work, params.id)).id)
      .execute();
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

  implement(app, 'addPartsNote', async (work, { body }) =>
    addNote(work, (await lockJob(work, body.jobId)).id, body.text, body.id),
  );

  implement(app, 'markPartsNotesRead', async (work, { body }) => {
    const job = await lockJob(work, body.jobId);
    await work.db
      .updateTable('partsNotes')
      .set(work.user.role === 'parts' ? { readByParts: 1 } : { readByTechnician: 1 })
      .where('jobId', '=', job.id)
      .where('id', 'in', body.ids)
      .execute();
    return { ok: true };
  });

  implement(app, 'getPartsInbox', loadInbox);
}
