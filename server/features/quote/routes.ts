import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { changeLine, quoteMenuItem, quoteOneOff, removeLine } from './lines';
import { changeOneOff } from './one-off';
import { quoteTyres, saveTyreSizes } from './tyres';

export function quoteRoutes(app: FastifyInstance) {
  implement(app, 'addQuoteLine', (work, { body }) => quoteMenuItem(work, body));
  implement(app, 'addOneOffLine', (work, { body }) => quoteOneOff(work, body));
  implement(app, 'changeOneOffLine', (work, { params, body }) => changeOneOff(work, params.id, body));
  implement(app, 'updateQuoteLine', (work, { params, body }) => changeLine(work, params.id, body));
  implement(app, 'removeQuoteLine', async (work, { params }) => {
    await removeLine(work, params.id);
    return { ok: true };
  });
  implement(app, 'quoteTyres', (work, { body }) => quoteTyres(work, body.wheels));
  implement(app, 'saveTyreSizes', async (work, { params, body }) => {
    await saveTyreSizes(work, params.id, body);
    return { ok: true };
  });
}
