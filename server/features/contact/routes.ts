import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { changeReport } from '../reports/queries';
import { correctContact } from './correct-contact';

export function contactRoutes(app: FastifyInstance) {
  implement(app, 'correctContact', (work, { params, body }) =>
    changeReport(work, params.id, (subject) => correctContact(work, subject, body.contact)),
  );
}
