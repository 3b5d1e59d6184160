import type { Profile, User } from '@workshop/core/api/accounts';
import { Refusal } from '@workshop/core/api/answer';
import type { Role } from '@workshop/core/api/route';
import type { FastifyRequest } from 'fastify';
import { toDealership, toUser } from '../accounts';
import { compiledOnce } from '../database/compiled-once';
import { forbidden } from '../refusals';
import type { Services } from '../services';
import { hashToken } from '../tokens';

export interface Caller extends Profile {
  sessionId: string;
}

const selectCaller = compiledOnce((db, { hash, now }: { hash: string; now: number }) =>
  db
    .selectFrom('accessTokens')
    .innerJoin('sessions', 'sessions.id', 'accessTokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('dealerships', 'dealerships.id', 'users.dealershipId')
    .selectAll('dealerships')
    .select(['sessionId', 'userId', 'role', 'displayName', 'email'])
    .where('hash', '=', hash)
    .where('accessTokens.expiresAt', '>', now)
    .where('active', '=', 1),
);

export async function findCaller({ db, now }: Services, accessToken: string): Promise<Caller | undefined> {
  const [row] = await selectCaller(db, { hash: hashToken(accessToken), now: now() });
  if (!row) return undefined;
  const { sessionId, userId, role, displayName, email, ...dealership } = row;
  return {
    sessionId,
    user: toUser({ id: userId, dealershipId: dealership.id, role, displayName, email, active: 1 }),
    dealership: toDealership(dealership),
  };
}

export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in to carry on.');

export const bearerToken = (request: FastifyRequest) =>
  request.headers.authorization?.replace(/^Bearer /i, '') ?? '';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `requireRole`. */
    caller: Caller;
  }
}

export function checkRole({ role }: User, allowed: readonly Role[]) {
  if (!allowed.includes(role)) throw forbidden('Your role cannot do that.');
}

/** An `onRequest` hook, so that a stranger is refused before their body is read. */
export const requireRole = (allowed: readonly Role[]) => async (request: FastifyRequest) => {
  const caller = await findCaller(request.server.services, bearerToken(request));
  if (!caller) throw signedOut();
  checkRole(caller.user, allowed);
  request.caller = caller;
};
