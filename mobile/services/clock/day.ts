import type { DayEventInput } from '@workshop/core/api/day';
import { withDayMark, withJobTap } from '@workshop/core/day/overlay';
import { tappedAt, type Intent } from '../outbox/action';
import type { Overlay } from '../snapshots/snapshot';
import { timeOfTap } from './intents';

export const dayIntent = (
  body: Pick<DayEventInput, 'id' | 'type' | 'activity'>,
  summary: string,
): Intent<'recordDayEvent'> => ({ route: 'recordDayEvent', jobId: undefined, summary, input: { body } });

export const dayOverlay: Overlay<'getDayRecords'> = {
  recordClockEvent: (records, action) => withJobTap(records, { ...action.input.body, at: timeOfTap(action) }),
  recordDayEvent(records, action) {
    const { id, type, activity = null } = action.input.body;
    const at = action.answer ? Date.parse(action.answer.at) : tappedAt(action);
    return withDayMark(records, { id, type, activity, at });
  },
};
