import type { Input } from '@workshop/core/api';
import type { TestDevice } from './test-server';

type Caller = Pick<TestDevice, 'call'>;

export const getJob = (device: Caller, { id }: { id: string }) => device.call('getJob', { params: { id } });

export const changeJob = (controller: Caller, { id }: { id: string }, body: Input<'changeJob'>['body']) =>
  controller.call('changeJob', { params: { id }, body });
