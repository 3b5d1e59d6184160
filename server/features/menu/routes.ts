import { fitsVehicle } from '@workshop/core/quote/fitment';
import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { listMenu, saveMenuItem } from './menu';

export function menuRoutes(app: FastifyInstance) {
  implement(app, 'listMenuItems', async (work, { query: { make, model, fuelType } }) => {
    const menu = await listMenu(work);
    const active = menu.filter((item) => item.active);
    if (make) return active.filter(fitsVehicle({ make, model, fuelType }));
    return work.user.role === 'controller' ? menu : active;
  });

  implement(app, 'saveMenuItem', (work, { params, body }) => saveMenuItem(work, params.id, body));
}
