import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { conflict } from '../../platform/refusals';
import { noteErasure } from '../backup/erasure-notes';
import { lockMember } from '../staff/members';
import { deleteAccount } from './delete-account';
import { findCustomers } from './find-customers';
import { finishErasure } from './finish';
import { eraseCustomer } from './start-erasure';

export function privacyRoutes(app: FastifyInstance) {
  app.runTasks(finishErasure);
  app.runTasks(noteErasure);

  implement(app, 'deleteAccount', async (work) => {
    await deleteAccount(work, await lockMember(work, work.user.id));
    return { ok: true };
  });

  implement(app, 'deleteStaff', async (work, { params }) => {
    const member = await lockMember(work, params.id);
    if (member.active) throw conflict('still_active', `Deactivate ${member.displayName} first.`);
    await deleteAccount(work, member);
    return { ok: true };
  });

  implement(app, 'findCustomers', (work, { body }) => findCustomers(work, body.search, body.withErased));

  implement(app, 'eraseCustomer', async (work, { body }) => {
    await eraseCustomer(work, body.jobIds, body.otherNames);
    return { ok: true };
  });
}
