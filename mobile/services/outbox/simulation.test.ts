import { api } from '@workshop/core/api';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { saveStockItems } from '../../../server/features/stock/write';
import { transact } from '../../../server/platform/work';
import { startTestServer } from '../../../server/testing/test-server';
import { simulate } from '../../testing/simulation/run';

// SIMULATION_RUNS=10000 goes further, and SIMULATION_FROM=n with SIMULATION_RUNS=1 replays one seed.
const runs = Number(process.env.SIMULATION_RUNS ?? 200);
const from = Number(process.env.SIMULATION_FROM ?? 1);
const RUNS_PER_SERVER = 50;

const batches = Array.from({ length: Math.ceil(runs / RUNS_PER_SERVER) }, (_, index) => {
  const first = from + index * RUNS_PER_SERVER;
  return [first, Math.min(first + RUNS_PER_SERVER, from + runs) - 1];
});

// The other stored reads work in the same way, and would take most of the time.
const READS_IN_PLAY = ['listJobs', 'getVhc', 'getChecklist', 'getDayRecords'];
for (const [name, route] of Object.entries(api)) if (!READS_IN_PLAY.includes(name)) delete route.stored;
// In the app a watcher keeps this read fresh, and here no screen does.
api.listInterruptions.stored = true;

afterEach(() => vi.useRealTimers());

test.each(batches)(
  'seeds %i to %i lose nothing, double nothing and end equal on every device',
  async (first, last) => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const controller = await server.signIn('controller');
    const part = { partNumber: 'SIM-PART', barcode: '', description: 'Sump washer', onHand: 9000 };
    await transact(server.services, controller, (work) => saveStockItems(work, [part]));
    const { items } = await controller.call('getVhcTemplate');
    await controller.call('saveVhcTemplate', { body: { items: items.slice(0, 1) } });
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });

    let [taps, interruptions] = [0, 0];
    for (let seed = first; seed <= last; seed++) {
      const { clockings, edits, answered } = await simulate(server, controller, seed);
      taps += clockings.length + edits.length;
      interruptions += answered.length;
    }
    expect(taps / (last - first + 1)).toBeGreaterThan(3);
    if (last - first + 1 === RUNS_PER_SERVER) expect(interruptions, 'questions answered').toBeGreaterThan(0);
  },
  600_000,
);
