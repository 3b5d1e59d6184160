import type { Activity, Hours } from '../api/day';
import { sum } from '../quote/money';
import { SECOND } from '../time/calendar';
import { activityName, LUNCH } from './activities';
import { lengthAt, type DaySpan } from './spans';

const WAITS = {
  awaiting_parts: 'awaitingPartsSeconds',
  awaiting_authority: 'awaitingAuthoritySeconds',
  break: 'breakSeconds',
} as const;

const NO_SECONDS = {
  attendedSeconds: 0,
  onJobSeconds: 0,
  awaitingPartsSeconds: 0,
  awaitingAuthoritySeconds: 0,
  breakSeconds: 0,
  idleSeconds: 0,
  lunchSeconds: 0,
};

export const noHours = (): Hours => ({ activities: [], ...NO_SECONDS });

/** Where a day's time went. Each part is rounded on the running total, so the parts add up to the attended time exactly. */
export function hoursOf(spans: readonly DaySpan[], now: number, names: readonly Activity[]): Hours {
  const msOn = (matches: (span: DaySpan) => boolean) =>
    sum(spans.filter(matches).map((span) => lengthAt(span, now)));
  const hours = noHours();
  let attendedMs = 0;
  function attend(matches: (span: DaySpan) => boolean) {
    const before = hours.attendedSeconds;
    attendedMs += msOn(matches);
    hours.attendedSeconds = Math.round(attendedMs / SECOND);
    return hours.attendedSeconds - before;
  }

  hours.onJobSeconds = attend(({ kind }) => kind === 'job');
  for (const [wait, field] of Object.entries(WAITS)) hours[field] = attend(({ reason }) => reason === wait);
  for (const key of new Set(spans.map(({ activity }) => activity))) {
    if (key === null || key === LUNCH) continue;
    const seconds = attend(({ activity }) => activity === key);
    hours.activities.push({ key, name: activityName(names, key), seconds });
  }
  hours.idleSeconds = attend(({ kind, reason }) => kind === 'idle' && reason === null);
  hours.lunchSeconds = Math.round(msOn(({ activity }) => activity === LUNCH) / SECOND);
  return hours;
}

export function addHours(total: Hours, more: Hours) {
  for (const field of Object.keys(NO_SECONDS) as (keyof typeof NO_SECONDS)[]) total[field] += more[field];
  for (const activity of more.activities) {
    const same = total.activities.find(({ key }) => key === activity.key);
    if (same) same.seconds += activity.seconds;
    else total.activities.push({ ...activity });
  }
}
