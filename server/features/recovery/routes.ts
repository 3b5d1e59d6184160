import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { conflict } from '../../platform/refusals';
import { selectRestores, toRestore } from '../../platform/restores';
import { listHeld, stopHeld } from './held';

export function recoveryRoutes(app: FastifyInstance) {
  implement(app, 'getRestoreReview', async (work) => {
    const open = await selectRestores(work.db, work.dealership.id).where('closedAt', 'is', null).execute();
    return { restores: open.map(toRestore), held: await listHeld(work) };
  });

  implement(app, 'allowHeld', async ({ db, dealership, changed }, { body }) => {
    await db
      .deleteFrom('restoreHolds')
      .where('dealershipId', '=', dealership.id)
      .where('id', 'in', body.ids)
      .execute();
    changed('settings');
    return { ok: true };
  });

  implement(app, 'stopHeld', async (work, { params }) => {
    await stopHeld(work, params.id);
    work.changed('settings');
    return { ok: true };
  });

  implement(app, 'closeRestoreReview', async (work) => {
    if (Object.values(await listHeld(work)).some(({ length }) => length > 0))
      throw conflict('still_held', 'Some people, keys or links are still on hold. Look them over first.');
    await work.db
      .updateTable('restores')
      .set({ closedAt: work.now })
      .where('dealershipId', '=', work.dealership.id)
      .where('closedAt', 'is', null)
      .execute();
    work.changed('settings');
    return { ok: true };
  });
}
