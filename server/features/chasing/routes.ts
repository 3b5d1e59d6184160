import { callOutcomeWords } from '@workshop/core/report/words';
import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import type { Work } from '../../platform/work';
import { findJob } from '../jobs/access';
import { recordEvent } from '../reports/events';
import { addMessage, clearCallRequests, messagesOf, toMessage } from '../reports/messages';
import { changeReport } from '../reports/queries';
import { automaticReminder } from './reminder';
import { closeQuestion, replyEmail, replyTo } from './replies';

const listMessages = async ({ db }: Work, jobId: string) => (await messagesOf(db, [jobId])).map(toMessage);

export function chasingRoutes(app: FastifyInstance) {
  app.runTasks(automaticReminder);
  app.runTasks(replyEmail);

  implement(app, 'listCustomerMessages', async (work, { params }) =>
    listMessages(work, (await findJob(work, params.id)).id),
  );

  implement(app, 'replyToQuestion', async (work, { params, body }) => {
    await replyTo(work, { jobId: params.id, id: params.questionId }, body);
    return listMessages(work, params.id);
  });

  implement(app, 'closeQuestion', async (work, { params }) => {
    await closeQuestion(work, { jobId: params.id, id: params.questionId });
    return listMessages(work, params.id);
  });

  implement(app, 'noteCallMade', (work, { params, body: { id, outcome = 'spoke', note = '' } }) =>
    changeReport(work, params.id, async ({ job, report }) => {
      const call = { id, outcome, text: note, userId: work.user.id, jobId: job.id, reportId: report.id };
      if (!(await addMessage(work, { kind: 'call', ...call }))) return;
      await recordEvent(work, report.id, 'called', { detail: `${callOutcomeWords[outcome]}.` });
      if (outcome === 'spoke') await clearCallRequests(work.db, job.id);
    }),
  );
}
