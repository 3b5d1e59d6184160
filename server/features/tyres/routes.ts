import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { loadShortlists, searchTyres } from './list';

export function tyreRoutes(app: FastifyInstance) {
  implement(app, 'searchTyres', (work, { query }) => searchTyres(work, query.search));
  implement(app, 'getTyreShortlists', loadShortlists);
}
