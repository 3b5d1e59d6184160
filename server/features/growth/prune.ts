import { toDealership } from '../../platform/accounts';
import { inSlices } from '../../platform/database/in-slices';
import { PRUNING } from '../../platform/housekeeping';
import { pruneActions } from '../../platform/spent-actions';
import type { Task } from '../../platform/tasks';
import { transact } from '../../platform/work';
import { pruneFeed } from '../planner/prune-feed';
import { dropOldVideos } from './old-videos';

export const prune: Task<null> = {
  kind: PRUNING,
  // Housekeeping books another within the hour.
  maxTries: 1,
  async run(services, _, stopping) {
    for (const row of await services.db.selectFrom('dealerships').selectAll().execute()) {
      for (const slice of [dropOldVideos, pruneFeed])
        await inSlices(stopping, () => transact(services, { dealership: toDealership(row) }, slice));
    }
    await pruneActions(services, stopping);
  },
  giveUp: async () => undefined,
};
