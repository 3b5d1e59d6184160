import type { Work } from '../../../platform/work';
import { lockJob } from '../../jobs/access';
import { changeJob } from '../../planning/write';
import { recall, remember } from '../memory';
import type { JobMemory } from './memory';
import type { JobRowValues } from './rows';

/** One technician's jobs for one day. */
interface DayList {
  plannedDate: string;
  allocatedTechId: string | null;
}

const listKey = ({ plannedDate, allocatedTechId }: DayList) => `${plannedDate} ${allocatedTechId ?? ''}`;

/** Puts the members of `order` in that order, in the places that they hold in `list`. The rest stay where they are. */
function rearrange(list: string[], order: string[]): string[] {
  const [listed, ordered] = [new Set(list), new Set(order)];
  const queue = order.filter((member) => listed.has(member)).values();
  return list.map((member) => (ordered.has(member) ? (queue.next().value ?? member) : member));
}

/**
 * Applies the order of an import's rows to a day's list, and returns the job numbers that moved. An order that the
 * planner has sent before is not applied again, so it does not undo the board. Jobs new to the list join its end.
 */
async function followRows(work: Work, list: DayList, sent: string[], rowOrder: string[]): Promise<string[]> {
  const key = listKey(list);
  const known = (await recall<string[]>(work, 'order', [key])).get(key) ?? [];
  const seen = new Set(known);
  const arrivals = sent.filter((ref) => !seen.has(ref));
  const extended = [...known, ...arrivals];
  const planners = rearrange(extended, rowOrder);
  const reordered = planners.some((ref, at) => ref !== extended[at]);
  if (!reordered && arrivals.length === 0) return [];
  await remember(work, 'order', [{ key, values: planners }]);

  const jobs = await work.db
    .selectFrom('jobs')
    .select(['id', 'plannerRef', 'position'])
    .where('dealershipId', '=', work.dealership.id)
    .where('plannedDate', '=', list.plannedDate)
    .where('allocatedTechId', list.allocatedTechId ? '=' : 'is', list.allocatedTechId)
    .orderBy('position')
    .orderBy('plannerRef')
    .execute();
  const byRef = new Map(jobs.map((job) => [job.plannerRef, job]));
  const settled = [...byRef.keys()].filter((ref) => !arrivals.includes(ref));
  const joined = [...settled, ...arrivals.filter((ref) => byRef.has(ref))];

  const moved = [];
  let position = -Infinity;
  for (const [at, ref] of (reordered ? rearrange(joined, rowOrder) : joined).entries()) {
    position = Math.max(position + 1, jobs[at]?.position ?? 0);
    const job = byRef.get(ref);
    if (!job || job.position === position) continue;
    await changeJob(work, await lockJob(work, job.id), { position });
    moved.push(ref);
  }
  return moved;
}

interface SentJob {
  plannerRef: string;
  /** Its row says which day it is on, as a whole list's rows do. */
  isPlaced: boolean;
  /** Its row has nothing but the number, and so was sent only to give the order. */
  isBare: boolean;
  isCancelled: boolean;
}

const isBare = ({ job, isListed, repeatsApprovedWork, row, ...line }: JobRowValues) =>
  [...Object.values(job), ...Object.values(line)].every((value) => value === undefined);

/** Gathers one import's jobs by list. Rows that only change or cancel a job say nothing about the order. */
export class PlannerOrder {
  private readonly sent = new Map<string, SentJob[]>();
  private readonly waiting = new Map<string, DayList>();

  constructor(private readonly partialRows: boolean) {}

  add(plannerRef: string, { plannedDate, technician, cancelled }: JobMemory, rows: JobRowValues[]) {
    if (!plannedDate) return;
    const list = { plannedDate, allocatedTechId: technician.techId };
    const key = listKey(list);
    const jobs = this.sent.get(key) ?? [];
    const isPlaced = !this.partialRows || rows.some(({ job }) => job.plannedDate);
    jobs.push({ plannerRef, isPlaced, isBare: rows.every(isBare), isCancelled: cancelled === true });
    this.sent.set(key, jobs);
    this.waiting.set(key, list);
  }

  /** Orders the lists that have been added to, and returns the job numbers that moved. */
  async follow(work: Work): Promise<string[]> {
    const numbers = (jobs: SentJob[]) => jobs.map(({ plannerRef }) => plannerRef);
    const moved = [];
    for (const [key, list] of this.waiting) {
      const jobs = this.sent.get(key) ?? [];
      const isReordering = jobs.some((job) => job.isBare);
      const ordered = jobs.filter(({ isPlaced, isCancelled }) => !isCancelled && (isPlaced || isReordering));
      moved.push(...(await followRows(work, list, numbers(jobs), numbers(ordered))));
    }
    this.waiting.clear();
    return moved;
  }
}
