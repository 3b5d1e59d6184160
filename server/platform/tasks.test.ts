import { expect, onTestFinished, vi } from 'vitest';
import { test } from '../testing/fixtures';
import { addTask, startTaskRunner } from './tasks';
import { transact } from './work';

const kind = 'test';

async function runTask({ services }, { dealership }, run) {
  const task = { kind, maxTries: 2, run: vi.fn(run), giveUp: vi.fn(async () => undefined) };
  const stop = startTaskRunner(services, task);
  onTestFinished(stop);
  await transact(services, { dealership }, (work) => addTask(work, task, { n: 1 }));
  return { ...task, stop };
}

const rows = ({ db }) => db.selectFrom('tasks').select(['tries', 'runAt']).where('kind', '=', kind).execute();
const expectRows = (server, expected) =>
  vi.waitFor(async () => expect(await rows(server)).toEqual(expected), 10_000);

test('a failing task is tried again later, then given up', async ({ server, tech }) => {
  const task = await runTask(server, tech, async () => Promise.reject(new Error('No')));
  await expectRows(server, [{ tries: 1, runAt: server.clock.now() + 5000 }]);

  server.clock.advance(5000);

  await expectRows(server, []);
  expect(task.giveUp).toHaveBeenCalledExactlyOnceWith(server.services, { n: 1 }, new Error('No'));
});

test('a full disk costs a task no try', async ({ server, tech }) => {
  await runTask(server, tech, async () =>
    Promise.reject(Object.assign(new Error('Full'), { code: 'ENOSPC' })),
  );
  await expectRows(server, [{ tries: 0, runAt: server.clock.now() + 5000 }]);
});

test('a stopping server hands its task back at once', async ({ server, tech }) => {
  const task = await runTask(
    server,
    tech,
    (_services, _payload, stopping) => new Promise((_, reject) => stopping.addEventListener('abort', reject)),
  );
  await vi.waitFor(() => expect(task.run).toHaveBeenCalled(), 10_000);

  await task.stop();

  expect(await rows(server)).toEqual([{ tries: 0, runAt: server.clock.now() }]);
});
