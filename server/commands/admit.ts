import { Command } from 'commander';
import { releaseHold } from '../platform/restores';
import { withSite } from './site';

export const heldControllersInWords = () =>
  withSite(async ({ db }) => {
    const controllers = await db
      .selectFrom('restoreHolds')
      .innerJoin('users', 'users.id', 'restoreHolds.id')
      .innerJoin('dealerships', 'dealerships.id', 'users.dealershipId')
      .select(['email', 'displayName', 'name'])
      .where('role', '=', 'controller')
      .orderBy('name')
      .execute();
    const lines = controllers.map(({ email, displayName, name }) => `  ${email}  (${displayName}, ${name})`);
    return lines.length > 0
      ? `These controllers are on hold:\n${lines.join('\n')}`
      : 'No controller is on hold.';
  });

export const admitCommand = new Command('admit')
  .description('after a restore, let a controller sign in, who then looks over the rest in the app')
  .argument('<emails...>', 'the accounts’ e-mail addresses')
  .action(async (typed: string[]) => {
    const emails = typed.map((email) => email.trim().toLowerCase());
    const admitted = await withSite(async ({ db }) => {
      const active = db.selectFrom('users').select(['id', 'email']).where('active', '=', 1);
      const accounts = await active.where('email', 'in', emails).execute();
      for (const { id } of accounts) await releaseHold(db, id);
      return accounts.map(({ email }) => email);
    });
    for (const email of admitted) console.log(`${email} can sign in, with their password as at the backup.`);
    const unknown = emails.filter((email) => !admitted.includes(email));
    if (unknown.length > 0)
      throw new Error(
        `No active account has the address ${unknown.join(' or ')}. ${await heldControllersInWords()}`,
      );
  });
