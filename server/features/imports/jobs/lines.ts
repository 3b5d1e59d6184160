import { freeLineCode } from '@workshop/core/jobs/lines';
import type { LineRow } from '../../../platform/tables/jobs';
import { plain } from '../cells/cell';
import { Problem } from '../kind';
import type { LineMemory } from './memory';
import type { StatedLine } from './rows';
import { followAssignment, NOBODY, type Assignment } from './technicians';

/** A line as the planner gives it, with its technician looked up. */
export type GivenLine = Omit<StatedLine, 'technician'> & { technician?: Assignment };

/** A line as it should be stored. A new one has no id. */
export type WantedLine = Pick<LineRow, 'code' | 'description' | 'minutes' | 'payType' | 'techId'> & {
  id?: string;
};

export interface LinePlan {
  lines: WantedLine[];
  /** Each given line with what to remember of it, and what it is to be unless it stays out. */
  followed: { given: GivenLine; memory: LineMemory; line?: WantedLine }[];
  /** The planner has dropped these, but they have clocked time. */
  kept: LineMemory[];
}

interface Known {
  remembered: LineMemory[];
  stored: LineRow[];
  clocked: { has(lineId: string): boolean };
}

type Fit = (given: GivenLine, known: LineMemory) => boolean;

type Worded = Pick<GivenLine, 'description'>;

const wordsOf = ({ description = '' }: Worded) => plain(description);
export const sameWords = (given: Worded, known: Worded) => wordsOf(given) === wordsOf(known);
const sameCode: Fit = (given, known) => given.code !== undefined && given.code === known.code;

/** Finds which known line each given line is. Words count before codes, as some systems renumber what is left. */
function pairUp(
  given: GivenLine[],
  planners: LineMemory[],
  addedInApp: LineMemory[],
  clocked: Known['clocked'],
) {
  const isReworded: Fit = (line, known) => {
    if (line.code && known.code) return false;
    const [now, before] = [wordsOf(line), wordsOf(known)];
    const isOnly = given.length === 1 && planners.length === 1;
    return isOnly || !clocked.has(known.id) || now.includes(before) || before.includes(now);
  };
  const passes: [LineMemory[], Fit][] = [
    [planners, (line, known) => sameCode(line, known) && sameWords(line, known)],
    [[...planners, ...addedInApp], sameWords],
    [planners, sameCode],
    [planners, isReworded],
  ];
  const pairs = new Map<GivenLine, LineMemory>();
  const taken = new Set<LineMemory>();
  for (const [candidates, fits] of passes) {
    for (const line of given) {
      const match = !pairs.has(line) && candidates.find((known) => !taken.has(known) && fits(line, known));
      if (!match) continue;
      pairs.set(line, match);
      taken.add(match);
    }
  }
  return { pairs, dropped: planners.filter((known) => !taken.has(known)) };
}

const NEW_LINE: LineMemory = { id: '', technician: NOBODY };

/** Applies only what the planner says differently from last time, so that a repeat undoes no edit. */
function follow(given: GivenLine, last: LineMemory, stored: LineRow | undefined, mayStayOut: boolean) {
  const { code = last.code, description = last.description, minutes = last.minutes } = given;
  const payType = given.payType === null ? undefined : (given.payType ?? last.payType);
  const current = stored ? stored.techId : last.technician.techId;
  const { techId, memory: technician } = given.technician
    ? followAssignment(given.technician, last.technician, current)
    : { techId: current, memory: last.technician };
  const memory = { id: last.id, code, description, minutes, payType, technician };

  const isNews = description !== last.description || minutes !== last.minutes;
  if (!stored && last !== NEW_LINE && !isNews && mayStayOut) return { given, memory };
  const newest = <Name extends 'code' | 'description' | 'minutes' | 'payType'>(name: Name) =>
    stored && memory[name] === last[name] ? stored[name] : memory[name];
  const line: WantedLine = {
    id: stored?.id,
    code: newest('code') ?? '',
    description: newest('description') ?? '',
    minutes: newest('minutes') ?? 0,
    payType: newest('payType') ?? 'customer',
    techId,
  };
  return { given, memory, line };
}

/** The planner's codes are its own, so a line that was added in the app gives way. */
function giveCodes(lines: WantedLine[], followed: LinePlan['followed'], stored: LineRow[]) {
  const planners = followed.flatMap(({ given, line }) => (line && line.code === given.code ? line : []));
  const used = new Set<string>();
  for (const line of new Set([...planners, ...lines])) {
    if (!line.code || used.has(line.code))
      line.code = freeLineCode([...lines, ...stored].map(({ code }) => code));
    used.add(line.code);
  }
}

/** Works out a job's lines from the planner's whole list, what it said last time, and what is stored. */
export function planImportedLines(
  given: GivenLine[],
  { remembered, stored, clocked }: Known,
): LinePlan | Problem {
  const unremembered = stored
    .filter((line) => !remembered.some(({ id }) => id === line.id))
    .map(({ id, description }): LineMemory => ({ id, description, technician: NOBODY }));
  // The planner's first word on a job that was added on the board is all of its work.
  const [planners, addedInApp] = remembered.length > 0 ? [remembered, unremembered] : [unremembered, []];
  const { pairs, dropped } = pairUp(given, planners, addedInApp, clocked);

  const staying = stored.filter(({ id }) => clocked.has(id) || !dropped.some((line) => line.id === id));
  const followed: LinePlan['followed'] = given.map((line) => {
    const last = pairs.get(line) ?? NEW_LINE;
    const before = stored.find(({ id }) => id === last.id);
    return follow(line, last, before, stored.length === 0 || staying.length > 0);
  });
  const blank = followed.find(({ line }) => line?.description === '');
  if (blank) return new Problem('description', 'Description is missing.', blank.given.row);

  const lines = staying.map(
    ({ id, code, description, minutes, payType, techId }): WantedLine =>
      followed.find(({ line }) => line?.id === id)?.line ?? {
        id,
        code,
        description,
        minutes,
        payType,
        techId,
      },
  );
  let next = 0;
  for (const { line } of followed) {
    if (line && !line.id) lines.splice(next, 0, line);
    if (line) next = lines.indexOf(line) + 1;
  }
  giveCodes(lines, followed, stored);
  return { lines, followed, kept: dropped.filter(({ id }) => clocked.has(id)) };
}

/** What to remember once the plan has been stored as `saved`. */
export const lineMemories = ({ followed, kept }: LinePlan, saved: LineRow[]): LineMemory[] => [
  ...followed.map(({ memory, line }) => ({
    ...memory,
    id: saved.find(({ code }) => code === line?.code)?.id ?? memory.id,
  })),
  ...kept,
];
