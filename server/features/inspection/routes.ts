import { itemChanges } from '@workshop/core/api/vhc';
import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { findJob } from '../jobs/access';
import { addFinding, markRestOk, removeFinding, updateItem } from './items';
import { loadVhc } from './load';
import { handOver, markReviewed, reviewAndSend, sendBack } from './review';
import { reviewQueue } from './review-queue';
import { refitVhcs } from '../vhc/set-up';
import { currentTemplate, replaceTemplate } from '../vhc/template';

export function inspectionRoutes(app: FastifyInstance) {
  implement(app, 'getVhc', async (work, { params }) => loadVhc(work, (await findJob(work, params.id)).id));

  // Parsing again leaves out the action's own fields, which are not the item's.
  implement(app, 'updateVhcItem', (work, { params, body }) =>
    updateItem(work, params.id, itemChanges.parse(body)),
  );

  implement(app, 'markRestOk', async (work, { params, body }) => {
    await markRestOk(work, params.id, body.itemIds, body.undo);
    return { ok: true };
  });

  implement(app, 'addFinding', (work, { params, body }) => addFinding(work, params.id, body));

  implement(app, 'removeFinding', async (work, { params }) => {
    await removeFinding(work, params.id);
    return { ok: true };
  });

  implement(app, 'handOverVhc', (work, { params }) => handOver(work, params.id));
  implement(app, 'markVhcReviewed', (work, { params, body }) => markReviewed(work, params.id, body));
  implement(app, 'reviewAndSendVhc', (work, { params, body }) => reviewAndSend(work, params.id, body));
  implement(app, 'sendVhcBack', (work, { params, body }) => sendBack(work, params.id, body.note));
  implement(app, 'listReviewQueue', reviewQueue);

  implement(app, 'getVhcTemplate', currentTemplate);

  implement(app, 'saveVhcTemplate', async (work, { body }) => {
    await replaceTemplate(work, body, body.version);
    await refitVhcs(work);
    work.changed('settings');
    return body;
  });
}
