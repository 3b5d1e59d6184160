import { hash } from 'node:crypto';
import type { Work } from '../../../platform/work';
import { plain } from '../cells/cell';

/** Whom the planner names for a job or a line, and who that was taken to be. */
export interface Assignment {
  /** From `nameKey`, or null for nobody. Release 0.2.1 kept none. */
  key?: string | null;
  techId: string | null;
  /** The name fits no active technician. */
  unmatched?: true;
}

export const NOBODY: Assignment = { key: null, techId: null };
const NOBODY_WORDS = new Set(['', 'none', 'tba', 'tbc', 'unallocated', 'unassigned']);

/** "Whitlock, Dan" is "Dan Whitlock", "D.W." is "DW", and "0104" and "104.0" are "104". */
function spellingOf(name: string): string {
  const typed = plain(name);
  if (typed.includes('@')) return typed;
  const bare = typed
    .replace(/^0*(\d+)([.,]0+)?$/, '$1')
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '');
  const words = bare.match(/[\p{L}\p{N}]+/gu) ?? [];
  const isCode = /\d/.test(bare) || words.every((word) => word.length === 1);
  return isCode ? words.join('') : words.sort().join(' ');
}

/** Stands for a name wherever it is remembered, so that the name itself is in one place and can be erased. */
export function nameKey({ dealership }: Pick<Work, 'dealership'>, name: string): string | null {
  const spelling = spellingOf(name);
  return NOBODY_WORDS.has(spelling) ? null : hash('sha256', dealership.id + spelling).slice(0, 32);
}

export type TechnicianFinder = (key: string | null) => Assignment;

/** A planner code counts first, then an e-mail address or id, a name that only one has, and a controller's match. */
export async function technicianFinder(work: Work): Promise<TechnicianFinder> {
  const { db, dealership } = work;
  const technicians = await db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'plannerCode'])
    .where((user) => user.and({ dealershipId: dealership.id, role: 'technician', active: 1 }))
    .execute();
  const matches = await db
    .selectFrom('plannerNames')
    .select(['key', 'techId'])
    .where('dealershipId', '=', dealership.id)
    .where('techId', 'is not', null)
    .execute();

  const ids = new Map<string | null, string | null>();
  for (const { key, techId } of matches)
    if (technicians.some(({ id }) => id === techId)) ids.set(key, techId);
  const names = technicians.map(({ displayName }) => nameKey(work, displayName));
  for (const [at, { id }] of technicians.entries()) {
    const name = names[at] ?? null;
    if (names.indexOf(name) === names.lastIndexOf(name)) ids.set(name, id);
  }
  for (const column of ['id', 'email', 'plannerCode'] as const)
    for (const technician of technicians) ids.set(nameKey(work, technician[column] ?? ''), technician.id);

  return (key) => {
    if (key === null) return NOBODY;
    const techId = ids.get(key) ?? null;
    return techId ? { key, techId } : { key, techId, unmatched: true };
  };
}

/** Who has a job or line after the planner has spoken, and what to remember of that. */
export function followAssignment(stated: Assignment, last: Assignment, current: string | null) {
  const sameName = last.key === undefined ? last.techId === null : stated.key === last.key;
  const movedInApp = current !== last.techId;
  // Renaming someone in Admin must not take their work away.
  if (stated.unmatched && sameName && !movedInApp)
    return { techId: current, memory: { ...stated, techId: current } };
  const stands = stated.techId === last.techId || (movedInApp && (sameName || stated.unmatched));
  return { techId: stands ? current : stated.techId, memory: stated };
}
