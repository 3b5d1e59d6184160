import type { Job, PauseReason } from '@workshop/core/api/jobs';
import { assign, fromPromise, not, setup } from 'xstate';
import type { ClockRequest } from '../../services/clock/intents';

export interface ClockContext {
  status: Job['status'];
  save(request: ClockRequest): Promise<unknown>;
  wasLeftOn(): boolean;
}

type MachineEvent =
  | { type: 'jobChanged'; context: ClockContext }
  | { type: 'clockOn' | 'pause' | 'clockOff' | 'dismiss' }
  | { type: 'reasonChosen'; reason: PauseReason };

function requestOf(event: MachineEvent): ClockRequest {
  if (event.type === 'clockOn') return { type: 'on' };
  if (event.type === 'reasonChosen') return { type: 'pause', reason: event.reason };
  return { type: 'off' };
}

/**
 * What a technician can do to one job's clock, and what they are being asked. The job's status is
 * the truth, so a change made elsewhere closes a question that no longer applies.
 */
export const clockMachine = setup({
  types: {
    input: {} as ClockContext,
    context: {} as ClockContext,
    events: {} as MachineEvent,
  },
  actors: { save: fromPromise<unknown, () => Promise<unknown>>(({ input: save }) => save()) },
  guards: {
    isRunning: ({ context }) => context.status === 'in_progress',
    isStopped: ({ context }) => context.status === 'allocated' || context.status === 'paused',
    wasLeftOn: ({ context }) => context.wasLeftOn(),
  },
}).createMachine({
  id: 'clock',
  context: ({ input }) => input,
  initial: 'following',
  on: { jobChanged: { actions: assign(({ event }) => event.context) } },
  states: {
    following: {
      always: [
        { guard: 'isRunning', target: 'running' },
        { guard: 'isStopped', target: 'stopped' },
      ],
    },
    stopped: {
      always: { guard: not('isStopped'), target: 'following' },
      on: { clockOn: 'saving' },
    },
    running: {
      always: { guard: not('isRunning'), target: 'following' },
      initial: 'working',
      on: { dismiss: '.working' },
      states: {
        working: {
          on: {
            // Saving asks when work stopped, and that is reason enough.
            pause: [{ guard: 'wasLeftOn', target: '#clock.saving' }, 'askingReason'],
            clockOff: '#clock.saving',
          },
        },
        askingReason: { on: { reasonChosen: '#clock.saving', clockOff: '#clock.saving' } },
      },
    },
    saving: {
      invoke: {
        src: 'save',
        input:
          ({ context, event }) =>
          () =>
            context.save(requestOf(event)),
        onDone: 'following',
        onError: 'following',
      },
    },
  },
});
