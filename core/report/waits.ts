import type { WaitingReport } from '../api/reports';
import { readContact } from '../people/contact';
import { toMinor } from '../quote/money';
import { MINUTE } from '../time/calendar';
import { isWithCustomer, stageOf } from './progress';

/** Waits within one step count as equally old, so that their value can decide. */
const AGE_STEP = 15 * MINUTE;

/** The customer cannot be expected to answer until the workshop has done something. */
const isOurMove = (wait: WaitingReport): boolean =>
  wait.questions.length > 0 || !isWithCustomer(stageOf(wait));

/** A stopped technician comes first, then what waits on the workshop. Within each, the older and then the dearer. */
export function rankWaits(waits: readonly WaitingReport[], now: number): WaitingReport[] {
  const weights: ((wait: WaitingReport) => number)[] = [
    ({ stoppedSince }) => Number(stoppedSince !== null),
    (wait) => Number(isOurMove(wait)),
    ({ stoppedSince, waitingSince }) =>
      Math.trunc((now - Date.parse(stoppedSince ?? waitingSince)) / AGE_STEP),
    ({ total }) => toMinor(total),
  ];
  return [...waits].sort((one, other) => weights.map((of) => of(other) - of(one)).find(Boolean) ?? 0);
}

export type Chase = 'reply' | 'text' | 'call';

/** What the desk should do next. Nothing where the report itself has to be sent. */
export function nextChase(wait: WaitingReport): Chase | undefined {
  const stage = stageOf(wait);
  if (stage === 'wants_call') return 'call';
  if (wait.questions.length > 0) return 'reply';
  if (stage === 'not_passed_on' && readContact(wait.contact).phone) return 'text';
  return isWithCustomer(stage) ? 'call' : undefined;
}
