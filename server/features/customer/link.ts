import type { Dealership } from '@workshop/core/api/accounts';
import { Refusal } from '@workshop/core/api/answer';
import type { FastifyRequest } from 'fastify';
import { spendAttempt } from '../../platform/attempts';
import { loadDealership } from '../../platform/accounts';
import { isHeld } from '../../platform/restores';
import type { Services } from '../../platform/services';
import type { JobRow } from '../../platform/tables/jobs';
import { transact, type Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { type Link, readLink } from '../reports/read-link';

const WRONG_LINKS = { most: 30, minutes: 15 };
const CHANGES = { most: 300, minutes: 15 };

/** A link that does not work, and what to tell its holder. */
export class DeadLink extends Refusal {
  constructor(
    status: number,
    code: string,
    readonly title: string,
    readonly advice: string,
    readonly dealership?: Dealership,
  ) {
    super(status, code, `${title}. ${advice}${dealership?.phone ? ` Ring ${dealership.phone}.` : ''}`);
  }
}

const expired = () =>
  new DeadLink(
    404,
    'link_expired',
    'This link has expired',
    'Links work for 7 days. Check that you have the whole link, or ask the workshop for a new one.',
  );

const withdrawn = (dealership: Dealership) =>
  new DeadLink(
    410,
    'link_withdrawn',
    'This link has been withdrawn',
    'Look for a newer link from us, or ask the workshop for one.',
    dealership,
  );

const held = (dealership: Dealership) =>
  new DeadLink(
    423,
    'link_held',
    'This link is paused',
    'The workshop is checking its records. Try again later.',
    dealership,
  );

/** Only wrong links count against an address, since a waiting room of customers shares one. */
export async function linkOf({ server: { services }, params, ip }: FastifyRequest): Promise<Link> {
  const { token } = params as { token: string };
  const { db, now } = services;
  const wellFormed = /^[\w-]{32}$/.test(token);
  const link = wellFormed && (await readLink(db, token, now()));
  if (link && (await isHeld(db, link.row.jobId))) throw held(link.dealership);
  if (link) return link;
  const old =
    wellFormed &&
    (await db
      .selectFrom('withdrawnLinks')
      .select('dealershipId')
      .where('token', '=', token)
      .where('expiresAt', '>', now())
      .executeTakeFirst());
  if (old) throw withdrawn(await loadDealership(db, old.dealershipId));
  await spendAttempt(services, { key: `link from ${ip}`, ...WRONG_LINKS });
  throw expired();
}

/** Runs a customer's change under the job's lock, on the link as it stands once the lock is held. */
export async function changeThrough(
  services: Services,
  { token, dealership, row }: Link,
  change: (work: Work, link: Link, job: JobRow) => Promise<void>,
): Promise<Link> {
  await spendAttempt(services, { key: `changes on ${token}`, ...CHANGES });
  return transact(services, { dealership }, async (work) => {
    const job = await lockJob(work, row.jobId);
    const current = async () => {
      const link = await readLink(work.db, token, work.now);
      if (!link) throw row.expiresAt <= work.now ? expired() : withdrawn(dealership);
      return link;
    };
    await change(work, await current(), job);
    return current();
  });
}
