import type { FastifyInstance } from 'fastify';
import { implementBare, transactAs } from '../../platform/http/implement';
import { gatherRecord, renderRecord } from './record';

export function authorityRoutes(app: FastifyInstance) {
  // Photos are read from the store, which is too slow for a transaction.
  implementBare(app, 'getAuthorityRecord', async ({ params, http }) =>
    renderRecord(app.services, await transactAs(http, (work) => gatherRecord(work, params.id))),
  );
}
