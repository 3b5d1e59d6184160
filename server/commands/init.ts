import { createInterface } from 'node:readline/promises';
import { dealershipFields, typedVatPercent } from '@workshop/core/api/dealership';
import { staffFields } from '@workshop/core/api/staff';
import { Command } from 'commander';
import { z } from 'zod';
import { hashPassword } from '../features/auth/passwords';
import { createDealership, createUser } from '../features/dealerships/create';
import { checkRegion } from '../features/dealerships/regions';
import { choosePassword, passwordOption } from './password-option';
import { withSite } from './site';

const options = z.object({
  name: dealershipFields.shape.name,
  controller: staffFields.shape.displayName,
  email: staffFields.shape.email,
  phone: dealershipFields.shape.phone.default(''),
  timeZone: dealershipFields.shape.timeZone,
  currency: dealershipFields.shape.currency,
  vat: typedVatPercent,
});

const QUESTIONS = {
  name: 'The dealership’s name',
  controller: 'The first controller’s name',
  email: 'Their e-mail address',
};

type Given = Partial<Record<keyof typeof options.shape, string>> & { passwordStdin?: boolean };

async function askForMissing(given: Given): Promise<Given> {
  if (!process.stdin.isTTY) return given;
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  const answers: Record<string, string> = {};
  for (const [option, question] of Object.entries(QUESTIONS)) {
    if (!(option in given)) answers[option] = await terminal.question(`${question}: `);
  }
  terminal.close();
  return { ...given, ...answers };
}

function readOptions(given: Given) {
  const parsed = options.safeParse({ name: '', controller: '', email: '', ...given });
  if (parsed.success) return parsed.data;
  const flag = (key: unknown) => `--${String(key).replace(/[A-Z]/, '-$&').toLowerCase()}`;
  throw new Error(parsed.error.issues.map(({ path, message }) => `${flag(path[0])}: ${message}`).join('\n'));
}

export const initCommand = new Command('init')
  .description('set up a dealership and its first controller; run it again to add another dealership')
  .option('--name <name>', 'the dealership’s name, as customers know it')
  .option('--controller <name>', 'the first controller’s name')
  .option('--email <address>', 'the first controller’s e-mail address')
  .option('--phone <number>', 'the number that customers should call')
  .option('--time-zone <zone>', 'decides when the workshop’s day starts', 'Europe/London')
  .option('--currency <code>', 'the currency of prices', 'GBP')
  .option('--vat <percent>', 'the rate of VAT', '20')
  .addOption(passwordOption())
  .action(async (given: Given) => {
    const { controller, email, vat, ...fields } = checkRegion(readOptions(await askForMissing(given)));
    const { password, told } = await choosePassword(given);
    const passwordHash = await hashPassword(password);
    await withSite(async (services) => {
      const existing = await services.db.selectFrom('dealerships').select('name').execute();
      if (existing.some(({ name }) => name.toLowerCase() === fields.name.toLowerCase())) {
        throw new Error(
          `${fields.name} is already set up. If its controller is locked out, use reset-password.`,
        );
      }
      await createDealership(services, { ...fields, vatPercent: vat }, (work) =>
        createUser(work, { role: 'controller', displayName: controller, email, passwordHash }),
      );
      const { databaseUrl, dataDir } = services.settings;
      console.log(`${fields.name} is set up in ${databaseUrl ? 'PostgreSQL' : dataDir}.`);
      console.log('Start it with: workshop-technician serve');
      console.log(`Sign in as ${email} with ${told}.`);
    });
  });
