import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { findJob } from '../jobs/access';
import { presentJob } from '../jobs/read';
import { acknowledgeInterruption, interruptionsOf } from './interruptions';
import { recordTap } from './record-tap';
import { clockOffTechnician, correctInterval } from './supervise';
import { timelineOf } from './timeline';

export function clockRoutes(app: FastifyInstance) {
  implement(app, 'recordClockEvent', (work, { body, http }) => recordTap(work, body, http.caller.sessionId));

  implement(app, 'getTimeline', async (work, { params }) => timelineOf(work, await findJob(work, params.id)));

  implement(app, 'listInterruptions', interruptionsOf);

  implement(app, 'acknowledgeInterruption', async (work, { params }) => {
    await acknowledgeInterruption(work, params.id);
    return { ok: true };
  });

  implement(app, 'clockOffTechnician', async (work, request) =>
    presentJob(work, await clockOffTechnician(work, request)),
  );

  implement(app, 'correctInterval', async (work, request) =>
    timelineOf(work, await correctInterval(work, request)),
  );
}
