import { hash, verify } from '@node-rs/argon2';
import { newToken } from '../../platform/tokens';

export const hashPassword = (password: string) => hash(password);

let decoy: Promise<string> | undefined;

/** Takes as long for an unknown account as for a known one, so timing does not say who works here. */
export async function passwordMatches(passwordHash: string | null | undefined, password: string) {
  return verify(passwordHash ?? (await (decoy ??= hash(newToken()))), password);
}
