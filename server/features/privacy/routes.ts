import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { conflict } from '../../platform/refusals';
import { lockMember } from '../staff/members';
import { deleteAccount } from './delete-account';
import { eraseCustomer } from './erase-customer';
import { findCustomers } from './find-customers';

export function privacyRoutes(app: FastifyInstance) {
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

  implement(app, 'findCustomers', (work, { body }) => findCustomers(work, body.search));

  implement(app, 'eraseCustomer', async (work, { body }) => {
    await eraseCustomer(work, body.jobIds);
    return { ok: true };
  });
}
