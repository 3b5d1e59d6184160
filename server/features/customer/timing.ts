import type { Timing } from '@workshop/core/api/customer-link';
import { sum } from '@workshop/core/quote/money';
import { answerBy } from '@workshop/core/report/answer-by';
import { dayAt, MINUTE, toIso, toIsoOrNull } from '@workshop/core/time/calendar';
import { hoursOn, type Opening } from '@workshop/core/time/working-hours';
import { LRUCache } from 'lru-cache';
import { fromJson } from '../../platform/database/columns';
import { awaitsAnswer, type Link } from '../reports/read-link';

/** Every page needs the day and its closing time, and sums in a time zone cost as much as the rest of the page. */
const days = new LRUCache<string, { today: string; closesAt: number }, { now: number; opening: Opening }>({
  max: 200,
  memoMethod(_key, _stale, { context: { now, opening } }) {
    const today = dayAt(now, opening.timeZone);
    return { today, closesAt: hoursOn(today, opening)?.closesAt ?? 0 };
  },
});

function workingDay(now: number, opening: Opening) {
  const key = JSON.stringify([Math.floor(now / MINUTE), opening.timeZone, opening.workingHours]);
  return days.memo(key, { context: { now, opening } });
}

/** A running clock counts only until the report was sent, so that the time that was given does not creep. */
function workLeft({ plan, row }: Link): number {
  const running = sum(fromJson(plan.running).map(({ since }) => Math.max(0, row.sentAt - since)));
  return (plan.plannedMinutes + plan.approvedMinutes) * MINUTE - plan.workedMs - running;
}

export function timingOf(link: Link, now: number): Timing {
  const { job, plan, offer, dealership } = link;
  const { today, closesAt } = workingDay(now, dealership);
  const inWorkshop = !job.closed && !(plan.postponed && plan.plannedDate > today);
  const latest =
    inWorkshop && awaitsAnswer(link) ? answerBy(offer.findings, workLeft(link), closesAt) : undefined;
  const tooLateForToday = latest !== undefined && latest <= now;
  return {
    inWorkshop,
    tooLateForToday,
    readyAt: job.closed ? null : toIsoOrNull(plan.confirmedReadyAt),
    answerBy: latest === undefined || tooLateForToday ? null : toIso(latest),
  };
}
