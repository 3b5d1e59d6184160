import { Refusal } from '@workshop/core/api/answer';
import {
  bookingBody,
  callBody,
  confirmBody,
  customerReport,
  decisionsBody,
  openedBody,
  questionBody,
} from '@workshop/core/api/customer-link';
import { errorBody } from '@workshop/core/api/fields';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { answerError, refusalFor } from '../../platform/http/errors';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { linkPath } from '../reports/queries';
import { awaitsAnswer, type Link } from '../reports/read-link';
import { confirm, markOpened, requestBooking, saveChoices } from './actions';
import { askQuestion, requestCall } from './asking';
import { serveLinkFiles } from './files';
import { itemsDecidedIn, readForm, signatureIn, typedMessage } from './forms';
import { changeThrough, DeadLink, linkOf } from './link';
import { noticePage } from './page/notices';
import { threadId } from './page/questions';
import { reportPage } from './page/report-page';
import { tagOf } from './page/view';
import { toCustomerReport, viewOf } from './present';
import { sendPage, sendReportPage } from './send-page';

const FORM = 'application/x-www-form-urlencoded';

const params = z.object({ token: z.string() });
const querystring = z.object({
  since: z.string().optional().describe("An open page's tag. 204 if it is current"),
});
const response = { 200: customerReport, '4xx': errorBody };

const wantsPage = ({ method, headers }: FastifyRequest) =>
  method === 'POST'
    ? headers['content-type']?.startsWith(FORM)
    : !headers.accept?.includes('application/json');

/** A refused form gets the report as it now stands, with the reason and what was typed. */
async function answerWithPage(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (!wantsPage(request)) return answerError(error, request, reply);
  let refusal = refusalFor(error, request);
  if (request.method === 'POST' && [400, 404, 409].includes(refusal.status) && !(error instanceof DeadLink)) {
    try {
      const view = await viewOf(request.server.services, await linkOf(request));
      const problem = Object.values(refusal.fields ?? {})[0] ?? refusal.message;
      const fromConfirm = request.url.endsWith('/confirm');
      view.typed = typedMessage.safeParse(request.body).data;
      if (request.url.endsWith('/decisions'))
        view.refused = { itemIds: itemsDecidedIn(request.body), problem };
      const retry = { ...signatureIn(request.body), problem, fromConfirm };
      return sendReportPage(reply.code(refusal.status), reportPage(view, retry));
    } catch (next) {
      if (!(next instanceof Refusal)) throw next;
      refusal = next;
    }
  }
  const page =
    refusal instanceof DeadLink
      ? noticePage(refusal.title, refusal.advice, refusal.dealership)
      : noticePage('We could not show this page', refusal.message);
  return sendPage(reply.code(refusal.status), page);
}

interface Action<Body> {
  summary: string;
  body: z.ZodType<Body>;
  run?(work: Work, link: Link, body: Body, job: JobRow): Promise<void>;
  /** Where on the page a plain form lands afterwards, unless its own address says. */
  landing?(body: Body): string;
}

function serveAction<Body>(
  app: FastifyInstance,
  name: string,
  { summary, body, run, landing }: Action<Body>,
) {
  app.post(
    `/v/:token/${name}`,
    {
      schema: { summary, params, body, response },
      preValidation: async (request) => void (request.body ??= {}),
    },
    async (request, reply) => {
      const given = request.body as Body;
      const link = await linkOf(request);
      const changed = await changeThrough(app.services, link, async (work, locked, job) => {
        // Anything that a person does shows that they have opened it.
        await markOpened(work, locked, openedBody.parse(given).revision);
        await run?.(work, locked, given, job);
      });
      if (!wantsPage(request)) return toCustomerReport(await viewOf(app.services, changed));
      // A redirect would lose what has been typed, or put it in an address.
      const typed = signatureIn(given);
      if (awaitsAnswer(changed) && (typed.name || typed.orderNumber))
        return sendReportPage(reply, reportPage(await viewOf(app.services, changed), typed));
      return reply.redirect(linkPath(link.token) + (landing?.(given) ?? ''), 303);
    },
  );
}

export function customerRoutes(app: FastifyInstance) {
  app.addContentTypeParser<string>(FORM, { parseAs: 'string' }, (_, text, parsed) =>
    parsed(null, readForm(text)),
  );
  app.setErrorHandler(answerWithPage);
  // Nothing may outlive the link in a cache, or be found by a search.
  app.addHook('onSend', (_, reply, payload, send) => {
    reply.headers({ 'cache-control': 'private, no-store', 'x-robots-tag': 'noindex, nofollow' });
    send(null, payload);
  });

  const summary = "The customer's page, or its report with Accept: application/json. It changes nothing";
  app.get<{ Querystring: z.infer<typeof querystring> }>(
    '/v/:token',
    { schema: { summary, params, querystring, response } },
    async (request, reply) => {
      const view = await viewOf(app.services, await linkOf(request));
      const { since } = request.query;
      if (since && since === tagOf(view)) return reply.code(204).send();
      return wantsPage(request) ? sendReportPage(reply, reportPage(view)) : toCustomerReport(view);
    },
  );

  serveAction(app, 'decisions', {
    summary: 'Save choices. They bind nobody until they are confirmed',
    body: decisionsBody.loose(),
    run: saveChoices,
  });
  serveAction(app, 'confirm', {
    summary: 'Confirm the decisions with a typed name. Undecided work is declined',
    body: confirmBody,
    run: confirm,
    landing: () => '#top',
  });
  serveAction(app, 'call', {
    summary: 'Ask the workshop to call',
    body: callBody,
    run: requestCall,
    landing: () => '#call',
  });
  serveAction(app, 'questions', {
    summary: 'Ask about one finding, or the whole report',
    body: questionBody,
    run: askQuestion,
    landing: ({ itemId }) => `#${threadId(itemId)}`,
  });
  serveAction(app, 'book', {
    summary: 'Ask for a booking for one item, once the visit has ended',
    body: bookingBody,
    run: (work, link, { itemId }) => requestBooking(work, link, itemId),
    landing: ({ itemId }) => `#item-${itemId}`,
  });
  serveAction(app, 'opened', {
    summary: 'Say that a person has the page open',
    body: openedBody,
  });
  serveLinkFiles(app);

  // A refused form leaves its own address in the browser's history.
  app.get('/v/:token/*', { schema: { hide: true } }, async (request, reply) =>
    reply.redirect(linkPath((await linkOf(request)).token)),
  );
}
