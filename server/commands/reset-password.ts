import { Command } from 'commander';
import { hashPassword } from '../features/auth/passwords';
import { changeMember, lockMember, setPassword } from '../features/staff/members';
import { loadDealership } from '../platform/accounts';
import { transact } from '../platform/work';
import { choosePassword, passwordOption } from './password-option';
import { withSite } from './site';

export const resetPasswordCommand = new Command('reset-password')
  .description('give a locked-out account a new password, reactivate it, and sign it out everywhere')
  .argument('<email>', 'the account’s e-mail address')
  .addOption(passwordOption())
  .action(async (typed: string, options: { passwordStdin?: boolean }) => {
    const email = typed.trim().toLowerCase();
    const { password, told } = await choosePassword(options);
    const passwordHash = await hashPassword(password);
    await withSite(async (services) => {
      const accounts = services.db.selectFrom('users').select(['id', 'dealershipId', 'email']);
      const account = await accounts.where('email', '=', email).executeTakeFirst();
      if (!account) {
        const controllers = await accounts.where('role', '=', 'controller').where('active', '=', 1).execute();
        const hint = controllers.length
          ? `The controllers are: ${controllers.map((each) => each.email).join(', ')}`
          : 'No dealership is set up here. Check DATA_DIR and DATABASE_URL.';
        throw new Error(`No account has the address ${email}. ${hint}`);
      }
      const dealership = await loadDealership(services.db, account.dealershipId);
      await transact(services, { dealership }, async (work) => {
        await changeMember(work, await lockMember(work, account.id), { active: true });
        await setPassword(work, account.id, passwordHash);
      });
    });
    console.log(`Sign in as ${email} with ${told}.`);
  });
