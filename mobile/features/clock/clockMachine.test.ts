import { expect, test } from 'vitest';
import { createActor, waitFor } from 'xstate';
import { clockMachine } from './clockMachine';

function start(status, { leftOn = false } = {}) {
  const saved = [];
  const input = { status, save: async (request) => saved.push(request), wasLeftOn: () => leftOn };
  const actor = createActor(clockMachine, { input }).start();
  const send = (type, more = {}) => actor.send({ type, ...more });
  return { actor, saved, send, state: () => actor.getSnapshot().value };
}

test('a tap that is still being saved is not saved again, and the next is taken at once', async () => {
  const { actor, saved, send } = start('allocated');
  send('clockOn');
  send('clockOn');
  send('jobChanged', { context: { status: 'in_progress' } });
  await waitFor(actor, (now) => now.matches('running'));
  send('clockOff');
  expect(saved).toEqual([{ type: 'on' }, { type: 'off' }]);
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
