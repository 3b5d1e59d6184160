import type { RouteName } from '@workshop/core/api';
import { ALREADY_APPLIED, isFinal } from '@workshop/core/api/answer';
import type { AnyInput } from '@workshop/core/api/route';
import { toIso } from '@workshop/core/time/calendar';
import type { ApiClient } from '../api/client';
import type { Device } from '../device/device';
import { laneOf, type Action } from './action';
import { rejectionOf } from './queued-again';

/** Takes actions to the server. */
export class Courier {
  private acknowledgedAt = -Infinity;

  constructor(
    private readonly device: Device,
    private readonly client: ApiClient,
  ) {}

  /** Resolves with the action as sent or rejected, and throws if it must be tried again. */
  async deliver(action: Action): Promise<Action> {
    const { id: actionId, deviceTime, clockOffset } = action;
    const input = action.input as AnyInput;
    const body = { ...input.body, actionId, deviceTime, clockOffset, sentAt: toIso(this.device.now()) };
    const call = this.client.call as (name: RouteName, input: AnyInput) => Promise<unknown>;
    const { files } = this.device;
    try {
      const answer = await (files && laneOf(action) === 'files'
        ? files.upload(action, this.client)
        : call(action.route, { ...input, body }));
      // It only rises, so that it also gives the order in which to send them again.
      this.acknowledgedAt = Math.max(this.client.connection.serverNow(), this.acknowledgedAt + 1);
      return {
        ...action,
        state: 'sent',
        answer,
        acknowledgedAt: this.acknowledgedAt,
      } as Action;
    } catch (error) {
      if (!isFinal(error)) throw error;
      if (error.code === ALREADY_APPLIED) return { ...action, state: 'sent' };
      return { ...action, state: 'rejected', rejection: rejectionOf(action, error) };
    }
  }
}
