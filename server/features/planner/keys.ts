import { randomUUID } from 'node:crypto';
import type { Dealership } from '@workshop/core/api/accounts';
import { Refusal } from '@workshop/core/api/answer';
import type { PlannerKey } from '@workshop/core/api/planner';
import { MINUTE, toIso, toIsoOrNull } from '@workshop/core/time/calendar';
import type { FastifyRequest } from 'fastify';
import { loadDealership } from '../../platform/accounts';
import { bearerToken } from '../../platform/http/caller';
import { notFound } from '../../platform/refusals';
import { isHeld } from '../../platform/restores';
import type { Tables } from '../../platform/tables';
import { hashToken, newToken } from '../../platform/tokens';
import type { Work } from '../../platform/work';

const present = (row: Tables['plannerKeys']): PlannerKey => ({
  ...row,
  createdAt: toIso(row.createdAt),
  lastUsedAt: toIsoOrNull(row.lastUsedAt),
});

export async function listKeys({ db, dealership }: Work): Promise<PlannerKey[]> {
  const keys = db.selectFrom('plannerKeys').selectAll().where('dealershipId', '=', dealership.id);
  return (await keys.orderBy('createdAt').orderBy('name').execute()).map(present);
}

export async function addKey({ db, dealership, now }: Work, name: string) {
  const key = `planner_${newToken()}`;
  const row = {
    id: randomUUID(),
    dealershipId: dealership.id,
    name,
    hash: hashToken(key),
    ending: key.slice(-4),
    createdAt: now,
    lastUsedAt: null,
    readTo: null,
  };
  await db.insertInto('plannerKeys').values(row).execute();
  return { ...present(row), key };
}

export async function revokeKey({ db, dealership }: Work, id: string) {
  const { numDeletedRows } = await db
    .deleteFrom('plannerKeys')
    .where('id', '=', id)
    .where('dealershipId', '=', dealership.id)
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) throw notFound('That key');
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `requireKey`. */
    plannerOf: Dealership;
    plannerKeyId: string;
  }
}

/** An `onRequest` hook, so that a stranger is refused before their body is read. */
export async function requireKey(http: FastifyRequest) {
  const { db, now } = http.server.services;
  const hash = hashToken(bearerToken(http));
  const key = await db.selectFrom('plannerKeys').selectAll().where('hash', '=', hash).executeTakeFirst();
  if (!key)
    throw new Refusal(
      401,
      'bad_key',
      'That key is unknown or revoked. A controller makes keys in Admin, under Planner.',
    );
  if (await isHeld(db, key.id))
    throw new Refusal(
      401,
      'key_held',
      'A backup was restored. This key is on hold until a controller has looked it over.',
    );
  if (now() - (key.lastUsedAt ?? 0) >= MINUTE) {
    await db.updateTable('plannerKeys').set({ lastUsedAt: now() }).where('id', '=', key.id).execute();
  }
  http.plannerKeyId = key.id;
  http.plannerOf = await loadDealership(db, key.dealershipId);
}
