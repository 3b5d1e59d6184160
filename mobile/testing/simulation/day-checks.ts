import { defaultActivities } from '@workshop/core/day/activities';
import { hoursOf } from '@workshop/core/day/hours';
import { ledgerOf } from '@workshop/core/day/overlay';
import { lengthAt } from '@workshop/core/day/spans';
import { restOf } from '@workshop/core/day/words';
import { workingDays } from '@workshop/core/day/working-day';
import { sum } from '@workshop/core/quote/money';
import { dayAt, SECOND } from '@workshop/core/time/calendar';
import { calendarDay } from '@workshop/core/time/periods';
import { expect } from 'vitest';
import { dayOverlay } from '../../services/clock/day';

/** The rule in its plainest form, on the true times: each tap lasts until the next, and a stop stops only its own job. */
function trueMs(taps, now: number) {
  const spent = { job: 0, cleaning: 0, lunch: 0, idle: 0, away: 0 };
  let [doing, jobId] = ['away', undefined];
  for (const [index, tap] of taps.entries()) {
    if (tap.type === 'on') [doing, jobId] = ['job', tap.jobId];
    else if (tap.type === 'activity') doing = tap.activity;
    else if (tap.type === 'end') doing = 'away';
    else if (doing === 'job' ? tap.jobId === jobId : tap.type === 'start') doing = 'idle';
    spent[doing] += (taps[index + 1]?.at ?? now) - tap.at;
  }
  return spent;
}

function expectAsTapped(spans, taps, now: number) {
  const counted = { job: 0, cleaning: 0, lunch: 0, idle: 0 };
  for (const span of spans) counted[span.activity ?? span.kind] += lengthAt(span, now);
  expect(trueMs(taps, now), 'where the day went').toMatchObject(counted);
}

function spansOn(phone, now: number) {
  const records = phone.sees(['getDayRecords', {}], dayOverlay);
  if (!records) return undefined;
  const { timeZone } = phone.session.profile.dealership;
  const [day] = workingDays(ledgerOf(records), [calendarDay(dayAt(now, timeZone), timeZone)], now, timeZone);
  return day?.spans ?? [];
}

/** A technician's taps on jobs and on their day, in the order in which they were made. */
export const tapsOf = ({ clockings, dayTaps }, userId: string) =>
  [...clockings, ...dayTaps].filter(({ phone }) => phone.userId === userId).sort((a, b) => a.at - b.at);

/** For the one phone that a technician clocks on, while nobody interrupts them. */
export function checkDayOnScreen({ server, diary }, phone) {
  const now = server.clock.now();
  const spans = spansOn(phone, now);
  if (spans) expectAsTapped(spans, tapsOf(diary, phone.userId), now);
}

/** The day adds up to the second, on the server and on each phone. With nothing to upset it, it is the day that was tapped. */
export async function checkDay({ server, controller, diary, phones }, techId: string, undisturbed: boolean) {
  const now = server.clock.now();
  const taps = tapsOf(diary, techId);
  const events = await server.db.selectFrom('dayEvents').select('id').where('techId', '=', techId).execute();
  const idsOf = (all) => all.map(({ id }) => id).sort();
  expect(idsOf(events), 'taps on the day').toEqual(idsOf(taps.filter(({ jobId }) => !jobId)));

  const date = dayAt(now, controller.dealership.timeZone);
  const day = await controller.call('getTimesheetDay', { query: { techId, date } });
  const edgesOf = ({ startedAt, endedAt }) => [Date.parse(startedAt), endedAt ? Date.parse(endedAt) : now];
  const edges = day.spans.flatMap(edgesOf);
  expect(edges, 'spans in order').toEqual(edges.toSorted((a, b) => a - b));
  const attended = day.spans.filter(({ activity }) => activity !== 'lunch').map(edgesOf);
  const whole = Math.round(sum(attended.map(([start, end]) => end - start)) / SECOND);
  const parts = day.onJobSeconds + sum(restOf(day).map(({ seconds }) => seconds));
  expect([day.attendedSeconds, parts], 'attended time').toEqual([whole, whole]);

  for (const phone of phones.filter(({ userId }) => userId === techId)) {
    const spans = spansOn(phone, now);
    expect(day, 'the day on a phone').toMatchObject(hoursOf(spans, now, defaultActivities));
    if (undisturbed) expectAsTapped(spans, taps, now);
  }
}
