import { randomUUID } from 'node:crypto';
import type { Grant } from '@workshop/core/api/accounts';
import { DAY, HOUR } from '@workshop/core/time/calendar';
import type { Database } from '../../platform/database/open';
import { loadDealership, toUser } from '../../platform/accounts';
import { signedOut } from '../../platform/http/caller';
import { selectRestores, toRestore } from '../../platform/restores';
import type { Services } from '../../platform/services';
import { hashToken, newToken } from '../../platform/tokens';

const ACCESS_LIFE = HOUR;
const IDLE_SESSION_LIFE = 30 * DAY;

export async function startSession(services: Services, userId: string): Promise<Grant> {
  const refreshToken = newToken();
  await services.db
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      userId,
      refreshHash: hashToken(refreshToken),
      expiresAt: services.now() + IDLE_SESSION_LIFE,
    })
    .execute();
  return renewSession(services, refreshToken);
}

/** The refresh token stays the same, so a phone that lost the answer can simply ask again. */
export function renewSession(services: Services, refreshToken: string): Promise<Grant> {
  const now = services.now();
  return services.db.transaction().execute(async (db) => {
    const session = await db
      .updateTable('sessions')
      .set({ expiresAt: now + IDLE_SESSION_LIFE })
      .where('refreshHash', '=', hashToken(refreshToken))
      .where('expiresAt', '>', now)
      .returning(['id', 'userId'])
      .executeTakeFirst();
    if (!session) throw signedOut();
    const user = await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', session.userId)
      .executeTakeFirstOrThrow();
    if (!user.active) throw signedOut();
    const accessToken = newToken();
    await db
      .deleteFrom('accessTokens')
      .where('sessionId', '=', session.id)
      .where('expiresAt', '<=', now)
      .execute();
    await db
      .insertInto('accessTokens')
      .values({ hash: hashToken(accessToken), sessionId: session.id, expiresAt: now + ACCESS_LIFE })
      .execute();
    return {
      accessToken,
      refreshToken,
      user: toUser(user),
      dealership: await loadDealership(db, user.dealershipId),
      restores: (await selectRestores(db, user.dealershipId).execute()).map(toRestore),
    };
  });
}

export async function endSessions(db: Database, userId: string) {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}
