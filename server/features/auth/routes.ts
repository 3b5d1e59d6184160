import { Refusal } from '@workshop/core/api/answer';
import type { FastifyInstance } from 'fastify';
import { refundAttempt, spendAttempt, type Allowance } from '../../platform/attempts';
import { implement, implementBare } from '../../platform/http/implement';
import { isHeld } from '../../platform/restores';
import { passwordMatches } from './passwords';
import { renewSession, startSession } from './sessions';

/** A whole workshop shares one address, so the tight limit is per account, and only failures count. */
const signInAllowances = (account: string, address: string): Allowance[] => [
  { key: `sign-in ${account} from ${address}`, most: 10, minutes: 15 },
  { key: `sign-in ${account}`, most: 50, minutes: 15 },
  { key: `sign-in from ${address}`, most: 300, minutes: 15 },
];

export function authRoutes(app: FastifyInstance) {
  const { services } = app;

  implementBare(app, 'signIn', async ({ body: { email, password }, http }) => {
    const user = await services.db
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirst();
    // A new password starts a new count, so a reset lets a locked-out user straight back in.
    const allowances = signInAllowances(`${email} ${user?.passwordHash}`, http.ip);
    for (const allowance of allowances) await spendAttempt(services, allowance);
    if (!(await passwordMatches(user?.passwordHash, password)) || !user) {
      throw new Refusal(401, 'wrong_credentials', 'Wrong e-mail or password.');
    }
    for (const allowance of allowances) await refundAttempt(services, allowance);
    if (!user.active)
      throw new Refusal(401, 'deactivated', 'This account is switched off. Ask your workshop controller.');
    if (await isHeld(services.db, user.id)) {
      const helper = user.role === 'controller' ? 'whoever runs the server' : 'your workshop controller';
      throw new Refusal(
        401,
        'account_held',
        `The server was restored from a backup. Ask ${helper} to let you back in.`,
      );
    }
    return startSession(services, user.id);
  });

  implementBare(app, 'refreshToken', ({ body }) => renewSession(services, body.refreshToken));

  implement(app, 'signOut', async ({ db }, { http }) => {
    await db.deleteFrom('sessions').where('id', '=', http.caller.sessionId).execute();
    return { ok: true };
  });

  implement(app, 'getProfile', async ({ user, dealership }) => ({ user, dealership }));
}
