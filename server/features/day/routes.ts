import { dayAt } from '@workshop/core/time/calendar';
import { calendarDay } from '@workshop/core/time/periods';
import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { loadActivities, saveActivities } from './activities';
import { correctDay } from './correct';
import { loadLedger } from './ledger';
import { presentRecords } from './present';
import { recordDayEvent } from './record-event';

export function dayRoutes(app: FastifyInstance) {
  implement(app, 'recordDayEvent', (work, { body, http }) =>
    recordDayEvent(work, body, http.caller.sessionId),
  );

  implement(app, 'getDayRecords', async (work) => {
    const { timeZone } = work.dealership;
    const today = calendarDay(dayAt(work.now, timeZone), timeZone);
    return presentRecords(await loadLedger(work, work.user.id, today));
  });

  implement(app, 'correctDay', async (work, { body }) => {
    await correctDay(work, body);
    return { ok: true };
  });

  implement(app, 'listActivities', loadActivities);

  implement(app, 'saveActivities', (work, { body }) => saveActivities(work, body));
}
