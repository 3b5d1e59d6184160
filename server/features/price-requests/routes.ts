import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { lockItem } from '../inspection/items';
import { addPriceRequest } from '../vhc/price-requests';
import { unavailableWork, wantedPrices } from './lists';
import { accept, answer, dismiss, withdraw } from './settle';

export function priceRequestRoutes(app: FastifyInstance) {
  implement(app, 'askPrice', async (work, { body }) => {
    const { item } = await lockItem(work, body.vhcItemId);
    await addPriceRequest(work, item, body.id, body);
    return { ok: true };
  });

  implement(app, 'withdrawPriceRequest', async (work, { params }) => {
    await withdraw(work, params.id);
    return { ok: true };
  });

  implement(app, 'answerPriceRequest', async (work, { params, body }) => {
    await answer(work, params.id, body);
    return { ok: true };
  });

  implement(app, 'dismissPriceRequest', async (work, { params, body }) => {
    await dismiss(work, params.id, body.reason);
    return { ok: true };
  });

  implement(app, 'acceptPrice', (work, { params, body }) => accept(work, params.id, body));
  implement(app, 'listWantedPrices', wantedPrices);
  implement(app, 'listUnavailableWork', unavailableWork);
}
