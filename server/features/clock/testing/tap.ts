import { randomUUID } from 'node:crypto';
import type { ClockEventInput } from '@workshop/core/api/clock';
import type { TestDevice } from '../../../testing/test-server';

/** Sends a clock event. With no times in `more`, it is stamped as it arrives. */
export const tap = (
  device: Pick<TestDevice, 'call'>,
  job: { id: string },
  type: ClockEventInput['type'],
  more: Partial<ClockEventInput> = {},
) =>
  device.call('recordClockEvent', {
    body: {
      id: randomUUID(),
      jobId: job.id,
      type,
      source: 'tap',
      deviceTime: new Date().toISOString(),
      ...more,
    },
  });
