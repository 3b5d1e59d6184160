import type { FastifyInstance } from 'fastify';
import { refundAttempt, spendAttempt } from '../../platform/attempts';
import { implement, implementBare, transactAs } from '../../platform/http/implement';
import { forbidden, invalidField } from '../../platform/refusals';
import { hashPassword, passwordMatches } from '../auth/passwords';
import { addMember, changeMember, lockMember, selectStaff, setPassword, toMember } from './members';

export function staffRoutes(app: FastifyInstance) {
  const { services } = app;

  implement(app, 'listStaff', async (work) => {
    const staff = (await selectStaff(work).execute()).map(toMember);
    return staff.sort((a, b) => a.displayName.localeCompare(b.displayName, 'en-GB'));
  });

  implementBare(app, 'addStaff', async ({ body: { password, ...fields }, http }) => {
    const passwordHash = await hashPassword(password);
    return transactAs(http, (work) => addMember(work, fields, passwordHash));
  });

  implement(app, 'changeStaff', async (work, { params, body }) =>
    changeMember(work, await lockMember(work, params.id), body),
  );

  implementBare(app, 'resetStaffPassword', async ({ params, body, http }) => {
    // A phone left unlocked must not be enough to take over its owner's account.
    if (params.id === http.caller.user.id) throw forbidden('Change your own password in Settings.');
    const passwordHash = await hashPassword(body.password);
    await transactAs(http, async (work) =>
      setPassword(work, (await lockMember(work, params.id)).id, passwordHash),
    );
    return { ok: true };
  });

  implementBare(app, 'changePassword', async ({ body, http }) => {
    const { user, sessionId } = http.caller;
    const allowance = { key: `change password ${user.id}`, most: 10, minutes: 15 };
    await spendAttempt(services, allowance);
    const current = await services.db
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', user.id)
      .executeTakeFirstOrThrow();
    if (!(await passwordMatches(current.passwordHash, body.currentPassword))) {
      throw invalidField('currentPassword', 'That is not your current password');
    }
    await refundAttempt(services, allowance);
    const passwordHash = await hashPassword(body.password);
    await transactAs(http, async (work) =>
      setPassword(work, (await lockMember(work, user.id)).id, passwordHash, sessionId),
    );
    return { ok: true };
  });
}
