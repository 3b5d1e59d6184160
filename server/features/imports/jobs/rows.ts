import { isDeepStrictEqual } from 'node:util';
import type { Dealership } from '@workshop/core/api/accounts';
import { MOST_LINES, type PayType } from '@workshop/core/jobs/lines';
import { Problem, type Note, type Row } from '../kind';
import type { jobFields } from '../kinds/job-fields';
import { firstNameOf, restoreMobiles } from './customer';

type Cells = Row<typeof jobFields>;
type LineCell =
  'line' | 'description' | 'allottedMinutes' | 'approvedMinutesIncluded' | 'payType' | 'technician';

/** What belongs to a job as a whole. */
export type JobValues = Omit<Cells, LineCell | 'plannerRef' | 'customerPhone' | 'customerName'>;

export interface StatedLine {
  /** Its row, where the job has several. */
  row?: number;
  code?: string;
  description?: string;
  minutes?: number;
  payType?: PayType | null;
  technician?: string | null;
}

/** One row of a file or of JSON. */
export interface JobRowValues extends StatedLine {
  job: JobValues;
  customerName?: string | null;
  /** What could be read of a contact. It will do for a new job, but must not replace a whole one. */
  partContact?: string | null;
  /** It has a place for a line's code, even if that is blank. */
  isListed: boolean;
  /** All of its time is approved work, which the job already shows. */
  repeatsApprovedWork: boolean;
}

/** What all of a job's rows say. What they leave out is undefined. */
export interface Statement {
  job: JobValues;
  technician?: string | null;
  /** The row that names the technician. */
  technicianRow?: number;
  /** All of the job's lines. */
  lines?: StatedLine[];
  /** Work that is not a whole list, and so can change only a job of one line. */
  loneLine?: StatedLine;
}

function contactOf({ customerContact, customerPhone }: Cells, dealership: Dealership) {
  if (customerContact === undefined && customerPhone === undefined) return undefined;
  return restoreMobiles([customerContact, customerPhone].filter(Boolean).join(', '), dealership) || null;
}

export function readJobRow(cells: Cells, unread: string[], dealership: Dealership): JobRowValues | Problem {
  const { plannerRef, line, description, allottedMinutes, approvedMinutesIncluded, payType, ...rest } = cells;
  const { technician, customerName, customerPhone, ...job } = rest;
  // The app adds approved work to the planner's time, so any that the planner has already added is taken off first.
  const included = approvedMinutesIncluded ?? 0;
  if (included > (allottedMinutes ?? 0))
    return new Problem(
      'approvedMinutesIncluded',
      'This must be part of the allotted time given in the same row.',
    );
  const contact = contactOf(cells, dealership);
  const isContactWhole = !unread.includes('customerContact') && !unread.includes('customerPhone');
  const fromFullName = customerName && firstNameOf(customerName);
  return {
    code: line ?? undefined,
    isListed: line !== undefined,
    description,
    minutes: allottedMinutes === undefined ? undefined : allottedMinutes - included,
    repeatsApprovedWork: included > 0 && included === allottedMinutes,
    payType,
    technician,
    customerName,
    partContact: isContactWhole ? undefined : contact,
    job: {
      ...job,
      // "TBA" says that the planner has no plate, not that the car has lost one.
      registration: job.registration || undefined,
      customerFirstName:
        job.customerFirstName ?? (customerName === undefined ? job.customerFirstName : fromFullName),
      customerContact: isContactWhole ? contact : undefined,
    },
  };
}

/** An export may fill a job's own cells on every row or only on one, so the first that is filled counts. */
function agreedValues(rows: JobRowValues[], note: Note): JobValues {
  const agreed: Record<string, unknown> = {};
  for (const { job, row } of rows) {
    for (const [name, value] of Object.entries(job)) {
      if (value === undefined || name === 'cancelled') continue;
      agreed[name] ??= value;
      if (value !== null && value !== agreed[name])
        note(name, 'An earlier row of this job says otherwise, and that one was used.', row);
    }
  }
  return agreed;
}

/** A status on some of a job's full rows is those lines' own. */
function cancellationOf(rows: JobRowValues[]) {
  const said = rows.map(({ job }) => job.cancelled).filter((value) => value !== undefined);
  if (!said.includes(true))
    return said.length > 0 ? (said.find((value) => value === false) ?? null) : undefined;
  return !rows.some(({ job }) => job.cancelled === false || (job.cancelled === null && job.plannedDate));
}

const statesWork = ({ code, description, minutes, payType }: StatedLine) =>
  (code ?? description ?? minutes ?? payType ?? undefined) !== undefined;

const workOf = ({ code, description, minutes, payType, technician }: StatedLine) => [
  [code, description, minutes],
  [payType, technician],
];

function withoutRepeats(lines: JobRowValues[], note: Note): JobRowValues[] | Problem {
  const kept: JobRowValues[] = [];
  for (const line of lines) {
    if (kept.some((other) => isDeepStrictEqual(workOf(other), workOf(line))))
      note('description', 'An earlier row of this job is the same, so the work was counted once.', line.row);
    else if (line.code && kept.some(({ code }) => code === line.code))
      return new Problem(
        'line',
        `This job already has a line ${line.code}, with other work. Give each line its own code.`,
        line.row,
      );
    else kept.push(line);
  }
  return kept;
}

const codeOrder = new Intl.Collator('en-GB', { numeric: true });

function linesAmong(rows: JobRowValues[], jobIsCancelled: boolean, note: Note) {
  const working = rows.filter(statesWork);
  const live = working.filter(({ job, repeatsApprovedWork, row }) => {
    const isCancelled = job.cancelled && !jobIsCancelled;
    if (isCancelled) note('cancelled', 'Only this line of the job is cancelled, so it was left out.', row);
    return !isCancelled && !repeatsApprovedWork;
  });
  const lines = withoutRepeats(live.length > 0 ? live : working, note);
  if (lines instanceof Problem) return lines;
  if (lines.length > MOST_LINES) return new Problem('line', `A job may have at most ${MOST_LINES} lines.`);
  // An export that is sorted by technician still gives the same job.
  return lines.every(({ code }) => code)
    ? lines.sort((one, other) => codeOrder.compare(one.code ?? '', other.code ?? ''))
    : lines;
}

/** `partialRows` is for JSON, where a row that names no line is about the job, and leaves its lines alone. */
export function statementOf(rows: JobRowValues[], partialRows: boolean, note: Note): Statement | Problem {
  const cancelled = cancellationOf(rows);
  const lines = linesAmong(rows, cancelled === true, note);
  if (lines instanceof Problem) return lines;
  const job = { ...agreedValues(rows, note), cancelled };

  const ofJob = rows.filter((row) => !statesWork(row));
  const [first] = lines;
  const standsAlone = rows.filter(statesWork).length === 1 && !first?.code;
  const isLone = standsAlone && ((partialRows && !first?.isListed) || first?.description === undefined);
  const naming = partialRows && ofJob.length > 0 && !isLone ? ofJob : [...ofJob, ...lines];
  const named =
    naming.find(({ technician }) => technician) ?? naming.find(({ technician }) => technician === null);
  const said = { job, technician: named?.technician, technicianRow: named?.row };
  if (!first) return said;
  return isLone ? { ...said, loneLine: { ...first, technician: undefined } } : { ...said, lines };
}
