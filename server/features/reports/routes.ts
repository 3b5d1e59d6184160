import type { VhcReport } from '@workshop/core/api/vhc-records';
import { isAMessage, isClosed } from '@workshop/core/report/progress';
import { handOverWords } from '@workshop/core/report/words';
import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { conflict } from '../../platform/refusals';
import { reconcileReports } from './after-edit';
import { amendDecision, recordSpokenDecision } from './decide';
import { emailLink, linkEmail } from './email';
import { recordEvent } from './events';
import { reportOverview } from './overview';
import { changeOffer, changeReport, loadReports, lockReport } from './queries';
import { NO_HOLD, sendReport, setHold } from './send';

function openToken(report: VhcReport): string {
  if (!report.linkToken) throw conflict('no_link', 'This report has no working link. Send it again.');
  return report.linkToken;
}

export function reportRoutes(app: FastifyInstance) {
  app.runTasks(linkEmail);
  // With no PUBLIC_URL, links start with an address that is known only once the server listens.
  app.server.once('listening', () => (app.services.settings.publicUrl = app.publicUrl()));

  implement(app, 'sendReport', async (work, { params, body }) => {
    const { job, report } = await lockReport(work, params.id);
    if (report.confirmedAt) await reconcileReports(work, job);
    // Offline, a phone cannot learn the id of a further report. The revision says exactly what it means.
    const meant = body.revision === undefined ? report : (await loadReports(work, job.id)).at(-1);
    return changeReport(work, (meant ?? report).id, (subject) => sendReport(work, subject, body));
  });

  implement(app, 'cancelHeldSend', (work, { params }) =>
    changeReport(work, params.id, ({ report }) => {
      if (!report.waitingForVideo) throw conflict('not_waiting', 'It is no longer waiting for the video.');
      return setHold(work, report.id, NO_HOLD);
    }),
  );

  implement(app, 'remindCustomer', (work, { params }) =>
    changeReport(work, params.id, async ({ job, report }) => {
      if (report.state === 'confirmed')
        throw conflict('already_confirmed', 'The customer has already answered.');
      const reminder = report.email === 'sent';
      if (reminder && isClosed(job))
        throw conflict('visit_ended', 'This visit has ended, so there is nothing to remind them of.');
      const latest = reminder ? report.reminder : report.email;
      if (latest === 'queued' || latest === 'held') return;
      if (await emailLink(work, job, report.id, openToken(report), { reminder })) return;
      throw conflict(
        'no_email',
        'E-mail needs an address, and a mail server set up. Text or share the link instead.',
      );
    }),
  );

  implement(app, 'noteHandOver', (work, { params, body }) =>
    changeReport(work, params.id, async ({ report }) => {
      openToken(report);
      if (isAMessage(body.way) || !isAMessage(report.handedOver))
        await changeOffer(work.db, report.id, { handedOver: body.way });
      await recordEvent(work, report.id, 'handed_over', { detail: `${handOverWords[body.way]}.` });
    }),
  );

  implement(app, 'recordDecision', (work, { params, body }) =>
    changeReport(work, params.id, (subject) => recordSpokenDecision(work, subject, body)),
  );

  implement(app, 'amendDecision', (work, { params, body }) =>
    changeReport(work, params.id, (subject) => amendDecision(work, subject, params.itemId, body)),
  );

  implement(app, 'getReportOverview', reportOverview);
}
