import type { JobRow, LineRow } from '../../../platform/tables/jobs';
import type { Work } from '../../../platform/work';
import { workedLines } from '../../jobs/lines';
import { Problem, type Note } from '../kind';
import { planImportedLines, type GivenLine, type LinePlan } from './lines';
import type { JobMemory } from './memory';
import type { StatedLine, Statement } from './rows';
import { followAssignment, nameKey, NOBODY, type Assignment, type TechnicianFinder } from './technicians';

/** A job's technician and lines as the planner gives them. What is undefined is left alone. */
export interface GivenWork {
  technician?: Assignment;
  lines?: GivenLine[];
}

export interface WorkPlan {
  allocatedTechId: string | null;
  technician: Assignment;
  lines?: LinePlan;
}

/** A line is the job's technician's unless it names someone else. */
export const ownTechnician = (line: Assignment, job: Assignment) =>
  line.key === job.key ? NOBODY : { ...line, techId: line.techId === job.techId ? null : line.techId };

/** A row that is no whole list changes the planner's one line, and is no reason to drop any. */
function linesIn({ lines, loneLine }: Statement, memory: JobMemory, stored: LineRow[], note: Note) {
  if (!loneLine) return lines;
  const [only, second] = memory.lines.length > 0 ? memory.lines : stored;
  if (!second) return [{ ...loneLine, description: loneLine.description ?? only?.description }];
  const field = loneLine.description === undefined ? 'allottedMinutes' : 'description';
  note(
    field,
    'This job has several lines, so its work was left as it is. Send all of its lines to change them.',
  );
  return undefined;
}

export interface Situation {
  statement: Statement;
  memory: JobMemory;
  stored: LineRow[];
  find: TechnicianFinder;
  note: Note;
}

export function givenWork(work: Work, { statement, memory, stored, find, note }: Situation): GivenWork {
  const lookUp = (name: StatedLine['technician']) =>
    name === undefined ? undefined : find(nameKey(work, name ?? ''));
  const technician = lookUp(statement.technician);
  const lines = linesIn(statement, memory, stored, note)?.map(
    ({ row, code, description, minutes, payType, ...line }) => {
      const named = lookUp(line.technician);
      return {
        row,
        code,
        description,
        minutes,
        payType,
        technician: named && ownTechnician(named, technician ?? memory.technician),
      };
    },
  );
  return { technician, lines };
}

export async function planWork(
  work: Work,
  given: GivenWork,
  { memory, stored }: Pick<Situation, 'memory' | 'stored'>,
  job?: JobRow,
): Promise<WorkPlan | Problem> {
  const current = job?.allocatedTechId ?? null;
  const { techId, memory: technician } = given.technician
    ? followAssignment(given.technician, memory.technician, current)
    : { techId: current, memory: memory.technician };
  const isBegun = job && (job.status !== 'allocated' || job.workedMs > 0);
  const mayKeepLines = job && given.lines && (isBegun || stored.length > 1);
  const clocked = mayKeepLines ? await workedLines(work, job.id) : new Set<string>();
  const lines = given.lines && planImportedLines(given.lines, { remembered: memory.lines, stored, clocked });
  return lines instanceof Problem ? lines : { allocatedTechId: techId, technician, lines };
}

const UNMATCHED = 'No active technician has this planner code, name or e-mail address';
const HOW_TO_MATCH = 'Once the job is in, say who is meant under Admin, Planner sync.';

/** Says what a person should check about the plan. */
export function noteWork(given: GivenWork, plan: WorkPlan, { statement, note }: Situation) {
  if (given.technician?.unmatched) {
    const result = plan.allocatedTechId ? 'the job stays where it is' : 'the job is unallocated';
    note('technician', `${UNMATCHED}, so ${result}. ${HOW_TO_MATCH}`, statement.technicianRow);
  }
  for (const {
    given: { row, technician },
    line,
  } of plan.lines?.followed ?? []) {
    if (line?.minutes === 0) note('allottedMinutes', 'No time is allotted to this work yet.', row);
    if (technician?.unmatched && line?.techId === null)
      note('technician', `${UNMATCHED}, so the line stays with the job’s technician. ${HOW_TO_MATCH}`, row);
  }
  for (const { id } of plan.lines?.kept ?? []) {
    const { code } = plan.lines?.lines.find((line) => line.id === id) ?? {};
    note(
      'plannerRef',
      `Line ${code} of this job is no longer listed, but it has clocked time or a write-up, so it was kept.`,
    );
  }
}
