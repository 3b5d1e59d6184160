import type { Work } from '../../../platform/work';
import { plain } from '../cells/cell';
import { Problem } from '../kind';

/** "Whitlock, Dan" is "Dan Whitlock". */
const nameKey = (name: string) =>
  (
    plain(name)
      .normalize('NFD')
      .replace(/[\p{M}'’]/gu, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  )
    .sort()
    .join(' ');

const NOBODY = new Set(['', 'none', 'tba', 'tbc', 'unallocated', 'unassigned']);

/** Returns a function from an e-mail address, name or id to that technician's id, or null for nobody. */
export async function technicianFinder({ db, dealership }: Work) {
  const technicians = await db
    .selectFrom('users')
    .select(['id', 'email', 'displayName'])
    .where('dealershipId', '=', dealership.id)
    .where('role', '=', 'technician')
    .where('active', '=', 1)
    .execute();
  const known = technicians.map(({ id, email, displayName }) => ({ id, email, name: nameKey(displayName) }));

  // The messages are kept, so they do not quote the name: its owner may have had their account deleted.
  return (given: string): string | null | Problem => {
    const [address, name] = [plain(given), nameKey(given)];
    const [first, second] = known.filter(
      (each) => each.email === address || each.id === given || each.name === name,
    );
    if (second)
      return new Problem('technician', 'More than one technician has this name. Use the e-mail address.');
    if (first) return first.id;
    if (NOBODY.has(name)) return null;
    return new Problem(
      'technician',
      'No active technician has this e-mail address or name. Check it, or add them under Staff.',
    );
  };
}
