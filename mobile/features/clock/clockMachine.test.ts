import { expect, test } from 'vitest';
import { createActor, SimulatedClock, waitFor } from 'xstate';
import { clockMachine, DOUBLE_TAP_MS } from './clockMachine';

function start(status, { leftOn = false } = {}) {
  const saved = [];
  const clock = new SimulatedClock();
  const input = { status, save: async (request) => saved.push(request), wasLeftOn: () => leftOn };
  const actor = createActor(clockMachine, { input, clock }).start();
  const send = (type, more = {}) => actor.send({ type, ...more });
  return { actor, saved, clock, send, state: () => actor.getSnapshot().value };
}

test('the second half of a double tap misses the button that takes the place of the first', async () => {
  const { actor, saved, clock, send, state } = start('allocated');
  send('clockOn');
  send('clockOn');
  send('jobChanged', { context: { status: 'in_progress' } });
  await waitFor(actor, (now) => now.matches('settling'));
  send('clockOff');
  clock.increment(DOUBLE_TAP_MS);
  expect(saved).toEqual([{ type: 'on' }]);
  expect(state()).toEqual({ running: 'working' });
});

test('a pause is saved only once it has a reason', () => {
  const { saved, send } = start('in_progress');
  for (const type of ['pause', 'dismiss', 'pause']) send(type);
  send('reasonChosen', { reason: 'break' });
  expect(saved).toEqual([{ type: 'pause', reason: 'break' }]);
});

test('a question closes when the job is stopped somewhere else', () => {
  const { send, state } = start('in_progress');
  send('pause');
  send('jobChanged', { context: { status: 'paused' } });
  expect(state()).toBe('stopped');
});

test('a pause on a clock that was left on clocks it off, with no reason asked', () => {
  const { saved, send } = start('in_progress', { leftOn: true });
  send('pause');
  expect(saved).toEqual([{ type: 'off' }]);
});

test('a finished job cannot be clocked on until it is reopened', () => {
  const { saved, send } = start('complete');
  send('clockOn');
  expect(saved).toEqual([]);
  send('jobChanged', { context: { status: 'paused' } });
  send('clockOn');
  expect(saved).toHaveLength(1);
});
