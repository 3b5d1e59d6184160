import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { backupStatus } from './status';

export function backupRoutes(app: FastifyInstance) {
  implement(app, 'getBackupStatus', ({ db, services, now }) => backupStatus(db, services.settings, now));
}
