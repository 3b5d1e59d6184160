import type { Activity, Hours } from '../api/day';
import type { TimesheetRow } from '../api/timesheets';
import { clockTimeAt } from '../clock/typed-times';
import { PAUSE_WORDS } from '../clock/words';
import { activityName } from './activities';
import type { Doing } from './spans';

export const IDLE_WORD = 'Idle';

/** The attended time that was not on jobs, largest first. */
export const restOf = (hours: Hours): { name: string; seconds: number }[] =>
  [
    { name: PAUSE_WORDS.awaiting_parts, seconds: hours.awaitingPartsSeconds },
    { name: PAUSE_WORDS.awaiting_authority, seconds: hours.awaitingAuthoritySeconds },
    { name: 'Breaks', seconds: hours.breakSeconds },
    ...hours.activities,
    { name: IDLE_WORD, seconds: hours.idleSeconds },
  ]
    .filter(({ seconds }) => seconds > 0)
    .sort((a, b) => b.seconds - a.seconds);

/** `Job 1042`, `Training`, `Awaiting parts` or `Idle`. */
export function labelOf({ kind, activity, reason }: Doing, names: readonly Activity[], plannerRef?: string) {
  if (kind === 'job') return plannerRef ? `Job ${plannerRef}` : 'On a job';
  if (kind === 'activity') return activityName(names, activity);
  return reason ? PAUSE_WORDS[reason] : IDLE_WORD;
}

export const remarksOn = ({ ending, corrected, flags }: TimesheetRow): string[] =>
  [
    ending === 'open' && 'Still open',
    ending === 'assumed' && 'Not ended',
    flags.length > 0 && 'To check',
    corrected && 'Corrected',
  ].flatMap((remark) => remark || []);

/** `08:02 – 17:04` */
export function inAndOut(
  { startedAt, endedAt }: Pick<TimesheetRow, 'startedAt' | 'endedAt'>,
  timeZone: string,
) {
  if (startedAt === null) return 'No clockings';
  return `${clockTimeAt(startedAt, timeZone)} – ${endedAt === null ? 'now' : clockTimeAt(endedAt, timeZone)}`;
}

export const HOW_RATIOS_WORK =
  'Efficiency = sold ÷ worked on the completed jobs. Utilisation = on jobs ÷ attended. Productivity = sold ÷ attended. Hours are sold when a job is completed, and shared by the time that each technician clocked. Lunch is not attended time.';
