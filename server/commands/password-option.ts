import { text } from 'node:stream/consumers';
import { newPassword } from '@workshop/core/api/staff';
import { Option } from 'commander';
import { readablePassword } from '../platform/tokens';

// There is no --password: other users of the machine can read a command line.
export const passwordOption = () =>
  new Option('--password-stdin', 'read the password from standard input instead of making one up');

/** The password, and the words that tell the operator of it. */
export async function choosePassword({ passwordStdin }: { passwordStdin?: boolean }) {
  if (!passwordStdin) {
    const password = readablePassword();
    return { password, told: `the password ${password}, then change it in Settings` };
  }
  const typed = newPassword.safeParse((await text(process.stdin)).replace(/\r?\n$/, ''));
  if (!typed.success) throw new Error(`Password: ${typed.error.issues[0]?.message}.`);
  return { password: typed.data, told: 'the password that you gave' };
}
