import { type Mail, sendMail } from './mail';
import type { Services } from './services';
import { Blocked, type Task } from './tasks';

/** A `held` message waits for the operator to mend the mail settings, and is reported so at every try. */
export type MailOutcome = 'sent' | 'held' | 'failed';

export interface Letter {
  mail: Mail;
  record(outcome: MailOutcome, detail: string): Promise<void>;
}

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

const SIGN_IN_REQUIRED = 530;

/** What would stop every message, whoever it is for. */
function settingsFault({ code, command, responseCode = 0 }: SmtpError) {
  if (code === 'EAUTH' || responseCode === SIGN_IN_REQUIRED)
    return 'The mail server refused the sign-in. Check the user and password in SMTP_URL.';
  if (code === 'ETLS') return 'The mail server would not start TLS. Check the host and port in SMTP_URL.';
  if (command === 'MAIL FROM' && responseCode >= 500)
    return 'The mail server refused the sender. Check MAIL_FROM.';
  return undefined;
}

/** A task that sends one e-mail. `write` runs at each try, and gives nothing once the message is no longer wanted. */
export const mailTask = <Errand>(
  kind: string,
  write: (services: Services, errand: Errand) => Promise<Letter | undefined>,
): Task<Errand> => ({
  kind,
  // With the doubling delay this is about ten minutes, after which staff should ring instead.
  maxTries: 8,
  atOnce: 10,
  async run(services, errand, stopping, id) {
    const letter = await write(services, errand);
    if (!letter) return;
    try {
      await sendMail(services.settings, letter.mail, { id, stopping });
    } catch (caught) {
      const error = caught as SmtpError;
      const fault = settingsFault(error);
      if (fault) {
        await letter.record('held', fault);
        throw new Blocked(fault);
      }
      if ((error.responseCode ?? 0) >= 500) return letter.record('failed', 'The mail server refused it.');
      // The mail server's own words may quote the address, which logs must not hold.
      throw new Error(`The mail server did not take the message (${error.code}).`);
    }
    await letter.record('sent', '');
  },
  async giveUp(services, errand) {
    await (await write(services, errand))?.record('failed', 'The mail server could not be reached.');
  },
});
