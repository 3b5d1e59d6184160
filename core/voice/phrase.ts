/** Turns what a technician said into something to do with one of today's jobs. */
import type { PauseReason } from '../api/jobs';
import { readNumber } from './spoken-number';

/** What was said, before it is held against the job list. */
type Phrase =
  | { type: 'on'; target: 'next' | 'unsaid' }
  | { type: 'on'; target: 'number'; number: string }
  | { type: 'pause'; reason?: PauseReason }
  | { type: 'off'; number?: string };

export interface PhraseJob {
  plannerRef: string;
  status: string;
}

export type Command<Job> =
  | { type: 'on' | 'off'; job: Job }
  /** Without a reason, the technician still has to pick one. */
  | { type: 'pause'; job: Job; reason?: PauseReason };

export type Understanding<Job> =
  /** `exact` is false when the words only hint at the job, so the technician must be asked. */
  | { kind: 'command'; command: Command<Job>; exact: boolean }
  | { kind: 'several'; jobs: Job[] }
  | { kind: 'not_listed'; number: string }
  | { kind: 'already_on' | 'already_complete'; job: Job }
  | { kind: 'no_next_job' | 'nothing_running' | 'not_understood' };

const FILLERS = new Set('please me the to onto my this of for number now wip'.split(' '));
const REASONS = new Map<string, PauseReason>([
  ['parts', 'awaiting_parts'],
  ['authority', 'awaiting_authority'],
  ['authorisation', 'awaiting_authority'],
  ['break', 'break'],
  ['lunch', 'break'],
]);
/** A number's ending names a job only when it is long enough not to match by chance. */
const SHORTEST_ENDING = 3;

function meaningfulWords(text: string): string {
  const spaced = text.toLowerCase().replace(/\bonto\b/g, 'on');
  return (spaced.match(/[a-z]+|\d+/g) ?? []).filter((word) => !FILLERS.has(word)).join(' ');
}

export function parsePhrase(text: string): Phrase | undefined {
  const words = meaningfulWords(text);

  const pause = /^pause(?: job)?(?:(?: a| awaiting| waiting)? (\w+))?$/.exec(words);
  if (pause) {
    const reason = REASONS.get(pause[1] ?? '');
    return pause[1] && !reason ? undefined : { type: 'pause', reason };
  }

  const clock = /^clock (on|off)(?: job)?(?: (.+))?$/.exec(words);
  if (!clock) return undefined;
  const [, direction, rest] = clock;
  if (!rest) return direction === 'on' ? { type: 'on', target: 'unsaid' } : { type: 'off' };
  if (direction === 'on' && /^next(?: job| one)?$/.test(rest)) return { type: 'on', target: 'next' };
  const number = readNumber(rest.split(' '));
  if (!number) return undefined;
  return direction === 'on' ? { type: 'on', target: 'number', number } : { type: 'off', number };
}

/** The part of a planner reference that people say: `WIP-020417` is 20417. */
export function jobNumber(plannerRef: string): string {
  return plannerRef.replace(/\D/g, '').replace(/^0+(?=\d)/, '');
}

function clockOn<Job extends PhraseJob>(job: Job, exact: boolean): Understanding<Job> {
  if (job.status === 'in_progress') return { kind: 'already_on', job };
  if (job.status === 'complete') return { kind: 'already_complete', job };
  return { kind: 'command', command: { type: 'on', job }, exact };
}

function clockOnByNumber<Job extends PhraseJob>(number: string, jobs: readonly Job[]): Understanding<Job> {
  const whole = jobs.filter((job) => jobNumber(job.plannerRef) === jobNumber(number));
  const endings = jobs.filter(
    (job) => number.length >= SHORTEST_ENDING && jobNumber(job.plannerRef).endsWith(number),
  );
  const named = whole.length > 0 ? whole : endings;
  const open = named.filter((job) => job.status !== 'complete');
  if (open.length > 1) return { kind: 'several', jobs: open };
  const job = open[0] ?? named[0];
  return job ? clockOn(job, whole.length > 0) : { kind: 'not_listed', number };
}

function resolve<Job extends PhraseJob>(text: string, jobs: readonly Job[]): Understanding<Job> {
  const phrase = parsePhrase(text);
  if (!phrase) return { kind: 'not_understood' };
  const listed = jobs.filter((job) => job.status !== 'cancelled');

  if (phrase.type === 'on') {
    if (phrase.target === 'number') return clockOnByNumber(phrase.number, listed);
    const next = listed.find((job) => job.status === 'allocated');
    return next ? clockOn(next, phrase.target === 'next') : { kind: 'no_next_job' };
  }

  const job = listed.find((candidate) => candidate.status === 'in_progress');
  if (!job) return { kind: 'nothing_running' };
  if (phrase.type === 'pause') {
    return { kind: 'command', command: { type: 'pause', job, reason: phrase.reason }, exact: true };
  }
  const exact = phrase.number === undefined || jobNumber(phrase.number) === jobNumber(job.plannerRef);
  return { kind: 'command', command: { type: 'off', job }, exact };
}

/**
 * `jobs` is the technician's own list for today, in planner order. No other job can be named.
 * Words that end in a question mark were doubtfully heard, and are never exact.
 */
export function understand<Job extends PhraseJob>(text: string, jobs: readonly Job[]): Understanding<Job> {
  const meaning = resolve(text, jobs);
  return meaning.kind === 'command' && text.endsWith('?') ? { ...meaning, exact: false } : meaning;
}
