import { Refusal } from '@workshop/core/api/answer';
import { MINUTE } from '@workshop/core/time/calendar';
import { sql } from 'kysely';
import type { Services } from './services';
import { hashToken } from './tokens';

export interface Allowance {
  /** Stored only as a hash, so it may hold an address or a link. */
  key: string;
  most: number;
  minutes: number;
}

/** Counts one attempt and refuses it if there were too many. Kept in the database, so it holds across servers. */
export async function spendAttempt({ db, now }: Services, { key, most, minutes }: Allowance) {
  const time = now();
  const fresh = { count: 1, resetAt: time + minutes * MINUTE };
  const lapsed = sql`attempts."resetAt" <= ${time}`;
  const { count, resetAt } = await db
    .insertInto('attempts')
    .values({ key: hashToken(key), ...fresh })
    .onConflict((existing) =>
      existing.column('key').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else attempts.count + 1 end`,
        resetAt: sql`case when ${lapsed} then excluded."resetAt" else attempts."resetAt" end`,
      }),
    )
    .returning(['count', 'resetAt'])
    .executeTakeFirstOrThrow();
  if (count <= most) return;
  const wait = Math.ceil((resetAt - time) / MINUTE);
  throw new Refusal(429, 'too_many_attempts', `Too many attempts. Try again in ${wait} min.`);
}

/** Gives back an attempt that succeeded, so that only failures count. */
export async function refundAttempt({ db }: Services, { key }: Allowance) {
  await db
    .updateTable('attempts')
    .set({ count: sql`count - 1` })
    .where('key', '=', hashToken(key))
    .execute();
}
