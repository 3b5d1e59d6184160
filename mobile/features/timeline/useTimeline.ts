import { intervalsWithTaps } from '@workshop/core/clock/overlay';
import { useActions, useProfile, useServerData } from '../../contexts/serverData';
import { waitingTap } from '../../services/clock/intents';

/** A tap on another job can end this one's interval, so all waiting taps count here, not only this job's. */
export function useTimeline(jobId: string) {
  const { user } = useProfile();
  const query = useServerData('getTimeline', { params: { id: jobId } });
  const actions = useActions(({ route, state }) => route === 'recordClockEvent' && state !== 'rejected');
  const taps = actions.flatMap((action) =>
    action.route === 'recordClockEvent' ? waitingTap(action, user.id) : [],
  );
  const mine = { jobId, techId: user.id, techName: user.displayName };
  return {
    ...query,
    data: query.data && { ...query.data, intervals: intervalsWithTaps(query.data, taps, mine) },
  };
}
